// What can be known of a file without decoding it. Its name and extension are never trusted.
import { attempt } from 'es-toolkit';
import { imageMeta } from 'image-meta';

import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '@/constants/limits';
import { dissect } from '@/protocol/photoFile';
import { CutOffError, textAt } from '@/protocol/photoFile/anatomy';

import { type EncodedPhoto, PhotoMemoryError } from './codec';
import type { PickedPhoto } from './picked';

const FORMATS = ['jpg', 'heic', 'png', 'webp', 'avif', 'gif', 'bmp', 'tiff'];
/** How the raw files of Canon, Fujifilm, Olympus, Panasonic and Sigma begin. The rest are TIFFs. */
const RAW = /^([^]{4}ftypcrx|II[^]{4}HEAPCCDR|FUJIFILMCCD-RAW|IIR[OS]|MMOR|IIU\0|FOVb)/;
/** A device may have no decoder for these, so a failure says nothing about the file. */
const OFTEN_UNREAD: Record<string, string> = {
  raw: 'a camera’s raw file',
  tiff: 'a TIFF file',
  avif: 'an AVIF file',
  jxl: 'a JPEG XL file',
  jp2: 'a JPEG 2000 file',
  psd: 'a Photoshop file',
};
const NOT_A_PHOTO = 'isn’t a photo that can be opened. JPEG, HEIC, PNG and WebP all work.';

/** The fault is the file's, so trying again won't help. The message names the file. */
export class UnreadablePhotoError extends Error {
  constructor(name: string, reason: string, cause?: unknown) {
    super(`“${name}” ${reason}`, { cause });
  }
}

/** Catches a lack of memory for a file, to throw it again with the file's name. */
export const namingFile = (picked: PickedPhoto) => (error: unknown) => {
  if (!(error instanceof PhotoMemoryError)) throw error;
  throw new UnreadablePhotoError(picked.name, error.message, error);
};

function whyUndecodable(kind: string) {
  const what = OFTEN_UNREAD[kind];
  if (what) return `is ${what} that can’t be opened here. Export it as a JPEG, and add that.`;
  return FORMATS.includes(kind)
    ? `is damaged, or a kind of ${kind.toUpperCase()} file that can’t be opened here.`
    : NOT_A_PHOTO;
}

/** Reads a picked file, refusing what is empty, too large, incomplete or not a photo. */
export async function readPhotoFile({ name, open }: PickedPhoto) {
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

  const [, header] = attempt(() => imageMeta(bytes));
  const [fault, anatomy] = attempt(() => dissect(bytes));
  const isRaw = anatomy?.isRaw ?? RAW.test(textAt(bytes, 0, 16));
  const undecodable = refusal(whyUndecodable(isRaw ? 'raw' : (header?.type ?? '')));
  if (fault instanceof CutOffError && !isRaw) throw refusal('is cut off.');
  if (!header || !anatomy) throw undecodable;

  const { type = '', width, height, animated, orientation } = header;
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels > MAX_PHOTO_MEGAPIXELS) {
    throw refusal(`has ${megapixels} megapixels. The limit is ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }
  const readable = anatomy.needsMending ? anatomy.bare() : bytes;
  const photo: EncodedPhoto = { bytes: readable, type, width, height, animated, orientation };
  return { photo, asPicked: bytes, undecodable };
}
