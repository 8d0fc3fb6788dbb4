import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { MAX_BIO_LENGTH } from '@/constants/instagram';
import { MAX_DISPLAY_NAME_LENGTH, MAX_PROFILES } from '@/constants/limits';

import { handleSchema } from './handle';
import { belongingsOf, type Change, type Plan, put, remove } from './plan';
import { profilesOf } from './queries';
import type { Profile } from './records';
import { isLive, stampOfField, type Version } from './versions';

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
    bio: z
      .string()
      .trim()
      .refine(
        (bio) => [...bio].length <= MAX_BIO_LENGTH,
        `A bio has at most ${MAX_BIO_LENGTH} characters.`,
      )
      .transform((bio) => bio || undefined)
      .optional(),
  });
export type ProfileFields = z.output<ReturnType<typeof profileFormSchema>>;

const nextSortIndex = (plan: Plan) => (profilesOf(plan).at(-1)?.sortIndex ?? -1) + 1;

const BEFORE_ALL = -1;

/** Stands for a profile whose record is damaged. Any real copy beats each of its fields. */
export function standInProfile(plan: Plan, id: string): Profile {
  const fields = {
    handle: `recovered.${id.slice(0, 8).replace(/\W/g, '_')}`,
    sortIndex: nextSortIndex(plan),
    createdAt: 0,
  };
  return { id, ...fields, updatedAt: 0, edits: mapValues(fields, () => ({ standIn: BEFORE_ALL })) };
}

export const isStandIn = (version: Version) =>
  isLive(version) && stampOfField(version, 'createdAt') === BEFORE_ALL;

export function requireProfileRoom(plan: Plan) {
  if (plan.profile.size >= MAX_PROFILES) {
    throw new Error(`You can plan up to ${MAX_PROFILES} profiles. Delete one to add another.`);
  }
}

export function addProfile(plan: Plan, id: string, fields: ProfileFields, now: number): Change[] {
  requireProfileRoom(plan);
  return [put('profile', { id, ...fields, sortIndex: nextSortIndex(plan), createdAt: now })];
}

export function updateProfile(plan: Plan, id: string, fields: Partial<Profile>): Change[] {
  const profile = plan.profile.get(id);
  return profile ? [put('profile', { ...profile, ...fields })] : [];
}

export const deleteProfile = (plan: Plan, profileId: string): Change[] => [
  ...belongingsOf(plan, profileId).map(({ kind, id }) => remove(kind, id)),
  ...[...plan.kept.values()]
    .filter(({ post }) => (plan.post.get(post.id) ?? post).profileId === profileId)
    .map(({ id }) => remove('kept', id)),
  remove('profile', profileId),
];
