import sharp from 'sharp';

import { files } from '@/lib/device/files';
import { photoMark } from '@/lib/canvas/crop';
import { passOf } from '@/lib/canvas/scene';
import { canvasOf, cropped, frameOf, textAt } from '@/testing/compositions';
import { fileNameOf, readMedia } from '@/lib/media/mediaFiles';
import { aliasingOf, differenceOf, zonePlate } from '@/testing/painting';
import { cornerError, CORNERS, quarteredPicture } from '@/testing/photoFiles';
import { flatPicture, patternPicture, pixelsOf } from '@/testing/pictures';
import { loadStored } from '@/testing/storedPlan';

import { paintImage } from '@/lib/device/skiaSurface';
import { createPreview } from '../preview';
import { renderPart, renderScene, slideFile } from '../render';
import { playFrame } from '../frame';
import { sceneOf } from '@/lib/canvas/sceneOf';
import { boundsOf, exported, stored } from './fixtures';

const BLURRED = { background: { color: '#ffffff', isBlurred: true } };
const exactly = (color) => (red, green, blue) =>
  red === color[0] && green === color[1] && blue === color[2];
const flat = ([r, g, b], width, height) => stored(flatPicture({ r, g, b }, width, height));

beforeAll(() => loadStored([]));

test('check 5: 2×2 grid post', async () => {
  const photos = await Promise.all(CORNERS.map((color, index) => flat(color, 900 + index, 2000)));
  const { slides } = await renderPart(
    canvasOf(
      '4',
      photos.map((media) => cropped(media)),
    ),
  );
  expect(slides).toEqual([expect.objectContaining({ format: 'png', width: 1080, height: 1350 })]);

  const pixels = await pixelsOf(await readMedia(slides[0]));
  const cell = { width: 525, height: 660, count: 525 * 660 };
  expect(CORNERS.map((color) => boundsOf(pixels, exactly(color)))).toEqual([
    { x: 10, y: 10, ...cell },
    { x: 545, y: 10, ...cell },
    { x: 10, y: 680, ...cell },
    { x: 545, y: 680, ...cell },
  ]);
  expect(boundsOf(pixels, exactly([255, 255, 255])).count).toBe(1080 * 1350 - 4 * cell.count);
});

test('corners take the border colour, and the background shows only where no photo covers', async () => {
  const red = await flat([255, 0, 0], 400, 200);
  const style = {
    gutters: { borderPx: 10, radiusPx: 30, borderColor: '#0000ff' },
    background: { color: '#00ff00' },
  };
  const { at } = await exported(
    canvasOf('3', [cropped(red), cropped(red, { fit: 'fit' }), null], style),
  );
  expect([
    at(12, 12),
    at(180, 12),
    at(540, 12),
    at(540, 675),
    at(900, 675),
    at(1068, 1338),
  ]).toEqual([
    [0, 0, 255],
    [255, 0, 0],
    [0, 255, 0],
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
  ]);
  const greenOnTheCurve = Array.from(
    { length: 900 },
    (_, i) => at(10 + (i % 30), 10 + ((i / 30) | 0))[1],
  );
  expect(Math.max(...greenOnTheCurve)).toBe(0);
});

test('a photo is turned clockwise and then mirrored', async () => {
  const media = await stored(quarteredPicture());
  const box = { x: 0, y: 0, width: 60, height: 60 };
  let [a, b, c, d] = CORNERS;
  for (const quarterTurns of [0, 1, 2, 3]) {
    for (const flipped of [false, true]) {
      const marks = [photoMark(cropped(media, { quarterTurns, flipped }), box)];
      const file = await renderScene({ ...box, background: '#000000', marks }, 'png');
      expect(await cornerError(file, flipped ? [b, a, d, c] : [a, b, c, d])).toBe(0);
    }
    [a, b, c, d] = [c, a, d, b];
  }
});

