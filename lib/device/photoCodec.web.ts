import pLimit from 'p-limit';

import { inPhotoWorker, WORKER_COUNT } from './browser/photoWorkers';
import type { PhotoCodec } from './codec';

// A browser decodes at full size, so several photos this large could take the tab down.
const HUGE_PIXELS = 50e6;
const oneAtATime = pLimit(1);

export const photoCodec: PhotoCodec = {
  lanes: WORKER_COUNT,
  convert({ bytes, width, height }) {
    const convert = () => inPhotoWorker((worker) => worker.convert(bytes));
    return width * height > HUGE_PIXELS ? oneAtATime(convert) : convert();
  },
  preview: (bytes) => inPhotoWorker((worker) => worker.preview(bytes)),
};
