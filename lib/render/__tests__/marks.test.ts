import { Skia } from '@shopify/react-native-skia';
import { range, sum } from 'es-toolkit';
import sharp from 'sharp';

import { files } from '@/lib/device/files';
import { paintImage } from '@/lib/device/skiaSurface';
import { saveMedia } from '@/lib/media/mediaFiles';
import { saveOriginal } from '@/lib/media/originals';
import { rgbaOf } from '@/lib/photo/rgba';
import { unreleasedImages } from '@/testing/nativeImage';
import { differenceOf } from '@/testing/painting';
import { manageColorLikeAPhone } from '@/testing/phoneColor';
import { CORNERS, quarteredPicture, transparentPng } from '@/testing/photoFiles';
import { flatPicture, patternPicture } from '@/testing/pictures';
import { plainPhoto, sampleSpreads, seamErrorOf, WORDS } from '@/testing/scenes';

import { paintSpread } from '../paintSpread';
import { passOf } from '@/lib/canvas/scene';
import { playFrame } from '../frame';
import { createPreview } from '../preview';
import { regionShown } from '../reach';

const VIEW = { x: 0, y: 0, width: 200, height: 200 };
const BOX = { x: 40, y: 60, width: 120, height: 80 };
const MIDDLE = { x: 100, y: 100 };
const turnedBy = (degrees, about = MIDDLE) => ({ turn: { degrees, about } });
const white = (fields) => ({ kind: 'fill', rect: BOX, color: '#ffffff', ...fields });
const stripOf = (marks) => ({ width: 21_600, height: 200, background: '#000000', marks });

async function stored(picture, save = saveMedia) {
  const { data, info } = await picture.png().toBuffer({ resolveWithObject: true });
  const size = { width: info.width, height: info.height };
  return save(new Uint8Array(data), save === saveMedia ? { ...size, format: 'png' } : size);
}

async function painted(spread) {
  const pictures = [];
  await paintSpread(spread, 'rgba', { carryOn: () => true, take: (rgba) => pictures.push(rgba) });
  return pictures;
}

/** A mark on black. `area` is how many white pixels its red adds up to. */
async function drawn(mark) {
  const [rgba] = await painted({ scene: stripOf([mark]), windows: [VIEW] });
  const reds = rgba.filter((_, at) => at % 4 === 0);
  const at = (x, y) => [...rgba.subarray((y * 200 + x) * 4, (y * 200 + x) * 4 + 3)];
  return { rgba, reds, at, area: sum(reds) / 255 };
}

/** Thirty photos, each turned, spread evenly along a strip of windows. */
async function collage(slides) {
  const photos = range(30).map(async (index) => {
    const x = Math.round((index * slides * 200) / 30);
    const file = await stored(flatPicture({ r: index, g: 99, b: 99 }, 240, 160));
    return plainPhoto(file, { ...BOX, x }, turnedBy(9, { x: x + 60, y: 100 }));
  });
  const windows = range(slides).map((index) => ({ ...VIEW, x: index * 200 }));
  return { scene: stripOf(await Promise.all(photos)), windows };
}

function openPreview() {
  let onFrame;
  const preview = createPreview((...frame) => onFrame(...frame));
  const show = (scene, window, isAwaited = () => true) =>
    new Promise((resolve) => {
      onFrame = (frame, pixels, isComplete) => {
        const draw = (canvas) => playFrame(canvas, frame, undefined, (each) => each(canvas));
        if (isComplete && isAwaited()) resolve(paintImage(pixels, draw).then(rgbaOf));
      };
      preview.show({ passes: [passOf(scene)], ground: scene.background, window, pixels: VIEW });
    });
  return { show, close: preview.close };
}

beforeAll(manageColorLikeAPhone);

