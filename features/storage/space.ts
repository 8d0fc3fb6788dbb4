// What takes up room on this device.
import { documents } from '@/lib/device/documents';
import { files } from '@/lib/device/files';
import { FOLDERS } from '@/lib/device/fileStore';
import { hashesIn, hashOfFile } from '@/lib/plan/queries';
import { flushRecords, recordTexts } from '@/lib/storage/recordStore';

const hashesUnder = (keys: RegExp) =>
  hashesIn([...recordTexts()].flatMap(([key, text]) => (keys.test(key) ? text : [])).join());

/** In bytes. A file counts as deleted only if emptying Recently deleted would free it. */
export async function measureSpace() {
  const kept = hashesUnder(/^kept:/);
  const needed = hashesUnder(/^(?!kept:|local:)/);
  const space = { photos: 0, originals: 0, deleted: 0, backup: await documents.sizeOfCopies() };
  for (const folder of FOLDERS) {
    for (const [name, bytes] of await files.sizes(folder)) {
      const hash = hashOfFile(name);
      if (kept.has(hash) && !needed.has(hash)) space.deleted += bytes;
      else space[folder === 'originals' ? 'originals' : 'photos'] += bytes;
    }
  }
  return space;
}

export type Space = Awaited<ReturnType<typeof measureSpace>>;

/** Changes that were waiting for room are then saved. */
export async function deleteOriginals() {
  await files.remove('originals', await files.list('originals'));
  await flushRecords();
}

export async function deleteBackupCopy() {
  await documents.clearCopies();
  await flushRecords();
}
