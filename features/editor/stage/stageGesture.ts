// Fingers on the stage. Every callback is a worklet, so a touch costs JavaScript nothing until it ends.
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SLIDE_WIDTH } from '@/constants/instagram';
import type { Point } from '@/lib/canvas/geometry';
import type { Move } from '@/lib/canvas/pose';
import { feelSnap } from '@/lib/device/haptics';
import type { Motion } from '@/lib/render/frame';

import {
  carriedAlong,
  type Draggable,
  draggableAt,
  type Guide,
  type Handle,
  handlesAt,
  keptWithin,
  snapped,
  type SnapLines,
  startOf,
} from './dragging';
import { fingersOf } from './fingers';
import { onStage, type Viewport } from './viewport';

/** How far a finger may stray, in points, and still be resting. */
const SLOP = 6;
const SNAP_POINTS = 6;
const HOLD_MS = 350;
/** A scroll glides on for this many of its last step, and rests on a slide or on a seam. */
const GLIDE_STEPS = 10;
const RESTS_EVERY = SLIDE_WIDTH / 2;

interface Touch {
  /** On the screen, in points. */
  origin: Point;
  points: Point[];
  /** JavaScript has heard of it, and so must hear of its end. */
  isGrabbed?: boolean;
  isMoving?: boolean;
  lastStep?: number;
  held?: { dragged: Draggable; wanted: Move; shown: Move };
}

export interface Touchables {
  handles: Handle[];
  guides: Guide[];
  /** Holds and double taps then belong to the text field, which selects and pastes by them. */
  isTyping?: boolean;
}

export interface StageValues {
  touch: SharedValue<Touch | null>;
  middle: SharedValue<number>;
  shift: SharedValue<Motion['shift']>;
  lines: SharedValue<SnapLines>;
}

export interface StageEvents {
  /** With nothing to drag, a scroll has begun. */
  onGrab: (dragged?: Draggable) => void;
  /** A divider reshapes every cell, so each of its steps is drawn anew. */
  onDivide: (dragged: Draggable, move: Move) => void;
  onDrop: (dragged: Draggable, move: Move, finger: Point) => void;
  onRest: (middle: number) => void;
  onDoubleTap: (point: Point) => void;
}

export function stageGesture(
  { handles, guides, isTyping }: Touchables,
  view: Viewport,
  values: StageValues,
  events: StageEvents,
) {
  const { touch, middle, shift, lines } = values;
  const { onGrab, onDivide, onDrop, onRest, onDoubleTap } = events;
  const { scale, least, most } = view;

  const pointAt = (point: Point) => {
    'worklet';
    return onStage(view, middle.get(), point);
  };

  const grab = (begun: Touch, dragged?: Draggable): Touch => {
    'worklet';
    shift.set(null);
    scheduleOnRN(onGrab, dragged);
    return {
      ...begun,
      isGrabbed: true,
      held: dragged && { dragged, wanted: startOf(dragged), shown: startOf(dragged) },
    };
  };

  const follow = (
    { dragged, wanted: before }: NonNullable<Touch['held']>,
    from: Point[],
    to: Point[],
  ) => {
    'worklet';
    const pivot = dragged.isByCorner ? before.centre : undefined;
    const read = (points: Point[]) =>
      fingersOf(
        points.map((point) => pointAt(point)),
        pivot,
      );
    const wanted = carriedAlong(dragged, before, read(from), read(to));
    const { move: shown, lines: now } = snapped(dragged, wanted, guides, SNAP_POINTS / scale);
    const [start, were] = [startOf(dragged), lines.get()];
    shift.set({
      from: start.centre,
      to: shown.centre,
      scale: shown.scale,
      degrees: shown.angle - start.angle,
    });
    const changed = (['x', 'y', 'angle'] as const).filter((axis) => now[axis] !== were[axis]);
    if (changed.length > 0) lines.set(now);
    if (changed.some((axis) => now[axis] !== undefined)) scheduleOnRN(feelSnap);
    if (dragged.kind === 'divide') scheduleOnRN(onDivide, dragged, shown);
    return { dragged, wanted, shown };
  };

  const land = (points: Point[]) => {
    'worklet';
    const before = points.length > 1 ? touch.get() : null;
    // Two fingers mean the cell between them, which may be too small to hold either.
    const origin = fingersOf(points).centre;
    touch.set(
      before?.held ? { ...before, points } : { origin, points, isGrabbed: before?.isGrabbed },
    );
  };

  const move = (points: Point[]) => {
    'worklet';
    const before = touch.get();
    if (!before || points.length === 0) return;
    if (points.length !== before.points.length) return touch.set({ ...before, points });
    const [from, to] = [fingersOf(before.points).centre, fingersOf(points).centre];
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const isPinch = points.length > 1;
    if (!before.isMoving && !isPinch && Math.hypot(dx, dy) < SLOP) return;
    const start = {
      point: pointAt(before.origin),
      isPinch,
      isSideways: Math.abs(dx) * 2 > Math.abs(dy),
      canScroll: most > least,
    };
    const begun =
      before.isMoving || before.held ? before : grab(before, draggableAt(handles, start));
    const now = { ...begun, points, isMoving: true };
    if (now.held) return touch.set({ ...now, held: follow(now.held, before.points, points) });
    cancelAnimation(middle);
    middle.set(keptWithin(middle.get() - dx / scale, least, most));
    touch.set({ ...now, lastStep: -dx / scale });
  };

  const lift = () => {
    'worklet';
    const ended = touch.get();
    touch.set(null);
    if (!ended?.isGrabbed) return;
    if (ended.held) {
      lines.set({});
      const finger = pointAt(fingersOf(ended.points).centre);
      return scheduleOnRN(onDrop, ended.held.dragged, ended.held.shown, finger);
    }
    const aim = middle.get() + (ended.lastStep ?? 0) * GLIDE_STEPS;
    const rest = keptWithin(Math.round(aim / RESTS_EVERY) * RESTS_EVERY, least, most);
    middle.set(withTiming(rest, { duration: 220 }));
    scheduleOnRN(onRest, rest);
  };

  const hold = () => {
    'worklet';
    const resting = touch.get();
    if (resting?.points.length !== 1 || resting.isGrabbed) return;
    const under = handlesAt(handles, pointAt(resting.origin));
    const dragged = (under.find(({ comesFirst }) => comesFirst) ?? under[0])?.hold;
    if (!dragged) return;
    touch.set(grab(resting, dragged));
    scheduleOnRN(feelSnap);
  };

  return Gesture.Simultaneous(
    // This one pinches and turns too: in a browser, the library's pinch starts late and misplaces its focus.
    Gesture.Pan()
      .withTestId('pan')
      .minDistance(SLOP)
      .onTouchesDown(({ allTouches }) => land(allTouches))
      .onTouchesMove(({ allTouches }) => move(allTouches))
      .onTouchesUp(({ numberOfTouches }) => {
        if (numberOfTouches === 0) lift();
      })
      .onFinalize(() => lift()),
    Gesture.LongPress()
      .withTestId('hold')
      .enabled(!isTyping)
      .minDuration(HOLD_MS)
      .maxDistance(SLOP)
      .onStart(() => hold()),
    Gesture.Tap()
      .withTestId('double-tap')
      .enabled(!isTyping)
      .numberOfTaps(2)
      .maxDelay(300)
      .maxDistance(3 * SLOP)
      .onStart(({ x, y }) => scheduleOnRN(onDoubleTap, pointAt({ x, y }))),
  );
}
