import sharp from 'sharp';

import { files } from '@/lib/device/files';
import { unreleasedImages } from '@/testing/nativeImage';
import { differenceOf, joined } from '@/testing/painting';
import { manageColorLikeAPhone } from '@/testing/phoneColor';
import { quarteredPicture, transparentPng } from '@/testing/photoFiles';
import { flatPicture, patternPicture, pixelsOf } from '@/testing/pictures';
import { loadStored } from '@/testing/storedPlan';

import { renderPart, renderScene } from '../render';
import { spreadOf } from '@/lib/canvas/sceneOf';
import { seamSample, withQuietSeams } from '@/lib/canvas/seams';
import { withFit } from '@/lib/canvas/edits';
import { blankSlideCount, slicedPhotoOf } from '@/lib/canvas/sharpness';
import { boundsOf, sliceOf, slidesOf } from './fixtures';

beforeAll(manageColorLikeAPhone);
beforeAll(() => loadStored([]));

test('check 3: carousel slicing', async () => {
  const slides = await slidesOf(await sliceOf(patternPicture(3240, 1350), { ratio: '4:5' }));
  expect(slides).toHaveLength(3);
  for (const slide of slides) {
    expect(await sharp(slide).metadata()).toMatchObject({
      format: 'png',
      width: 1080,
      height: 1350,
    });
  }
  const source = await patternPicture(3240, 1350).raw().toBuffer();
  expect(differenceOf((await joined(slides)).data, source).largest).toBe(0);
  expect(unreleasedImages.size).toBe(0);
});

test('the slices of an enlarged, panned and turned photo are one strip, to within a level', async () => {
  const photo = { zoom: 1.37, x: 0.31, y: 0.83, quarterTurns: 1, flipped: true };
  const slice = await sliceOf(patternPicture(701, 1103), { columns: 2, photo });
  const strip = await pixelsOf(await renderScene(spreadOf(slice).scene, 'png'));
  const { largest } = differenceOf((await joined(await slidesOf(slice))).data, strip.data);
  expect(largest).toBeLessThanOrEqual(1);
});

test('a slide that can’t be stored fails the save, and takes the others with it', async () => {
  const slice = await sliceOf(quarteredPicture(20, 400), { columns: 3, photo: { fit: 'fit' } });
  const before = await files.list('media');
  const { write } = files;
  const writing = jest.spyOn(files, 'write');
  writing.mockImplementationOnce(write).mockRejectedValueOnce(new Error('The disk is full'));
  await expect(renderPart(slice)).rejects.toThrow('The disk is full');
  writing.mockRestore();
  expect(await files.list('media')).toEqual(before);
  expect(unreleasedImages.size).toBe(0);
});

test('Fit and the whole-photo slide keep a small, tall, transparent photo whole and white', async () => {
  const fields = { photo: { fit: 'fit' }, background: { color: '#000000' } };
  const slice = await sliceOf(transparentPng(), fields);
  const [slices, [whole]] = [await slidesOf(slice), await slidesOf({ ...slice, layout: 'whole' })];
  const isWhite = (red) => red > 250;
  const size = { y: 0, width: 810, height: 1080, count: 810 * 1080 };
  expect(boundsOf(await pixelsOf(whole), isWhite)).toEqual({ x: 135, ...size });
  expect(boundsOf(await joined(slices), isWhite)).toEqual({ x: 675, ...size });
});

test('progress only rises, and cancelling or a missing original leaves no slide behind', async () => {
  const slice = await sliceOf(quarteredPicture(4320, 1080).flop());
  const before = await files.list('media');
  const controller = new AbortController();
  const progress = [];
  function onProgress(fraction) {
    progress.push(fraction);
    if (fraction >= 0.5) controller.abort();
  }
  await expect(renderPart(slice, { signal: controller.signal, onProgress })).rejects.toThrow(
    'cancelled',
  );
  expect(progress).toEqual([...progress].sort());
  expect(progress.at(-1)).toBeLessThan(0.8);
  expect(unreleasedImages.size).toBe(0);

  await files.remove('originals', [slice.layers[0].photo.original.sha256]);
  await expect(renderPart(slice)).rejects.toThrow('is missing');
  expect(await files.list('media')).toEqual(before);
});

test('nudging moves a seam off a plain subject, within the free play, and then rests', async () => {
  const subject = await flatPicture('#c22', 60, 100).png().toBuffer();
  const scenery = flatPicture('#8ac', 780, 300).composite([{ input: subject, left: 365, top: 99 }]);
  const nudged = async (slice) =>
    withQuietSeams(
      slice,
      slicedPhotoOf(slice),
      await renderScene(seamSample(slicedPhotoOf(slice)), 'rgba'),
    );

  const slice = await nudged(await sliceOf(scenery, { columns: 2 }));
  const seamInPhoto = 180 * slice.layers[0].photo.crop.x + 300;
  expect(seamInPhoto).toBeLessThan(365 - 5);
  expect(seamInPhoto).toBeGreaterThan(365 - 30);
  expect((await nudged(slice)).layers[0].photo.crop.x).toBeCloseTo(slice.layers[0].photo.crop.x, 1);
});

test('nudging a fitted photo looks at the photo alone, and blanks no slide', async () => {
  const slice = withFit('fit')(await sliceOf(patternPicture(300, 300), { columns: 2 }));
  const sliced = slicedPhotoOf(slice);
  const sample = seamSample(sliced);
  expect(sample.width).toBeCloseTo(sample.height, -1);
  expect(blankSlideCount(withQuietSeams(slice, sliced, await renderScene(sample, 'rgba')))).toBe(0);
});
