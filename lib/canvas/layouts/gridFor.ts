import type { Composition } from '../composition';
import { photosOf } from '../layers';
import { framedArea } from '../placement';
import { LAYOUTS } from '.';

/** The grid post's layout with the fewest cells that holds all of the photos, or else the largest. */
export function gridFor(composition: Composition) {
  const grids = [...LAYOUTS]
    .filter(([, { family }]) => family === 'grid')
    .map(([name, { cells }]) => ({
      name,
      count: cells?.(composition, framedArea(composition)).length ?? 0,
    }))
    .sort((a, b) => a.count - b.count);
  const { length } = photosOf(composition);
  return (grids.find(({ count }) => count >= length) ?? grids.at(-1))?.name ?? '4';
}
