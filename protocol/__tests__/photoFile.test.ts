import fc from 'fast-check';
import sharp from 'sharp';

import { withSamsungTrailer } from '@/testing/photoFiles';
import { patternPicture } from '@/testing/pictures';

import { dissect, withoutPrivateData } from '../photoFile';
import { CutOffError } from '../photoFile/anatomy';

const SECRET = 'Secretville';
const bare = (file) => Buffer.from(withoutPrivateData(file));
const shown = (file) => sharp(file, { autoOrient: true }).raw().toBuffer();
const concat = (...pieces) => Buffer.concat(pieces.map((piece) => Buffer.from(piece, 'latin1')));

const tagged = (format, options) =>
  patternPicture(70, 50)
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .withExifMerge({ IFD0: { Make: SECRET }, IFD3: { GPSMapDatum: SECRET } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`)
    .toFormat(format, options)
    .toBuffer();

async function commentedGif() {
  const gif = await patternPicture(70, 50).gif().toBuffer();
  return concat(gif.subarray(0, -1), [0x21, 0xfe, SECRET.length], SECRET, '\0;');
}

const FILES = {
  jpeg: () => tagged('jpeg'),
  progressive: () => tagged('jpeg', { progressive: true }),
  png: () => tagged('png'),
  webp: () => tagged('webp'),
  avif: () => tagged('avif', { effort: 0 }),
  tiff: () => tagged('tiff', { compression: 'lzw' }),
  gif: commentedGif,
};

test.each(Object.keys(FILES))(
  'a %s file loses what is private, and looks the same',
  async (kind) => {
    const photo = await FILES[kind]();
    expect(photo.includes(SECRET)).toBe(true);
    const cleaned = bare(concat(photo, `\0\0\0\x18ftypmp42${SECRET}`));
    expect(cleaned.includes(SECRET)).toBe(false);
    expect((await sharp(cleaned).metadata()).xmp).toBeUndefined();
    expect((await shown(cleaned)).equals(await shown(photo))).toBe(true);
    expect(bare(cleaned).equals(cleaned)).toBe(true);
    expect(() => dissect(photo.subarray(0, photo.length * 0.7))).toThrow(CutOffError);
  },
);

test('a raw file loses its location, and keeps what developing it needs', () => {
  const directory = (...fields) =>
    concat(
      [fields.length, 0],
      ...fields.map(
        ([tag, type, ...rest]) =>
          new Uint8Array(Uint32Array.of(tag + (type << 16), ...rest).buffer),
      ),
      '\0\0\0\0',
    );
  const raw = concat(
    'II*\0\x08\0\0\0',
    directory([271, 2, 8, 68], [34853, 4, 1, 50], [50706, 1, 4, 0x0401]),
    directory([18, 2, SECRET.length, 76]),
    `Pinhole\0${SECRET}`,
  );
  expect([bare(raw).includes('Pinhole'), bare(raw).includes(SECRET)]).toEqual([true, false]);
  expect(dissect(bare(raw)).isRaw).toBe(true);
});

/** One 8 px square four times over, with restart markers between. */
async function restartingJpeg() {
  const square = await patternPicture(8, 8).jpeg({ chromaSubsampling: '4:4:4' }).toBuffer();
  square.writeUInt16BE(32, square.indexOf('ffc0', 'hex') + 7);
  const scan = square.indexOf('ffda', 'hex');
  const more = [0xd0, 0xd1, 0xd2].flatMap((marker) => [
    [0xff, marker],
    square.subarray(scan + 14, -2),
  ]);
  return concat(
    square.subarray(0, scan),
    '\xff\xdd\0\x04\0\x01',
    square.subarray(scan, -2),
    ...more,
    '\xff\xd9',
  );
}

test('a JPEG without its end marker is mended if every block is there, whatever follows', async () => {
  const photos = await Promise.all([
    patternPicture(70, 50).jpeg().toBuffer(),
    patternPicture(33, 17).jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer(),
    patternPicture(41, 9).toColourspace('b-w').jpeg().toBuffer(),
    restartingJpeg(),
  ]);
  fc.assert(
    fc.property(fc.constantFrom(...photos), fc.uint8Array(), fc.nat(20), (photo, noise, lost) => {
      const [whole, cut] = [photo.subarray(0, -2), photo.subarray(0, -3 - lost)];
      const video = concat(noise, '\xff\xd9');
      expect(bare(withSamsungTrailer(whole, video)).equals(photo)).toBe(true);
      expect(bare(concat(whole, SECRET, photo, noise)).equals(photo)).toBe(true);
      expect(bare(whole).equals(photo)).toBe(true);
      expect(() => dissect(withSamsungTrailer(cut, video))).toThrow(CutOffError);
      expect(() => dissect(cut)).toThrow(CutOffError);
    }),
    { seed: 7 },
  );
});

test('a damaged file is cleaned or refused in words, and the given bytes never change', async () => {
  const photos = await Promise.all(Object.values(FILES).map((make) => make()));
  const damage = fc.array(fc.tuple(fc.integer({ min: -400, max: 400 }), fc.nat(255)));
  fc.assert(
    fc.property(fc.constantFrom(...photos), damage, (photo, changes) => {
      const file = Buffer.from(photo);
      for (const [at, byte] of changes) file[(at + file.length) % file.length] = byte;
      const given = Buffer.from(file);
      try {
        expect(bare(given).length).toBeLessThan(2 * file.length);
      } catch (error) {
        expect(error.message).toMatch(/^The (photo is (cut off|damaged)|file isn’t a photo)/);
      }
      expect(given.equals(file)).toBe(true);
    }),
    { seed: 7, numRuns: 500 },
  );
});
