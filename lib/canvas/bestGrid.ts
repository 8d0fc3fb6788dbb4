import { sortBy, sumBy } from 'es-toolkit';

import type { Composition } from './composition';
import { refitted } from './crop';
import { withLayout } from './edits';
import { photosOf } from './layers';
import { LAYOUTS } from './layouts';
import { cellsOf } from './placement';
import { cropFacts } from './sharpness';

export const GRID_LAYOUTS = [...LAYOUTS].filter(([, { family }]) => family === 'grid');

/** Of the grid posts' layouts that show the most photos in the fewest cells, the one that crops least. */
export function bestGrid(composition: Composition) {
  const { length } = photosOf(composition);
  const trials = GRID_LAYOUTS.map(([name]) => {
    const cells = cellsOf(withLayout(composition, name));
    const filled = cells.flatMap(({ photo, box }) =>
      photo ? cropFacts(refitted(photo, 'fill'), box) : [],
    );
    return {
      name,
      hidden: length - filled.length,
      cells: cells.length,
      cropped: sumBy(filled, (each) => each.croppedPercent),
    };
  });
  return sortBy(trials, ['hidden', 'cells', 'cropped'])[0]?.name ?? composition.layout;
}
