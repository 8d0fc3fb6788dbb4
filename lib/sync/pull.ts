import { chunk, groupBy, partition } from 'es-toolkit';

import type { CloudFolder } from '@/lib/device/cloudTypes';
import { placedByOrder } from '@/lib/plan/format1/versions';
import { type Entry, keyOf } from '@/lib/plan/kinds';
import { type Arrival, isOfProfile, mergeArrivals } from '@/lib/plan/merge';

import type { CloudIndex } from './cloudIndex';
import type { Phone } from './phone';
import { type FileContents, unpackFile } from './planFile';
import { transferEach } from './transferEach';

/** Keeps each write to the phone's storage, and each pause of the screen, short. */
const RECORDS_A_WRITE = 500;

/** Resolves to the entries that changed. */
async function takeIn(phone: Phone, records: FileContents['records']) {
  const arrivals = Object.entries(groupBy(records, ([key]) => key)).map(([key, same]): Arrival => [
    key,
    same.map(([, version]) => version),
  ]);
  const [profiles, others] = partition(arrivals, isOfProfile);
  const batches = others.length > 0 ? chunk(others, RECORDS_A_WRITE) : [[]];
  const changed: Entry[][] = [];
  for (const batch of arrivals.length > 0 ? batches : []) {
    await phone.merge((plan) => {
      const entries = mergeArrivals(plan, [...batch, ...profiles], phone.now());
      changed.push(entries);
      return entries;
    });
  }
  return changed.flat();
}

/** Reads the named plan files and merges them. One that can't be read is left for next time. */
export async function pull(phone: Phone, index: CloudIndex, folder: CloudFolder, names: string[]) {
  const files = new Map<string, FileContents & { orders: unknown[] }>();
  let late = 0;
  await transferEach(names, async (name) => {
    const bytes = await folder.read('plans', name);
    if (!bytes) late++;
    const contents = bytes && (await unpackFile(phone, name, bytes));
    if (contents) files.set(name, contents);
  });

  const read = [...files.values()];
  const merged = await takeIn(
    phone,
    read.flatMap(({ records }) => records),
  );
  const placed = await takeIn(
    phone,
    read
      .flatMap(({ orders }) => orders)
      .flatMap((order) => placedByOrder(order, (id) => phone.plan().post.get(id)))
      .map((post) => [keyOf({ kind: 'post', id: post.id }), post]),
  );
  for (const [name, contents] of files) index.add(name, contents);
  return { merged: [...merged, ...placed], late, damaged: names.length - late - files.size };
}
