import { expose } from 'comlink';

import { rectOf, type Size } from '@/lib/picture/geometry';

import {
  type ImportedPhoto,
  importSizeOf,
  PHOTO_QUALITY,
  type Previews,
  SAMPLE_SIZE,
  THUMBNAIL_QUALITY,
  thumbnailLayoutOf,
} from '../codec';
import type { Bytes } from '../fileStore';
import { decodeBitmap } from './decodeBitmap';
import { opaqueCanvas } from './opaqueCanvas';
import { halveTowards, resampleRegion } from './resampleBitmap';
import { WorkerLoadError } from './workerCalls';

// A whole photo's pixels are never copied at once.
const BAND_ROWS = 256;

/** Draws the bitmap on white at a size, keeps a region of that, and closes the bitmap. */
async function shrink(whole: ImageBitmap, drawn: Size, region = rectOf(drawn)) {
  const bitmap = await halveTowards(whole, drawn);
  try {
    const context = opaqueCanvas(region);
    for (let top = 0; top < region.height; top += BAND_ROWS) {
      const height = Math.min(BAND_ROWS, region.height - top);
      const { buffer } = resampleRegion(bitmap, drawn, { ...region, y: region.y + top, height });
      context.putImageData(new ImageData(new Uint8ClampedArray(buffer), region.width), 0, top);
    }
    return context.canvas;
  } finally {
    bitmap.close();
  }
}

async function jpegOf(canvas: OffscreenCanvas, quality: number) {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return new Uint8Array(await blob.arrayBuffer());
}

async function preview(bitmap: ImageBitmap): Promise<Previews> {
  const { drawn, region } = thumbnailLayoutOf(bitmap);
  const canvas = await shrink(bitmap, drawn, region);
  const { width, height } = SAMPLE_SIZE;
  const small = opaqueCanvas(SAMPLE_SIZE);
  small.imageSmoothingQuality = 'high';
  small.drawImage(canvas, 0, 0, width, height);
  const sample = new Uint8Array(small.getImageData(0, 0, width, height).data);
  return { thumbnail: await jpegOf(canvas, THUMBNAIL_QUALITY), sample };
}

async function convert(bitmap: ImageBitmap): Promise<ImportedPhoto> {
  const source = { width: bitmap.width, height: bitmap.height };
  const size = importSizeOf(source);
  const canvas = await shrink(bitmap, size);
  const jpeg = await jpegOf(canvas, PHOTO_QUALITY);
  return { ...size, source, jpeg, ...(await preview(canvas.transferToImageBitmap())) };
}

function asUndecodable(error: unknown) {
  if (error instanceof WorkerLoadError) throw error;
  return null;
}

const api = {
  convert: (bytes: Bytes) => decodeBitmap(new Blob([bytes])).then(convert, asUndecodable),
  preview: (bytes: Bytes) => decodeBitmap(new Blob([bytes])).then(preview),
};

export type PhotoWorker = typeof api;
expose(api);
