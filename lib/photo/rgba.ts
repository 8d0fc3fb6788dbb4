import type { SkImage } from '@shopify/react-native-skia';

import type { Bytes } from '@/lib/device/fileStore';
import { AlphaType, ColorType } from '@/lib/device/skia';

import type { Size } from '@/lib/canvas/geometry';

export const rgbaLayout = ({ width, height }: Size) => ({
  width,
  height,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
});

export function rgbaOf(image: SkImage) {
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, rgbaLayout(size));
  if (!pixels) throw new Error('There isn’t enough memory to read this picture.');
  return pixels as Bytes;
}
