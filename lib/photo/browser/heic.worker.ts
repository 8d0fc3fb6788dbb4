import { expose, transfer } from 'comlink';
import startLibheif from 'libheif-js/libheif-wasm/libheif-bundle.js';

import { hasOwnColorSpace } from '../colorProfile';

async function decode(file: Blob) {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const images = new (startLibheif().HeifDecoder)().decode(bytes);
  const image = images.find((each) => each.is_primary()) ?? images[0];
  if (!image) throw new Error('The file holds no picture.');
  // libheif turns the picture upright but leaves its colours as they are. Phones write P3 or sRGB.
  const colorSpace = hasOwnColorSpace(bytes) ? 'display-p3' : 'srgb';
  const pixels = new ImageData(image.get_width(), image.get_height(), { colorSpace });
  if (!(await new Promise((resolve) => image.display(pixels, resolve)))) {
    throw new Error('The picture couldn’t be decoded.');
  }
  const bitmap = await createImageBitmap(pixels);
  return transfer(bitmap, [bitmap]);
}

export type HeicWorker = typeof decode;
expose(decode);
