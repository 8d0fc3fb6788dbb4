import { chunk } from 'es-toolkit';

import type { CloudFolder } from '@/lib/device/cloudTypes';
import { type Plan, withEntries } from '@/lib/plan/plan';
import { type Entry, keyOf } from '@/lib/plan/records';

import { entryAt, rankOf } from './entries';
import { beats, type CloudIndex, type Version } from './cloudIndex';
import type { Phone } from './phone';
import { textOf, unpackFile } from './planFile';
import { repairsOf, rescueFields } from './repairs';
import { transferEach } from './transferEach';

/** Keeps each write to the phone's storage, and each pause of the screen, short. */
const RECORDS_A_WRITE = 500;

/** A record's versions in the files just read. */
interface Arrival {
  key: string;
  versions: Entry[];
  /** Set if one of them is now the cloud's best. */
  best?: Version & { entry: Entry };
}

function arrivalsIn(files: Map<string, Entry[]>, index: CloudIndex) {
  const arrivals = new Map<string, Arrival>();
  for (const [file, entries] of files) {
    for (const entry of entries) {
      const key = keyOf(entry);
      const arrival = arrivals.get(key) ?? { key, versions: [] };
      const version = { rank: rankOf(entry), file, entry };
      if (beats(version, arrival.best ?? index.holderOf(key))) arrival.best = version;
      arrival.versions.push(entry);
      arrivals.set(key, arrival);
    }
  }
  return [...arrivals.values()];
}

/** In a tie every phone follows the cloud's best, so that all end up the same. */
function replaces(local: Entry | undefined, entry: Entry) {
  if (local && rankOf(local) === rankOf(entry)) return textOf(local) !== textOf(entry);
  return rankOf(entry) > rankOf(local);
}

function newsOf(plan: Plan, { key, versions, best }: Arrival) {
  const local = entryAt(plan, key);
  const winner = best && replaces(local, best.entry) ? best.entry : local;
  const merged = winner && rescueFields(winner, local ? [local, ...versions] : versions);
  return merged && merged !== local ? [merged] : [];
}

function mergeInto(plan: Plan, arrivals: Arrival[]) {
  const news = arrivals.flatMap((arrival) => newsOf(plan, arrival));
  if (!news.some(({ kind }) => kind === 'profile')) return news;
  return [...news, ...repairsOf(withEntries(plan, news), ({ id }) => plan.profile.get(id))];
}

/** Reads the named plan files and merges them. One that can't be read is left for next time. */
export async function pull(phone: Phone, index: CloudIndex, folder: CloudFolder, names: string[]) {
  const files = new Map<string, Entry[]>();
  let late = 0;
  await transferEach(names, async (name) => {
    const bytes = await folder.read('plans', name);
    if (!bytes) late++;
    const entries = bytes && (await unpackFile(phone, name, bytes));
    if (entries) files.set(name, entries);
  });

  const arrivals = arrivalsIn(files, index);
  // Profiles go last: whether one is repaired depends on what has become of its posts.
  const isProfile = ({ key }: Arrival) => key.startsWith('profile:');
  const inOrder = [...arrivals].sort((a, b) => Number(isProfile(a)) - Number(isProfile(b)));
  for (const batch of chunk(inOrder, RECORDS_A_WRITE)) {
    await phone.merge((plan) => mergeInto(plan, batch));
  }
  for (const [name, entries] of files) index.add(name, entries);
  const merged = arrivals.flatMap(({ key }) => entryAt(phone.plan(), key) ?? []);
  return { merged, late, damaged: names.length - late - files.size };
}
