// Files as cameras, editors and failed downloads really leave them.
import { crc32 } from 'node:zlib';

import sharp from 'sharp';

import { flatPicture, patternPicture, pixelsOf } from './pictures';

export const CORNERS = [
  [200, 40, 40],
  [40, 160, 70],
  [50, 80, 200],
  [230, 190, 60],
];

/** Four colours, in reading order: a turn, a mirror or a shift of colour all show. */
export function quarteredPicture(width = 120, height = 80) {
  const raw = { width: 2, height: 2, channels: 3 };
  return sharp(Buffer.from(CORNERS.flat()), { raw }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

/** The largest difference, in levels, between a picture's quarters and the colours they should be. */
export async function cornerError(bytes, expected = CORNERS) {
  const { at, width, height } = await pixelsOf(bytes);
  const found = [1, 3].flatMap((y) =>
    [1, 3].flatMap((x) => at((x * width) >> 2, (y * height) >> 2)),
  );
  return Math.max(...expected.flat().map((level, index) => Math.abs(level - found[index])));
}

// Each EXIF orientation is undone by another: itself, but for the two quarter turns.
const UNDONE_BY = { 6: 8, 8: 6 };
const GPS = {
  IFD0: { Make: 'Pinhole' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
};

/** A photo with a location, stored on its side or mirrored, that shows as the quartered picture. */
async function cameraPhoto(format, orientation, width, height) {
  const tagged = await quarteredPicture(width, height)
    .withMetadata({ orientation: UNDONE_BY[orientation] ?? orientation })
    .png()
    .toBuffer();
  const stored = await sharp(tagged).autoOrient().png().toBuffer();
  return sharp(stored)
    .withMetadata({ orientation })
    .withExifMerge(GPS)
    .toFormat(format, { quality: 98 })
    .toBuffer();
}

export const cameraJpeg = (orientation, width, height) =>
  cameraPhoto('jpeg', orientation, width, height);

const jpeg = (picture, options = {}) => picture.jpeg({ quality: 98, ...options }).toBuffer();
const named = (files) =>
  Promise.all(
    Object.entries(files).map(async ([name, buffer]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: await buffer,
    })),
  );

/** Every one of these shows as the quartered picture, 120 by 80. */
export const goodFiles = () =>
  named({
    ...Object.fromEntries(
      ['jpeg', 'png', 'webp'].flatMap((format) =>
        [1, 2, 3, 4, 5, 6, 7, 8].map((turn) => [`${turn}.${format}`, cameraPhoto(format, turn)]),
      ),
    ),
    '7.avif': cameraPhoto('avif', 7),
    'no end marker.jpg': cameraJpeg(6).then((photo) =>
      withSamsungTrailer(photo.subarray(0, -2), photo),
    ),
    'p3.jpg': jpeg(quarteredPicture().withIccProfile('p3')),
    'p3.png': quarteredPicture().withIccProfile('p3').png().toBuffer(),
    'PROGRESSIVE.JPEG': jpeg(quarteredPicture(), { progressive: true }),
    'no extension': jpeg(quarteredPicture()),
    '夕焼け 🌅 غروب.jpg': quarteredPicture().png().toBuffer(),
    'deep.png': quarteredPicture().toColourspace('rgb16').png().toBuffer(),
    'small.webp': quarteredPicture().webp({ lossless: true }).toBuffer(),
    'still.gif': quarteredPicture().gif().toBuffer(),
    'motion.jpg': jpeg(quarteredPicture()).then((photo) =>
      Buffer.concat([photo, Buffer.alloc(999, 7)]),
    ),
  });

export const transparentPng = () =>
  sharp({ create: { width: 60, height: 80, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer();

/** A small file whose header claims an enormous size. */
async function oversizedPng(width, height) {
  const png = await flatPicture('red', 8, 8).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

export async function cutOff(format) {
  const whole = await patternPicture(200, 200).toFormat(format).toBuffer();
  return whole.subarray(0, Math.floor(whole.length * 0.8));
}

export const badFiles = () =>
  named({
    'empty.jpg': Buffer.alloc(0),
    'half.jpg': cutOff('jpeg'),
    'notes.jpg': Buffer.from('A shopping list, not a photo.'),
    'huge.png': oversizedPng(20_000, 13_000),
  });

/** The quartered picture in Display P3, 128 by 64. It is kept encoded, as sharp can't write HEIC. */
export const P3_HEIC = Buffer.from(
  'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAVNtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAA' +
    'AAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAF3AAEAAAAAAAAAdwAAACNpaW5mAAAA' +
    'AAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAA02lwcnAAAAC0aXBjbwAAAHVodmNDAQNwAAAAAAAAAAAAHvAA/P34' +
    '+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAAAwAeoBAgQWW6kkpr' +
    'mwIAAAMAAgAAAwACECIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAIAAAABAAAAAEHBpeGkAAAAAAwgICAAAABNj' +
    'b2xybmNseAAMAA0ABoAAAAAXaXBtYQAAAAAAAAABAAEEgQKDBAAAAH9tZGF0AAAAcygBrwY48lvfn6b+0w///9EO' +
    'fQ/vf5VXwbrL6kI5H+WBz//58GYYIbF0V+LV7sXqoTTQVUb/gQTHy0BrnvlGs0A02DAm1AeFfBI49fSZqYIN7KiT' +
    'NWfylzj6u+X/+tOrHvhROf3tPv/73TEP4U2jBIvzBoE=',
  'base64',
);

const littleEndian = (...numbers) => Buffer.from(Uint32Array.from(numbers).buffer);

/** As Samsung's panoramas end: a named block, then an index of such blocks. */
export function withSamsungTrailer(photo, content) {
  const block = Buffer.concat([littleEndian(0x0a010000, 5), Buffer.from('Video'), content]);
  const index = littleEndian(106, 1, 0x0a010000, block.length, block.length, 24);
  return Buffer.concat([photo, block, Buffer.from('SEFH'), index, Buffer.from('SEFT')]);
}

/** Gives a PNG a cICP chunk, which says what its numbers mean. */
export function withColorCodes(png, primaries, transfer) {
  const chunk = Buffer.from('\0\0\0\x04cICP..\0\x01....');
  chunk.set([primaries, transfer], 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, 12)), 12);
  return Buffer.concat([png.subarray(0, 33), chunk, png.subarray(33)]);
}

/** The same in 10-bit PQ and BT.2020, with white at 203 nits. */
export const PQ_HEIC = Buffer.from(
  'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAVRtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAA' +
    'AAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAF4AAEAAAAAAAAAPgAAACNpaW5mAAAA' +
    'AAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAA1GlwcnAAAAC1aXBjbwAAAHZodmNDAQQIAAAAAAAAAAAAHvAA/P36' +
    '+gAADwMgAAEAF0ABDAH//wQIAAADAJ24AAADAAAeugJAIQABACpCAQEECAAAAwCduAAAAwAAHqAQIEE2W6kkprm4' +
    'EBAwIAAAAwAgAAADACEiAAEAB0QBwXKwIkAAAAAUaXNwZQAAAAAAAACAAAAAQAAAABBwaXhpAAAAAAMKCgoAAAAT' +
    'Y29scm5jbHgACQAQAAaAAAAAF2lwbWEAAAAAAAAAAQABBIECgwQAAABGbWRhdAAAADooAa8E+EEyadv/tI///9Lh' +
    '9l9uGqT0FPS/lGv//OMPmrwhD+yv6Mwgf/LVBCooff3h//9Eu/83AJ3/',
  'base64',
);

/** The quarters at half their light, where an HDR picture's ordinary colours land. */
export const HDR_CORNERS = [
  [146, 26, 26],
  [26, 116, 49],
  [34, 56, 146],
  [169, 139, 41],
];
