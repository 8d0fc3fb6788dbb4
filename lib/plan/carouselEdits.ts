import { type Part, photoPart } from '@/lib/canvas/composition';
import type { Change, Plan } from './plan';
import { addPosts, deletePosts, type NewPost, updatePost } from './postEdits';
import { gridOf } from './queries';
import type { Post } from './records';

/** Those of the posts that still exist, as their grid shows them. */
export function postsToCombine(plan: Plan, ids: readonly string[]): Post[] {
  const profileId = ids.map((id) => plan.post.get(id)).find(Boolean)?.profileId;
  return profileId ? gridOf(plan, profileId).filter((post) => ids.includes(post.id)) : [];
}

const joinTexts = (texts: (string | undefined)[], gap: string) =>
  [...new Set(texts)].filter((text) => text?.trim()).join(gap);

/** The carousel takes the highest post's place and status, and every post's caption and note. */
export function combinePosts(plan: Plan, ids: readonly string[], carousel: NewPost): Change[] {
  const posts = postsToCombine(plan, ids);
  const [highest, ...rest] = posts;
  if (!highest) return addPosts(plan, [carousel]);
  const captions = posts.map((post) => post.caption);
  const notes = posts.map((post) => post.scheduledNote);
  return [
    ...updatePost(plan, highest.id, {
      parts: carousel.parts,
      caption: joinTexts(captions, '\n\n'),
      scheduledNote: joinTexts(notes, ' · ') || undefined,
    }),
    ...deletePosts(rest.map((post) => post.id)),
  ];
}

/** A panorama among other slides stays whole. On its own, it falls into its slices. */
export const piecesOf = ({ parts }: Pick<Post, 'parts'>): Part[] =>
  parts.length > 1 ? parts : parts[0].slides.map(photoPart);

/** Each piece becomes a post, in the carousel's place. The first keeps its caption and note. */
export function splitPost(plan: Plan, post: Post, newId: () => string, now: number): Change[] {
  const [first, ...rest] = piecesOf(post);
  if (!first || rest.length === 0) return [];
  const { profileId, status } = post;
  const posts = rest.map((part): NewPost => ({
    id: newId(),
    profileId,
    status,
    caption: '',
    parts: [part],
    createdAt: now,
  }));
  return [...updatePost(plan, post.id, { parts: [first] }), ...addPosts(plan, posts, post.id)];
}
