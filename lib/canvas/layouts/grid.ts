import { type Composition, type Gutters, WHITE } from '../composition';
import type { Mark } from '../scene';
import type { Layout } from './layout';

const FIRST_GUTTERS: Gutters = { borderPx: 10, borderColor: WHITE, radiusPx: 0 };

export const guttersOf = ({ gutters = FIRST_GUTTERS }: Composition) => gutters;

/** Any arrangement of cells, between gutters. */
export const gridLayout = (label: string, cells: Layout['cells']): Layout => ({
  label,
  family: 'grid',
  cells,
  marks(composition, area, filled) {
    const { borderColor, radiusPx } = guttersOf(composition);
    // Rounding a cell last, over everything in it, leaves no fringe of its background on the curve.
    const drawn = filled.flatMap(({ box: rect, photo }): Mark[] => [
      { kind: 'fill', rect, color: composition.background.color },
      ...photo,
      { kind: 'corners', rect, radius: radiusPx, color: borderColor },
    ]);
    return [{ kind: 'fill', rect: area, color: borderColor }, ...drawn];
  },
});

/** Only the cells' share is rounded, so every gutter is exact and cells differ by at most 1 px. */
function spans(start: number, length: number, count: number, gutter: number) {
  const cell = (length - (count + 1) * gutter) / count;
  return Array.from({ length: count }, (_, index) => ({
    start: start + (index + 1) * gutter + Math.round(index * cell),
    length: Math.round((index + 1) * cell) - Math.round(index * cell),
  }));
}

export const evenGrid = (columns: number, rows: number, label: string) =>
  gridLayout(label, (composition, { x, y, width, height }) => {
    const { borderPx } = guttersOf(composition);
    return spans(y, height, rows, borderPx).flatMap((row) =>
      spans(x, width, columns, borderPx).map((column) => ({
        x: column.start,
        y: row.start,
        width: column.length,
        height: row.length,
      })),
    );
  });
