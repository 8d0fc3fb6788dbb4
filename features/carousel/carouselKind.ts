import type { EditorKind } from '@/features/editor/openEditor';
import { refitted } from '@/features/editor/photoEdits';
import { combinePosts, postsToCombine } from '@/lib/plan/carouselEdits';
import { type Part, photoPart, photosOf } from '@/lib/canvas/composition';
import { requireRoom } from '@/lib/plan/postEdits';
import { currentPlan } from '@/lib/storage/planStore';

import {
  type Carousel,
  carouselOf,
  carouselSchema,
  catchUp,
  slideCountOf,
  toSave,
} from './carouselDraft';

/** A grid post that is changed into a carousel gives each photo a slide, turned as it was. */
function openParts(parts: Part[]): Carousel {
  const [first] = parts;
  if (!first || parts.length > 1 || !('cells' in first.composition)) return carouselOf(parts);
  const photos = photosOf(first.composition);
  const { ratio, items } = carouselOf(photos.map(({ media }) => photoPart(media)));
  const turnedItems = items.map((item, at) => {
    const photo = photos[at];
    if (!photo?.quarterTurns && !photo?.flipped) return item;
    return { ...item, cropped: { ...item.part.composition, photo: refitted('fill')(photo) } };
  });
  return { ratio, items: turnedItems };
}

export const carouselKind: EditorKind<Carousel> = {
  route: '/carousel',
  schema: carouselSchema,
  open: ({ parts }) => openParts(parts),
  catchUp,
  compose({ items, ratio }) {
    if (items.length === 0) throw new Error('Add a photo first.');
    requireRoom(slideCountOf(items));
    return [items.map((item) => toSave(item, ratio))];
  },
};

/** Opens on the slides of several posts, which Save replaces with one. */
export const combiningKind = (ids: readonly string[]): EditorKind<Carousel> => ({
  ...carouselKind,
  sources: () => postsToCombine(currentPlan(), ids),
  open: ({ parts }) => carouselOf(parts),
  changes: (plan, posts) => posts.flatMap((carousel) => combinePosts(plan, ids, carousel)),
});
