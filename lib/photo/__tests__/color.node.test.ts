import sharp from 'sharp';

import { P3_HEIC, PQ_HEIC, withColorCodes } from '@/testing/photoFiles';
import { flatPicture, patternPicture } from '@/testing/pictures';

import { conversionFor } from '../color/conversion';
import { convertToSrgb } from '../color/convertToSrgb';

function converted(file, levels) {
  const rgba = Uint8Array.from(levels);
  convertToSrgb(rgba, conversionFor(file));
  return [...rgba];
}
const largestGap = (a, b) => Math.max(...a.map((level, at) => Math.abs(level - b[at])));
const coded = async (...codes) =>
  withColorCodes(await flatPicture('red', 1, 1).png().toBuffer(), ...codes);

test.each(['jpeg', 'png', 'webp', 'tiff', 'avif'])(
  'a P3 %s converts as LittleCMS does',
  async (format) => {
    const file = await patternPicture(40, 40).withIccProfile('p3').toFormat(format).toBuffer();
    const pixels = (options) => sharp(file, options).ensureAlpha(0.5).raw().toBuffer();
    const [stored, managed] = [await pixels({ ignoreIcc: true }), await pixels({})];
    expect(largestGap([...stored], managed)).toBeGreaterThan(20);
    expect(largestGap(converted(file, stored), managed)).toBeLessThanOrEqual(2);
  },
);

test('a profile with a plain gamma converts as LittleCMS does', async () => {
  const file = await patternPicture(40, 40).withIccProfile('p3').jpeg().toBuffer();
  file.write('curv\0\0\0\0\0\0\0\x01\x01\xcd', file.indexOf('para'), 'latin1');
  const pixels = (options) => sharp(file, options).ensureAlpha().raw().toBuffer();
  const found = converted(file, await pixels({ ignoreIcc: true }));
  expect(largestGap(found, await pixels({}))).toBeLessThanOrEqual(2);
});

test('sRGB, no profile and a broken profile need no conversion', async () => {
  const jpeg = (profile) => flatPicture('red', 8, 8).withIccProfile(profile).jpeg().toBuffer();
  const broken = await jpeg('p3');
  broken.fill(0x7f, broken.indexOf('acsp'), broken.indexOf('acsp') + 200);
  const plain = await flatPicture('red', 8, 8).png().toBuffer();
  for (const file of [await jpeg('srgb'), await coded(1, 13), plain, broken]) {
    expect(conversionFor(file)).toBeNull();
  }
});

test('codes for P3 and BT.2020 give sRGB’s own red back', async () => {
  expect(largestGap(converted(P3_HEIC, [234, 51, 35, 9]), [255, 0, 0, 9])).toBeLessThan(3);
  expect(largestGap(converted(await coded(9, 8), [160, 18, 4, 9]), [255, 0, 0, 9])).toBeLessThan(7);
});

test.each([
  ['PQ', 16, [0, 148, 192]],
  ['HLG', 18, [0, 191, 255]],
])('%s puts paper white at half light and 1,000 nits at full', async (_, transfer, greys) => {
  const file = await coded(9, transfer);
  const found = greys.map((level) => converted(file, [level, level, level, 255])[1]);
  expect(found).toEqual([0, 187, 255]);
});

test('a PQ HEIC is converted from all ten bits', () => {
  const rgba = new Uint8Array(4);
  // sRGB's 200, 60, 50, with white at 203 nits.
  convertToSrgb(rgba, conversionFor(PQ_HEIC, 10), Uint16Array.of(493, 349, 294, 0));
  expect(largestGap([...rgba], [146, 41, 34, 0])).toBeLessThan(2);
});
