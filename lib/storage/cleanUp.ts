// The one place that decides which files are in use.
import { files } from '@/lib/device/files';
import { FOLDERS } from '@/lib/device/fileStore';
import type { Change, Plan } from '@/lib/plan/plan';
import { hashesIn, hashOfFile } from '@/lib/plan/queries';

import { commitWithoutUndo, currentPlan, usePlanStore } from './planStore';
import { flushRecords, recordTexts, useStorageHealth } from './recordStore';
import { forgetSteps } from './undo';

function hashesInUse() {
  const { past, future } = usePlanStore.getState();
  const holders = [...recordTexts()].filter(([key]) => !key.startsWith('local:'));
  const texts = [...holders.map(([, text]) => text), JSON.stringify([past, future])];
  return hashesIn(texts.join());
}

export const listStoredFiles = () =>
  Promise.all(FOLDERS.map(async (folder) => ({ folder, names: await files.list(folder) })));
type Listing = Awaited<ReturnType<typeof listStoredFiles>>;

/** As `deleteUnused`, for files that the stored plan can do without. It works on a full phone. */
export async function deleteNow(listing: Listing, mayGo: (hash: string) => boolean) {
  if (useStorageHealth.getState().isTakenOver) return;
  const inUse = hashesInUse();
  const isUnused = (name: string) => !inUse.has(hashOfFile(name)) && mayGo(hashOfFile(name));
  await Promise.all(
    listing.map(({ folder, names }) => files.remove(folder, names.filter(isUnused))),
  );
}

/** Deletes those of the listed files that no record or undo step refers to, if they `mayGo`. */
export async function deleteUnused(listing: Listing, mayGo = (_hash: string) => true) {
  // The stored plan may still need what the one in memory has let go.
  if (await flushRecords()) await deleteNow(listing, mayGo);
}

/**
 * Deletes the files of every hash found in `values` (posts, compositions, media), unless something
 * else uses them. Only these are considered, since other work may be between its file and its post.
 */
export async function releaseMedia(values: unknown) {
  const released = hashesIn(values);
  if (released.size > 0) await deleteUnused(await listStoredFiles(), (hash) => released.has(hash));
}

/** Removes records for good, with their undo steps and their files. Resolves to what they held. */
export async function erase(removals: (plan: Plan) => Change[]) {
  const plan = currentPlan();
  const changes = removals(plan);
  const steps = forgetSteps(new Set(changes.map(({ id }) => id)));
  const held = [steps, changes.map(({ kind, id }) => plan[kind].get(id))];
  await commitWithoutUndo(() => changes);
  await releaseMedia(held);
  return held;
}

/** As `erase`, but the files go even if the write fails: on a full phone that makes room for it. */
export async function eraseToMakeRoom(removals: (plan: Plan) => Change[]) {
  const released = hashesIn(await erase(removals));
  await deleteNow(await listStoredFiles(), (hash) => released.has(hash));
  return flushRecords();
}
