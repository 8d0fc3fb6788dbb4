import { partition } from 'es-toolkit';

import { type Media, mediaSchema } from '@/lib/canvas/composition';
import { textLayersOf } from '@/lib/canvas/layers';
import { readComposition } from '@/lib/canvas/layouts';
import { cellsOf } from '@/lib/canvas/placement';

import { byPlace } from './places';
import type { Plan } from './plan';
import type { Post, PostStatus, Profile } from './records';

/** Keeps one result for each table; tables never change, so it can't go stale. */
export function cachedBy<Table extends object, Result>(compute: (table: Table) => Result) {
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

export const profileNamed = (plan: Plan, handle: string) =>
  profilesOf(plan).find((profile) => profile.handle.toLowerCase() === handle.toLowerCase());

const sortPosts = cachedBy((posts: ReadonlyMap<string, Post>) => {
  const inOrder = [...posts.values()].sort(byPlace);
  const [posted, planned] = partition(inOrder, ({ status }) => status === 'posted');
  return { planned, posted, all: [...planned, ...posted] };
});

/** A profile's posts in order, planned first. A post's position is its index here. */
export const gridOf = (plan: Plan, profileId: string): readonly Post[] =>
  sortPosts(plan.post.of(profileId)).all;

export const sectionOf = (plan: Plan, profileId: string, status: PostStatus): readonly Post[] =>
  sortPosts(plan.post.of(profileId))[status];

export const slidesOf = (post: Pick<Post, 'parts'>): Media[] =>
  post.parts.flatMap((part) => part.slides);

export const coverOf = (post: Post): Media => post.parts[0].slides[0];

/** A post that holds a place, and still lacks its photo. */
export const isPlaceholder = ({ parts }: Pick<Post, 'parts'>) =>
  parts[0].composition.layout === 'placeholder';

/** Every picture file that a record names, found by its shape so that newer records count too. */
export function mediaOf(record: unknown): Media[] {
  if (typeof record !== 'object' || !record) return [];
  if ('format' in record && mediaSchema.safeParse(record).success) return [record as Media];
  return Object.values(record).flatMap(mediaOf);
}

/** Every hash in a text or a value. It also finds the files of a record that is damaged. */
export const hashesIn = (value: unknown) =>
  new Set((typeof value === 'string' ? value : JSON.stringify(value)).match(/[0-9a-f]{64}/g));

export const hashOfFile = (name: string) => name.slice(0, 64);

type PostType = 'single' | 'carousel' | 'gridPost' | 'framed';

export function typeOf(post: Pick<Post, 'parts'>): PostType {
  if (slidesOf(post).length > 1) return 'carousel';
  const composition = readComposition(post.parts[0].composition);
  if (!composition) return 'single';
  if (cellsOf(composition).length > 1) return 'gridPost';
  return composition.frame || textLayersOf(composition).length > 0 ? 'framed' : 'single';
}
