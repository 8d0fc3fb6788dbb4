import { crc32 } from 'node:zlib';

import { Skia } from '@shopify/react-native-skia';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { runJob } from '@/components/JobDialog';
import { importInOrder } from '@/features/photos/importInOrder';
import { files } from '@/lib/device/files';
import { offThread } from '@/lib/device/skiaThread';
import { bitmapMemory, unreleasedImages } from '@/testing/nativeImage';
import { differenceOf } from '@/testing/painting';
import { manageColorLikeAPhone } from '@/testing/phoneColor';
import { quarteredPicture } from '@/testing/photoFiles';
import { patternPicture } from '@/testing/pictures';

import { conversionFor } from '../color/conversion';
import { convertToSrgb } from '../color/convertToSrgb';
import { makeRoom } from '../decoderRoom';
import { MEMORY_BUDGET } from '../decodingPlan';
import { importPhoto, importWithOriginal, pickedFromBytes } from '../importPhoto';
import { openPhoto } from '../photoPixels';
import { rgbaOf } from '../rgba';
import { decodeSrgb } from '../srgb';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const picked = async (picture) =>
  pickedFromBytes('a.jpg', new Uint8Array(await picture.jpeg().toBuffer()));
const CORNER = { x: 0, y: 0, width: 20, height: 20 };

beforeAll(manageColorLikeAPhone);
afterEach(() => (bitmapMemory.limit = Infinity));

test('a photo that there is no memory for is not called damaged, on import or when it is cut', async () => {
  for (const picture of [quarteredPicture(2400, 200), quarteredPicture(600, 400)]) {
    bitmapMemory.limit = Infinity;
    const { original } = await importWithOriginal(await picked(picture));
    bitmapMemory.limit = 100_000;
    await expect(importPhoto(await picked(picture))).rejects.toThrow(/^“a.jpg” .* lack of memory/);
    const source = await openPhoto(original, original);
    await expect(source.patch(CORNER)).rejects.toThrow(/^A photo .* lack of memory/);
  }
  expect(unreleasedImages.size).toBe(0);
});

test('an original gives way to a photo that needs its room, and comes back the same', async () => {
  const { original } = await importWithOriginal(await picked(patternPicture(300, 200)));
  const source = await openPhoto(original, { width: 210, height: 140 });
  const before = rgbaOf((await source.patch(CORNER)).image);
  makeRoom(MEMORY_BUDGET / 2);
  expect(unreleasedImages.size).toBe(1);
  makeRoom(MEMORY_BUDGET);
  expect(unreleasedImages.size).toBe(0);
  expect(differenceOf(rgbaOf((await source.patch(CORNER)).image), before).largest).toBe(0);
  source.close();
  expect(unreleasedImages.size).toBe(0);
});

test('a picture that Skia fails to decode without a word is never stored blank', async () => {
  const before = await files.list('media');
  const drawing = jest.spyOn(JsiSkCanvas.prototype, 'drawImageRect').mockImplementation(() => {});
  for (const picture of [quarteredPicture(), quarteredPicture().withIccProfile('p3')]) {
    await expect(importPhoto(await picked(picture))).rejects.toThrow('lack of memory');
  }
  drawing.mockRestore();
  expect(await files.list('media')).toEqual(before);
});

test('wide and HDR colours are converted as in the browser, at any size, without the GPU', async () => {
  const quickly = { compressionLevel: 0 };
  const withChunk = (png, chunk) =>
    new Uint8Array(Buffer.concat([png.subarray(0, 33), chunk, png.subarray(33)]));
  const tagged = await quarteredPicture().withIccProfile('p3').png().toBuffer();
  const at = tagged.indexOf('iCCP') - 4;
  const p3 = tagged.subarray(at, at + 12 + tagged.readUInt32BE(at));
  const hlg = Buffer.from('\0\0\0\x04cICP\x09\x12\0\x01\0\0\0\0');
  hlg.writeUInt32BE(crc32(hlg.subarray(4, 12)), 12);

  for (const [chunk, width, height] of [
    [p3, 2160, 2000],
    [hlg, 60, 40],
  ]) {
    const file = withChunk(await patternPicture(width, height).png(quickly).toBuffer(), chunk);
    const expected = await patternPicture(width, height).ensureAlpha().raw().toBuffer();
    convertToSrgb(expected, conversionFor(file));
    expect(differenceOf(rgbaOf(await decodeSrgb(file)), expected).largest).toBeLessThanOrEqual(1);
  }
  expect(Skia.Surface.MakeOffscreen).not.toHaveBeenCalled();
});

test('the drawing thread refuses a worklet that calls a plain function, as a phone does', async () => {
  const plain = () => 1;
  function worklet() {
    'worklet';
    return plain();
  }
  await expect(offThread(worklet)).rejects.toThrow('Remote Function');
});

test('a file too large to read at once is read whole in pieces', async () => {
  const bytes = Buffer.alloc(9e6, 'not a round number');
  await files.write('originals', 'large', bytes);
  expect(bytes.equals(await files.read('originals', 'large'))).toBe(true);
});

test('the screen stays awake through a job and an import, which go on if it is refused', async () => {
  const held = () =>
    activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length;
  expect(await runJob('Saving', async () => held())).toBe(1);
  const importing = importInOrder(
    [await picked(quarteredPicture())],
    importPhoto,
    new AbortController().signal,
    jest.fn(),
  );
  expect(held()).toBe(1);
  await importing;
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);

  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('NotAllowedError'));
  expect(await runJob('Saving', async () => 'saved')).toBe('saved');
});
