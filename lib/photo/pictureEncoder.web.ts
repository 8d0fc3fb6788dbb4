// The browser's own encoders are several times faster than those in Skia's WebAssembly.
import type { SkImage } from '@shopify/react-native-skia';
import { transfer } from 'comlink';
import { memoize } from 'es-toolkit';

import { SLIDE_JPEG_QUALITY } from '@/constants/export';
import type { Media } from '@/lib/canvas/composition';

import { blobOf, opaqueCanvas } from './browser/opaqueCanvas';
import { inPhotoWorker } from './browser/photoWorkers';
import { THUMBNAIL_QUALITY } from './codec';
import { rgbaOf } from './rgba';

export async function encodeImage(image: SkImage, format: Media['format']) {
  const [rgba, width] = [rgbaOf(image), image.width()];
  return inPhotoWorker((worker) =>
    worker.encode(transfer(rgba, [rgba.buffer]), width, format, SLIDE_JPEG_QUALITY),
  );
}

/** Making a canvas takes longer than filling it, and tiles come in only a few sizes. */
const canvasFor = memoize(opaqueCanvas, {
  getCacheKey: ({ width, height }) => `${width} ${height}`,
});

/** A small image takes less time to encode here than a worker takes to start. */
export async function addressOf(image: SkImage, format: Media['format']) {
  const pixels = new ImageData(new Uint8ClampedArray(rgbaOf(image).buffer), image.width());
  const context = canvasFor(pixels);
  context.putImageData(pixels, 0, 0);
  return URL.createObjectURL(await blobOf(context.canvas, format, THUMBNAIL_QUALITY));
}
