// What this phone keeps of the posts that left the plan, and of work that a merge overwrote.
import { KEPT_DAYS } from '@/constants/limits';

import { type Entry, keyOf, splitKey } from './kinds';
import { type Change, isCarried, type Plan, put, remove } from './plan';
import { requireProfileRoom } from './profileEdits';
import { profileNamed } from './queries';
import type { Kept, Post, Profile } from './records';
import { isTombstone } from './versions';

const DAY_MS = 24 * 60 * 60 * 1000;

export const keptEntry = (kept: Omit<Kept, 'updatedAt'>): Entry => ({
  kind: 'kept',
  id: kept.id,
  value: { ...kept, updatedAt: 0 },
});

/** A whole post is kept under its own id. */
export const keptPost = (post: Post, profile: Profile | undefined, keptAt: number) =>
  keptEntry({ id: post.id, post, profile, keptAt });

/** Keeps each post that the entries take out of the plan, and lets go of each that they return. */
export const keepDeparted = (plan: Plan, entries: Entry[], now: number) =>
  entries.flatMap((entry): Entry[] => {
    const { kind, id } = splitKey(keyOf(entry));
    if (kind !== 'post') return [];
    if (entry.kind === 'post' && !isTombstone(entry.value)) {
      return plan.kept.has(id) ? [{ kind: 'kept', id, value: { deletedAt: 0 } }] : [];
    }
    const post = plan.post.get(id);
    return post ? [keptPost(post, plan.profile.get(post.profileId), now)] : [];
  });

export const daysLeft = ({ keptAt }: Kept, now: number) =>
  Math.min(KEPT_DAYS, Math.ceil(KEPT_DAYS - (now - keptAt) / DAY_MS));

export const forgetKept = (plan: Plan, isDone: (kept: Kept) => boolean): Change[] =>
  [...plan.kept.values()].filter(isDone).map(({ id }) => remove('kept', id));

/** The overwritten captions and pictures of a post, latest first. */
export const otherVersionsOf = (table: Plan['kept'], postId: string) =>
  [...table.values()]
    .filter(({ post, field }) => field && post.id === postId)
    .sort((a, b) => b.keptAt - a.keptAt);

/** The fullest copy that this phone has of a post that was deleted. */
export const lastCopyOf = (plan: Plan, id: string) =>
  plan.unshown.has(keyOf({ kind: 'post', id }))
    ? (plan.kept.get(id) ?? otherVersionsOf(plan.kept, id)[0])
    : undefined;

/** The post's own profile, or one with its handle, or its own brought back, or else `fallbackId`. */
function homeFor(plan: Plan, { post, profile }: Kept, fallbackId: string): [string, ...Change[]] {
  const living =
    plan.profile.get(post.profileId) ?? (profile && profileNamed(plan, profile.handle));
  if (living || !profile) return [living?.id ?? fallbackId];
  requireProfileRoom(plan);
  return [profile.id, put('profile', profile)];
}

/** Returns a post to its old place, or an overwritten field to its post. */
export function restoreKept(plan: Plan, id: string, fallbackProfileId: string): Change[] {
  const kept = plan.kept.get(id);
  if (!kept) return [];
  const { field, post } = kept;
  if (isCarried(plan, 'post', post.id) || isCarried(plan, 'profile', post.profileId)) {
    throw new Error('A newer version of Feed Planner changed this post. Update the app to see it.');
  }
  const work = field && { [field]: post[field] };
  const spent = field ? [remove('kept', id)] : [];
  const living = plan.post.get(post.id);
  if (living) return [put('post', { ...living, ...work }), ...spent];

  const whole = lastCopyOf(plan, post.id) ?? kept;
  const [profileId, ...revived] = homeFor(plan, whole, fallbackProfileId);
  return [put('post', { ...whole.post, ...work, profileId }), ...revived, ...spent];
}
