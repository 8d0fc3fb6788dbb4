// Records merge one by one, which can leave a plan that no single phone would have made.
import { withLaterFields } from '@/lib/plan/fieldStamps';
import { type Change, type Plan, put, remove, withEntries } from '@/lib/plan/plan';
import { setOrder } from '@/lib/plan/postEdits';
import { gridOf, postCountOf } from '@/lib/plan/queries';
import { type Entry, isTombstone, keyOf, type Profile, stampOf } from '@/lib/plan/records';

import { entryAt, postsIn, rankOf } from './entries';

/**
 * A repair is nobody's edit, so it takes the least rank that beats what it replaces: the same stamp,
 * or for a deletion the next, where any edit still wins.
 */
function repairOf(replaced: Entry | undefined, { kind, id, value }: Change) {
  const updatedAt = replaced ? stampOf(replaced) : 0;
  const live = replaced && !isTombstone(replaced.value) ? replaced.value : undefined;
  if (!value) return { kind, id, value: { deletedAt: updatedAt + (live ? 1 : 0) } } as Entry;
  return { kind, id, value: { ...value, updatedAt, repairs: (live?.repairs ?? 0) + 1 } } as Entry;
}

/** A post's winning version, with the fields that the losing ones changed later. */
export function rescueFields(winner: Entry, losers: Entry[]) {
  const [post] = postsIn([winner]);
  if (!post) return winner;
  const bestFirst = [...losers].sort((a, b) => rankOf(b) - rankOf(a));
  const rescued = postsIn(bestFirst).reduce(withLaterFields, post);
  return rescued === post ? winner : repairOf(winner, put('post', rescued));
}

/** The older profile takes in the newer one's posts, on top, and its looks. */
function fold(plan: Plan, newer: Profile, { id: profileId }: Profile): Change[] {
  const posts = gridOf(plan, newer.id);
  const order = [...posts, ...gridOf(plan, profileId)].map(({ id }) => id);
  return [
    ...posts.map((post) => put('post', { ...post, profileId })),
    ...[...plan.look.values()]
      .filter((look) => look.profileId === newer.id)
      .map((look) => put('look', { ...look, profileId })),
    ...(posts.length > 0 ? setOrder(profileId, order) : []),
    remove('order', newer.id),
    remove('profile', newer.id),
  ];
}

/**
 * Brings back each deleted profile that still has posts, as `recall` remembers it, and then folds
 * profiles that share a handle into one.
 */
export function repairsOf(merged: Plan, recall: (tombstone: Entry) => Profile | undefined) {
  let plan = merged;
  const repairs = new Map<string, Entry>();
  function repair(changes: Change[]) {
    for (const change of changes) {
      repairs.set(keyOf(change), repairOf(entryAt(merged, keyOf(change)), change));
    }
    plan = withEntries(merged, [...repairs.values()]);
  }

  for (const tombstone of merged.deleted.values()) {
    const isNeeded = tombstone.kind === 'profile' && postCountOf(merged, tombstone.id) > 0;
    const profile = isNeeded && recall(tombstone);
    if (profile) repair([put('profile', profile)]);
  }

  const oldest = new Map<string, Profile>();
  const byAge = (a: Profile, b: Profile) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
  for (const profile of [...plan.profile.values()].sort(byAge)) {
    const older = oldest.get(profile.handle.toLowerCase());
    if (older) repair(fold(plan, profile, older));
    else oldest.set(profile.handle.toLowerCase(), profile);
  }
  return [...repairs.values()];
}
