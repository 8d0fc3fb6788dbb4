// The browser's own scaling is bilinear, which softens detail and turns fine patterns into moiré.
import type { Rect, Size } from '@/lib/picture/geometry';
import { resample, tapsFor } from '@/lib/picture/lanczos';

import { opaqueCanvas } from './opaqueCanvas';

/** Halving is quick, and harmless while it leaves twice the pixels that are needed. */
export async function halveTowards(bitmap: ImageBitmap, drawn: Size) {
  const halvings = Math.floor(Math.log2(bitmap.width / drawn.width / 2));
  if (halvings < 1) return bitmap;
  return createImageBitmap(bitmap, {
    resizeWidth: Math.max(1, bitmap.width >> halvings),
    resizeHeight: Math.max(1, bitmap.height >> halvings),
    resizeQuality: 'high',
  }).finally(() => bitmap.close());
}

/** The RGBA pixels of a region of the bitmap, as drawn on white at a size. */
export function resampleRegion(bitmap: ImageBitmap, drawn: Size, region: Rect) {
  const across = tapsFor(bitmap.width, drawn.width, region.x, region.width);
  const down = tapsFor(bitmap.height, drawn.height, region.y, region.height);
  const context = opaqueCanvas({ width: across.span, height: down.span });
  context.fillStyle = 'white';
  context.fillRect(0, 0, across.span, down.span);
  context.drawImage(bitmap, -across.from, -down.from);
  return resample(context.getImageData(0, 0, across.span, down.span).data.buffer, across, down);
}
