// Everything that one screenshot says, from its pixels alone.
import { MAX_PINS } from '@/constants/instagram';
import { type Rect, shrunkBy, type Size } from '@/lib/canvas/geometry';
import type { Pixels } from '@/lib/photo/codec';

import { findAvatar } from './find/avatar';
import { findBadges, type FoundBadge } from './find/badges';
import type { Cell } from './find/cells';
import { findGrid, type Grid, type Refusal } from './find/grid';
import { FLOATING_REACH } from './find/gutters';
import { grayOf } from './find/pixels';
import { isUnstuck } from './find/rows';
import { type Sample, sampleOf } from './likeness';

export interface Sighting extends Cell {
  sample: Sample;
  corner?: FoundBadge;
}

export interface Shot<Tile = Sighting> {
  /** In reading order, with those that show only in part. */
  tiles: Tile[];
  /** Whether the first tile is known to be the profile's first. */
  isTop: boolean;
}

/** Wide enough that a gutter keeps a pixel, on a phone and on a desktop. */
const READING_WIDTH = { upright: 720, wide: 1600 };
/** Of a tile's height. */
const BADGE_DEPTH = 0.2;

/** The size to give a screenshot before reading it. */
export const readingSizeOf = (size: Size) =>
  shrunkBy(size, READING_WIDTH[size.width > size.height ? 'wide' : 'upright'] / size.width);

function startsUnderTabs({ tabBar, cells: [first] }: Grid) {
  return !!tabBar && first?.shown.from === 0 && isUnstuck(tabBar.bottom, first.rect.width);
}

export function readShot(pixels: Pixels): (Shot & { avatar?: Rect }) | Refusal {
  const gray = grayOf(pixels);
  const grid = findGrid(gray);
  if (typeof grid === 'string') return grid;

  const withCorner = grid.cells.filter(({ shown }) => shown.from < 0.03 && shown.to > BADGE_DEPTH);
  const badges = findBadges(
    gray,
    withCorner.map(({ rect }) => rect),
  );
  const tiles = grid.cells.map((cell, index): Sighting => {
    const { rect, shown } = cell;
    const aboveBars = (pixels.height - rect.width * FLOATING_REACH - rect.y) / rect.height;
    const clear = { from: shown.from, to: Math.min(shown.to, aboveBars) };
    const found = badges[withCorner.indexOf(cell)];
    const corner = found?.badge === 'pin' && index >= MAX_PINS ? undefined : found;
    return { rect, shown, corner, sample: sampleOf(pixels, rect, clear) };
  });
  const avatar = findAvatar(grid);
  const hasPins = tiles.some(({ corner }) => corner?.badge === 'pin');
  return { tiles, avatar, isTop: !!avatar || hasPins || startsUnderTabs(grid) };
}
