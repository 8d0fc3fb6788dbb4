import type { CloudFolder } from '@/lib/device/cloudTypes';
import { type Plan, withEntries } from '@/lib/plan/plan';
import { type Entry, keyOf } from '@/lib/plan/records';

import { batchesOf, transferEach } from './batches';
import { entryAt, rankOf } from './entries';
import { beats, type Ledger, type Version } from './ledger';
import type { Phone } from './phone';
import { textOf, unpackFile } from './planFile';
import { repairsOf } from './repairs';

/** Keeps each write to the phone's storage, and each pause of the screen, short. */
const RECORDS_A_WRITE = 500;

/** Of all that the files have, the versions that are now the cloud's best. */
function winnersOf(files: Map<string, Entry[]>, ledger: Ledger) {
  const winners = new Map<string, Version & { entry: Entry }>();
  for (const [file, entries] of files) {
    for (const entry of entries) {
      const key = keyOf(entry);
      const version = { rank: rankOf(entry), file, entry };
      if (beats(version, winners.get(key) ?? ledger.holderOf(key))) winners.set(key, version);
    }
  }
  return [...winners.values()].map(({ entry }) => entry);
}

/** In a tie every phone follows the cloud's best, so that all end up the same. */
function replacesLocal(plan: Plan, entry: Entry) {
  const local = entryAt(plan, keyOf(entry));
  if (local && rankOf(local) === rankOf(entry)) return textOf(local) !== textOf(entry);
  return rankOf(entry) > rankOf(local);
}

function mergeInto(plan: Plan, entries: Entry[]) {
  const news = entries.filter((entry) => replacesLocal(plan, entry));
  if (!news.some(({ kind }) => kind === 'profile')) return news;
  return [...news, ...repairsOf(withEntries(plan, news), ({ id }) => plan.profile.get(id))];
}

/** Reads the named plan files and merges them. One that can't be read is left for next time. */
export async function pull(phone: Phone, ledger: Ledger, folder: CloudFolder, names: string[]) {
  const files = new Map<string, Entry[]>();
  let late = 0;
  await transferEach(names, async (name) => {
    const bytes = await folder.read('plans', name);
    if (!bytes) late++;
    const entries = bytes && (await unpackFile(phone, name, bytes));
    if (entries) files.set(name, entries);
  });

  const winners = winnersOf(files, ledger);
  // Profiles go last: whether one is repaired depends on what has become of its posts.
  const profiles = winners.filter(({ kind }) => kind === 'profile');
  const others = winners.filter(({ kind }) => kind !== 'profile');
  for (const batch of [...batchesOf(others, RECORDS_A_WRITE), profiles]) {
    if (batch.length > 0) await phone.merge((plan) => mergeInto(plan, batch));
  }
  for (const [name, entries] of files) ledger.add(name, entries);
  return { winners, late, damaged: names.length - late - files.size };
}
