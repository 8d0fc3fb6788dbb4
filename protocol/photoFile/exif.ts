// TIFF's directories of tagged fields, which are also what an EXIF block is made of.
import {
  damaged,
  joined,
  lengthOf,
  numberAt,
  numberBytes,
  partOf,
  textAt,
  textBytes,
} from './anatomy';

const ORIENTATION = 274;
export const EXIF_DIRECTORY = 34665;
export const INTEROP_DIRECTORY = 40965;
/** Bytes in one value of each type of field. */
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const ENTRY_SIZE = 12;
/** Six fractions, for the primaries. */
const LONGEST_KEPT_VALUE = 48;

/** Orientation, and the fields by which a camera says "Adobe RGB" without a profile. */
const KEPT_BY_DEPTH = [
  [ORIENTATION, 318, 319, EXIF_DIRECTORY],
  [40961, INTEROP_DIRECTORY, 42240],
  [1],
];

export interface Field {
  tag: number;
  /** Both are views of the file. A value that lies outside it is empty. */
  entry: Uint8Array;
  value: Uint8Array;
  numbers(): number[];
}

export const isTiff = (bytes: Uint8Array) => ['II*\0', 'MM\0*'].includes(textAt(bytes, 0));
export const isLittleEndian = (tiff: Uint8Array) => textAt(tiff, 0, 2) === 'II';

/** The first directory, or the one at an offset. */
export function directoryOf(tiff: Uint8Array, offset?: number) {
  if (!isTiff(tiff)) throw damaged();
  const isLittle = isLittleEndian(tiff);
  const read = (at: number, size: number) => numberAt(tiff, at, size, isLittle);
  const start = offset ?? read(4, 4);
  const fields = Array.from({ length: read(start, 2) }, (_, index): Field => {
    const at = start + 2 + index * ENTRY_SIZE;
    const size = TYPE_SIZES[read(at + 2, 2)] ?? 0;
    const length = size * read(at + 4, 4);
    const from = length > 4 ? read(at + 8, 4) : at + 8;
    const value = tiff.subarray(from, from + length);
    return {
      tag: read(at, 2),
      entry: partOf(tiff, at, ENTRY_SIZE),
      value,
      numbers: () =>
        Array.from({ length: value.length / size }, (_, nth) => read(from + nth * size, size)),
    };
  });
  const end = start + 2 + fields.length * ENTRY_SIZE;
  return { fields, table: tiff.subarray(start, end + 4), next: () => read(end, 4) };
}

/** Some writers put JPEG's label before the block in other formats too. */
const unlabelled = (exif: Uint8Array) => exif.subarray(textAt(exif, 0) === 'Exif' ? 6 : 0);

/** Editors leave broken blocks in sound photos, and decoders pass over them. */
function unlessBroken<Result>(read: () => Result) {
  try {
    return read();
  } catch {
    return undefined;
  }
}

/** From 1, which is upright, to 8. */
export function orientationIn(exif: Uint8Array) {
  const fields = unlessBroken(() => directoryOf(unlabelled(exif)).fields);
  const [stated = 1] = fields?.find(({ tag }) => tag === ORIENTATION)?.numbers() ?? [];
  return stated >= 1 && stated <= 8 ? stated : 1;
}

/** A directory's kept fields and then their values, to be placed at `start`. */
function keptDirectory(tiff: Uint8Array, start: number, depth: number, offset?: number) {
  const number = (value: number, size: number) => numberBytes(value, size, isLittleEndian(tiff));
  const all = unlessBroken(() => directoryOf(tiff, offset).fields) ?? [];
  const fields = (KEPT_BY_DEPTH[depth] ?? [])
    .flatMap((kept) => all.find(({ tag }) => tag === kept) ?? [])
    .filter(({ value }) => value.length > 0 && value.length <= LONGEST_KEPT_VALUE);
  const values: Uint8Array[] = [];
  const entries = fields.map(({ tag, entry, value, numbers }) => {
    const isDirectory = tag === EXIF_DIRECTORY || tag === INTEROP_DIRECTORY;
    if (!isDirectory && value.length <= 4) return entry;
    const at = start + 6 + fields.length * ENTRY_SIZE + lengthOf(values);
    values.push(isDirectory ? keptDirectory(tiff, at, depth + 1, numbers()[0]) : value);
    return joined([entry.subarray(0, 8), number(at, 4)]);
  });
  return joined([number(fields.length, 2), ...entries, number(0, 4), ...values]);
}

/** A new block that says only which way is up, and in which colours. */
export function bareExif(exif: Uint8Array): Uint8Array {
  const tiff = unlabelled(exif);
  const header = textBytes(isLittleEndian(tiff) ? 'II*\0\x08\0\0\0' : 'MM\0*\0\0\0\x08');
  return joined([header, keptDirectory(tiff, header.length, 0)]);
}
