// Fingers on the stage. Every callback is a worklet, so a touch costs JavaScript nothing until it ends.
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SLIDE_WIDTH } from '@/constants/instagram';
import { feelSnap } from '@/lib/device/haptics';
import { type Point, turnedAbout } from '@/lib/canvas/geometry';
import type { Move } from '@/lib/canvas/pose';
import type { Motion } from '@/lib/render/frame';

import {
  allowed,
  type Draggable,
  draggableAt,
  type Handle,
  handlesAt,
  keptWithin,
  snapped,
  type SnapLines,
  startOf,
} from './dragging';
import { onStage, type Viewport } from './viewport';

/** How far a finger may stray, in points, and still be resting. */
const SLOP = 6;
const SNAP_POINTS = 6;
const HOLD_MS = 350;
/** A scroll glides on for this many of its last step, and rests on a slide or on a seam. */
const GLIDE_STEPS = 10;
const RESTS_EVERY = SLIDE_WIDTH / 2;

/** On the screen, in points. */
interface Fingers {
  count: number;
  centre: Point;
  spread: number;
  degrees: number;
}

interface Touch {
  origin: Point;
  fingers: Fingers;
  isMoving?: boolean;
  lastStep?: number;
  held?: { dragged: Draggable; wanted: Move; shown: Move };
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

function fingersOf(points: Point[]): Fingers {
  'worklet';
  const [one = { x: 0, y: 0 }, two = one] = points;
  return {
    count: points.length,
    centre: { x: (one.x + two.x) / 2, y: (one.y + two.y) / 2 },
    spread: Math.hypot(two.x - one.x, two.y - one.y),
    degrees: (Math.atan2(two.y - one.y, two.x - one.x) * 180) / Math.PI,
  };
}

/** Whatever was under the fingers stays under them. */
export function carriedAlong(
  dragged: Draggable,
  move: Move,
  from: Point,
  to: Point,
  growth: number,
  turn: number,
) {
  'worklet';
  const scale = keptWithin(move.scale * growth, dragged.scales.min, dragged.scales.max);
  const degrees = dragged.kind === 'move' ? turn - 360 * Math.round(turn / 360) : 0;
  const { x, y } = turnedAbout(from, move.centre, degrees);
  const grown = scale / move.scale;
  const centre = { x: to.x + (x - from.x) * grown, y: to.y + (y - from.y) * grown };
  return allowed(dragged, { centre, scale, angle: move.angle + degrees });
}

export function stageGesture(
  handles: Handle[],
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
      isMoving: true,
      held: dragged && { dragged, wanted: startOf(dragged), shown: startOf(dragged) },
    };
  };

  const follow = (
    { dragged, wanted: before }: NonNullable<Touch['held']>,
    from: Fingers,
    to: Fingers,
  ) => {
    'worklet';
    const growth = from.spread > 0 && to.spread > 0 ? to.spread / from.spread : 1;
    const wanted = carriedAlong(
      dragged,
      before,
      pointAt(from.centre),
      pointAt(to.centre),
      growth,
      to.degrees - from.degrees,
    );
    const { move: shown, lines: now } = snapped(dragged, wanted, SNAP_POINTS / scale);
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
    const [fingers, before] = [fingersOf(points), touch.get()];
    // Two fingers mean the cell between them, which may be too small to hold either.
    touch.set(
      before?.held && points.length > 1
        ? { ...before, fingers }
        : { origin: fingers.centre, fingers },
    );
  };

  const move = (points: Point[]) => {
    'worklet';
    const [fingers, before] = [fingersOf(points), touch.get()];
    if (!before || fingers.count === 0) return;
    if (fingers.count !== before.fingers.count) return touch.set({ ...before, fingers });
    const [dx, dy] = [
      fingers.centre.x - before.fingers.centre.x,
      fingers.centre.y - before.fingers.centre.y,
    ];
    const isPinch = fingers.count > 1;
    if (!before.isMoving && !isPinch && Math.hypot(dx, dy) < SLOP) return;
    const start = {
      point: pointAt(before.origin),
      isPinch,
      isSideways: Math.abs(dx) * 2 > Math.abs(dy),
      canScroll: most > least,
    };
    const now = before.isMoving ? before : grab(before, draggableAt(handles, start));
    if (now.held)
      return touch.set({ ...now, fingers, held: follow(now.held, before.fingers, fingers) });
    cancelAnimation(middle);
    middle.set(keptWithin(middle.get() - dx / scale, least, most));
    touch.set({ ...now, fingers, lastStep: -dx / scale });
  };

  const lift = () => {
    'worklet';
    const ended = touch.get();
    touch.set(null);
    if (!ended?.isMoving) return;
    if (ended.held) {
      lines.set({});
      return scheduleOnRN(
        onDrop,
        ended.held.dragged,
        ended.held.shown,
        pointAt(ended.fingers.centre),
      );
    }
    const aim = middle.get() + (ended.lastStep ?? 0) * GLIDE_STEPS;
    const rest = keptWithin(Math.round(aim / RESTS_EVERY) * RESTS_EVERY, least, most);
    middle.set(withTiming(rest, { duration: 220 }));
    scheduleOnRN(onRest, rest);
  };

  const hold = () => {
    'worklet';
    const resting = touch.get();
    if (resting?.fingers.count !== 1 || resting.isMoving) return;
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
      .minDuration(HOLD_MS)
      .maxDistance(SLOP)
      .onStart(() => hold()),
    Gesture.Tap()
      .withTestId('double-tap')
      .numberOfTaps(2)
      .maxDelay(300)
      .maxDistance(3 * SLOP)
      .onStart(({ x, y }) => scheduleOnRN(onDoubleTap, pointAt({ x, y }))),
  );
}
