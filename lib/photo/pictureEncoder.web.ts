// The browser's own encoders are several times faster than those in Skia's WebAssembly.
import type { SkImage } from '@shopify/react-native-skia';
import { transfer } from 'comlink';

import { SLIDE_JPEG_QUALITY } from '@/constants/export';
import type { Media } from '@/lib/canvas/composition';

import { inPhotoWorker } from './browser/photoWorkers';
import { addressOfPixels } from './browser/pixelsAddress';
import { pixelsOf, rgbaOf } from './rgba';

export async function encodeImage(image: SkImage, format: Media['format']) {
  const [rgba, width] = [rgbaOf(image), image.width()];
  return inPhotoWorker((worker) =>
    worker.encode(transfer(rgba, [rgba.buffer]), width, format, SLIDE_JPEG_QUALITY),
  );
}

export const addressOf = async (image: SkImage) => addressOfPixels(pixelsOf(image));
