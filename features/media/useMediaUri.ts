import { useEffect, useReducer } from 'react';

import type { Media } from '@/lib/canvas/composition';
import { mediaUri, useMediaArrivals } from '@/lib/media/mediaFiles';
import { thumbnailUri } from '@/lib/photo/thumbnails';

export type MediaSize = 'thumbnail' | 'full';

// Remembered so that a recycled tile shows its picture in the same render.
const addresses = new Map<string, string | null>();
const failures = new Set<string>();

async function locate(media: Media, size: MediaSize) {
  const [full, small] = await Promise.all([
    mediaUri(media),
    size === 'thumbnail' ? thumbnailUri(media).catch(() => null) : null,
  ]);
  return full && (small ?? full);
}

/** The address is undefined while it is looked up, and null while the file is missing. */
export function useMediaUri(media: Media, size: MediaSize) {
  const arrivals = useMediaArrivals(({ countOf }) => countOf(media.sha256));
  const key = `${media.sha256}/${size}/${arrivals}`;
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
