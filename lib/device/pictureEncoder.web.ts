// The browser's own encoders are several times faster than those in Skia's WebAssembly.
import type { SkImage } from '@shopify/react-native-skia';

import { SLIDE_JPEG_QUALITY } from '@/constants/export';
import { rgbaOf } from '@/lib/picture/rgba';
import type { Media } from '@/lib/plan/composition';

import { opaqueCanvas } from './browser/opaqueCanvas';

export async function encodeImage(image: SkImage, format: Media['format']) {
  const pixels = new ImageData(new Uint8ClampedArray(rgbaOf(image).buffer), image.width());
  const context = opaqueCanvas(pixels);
  context.putImageData(pixels, 0, 0);
  const blob = await context.canvas.convertToBlob({
    type: format === 'png' ? 'image/png' : 'image/jpeg',
    quality: SLIDE_JPEG_QUALITY / 100,
  });
  return new Uint8Array(await blob.arrayBuffer());
}
