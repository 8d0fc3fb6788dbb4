// The browser decodes, and pieces arrive at their drawn size: Skia's WebAssembly is slow at both.
import type { Size } from '@/lib/picture/geometry';
import { bytesOf, DAMAGED_PHOTO, type PhotoSource } from '@/lib/picture/photoSource';
import { rgbaLayout } from '@/lib/picture/rgba';
import type { PhotoFile } from '@/lib/picture/scene';

import { decodeBitmap } from './browser/decodeBitmap';
import { resampleInWorker } from './browser/photoWorkers';
import { cuttingFor, halveTowards } from './browser/resampleBitmap';
import { AlphaType, Skia } from './skia';

export async function openPhoto(file: PhotoFile, drawn: Size): Promise<PhotoSource> {
  const decoded = await decodeBitmap(new Blob([await bytesOf(file)])).catch((cause: unknown) => {
    throw new Error(DAMAGED_PHOTO, { cause });
  });
  const bitmap = await halveTowards(decoded, drawn);
  return {
    async piece(region) {
      const rgba = await resampleInWorker(cuttingFor(bitmap, drawn, region), drawn, region);
      const image = Skia.Image.MakeImage(
        { ...rgbaLayout(region), alphaType: AlphaType.Opaque },
        Skia.Data.fromBytes(rgba),
        region.width * 4,
      );
      if (!image) throw new Error(DAMAGED_PHOTO);
      return { image, covers: region };
    },
    close: () => bitmap.close(),
  };
}
