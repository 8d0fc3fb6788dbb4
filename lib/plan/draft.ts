// What the editor edits: a post's pictures before they are drawn.
import { minBy, pick, sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { MAX_SLIDES, SLIDE_HEIGHTS, SLIDE_WIDTH } from '@/constants/instagram';
import {
  type Composition,
  compositionSchema,
  type Edit,
  type Part,
  plainComposition,
  type Ratio,
  type TextLayer,
} from '@/lib/canvas/composition';
import { refitted, withCrop } from '@/lib/canvas/crop';
import { holdingArrangement, withRatio } from '@/lib/canvas/edits';
import { photosOf, textLayersOf, withEveryPhoto, withLayersAdded } from '@/lib/canvas/layers';
import { captionLine, slideCountOf, slideSizeOf } from '@/lib/canvas/placement';
import { gathered, rejoined, scattered } from '@/lib/canvas/regroup';
import { POST_RATIOS } from '@/lib/canvas/slideSize';

import { isSame } from './isSame';
import type { Post } from './records';

const draftPartSchema = z.object({
  key: z.string(),
  composition: compositionSchema,
  /** The posts that it was taken from. */
  from: z.array(z.string()),
});
export type DraftPart = z.infer<typeof draftPartSchema>;

const draftSchema = z.object({
  parts: z.array(draftPartSchema),
  /** Each part is saved as a post of its own. */
  isSeparate: z.boolean().optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const storedDraftSchema = z.object({
  /** The way into the editor that it was begun by. */
  way: z.string(),
  profileId: z.string(),
  /** None for a new post, and several to combine them. */
  postIds: z.array(z.string()),
  draft: draftSchema,
  /** Each post's `pictureKeyOf` when the draft began. */
  basis: z.record(z.string(), z.string()),
  savedAt: z.int(),
});
export type StoredDraft = z.infer<typeof storedDraftSchema>;

export const DRAFTS_KEY = 'draft:editors';

/** The same for two posts that look the same. */
export const pictureKeyOf = ({ parts }: { parts: Pick<Part, 'slides'>[] }) =>
  parts.flatMap(({ slides }) => slides.map(({ sha256 }) => sha256.slice(0, 16))).join();

export const slidesIn = (parts: readonly Pick<DraftPart, 'composition'>[]) =>
  sumBy(parts, ({ composition }) => slideCountOf(composition));

/** The first part that was made in a ratio keeps it. Plain photos take the nearest to the first. */
function sharedRatio(compositions: Composition[]): Ratio {
  const model = compositions.find(({ ratio }) => ratio !== 'original') ?? compositions[0];
  const height = model ? slideSizeOf(model).height : 0;
  return minBy(POST_RATIOS, (ratio) => Math.abs(SLIDE_HEIGHTS[ratio] - height));
}

export const inEveryPart =
  (edit: Edit<Composition>): Edit<Draft> =>
  (draft) => ({
    ...draft,
    parts: draft.parts.map((part) => ({
      ...part,
      composition: holdingArrangement(part.composition, edit),
    })),
  });

/** The slides of a carousel have one shape. */
const inOneRatio: Edit<Draft> = (draft) => {
  if (draft.parts.length < 2) return draft;
  const ratio = sharedRatio(draft.parts.map(({ composition }) => composition));
  return inEveryPart((composition) => withRatio(composition, ratio))(draft);
};

type Keyless = Omit<DraftPart, 'key' | 'from'> & { from?: string[] };

export function withPartsAdded(draft: Draft, added: Keyless[], at = draft.parts.length) {
  const next = Math.max(-1, ...draft.parts.map(({ key }) => Number(key))) + 1;
  const parts = [...draft.parts];
  parts.splice(
    at,
    0,
    ...added.map((part, index) => ({ from: [], ...part, key: `${next + index}` })),
  );
  return inOneRatio({ ...draft, parts });
}

export const draftOf = (parts: Keyless[]) => withPartsAdded({ parts: [] }, parts);

/** Each part in its own ratio. Throws if a newer release made one. */
export const partsOfPosts = (posts: readonly Post[]): Keyless[] =>
  rejoined(posts.flatMap(({ id, parts }) => parts.map((part) => ({ ...part, id })))).map(
    ({ composition, run }) => ({ composition, from: uniq(run.map(({ id }) => id)) }),
  );

export const withoutPart = (draft: Draft, key: string | undefined): Draft => ({
  ...draft,
  parts: draft.parts.filter((part) => part.key !== key),
});

export function withPartAt(draft: Draft, key: string, index: number): Draft {
  const { parts } = withoutPart(draft, key);
  parts.splice(Math.max(0, index), 0, ...draft.parts.filter((part) => part.key === key));
  return { ...draft, parts };
}

export const isWholePhotoSlide = ({ composition }: { composition: { layout: string } }) =>
  composition.layout === 'whole';

const firstHashOf = ({ composition }: DraftPart) => photosOf(composition)[0]?.media.sha256;

/** The slide that shows all of a panorama's photo. */
export const wholePhotoSlideOf = ({ parts }: Draft, panorama: DraftPart) =>
  parts.find(
    (part) =>
      part !== panorama && isWholePhotoSlide(part) && firstHashOf(part) === firstHashOf(panorama),
  );

export function withWholePhotoSlide(
  draft: Draft,
  panorama: DraftPart,
  place: 'none' | 'first' | 'last',
) {
  const present = wholePhotoSlideOf(draft, panorama);
  const others = withoutPart(draft, present?.key);
  const [photo] = photosOf(panorama.composition);
  if (place === 'none' || !photo) return others;
  const at = others.parts.indexOf(panorama) + (place === 'last' ? 1 : 0);
  if (present) return withPartAt(draft, present.key, at);
  const { ratio, background } = panorama.composition;
  const composition = {
    ...plainComposition(refitted(photo, undefined)),
    layout: 'whole',
    background,
  };
  return withPartsAdded(
    others,
    [{ composition: { ...composition, ratio: ratio === 'original' ? '4:5' : ratio } }],
    at,
  );
}

/** All of a picture's photo but its pan and zoom. */
function wholePhotoIn(composition: Composition) {
  const [photo] = photosOf(composition);
  return photo && refitted(photo, undefined);
}

/** A panorama's whole-photo slide follows a change of its photo: the file, the turn or the colour. */
export const inPart =
  (key: string, edit: Edit<Composition>): Edit<Draft> =>
  (draft) => {
    const before = draft.parts.find((part) => part.key === key);
    if (!before) return draft;
    const composition = holdingArrangement(before.composition, edit);
    const follower = wholePhotoSlideOf(draft, before);
    const photo = wholePhotoIn(composition);
    const parts = draft.parts.map((part) => {
      if (part === before) return { ...part, composition };
      if (part !== follower || !photo || isSame(photo, wholePhotoIn(before.composition)))
        return part;
      const followed = withEveryPhoto(part.composition, ({ crop }) =>
        withCrop(photo, pick(crop, ['x', 'y', 'zoom', 'fit'])),
      );
      return { ...part, composition: followed };
    });
    return { ...draft, parts };
  };

/** All of the draft's layers on one canvas. A bare whole-photo slide has nothing of its own. */
export const onOneCanvas: Edit<Draft> = (draft) => {
  const isRepeat = (part: DraftPart) =>
    part.composition.layers.length === 1 &&
    draft.parts.some(
      (other) => !isWholePhotoSlide(other) && wholePhotoSlideOf(draft, other) === part,
    );
  const [first, ...others] = draft.parts.filter((part) => !isRepeat(part));
  if (!first) return draft;
  const composition = gathered(
    first.composition,
    others.map((part) => part.composition),
  );
  return draftOf([{ composition, from: uniq(draft.parts.flatMap(({ from }) => from)) }]);
};

/** A lone picture's photos, each on a slide. A carousel's slides stay as they are. */
export const onOwnSlides: Edit<Draft> = (draft) => {
  const [lone] = onOneCanvas(draft).parts;
  if (!lone || draft.parts.filter((part) => !isWholePhotoSlide(part)).length > 1) return draft;
  return draftOf(
    scattered(lone.composition, MAX_SLIDES).map((composition) => ({ ...lone, composition })),
  );
};

/** A copy on each other part that lacks these words. A caption goes on each one's caption line. */
export const withTextOnEveryPart = (draft: Draft, from: DraftPart, text: TextLayer) =>
  inEveryPart((composition) => {
    if (textLayersOf(composition).some((each) => each.text === text.text)) return composition;
    const y = (text.y === captionLine(from.composition) && captionLine(composition)) || text.y;
    return withLayersAdded(composition, [{ ...text, x: text.x % SLIDE_WIDTH, y }]);
  })(draft);
