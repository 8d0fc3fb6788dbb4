// The edits on a grid post. Cells past the layout's count keep their photos, out of sight.
import { GRID_SHAPES } from '@/lib/canvas/geometry';
import {
  centred,
  type GridComposition,
  type GridLayout,
  type Media,
  type Part,
  photosOf,
  type Ratio,
  WHITE,
} from '@/lib/canvas/composition';

const MAX_CELLS = 9;

type Cell = GridComposition['cells'][number];

export const cellCount = (layout: GridLayout) =>
  GRID_SHAPES[layout].columns * GRID_SHAPES[layout].rows;

const allCells = ({ cells }: Pick<GridComposition, 'cells'>) =>
  Array.from({ length: MAX_CELLS }, (_, index) => cells[index] ?? null);

const indexesOf = (cells: Cell[], test: (cell: Cell, index: number) => unknown) =>
  cells.flatMap((cell, index) => (test(cell, index) ? [index] : []));

export const emptyCells = (grid: GridComposition) =>
  indexesOf(allCells(grid), (cell, index) => !cell && index < cellCount(grid.layout));

export const hiddenPhotos = (grid: GridComposition) =>
  grid.cells.slice(cellCount(grid.layout)).filter((cell) => cell !== null);

export const withCell = (grid: GridComposition, index: number, cell: Cell): GridComposition => ({
  ...grid,
  cells: allCells(grid).map((other, at) => (at === index ? cell : other)),
});

/** The cells that a multi-pick goes to, in order: the empty ones, or all once none is in view. */
export const cellsToFill = (grid: GridComposition) =>
  indexesOf(allCells(grid), (cell) => !cell || emptyCells(grid).length === 0);

export const withPhotos = (grid: GridComposition, photos: Media[]) =>
  cellsToFill(grid).reduce((filled, cell, index) => {
    const photo = photos[index];
    return photo ? withCell(filled, cell, centred(photo)) : filled;
  }, grid);

export const withSwap = (grid: GridComposition, a: number, b: number) =>
  withCell(withCell(grid, a, grid.cells[b] ?? null), b, grid.cells[a] ?? null);

/** A photo that the layout would hide moves into an empty cell, if there is one. */
export function withLayout(grid: GridComposition, layout: GridLayout): GridComposition {
  if (layout === grid.layout) return grid;
  const hidden = indexesOf(grid.cells, (cell, index) => cell && index >= cellCount(layout));
  const changed = { ...grid, layout };
  return emptyCells(changed).reduce((moved, empty, index) => {
    const from = hidden[index];
    return from === undefined ? moved : withSwap(moved, from, empty);
  }, changed);
}

const SMALLEST_FIRST = ['2h', '3', '4', '6', '9'] as const;

export const isOneGrid = (parts: Part[]) =>
  parts.length === 1 && parts.every(({ composition }) => 'cells' in composition);

/** A grid post opens as it was; any other post's photos go in the smallest layout that holds them. */
export function gridFrom(parts: Part[], ratio?: Ratio): GridComposition {
  const compositions = parts.map((part) => part.composition);
  const [first] = compositions;
  if (first && 'cells' in first && isOneGrid(parts))
    return { ...first, ratio: ratio ?? first.ratio };
  const cells = compositions
    .flatMap(photosOf)
    .map(({ media, quarterTurns, flipped }) => ({ ...centred(media), quarterTurns, flipped }));
  const smallest = SMALLEST_FIRST.find((layout) => cellCount(layout) >= cells.length) ?? '9';
  return {
    layout: cells.length === 0 ? '4' : smallest,
    ratio: ratio ?? '4:5',
    borderPx: 10,
    borderColor: WHITE,
    radiusPx: 0,
    bgColor: WHITE,
    cells: allCells({ cells }),
    textLayers: first && 'textLayers' in first ? first.textLayers : [],
  };
}
