import type { Point } from '@/lib/canvas/geometry';

/** One finger or two, as what they move, scale and turn by. */
export interface Fingers {
  centre: Point;
  spread: number;
  degrees: number;
}

/** Given a `pivot`, one finger counts as two: itself, and its reflection through that point. */
export function fingersOf(points: Point[], pivot?: Point): Fingers {
  'worklet';
  const one = points[0] ?? { x: 0, y: 0 };
  const two = points[1] ?? (pivot ? { x: 2 * pivot.x - one.x, y: 2 * pivot.y - one.y } : one);
  return {
    centre: { x: (one.x + two.x) / 2, y: (one.y + two.y) / 2 },
    spread: Math.hypot(two.x - one.x, two.y - one.y),
    degrees: (Math.atan2(two.y - one.y, two.x - one.x) * 180) / Math.PI,
  };
}
