// What the phone's codec and the browser's both do, and the sizes that they share.
import { IMPORT_LONG_EDGE } from '@/constants/limits';
import { longEdgeOf, shrunkBy, type Size, tileWindow } from '@/lib/canvas/geometry';
import type { Bytes } from '@/lib/device/fileStore';

/** The size is as stored, before any turn. */
export interface PhotoHeader extends Size {
  type?: string;
  animated?: boolean;
  /** As in EXIF. */
  orientation?: number;
}

export interface EncodedPhoto extends PhotoHeader {
  bytes: Bytes;
  type: string;
}

/** Both show what a tile shows: the picture's middle 3:4. */
export interface Previews {
  /** A JPEG. */
  thumbnail: Bytes;
  /** RGBA pixels of SAMPLE_SIZE, from which colours are worked out. */
  sample: Bytes;
}

const EXTENSIONS = { thumbnail: 'jpg', sample: 'rgba' } as const;
export const previewNameOf = ({ sha256 }: { sha256: string }, kind: keyof Previews) =>
  `${sha256}.${EXTENSIONS[kind]}`;

export interface ImportedPhoto extends Size, Previews {
  /** Upright, sRGB, on white and free of metadata. */
  jpeg: Bytes;
  /** The upright size before scaling. */
  source: Size;
}

/** A sound file that there is no room to decode. The message reads on from the photo's name. */
export class PhotoMemoryError extends Error {}

/** Upright, sRGB and opaque. */
export interface Pixels extends Size {
  rgba: Bytes;
}

export interface PhotoCodec {
  /** How many photos are worth decoding at once. */
  lanes: number;
  /** Null if the file can't be decoded. A rejection, as for a full disk, is not the file's fault. */
  convert(file: EncodedPhoto, isAlone?: boolean): Promise<ImportedPhoto | null>;
  /** Takes the bytes of stored media. */
  preview(bytes: Bytes): Promise<Previews>;
  /** An address that an image view can show. It uses up the pixels. */
  losslessThumbnail(picture: Pixels): Promise<string>;
  /** The file's pixels at each of these long edges, or at its own if that is less. Null as above. */
  pixels(file: EncodedPhoto, longEdges: number[]): Promise<Pixels[] | null>;
  /** A JPEG. */
  encode(pixels: Pixels): Promise<Bytes>;
}

export const PHOTO_QUALITY = 95;
export const THUMBNAIL_QUALITY = 88;
export const SAMPLE_SIZE = { width: 24, height: 32 };
// A third of the widest phone, at three pixels a point.
export const THUMBNAIL_SIZE = { width: 432, height: 576 };
/** Of a tile's first look in another colour. It has under half the pixels, and soon gives way. */
export const SKETCH_SIZE = { width: 288, height: 384 };

export const sizeWithin = (size: Size, longEdge: number) =>
  shrunkBy(size, longEdge / longEdgeOf(size));
export const importSizeOf = (size: Size) => sizeWithin(size, IMPORT_LONG_EDGE);

/** The size to draw a picture at for its thumbnail, and the whole pixels of it to keep. */
export function thumbnailLayoutOf(picture: Size) {
  const drawn = shrunkBy(picture, THUMBNAIL_SIZE.width / tileWindow(picture).width);
  const { width, height } = shrunkBy(tileWindow(drawn), 1);
  const [x, y] = [(drawn.width - width) >> 1, (drawn.height - height) >> 1];
  return { drawn, region: { x, y, width, height } };
}
