// What can be known of a file without decoding it. Its name and extension are never trusted.
import { imageMeta } from 'image-meta';

import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '@/constants/limits';
import type { EncodedPhoto } from './codec';
import type { Bytes } from '@/lib/device/fileStore';

import { isCutOff } from './cutOff';
import type { PickedPhoto } from './picked';

const FORMATS = ['jpg', 'heic', 'png', 'webp', 'avif', 'gif', 'bmp', 'tiff'];
const NOT_A_PHOTO = 'isn’t a photo that can be opened. JPEG, HEIC, PNG and WebP all work.';

/** The fault is the file's, so trying again won't help. The message names the file. */
export class UnreadablePhotoError extends Error {
  constructor(name: string, reason: string, cause?: unknown) {
    super(`“${name}” ${reason}`, { cause });
  }
}

function headerOf(name: string, bytes: Bytes) {
  try {
    return imageMeta(bytes);
  } catch (error) {
    throw new UnreadablePhotoError(name, isCutOff(bytes) ? 'is cut off.' : NOT_A_PHOTO, error);
  }
}

/** Reads a picked file, refusing what is empty, too large, incomplete or not a photo. */
export async function readPhotoFile({ name, open }: PickedPhoto): Promise<EncodedPhoto> {
  const refusal = (reason: string) => new UnreadablePhotoError(name, reason);
  const unreachable = (cause: unknown): never => {
    throw new UnreadablePhotoError(name, 'couldn’t be read. It may have moved.', cause);
  };

  const file = await open().catch(unreachable);
  if (file.size > MAX_PHOTO_MEGABYTES * 1e6) {
    throw refusal(`is ${Math.ceil(file.size / 1e6)} MB. The limit is ${MAX_PHOTO_MEGABYTES} MB.`);
  }
  const bytes = await file.bytes().catch(unreachable);
  if (bytes.length === 0) throw refusal('is empty.');

  const { type = '', width, height, animated } = headerOf(name, bytes);
  if (!FORMATS.includes(type)) throw refusal(NOT_A_PHOTO);
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels > MAX_PHOTO_MEGAPIXELS) {
    throw refusal(`has ${megapixels} megapixels. The limit is ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }
  if (isCutOff(bytes)) throw refusal('is cut off.');
  return { bytes, type, width, height, animated };
}
