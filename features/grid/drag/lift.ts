// What React hears of a drag: the lift, each new slot, and the drop.
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { notify } from '@/components/Toast';
import { feelLift, feelSnap } from '@/lib/device/haptics';
import { setAside } from '@/lib/plan/markEdits';
import { moveBefore, putBackBefore } from '@/lib/plan/orderEdits';
import { commit, usePlanStore } from '@/lib/storage/planStore';

import { cornerOf, type Move, type Point } from '../tiles/slots';
import { showTray } from '../tray/trayState';
import { whyStopped } from '../whyStopped';
import { hoveredSlot, OVER_TRAY, slotUnder } from './dragGeometry';
import { GLIDE } from './glide';
import type { Load } from './load';

/** The lifted copy outstays its landing, so that the tile beneath has its picture by then. */
const LINGER_MS = GLIDE.duration + 60;

export interface Lift extends Load {
  serial: number;
  /** Where the copy comes to rest, once it is let go. */
  landing?: Point;
}

export const useLift = create<Lift | null>(() => null);

/** The move that a drop would make now. */
export const useHover = create<(Move & { isOverTray: boolean }) | null>(() => null);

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

export function beginLift(load: Load | undefined) {
  if (!load) return;
  feelLift();
  setLift({ ...load, serial: ++serial });
}

/** The UI thread may report a slot just after the drop. */
export function hoverOver(slot: number) {
  const lift = heldLift();
  if (!lift) return;
  const { from, count } = lift.frame;
  const isOverTray = slot === OVER_TRAY;
  useHover.setState({ from, count, to: isOverTray ? from : slot, isOverTray }, true);
  feelSnap();
}

export const abandonLift = () => setLift(null);

function dropInTray({ block: [{ profileId }], ids }: Lift) {
  void commit('set aside', (plan) => setAside(plan, profileId, ids));
  showTray(true);
  AccessibilityInfo.announceForAccessibility('Set aside');
}

function dropOnGrid({ block: [{ profileId }], ids, posts, frame, home }: Lift, to: number) {
  const next = posts[to < frame.from ? to : to + frame.count]?.id;
  if (home === OVER_TRAY)
    void commit('put back', (plan) => putBackBefore(plan, profileId, ids, next));
  else void commit('move', (plan) => moveBefore(plan, profileId, ids, next));
}

function sayIfStopped({ feed, block, posts, frame }: Lift, aim: number) {
  const direction = aim < frame.span.first ? -1 : aim > frame.span.last ? 1 : 0;
  if (direction !== 0 && posts[aim]) notify(whyStopped(feed, block[0].id, direction));
}

/** A drag that ends where it began, or that the system interrupted, changes nothing. */
export function dropTile(finger: Point, scroll: number, isReleased: boolean) {
  const lift = heldLift();
  if (!lift) return;
  const { frame, home } = lift;
  const aim = slotUnder(frame, finger, scroll);
  const to = hoveredSlot(frame, finger, scroll);
  const isMoved =
    isReleased && (to === OVER_TRAY ? home !== to : home === OVER_TRAY || home !== aim);
  const rest = !isMoved ? home : to === OVER_TRAY ? to : to + frame.held;
  if (rest === OVER_TRAY) {
    if (isMoved) dropInTray(lift);
    return setLift(null);
  }
  if (isMoved) {
    dropOnGrid(lift, to);
    sayIfStopped(lift, aim);
  }
  const { x, y } = cornerOf(rest, frame.size);
  const landed = { ...lift, landing: { x, y: y + frame.top - scroll } };
  setLift(landed);
  setTimeout(() => useLift.getState() === landed && setLift(null), LINGER_MS);
}
