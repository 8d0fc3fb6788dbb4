// Pictures are made in main memory. It has no texture limit, and unlike the GPU it still works when
// the app is in the background.
import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';

import { Skia } from './skia';
import { present } from './skiaObjects';
import { drawOn } from './skiaThread';

type Size = { width: number; height: number };
type MakeSurface = (width: number, height: number) => SkSurface | null;

/** For a picture that takes several calls of `drawOn`. The caller disposes of the image. */
export async function buildImage(
  { width, height }: Size,
  build: (canvas: SkCanvas) => Promise<void>,
  makeSurface: MakeSurface = (...size) => Skia.Surface.Make(...size),
): Promise<SkImage> {
  const surface = present(makeSurface(width, height));
  try {
    await build(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** The caller disposes of the image. */
export const paintImage = (
  size: Size,
  draw: (canvas: SkCanvas) => void,
  makeSurface?: MakeSurface,
) => buildImage(size, (canvas) => drawOn(canvas, draw), makeSurface);
