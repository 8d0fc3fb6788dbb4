// What React hears of a drag: the lift, each new slot, and the drop.
import { create } from 'zustand';

import { feelLift, feelSnap } from '@/lib/device/haptics';
import { moveBefore } from '@/lib/plan/orderEdits';
import type { Post } from '@/lib/plan/records';
import { commit, usePlanStore } from '@/lib/storage/planStore';

import { cornerOf, type Point, slotAt, type SlotSize } from '../tiles/slots';
import { type DragFrame, hoveredSlot, slotUnder } from './dragGeometry';
import { GLIDE } from './glide';

/** The lifted copy outstays its landing, so that the tile beneath has its picture by then. */
const LINGER_MS = GLIDE.duration + 60;

export interface Lift {
  serial: number;
  post: Post;
  /** The lifted post and the selected ones that travel with it. */
  ids: string[];
  /** The list shown until the drop, whatever arrives meanwhile. It leaves out the companions. */
  posts: readonly Post[];
  from: number;
  /** The slot that it was lifted from, which is later than `from` if companions stood before it. */
  home: number;
  frame: DragFrame;
  /** Where the copy comes to rest, once it is let go. */
  landing?: Point;
}

export const useLift = create<Lift | null>(() => null);

/** The slot that the held tile came from, and the one that it hovers over. */
export const useHover = create<{ from: number; to: number } | null>(() => null);

function heldLift() {
  const lift = useLift.getState();
  return lift?.landing ? null : lift;
}

export const isHolding = () => heldLift() !== null;

let serial = 0;

function setLift(lift: Lift | null) {
  useLift.setState(lift, true);
  useHover.setState(null, true);
  usePlanStore.setState({ isDragging: isHolding() });
}

/** The UI thread may report a slot just after the drop. */
export function hoverOver(to: number) {
  const lift = heldLift();
  if (!lift) return;
  useHover.setState({ from: lift.from, to }, true);
  feelSnap();
}

export const abandonLift = () => setLift(null);

interface Grid {
  posts: readonly Post[];
  selected: ReadonlySet<string> | undefined;
  size: SlotSize;
  top: number;
  windowHeight: number;
}

export function liftTile({ posts: all, selected, ...view }: Grid, finger: Point, scroll: number) {
  const y = finger.y + scroll - view.top;
  const index = slotAt({ x: finger.x, y }, view.size);
  const post = all[index];
  if (!post) return;
  const inSection = (other: Post) => other.status === post.status;
  const travels = (other: Post) =>
    other === post || (inSection(other) && !!selected?.has(post.id) && selected.has(other.id));
  const posts = all.filter((other) => other === post || !travels(other));
  const corner = cornerOf(index, view.size);
  feelLift();
  setLift({
    serial: ++serial,
    post,
    ids: all.filter(travels).map(({ id }) => id),
    posts,
    from: posts.indexOf(post),
    home: index,
    frame: {
      ...view,
      span: { first: posts.findIndex(inSection), last: posts.findLastIndex(inSection) },
      grip: { x: finger.x - corner.x, y: y - corner.y },
      startY: finger.y,
    },
  });
}

/** A drag that ends where it began, or that the system interrupted, changes nothing. */
export function dropTile(finger: Point, scroll: number, isReleased: boolean) {
  const lift = heldLift();
  if (!lift) return;
  const { post, ids, posts, from, home, frame } = lift;
  const isMoved = isReleased && slotUnder(frame, finger, scroll) !== home;
  const to = isMoved ? hoveredSlot(frame, finger, scroll) : home;
  if (isMoved) {
    const next = posts[to < from ? to : to + 1];
    void commit('move', (plan) => moveBefore(plan, post.profileId, ids, next?.id));
  }
  const { x, y } = cornerOf(to, frame.size);
  const landed = { ...lift, landing: { x, y: y + frame.top - scroll } };
  setLift(landed);
  setTimeout(() => useLift.getState() === landed && setLift(null), LINGER_MS);
}
