// The handles on a grid post's dividers.
import { TOUCH_TARGET } from '@/constants/theme';
import type { Composition } from '@/lib/canvas/composition';
import { centreOf, ORIGIN, type Point, rectAround } from '@/lib/canvas/geometry';
import type { Divider } from '@/lib/canvas/layouts/layout';
import { withDividerAt } from '@/lib/canvas/layouts/uneven';
import { dividersOf } from '@/lib/canvas/placement';
import type { Mark, Pass } from '@/lib/canvas/scene';

import type { Handle } from './grips';
import type { Sheet } from './sheets';

const lengthOf = ({ axis, span }: Divider) => (axis === 'x' ? span.width : span.height);

/** On the stage, halfway along the divider. */
function knobOf(sheet: Sheet, divider: Divider): Point {
  const { axis, span, share } = divider;
  const knob: Point = { ...centreOf(span), [axis]: span[axis] + lengthOf(divider) * share };
  return { ...knob, x: sheet.x + knob.x };
}

export const dividerHandles = (sheet: Sheet, scale: number) =>
  dividersOf(sheet.composition).map((divider, index): Handle => {
    const area = {
      box: rectAround(knobOf(sheet, divider), {
        width: TOUCH_TARGET / scale,
        height: TOUCH_TARGET / scale,
      }),
    };
    const within = { box: { ...divider.span, x: sheet.x + divider.span.x } };
    const still = { scales: { min: 1, max: 1 }, guides: [], layerId: '' };
    return {
      area,
      comesFirst: true,
      drag: { kind: 'divide', index, key: sheet.key, pose: area, within, ...still },
    };
  });

export function dividedAt(sheet: Sheet, composition: Composition, index: number, to: Point) {
  const dividers = dividersOf(composition);
  const divider = dividers[index];
  if (!divider) return composition;
  const along = divider.axis === 'x' ? to.x - sheet.x : to.y;
  return withDividerAt(
    composition,
    dividers,
    index,
    (along - divider.span[divider.axis]) / lengthOf(divider),
  );
}

/** `point` is the size of one. */
export const knobPass = (sheets: Sheet[], color: string, point: number): Pass => ({
  at: ORIGIN,
  marks: sheets.flatMap((sheet) =>
    dividersOf(sheet.composition).flatMap((divider) =>
      [
        { color: '#ffffff', grown: 3 },
        { color, grown: 0 },
      ].map(({ grown, ...paint }): Mark => {
        const [thick, long] = [(5 + grown) * point, (28 + grown) * point];
        const size =
          divider.axis === 'x' ? { width: thick, height: long } : { width: long, height: thick };
        return {
          kind: 'fill',
          rect: rectAround(knobOf(sheet, divider), size),
          radius: thick,
          ...paint,
        };
      }),
    ),
  ),
});
