// A BMP file is a header and then the pixels as they are, so showing them takes no encoding.
import type { Pixels } from '../codec';

/** In bytes: the file's own header, and the fourth version of the picture's. */
const [FILE_HEADER, PICTURE_HEADER] = [14, 108];
const ONE_PLANE_OF_32_BITS = 1 + (32 << 16);
const MASKED = 3;
const RGBA_MASKS = [0xff, 0xff00, 0xff0000, 0];
const SRGB = 0x73524742;

/** An address for an image view. It holds the pixels until it is revoked. */
export function addressOfPixels({ rgba, width, height }: Pixels) {
  const start = FILE_HEADER + PICTURE_HEADER;
  const fields = new Int32Array((start - 'BM'.length) / 4);
  // A negative height puts the top row first.
  const picture = [PICTURE_HEADER, width, -height, ONE_PLANE_OF_32_BITS, MASKED, rgba.length];
  fields.set([start + rgba.length, 0, start, ...picture, 0, 0, 0, 0, ...RGBA_MASKS, SRGB]);
  return URL.createObjectURL(new Blob(['BM', fields, rgba], { type: 'image/bmp' }));
}
