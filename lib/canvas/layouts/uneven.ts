// Grid posts whose cells differ in size. Each is an area that is parted in two, again and again.
import { clamp } from 'es-toolkit';

import type { Composition } from '../composition';
import type { Rect } from '../geometry';
import { gridLayout, guttersOf } from './grid';
import type { Divider, Layout } from './layout';

export const DIVIDER_SHARES = { min: 0.2, max: 0.8 };

/** Without parts, a cell. */
type Parting = { axis: Divider['axis']; share: number; first?: Parting; second?: Parting };

const parting =
  (axis: Divider['axis']) =>
  (share: number, first?: Parting, second?: Parting): Parting => ({ axis, share, first, second });
export const beside = parting('x');
export const above = parting('y');

function laidOut(whole: Parting, composition: Composition, area: Rect) {
  const { borderPx: gutter } = guttersOf(composition);
  const moved = composition.dividers?.[composition.layout] ?? [];
  const [cells, dividers]: [Rect[], Divider[]] = [[], []];
  function lay(part: Parting | undefined, span: Rect) {
    if (!part) return void cells.push(span);
    const { axis } = part;
    const length = axis === 'x' ? 'width' : 'height';
    const share = moved[dividers.length] ?? part.share;
    dividers.push({ axis, span, share });
    const first = Math.max(1, Math.round(span[length] * share - gutter / 2));
    lay(part.first, { ...span, [length]: first });
    lay(part.second, {
      ...span,
      [axis]: span[axis] + first + gutter,
      [length]: Math.max(1, span[length] - first - gutter),
    });
  }
  const { x, y, width, height } = area;
  lay(whole, {
    x: x + gutter,
    y: y + gutter,
    width: width - 2 * gutter,
    height: height - 2 * gutter,
  });
  return { cells, dividers };
}

export const unevenGrid = (label: string, whole: Parting): Layout => ({
  ...gridLayout(label, (composition, area) => laidOut(whole, composition, area).cells),
  dividers: (composition, area) => laidOut(whole, composition, area).dividers,
});

export function withDividerAt(
  composition: Composition,
  dividers: Divider[],
  index: number,
  share: number,
): Composition {
  const shares = dividers.map((each, at) =>
    at === index ? clamp(share, DIVIDER_SHARES.min, DIVIDER_SHARES.max) : each.share,
  );
  return { ...composition, dividers: { ...composition.dividers, [composition.layout]: shares } };
}
