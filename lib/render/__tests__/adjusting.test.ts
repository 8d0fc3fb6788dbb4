import fc from 'fast-check';
import sharp from 'sharp';

import { tileWindow } from '@/lib/canvas/geometry';
import { sceneOf, spreadOf } from '@/lib/canvas/sceneOf';
import { withImage } from '@/lib/device/skiaObjects';
import { THUMBNAIL_SIZE } from '@/lib/photo/codec';
import { gradeOf, gradePixels } from '@/lib/photo/grading/grade';
import { importWithOriginal, pickedFromBytes } from '@/lib/photo/importPhoto';
import { imageOf, rgbaOf } from '@/lib/photo/rgba';
import { thumbnailUri } from '@/lib/photo/thumbnails';
import { anyAdjustments, canvasOf, cropped, frameOf, SEEDED } from '@/testing/compositions';
import { differenceOf, joined, sceneryOf } from '@/testing/painting';
import { patternPicture, pixelsOf } from '@/testing/pictures';
import { loadStored } from '@/testing/storedPlan';

import { gradedImage } from '../gradedImage';
import { paintTile } from '../paintTile';
import { slidesOf, stored } from './fixtures';

const adjust = { exposure: 20, warmth: -15, shadows: 30, preset: { name: 'film', strength: 80 } };

async function expected(picture, adjustments) {
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  gradePixels(data, gradeOf(adjustments));
  return sharp(data, { raw: info }).removeAlpha().raw().toBuffer();
}

beforeAll(() => loadStored([]));

test('the phone’s shader and the browser’s loop give the same colours', async () => {
  const size = { width: 256, height: 16 };
  const rgba = await patternPicture(size.width, size.height).ensureAlpha().raw().toBuffer();
  const image = imageOf({ ...size, rgba: new Uint8Array(rgba) });
  await fc.assert(
    fc.asyncProperty(anyAdjustments, async (adjustments) => {
      const grade = gradeOf(adjustments);
      const looped = new Uint8Array(rgba);
      gradePixels(looped, grade);
      const shaded = await withImage(gradedImage(image, grade), rgbaOf);
      expect(differenceOf(shaded, looped).largest).toBeLessThanOrEqual(1);
    }),
    { ...SEEDED, numRuns: 25 },
  );
  image.dispose();
});

test('an adjusted panorama joins, and one with nothing set is painted as if unadjusted', async () => {
  const file = await patternPicture(2160, 1080).png({ compressionLevel: 1 }).toBuffer();
  const { media, original } = await importWithOriginal(
    pickedFromBytes('wide', new Uint8Array(file)),
  );
  const slice = (adjustments) =>
    canvasOf('slice', [{ ...cropped(media, {}, original), adjust: adjustments }], { ratio: '1:1' });

  const strip = await joined(await slidesOf(slice(adjust)));
  const whole = await expected(patternPicture(2160, 1080), adjust);
  expect(differenceOf(strip.data, whole).largest).toBeLessThanOrEqual(1);

  const idle = { contrast: 0, preset: { name: 'ink', strength: 0 } };
  expect(spreadOf(slice(idle))).toEqual(spreadOf(slice(undefined)));
});

test.each([
  ['a plain photo', (photo) => canvasOf('single', [photo], { ratio: '3:4' })],
  ['a framed one', (photo) => frameOf(photo, {}, { background: { color: '#223355' } })],
])('the tile that is tried for %s agrees with the saved file', async (_, compose) => {
  const media = await stored(sceneryOf(['#8fb4dd', '#c9a080', '#3b5a30'], 900, 1200), 'jpg');
  await thumbnailUri(media);
  const composition = compose({ ...cropped(media), adjust });
  const scene = sceneOf(composition);
  const tried = await paintTile({ scene, window: tileWindow(scene) }, THUMBNAIL_SIZE);
  const [slide] = await slidesOf(composition);
  const saved = await sharp(slide).resize(THUMBNAIL_SIZE).removeAlpha().raw().toBuffer();
  expect(
    differenceOf((await pixelsOf(Buffer.from(tried.split(',')[1], 'base64'))).data, saved).mean,
  ).toBeLessThan(2);
});
