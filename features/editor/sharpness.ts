import { photoBoxes, sharpnessOf } from '@/lib/canvas/geometry';
import type { Composition } from '@/lib/canvas/composition';

import { photoAt } from './photoEdits';

/** An enlargement of a few per cent can't be seen. */
const SHARP_ENOUGH = 0.95;

/** The indexes of the boxes whose photo has fewer pixels than the export needs there. */
export const softBoxes = (composition: Composition) =>
  photoBoxes(composition).flatMap((box, index) => {
    const photo = photoAt(composition, index);
    return photo && sharpnessOf(photo, box) < SHARP_ENOUGH ? [index] : [];
  });
