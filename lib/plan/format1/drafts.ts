// Format 1 had five editors, each with a draft of its own shape, and more for a carousel's slides.
import { groupBy } from 'es-toolkit';

import type { Ratio } from '@/lib/canvas/composition';

import { draftOf, pictureKeyOf, type StoredDraft } from '../draft';
import { type OldComposition, type OldPart, upgradeComposition } from './compositions';

type OldValue =
  | null
  | OldComposition
  | { frames: OldComposition[]; isCarousel: boolean }
  | { ratio: Ratio; items: { part: OldPart; cropped?: OldComposition }[] };

export interface OldDraft {
  home: { route: string; params: { post?: string; combine?: string }; profileId: string };
  /** Empty, or `/<editor>/<the slide's hash, or "new">`. */
  slide: string;
  value: OldValue;
  basis?: OldPart[];
  savedAt: number;
}

export type OldPost = { id: string; parts: OldPart[]; updatedAt: number };

/** `hash` is that of the slide that the composition was last drawn as. */
type Slot = { composition: OldComposition; hash?: string };

const slotOf = ({ composition, slides }: OldPart): Slot => ({
  composition,
  hash: slides[0].sha256,
});

function slotsIn(value: OldValue): Slot[] {
  if (!value) return [];
  if ('frames' in value) return value.frames.map((composition) => ({ composition }));
  if (!('items' in value)) return [{ composition: value }];
  return value.items.map(({ part, cropped }) =>
    slotOf({ ...part, composition: { ...(cropped ?? part.composition), ratio: value.ratio } }),
  );
}

/** A slide's draft takes that slide's place in its carousel. */
function withSlideDraft(slots: Slot[], { slide, value }: OldDraft) {
  const hash = slide.split('/').at(-1);
  const edited = slotsIn(value).map((slot) => ({ ...slot, hash }));
  const at = slots.findIndex((slot) => slot.hash === hash);
  if (at < 0 || edited.length === 0) return [...slots, ...edited];
  return [...slots.slice(0, at), ...edited, ...slots.slice(at + 1)];
}

export function upgradeDrafts(old: OldDraft[], findPost: (id: string) => OldPost | undefined) {
  const byHome = groupBy(old, ({ home }) => JSON.stringify([home.route, home.params.post ?? home]));
  return Object.values(byHome).flatMap(([latest, ...earlier]): StoredDraft[] => {
    if (!latest) return [];
    const { home, savedAt } = latest;
    const postIds = (home.params.post ?? home.params.combine)?.split(',') ?? [];
    const posts = postIds.flatMap((id) => findPost(id) ?? []);
    const own = [latest, ...earlier].find(({ slide }) => !slide);
    const slots = [latest, ...earlier]
      .filter(({ slide }) => slide)
      .reduce(
        withSlideDraft,
        own ? slotsIn(own.value) : posts.flatMap(({ parts }) => parts.map(slotOf)),
      );

    const parts = slots.flatMap(({ composition: each, hash }) => {
      const holders = posts.filter((post) => post.parts.some((part) => slotOf(part).hash === hash));
      const from = holders.map(({ id }) => id);
      return upgradeComposition(each).map((composition) => ({ composition, from }));
    });
    const isSeparate = !!own?.value && 'frames' in own.value && !own.value.isCarousel;
    const isCurrent = (post: OldPost) =>
      own?.basis
        ? pictureKeyOf({ parts: own.basis }).includes(pictureKeyOf(post))
        : post.updatedAt <= savedAt;
    const basis = Object.fromEntries(
      posts.filter(isCurrent).map((post) => [post.id, pictureKeyOf(post)]),
    );
    const draft = { ...draftOf(parts), isSeparate };
    return [
      { way: home.route.slice(1), profileId: home.profileId, postIds, draft, basis, savedAt },
    ];
  });
}
