// Thumbnails are a cache: made with an import, or else when first wanted.
import pLimit from 'p-limit';

import type { Media } from '@/lib/canvas/composition';
import { files } from '@/lib/device/files';
import { readMedia } from '@/lib/media/mediaFiles';

import { previewNameOf, type Previews } from './codec';
import { photoCodec } from './photoCodec';

/** A full disk costs only the cache: whoever needs a preview gets it without one. */
export async function savePreviews(media: Media, previews: Previews) {
  const save = (kind: keyof Previews) =>
    files.write('thumbnails', previewNameOf(media, kind), previews[kind]);
  await Promise.allSettled([save('thumbnail'), save('sample')]);
}

const inLane = pLimit(photoCodec.lanes);
const making = new Map<string, Promise<Previews | null>>();

function makePreviews(media: Media) {
  const made =
    making.get(media.sha256) ??
    inLane(async () => {
      const bytes = await readMedia(media);
      const previews = bytes && (await photoCodec.preview(bytes));
      if (previews) await savePreviews(media, previews);
      return previews;
    }).finally(() => making.delete(media.sha256));
  making.set(media.sha256, made);
  return made;
}

/** Null if the picture is missing. */
export const readSample = async (media: Media) =>
  (await files.read('thumbnails', previewNameOf(media, 'sample'))) ??
  (await makePreviews(media))?.sample ??
  null;

/** Null if it has not been made. */
export const storedThumbnailUri = (media: Media) =>
  files.uri('thumbnails', previewNameOf(media, 'thumbnail'));

/** Null if the picture is missing or there is no room for its thumbnail. */
export const thumbnailUri = async (media: Media) =>
  (await storedThumbnailUri(media)) ?? makePreviews(media).then(() => storedThumbnailUri(media));
