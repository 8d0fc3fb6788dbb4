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

/** Deletes those of the listed files that no post, draft or undo step refers to. */
export async function deleteUnused(listing: Awaited<ReturnType<typeof listStoredFiles>>) {
  // The stored plan may still need what the one in memory has let go.
  if (!(await flushRecords()) || useStorageHealth.getState().isTakenOver) return;
  const inUse = hashesInUse();
  await Promise.all(
    listing.map(({ folder, names }) =>
      files.remove(
        folder,
        names.filter((name) => !inUse.has(name.slice(0, HASH_LENGTH))),
      ),
    ),
  );
}

/**
 * Deletes the files of every hash found in `values` (posts, compositions, media), unless something
 * else uses them. Only these are considered, since other work may be between its file and its post.
 */
export async function releaseMedia(values: unknown) {
  const released = new Set(JSON.stringify(values).match(HASH));
  const listing = await listStoredFiles();
  await deleteUnused(
    listing.map(({ folder, names }) => ({
      folder,
      names: names.filter((name) => released.has(name.slice(0, HASH_LENGTH))),
    })),
  );
}
