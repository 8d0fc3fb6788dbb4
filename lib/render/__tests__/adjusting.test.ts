import fc from 'fast-check';
import sharp from 'sharp';

import { tileWindow } from '@/lib/canvas/geometry';
import { sceneOf, spreadOf } from '@/lib/canvas/sceneOf';
import { FilterMode, MipmapMode } from '@/lib/device/skia';
import { withImage } from '@/lib/device/skiaObjects';
import { paintImage } from '@/lib/device/skiaSurface';
import { SKETCH_SIZE, THUMBNAIL_SIZE } from '@/lib/photo/codec';
import { gradeOf, gradePixels } from '@/lib/photo/grading/grade';
import { importWithOriginal, pickedFromBytes } from '@/lib/photo/importPhoto';
import { imageOf, rgbaOf } from '@/lib/photo/rgba';
import { decodeMedia } from '@/lib/photo/srgb';
import { thumbnailUri } from '@/lib/photo/thumbnails';
import { anyAdjustments, canvasOf, cropped, frameOf, SEEDED } from '@/testing/compositions';
import { differenceOf, joined, sceneryOf } from '@/testing/painting';
import { patternPicture, pixelsOf } from '@/testing/pictures';
import { loadStored } from '@/testing/storedPlan';

import { gradedImage } from '../gradedImage';
import { paintTile } from '../paintTile';
import { savedTileOf } from '../render';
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

const pixelsAt = (address) => pixelsOf(Buffer.from(address.split(',')[1], 'base64'));

async function sketchOf(composition, size = THUMBNAIL_SIZE) {
  const scene = sceneOf(composition);
  return pixelsAt(await paintTile({ scene, window: tileWindow(scene) }, size));
}

test('a plain photo’s sketch has its colours', async () => {
  const colours = ['#8fb4dd', '#c9a080', '#3b5a30'];
  const media = await stored(sceneryOf(colours, 432, 576), 'jpg');
  await thumbnailUri(media);
  const composition = canvasOf('single', [{ ...cropped(media), adjust }], { ratio: '3:4' });
  const wanted = await expected(sceneryOf(colours, 432, 576).resize(SKETCH_SIZE), adjust);
  const sketch = await sketchOf(composition, SKETCH_SIZE);
  expect(differenceOf(sketch.data, wanted).mean).toBeLessThan(2);
});

test('a tried tile is near the saved file at once, and then the same in each pixel', async () => {
  const media = await stored(sceneryOf(['#8fb4dd', '#c9a080', '#3b5a30'], 900, 1200), 'jpg');
  const look = { ratio: '3:4', background: { color: '#223355' } };
  const composition = frameOf({ ...cropped(media), adjust }, {}, look);
  const [slide] = await slidesOf(composition);
  const shrinking = withImage(decodeMedia(slide), (image) =>
    paintImage(THUMBNAIL_SIZE, (canvas) => {
      canvas.scale(THUMBNAIL_SIZE.width / image.width(), THUMBNAIL_SIZE.height / image.height());
      canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
    }),
  );
  const saved = (await withImage(shrinking, rgbaOf)).filter((_, at) => at % 4 < 3);

  expect(differenceOf((await sketchOf(composition)).data, saved).mean).toBeLessThan(2);
  const settled = await pixelsAt(await savedTileOf(composition, 0));
  expect(differenceOf(settled.data, saved).largest).toBe(0);
});
