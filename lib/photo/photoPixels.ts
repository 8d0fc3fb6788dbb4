import { attempt } from 'es-toolkit';
import { imageMeta } from 'image-meta';

import type { Media, Original } from '@/lib/canvas/composition';
import { longEdgeOf, type Rect, rectOf, type Size } from '@/lib/canvas/geometry';
import type { PhotoFile } from '@/lib/canvas/scene';
import { cropOf, type SystemImage, takeBytes } from '@/lib/device/systemImage';

import { PhotoMemoryError } from './codec';
import { inDecoder, isWaiting, keepWaiting, letGo } from './decoderRoom';
import { bytesOf, DAMAGED_PHOTO, UNOPENED_PHOTO, uriOf, type PhotoSource } from './photoSource';
import { decodeMedia, decodeSrgb } from './srgb';
import { loadUpright } from './uprightImage';

/** Patches that are prepared while an earlier one is drawn. The system makes one at a time. */
export const LOOK_AHEAD = 1;
/** Pixels past a patch's edge that the painter's filter reads. Without them a seam would show. */
const FILTER_REACH = 3;

/** Media are upright, sRGB and small, so Skia reads them whole. */
async function openMedia(media: Media, drawn: Size): Promise<PhotoSource> {
  const bytes = await bytesOf(media);
  return {
    patch: async () => ({ image: await decodeMedia(bytes), covers: rectOf(drawn) }),
    close() {},
  };
}

/** The decoded pixels that a stretch of the drawn photo needs, along one axis. */
function spanUnder(start: number, length: number, drawnLength: number, decodedLength: number) {
  const scale = decodedLength / drawnLength;
  const from = Math.max(0, Math.floor(start * scale) - FILTER_REACH);
  const to = Math.min(decodedLength, Math.ceil((start + length) * scale) + FILTER_REACH);
  return { from, length: to - from, drawnFrom: from / scale, drawnLength: (to - from) / scale };
}

async function decodeOriginal(original: Original, drawn: Size) {
  const [bytes, uri] = await Promise.all([bytesOf(original), uriOf(original)]);
  const [, header] = attempt(() => imageMeta(bytes));
  if (!header?.type) throw new Error(DAMAGED_PHOTO);
  try {
    const photo = { ...header, type: header.type, bytes };
    const { image, keptBytes } = await loadUpright(uri, photo, longEdgeOf(drawn), 1);
    keepWaiting(image, keptBytes);
    return image;
  } catch (cause) {
    throw new Error(
      cause instanceof PhotoMemoryError ? `A photo ${cause.message}` : UNOPENED_PHOTO,
      { cause },
    );
  }
}

/**
 * The system decodes an original once, at about its drawn size. Skia has no HEIC decoder, and no room
 * for a second copy, so it gets one slide's worth at a time, without loss.
 */
async function openOriginal(original: Original, drawn: Size): Promise<PhotoSource> {
  let decoded: SystemImage | undefined;

  async function cut(region: Rect) {
    if (!decoded || !isWaiting(decoded)) decoded = await decodeOriginal(original, drawn);
    const across = spanUnder(region.x, region.width, drawn.width, decoded.width);
    const down = spanUnder(region.y, region.height, drawn.height, decoded.height);
    const crop = { x: across.from, y: down.from, width: across.length, height: down.length };
    return {
      png: await takeBytes(await cropOf(decoded, crop), 'PNG'),
      covers: {
        x: across.drawnFrom,
        y: down.drawnFrom,
        width: across.drawnLength,
        height: down.drawnLength,
      },
    };
  }

  return {
    async patch(region) {
      const { png, covers } = await inDecoder(cut, region);
      return { image: await decodeSrgb(png), covers };
    },
    close: () => decoded && letGo(decoded),
  };
}

/** Decodes a photo that is to be drawn at the given size. */
export const openPhoto = (file: PhotoFile, drawn: Size) =>
  'format' in file ? openMedia(file, drawn) : openOriginal(file, drawn);
