import fc from 'fast-check';

import { flatPicture } from '@/testing/pictures';

import { traitsOf } from '../decoderTraits';
import { planDecoding } from '../decodingPlan';

const planFor = (os, photo, wanted, megabytes = 25) =>
  planDecoding({
    os,
    wanted,
    fileCopies: 1,
    photo: { type: 'jpg', bytes: { length: megabytes * 1e6 }, ...photo },
  });

const HUGE = { width: 16_320, height: 12_240 };
const PANORAMA = { width: 16_382, height: 3628 };

test.each([
  ['android', HUGE, 2160, [2160, 2160]],
  ['android', HUGE, 21_600, [8160, 8160]],
  ['android', { ...HUGE, type: 'png' }, 2160, [8160, 2160]],
  ['android', PANORAMA, 5400, [5400, 5400]],
  ['android', PANORAMA, 12_960, [16_382, 16_382]],
  ['android', PANORAMA, 21_600, [16_382, 16_382]],
  ['android', { width: 8160, height: 6120, type: 'heic' }, 2160, [4080, 2160]],
  ['android', { ...HUGE, type: 'heic' }, 2160, undefined],
  ['ios', { ...PANORAMA, type: 'heic' }, 10_800, [10_800, 10_800]],
  ['ios', { width: 21_600, height: 1350, type: 'png' }, 21_600, [21_600, 21_600]],
  ['ios', { ...HUGE, type: 'gif' }, 2160, undefined],
])('on %s, %j wanted at %i px is decoded and kept at %j', (os, photo, wanted, edges) => {
  const plan = planFor(os, photo, wanted);
  expect(plan && [plan.decoded, plan.kept]).toEqual(edges);
});

test('Android decodes any baseline JPEG within the limits in under 400 MB', () => {
  const between = (min, max) => fc.noBias(fc.integer({ min, max }));
  const sizes = [between(100, 20_000), between(100, 12_500), between(500, 40_000), between(1, 200)];
  const property = fc.property(...sizes, (width, height, wanted, megabytes) => {
    const { decoded, kept } = planFor('android', { width, height }, wanted, megabytes);
    const scale = decoded / Math.max(width, height);
    const [across, down] = [width, height].map((side) => Math.round(side * scale));
    let sample = 1;
    while (width >= 2 * sample * across && height >= 2 * sample * down) sample *= 2;
    const bitmaps = new Set([
      Math.ceil(width / sample) * Math.ceil(height / sample),
      across * down,
    ]);
    expect([...bitmaps].reduce((sum, pixels) => sum + pixels * 4e-6, megabytes)).toBeLessThan(400);
    expect(kept).toBeLessThan(2 * wanted);
    expect(kept).toBeGreaterThanOrEqual(Math.min(wanted, 2160, Math.max(width, height)));
  });
  fc.assert(property, { seed: 400, numRuns: 300 });
});

test('files that a decoder must hold whole are told from those that it need not', async () => {
  const picture = () => flatPicture('teal', 16, 16).withIccProfile('p3');
  const workingBytesOf = async (type, file) =>
    traitsOf({ type, bytes: await file.toBuffer() }, 'android').workingBytes;
  expect([
    await workingBytesOf('jpg', picture().jpeg()),
    await workingBytesOf('jpg', picture().jpeg({ progressive: true })),
    await workingBytesOf('jpg', picture().jpeg({ progressive: true, chromaSubsampling: '4:4:4' })),
    await workingBytesOf('png', picture().png()),
    await workingBytesOf('png', picture().toColourspace('rgb16').png({ progressive: true })),
    await workingBytesOf('webp', picture().webp({ lossless: true })),
  ]).toEqual([0, 3, 6, 0, 8, 4]);
});