test('a frame pads and rounds its photo, on a blur that reaches the edges at full strength', async () => {
  const media = await stored(quarteredPicture(880, 440));
  const plain = await exported(frameOf(cropped(media), { footPx: 200, radiusPx: 30 }));
  const photo = boundsOf(plain, (red, green, blue) => red + green + blue < 700);
  expect(photo).toMatchObject({ x: 100, y: 220, width: 880, height: 440 });
  expect(plain.at(102, 222)).toEqual([255, 255, 255]);

  const { at } = await exported(frameOf(cropped(media), {}, BLURRED));
  expect(
    differenceOf(
      [...at(0, 0), ...at(1079, 1079)],
      [0, 3].flatMap((i) => CORNERS[i]),
    ).largest,
  ).toBeLessThan(3);
  const halfway = CORNERS[0].map((level, channel) => (level + CORNERS[1][channel]) / 2);
  expect(differenceOf(at(540, 50), halfway).largest).toBeLessThan(6);
});

test('a zone plate at quarter size has at most 15 RMS of aliasing', async () => {
  const box = { x: 0, y: 0, width: 400, height: 400 };
  const marks = [photoMark(cropped(await stored(zonePlate(1600, 1600))), box)];
  const file = await renderScene({ ...box, background: '#000000', marks }, 'png');
  expect(aliasingOf(await pixelsOf(file), 1 / 4)).toBeLessThanOrEqual(15);
});

test('a slide’s file is 1080 px wide, and one that already is stays byte for byte', async () => {
  const describe = async (media, format) => {
    const found = await sharp((await slideFile(media, format)).bytes).metadata();
    return `${found.format} ${found.width}x${found.height}`;
  };
  expect(await describe(await stored(flatPicture('red', 2160, 1440), 'jpg'))).toBe('png 1080x720');
  expect(await describe(await stored(flatPicture('red', 2160, 400)), 'jpg')).toBe('jpeg 1080x566');
  const slide = await stored(patternPicture(1080, 600));
  expect(differenceOf((await slideFile(slide)).bytes, await readMedia(slide)).largest).toBe(0);
});

test('a missing or damaged photo fails the save, and never becomes a blank', async () => {
  const [kept, lost] = [await flat([1, 2, 3], 50, 50), await flat([4, 5, 6], 50, 50)];
  const grid = canvasOf('2h', [cropped(kept), cropped(lost)]);
  await files.write('media', fileNameOf(lost), new Uint8Array(64));
  await expect(renderPart(grid)).rejects.toThrow('is damaged');
  await files.remove('media', [fileNameOf(lost)]);
  await expect(renderPart(grid)).rejects.toThrow('is missing');
  await expect(slideFile(lost)).rejects.toThrow('is missing');
});

test('the preview is the export drawn small, and pans without decoding again', async () => {
  const media = await stored(quarteredPicture(1200, 800));
  const style = { font: 'serif', bold: true, sizePt: 120, color: '#ffffff', x: 324, y: 756 };
  const fields = { ...BLURRED, texts: [textAt('Lisboa', style)] };
  const framed = (crop) =>
    frameOf(cropped(media, { quarterTurns: 1, fit: 'fill', ...crop }), { radiusPx: 30 }, fields);
  const frame = framed({});
  let onFrame;
  const preview = createPreview((drawn, pixels, isComplete) => {
    const play = (canvas) => playFrame(canvas, drawn, undefined, (draw) => draw(canvas));
    if (isComplete) onFrame(paintImage(pixels, play));
  });
  async function show(composition) {
    const window = { x: 0, y: 0, width: 1080, height: 1080 };
    const passes = [passOf(sceneOf(composition))];
    preview.show({ passes, ground: '#000000', window, pixels: { width: 270, height: 270 } });
    return pixelsOf((await new Promise((resolve) => (onFrame = resolve))).encodeToBytes());
  }

  const { data, width, height } = await exported(frame);
  const small = sharp(data, { raw: { width, height, channels: 3 } }).resize(270);
  const shown = await show(frame);
  expect(differenceOf(shown.data, await small.raw().toBuffer()).mean).toBeLessThan(1.5);

  const read = jest.spyOn(files, 'read');
  const panned = await show(framed({ y: 0 }));
  expect(differenceOf(panned.data, shown.data).mean).toBeGreaterThan(5);
  expect(read).not.toHaveBeenCalled();
  preview.close();
});
