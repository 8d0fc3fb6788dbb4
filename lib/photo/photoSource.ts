import type { SkImage } from '@shopify/react-native-skia';

import type { Rect, Size } from '@/lib/canvas/geometry';
import type { PhotoFile, PhotoMark } from '@/lib/canvas/scene';
import { files } from '@/lib/device/files';
import type { Folder } from '@/lib/device/fileStore';

/** Some of a photo's pixels, and the part of the photo that they cover at its drawn size. */
export interface Patch {
  image: SkImage;
  covers: Rect;
  /** The part of `covers` that is worth drawing, if not all of it. */
  needed?: Rect;
}

/** A decoded photo: upright, sRGB and on white, but not yet turned or mirrored. */
export interface PhotoSource {
  /** Gives at least `region`. The caller disposes of the image. */
  patch(region: Rect): Promise<Patch>;
  close(): void;
}

const placeOf = (file: PhotoFile): [Folder, string] =>
  'format' in file ? ['media', `${file.sha256}.${file.format}`] : ['originals', file.sha256];

function present<Found>(found: Found | null) {
  if (found === null) throw new Error('A photo is missing from this phone. Choose it again first.');
  return found;
}

export const bytesOf = async (file: PhotoFile) => present(await files.read(...placeOf(file)));
export const uriOf = async (file: PhotoFile) => present(await files.uri(...placeOf(file)));

export const DAMAGED_PHOTO = 'A photo is damaged and can’t be drawn. Choose it again first.';
/** For a file that was read once before. Decoders don't say why they fail. */
export const UNOPENED_PHOTO =
  'A photo couldn’t be opened, most likely for lack of memory. Close other apps and try again, or choose it again.';

/** The size that a photo is drawn at, before it is turned. */
export const drawnSize = ({ rect: { width, height }, quarterTurns }: PhotoMark): Size =>
  quarterTurns % 2 ? { width: height, height: width } : { width, height };

/** The part of the unturned photo, at its drawn size, that lands on `area` of the picture. */
export function regionUnder(area: Rect, { rect, quarterTurns, flipped }: PhotoMark): Rect {
  const left = area.x - rect.x;
  let region = { ...area, x: flipped ? rect.width - left - area.width : left, y: area.y - rect.y };
  for (let turn = 0; turn < quarterTurns; turn++) {
    const across = turn % 2 ? rect.height : rect.width;
    const { x, y, width, height } = region;
    region = { x: y, y: across - x - width, width: height, height: width };
  }
  return region;
}
