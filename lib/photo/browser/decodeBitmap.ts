import type { HeicWorker } from './heic.worker';
import { connectTo } from './workerCalls';

const HEIF_BRAND = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/;

/** Decodes a photo upright and colour-managed, in the page or in a worker. Close it after use. */
export async function decodeBitmap(file: Blob) {
  try {
    return await createImageBitmap(file);
  } catch (error) {
    if (!HEIF_BRAND.test(await file.slice(4, 12).text())) throw error;
  }
  // Only Safari reads HEIC itself.
  const worker = connectTo<HeicWorker>(new Worker(new URL('./heic.worker', self.location.href)));
  return worker.call((decode) => decode(file)).finally(worker.end);
}
