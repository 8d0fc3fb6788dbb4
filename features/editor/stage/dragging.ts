// What a finger takes hold of, and how far that may follow it. These are worklets: on a phone a
// gesture runs on the UI thread, and the draft hears of it when the finger lifts.
import {
  boundsWhenTurned,
  centreOf,
  type Point,
  type Rect,
  rectAround,
  turnedAbout,
} from '@/lib/canvas/geometry';
import { covers, type Move, type Pose } from '@/lib/canvas/pose';
import { snapAlong, snapAngle } from '@/lib/canvas/snapping';

import type { Fingers } from './fingers';

/** Everything is measured on the stage. */
export interface Draggable {
  /** `crop` moves a photo inside its box, and `carry` takes it to another cell. */
  kind: 'move' | 'crop' | 'carry' | 'divide';
  /** Of the divider. */
  index?: number;
  key: string;
  layerId: string;
  pose: Pose;
  /** A cropped photo's box, or the part that a moved layer's middle stays on. */
  within: Pose;
  scales: { min: number; max: number };
  /** One finger then scales and turns it about its middle. */
  isByCorner?: boolean;
}

/** Something in the part `key` that a moved layer can rest on. */
export type Guide = Rect & { key: string; layerId?: string };

export interface Handle {
  /** Where a finger finds it. */
  area: Pose;
  /** It takes a drag that would otherwise scroll the stage. */
  comesFirst: boolean;
  drag?: Draggable;
  hold?: Draggable;
}

/** The library's own can't be called from a worklet. */
export function keptWithin(value: number, min: number, max: number) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function handlesAt(handles: Handle[], point: Point) {
  'worklet';
  return handles.filter(({ area }) => covers(area, point)).reverse();
}

interface Start {
  point: Point;
  isPinch: boolean;
  isSideways: boolean;
  canScroll: boolean;
}

/** Nothing, if the touch should scroll. Scrolling never moves a layer that is not selected. */
export function draggableAt(handles: Handle[], { point, isPinch, isSideways, canScroll }: Start) {
  'worklet';
  const under = handlesAt(handles, point);
  // A small layer has no room for two fingers.
  const first = (isPinch ? handles : under).find(
    (handle) => handle.comesFirst && (handle.drag?.kind === 'move' || under.includes(handle)),
  );
  if (first) return first.drag;
  const photo = under.find(({ drag }) => drag?.kind === 'crop')?.drag;
  if (canScroll) return isPinch || !isSideways ? photo : undefined;
  return (isPinch && photo) || under[0]?.drag;
}

export function startOf({ pose }: Draggable): Move {
  'worklet';
  return { centre: centreOf(pose.box), scale: 1, angle: pose.angle ?? 0 };
}

/** To within what rounding leaves of a finger that came back. */
export function isAtStart(dragged: Draggable, { centre, scale, angle }: Move) {
  const start = startOf(dragged);
  const gaps = [
    centre.x - start.centre.x,
    centre.y - start.centre.y,
    scale - 1,
    angle - start.angle,
  ];
  return gaps.every((gap) => Math.abs(gap) < 1e-6);
}

/** Keeps a move to what is allowed. A photo can't leave a gap in a box that it fills. */
function allowed({ kind, pose, within, scales }: Draggable, wanted: Move): Move {
  'worklet';
  const scale = keptWithin(wanted.scale, scales.min, scales.max);
  if (kind === 'carry') return { ...wanted, scale, angle: 0 };
  const middle = centreOf(within.box);
  const turn = within.angle ?? 0;
  const size = kind === 'crop' ? pose.box : { width: 0, height: 0 };
  const playX = Math.abs(size.width * scale - within.box.width) / 2;
  const playY = Math.abs(size.height * scale - within.box.height) / 2;
  const { x, y } = turnedAbout(middle, wanted.centre, -turn);
  const kept = {
    x: keptWithin(x, middle.x - playX, middle.x + playX),
    y: keptWithin(y, middle.y - playY, middle.y + playY),
  };
  return {
    centre: turnedAbout(middle, kept, turn),
    scale,
    angle: kind === 'crop' ? turn : wanted.angle,
  };
}

/** Whatever was under the fingers stays under them. */
export function carriedAlong(dragged: Draggable, move: Move, from: Fingers, to: Fingers) {
  'worklet';
  const growth = from.spread > 0 && to.spread > 0 ? to.spread / from.spread : 1;
  const turn = dragged.kind === 'move' ? to.degrees - from.degrees : 0;
  const degrees = turn - 360 * Math.round(turn / 360);
  const scale = keptWithin(move.scale * growth, dragged.scales.min, dragged.scales.max);
  const { x, y } = turnedAbout(from.centre, move.centre, degrees);
  const grown = scale / move.scale;
  const centre = {
    x: to.centre.x + (x - from.centre.x) * grown,
    y: to.centre.y + (y - from.centre.y) * grown,
  };
  return allowed(dragged, { centre, scale, angle: move.angle + degrees });
}

/** Where a moved layer rests, and the lines that hold it. `reach` is how near they must be. */
export function snapped(
  { kind, pose, key, layerId, isByCorner }: Draggable,
  move: Move,
  guides: Guide[],
  reach: number,
): { move: Move; lines: SnapLines } {
  'worklet';
  if (kind !== 'move') return { move, lines: {} };
  const angle = move.angle === (pose.angle ?? 0) ? move.angle : snapAngle(move.angle);
  const size = { width: pose.box.width * move.scale, height: pose.box.height * move.scale };
  const bounds = rectAround(move.centre, boundsWhenTurned(size, angle));
  const others = guides.filter(
    (guide) => !isByCorner && guide.key === key && guide.layerId !== layerId,
  );
  const [x, y] = [snapAlong('x', bounds, others, reach), snapAlong('y', bounds, others, reach)];
  const isSquare = angle !== move.angle && angle % 90 === 0;
  return {
    move: { ...move, angle, centre: { x: x.middle, y: y.middle } },
    lines: { x: x.line, y: y.line, angle: isSquare ? angle : undefined },
  };
}

export type SnapLines = Partial<Point> & { angle?: number };
