import type { Composition, PlacedPhoto } from '@/lib/canvas/composition';

import type { Edit } from './draft';

export const recentred: Edit<PlacedPhoto> = (photo) => ({
  ...photo,
  cropX: 0.5,
  cropY: 0.5,
  cropScale: 1,
});

export const refitted = (fit: PlacedPhoto['fit']) => (photo: PlacedPhoto) =>
  recentred({ ...photo, fit });

/** Clockwise as it is seen, which for a mirrored photo is the other way. The crop turns with it. */
export const turned: Edit<PlacedPhoto> = (photo) => ({
  ...photo,
  quarterTurns: (photo.quarterTurns + (photo.flipped ? 3 : 1)) % 4,
  cropX: 1 - photo.cropY,
  cropY: photo.cropX,
});

export const flipped: Edit<PlacedPhoto> = (photo) => ({
  ...photo,
  flipped: !photo.flipped,
  cropX: 1 - photo.cropX,
});

/** The photo in a composition's nth box. */
export const photoAt = (composition: Composition, index: number) =>
  ('cells' in composition ? composition.cells[index] : composition.photo) ?? undefined;

export const editPhotoAt =
  (index: number, edit: Edit<PlacedPhoto>) =>
  <Picture extends Composition>(picture: Picture): Picture =>
    'cells' in picture
      ? {
          ...picture,
          cells: picture.cells.map((cell, at) => (cell && at === index ? edit(cell) : cell)),
        }
      : { ...picture, photo: edit(picture.photo) };
