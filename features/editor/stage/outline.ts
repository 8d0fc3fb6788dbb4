// The line around the selected layer, and the handle at its corner that scales and turns it.
import { TOUCH_TARGET } from '@/constants/theme';
import { centreOf, ORIGIN, type Point, rectAround, turnedAbout } from '@/lib/canvas/geometry';
import type { Pose } from '@/lib/canvas/pose';
import type { Mark, Pass } from '@/lib/canvas/scene';

import type { Draggable, Handle } from './dragging';
import type { Target } from './targets';

const KNOB_POINTS = 14;
const CARET_ROOM = 5;

/** Below and to the right of the bottom right corner, by `beyond`. */
function cornerOf({ box, angle }: Pose, beyond: number): Point {
  const corner = { x: box.x + box.width + beyond, y: box.y + box.height + beyond };
  return turnedAbout(centreOf(box), corner, angle);
}

const squareAt = (middle: Point, side: number) => rectAround(middle, { width: side, height: side });

/** It lies mostly outside the layer, so that a small one can still be dragged. `point` is one's size. */
export function cornerHandles({ drag, area }: Target, point: number): Handle[] {
  if (drag?.kind !== 'move') return [];
  const box = squareAt(cornerOf(area, 10 * point), TOUCH_TARGET * point);
  return [{ area: { ...area, box }, comesFirst: true, drag: { ...drag, isByCorner: true } }];
}

/** Edged with white, so that it shows on any photo. */
export function outlinePass(
  { pose, area, drag, layer }: Target,
  color: string,
  point: number,
  dragged?: Draggable,
): Pass {
  const isMovable = drag?.kind === 'move';
  const { box, angle = 0 } = isMovable ? area : pose;
  const turn = { degrees: angle, about: centreOf(box) };
  const gap = layer.kind === 'text' ? CARET_ROOM : 1;
  const line = (ink: string, thickness: number): Mark => {
    const grown = (2 * gap + thickness) * point;
    const rect = rectAround(turn.about, { width: box.width + grown, height: box.height + grown });
    return { kind: 'fill', rect, color: ink, stroke: thickness * point, turn };
  };
  const dot = (ink: string, points: number): Mark => ({
    kind: 'fill',
    rect: squareAt(cornerOf(area, gap * point), points * point),
    color: ink,
    mask: 'ellipse',
  });
  const knob =
    isMovable && !dragged ? [dot('#ffffff', KNOB_POINTS + 4), dot(color, KNOB_POINTS)] : [];
  return {
    at: ORIGIN,
    marks: [line('#ffffff', 4), line(color, 2), ...knob],
    follows: dragged?.kind === 'move',
  };
}
