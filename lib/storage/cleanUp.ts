import { files } from '@/lib/device/files';
import { FOLDERS } from '@/lib/device/fileStore';

import { usePlanStore } from './planStore';
import { flushRecords, recordTexts, useStorageHealth } from './recordStore';

const HASH = /[0-9a-f]{64}/g;
const HASH_LENGTH = 64;

// Searching the text also finds the pictures of a record that no longer parses.
function hashesInUse() {
  const { past, future } = usePlanStore.getState();
  const holders = [...recordTexts()].filter(([key]) => /^(post|draft|aside):/.test(key));
  const texts = [...holders.map(([, text]) => text), JSON.stringify([past, future])];
  return new Set(texts.flatMap((text) => text.match(HASH) ?? []));
}

export const listStoredFiles = () =>
  Promise.all(FOLDERS.map(async (folder) => ({ folder, names: await files.list(folder) })));

const hashIn = (name: string) => name.slice(0, HASH_LENGTH);

/** Deletes those of the listed files that no post, draft or undo step refers to, if they `mayGo`. */
export async function deleteUnused(
  listing: Awaited<ReturnType<typeof listStoredFiles>>,
  mayGo: (hash: string) => boolean = () => true,
) {
  // The stored plan may still need what the one in memory has let go.
  if (!(await flushRecords()) || useStorageHealth.getState().isTakenOver) return;
  const inUse = hashesInUse();
  const isUnused = (name: string) => !inUse.has(hashIn(name)) && mayGo(hashIn(name));
  await Promise.all(
    listing.map(({ folder, names }) => files.remove(folder, names.filter(isUnused))),
  );
}

/**
 * Deletes the files of every hash found in `values` (posts, compositions, media), unless something
 * else uses them. Only these are considered, since other work may be between its file and its post.
 */
export async function releaseMedia(values: unknown) {
  const released = new Set(JSON.stringify(values).match(HASH));
  if (released.size > 0) await deleteUnused(await listStoredFiles(), (hash) => released.has(hash));
}
