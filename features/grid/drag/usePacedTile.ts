import type { ReactNode } from 'react';

/** What a cell shows, for which post of which list. */
export interface CellContent {
  tile: ReactNode;
  index: number;
  list: unknown;
}

/** A phone scrolls on a thread of its own, so a recycled cell takes its tile at once. */
export const usePacedTile = (content: CellContent) => content;
