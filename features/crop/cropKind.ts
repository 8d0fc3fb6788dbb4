import { isSame } from '@/features/editor/draft';
import type { EditorKind } from '@/features/editor/openEditor';
import { refitted } from '@/features/editor/photoEdits';
import {
  compositionSchema,
  type Part,
  type PhotoComposition,
  photoPart,
  photosOf,
  WHITE,
} from '@/lib/canvas/composition';

const [photoSchema] = compositionSchema.options;

/** A photo from another type of post starts whole, turned as it was there. */
function firstPhotoOf(parts: Part[]): PhotoComposition | null {
  const composition = parts[0]?.composition;
  if (composition?.layout === 'photo') return composition;
  const [photo] = parts.flatMap((part) => photosOf(part.composition));
  if (!photo) return null;
  return { layout: 'photo', ratio: 'original', photo: refitted('fill')(photo), bgColor: WHITE };
}

export const cropKind: EditorKind<PhotoComposition | null> = {
  route: '/crop',
  schema: photoSchema.nullable(),
  open: ({ parts }) => firstPhotoOf(parts),
  compose(crop, parts) {
    if (!crop) throw new Error('Choose a photo first.');
    // An untouched photo is its own slide, and an unchanged crop is already drawn.
    const drawn = [photoPart(crop.photo.media), ...parts];
    return [[drawn.find(({ composition }) => isSame(composition, crop)) ?? crop]];
  },
};
