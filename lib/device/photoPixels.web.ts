// The browser decodes, and pieces arrive at their drawn size: Skia's WebAssembly is slow at both.
import type { Size } from '@/lib/picture/geometry';
import { resample, tapsFor } from '@/lib/picture/lanczos';
import { bytesOf, DAMAGED_PHOTO, type PhotoSource } from '@/lib/picture/photoSource';
import { rgbaLayout } from '@/lib/picture/rgba';
import type { PhotoFile } from '@/lib/picture/scene';
import { WHITE } from '@/lib/plan/composition';

import { decodeBitmap } from './browser/decodeBitmap';
import { opaqueCanvas } from './browser/opaqueCanvas';
import { AlphaType, Skia } from './skia';

/** Halving is quick, and harmless while it leaves twice the pixels that are needed. */
async function halveTowards(bitmap: ImageBitmap, drawn: Size) {
  const halvings = Math.floor(Math.log2(bitmap.width / drawn.width / 2));
  if (halvings < 1) return bitmap;
  return createImageBitmap(bitmap, {
    resizeWidth: Math.max(1, bitmap.width >> halvings),
    resizeHeight: Math.max(1, bitmap.height >> halvings),
    resizeQuality: 'high',
  }).finally(() => bitmap.close());
}

export async function openPhoto(file: PhotoFile, drawn: Size): Promise<PhotoSource> {
  const decoded = await decodeBitmap(new Blob([await bytesOf(file)])).catch((cause: unknown) => {
    throw new Error(DAMAGED_PHOTO, { cause });
  });
  const bitmap = await halveTowards(decoded, drawn);
  return {
    async piece(region) {
      const across = tapsFor(bitmap.width, drawn.width, region.x, region.width);
      const down = tapsFor(bitmap.height, drawn.height, region.y, region.height);
      const context = opaqueCanvas({ width: across.span, height: down.span });
      context.fillStyle = WHITE;
      context.fillRect(0, 0, across.span, down.span);
      context.drawImage(bitmap, -across.from, -down.from);
      const { buffer } = context.getImageData(0, 0, across.span, down.span).data;
      const image = Skia.Image.MakeImage(
        { ...rgbaLayout(region), alphaType: AlphaType.Opaque },
        Skia.Data.fromBytes(resample(buffer, across, down)),
        region.width * 4,
      );
      if (!image) throw new Error(DAMAGED_PHOTO);
      return { image, covers: region };
    },
    close: () => bitmap.close(),
  };
}
