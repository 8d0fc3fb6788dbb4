// The posts that a visit to the editor is about, and the draft that it begins with.
import { requireComposition } from '@/lib/canvas/layouts';
import { bannerTilesOf } from '@/lib/plan/bannerEdits';
import { bannerOf } from '@/lib/plan/blocks';
import { postsToCombine } from '@/lib/plan/carouselEdits';
import { type Draft, draftOf, partsOfPosts, pictureKeyOf } from '@/lib/plan/draft';
import type { Post } from '@/lib/plan/records';
import { currentPlan } from '@/lib/storage/planStore';

import { wayOf, type WayName, WAYS } from './ways';

/** A banner is edited as one, whichever tile was tapped, and its draft goes by its first. */
export function postIdsFor(way: WayName, { post, combine }: { post?: string; combine?: string }) {
  const [firstTile] = way === 'banner' && post ? bannerTilesOf(currentPlan(), post) : [];
  return (firstTile?.id ?? post ?? combine)?.split(',') ?? [];
}

export const sourcesOf = (way: WayName, postIds: string[]): Post[] =>
  way === 'banner'
    ? bannerTilesOf(currentPlan(), postIds[0] ?? '')
    : postsToCombine(currentPlan(), postIds);

export const basisOf = (posts: Post[]) =>
  Object.fromEntries(posts.map((post) => [post.id, pictureKeyOf(post)]));

/** Throws if a newer release made one of the pictures. */
export function firstDraft(name: WayName, posts: Post[]): Draft {
  const { blank, asks, adopt } = WAYS[name];
  const [post] = posts;
  if (!post)
    return { ...draftOf(asks ? [] : [{ composition: blank }]), isSeparate: name === 'frame' };
  const wide = name === 'banner' && bannerOf(post)?.composition;
  if (wide) {
    return draftOf([{ composition: requireComposition(wide), from: posts.map(({ id }) => id) }]);
  }
  const draft = draftOf(partsOfPosts(posts));
  return posts.length > 1 || wayOf(post) === name || !adopt ? draft : adopt(draft);
}
