// The two moments of a drag that React hears of: the lift and the drop.
import { create } from 'zustand';

import { feelLift } from '@/lib/device/haptics';
import { moveBefore } from '@/lib/plan/orderEdits';
import type { Post } from '@/lib/plan/records';
import { commit, usePlanStore } from '@/lib/storage/planStore';

import { cornerOf, type Point, slotAt, type SlotSize } from '../tiles/slots';
import { type DragFrame, hoveredSlot } from './dragGeometry';

export const GLIDE = { duration: 180 };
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
  frame: DragFrame;
  /** Where the copy comes to rest, once it is let go. */
  landing?: Point;
}

/** The slot that a lift hovers over. It is left as it is after the drop, when its serial expires. */
export interface Hover {
  serial: number;
  from: number;
  to: number;
}

export const useLift = create<Lift | null>(() => null);

let serial = 0;

function setLift(lift: Lift | null) {
  useLift.setState(lift, true);
  usePlanStore.setState({ isDragging: lift !== null && !lift.landing });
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
    frame: {
      ...view,
      span: { first: posts.findIndex(inSection), last: posts.findLastIndex(inSection) },
      grip: { x: finger.x - corner.x, y: y - corner.y },
      startY: finger.y,
    },
  });
}

/** A drag that the system interrupted changes nothing. */
export function dropTile(finger: Point, scroll: number, isReleased: boolean) {
  const lift = useLift.getState();
  if (!lift || lift.landing) return;
  const { post, ids, posts, from, frame } = lift;
  const to = isReleased ? hoveredSlot(frame, finger, scroll) : from;
  if (isReleased) {
    const next = posts[to < from ? to : to + 1];
    void commit('Move', (plan) => moveBefore(plan, post.profileId, ids, next?.id));
  }
  const { x, y } = cornerOf(to, frame.size);
  const landed = { ...lift, landing: { x, y: y + frame.top - scroll } };
  setLift(landed);
  setTimeout(() => useLift.getState() === landed && setLift(null), LINGER_MS);
}
