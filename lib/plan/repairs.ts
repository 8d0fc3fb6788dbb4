// Records merge one by one, which can leave a plan that no single phone would have made.
// Every phone mends it in the same way, and no repair beats a later edit.
import { groupBy, sortBy } from 'es-toolkit';

import { type Entry, keyOf } from './kinds';
import { belongingsOf, type Plan } from './plan';
import type { Post, Profile } from './records';
import { isTombstone, latestStampOf, LEAST_LATER, withRepair } from './versions';

/** Work on a post counts as work on its profile, so only a later deletion takes the profile. */
export function inUseUntil(profile: Profile, posts: Post[]): Profile {
  const updatedAt = posts.reduce((last, post) => Math.max(last, post.updatedAt), profile.updatedAt);
  return updatedAt > profile.updatedAt ? { ...profile, updatedAt } : profile;
}

/** Of profiles that share a handle, the oldest becomes the heir of the others. */
export function foldNamesakes(plan: Plan): Entry[] {
  const byAge = sortBy([...plan.profile.values()], ['createdAt', 'id']);
  return Object.values(groupBy(byAge, ({ handle }) => `@${handle.toLowerCase()}`)).flatMap(
    ([oldest, ...newer]) =>
      newer.map(({ id, updatedAt }): Entry => {
        const value = { deletedAt: updatedAt + LEAST_LATER, heir: oldest?.id };
        return { kind: 'profile', id, value };
      }),
  );
}

function deletionOf(plan: Plan, id: string) {
  const version = plan.unshown.get(keyOf({ kind: 'profile', id }))?.value;
  return version && isTombstone(version) ? version : undefined;
}

/** Undefined if the line ends in a profile that a person deleted. */
function lastHeirOf(plan: Plan, id: string, passed: string[] = []): string | undefined {
  const deletion = deletionOf(plan, id);
  if (!deletion) return id;
  const { heir } = deletion;
  return heir && !passed.includes(id) ? lastHeirOf(plan, heir, [...passed, id]) : undefined;
}

/**
 * What still belongs to a profile that is gone passes to its heir, or is deleted with it. A post that
 * is later than the deletion waits unseen: its profile may be coming back, in a file that is late.
 */
export const settleStrays = (plan: Plan, hasWaited = (_key: string) => false): Entry[] =>
  [...plan.unshown.values()].flatMap((gone) => {
    if (gone.kind !== 'profile') return [];
    const heir = lastHeirOf(plan, gone.id);
    return belongingsOf(plan, gone.id).flatMap(({ kind, id, value: stray }) => {
      const isLater = kind === 'post' && stray.updatedAt >= latestStampOf(gone.value);
      if (!heir && isLater && !hasWaited(keyOf({ kind, id }))) return [];
      const value = heir
        ? withRepair(stray, 'profileId', heir)
        : { deletedAt: stray.updatedAt + LEAST_LATER };
      return { kind, id, value } as Entry;
    });
  });
