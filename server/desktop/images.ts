import sharp from 'sharp';

import { MAX_UPLOAD_MEGABYTES, MEGABYTE } from '@/protocol/desktop';
import { withoutPrivateData } from '@/protocol/photoFile';

import { Refusal } from '../http/refusal';

export const MAX_IMAGE_SIZE = MAX_UPLOAD_MEGABYTES * MEGABYTE;
const MAX_MEGAPIXELS = 250;

export const SLIDE_FORMATS = { formats: ['jpeg'], names: 'JPEG' };
/** What the phone's importer opens. */
export const PHOTO_FORMATS = {
  formats: ['jpeg', 'png', 'heif', 'webp', 'gif'],
  names: 'JPEG, PNG, HEIC, AVIF, WebP or GIF',
};
type ImageFormats = typeof PHOTO_FORMATS;

const damaged = () => new Refusal('not_an_image', 'The file is cut off or damaged.');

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

/** Decodes the whole picture, since a cut-off file still has a good header. */
async function checkImage(bytes: Buffer, { formats, names }: ImageFormats) {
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
  // sharp can't decode HEIC. Taking the file apart shows whether that is whole.
  if (header.compression !== 'hevc' && !(await decodes())) throw damaged();
}

/** The image as it may be stored: the same pixels, without location or camera data. */
export async function readImage(bytes: Buffer, formats: ImageFormats) {
  await checkImage(bytes, formats);
  try {
    return Buffer.from(withoutPrivateData(bytes));
  } catch {
    throw damaged();
  }
}
