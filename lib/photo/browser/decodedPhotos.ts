// An original can be decoded while the person still looks at the preview, so that Save starts at once.
import { once } from 'es-toolkit';

import type { Original } from '@/lib/canvas/composition';
import type { PhotoFile } from '@/lib/canvas/scene';

import { bytesOf, DAMAGED_PHOTO } from '../photoSource';
import { decodeBitmap } from './decodeBitmap';
import { holdWorkers } from './photoWorkers';

/** 128 MB. */
const MOST_KEPT_PIXELS = 32e6;

/** The bitmap closes when its last loan is given back. */
function lenderOf(file: PhotoFile) {
  const decoding = bytesOf(file).then((bytes) =>
    decodeBitmap(bytes).catch((cause: unknown) => {
      throw new Error(DAMAGED_PHOTO, { cause });
    }),
  );
  let loans = 0;
  return async () => {
    loans++;
    const bitmap = await decoding;
    return { bitmap, giveBack: once(() => void (--loans === 0 && bitmap.close())) };
  };
}

let kept: { sha256: string; lend: ReturnType<typeof lenderOf>; drop(): void } | undefined;

export const borrowDecoded = (file: PhotoFile) =>
  (kept?.sha256 === file.sha256 ? kept.lend : lenderOf(file))();

/** Keeps this original, or none, in place of the last. The workers stay ready with it. */
export function keepDecoded(original?: Original) {
  kept?.drop();
  kept = undefined;
  if (!original || original.width * original.height > MOST_KEPT_PIXELS) return;
  const lend = lenderOf(original);
  const releaseWorkers = holdWorkers();
  // After a failure Save tries afresh, and says what is wrong.
  const loan = lend().catch(() => void (kept?.lend === lend && keepDecoded()));
  function drop() {
    releaseWorkers();
    void loan.then((held) => held?.giveBack());
  }
  kept = { sha256: original.sha256, lend, drop };
}