test('joined windows are the scene drawn whole to within a level, whatever its marks', async () => {
  const photos = [
    await stored(patternPicture(150, 100)),
    await stored(patternPicture(61, 47), saveOriginal),
  ];
  const faults = [];
  for (const spread of sampleSpreads(photos, 50)) {
    const error = seamErrorOf(spread.windows, await painted(spread));
    if (!(error <= 1)) faults.push({ error, marks: JSON.stringify(spread.scene.marks) });
  }
  expect(faults).toEqual([]);
  expect(unreleasedImages.size).toBe(0);
});

test.each([
  ['an ellipse', { mask: 'ellipse' }, Math.PI * 60 * 40],
  ['an arch', { mask: 'arch' }, (Math.PI * 60 * 60) / 2 + 120 * 20],
  ['a low arch', { mask: 'arch', rect: { ...BOX, height: 40 } }, (Math.PI * 60 * 40) / 2],
  ['a turned rectangle', turnedBy(17), 120 * 80],
  ['a faint, turned ellipse', { mask: 'ellipse', opacity: 0.4, ...turnedBy(50) }, Math.PI * 960],
])('%s covers its area, as a colour and as a transparent photo', async (_, fields, area) => {
  const clear = sharp(await transparentPng());
  const photos = [await stored(clear), await stored(clear, saveOriginal)];
  const marks = photos.map((file) => plainPhoto(file, fields.rect ?? BOX, fields));
  for (const mark of [white(fields), ...marks]) {
    const picture = await drawn(mark);
    expect(Math.abs(picture.area / area - 1)).toBeLessThan(0.01);
    // A hard edge would leave two levels.
    expect(new Set(picture.reds).size).toBeGreaterThan(20);
  }
});

test('a stroke lies inside its outline, a gradient runs edge to edge, and a blur has its sigma', async () => {
  const redsAlong = ({ at }, xs, y = 100) => xs.map((x) => at(x, y)[0]);
  const near = (levels) => levels.map((level) => expect.closeTo(level, -1));
  expect(redsAlong(await drawn(white({ stroke: 6 })), [39, 40, 45, 46])).toEqual([0, 255, 255, 0]);
  expect((await drawn(white({ stroke: 0 }))).area).toBe(0);
  expect((await drawn(white({ stroke: 50 }))).area).toBe(120 * 80);
  const corners = await drawn(white({ kind: 'corners', mask: 'arch' }));
  expect([corners.at(42, 62)[0], corners.at(42, 138)[0]]).toEqual([255, 0]);

  const fading = (direction) => drawn(white({ gradient: { to: '#000000', direction } }));
  expect(redsAlong(await fading('across'), [40, 100, 159])).toEqual(near([255, 127, 0]));
  expect(redsAlong(await fading('down'), [40, 159], 80)).toEqual(near([190, 190]));
  expect(redsAlong(await drawn(white({ blur: 8.5 })), [10, 31, 48, 100])).toEqual(
    near([0, 40, 215, 255]),
  );
});

test('marks turn clockwise, straightening leaves the box in place, and text fades', async () => {
  const file = await stored(quarteredPicture());
  const turned = await drawn(plainPhoto(file, BOX, turnedBy(90)));
  expect([turned.at(130, 50), turned.at(45, 100)]).toEqual([CORNERS[0], [0, 0, 0]]);

  const { at } = await drawn(plainPhoto(file, VIEW, { clip: BOX, straighten: 20 }));
  expect([at(105, 62), at(40, 60), at(39, 60)]).toEqual([CORNERS[0], CORNERS[0], [0, 0, 0]]);

  const words = { ...WORDS, text: 'Lisboa', color: '#ffffff', at: MIDDLE };
  const [level, posed] = [
    await drawn(words),
    await drawn({ ...words, opacity: 0.5, ...turnedBy(90) }),
  ];
  expect(posed.area / level.area).toBeCloseTo(0.5, 1);
  const topOf = ({ reds }) => Math.floor(reds.findIndex((red) => red > 60) / 200);
  expect(topOf(level) - topOf(posed)).toBeGreaterThan(25);
});

