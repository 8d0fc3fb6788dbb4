// For editors, which wait for their photos behind a progress dialog.
import { showError } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { importPhoto, importWithOriginal } from '@/lib/photo/importPhoto';
import { releaseMedia } from '@/lib/storage/cleanUp';

import { type Importer, importInOrder } from './importInOrder';
import { pickPhotos } from './pickPhotos';

const pick = (limit?: number) =>
  pickPhotos(limit).catch((error: unknown) => {
    void showError(error, 'The photos couldn’t be opened');
    return [];
  });

/** Resolves to the photos that could be read, in the order picked, and to none on cancel. */
async function choose<Stored>(importOne: Importer<Stored>, limit?: number): Promise<Stored[]> {
  if (limit === 0) return [];
  const picked = await pick(limit);
  // A browser's picker takes no limit.
  const photos = picked.slice(0, limit);
  if (photos.length === 0) return [];

  const title = photos.length === 1 ? 'Opening photo' : 'Opening photos';
  const chosen = await runJob(title, async ({ signal, onProgress }) => {
    const results: (Stored | null)[] = [];
    await importInOrder(photos, importOne, signal, (media) =>
      onProgress(results.push(media) / photos.length),
    );
    if (signal.aborted) await releaseMedia(results);
    return results.filter((media) => media !== null);
  });
  if (chosen && picked.length > photos.length) {
    notify(`There is room for ${countOf(photos.length, 'photo')}, so the rest were left out.`);
  }
  return chosen ?? [];
}

export const choosePhotos = (limit?: number) => choose(importPhoto, limit);

/** Keeps the full-size files too, for photos that may span slides. */
export const chooseWithOriginals = (limit?: number) => choose(importWithOriginal, limit);
