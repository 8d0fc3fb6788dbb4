import { expose, transfer } from 'comlink';

import { type Rect, rectOf, type Size } from '@/lib/picture/geometry';
import type { Media } from '@/lib/plan/composition';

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
import { type Cutting, halveTowards, resampleRegion, uncut } from './resampleBitmap';
import { WorkerLoadError } from './workerCalls';

function canvasOf(pixels: ImageData) {
  const context = opaqueCanvas(pixels);
  context.putImageData(pixels, 0, 0);
  return context.canvas;
}

/** Draws the bitmap on white at a size, keeps a region of that, and closes the bitmap. */
async function shrink(whole: ImageBitmap, drawn: Size, region = rectOf(drawn)) {
  const bitmap = await halveTowards(whole, drawn);
  try {
    return canvasOf(resampleRegion(uncut(bitmap), drawn, region));
  } finally {
    bitmap.close();
  }
}

async function fileOf(canvas: OffscreenCanvas, format: Media['format'], quality: number) {
  const type = format === 'png' ? 'image/png' : 'image/jpeg';
  const blob = await canvas.convertToBlob({ type, quality: quality / 100 });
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
  return { thumbnail: await fileOf(canvas, 'jpg', THUMBNAIL_QUALITY), sample };
}

async function convert(bitmap: ImageBitmap): Promise<ImportedPhoto> {
  const source = { width: bitmap.width, height: bitmap.height };
  const size = importSizeOf(source);
  const canvas = await shrink(bitmap, size);
  const jpeg = await fileOf(canvas, 'jpg', PHOTO_QUALITY);
  return { ...size, source, jpeg, ...(await preview(canvas.transferToImageBitmap())) };
}

function asUndecodable(error: unknown) {
  if (error instanceof WorkerLoadError) throw error;
  return null;
}

const api = {
  convert: (bytes: Bytes) => decodeBitmap(new Blob([bytes])).then(convert, asUndecodable),
  preview: (bytes: Bytes) => decodeBitmap(new Blob([bytes])).then(preview),
  resample(cutting: Cutting, drawn: Size, region: Rect) {
    const { buffer } = resampleRegion(cutting, drawn, region).data;
    cutting.bitmap.close();
    return transfer(new Uint8Array(buffer), [buffer]);
  },
  async encode(rgba: Bytes, width: number, format: Media['format'], quality: number) {
    const pixels = new ImageData(new Uint8ClampedArray(rgba.buffer), width);
    const bytes = await fileOf(canvasOf(pixels), format, quality);
    return transfer(bytes, [bytes.buffer]);
  },
};

export type PhotoWorker = typeof api;
expose(api);