test('an unscaled photo is exact while upright, masked or not, and stays sharp when turned', async () => {
  const pattern = await stored(patternPicture(120, 80));
  const source = await patternPicture(120, 80).raw().toBuffer();
  for (const fields of [{}, { opacity: 1, straighten: 0, ...turnedBy(360) }, { mask: 'arch' }]) {
    const { at } = await drawn(plainPhoto(pattern, BOX, fields));
    expect(range(120).flatMap((x) => at(40 + x, 139))).toEqual([...source.subarray(-120 * 3)]);
  }

  // Stripes four pixels apart. A linear filter would keep 82% of their contrast.
  const stripes = Buffer.from(range(200 * 200).map((at) => [128, 228, 128, 28][at % 4]));
  const file = await stored(sharp(stripes, { raw: { width: 200, height: 200, channels: 1 } }));
  const { at } = await drawn(plainPhoto(file, VIEW, turnedBy(7)));
  const squares = range(10_000).map(
    (i) => (at(50 + (i % 100), 50 + Math.floor(i / 100))[0] - 128) ** 2,
  );
  expect(Math.sqrt((2 * sum(squares)) / squares.length)).toBeGreaterThan(92);
});

test('a window asks only for the part of a turned photo that it shows', () => {
  const strip = { x: 0, y: 0, width: 21_600, height: 1350 };
  const slide = { x: 10_800, y: 0, width: 1080, height: 1350 };
  for (const fields of [turnedBy(3, { x: 10_800, y: 675 }), { straighten: 3 }]) {
    expect(regionShown(plainPhoto(null, strip, fields), slide).width).toBeLessThan(1170);
  }
  const diamond = plainPhoto(null, VIEW, turnedBy(45));
  expect(regionShown(diamond, { x: 0, y: 0, width: 20, height: 20 })).toBeNull();
});

test('30 photos take no more memory over 20 slides than over 5, and leave none behind', async () => {
  const make = Skia.Surface.Make.getMockImplementation();
  async function mostHeld(slides) {
    const images = [];
    const held = () => images.filter(({ ref }) => !ref.isDeleted());
    let most = 0;
    Skia.Surface.Make.mockImplementation((width, height) => {
      most = Math.max(most, sum(held().map((image) => image.width() * image.height())));
      const surface = make(width, height);
      const snapshot = surface.makeImageSnapshot.bind(surface);
      return Object.assign(surface, {
        makeImageSnapshot: () => images[images.push(snapshot()) - 1],
      });
    });
    await painted(await collage(slides));
    expect(held()).toHaveLength(0);
    return most;
  }
  const [few, many] = [await mostHeld(5), await mostHeld(20)];
  expect(many).toBe(few);
  expect(many).toBe(240 * 160);
  Skia.Surface.Make.mockImplementation(make);
});

test('a scrolling preview loads what is in view first, and each file once at any sizes', async () => {
  const { scene, windows } = await collage(20);
  const last = scene.marks.at(-1);
  scene.marks.unshift(plainPhoto(last.file, { x: 3900, y: 0, width: 30, height: 20 }));
  const [exported] = await painted({ scene, windows: [windows[19]] });
  const read = jest.spyOn(files, 'read');
  const preview = openPreview();

  expect(differenceOf(await preview.show(scene, windows[19]), exported).mean).toBeLessThan(0.1);
  const firstRead = read.mock.calls.slice(0, 2).map(([, name]) => name);
  expect(firstRead.sort()).toEqual(
    scene.marks
      .slice(-2)
      .map(({ file }) => `${file.sha256}.png`)
      .sort(),
  );

  await preview.show(scene, windows[19], () => read.mock.calls.length >= 30);
  for (const window of windows) await preview.show(scene, window);
  expect(read).toHaveBeenCalledTimes(30);
  preview.close();
  read.mockRestore();
});
