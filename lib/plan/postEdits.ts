// An edit reads a plan and returns changes. It throws, in words for the person, to refuse.
import { MAX_SLIDES } from '@/constants/instagram';

import { type Change, type Plan, put, remove } from './plan';
import { gridOf, slidesOf } from './queries';
import type { Post, PostStatus } from './records';

export type NewPost = Omit<Post, 'updatedAt'>;

const idsOf = (posts: readonly { id: string }[]) => posts.map((post) => post.id);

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

function requireProfile(plan: Plan, id: string) {
  if (!plan.profile.has(id)) throw new Error('This profile has been deleted.');
}

/** The only change that a drag makes. Sections still come first, whatever the order says. */
export const setOrder = (profileId: string, postIds: string[]): Change[] => [
  put('order', { id: profileId, postIds }),
];

/** Adds posts of one profile, in their order, at the top of their section or just after a post. */
export function addPosts(plan: Plan, posts: NewPost[], afterId?: string): Change[] {
  const profileId = posts[0]?.profileId;
  if (profileId === undefined) return [];
  requireProfile(plan, profileId);
  for (const post of posts) requireRoom(slidesOf(post).length);
  const order = idsOf(gridOf(plan, profileId));
  order.splice(afterId ? order.indexOf(afterId) + 1 : 0, 0, ...idsOf(posts));
  return [...posts.map((post) => put('post', post)), ...setOrder(profileId, order)];
}

export function updatePost(
  plan: Plan,
  id: string,
  fields: Partial<Pick<Post, 'caption' | 'scheduledNote' | 'parts'>>,
): Change[] {
  if (fields.parts) requireRoom(slidesOf({ parts: fields.parts }).length);
  return [put('post', { ...requirePost(plan, id), ...fields })];
}

/** The order is left alone: it skips ids that have no post, and undo finds their places there. */
export const deletePosts = (ids: readonly string[]): Change[] =>
  ids.map((id) => remove('post', id));

/** Posts land where the two sections meet, so posting in order moves no tile. */
export function setStatus(
  plan: Plan,
  profileId: string,
  ids: readonly string[],
  status: PostStatus,
): Change[] {
  const chosen = new Set(ids);
  const moves = (post: Post) => chosen.has(post.id) && post.status !== status;
  const grid = gridOf(plan, profileId);
  const moving = grid.filter(moves);
  if (moving.length === 0) return [];
  const staying = (section: PostStatus) =>
    grid.filter((post) => post.status === section && !moves(post));
  return [
    ...moving.map((post) => put('post', { ...post, status })),
    ...setOrder(profileId, idsOf([...staying('planned'), ...moving, ...staying('posted')])),
  ];
}

export function moveToProfile(plan: Plan, ids: readonly string[], profileId: string): Change[] {
  const moving = ids
    .map((id) => requirePost(plan, id))
    .filter((post) => post.profileId !== profileId);
  return addPosts(
    plan,
    moving.map((post) => ({ ...post, profileId })),
  );
}
