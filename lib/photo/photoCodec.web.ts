import { transfer } from 'comlink';
import pLimit from 'p-limit';

import { IMPORT_LONG_EDGE } from '@/constants/limits';
import type { Bytes } from '@/lib/device/fileStore';

import { inPhotoWorker, resampleInWorker, WORKER_COUNT } from './browser/photoWorkers';
import { type EncodedPhoto, PHOTO_QUALITY, type PhotoCodec } from './codec';

// A browser decodes at full size, so several photos this large could take the tab down.
const HUGE_PIXELS = 50e6;
const oneAtATime = pLimit(1);

async function convertInBands(bytes: Bytes) {
  const cut = await inPhotoWorker((worker) => worker.cutIntoBands(bytes));
  if (!cut) return null;
  const { source, size } = cut;
  const bands = await Promise.all(
    cut.bands.map(({ cutting, region }) => resampleInWorker(cutting, size, region)),
  );
  const buffers = bands.map(({ buffer }) => buffer);
  return inPhotoWorker((worker) => worker.joinBands(transfer(bands, buffers), size, source));
}

async function convert({ bytes, type, width, height }: EncodedPhoto, isAlone?: boolean) {
  const suitsPlanes = type === 'jpg' && Math.max(width, height) > IMPORT_LONG_EDGE;
  const photo = suitsPlanes && (await inPhotoWorker((worker) => worker.convertPlanes(bytes)));
  if (photo) return photo;
  // Every worker helps with a lone photo, so that it shows early. Sharing costs a copy of it.
  return isAlone ? convertInBands(bytes) : inPhotoWorker((worker) => worker.convertWhole(bytes));
}

export const photoCodec: PhotoCodec = {
  // Two more are being read or stored meanwhile, so that no worker waits.
  lanes: WORKER_COUNT + 2,
  convert: (file, isAlone) =>
    file.width * file.height > HUGE_PIXELS
      ? oneAtATime(convert, file, true)
      : convert(file, isAlone),
  preview: (bytes) => inPhotoWorker((worker) => worker.preview(bytes)),
  losslessThumbnail: (picture) =>
    inPhotoWorker((worker) => worker.thumbnailPng(transfer(picture, [picture.rgba.buffer]))).then(
      (png) => URL.createObjectURL(png),
    ),
  pixels: ({ bytes }, longEdges) => inPhotoWorker((worker) => worker.pixels(bytes, longEdges)),
  encode: ({ rgba, width }) =>
    inPhotoWorker((worker) => worker.encode(rgba, width, 'jpg', PHOTO_QUALITY)),
};
