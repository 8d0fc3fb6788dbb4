import { uniq } from 'es-toolkit';

import type { Part } from '@/lib/canvas/composition';

import { cutIntoTiles } from './bannerEdits';
import type { Change, Plan } from './plan';
import { addPosts, deletePosts, type NewPost } from './postEdits';
import { gridOf } from './queries';
import type { Post, WorkField } from './records';

/** Those of the posts that still exist, as their grid shows them. */
export function postsToCombine(plan: Plan, ids: readonly string[]): Post[] {
  const profileId = ids.map((id) => plan.post.get(id)).find(Boolean)?.profileId;
  return profileId ? gridOf(plan, profileId).filter((post) => ids.includes(post.id)) : [];
}

/**
 * The carousel is a new post, so an edit elsewhere can bring an old one back but can't hollow it
 * out. It takes every post's words, and the place of the highest one in its section.
 */
export function combinePosts(plan: Plan, ids: readonly string[], carousel: NewPost): Change[] {
  const posts = postsToCombine(plan, ids);
  const highest = posts.find(({ status }) => status === carousel.status);
  const joined = (field: Exclude<WorkField, 'parts'>, gap: string) =>
    uniq(posts.map((post) => post[field]))
      .filter((text) => text?.trim())
      .join(gap);
  const combined: NewPost = {
    ...highest,
    ...carousel,
    edits: undefined,
    fixedDate: posts.map(({ fixedDate }) => fixedDate).sort()[0],
    caption: joined('caption', '\n\n'),
    firstComment: joined('firstComment', '\n\n') || undefined,
    scheduledNote: joined('scheduledNote', ' · ') || undefined,
  };
  return [...addPosts(plan, [combined], highest?.id), ...deletePosts(posts.map(({ id }) => id))];
}

/** A panorama among other slides stays whole. On its own, it falls into its slices. */
export const splitParts = ({ id, parts }: Post): Part[] =>
  parts.length > 1 ? parts : cutIntoTiles(parts[0], id);

/** Each part becomes a new post, in the carousel's place. The first takes its words and marks. */
export function splitPost(plan: Plan, id: string, newId: () => string, now: number): Change[] {
  const post = plan.post.get(id);
  const parts = post ? splitParts(post) : [];
  if (!post || parts.length < 2) return [];
  const { profileId, status, isAside } = post;
  const posts = parts.map((part, index): NewPost => ({
    ...(index === 0 ? post : { profileId, status, isAside, caption: '' }),
    id: newId(),
    edits: undefined,
    parts: [part],
    createdAt: now,
  }));
  return [...addPosts(plan, posts, id), ...deletePosts([id])];
}
