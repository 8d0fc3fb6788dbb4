// What the carousel editor edits. Nothing is rendered until Save, and then only what changed.
import { z } from 'zod';

import { SLIDE_HEIGHTS } from '@/constants/instagram';
import { isSame } from '@/features/editor/draft';
import { type Piece, pictureKeyOf, slidesIn } from '@/features/editor/pieces';
import { newId } from '@/lib/device/crypto';
import { sizeOf } from '@/lib/canvas/geometry';
import {
  type Composition,
  compositionSchema,
  type Part,
  partSchema,
  photosOf,
  type Ratio,
  ratioSchema,
} from '@/lib/canvas/composition';

/** `part` is the item as it was last rendered, and `cropped` its composition if that has changed. */
const itemSchema = z.object({
  key: z.string(),
  part: partSchema,
  cropped: compositionSchema.optional(),
});
export type Item = z.infer<typeof itemSchema>;

export const carouselSchema = z.object({ ratio: ratioSchema, items: z.array(itemSchema) });
export type Carousel = z.infer<typeof carouselSchema>;

const itemsOf = (parts: readonly Part[]): Item[] => parts.map((part) => ({ key: newId(), part }));

/** The first part that was made in a ratio keeps it. Plain photos take the nearest to the first. */
function ratioFor(parts: readonly Part[]): Ratio {
  const first = parts.find(({ composition }) => composition.ratio !== 'original') ?? parts[0];
  if (!first) return '4:5';
  const { height } = sizeOf(first.composition);
  const distance = (ratio: Ratio) => Math.abs(SLIDE_HEIGHTS[ratio] - height);
  return ratioSchema.options.reduce((best, ratio) =>
    distance(ratio) < distance(best) ? ratio : best,
  );
}

export const carouselOf = (parts: readonly Part[]): Carousel => ({
  ratio: ratioFor(parts),
  items: itemsOf(parts),
});

export const slideCountOf = (items: readonly Item[]) =>
  slidesIn(items.map(({ part, cropped }) => cropped ?? part));

export const compositionOf = ({ part, cropped }: Item, ratio: Ratio): Composition => ({
  ...(cropped ?? part.composition),
  ratio,
});

/**
 * The item's slides if they still show it, otherwise the composition to render. A photo whose own
 * shape is the carousel's needs no second file.
 */
export function toSave(item: Item, ratio: Ratio): Piece {
  const isInShape = sizeOf(item.part.composition).height === SLIDE_HEIGHTS[ratio];
  return !item.cropped && isInShape ? item.part : compositionOf(item, ratio);
}

/** The first photos of an empty carousel set its ratio. */
export const addParts = (carousel: Carousel, parts: readonly Part[]): Carousel =>
  carousel.items.length === 0
    ? carouselOf(parts)
    : { ...carousel, items: [...carousel.items, ...itemsOf(parts)] };

/** The first part takes over the item's key, so it stays selected. */
export const replaceItem = (carousel: Carousel, key: string, parts: readonly Part[]): Carousel => ({
  ...carousel,
  items: carousel.items.flatMap((item) =>
    item.key === key ? itemsOf(parts).map((made, at) => (at ? made : { ...made, key })) : item,
  ),
});

export const removeItem = (carousel: Carousel, key: string): Carousel => ({
  ...carousel,
  items: carousel.items.filter((item) => item.key !== key),
});

/** A gesture that ends where it began leaves the item as it was, with nothing to render. */
export const cropItem = (carousel: Carousel, key: string, cropped: Composition): Carousel => ({
  ...carousel,
  items: carousel.items.map((item) => {
    if (item.key !== key) return item;
    const untouched = { key, part: item.part };
    return isSame(cropped, compositionOf(untouched, carousel.ratio))
      ? untouched
      : { ...untouched, cropped };
  }),
});

export function moveItem(carousel: Carousel, key: string, to: number): Carousel {
  const moving = carousel.items.find((item) => item.key === key);
  if (!moving || carousel.items[to] === moving || !carousel.items[to]) return carousel;
  const { items } = removeItem(carousel, key);
  return { ...carousel, items: [...items.slice(0, to), moving, ...items.slice(to)] };
}

const photoOf = ({ part }: Item) => photosOf(part.composition)[0]?.media.sha256;
const isIn = (items: readonly Item[], { part }: Item) =>
  items.some((item) => pictureKeyOf(item.part) === pictureKeyOf(part));

/**
 * Follows the posts from `before` to `now`. A slide that they have edited is updated in its place,
 * one that they lost goes and one that they gained is added. One that was changed here stays too.
 */
export function catchUp(carousel: Carousel, before: Carousel, now: Carousel): Carousel {
  const gained = now.items.filter(
    (item) => !isIn(before.items, item) && !isIn(carousel.items, item),
  );
  const followed = carousel.items.flatMap((item) => {
    if (isIn(now.items, item) || !isIn(before.items, item)) return [item];
    const at = gained.findIndex((newer) => photoOf(newer) === photoOf(item));
    return [...(item.cropped ? [item] : []), ...(at < 0 ? [] : gained.splice(at, 1))];
  });
  return { ...carousel, items: [...followed, ...gained] };
}

/** The slides that an item makes, counted from 1: "3", or "3–5" for a panorama. */
export function slideNumbersOf(items: readonly Item[], index: number) {
  const first = slideCountOf(items.slice(0, index)) + 1;
  const last = slideCountOf(items.slice(0, index + 1));
  return last > first ? `${first}–${last}` : `${first}`;
}
