// Records merge one by one, which can leave a plan that no single phone would have made.
import { type Change, type Plan, put, remove, withEntries } from '@/lib/plan/plan';
import { setOrder } from '@/lib/plan/postEdits';
import { gridOf, postCountOf, profilesOf } from '@/lib/plan/queries';
import { type Entry, keyOf, type Profile, stampOf } from '@/lib/plan/records';

import { entryAt } from './entries';

/** A repair is stamped just after what it replaces, so that any edit made meanwhile beats it. */
const justAfter = (plan: Plan, changes: Change[]) =>
  changes.map(({ kind, id, value }) => {
    const replaced = entryAt(plan, keyOf({ kind, id }));
    const time = (replaced ? stampOf(replaced) : 0) + 1;
    return {
      kind,
      id,
      value: value ? { ...value, updatedAt: time } : { deletedAt: time },
    } as Entry;
  });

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

/** Stands for a deleted profile whose handle no phone is left to remember. */
export const recoveredProfile = (plan: Plan, tombstone: Entry): Profile => ({
  id: tombstone.id,
  handle: `recovered.${tombstone.id.slice(0, 8).replace(/\W/g, '_')}`,
  sortIndex: (profilesOf(plan).at(-1)?.sortIndex ?? -1) + 1,
  createdAt: stampOf(tombstone),
  updatedAt: stampOf(tombstone),
});

/**
 * Brings back each deleted profile that still has posts, as `recall` remembers it, and then folds
 * profiles that share a handle into one.
 */
export function repairsOf(merged: Plan, recall: (tombstone: Entry) => Profile | undefined) {
  let plan = merged;
  const repairs: Entry[] = [];
  function repair(changes: Change[]) {
    for (const entry of justAfter(plan, changes)) repairs.push(entry);
    plan = withEntries(merged, repairs);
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
  return repairs;
}
