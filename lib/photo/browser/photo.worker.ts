import { expose, transfer } from 'comlink';
import { once } from 'es-toolkit';

import type { Media } from '@/lib/canvas/composition';
import { overlapOf, type Rect, rectOf, type Size } from '@/lib/canvas/geometry';
import type { Bytes } from '@/lib/device/fileStore';

import {
  type ImportedPhoto,
  importSizeOf,
  PHOTO_QUALITY,
  type Pixels,
  type Previews,
  SAMPLE_SIZE,
  sizeWithin,
  THUMBNAIL_QUALITY,
  thumbnailLayoutOf,
} from '../codec';
import { decodeBitmap } from './decodeBitmap';
import { blobOf, canvasOf, opaqueCanvas } from './opaqueCanvas';
import { type Cutting, cuttingFor, halveTowards, resampleRegion, uncut } from './resampleBitmap';
import { shrinkJpeg } from './shrinkJpeg';
import { WorkerLoadError } from './workerCalls';

/** A 12-megapixel photo makes four bands. */
const BAND_PIXELS = 3.2e6;

/** Draws the bitmap on white at a size, keeps a region of that, and closes the bitmap. */
async function shrink(whole: ImageBitmap, drawn: Size, region: Rect) {
  const bitmap = await halveTowards(whole, drawn);
  try {
    return canvasOf(await resampleRegion(uncut(bitmap), drawn, region));
  } finally {
    bitmap.close();
  }
}

async function fileOf(canvas: OffscreenCanvas, format: Media['format'], quality: number) {
  const blob = await blobOf(canvas, format, quality);
  return new Uint8Array(await blob.arrayBuffer());
}

function rgbaAt(picture: CanvasImageSource, { width, height }: Size) {
  const context = opaqueCanvas({ width, height });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  return new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
}

function pixelsOf(bitmap: ImageBitmap, longEdges: number[]) {
  const sizes = longEdges.map((longEdge) => sizeWithin(bitmap, longEdge));
  const all = sizes.map((size) => ({ ...size, rgba: rgbaAt(bitmap, size) }));
  bitmap.close();
  return transfer(
    all,
    all.map(({ rgba }) => rgba.buffer),
  );
}

async function previewsOf(thumbnail: OffscreenCanvas): Promise<Previews> {
  const sample = rgbaAt(thumbnail, SAMPLE_SIZE);
  return { thumbnail: await fileOf(thumbnail, 'jpg', THUMBNAIL_QUALITY), sample };
}

function thumbnailOf(bitmap: ImageBitmap) {
  const { drawn, region } = thumbnailLayoutOf(bitmap);
  return shrink(bitmap, drawn, region);
}

async function importedFrom(picture: OffscreenCanvas, source: Size, thumbnail?: OffscreenCanvas) {
  const { width, height } = picture;
  const jpeg = await fileOf(picture, 'jpg', PHOTO_QUALITY);
  // This empties the canvas, whose memory would otherwise wait for a collection.
  const bitmap = picture.transferToImageBitmap();
  const previews = await previewsOf(thumbnail ?? (await thumbnailOf(bitmap)));
  bitmap.close();
  return transfer<ImportedPhoto>({ width, height, source, jpeg, ...previews }, [jpeg.buffer]);
}

/** Bands of a photo, top first, for several workers to shrink to its imported size at once. */
async function bandsOf(whole: ImageBitmap) {
  const source = { width: whole.width, height: whole.height };
  const size = importSizeOf(source);
  const bitmap = await halveTowards(whole, size);
  const rows = Math.ceil(size.height / Math.ceil((bitmap.width * bitmap.height) / BAND_PIXELS));
  try {
    const bands = Array.from({ length: Math.ceil(size.height / rows) }, (_, index) => {
      const region = overlapOf({ ...rectOf(size), y: index * rows, height: rows }, rectOf(size));
      return { region, cutting: cuttingFor(bitmap, size, region) };
    });
    return transfer(
      { source, size, bands },
      bands.map(({ cutting }) => cutting.bitmap),
    );
  } finally {
    bitmap.close();
  }
}

async function joinBands(bands: Bytes[], size: Size, source: Size) {
  const context = opaqueCanvas(size);
  let top = 0;
  for (const { buffer } of bands) {
    const band = new ImageData(new Uint8ClampedArray(buffer), size.width);
    context.putImageData(band, 0, top);
    top += band.height;
  }
  return importedFrom(context.canvas, source);
}

async function convertWhole(whole: ImageBitmap): Promise<ImportedPhoto> {
  const source = { width: whole.width, height: whole.height };
  const size = importSizeOf(source);
  return importedFrom(await shrink(whole, size, rectOf(size)), source);
}

/** The browser compiles the resampler for speed only after it has run for a while. */
async function rehearse() {
  const drawn = { width: 301, height: 301 };
  const blank = opaqueCanvas({ width: 400, height: 400 }).canvas.transferToImageBitmap();
  await shrink(blank, drawn, rectOf(drawn));
}

async function convertPlanes(jpeg: Bytes): Promise<ImportedPhoto | undefined> {
  const shrunk = await shrinkJpeg(jpeg);
  return shrunk && importedFrom(shrunk.picture, shrunk.source, shrunk.thumbnail);
}

function asUndecodable(error: unknown) {
  if (error instanceof WorkerLoadError) throw error;
  return null;
}

const api = {
  convertPlanes,
  convertWhole: (bytes: Bytes) => decodeBitmap(bytes).then(convertWhole, asUndecodable),
  warmUp: once(rehearse),
  cutIntoBands: (bytes: Bytes) => decodeBitmap(bytes).then(bandsOf, asUndecodable),
  joinBands,
  preview: (bytes: Bytes) => decodeBitmap(bytes).then(thumbnailOf).then(previewsOf),
  async thumbnailPng({ rgba, width }: Pixels) {
    const picture = canvasOf(new ImageData(new Uint8ClampedArray(rgba.buffer), width));
    return blobOf(await thumbnailOf(picture.transferToImageBitmap()), 'png');
  },
  pixels: (bytes: Bytes, longEdges: number[]) =>
    decodeBitmap(bytes).then((bitmap) => pixelsOf(bitmap, longEdges), asUndecodable),
  async resample(cutting: Cutting, drawn: Size, region: Rect) {
    const { buffer } = (await resampleRegion(cutting, drawn, region)).data;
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
