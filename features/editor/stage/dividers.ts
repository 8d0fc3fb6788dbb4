// The handles on a grid post's dividers.
import { TOUCH_TARGET } from '@/constants/theme';
import { centreOf, ORIGIN, type Point, rectAround } from '@/lib/canvas/geometry';
import type { Divider } from '@/lib/canvas/layouts/layout';
import { withDividerAt } from '@/lib/canvas/layouts/uneven';
import { dividersOf } from '@/lib/canvas/placement';
import type { Mark, Pass } from '@/lib/canvas/scene';

import type { Handle } from './dragging';
import type { StagedPart } from './stagedParts';

const lengthOf = ({ axis, span }: Divider) => (axis === 'x' ? span.width : span.height);

/** On the stage, halfway along the divider. */
function knobOf(part: StagedPart, divider: Divider): Point {
  const { axis, span, share } = divider;
  const knob: Point = { ...centreOf(span), [axis]: span[axis] + lengthOf(divider) * share };
  return { ...knob, x: part.x + knob.x };
}

export const dividerHandles = (part: StagedPart, scale: number) =>
  dividersOf(part.composition).map((divider, index): Handle => {
    const area = {
      box: rectAround(knobOf(part, divider), {
        width: TOUCH_TARGET / scale,
        height: TOUCH_TARGET / scale,
      }),
    };
    const within = { box: { ...divider.span, x: part.x + divider.span.x } };
    const still = { scales: { min: 1, max: 1 }, layerId: '' };
    return {
      area,
      comesFirst: true,
      drag: { kind: 'divide', index, key: part.key, pose: area, within, ...still },
    };
  });

export function dividedAt({ composition, x }: StagedPart, index: number, to: Point) {
  const dividers = dividersOf(composition);
  const divider = dividers[index];
  if (!divider) return composition;
  const along = divider.axis === 'x' ? to.x - x : to.y;
  return withDividerAt(
    composition,
    dividers,
    index,
    (along - divider.span[divider.axis]) / lengthOf(divider),
  );
}

/** `point` is the size of one. */
export const knobPass = (parts: StagedPart[], color: string, point: number): Pass => ({
  at: ORIGIN,
  marks: parts.flatMap((part) =>
    dividersOf(part.composition).flatMap((divider) =>
      [
        { color: '#ffffff', grown: 3 },
        { color, grown: 0 },
      ].map(({ grown, ...paint }): Mark => {
        const [thick, long] = [(5 + grown) * point, (28 + grown) * point];
        const size =
          divider.axis === 'x' ? { width: thick, height: long } : { width: long, height: thick };
        return {
          kind: 'fill',
          rect: rectAround(knobOf(part, divider), size),
          radius: thick,
          ...paint,
        };
      }),
    ),
  ),
});
