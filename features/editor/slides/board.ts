// The slides wrap into rows, so that all twenty are in view and a drag never has to scroll.
import { TOUCH_TARGET } from '@/constants/theme';
import type { Point, Size } from '@/lib/canvas/geometry';

const GAP = 6;
const ROOMY_COLUMNS = 6;

export interface Board {
  columns: number;
  cell: Size;
}

/** Cells are as large as they can be while `count` of them take at most two rows. */
export function boardOf(width: number, count: number): Board {
  const most = Math.max(1, Math.floor((width + GAP) / (TOUCH_TARGET + GAP)));
  const columns = Math.min(most, Math.max(ROOMY_COLUMNS, Math.ceil(count / 2)));
  const side = Math.floor((width + GAP) / columns - GAP);
  return { columns, cell: { width: side, height: side } };
}

export function cornerOf({ columns, cell }: Board, slot: number): Point {
  'worklet';
  return {
    x: (slot % columns) * (cell.width + GAP),
    y: Math.floor(slot / columns) * (cell.height + GAP),
  };
}

/** The nearest of `count` slots to a cell whose corner is at the point. */
export function slotAt({ columns, cell }: Board, { x, y }: Point, count: number) {
  'worklet';
  const lastRow = Math.floor((count - 1) / columns);
  const column = Math.min(columns - 1, Math.max(0, Math.round(x / (cell.width + GAP))));
  const row = Math.min(lastRow, Math.max(0, Math.round(y / (cell.height + GAP))));
  return Math.min(count - 1, row * columns + column);
}
