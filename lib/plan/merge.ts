// Takes records from another phone or a backup into the plan. Whatever loses is kept.
import { isEqual, partition } from 'es-toolkit';

import { type Entry, entryOf, keyOf, splitKey } from './kinds';
import { entryAt, type Plan, withEntries } from './plan';
import { keepDeparted, keptEntry, keptPost } from './recentlyDeleted';
import { type Post, WORK_FIELDS } from './records';
import { foldNamesakes, inUseUntil, settleStrays } from './repairs';
import { nextStamp } from './stamp';
import {
  follows,
  isLive,
  isTombstone,
  joinVersions,
  runOf,
  stampOfField,
  type Version,
} from './versions';

/** A record's key, and the versions of it that have come. */
export type Arrival = [key: string, versions: Version[]];

/** The work in some versions of a post that the joined one lacks, and that nobody saw and replaced. */
const overwrittenIn = (plan: Plan, versions: Post[], joined: Post, keptAt: number) =>
  WORK_FIELDS.flatMap((field) =>
    versions.flatMap((post) => {
      if (!post[field] || isEqual(post[field], joined[field])) return [];
      if (versions.some((other) => follows(other, post, field))) return [];
      // One for each run, so that a caption's later words replace its earlier ones.
      const id = [post.id, field, runOf(post, field)].join('/');
      const known = plan.kept.get(id);
      if (known && stampOfField(known.post, field) >= stampOfField(post, field)) return [];
      return keptEntry({ id, post, field, profile: plan.profile.get(post.profileId), keptAt });
    }),
  );

function mergeRecord(plan: Plan, [key, arrived]: Arrival, now: number): Entry[] {
  const { kind, id } = splitKey(key);
  const local = entryAt(plan, key)?.value;
  const kept = kind === 'post' ? plan.kept.get(id) : undefined;
  const profile = kind === 'profile' && arrived.some(isTombstone) && plan.profile.get(id);
  const own = profile ? inUseUntil(profile, [...plan.post.of(id).values()]) : local;
  // The kept copy joins in, so a post that returns has what was written here before it went.
  const versions = [own, kept?.post, ...arrived].filter((version) => version !== undefined);
  const { live, winner } = joinVersions(versions);
  const news = isEqual(winner, local) ? [] : [entryOf(key, winner)];

  const isOurs = winner === live || kept || plan.post.has(id);
  if (kind !== 'post' || versions.length === 1 || !isOurs) return news;
  const isPost = (version: Version): version is Post =>
    isLive(version) && entryOf(key, version).kind === 'post';
  const entries = [...news, ...keepDeparted(plan, news, now)];
  if (!live || !isPost(live)) return entries;
  if (winner !== live && !isEqual(live, kept?.post)) {
    const home = plan.profile.get(live.profileId) ?? kept?.profile;
    entries.push(keptPost(live, home, kept?.keptAt ?? now));
  }
  return [...entries, ...overwrittenIn(plan, versions.filter(isPost), live, now)];
}

export const isOfProfile = ([key]: Arrival) => splitKey(key).kind === 'profile';

/** Gives the entries to store. When merging in batches, put the profiles in each. */
export function mergeArrivals(before: Plan, arrivals: Arrival[], now: number): Entry[] {
  let plan = before;
  const entries = new Map<string, Entry>();
  function take(more: Entry[]) {
    for (const entry of more) entries.set(keyOf(entry), entry);
    plan = withEntries(plan, more);
  }
  // Whether a deleted profile stays depends on what has become of its posts.
  for (const some of partition(arrivals, isOfProfile).reverse()) {
    take(some.flatMap((arrival) => mergeRecord(plan, arrival, now)));
  }
  take(foldNamesakes(plan));
  const strays = settleStrays(plan);
  take([...strays, ...keepDeparted({ ...plan, profile: before.profile }, strays, now)]);
  return [...entries.values()];
}

/** As `mergeArrivals`, for a backup: it deletes nothing, and brings back what was deleted here. */
export function mergeBackup(plan: Plan, records: [string, Version][], now: number) {
  const updatedAt = nextStamp(plan, now);
  const arrivals = records.flatMap(([key, version]): Arrival[] => {
    const local = entryAt(plan, key)?.value;
    const wasDeleted = local && isTombstone(local);
    if (isTombstone(version) || (wasDeleted && plan.profile.has(local.heir ?? ''))) return [];
    return [[key, [wasDeleted ? { ...version, updatedAt } : version]]];
  });
  return mergeArrivals(plan, arrivals, now);
}
