import { type Media, photosOf } from '@/lib/canvas/composition';
import type { Plan } from './plan';
import type { Post, Profile } from './records';

/** Keeps one result for each table; tables never change, so it can't go stale. */
function cachedBy<Table extends object, Result>(compute: (table: Table) => Result) {
  const results = new WeakMap<Table, Result>();
  return (table: Table) => {
    if (!results.has(table)) results.set(table, compute(table));
    return results.get(table) as Result;
  };
}

const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);

const sortProfiles = cachedBy((profiles: Plan['profile']) =>
  [...profiles.values()].sort((a, b) => a.sortIndex - b.sortIndex || byId(a, b)),
);

export const profilesOf = (plan: Plan): readonly Profile[] => sortProfiles(plan.profile);

export const postCountOf = (plan: Plan, profileId: string) => plan.post.of(profileId).size;

const NO_ORDER: readonly string[] = [];

const sortPosts = cachedBy((posts: ReadonlyMap<string, Post>) =>
  cachedBy((order: readonly string[]) => {
    const ranks = new Map(order.map((id, index) => [id, index]));
    return [...posts.values()]
      .map((post) => ({
        post,
        section: Number(post.status === 'posted'),
        rank: ranks.get(post.id) ?? -1,
      }))
      .sort(
        (a, b) =>
          a.section - b.section ||
          a.rank - b.rank ||
          b.post.createdAt - a.post.createdAt ||
          byId(a.post, b.post),
      )
      .map(({ post }) => post);
  }),
);

/**
 * A profile's posts as the grid shows them, planned first. A post's position is its index here.
 * Posts that the order doesn't list go to the top of their section, newest first.
 */
export const gridOf = (plan: Plan, profileId: string): readonly Post[] =>
  sortPosts(plan.post.of(profileId))(plan.order.get(profileId)?.postIds ?? NO_ORDER);

export const slidesOf = (post: Pick<Post, 'parts'>): Media[] =>
  post.parts.flatMap((part) => part.slides);

export const coverOf = (post: Post): Media => post.parts[0].slides[0];

/** The slides, and the photos that they were made from. */
export const mediaOf = (post: Post): Media[] =>
  post.parts.flatMap(({ slides, composition }) => [
    ...slides,
    ...photosOf(composition).map((photo) => photo.media),
  ]);

type PostType = 'single' | 'carousel' | 'gridPost' | 'framed';

export function typeOf(post: Pick<Post, 'parts'>): PostType {
  if (slidesOf(post).length > 1) return 'carousel';
  const { composition } = post.parts[0];
  if ('cells' in composition) return 'gridPost';
  return composition.layout === 'frame' ? 'framed' : 'single';
}
