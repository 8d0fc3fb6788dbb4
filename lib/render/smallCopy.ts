import type { SkImage } from '@shopify/react-native-skia';

import { rectOf, type Size } from '@/lib/canvas/geometry';
import type { PhotoFile } from '@/lib/canvas/scene';
import { FilterMode, MipmapMode, Skia, TileMode } from '@/lib/device/skia';
import { paintImage } from '@/lib/device/skiaSurface';
import { openPhoto } from '@/lib/photo/photoPixels';

import { paintPhoto } from './paint';

// A blur has no detail to lose, so it is worked out small and enlarged.
const BLUR_SHORT_EDGE = 160;
const BLUR_SIGMA = 6;

/** The whole photo at a size, well filtered. The caller disposes of the image. */
export async function copyAt(file: PhotoFile, size: Size): Promise<SkImage> {
  const rect = rectOf(size);
  const source = await openPhoto(file, rect);
  try {
    const patch = await source.patch(rect);
    const mark = { file, rect, clip: rect, quarterTurns: 0, flipped: false };
    return await paintImage(rect, (canvas) =>
      paintPhoto(canvas, { kind: 'photo', ...mark }, patch),
    ).finally(() => patch.image.dispose());
  } finally {
    source.close();
  }
}

export const smallCopy = (file: PhotoFile, scale: number) =>
  copyAt(file, {
    width: Math.ceil(file.width * Math.min(1, scale)),
    height: Math.ceil(file.height * Math.min(1, scale)),
  });

export async function blurredCopy(file: PhotoFile): Promise<SkImage> {
  const sharp = await smallCopy(file, BLUR_SHORT_EDGE / Math.min(file.width, file.height));
  // Mirroring gives the blur something past the edges, which would otherwise fade.
  const { Mirror, Clamp } = TileMode;
  const shader = sharp.makeShaderOptions(Mirror, Mirror, FilterMode.Nearest, MipmapMode.None);
  const blur = Skia.ImageFilter.MakeBlur(BLUR_SIGMA, BLUR_SIGMA, Clamp, null);
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setImageFilter(blur);
  try {
    const size = { width: sharp.width(), height: sharp.height() };
    return await paintImage(size, (canvas) => canvas.drawPaint(paint));
  } finally {
    for (const used of [paint, blur, shader, sharp]) used.dispose();
  }
}
