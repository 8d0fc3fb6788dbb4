// libheif turns a picture upright, but leaves its colours as they are stored.
import { expose, transfer } from 'comlink';
import startLibheif from 'libheif-js/libheif-wasm/libheif-bundle.js';

import { conversionFor } from '../color/conversion';
import { convertToSrgb } from '../color/convertToSrgb';

async function planeOf(bytes: Uint8Array) {
  const libheif = startLibheif();
  const images = new libheif.HeifDecoder().decode(bytes);
  const image = images.find((each) => each.is_primary()) ?? images[0];
  if (!image) throw new Error('The file holds no picture.');
  // Eight bits of HDR would show as bands.
  const layout = conversionFor(bytes)?.hdr
    ? libheif.heif_chroma_interleaved_RRGGBBAA_LE
    : libheif.heif_chroma_interleaved_RGBA;
  const decoded = await libheif.heif_js_decode_image2(
    image.handle,
    libheif.heif_colorspace_RGB,
    layout,
  );
  const [plane] = decoded.channels ?? [];
  if (!plane) throw new Error('The picture couldn’t be decoded.');
  return plane;
}

async function decode(file: Blob) {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const { data, stride, width, height, bits_per_pixel: bitDepth } = await planeOf(bytes);
  const conversion = conversionFor(bytes, bitDepth);
  const pixels = new ImageData(width, height);
  for (let y = 0; y < height; y++) {
    const row = pixels.data.subarray(4 * width * y, 4 * width * (y + 1));
    const start = y * stride;
    const deep =
      bitDepth > 8 ? new Uint16Array(data.buffer, data.byteOffset + start, row.length) : undefined;
    row.set(
      deep?.map((sample) => sample >> (bitDepth - 8)) ?? data.subarray(start, start + row.length),
    );
    if (conversion) convertToSrgb(row, conversion, deep);
  }
  const bitmap = await createImageBitmap(pixels);
  return transfer(bitmap, [bitmap]);
}

export type HeicWorker = typeof decode;
expose(decode);
