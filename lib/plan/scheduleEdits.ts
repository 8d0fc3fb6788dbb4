import { sortBy } from 'es-toolkit';

import { idsOf } from './blocks';
import type { Day } from './days';
import { feedOf, withWholeBanners } from './feed';
import { placeInOrder } from './places';
import { type Change, type Plan, put } from './plan';
import { sectionOf } from './queries';
import type { Post, Rhythm } from './records';
import { checkPlaces } from './schedule';

export function setRhythm(plan: Plan, profileId: string, rhythm: Rhythm | undefined): Change[] {
  const profile = plan.profile.get(profileId);
  if (!profile) throw new Error('This profile has been deleted.');
  return [put('profile', { ...profile, rhythm })];
}

/** The tiles of a banner share their date. */
export const fixDate = (plan: Plan, { id, profileId }: Post, fixedDate: Day | undefined) =>
  withWholeBanners(feedOf(plan, profileId), [id]).map((post) =>
    put('post', { ...post, fixedDate }),
  );

/** Moves the misplaced posts to where their dates put them. The others keep their order. */
export function moveToDates(plan: Plan, profileId: string, today: Day): Change[] {
  const { misplaced, inPlace } = checkPlaces(plan, profileId, today);
  const moving = new Set(misplaced.flatMap(({ posts }) => idsOf(posts)));
  const wanted = sectionOf(plan, profileId, 'planned').filter(({ id }) => !moving.has(id));
  // Latest first, each goes just above the last turn that is due no later.
  for (const { posts, day } of sortBy(misplaced, ['day']).reverse()) {
    const below = inPlace.findLast((other) => other.day <= day);
    wanted.splice(below ? wanted.indexOf(below.posts[0]) : wanted.length, 0, ...posts);
  }
  return placeInOrder(wanted, ({ id }) => moving.has(id));
}
