// Where the grid's slots lie. These run on the UI thread during a drag.
import { GRID_COLUMNS, TILE_ASPECT } from '@/constants/instagram';

export interface Point {
  x: number;
  y: number;
}

/** A tile with the gap to its right and below it. */
export interface SlotSize {
  width: number;
  height: number;
}

/** The indexes of a section's first and last tiles. */
export interface Span {
  first: number;
  last: number;
}

export const TILE_GAP = 1;

/** The list is one gap wider than the screen. Rows are whole points, or they would drift. */
export function slotSizeFor(screenWidth: number): SlotSize {
  const width = (screenWidth + TILE_GAP) / GRID_COLUMNS;
  return { width, height: Math.round((width - TILE_GAP) / TILE_ASPECT) + TILE_GAP };
}

export function within(value: number, min: number, max: number) {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

export function cornerOf(index: number, size: SlotSize): Point {
  'worklet';
  return {
    x: (index % GRID_COLUMNS) * size.width,
    y: Math.floor(index / GRID_COLUMNS) * size.height,
  };
}

export function slotAt({ x, y }: Point, size: SlotSize) {
  'worklet';
  const column = within(Math.floor(x / size.width), 0, GRID_COLUMNS - 1);
  return Math.floor(y / size.height) * GRID_COLUMNS + column;
}

/** Where the tile at `index` stands while the one from `from` hovers over `to`. */
export function slotAfterMove(index: number, from: number, to: number) {
  'worklet';
  if (index === from) return to;
  if (index > from && index <= to) return index - 1;
  if (index < from && index >= to) return index + 1;
  return index;
}
