import type { Bytes } from '@/lib/device/fileStore';
import { withTemporaryFile } from '@/lib/device/temporaryFile';

import type { PhotoHeader } from './codec';
import { takeOutTurn, turnedSize } from './orientation';
import { loadShrunk, turnedImage } from './systemImage';

/** As loadShrunk, and upright even in a format whose orientation this system passes over. */
export async function loadUpright(
  uri: string,
  file: PhotoHeader & { bytes: Bytes },
  longEdge: number,
) {
  const untagged = takeOutTurn(file.bytes);
  if (!untagged) return loadShrunk(uri, file, longEdge);
  const { bytes, turn } = untagged;
  const { image, source } = await withTemporaryFile(`photo.${file.type}`, bytes, (copy) =>
    loadShrunk(copy, file, longEdge),
  );
  return { image: await turnedImage(image, turn), source: turnedSize(source, turn) };
}
