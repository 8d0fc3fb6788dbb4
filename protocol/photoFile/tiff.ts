// A TIFF is full of offsets, so what is kept stays where it lies, and all else becomes zeros.
import { type Anatomy, budgetFor, damaged, joined, numberBytes, partOf, textAt } from './anatomy';
import { directoryOf, EXIF_DIRECTORY, type Field, INTEROP_DIRECTORY, isLittleEndian } from './exif';
import { dissectJpeg } from './jpeg';

const [PHOTOMETRIC, MAKE, SUB_DIRECTORIES, GPS_DIRECTORY, DNG_VERSION] = [
  262, 271, 330, 34853, 50706,
];
const SENSOR_MOSAIC = 32803;
const ICC_PROFILE = 34675;
const DIRECTORIES = [SUB_DIRECTORIES, EXIF_DIRECTORY, INTEROP_DIRECTORY];
/** The tags of the offsets and the lengths of strips, of tiles and of an embedded JPEG. */
const PIXELS = [
  [273, 279],
  [324, 325],
  [513, 514],
] as const;

/** Size, layout, compression, orientation and colour. */
// prettier-ignore
const OF_THE_PICTURE = [
  254, 256, 257, 258, 259, 262, 266, 273, 274, 277, 278, 279, 282, 283, 284, 292, 293, 296, 301,
  317, 318, 319, 320, 322, 323, 324, 325, 332, 338, 339, 340, 341, 347, 512, 513, 514, 529, 530,
  531, 532, ICC_PROFILE,
];
/** Location, XMP, IPTC, descriptions, names, times, serial numbers and the file it was made from. */
// prettier-ignore
const PERSONAL = [
  270, 306, 315, 316, 700, 33432, 33723, 34377, GPS_DIRECTORY, 36867, 36868, 36880, 36881, 36882,
  37510, 42016, 42032, 42033, 42037, 50735, 50827, 50828,
];

const isCanonRaw = (file: Uint8Array) => textAt(file, 8, 3) === 'CR\x02';

const numbersOf = (fields: Field[], wanted: number) =>
  fields.find(({ tag }) => tag === wanted)?.numbers() ?? [];

const pixelsOf = (tiff: Uint8Array, fields: Field[]) =>
  PIXELS.flatMap(([offsets, lengths]) => {
    const sizes = numbersOf(fields, lengths);
    return numbersOf(fields, offsets).map((at, index) => partOf(tiff, at, sizes[index] ?? 0));
  });

const JPEG_WITH_METADATA = /^\xff\xd8\xff[\xe0-\xef]/;

function bareTiff(file: Uint8Array, isRaw: boolean) {
  const bare = new Uint8Array(file.length);
  const spend = budgetFor(file);
  function keep(place: Uint8Array, bytes = place) {
    spend(place.length);
    if (bytes.length > place.length) throw damaged();
    bare.set(bytes, place.byteOffset - file.byteOffset);
  }
  const number = (value: number, size: number) => numberBytes(value, size, isLittleEndian(file));
  // A raw file can't be developed without its camera's model and the maker's own fields.
  const isWanted = ({ tag }: Field) =>
    isRaw ? !PERSONAL.includes(tag) : OF_THE_PICTURE.includes(tag);

  keep(file.subarray(0, isCanonRaw(file) ? 16 : 8));
  const waiting: { offset?: number; isPicture: boolean }[] = [{ isPicture: true }];
  for (const { offset, isPicture } of waiting) {
    const { fields, table, next } = directoryOf(file, offset);
    const kept = fields.filter(isWanted);
    const nextPage = isRaw && isPicture ? next() : 0;
    if (nextPage) waiting.push({ offset: nextPage, isPicture });
    for (const { tag, value, numbers } of kept) {
      keep(value);
      if (!DIRECTORIES.includes(tag)) continue;
      for (const at of numbers()) waiting.push({ offset: at, isPicture: tag === SUB_DIRECTORIES });
    }
    for (const piece of pixelsOf(file, kept)) {
      keep(piece, JPEG_WITH_METADATA.test(textAt(piece, 0)) ? dissectJpeg(piece).bare() : piece);
    }
    const entries = [
      number(kept.length, 2),
      ...kept.map(({ entry }) => entry),
      number(nextPage, 4),
    ];
    // Short values lie in the table itself, where the entries have now moved.
    keep(table, new Uint8Array(table.length));
    keep(table, joined(entries));
  }
  return bare;
}

export function dissectTiff(file: Uint8Array): Anatomy {
  const { fields } = directoryOf(file);
  const valueOf = (wanted: number) => fields.find(({ tag }) => tag === wanted)?.value;
  // Throws if the file is cut off.
  pixelsOf(file, fields);
  const isRaw =
    Boolean(valueOf(DNG_VERSION) ?? (valueOf(MAKE) && valueOf(SUB_DIRECTORIES))) ||
    isCanonRaw(file) ||
    numbersOf(fields, PHOTOMETRIC)[0] === SENSOR_MOSAIC;
  return { isRaw, icc: valueOf(ICC_PROFILE), bare: () => bareTiff(file, isRaw) };
}
