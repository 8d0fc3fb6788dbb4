import { useEffect, useReducer } from 'react';

import type { Media } from '@/lib/canvas/composition';
import { idleMoment } from '@/lib/device/giveWay';
import { hasMedia, mediaUri, useMediaArrivals } from '@/lib/media/mediaFiles';
import { storedThumbnailUri, thumbnailUri } from '@/lib/photo/thumbnails';

export type MediaSize = 'thumbnail' | 'full';

// Remembered so that a recycled tile shows its picture in the same render.
const addresses = new Map<string, string | null>();
const failures = new Set<string>();

const keyOf = ({ sha256 }: Media, size: MediaSize, arrivals: number) =>
  `${sha256}/${size}/${arrivals}`;

async function locate(media: Media, size: MediaSize) {
  if (size === 'full') return mediaUri(media);
  const [isStored, small] = await Promise.all([
    hasMedia(media),
    thumbnailUri(media).catch(() => null),
  ]);
  return isStored ? (small ?? mediaUri(media)) : null;
}

/** Looks up thumbnails while the app is idle, so that a scroll needn't. It makes none. */
export async function locateThumbnails(pictures: Media[], signal: AbortSignal) {
  for (const media of pictures) {
    const key = keyOf(media, 'thumbnail', useMediaArrivals.getState().countOf(media.sha256));
    if (addresses.has(key)) continue;
    await idleMoment();
    if (signal.aborted) return;
    const uri = (await hasMedia(media)) && (await storedThumbnailUri(media));
    if (uri && !addresses.has(key)) addresses.set(key, uri);
  }
}

/** The address is undefined while it is looked up, and null while the file is missing. */
export function useMediaUri(media: Media, size: MediaSize) {
  const arrivals = useMediaArrivals(({ countOf }) => countOf(media.sha256));
  const key = keyOf(media, size, arrivals);
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  const uri = addresses.get(key);
  const isKnown = uri !== undefined;

  useEffect(() => {
    if (isKnown) return;
    let isWanted = true;
    void locate(media, size)
      .catch(() => null)
      .then((found) => {
        addresses.set(key, found);
        if (isWanted) refresh();
      });
    return () => {
      isWanted = false;
    };
  }, [key, isKnown, media, size]);

  /** The system may clear a thumbnail, which is then made again. A second failure is for good. */
  function onError() {
    if (failures.has(key)) addresses.set(key, null);
    else addresses.delete(key);
    failures.add(key);
    refresh();
  }

  return { uri, onError };
}
