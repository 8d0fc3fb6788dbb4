import { attempt } from 'es-toolkit';

import type { Bytes } from '@/lib/device/fileStore';
import { dissect } from '@/protocol/photoFile';
import { textAt } from '@/protocol/photoFile/anatomy';

import { HLG } from '../color/colorSpace';
import { conversionFor } from '../color/conversion';
import { type Conversion, convertToSrgb } from '../color/convertToSrgb';
import { takeOutTurn, type Turn, turnedSize } from '../orientation';
import type { HeicWorker } from './heic.worker';
import { opaqueCanvas } from './opaqueCanvas';
import { connectTo } from './workerCalls';

const HEIF_BRAND = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/;
const NO_TURN = { degrees: 0, isMirrored: false };

async function decode(bytes: Bytes, colorSpaceConversion: ColorSpaceConversion) {
  const file = new Blob([bytes]);
  try {
    return await createImageBitmap(file, { colorSpaceConversion });
  } catch (error) {
    if (!HEIF_BRAND.test(textAt(bytes, 4, 8))) throw error;
  }
  // Only Safari reads HEIC itself.
  const worker = connectTo<HeicWorker>(new Worker(new URL('./heic.worker', self.location.href)));
  return worker.call((decodeHeic) => decodeHeic(file)).finally(worker.end);
}

/** Does what was kept from the browser, on white, and closes the bitmap. */
export function finish(bitmap: ImageBitmap, turn: Turn, conversion: Conversion | null) {
  const { width, height } = turnedSize(bitmap, turn);
  const context = opaqueCanvas({ width, height });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.setTransform(
    new DOMMatrix([turn.isMirrored ? -1 : 1, 0, 0, 1, width / 2, height / 2]).rotate(turn.degrees),
  );
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();
  if (conversion) {
    const pixels = context.getImageData(0, 0, width, height);
    convertToSrgb(pixels.data, conversion);
    context.putImageData(pixels, 0, 0);
  }
  return context.canvas;
}

/** Decodes a photo upright and colour-managed, in the page or in a worker. Close it after use. */
export async function decodeBitmap(file: Bytes) {
  const { colorCodes, deflatedIcc } = attempt(() => dissect(file))[1] ?? {};
  // A browser would tone-map an HLG PNG its own way, and pass over the profile that says how.
  const conversion = deflatedIcc && colorCodes?.transfer === HLG ? conversionFor(file) : null;
  const { bytes = file, turn } = takeOutTurn(file) ?? {};
  const bitmap = await decode(bytes, conversion ? 'none' : 'default');
  return turn || conversion
    ? finish(bitmap, turn ?? NO_TURN, conversion).transferToImageBitmap()
    : bitmap;
}
