// Where a moved layer comes to rest: on slide edges and centres, on other layers, and at right angles.
import type { Composition } from './composition';
import { centreOf, type Rect, rectAround } from './geometry';
import { captionLine, windowsOf } from './placement';

const ANGLE_REACH = 4;

/** `margin` keeps the slides' edges that far in, as for text. A guide without a size is a line. */
export function slideGuides(composition: Composition, margin: number): Rect[] {
  const caption = captionLine(composition);
  return windowsOf(composition).flatMap((slide) => {
    const { x, y } = centreOf(slide);
    const inner = { width: slide.width - 2 * margin, height: slide.height - 2 * margin };
    const line = { width: 0, height: 0 };
    return [
      rectAround({ x, y }, inner),
      ...(slide.x > 0 ? [{ ...line, x: slide.x, y }] : []),
      ...(caption ? [{ ...line, x, y: caption }] : []),
    ];
  });
}

/** Where the middle of `moving` rests along one axis, and the line that holds it there, if any. */
export function snapAlong(axis: 'x' | 'y', moving: Rect, guides: Rect[], reach: number) {
  'worklet';
  const length = axis === 'x' ? 'width' : 'height';
  const [middle, half] = [centreOf(moving)[axis], moving[length] / 2];
  let nearest: { gap: number; line?: number } = { gap: reach };
  const offer = (line: number, own: number) => {
    if (Math.abs(line - own) < Math.abs(nearest.gap)) nearest = { gap: line - own, line };
  };
  for (const guide of guides) {
    offer(centreOf(guide)[axis], middle);
    for (const edge of guide[length] > 0 ? [guide[axis], guide[axis] + guide[length]] : []) {
      offer(edge, middle - half);
      offer(edge, middle + half);
    }
  }
  return { middle: nearest.line === undefined ? middle : middle + nearest.gap, line: nearest.line };
}

/** From -180 up to 180. */
export function snapAngle(degrees: number) {
  'worklet';
  const right = Math.round(degrees / 90) * 90;
  const snapped = Math.abs(degrees - right) <= ANGLE_REACH ? right : Math.round(degrees);
  return snapped - 360 * Math.ceil((snapped - 180) / 360);
}
