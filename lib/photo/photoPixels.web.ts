// The browser decodes, and patches arrive at their drawn size: Skia's WebAssembly is slow at both.
import { SLIDE_WIDTH } from '@/constants/instagram';
import type { Size } from '@/lib/canvas/geometry';
import type { PhotoFile } from '@/lib/canvas/scene';

import { borrowDecoded } from './browser/decodedPhotos';
import { resampleInWorker, warmUpWorkers } from './browser/photoWorkers';
import { cuttingFor, halveTowards } from './browser/resampleBitmap';
import type { PhotoSource } from './photoSource';
import { imageOf } from './rgba';

/** Patches that workers prepare while an earlier one is drawn. */
export const LOOK_AHEAD = 3;

export async function openPhoto(file: PhotoFile, drawn: Size): Promise<PhotoSource> {
  warmUpWorkers(Math.ceil(drawn.width / SLIDE_WIDTH));
  const { bitmap: whole, giveBack } = await borrowDecoded(file);
  const bitmap = await halveTowards(whole, drawn, giveBack);
  return {
    async patch(region) {
      const rgba = await resampleInWorker(cuttingFor(bitmap, drawn, region), drawn, region);
      return { image: imageOf({ ...region, rgba }), covers: region };
    },
    close: bitmap === whole ? giveBack : () => bitmap.close(),
  };
}
