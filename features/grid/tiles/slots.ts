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

/** The first and last of some slots. */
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

const LEAST_DRAW_DISTANCE = 280;

/**
 * How far beyond its window the list mounts tiles. It spans whole rows, so one row leaves just as the
 * next arrives, and the list renders once for both.
 */
export function drawDistanceFor(windowHeight: number, { height }: SlotSize) {
  const rows = Math.ceil((windowHeight + 2 * LEAST_DRAW_DISTANCE) / height);
  return (rows * height - windowHeight) / 2;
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

/** A move of `count` tiles in a row, named by the slots of the first. */
export interface Move {
  from: number;
  to: number;
  count: number;
}

/** Where the tile at `index` stands after a move. */
export function slotAfterMove(index: number, { from, to, count }: Move) {
  if (index >= from && index < from + count) return index + to - from;
  const closedUp = index < from ? index : index - count;
  return closedUp < to ? closedUp : closedUp + count;
}
