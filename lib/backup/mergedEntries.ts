// What restoring a backup does to a plan.
import { MAX_PROFILES } from '@/constants/limits';
import { keyOf } from '@/lib/plan/kinds';
import { mergeBackup } from '@/lib/plan/merge';
import { type Plan, withEntries } from '@/lib/plan/plan';
import { profileNamed } from '@/lib/plan/queries';
import { isLive, withRepair } from '@/lib/plan/versions';

import type { BackupRecord } from './layout';
import type { Backup } from './readBackup';

/**
 * A profile whose handle is here under another id joins that one, and fills its empty fields. The
 * merge alone would keep the older of the two, and drop the other's name, bio and rhythm.
 */
function joinNamesakes(plan: Plan, backup: Backup) {
  function namesakeOf(id: unknown) {
    const theirs = backup.plan.profile.get(String(id));
    return theirs && !plan.profile.has(theirs.id) && profileNamed(plan, theirs.handle);
  }
  return backup.records.map(([key, version]): BackupRecord => {
    if (!isLive(version)) return [key, version];
    const own = key === keyOf({ kind: 'profile', id: version.id }) && namesakeOf(version.id);
    if (own) return [keyOf({ kind: 'profile', id: own.id }), { ...version, edits: {}, ...own }];
    const home = namesakeOf(version.profileId);
    return [key, home ? withRepair(version, 'profileId', home.id) : version];
  });
}

/** The entries to store. Throws if they would make too many profiles. */
export function mergedEntries(plan: Plan, backup: Backup, now: number) {
  const entries = mergeBackup(plan, joinNamesakes(plan, backup), now);
  const count = withEntries(plan, entries).profile.size;
  if (count > Math.max(MAX_PROFILES, plan.profile.size)) {
    throw new Error(
      `With this backup you would have ${count} profiles, and you can plan up to ${MAX_PROFILES}. Delete ${count - MAX_PROFILES} first.`,
    );
  }
  return entries;
}
