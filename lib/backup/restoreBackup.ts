// Files first, then every record in one write: stopped at any point, the plan is as it was.
import { sortBy } from 'es-toolkit';
import pLimit from 'p-limit';

import { files } from '@/lib/device/files';
import { fileNameOf, saveMedia } from '@/lib/media/mediaFiles';
import { deleteNow, listStoredFiles } from '@/lib/storage/cleanUp';
import { currentPlan, storeEntries } from '@/lib/storage/planStore';
import { afterUpkeep } from '@/lib/storage/upkeep';

import { inRounds, type Job } from './layout';
import { mergedEntries } from './mergedEntries';
import type { Backup } from './readBackup';

interface RestoreJob extends Job {
  /** Asked before anything is merged, if some pictures turn out to be damaged. */
  goesOnWithout: (damaged: number) => Promise<boolean>;
}

/** A step for each file that this phone lacks. It resolves to whether the file was whole. */
async function copySteps({ media, originals }: Backup, stored: Set<string>) {
  const here = new Set([...(await files.list('media')), ...(await files.list('originals'))]);
  async function copyMedia({ media: wanted, file }: Backup['media'][number]) {
    const bytes = await file.read({ checkCrc32: false });
    if (!bytes) return false;
    const { sha256 } = await saveMedia(bytes, wanted);
    stored.add(sha256);
    return sha256 === wanted.sha256;
  }
  async function copyOriginal({ hash, file }: Backup['originals'][number]) {
    const bytes = await file.read();
    if (!bytes) return false;
    await files.write('originals', hash, bytes);
    stored.add(hash);
    return true;
  }
  return inRounds(
    sortBy(media, [({ file }) => file.offset])
      .filter((one) => !here.has(fileNameOf(one.media)))
      .map((one) => () => copyMedia(one)),
    originals.filter(({ hash }) => !here.has(hash)).map((one) => () => copyOriginal(one)),
  );
}

async function restore(backup: Backup, { signal, onProgress, goesOnWithout }: RestoreJob) {
  // Upkeep deletes files that no post names yet.
  await afterUpkeep();
  const stored = new Set<string>();
  try {
    const rounds = await copySteps(backup, stored);
    let [copied, damaged] = [0, 0];
    for (const [index, round] of rounds.entries()) {
      if (signal.aborted) break;
      // Every copy has ended before a failure clears the files away.
      for (const copy of await Promise.allSettled(round.map((step) => step()))) {
        if (copy.status === 'rejected') throw copy.reason;
        if (copy.value) copied++;
        else damaged++;
      }
      onProgress((index + 1) / rounds.length);
    }
    if (signal.aborted || (damaged > 0 && !(await goesOnWithout(damaged)))) return undefined;

    const before = currentPlan();
    const entries = mergedEntries(before, backup, Date.now());
    const saving = storeEntries(entries);
    const addedPosts = currentPlan().post.size - before.post.size;
    const hasNews = entries.length + copied > 0;
    return { addedPosts, hasNews, isStored: await saving };
  } finally {
    await deleteNow(await listStoredFiles(), (hash) => stored.has(hash));
  }
}

/** A cancelled restore is still clearing its files away when the screen is free again. */
const inTurn = pLimit(1);

/** Merges a backup into the open plan. Undefined if it was called off, which changes nothing. */
export const restoreBackup = (backup: Backup, job: RestoreJob) => inTurn(restore, backup, job);
