// The phones decode an original in different ways, so these run on both.
import { Image } from 'expo-image';
import sharp from 'sharp';

import { spreadOf } from '@/lib/canvas/sceneOf';
import { unreleasedImages } from '@/testing/nativeImage';
import { aliasingOf, joined, zonePlate } from '@/testing/painting';
import { manageColorLikeAPhone } from '@/testing/phoneColor';
import { cameraJpeg, cornerError, quarteredPicture } from '@/testing/photoFiles';
import { flatPicture } from '@/testing/pictures';
import { loadStored } from '@/testing/storedPlan';

import { paintSpread } from '../paintSpread';
import { sliceOf } from './fixtures';

/** Cuts the original in two at a small size, by the slides' own path: full-size ones are slow. */
async function cutSmall(slice, width, height) {
  const rect = { x: 0, y: 0, width, height };
  const mark = { ...spreadOf(slice).scene.marks.at(-1), rect, clip: rect };
  const scene = { width, height, background: '#000000', marks: [mark] };
  const windows = [0, 1].map((at) => ({ ...rect, x: (at * width) / 2, width: width / 2 }));
  const slides = [];
  await paintSpread({ scene, windows }, 'png', {
    carryOn: () => true,
    take: async (bytes) => slides.push(bytes),
  });
  return slides;
}

const asFile = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 3 } })
    .png({ compressionLevel: 0 })
    .toBuffer();

beforeAll(manageColorLikeAPhone);
beforeAll(() => loadStored([]));

test('an original on its side is decoded once, at its drawn size, and comes out upright', async () => {
  const slice = await sliceOf(cameraJpeg(6, 300, 150));
  const load = jest.spyOn(Image, 'loadAsync');
  const slides = await cutSmall(slice, 216, 108);
  expect(load.mock.calls).toEqual([[expect.any(String), { maxWidth: 216, maxHeight: 216 }]]);
  expect(await cornerError(await asFile(await joined(slides)))).toBeLessThan(5);
  expect((await sharp(slides[0]).metadata()).exif).toBeUndefined();
});

test('a PNG original at quarter size has at most 15 RMS of aliasing', async () => {
  const slides = await cutSmall(await sliceOf(zonePlate(800, 800)), 200, 200);
  expect(aliasingOf(await joined(slides), 1 / 4)).toBeLessThanOrEqual(15);
  expect(unreleasedImages.size).toBe(0);
});

test('an animation is sliced from its first frame', async () => {
  const frames = [quarteredPicture(), flatPicture('black', 120, 80)];
  const files = await Promise.all(frames.map((frame) => frame.png().toBuffer()));
  const animation = sharp(files, { join: { animated: true } }).webp({ lossless: true });
  const slides = await cutSmall(await sliceOf(await animation.toBuffer()), 96, 64);
  expect(await cornerError(await asFile(await joined(slides)))).toBeLessThan(3);
});

test('a Display P3 original keeps its colours', async () => {
  const slides = await cutSmall(await sliceOf(quarteredPicture().withIccProfile('p3')), 120, 80);
  expect(await cornerError(await asFile(await joined(slides)))).toBeLessThan(3);
});
