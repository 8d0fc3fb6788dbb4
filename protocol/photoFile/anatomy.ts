// What the reader of each format gives, and the steps on bytes that they share.
export type Bytes = Uint8Array<ArrayBuffer>;

/** Code points of ITU-T H.273, as in HEIF's nclx box and PNG's cICP chunk. */
export interface ColorCodes {
  primaries: number;
  transfer: number;
}

export interface Anatomy {
  /** The EXIF block of a PNG or a WebP, whose orientation a decoder may pass over. */
  unheededExif?: Uint8Array;
  icc?: Uint8Array;
  /** PNG keeps its profile compressed. */
  deflatedIcc?: Uint8Array;
  colorCodes?: ColorCodes;
  /** The picture is whole, but decoders take only its bare file. */
  needsMending?: boolean;
  isRaw?: boolean;
  /** A new file, with nothing but the picture, its colour space and its orientation. */
  bare(options?: { withExif: boolean }): Bytes;
}

export class CutOffError extends Error {
  constructor() {
    super('The photo is cut off.');
  }
}

export const damaged = () => new Error('The photo is damaged.');

export function partOf(bytes: Uint8Array, at: number, length: number) {
  if (length < 0) throw damaged();
  if (at + length > bytes.length) throw new CutOffError();
  return bytes.subarray(at, at + length);
}

export function numberAt(bytes: Uint8Array, at: number, size: number, isLittleEndian = false) {
  const digits = partOf(bytes, at, size);
  const add = (sum: number, digit: number) => sum * 256 + digit;
  return isLittleEndian ? digits.reduceRight(add, 0) : digits.reduce(add, 0);
}

export function numberBytes(value: number, size: number, isLittleEndian = false) {
  const digits = Uint8Array.from({ length: size }, (_, place) => value / 256 ** place);
  return isLittleEndian ? digits : digits.reverse();
}

export const textAt = (bytes: Uint8Array, at: number, length = 4) =>
  String.fromCharCode(...bytes.subarray(at, at + length));

export const textBytes = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

export const lengthOf = (pieces: Uint8Array[]) =>
  pieces.reduce((sum, { length }) => sum + length, 0);

export function joined(pieces: Uint8Array[]): Bytes {
  const whole = new Uint8Array(lengthOf(pieces));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

/** Offsets may name the same bytes any number of times. This keeps the work near the file's size. */
export function budgetFor(file: Uint8Array) {
  let left = 2 * file.length + 2 ** 24;
  return (length: number) => {
    left -= length + 64;
    if (left < 0) throw damaged();
  };
}
