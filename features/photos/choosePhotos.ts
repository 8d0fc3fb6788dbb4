// For editors, which wait for their photos behind a progress dialog.
import { showError } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { importWithOriginal } from '@/lib/photo/importPhoto';
import type { Media } from '@/lib/canvas/composition';
import { releaseMedia } from '@/lib/storage/cleanUp';

import { importInOrder } from './importInOrder';
import { pickPhotos } from './pickPhotos';

const pick = (limit?: number) =>
  pickPhotos(limit).catch((error: unknown) => {
    void showError(error, 'The photos couldn’t be opened');
    return [];
  });

/** Resolves to the photos that could be read, in the order picked, and to none on cancel. */
export async function choosePhotos(limit?: number): Promise<Media[]> {
  if (limit === 0) return [];
  const picked = await pick(limit);
  // A browser's picker takes no limit.
  const photos = picked.slice(0, limit);
  if (photos.length === 0) return [];

  const title = photos.length === 1 ? 'Opening photo' : 'Opening photos';
  const chosen = await runJob(title, async ({ signal, onProgress }) => {
    const results: (Media | null)[] = [];
    await importInOrder(photos, signal, (media) => onProgress(results.push(media) / photos.length));
    if (signal.aborted) await releaseMedia(results);
    return results.filter((media) => media !== null);
  });
  if (chosen && picked.length > photos.length) {
    notify(`There is room for ${countOf(photos.length, 'photo')}, so the rest were left out.`);
  }
  return chosen ?? [];
}

/** One photo, with its full-size file kept for slicing. */
export async function chooseOriginal() {
  const [photo] = await pick(1);
  if (!photo) return undefined;
  return runJob('Opening photo', async ({ signal, onProgress }) => {
    onProgress(1 / 3);
    const imported = await importWithOriginal(photo, signal);
    if (signal.aborted) await releaseMedia(imported);
    return imported;
  });
}
