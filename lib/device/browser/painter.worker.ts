import { expose, proxy, transfer } from 'comlink';

import { paintSheet } from '@/lib/picture/paintSheet';
import { createPreview } from '@/lib/picture/preview';
import { measureBlock } from '@/lib/picture/text';

import { loadSkia } from '../skia.web';
import { paintFrame } from './paintFrame';

const painterWorker = {
  loadSkia,
  paintSheet,
  measureBlock,
  openPreview: (onFrame: (frame: ImageBitmap, isComplete: boolean) => void) =>
    proxy(
      createPreview((pixels, draw, isComplete) => {
        const frame = paintFrame(pixels, draw);
        onFrame(transfer(frame, [frame]), isComplete);
      }),
    ),
};

export type PainterWorker = typeof painterWorker;

expose(painterWorker);
