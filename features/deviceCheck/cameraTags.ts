// Tags a JPEG as a camera would, which no encoder on the phone does on request.
import type { Bytes } from '@/lib/device/fileStore';

const APP1 = 0xe1;
const APP2 = 0xe2;
const ORIENTATION_TAG = 0x0112;
const PROFILE_HEADER_BYTES = 128;

const text = (letters: string) => [...new TextEncoder().encode(letters)];
const zeros = (count: number) => Array<number>(count).fill(0);
const shorts = (...values: number[]) =>
  values.flatMap((value) => [(value >> 8) & 255, value & 255]);
const longs = (...values: number[]) => values.flatMap((value) => shorts(value >> 16, value));
const fixed = (...values: number[]) => longs(...values.map((value) => Math.round(value * 65536)));
const xyz = (...values: number[]) => [...text('XYZ '), ...zeros(4), ...fixed(...values)];

/** Puts one segment in the place of the encoder's own metadata. */
function withSegment(jpeg: Bytes, marker: number, payload: number[]): Bytes {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset);
  let start = 2;
  while (view.getUint16(start) >> 4 === 0xffe) start += 2 + view.getUint16(start + 2);
  const head = [0xff, 0xd8, 0xff, marker, ...shorts(payload.length + 2), ...payload];
  const tagged = new Uint8Array(head.length + jpeg.length - start);
  tagged.set(head);
  tagged.set(jpeg.subarray(start), head.length);
  return tagged;
}

export const withOrientation = (jpeg: Bytes, orientation: number) =>
  withSegment(jpeg, APP1, [
    // A big-endian TIFF header, then a directory with one entry that holds one short.
    ...text('Exif\0\0MM\0*'),
    ...longs(8),
    ...shorts(1, ORIENTATION_TAG, 3, 0, 1, orientation, 0),
    ...longs(0),
  ]);

const label = (words: string) => [
  ...text('mluc'),
  ...longs(0, 1, 12),
  ...text('enUS'),
  ...longs(2 * words.length, 28),
  ...shorts(...text(words)),
];

const D50 = [0.9642, 1, 0.8249];
const SRGB_CURVE = [
  ...text('para'),
  ...shorts(0, 0, 3, 0),
  ...fixed(2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045),
];
const DISPLAY_P3_TAGS = Object.entries({
  desc: label('Display P3'),
  cprt: label('None'),
  wtpt: xyz(...D50),
  rXYZ: xyz(0.51512, 0.2412, -0.00105),
  gXYZ: xyz(0.29198, 0.69225, 0.04189),
  bXYZ: xyz(0.1571, 0.06657, 0.78407),
  rTRC: SRGB_CURVE,
  gTRC: SRGB_CURVE,
  bTRC: SRGB_CURVE,
});

/** An ICC profile of version 4: a header, a table of tags, and their values. */
function displayP3Profile() {
  let size = PROFILE_HEADER_BYTES + 4 + 12 * DISPLAY_P3_TAGS.length;
  const table = longs(DISPLAY_P3_TAGS.length);
  for (const [name, value] of DISPLAY_P3_TAGS) {
    table.push(...text(name), ...longs(size, value.length));
    size += value.length;
  }
  return [
    ...longs(size, 0, 0x04000000),
    ...text('mntrRGB XYZ '),
    ...zeros(12),
    ...text('acsp'),
    ...zeros(28),
    ...fixed(...D50),
    ...zeros(48),
    ...table,
    ...DISPLAY_P3_TAGS.flatMap(([, value]) => value),
  ];
}

export const withDisplayP3 = (jpeg: Bytes) =>
  withSegment(jpeg, APP2, [...text('ICC_PROFILE\0'), 1, 1, ...displayP3Profile()]);
