// The stored records as a plan. A profile's posts are parsed when they are first asked for, so a
// launch pays only for the profile that it shows. The first change to the plan reads them all.
import { memoize, once } from 'es-toolkit';

import { isPlanKey } from '@/lib/plan/kinds';
import { emptyPlan, type Plan, withEntries } from '@/lib/plan/plan';
import { type Group, PostTable } from '@/lib/plan/postTable';

import { readRecord, recordTexts } from './recordStore';
import { profileIdIn, skimEntry } from './storedEntries';

class UnreadPosts extends PostTable {
  constructor(
    private readonly ids: string[],
    private readonly read: (profileId: string) => Group,
  ) {
    super();
  }

  private readonly readAll = once(() => new Map(this.ids.map((id) => [id, this.read(id)])));

  override get groups() {
    return this.readAll();
  }

  override profileIds() {
    return this.ids;
  }

  override of(profileId: string) {
    return this.read(profileId);
  }
}

const entriesAt = (keys: string[] = []) =>
  keys.flatMap((key) => readRecord(key, (json) => skimEntry(key, json)) ?? []);

export function readPlan(): Plan {
  const readNow: string[] = [];
  const unread = new Map<string, string[]>();
  recordTexts().forEach((text, key) => {
    const profileId = profileIdIn(key, text);
    if (profileId === undefined) readNow.push(key);
    else if (unread.has(profileId)) unread.get(profileId)?.push(key);
    else unread.set(profileId, [key]);
  });

  const first = withEntries(emptyPlan, entriesAt(readNow.filter(isPlanKey)));
  const withPostsOf = memoize((id: string) => withEntries(first, entriesAt(unread.get(id))));
  const ids = [...new Set([...first.post.profileIds(), ...unread.keys()])];
  const post = new UnreadPosts(ids, (id) => withPostsOf(id).post.of(id));
  // Babel would call a getter that stood beside the spread.
  return Object.defineProperty({ ...first, post }, 'highestStamp', {
    get: () => Math.max(first.highestStamp, ...ids.map((id) => withPostsOf(id).highestStamp)),
  });
}
