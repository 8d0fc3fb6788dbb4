// Every import, preview and save on a phone shares one budget for decoded photos.
import { sum } from 'es-toolkit';
import pLimit from 'p-limit';

import type { SystemImage } from '@/lib/device/systemImage';

import { MEMORY_BUDGET } from './decodingPlan';

/** All work on the system's images takes its turn here, so that none is let go while in use. */
export const inDecoder = pLimit(1);

/** The images that wait between turns, the oldest first, with their bytes. */
const waiting = new Map<SystemImage, number>();

/** Keeps an image for a later turn, unless another photo needs its room first. */
export const keepWaiting = (image: SystemImage, bytes: number) => void waiting.set(image, bytes);
export const isWaiting = (image: SystemImage) => waiting.has(image);

export function letGo(image: SystemImage) {
  if (waiting.delete(image)) image.release();
}

export function makeRoom(bytes: number) {
  for (const image of waiting.keys()) {
    if (sum([...waiting.values()]) + bytes > MEMORY_BUDGET) letGo(image);
  }
}
