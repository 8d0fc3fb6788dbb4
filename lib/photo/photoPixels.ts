import { SaveFormat } from 'expo-image-manipulator';
import { imageMeta } from 'image-meta';

import { longEdgeOf, rectOf, type Size } from '@/lib/canvas/geometry';
import { bytesOf, DAMAGED_PHOTO, uriOf, type PhotoSource } from './photoSource';
import type { PhotoFile } from '@/lib/canvas/scene';
import type { Media, Original } from '@/lib/canvas/composition';

import { decodeSrgb } from './srgb';
import { cropOf, takeBytes } from './systemImage';
import { loadUpright } from './uprightImage';

/** Pixels past a patch's edge that the painter's filter reads. Without them a seam would show. */
const FILTER_REACH = 3;

/** Media are upright, sRGB and small, so Skia reads them whole. */
async function openMedia(media: Media, drawn: Size): Promise<PhotoSource> {
  const bytes = await bytesOf(media);
  return {
    patch: async () => ({ image: await decodeSrgb(bytes), covers: rectOf(drawn) }),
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

/**
 * The system decodes an original once, no larger than it is drawn. Skia has no HEIC decoder and
 * converts colours on the GPU, so it gets one slide's worth at a time, without loss.
 */
async function openOriginal(original: Original, drawn: Size): Promise<PhotoSource> {
  const bytes = await bytesOf(original);
  const { image: decoded } = await loadUpright(
    await uriOf(original),
    { ...imageMeta(bytes), bytes },
    longEdgeOf(drawn),
  ).catch((cause: unknown) => {
    throw new Error(DAMAGED_PHOTO, { cause });
  });
  return {
    async patch(region) {
      const across = spanUnder(region.x, region.width, drawn.width, decoded.width);
      const down = spanUnder(region.y, region.height, drawn.height, decoded.height);
      const crop = { x: across.from, y: down.from, width: across.length, height: down.length };
      return {
        image: await decodeSrgb(await takeBytes(await cropOf(decoded, crop), SaveFormat.PNG)),
        covers: {
          x: across.drawnFrom,
          y: down.drawnFrom,
          width: across.drawnLength,
          height: down.drawnLength,
        },
      };
    },
    close: () => decoded.release(),
  };
}

/** Decodes a photo that is to be drawn at the given size. */
export const openPhoto = (file: PhotoFile, drawn: Size) =>
  'format' in file ? openMedia(file, drawn) : openOriginal(file, drawn);
