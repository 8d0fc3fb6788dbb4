// An edit reads a plan and returns changes. It throws, in words for the person, to refuse.
import { MAX_SLIDES } from '@/constants/instagram';

import { blocksOf, blocksWith } from './blocks';
import { placeOnTopAt } from './placeKeys';
import { type NewPost, placeInOrder } from './places';
import { type Change, type Plan, put, remove } from './plan';
import { gridOf, sectionOf, slidesOf } from './queries';
import type { Post, PostStatus } from './records';

export type { NewPost };

export function requireRoom(slideCount: number) {
  if (slideCount > MAX_SLIDES) {
    throw new Error(`A post holds up to ${MAX_SLIDES} slides, and this would make ${slideCount}.`);
  }
}

function requirePost(plan: Plan, id: string) {
  const post = plan.post.get(id);
  if (!post) throw new Error('This post has been deleted.');
  return post;
}

/** Adds posts of one profile, in their order, at the top of their section or just after a post. */
export function addPosts(plan: Plan, posts: NewPost[], afterId?: string): Change[] {
  const [first] = posts;
  if (!first) return [];
  if (!plan.profile.has(first.profileId)) throw new Error('This profile has been deleted.');
  for (const post of posts) requireRoom(slidesOf(post).length);
  const added = new Set(posts);
  return (['planned', 'posted'] as const).flatMap((status) => {
    const own = posts.filter((post) => post.status === status);
    if (own.length === 0) return [];
    const section = sectionOf(plan, first.profileId, status);
    const at = section.findIndex(({ id }) => id === afterId) + 1;
    const wanted = [...section.slice(0, at), ...own, ...section.slice(at)];
    const ceiling = status === 'planned' ? placeOnTopAt(first.createdAt) : undefined;
    return placeInOrder(wanted, (post) => added.has(post), ceiling);
  });
}

type Editable = Omit<NewPost, 'id' | 'profileId' | 'status' | 'createdAt' | 'edits'>;

export function updatePost(plan: Plan, id: string, fields: Partial<Editable>): Change[] {
  if (fields.parts) requireRoom(slidesOf({ parts: fields.parts }).length);
  return [put('post', { ...requirePost(plan, id), ...fields })];
}

export const deletePosts = (ids: readonly string[]): Change[] =>
  ids.map((id) => remove('post', id));

/**
 * Posts land where the two sections meet, so posting in order moves no tile. A banner is posted from
 * its last tile to its first, so a tile takes along those whose turn it has passed.
 */
export function setStatus(
  plan: Plan,
  profileId: string,
  ids: readonly string[],
  status: PostStatus,
  now: number,
): Change[] {
  const chosen = new Set(ids);
  const isChosen = ({ id }: Post) => chosen.has(id);
  const moving = blocksWith(blocksOf(gridOf(plan, profileId)), ids)
    .flatMap((block) =>
      status === 'posted'
        ? block.slice(block.findIndex(isChosen))
        : block.slice(0, block.findLastIndex(isChosen) + 1),
    )
    .filter((post) => post.status !== status)
    .map((post) => ({
      ...post,
      status,
      isAside: undefined,
      postedAt: status === 'posted' ? now : undefined,
    }));
  const section = sectionOf(plan, profileId, status);
  const wanted = status === 'posted' ? [...moving, ...section] : [...section, ...moving];
  const moved = new Set<NewPost>(moving);
  return placeInOrder(wanted, (post) => moved.has(post));
}

export function moveToProfile(plan: Plan, ids: readonly string[], profileId: string): Change[] {
  const moving = ids
    .map((id) => requirePost(plan, id))
    .filter((post) => post.profileId !== profileId);
  return addPosts(
    plan,
    moving.map((post) => ({ ...post, profileId, pinnedAt: undefined })),
  );
}
