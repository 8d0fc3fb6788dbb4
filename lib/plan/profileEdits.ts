import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH, MAX_PROFILES } from '@/constants/limits';

import { handleSchema } from './handle';
import { type Change, type Plan, put, remove } from './plan';
import { deletePosts } from './postEdits';
import { gridOf, profilesOf } from './queries';
import type { Profile } from './records';

/** The rules of the profile form. A profile being renamed may keep its own handle. */
export const profileFormSchema = (plan: Plan, ownId?: string) =>
  z.object({
    handle: handleSchema.refine(
      (handle) =>
        !profilesOf(plan).some(
          (other) => other.id !== ownId && other.handle.toLowerCase() === handle.toLowerCase(),
        ),
      'You already have a profile with this handle.',
    ),
    displayName: z
      .string()
      .trim()
      .max(MAX_DISPLAY_NAME_LENGTH, `A name has at most ${MAX_DISPLAY_NAME_LENGTH} characters.`)
      .transform((name) => name || undefined),
  });
export type ProfileFields = z.output<ReturnType<typeof profileFormSchema>>;

const nextSortIndex = (plan: Plan) => (profilesOf(plan).at(-1)?.sortIndex ?? -1) + 1;

/** Stands for a profile that still has posts, and whose handle is lost. */
export const recoveredProfile = (plan: Plan, id: string, time: number): Profile => ({
  id,
  handle: `recovered.${id.slice(0, 8).replace(/\W/g, '_')}`,
  sortIndex: nextSortIndex(plan),
  createdAt: time,
  updatedAt: time,
});

export function addProfile(plan: Plan, id: string, fields: ProfileFields, now: number): Change[] {
  if (plan.profile.size >= MAX_PROFILES) {
    throw new Error(`You can plan up to ${MAX_PROFILES} profiles. Delete one to add another.`);
  }
  return [put('profile', { id, ...fields, sortIndex: nextSortIndex(plan), createdAt: now })];
}

export function renameProfile(plan: Plan, id: string, fields: ProfileFields): Change[] {
  const profile = plan.profile.get(id);
  return profile ? [put('profile', { ...profile, ...fields })] : [];
}

export const deleteProfile = (plan: Plan, id: string): Change[] => [
  ...deletePosts(gridOf(plan, id).map((post) => post.id)),
  ...[...plan.look.values()]
    .filter((look) => look.profileId === id)
    .map((look) => remove('look', look.id)),
  remove('order', id),
  remove('profile', id),
];
