import sharp from 'sharp';

import { MAX_UPLOAD_MEGABYTES, MEGABYTE } from '@/protocol/desktop';

import { Refusal } from '../http/refusal';

export const MAX_IMAGE_SIZE = MAX_UPLOAD_MEGABYTES * MEGABYTE;
const MAX_MEGAPIXELS = 250;
const GIF_END = Buffer.from([0x00, 0x3b]);

export const SLIDE_FORMATS = { formats: ['jpeg'], names: 'JPEG' };
/** What the phone's importer opens. */
export const PHOTO_FORMATS = {
  formats: ['jpeg', 'png', 'heif', 'webp', 'gif'],
  names: 'JPEG, PNG, HEIC, AVIF, WebP or GIF',
};
type ImageFormats = typeof PHOTO_FORMATS;

/** Keeps strangers' files from every other decoder in the process, such as SVG's. */
export function restrictDecoders() {
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Heif', 'Webp', 'Nsgif'].map(
      (name) => `VipsForeignLoad${name}Buffer`,
    ),
  });
}

/** sharp can't decode HEIC, so this checks that the box with the picture's data ends in the file. */
function isWholeHeic(bytes: Buffer) {
  for (let start = 0; start + 16 <= bytes.length;) {
    const field = bytes.readUInt32BE(start);
    const size = field === 1 ? Number(bytes.readBigUInt64BE(start + 8)) : field;
    if (bytes.toString('latin1', start + 4, start + 8) === 'mdat') {
      return start + size <= bytes.length;
    }
    start += Math.max(size, 8);
  }
  return false;
}

/** Decodes the whole picture, since a cut-off file still has a good header. */
export async function checkImage(bytes: Buffer, { formats, names }: ImageFormats) {
  if (bytes.length === 0) throw new Refusal('not_an_image', 'The file is empty.');
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const header = await image.metadata().catch(() => undefined);
  if (!header || !formats.includes(header.format)) {
    throw new Refusal('not_an_image', `The file is not a readable ${names} image.`);
  }
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `The image is over the limit of ${MAX_MEGAPIXELS} megapixels.`);
  }
  const decodes = () =>
    image
      .resize(64, 64, { fit: 'fill' })
      .raw()
      .toBuffer()
      .then(Boolean, () => false);
  const isWhole = header.compression === 'hevc' ? isWholeHeic(bytes) : await decodes();
  // Only the first frame of an animation is decoded.
  const lacksEnd = header.format === 'gif' && !bytes.subarray(-16).includes(GIF_END);
  if (!isWhole || lacksEnd) throw new Refusal('not_an_image', 'The file is cut off or damaged.');
}

/** The image as it may be stored. */
export async function readImage(bytes: Buffer, formats: ImageFormats) {
  await checkImage(bytes, formats);
  return bytes;
}
