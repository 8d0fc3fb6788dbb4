import pLimit from 'p-limit';

import type { Media, Original } from '@/lib/canvas/composition';
import { saveMedia } from '@/lib/media/mediaFiles';
import { saveOriginal } from '@/lib/media/originals';
import { releaseMedia } from '@/lib/storage/cleanUp';

import { namingFile, readPhotoFile } from './header';
import { photoCodec } from './photoCodec';
import type { PickedPhoto } from './picked';
import { savePreviews } from './thumbnails';

export { pickedFromBytes } from './picked';

// However many are asked for, only this many photos are in memory.
const inLane = pLimit(photoCodec.lanes);

function stopIfCancelled(signal?: AbortSignal) {
  if (signal?.aborted) throw new Error('The import was cancelled.');
}

async function convert(picked: PickedPhoto, signal?: AbortSignal) {
  try {
    stopIfCancelled(signal);
    const file = await readPhotoFile(picked);
    const isAlone = inLane.activeCount === 1;
    const photo = await photoCodec.convert(file.photo, isAlone).catch(namingFile(picked));
    if (!photo) throw file.undecodable;
    stopIfCancelled(signal);
    const { jpeg, width, height } = photo;
    const media = await saveMedia(jpeg, { format: 'jpg', width, height });
    await savePreviews(media, photo);
    return { media, file, source: photo.source };
  } finally {
    picked.discard?.();
  }
}

/** Stores a picked file as upright sRGB media, with its thumbnail. */
export const importPhoto = (picked: PickedPhoto, signal?: AbortSignal): Promise<Media> =>
  inLane(async () => (await convert(picked, signal)).media);

/** Also keeps the file itself, for slicing at its full size. */
export const importWithOriginal = (picked: PickedPhoto, signal?: AbortSignal) =>
  inLane(async (): Promise<{ media: Media; original: Original }> => {
    const { media, file, source } = await convert(picked, signal);
    try {
      return { media, original: await saveOriginal(file.photo.bytes, source, file.asPicked) };
    } catch (error) {
      await releaseMedia(media);
      throw error;
    }
  });
