// The browser's own encoders are several times faster than those in Skia's WebAssembly.
import type { SkImage } from '@shopify/react-native-skia';
import { transfer } from 'comlink';

import { SLIDE_JPEG_QUALITY } from '@/constants/export';
import type { Media } from '@/lib/canvas/composition';

import { canvasOf } from './browser/opaqueCanvas';
import { inPhotoWorker } from './browser/photoWorkers';
import { rgbaOf } from './rgba';

export async function encodeImage(image: SkImage, format: Media['format']) {
  const [rgba, width] = [rgbaOf(image), image.width()];
  return inPhotoWorker((worker) =>
    worker.encode(transfer(rgba, [rgba.buffer]), width, format, SLIDE_JPEG_QUALITY),
  );
}

/** A small image takes less time to encode here than a worker takes to start. */
export async function jpegAddressOf(image: SkImage) {
  const canvas = canvasOf(
    new ImageData(new Uint8ClampedArray(rgbaOf(image).buffer), image.width()),
  );
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: SLIDE_JPEG_QUALITY / 100,
  });
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(jpeg);
  });
}
