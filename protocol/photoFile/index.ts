// Takes photo files apart without decoding them. A file is known by its content alone.
import { type Anatomy, type Bytes, textAt } from './anatomy';
import { isTiff } from './exif';
import { dissectGif } from './gif';
import { dissectHeif } from './heif';
import { dissectJpeg } from './jpeg';
import { dissectPng } from './png';
import { dissectTiff } from './tiff';
import { dissectWebp } from './webp';

/** Throws a CutOffError for an incomplete file, and an Error for a damaged or unknown one. */
export function dissect(file: Uint8Array): Anatomy {
  if (textAt(file, 0, 2) === '\xff\xd8') return dissectJpeg(file);
  if (textAt(file, 0) === '\x89PNG') return dissectPng(file);
  if (textAt(file, 0) === 'GIF8') return dissectGif(file);
  if (textAt(file, 4) === 'ftyp') return dissectHeif(file);
  if (textAt(file, 8) === 'WEBP') return dissectWebp(file);
  if (isTiff(file)) return dissectTiff(file);
  // A BMP has no place for metadata.
  if (textAt(file, 0, 2) === 'BM') return { bare: () => new Uint8Array(file) };
  throw new Error('The file isn’t a photo.');
}

/**
 * The same pixels, orientation and colour space, without location, camera data, comments, previews
 * or anything appended, such as a motion photo's video. It throws rather than pass a file unread.
 */
export const withoutPrivateData = (file: Uint8Array): Bytes => dissect(file).bare();
