import type { EditorKind } from '@/features/editor/openEditor';
import { combinePosts, postsToCombine } from '@/lib/plan/carouselEdits';
import { type Part, photoPart, photosOf } from '@/lib/plan/composition';
import { requireRoom } from '@/lib/plan/postEdits';
import { currentPlan } from '@/lib/storage/planStore';

import { type Carousel, carouselOf, carouselSchema, slideCountOf, toSave } from './carouselDraft';

/** A grid post that is changed into a carousel gives each of its photos a slide. */
function openParts(parts: Part[]) {
  const [first] = parts;
  if (!first || parts.length > 1 || !('cells' in first.composition)) return carouselOf(parts);
  return carouselOf(photosOf(first.composition).map(({ media }) => photoPart(media)));
}

export const carouselKind: EditorKind<Carousel> = {
  route: '/carousel',
  schema: carouselSchema,
  open: ({ parts }) => openParts(parts),
  compose({ items, ratio }) {
    if (items.length === 0) throw new Error('Add a photo first.');
    requireRoom(slideCountOf(items));
    return [items.map((item) => toSave(item, ratio))];
  },
};

export const partsToCombine = (ids: readonly string[]) =>
  postsToCombine(currentPlan(), ids).flatMap((post) => post.parts);

/** Opens on the slides of several posts, which Save replaces with one. */
export const combiningKind = (ids: readonly string[]): EditorKind<Carousel> => ({
  ...carouselKind,
  open: () => carouselOf(partsToCombine(ids)),
  changes: (plan, posts) => posts.flatMap((carousel) => combinePosts(plan, ids, carousel)),
});
