import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/lib/canvas/geometry';
import type { Bytes } from '@/lib/device/fileStore';
import { AlphaType, ColorType, Skia } from '@/lib/device/skia';
import { present, withDisposal } from '@/lib/device/skiaObjects';

import type { Pixels } from './codec';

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

export const pixelsOf = (image: SkImage): Pixels => ({
  width: image.width(),
  height: image.height(),
  rgba: rgbaOf(image),
});

/** The caller disposes of the image. */
export const imageOf = (pixels: Pixels) =>
  withDisposal((keep) => {
    const data = keep(Skia.Data.fromBytes(pixels.rgba));
    const layout = { ...rgbaLayout(pixels), alphaType: AlphaType.Opaque };
    return present(Skia.Image.MakeImage(layout, data, pixels.width * 4));
  });
