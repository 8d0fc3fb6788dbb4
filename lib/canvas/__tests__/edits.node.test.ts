import fc from 'fast-check';

import {
  draftOf,
  inEveryPart,
  inPart,
  onOneCanvas,
  onOwnSlides,
  partsOfPosts,
  withWholePhotoSlide,
} from '@/lib/plan/draft';
import { splitParts } from '@/lib/plan/carouselEdits';
import {
  anyPhoto,
  anyRatio,
  canvasOf,
  cropped,
  frameOf,
  SEEDED,
  sized,
  textAt,
} from '@/testing/compositions';

import { bestGrid, GRID_LAYOUTS } from '../bestGrid';
import { mirrored, placePhoto, turned, withCrop, zoomedAbout } from '../crop';
import { croppedTo, holdingArrangement, inCell, turnedInCell, withFit, withLayout } from '../edits';
import { FRAME_PRESETS, withFramePreset } from '../framePresets';
import { areaOf, overlapOf } from '../geometry';
import { photosOf, textLayersOf } from '../layers';
import { LAYOUTS } from '../layouts';
import { styleOf, withStyle } from '../look';
import { captionLine, cellsOf, sizeOf, slideCountOf, waitingLayersOf } from '../placement';
import { withSlideInserted, withSlideRemoved } from '../regroup';
import { sceneOf } from '../sceneOf';

const anyLayout = fc.constantFrom(...LAYOUTS.keys());
const ORIGINAL = { sha256: 'b'.repeat(64), width: 8000, height: 6000 };
const anyPicture = fc
  .tuple(
    anyLayout,
    anyRatio,
    fc.array(anyPhoto, { minLength: 1, maxLength: 11 }),
    fc.integer({ min: 0, max: 3 }),
  )
  .map(([layout, ratio, photos, count]) => {
    const texts = Array.from({ length: count }, (_, at) =>
      textAt(`Text ${at}`, { x: 300 + 900 * at }),
    );
    const withOriginals = photos.map((photo, at) => ({
      ...photo,
      original: at % 2 ? ORIGINAL : undefined,
      adjust: { warmth: at },
    }));
    return withLayout(
      { ...canvasOf('single', withOriginals, { ratio, texts, columns: 4 }) },
      layout,
    );
  });

test('any run of layout changes and back loses no photo, crop, original or text, and draws the same', () => {
  fc.assert(
    fc.property(anyPicture, fc.array(anyLayout, { maxLength: 6 }), (picture, layouts) => {
      const back = [...layouts, picture.layout].reduce(withLayout, picture);
      expect(photosOf(back)).toEqual(photosOf(picture));
      expect(textLayersOf(back)).toEqual(textLayersOf(picture));
      if (picture.layout !== 'free') expect(sceneOf(back)).toEqual(sceneOf(picture));
    }),
    SEEDED,
  );
});

test('nor does any run of changes between one canvas and a slide for each photo', () => {
  const anyStep = fc.oneof(
    fc.constantFrom(onOneCanvas, onOwnSlides),
    anyLayout.map((layout) => inEveryPart((each) => withLayout(each, layout))),
  );
  const contents = ({ parts }) => ({
    photos: parts.flatMap(({ composition }) => photosOf(composition)),
    texts: parts
      .flatMap(({ composition }) => textLayersOf(composition).map(({ text }) => text))
      .sort(),
  });
  fc.assert(
    fc.property(anyPicture, fc.array(anyStep, { maxLength: 6 }), (composition, steps) => {
      const draft = draftOf([{ composition }]);
      expect(contents(steps.reduce((all, step) => step(all), draft))).toEqual(contents(draft));
    }),
    { ...SEEDED, numRuns: 150 },
  );
});

test('a frame, a preset and Fill when it is on all leave a crop alone', () => {
  const plain = canvasOf('single', [cropped(sized(2000, 1000))]);
  const [cell] = cellsOf(plain);
  const picture = inCell(cell, (photo) => zoomedAbout(photo, cell.box, 2, { x: 100, y: 100 }))(
    plain,
  );
  const later = [
    ...FRAME_PRESETS.map((preset) => withFramePreset(picture, preset)),
    withFit('fill')(picture),
  ];
  for (const each of later) expect(cellsOf(each)[0].photo).toEqual(photosOf(picture)[0]);
});

test('turning a panorama twice keeps its slide count, and its whole-photo slide turns with it', () => {
  for (const columns of [undefined, 7]) {
    const slice = canvasOf('slice', [cropped(sized(6000, 1500))], { columns });
    const bare = draftOf([{ composition: slice }]);
    const turn = inPart('0', turnedInCell(cellsOf(slice)[0]));
    const { parts } = turn(turn(withWholePhotoSlide(bare, bare.parts[0], 'last')));
    expect(parts.map(({ composition }) => slideCountOf(composition))).toEqual([columns ?? 5, 1]);
    expect(photosOf(parts[1].composition)[0].crop.quarterTurns).toBe(2);
  }
});

test('a whole-photo slide keeps its own turn while its panorama is panned', () => {
  const slice = canvasOf('slice', [cropped(sized(6000, 1500))], { columns: 3 });
  const bare = draftOf([{ composition: slice }]);
  const both = withWholePhotoSlide(bare, bare.parts[0], 'last');
  const own = inPart('1', turnedInCell(cellsOf(both.parts[1].composition)[0]))(both);
  const panned = inPart(
    '0',
    inCell(cellsOf(slice)[0], (photo) => withCrop(photo, { x: 0 })),
  )(own);
  expect(panned.parts[1]).toEqual(own.parts[1]);
});

test('a photo that was turned is still in view when it is set free', () => {
  const single = canvasOf('single', [cropped(sized(2000, 1000))]);
  expect(waitingLayersOf(withLayout(turnedInCell(cellsOf(single)[0])(single), 'free'))).toEqual([]);
});

test('turning and flipping keep the same part of the photo in view', () => {
  const box = { x: 0, y: 0, width: 500, height: 500 };
  const photo = cropped(sized(2000, 1000), { x: 0 });
  expect(placePhoto(turned(photo), box)).toMatchObject({ y: 0, height: 1000 });
  expect(placePhoto(mirrored(photo), box).x).toBe(-500);
  expect([1, 2, 3, 4].reduce(turned, mirrored(photo))).toEqual(mirrored(photo));
});

test('some slices that are split and combined again still join in another ratio', () => {
  const composition = canvasOf('slice', [cropped(sized(6000, 1500))], {
    columns: 4,
    texts: [textAt('Long')],
  });
  const slides = [1, 2, 3, 4].map((at) => sized(1080, 1350 + at));
  const posts = splitParts({ id: 'a', parts: [{ composition, slides }] }).map((part, at) => ({
    id: `${at}`,
    parts: [part],
  }));
  const [only, ...others] = draftOf(partsOfPosts(posts.slice(1, 3))).parts;
  const [before, after] = [composition, only.composition].map(
    (each) => sceneOf(each).marks[0].rect,
  );
  expect([others, only.from, after]).toEqual([[], ['1', '2'], { ...before, x: before.x - 1080 }]);
  expect(sceneOf(only.composition).marks[1].maxWidth).toBe(sceneOf(composition).marks[1].maxWidth);
  expect(sizeOf(croppedTo(only.composition, '1:1'))).toEqual({ width: 2160, height: 1080 });
});

test('a caption stays on its line in another ratio', () => {
  const print = frameOf(cropped(sized(1000, 1000)), { footPx: 220, fit: 'fill' }, { ratio: '4:5' });
  const captioned = {
    ...print,
    layers: [...print.layers, textAt('June', { y: captionLine(print) })],
  };
  const square = holdingArrangement(captioned, (each) => croppedTo(each, '1:1'));
  expect([textLayersOf(square)[0].y, captionLine(square)]).toEqual([920, 920]);
});

test('in another ratio a circle stays round, and a full-height photo full', () => {
  const circle = {
    id: 'c',
    kind: 'shape',
    shape: 'ellipse',
    box: { x: 0, y: 475, width: 400, height: 400 },
  };
  const strip = withLayout(canvasOf('single', [cropped(sized(9, 9))], { texts: [circle] }), 'free');
  expect(holdingArrangement(strip, (each) => croppedTo(each, '1:1')).layers).toMatchObject([
    { box: { y: 0, height: 1080 } },
    { box: { y: 340, height: 400 } },
  ]);
});

test('a look keeps each text’s own style, and every setting that it was kept with', () => {
  const texts = [
    textAt('Title', { font: 'serif', sizePt: 100 }),
    textAt('Note', { font: 'mono', color: '#c9785b' }),
  ];
  const background = { color: '#141414', isBlurred: true };
  const model = frameOf(
    { ...cropped(sized(9, 9)), adjust: { fade: 20 } },
    { footPx: 50, radiusPx: 7, fit: 'fill' },
    { texts, background },
  );
  const other = canvasOf('single', [cropped(sized(20, 10))], { texts: [textAt('A'), textAt('B')] });
  const styled = withStyle(other, styleOf(model));
  expect(styled).toMatchObject({ frame: model.frame, background });
  expect(photosOf(styled)[0].adjust).toEqual({ fade: 20 });
  expect(textLayersOf(styled)).toMatchObject([
    { text: 'A', font: 'serif', sizePt: 100, color: '#000000' },
    { text: 'B', font: 'mono', sizePt: 60, color: '#c9785b' },
  ]);
});

test('a look does not fix a colour that was only chosen to suit the picture under it', () => {
  const [picked, suited] = [textAt('A'), textAt('B', { isAutoColor: true })];
  const style = styleOf(canvasOf('words', [], { texts: [picked, suited] }));
  const styled = withStyle(canvasOf('words', [], { texts: [suited, picked] }), style);
  expect(textLayersOf(styled).map(({ isAutoColor }) => !!isAutoColor)).toEqual([false, true]);
});

test('adding or removing a slide holds the arrangement, and what lay on a removed one waits', () => {
  const at = (x) => ({
    id: `${x}`,
    kind: 'photo',
    photo: cropped(sized(9, 9)),
    box: { x, y: 0, width: 400, height: 400 },
  });
  const strip = canvasOf('free', [], { columns: 3, layers: [100, 1000, 2300].map(at) });
  const lefts = ({ layers }) => layers.map(({ box }) => box.x);
  expect(lefts(withSlideInserted(strip, 2))).toEqual([100, 1000, 3380]);
  expect(withSlideRemoved(withSlideInserted(strip, 1), 1)).toEqual(strip);
  const shorter = withSlideRemoved(strip, 1);
  expect([lefts(shorter)[2], waitingLayersOf(shorter).map(({ id }) => id)]).toEqual([
    1220,
    ['1000'],
  ]);
});

test('in any grid post, wherever its dividers are, cells stay inside and apart', () => {
  const anyShares = fc.array(fc.double({ min: 0.2, max: 0.8, noNaN: true }), {
    minLength: 5,
    maxLength: 5,
  });
  const anyGrid = fc.constantFrom(...GRID_LAYOUTS.map(([name]) => name));
  fc.assert(
    fc.property(
      anyGrid,
      anyRatio,
      anyShares,
      fc.integer({ min: 0, max: 40 }),
      (layout, ratio, shares, borderPx) => {
        const grid = withLayout(
          canvasOf('single', [], { ratio, gutters: { borderPx }, dividers: { [layout]: shares } }),
          layout,
        );
        const boxes = cellsOf(grid).map(({ box }) => box);
        const whole = { x: 0, y: 0, ...sizeOf(grid) };
        const shared = boxes.flatMap((box, at) =>
          boxes.slice(at + 1).map((other) => areaOf(overlapOf(box, other))),
        );
        expect(Math.max(...shared)).toBe(0);
        expect(boxes.map((box) => overlapOf(box, whole))).toEqual(boxes);
      },
    ),
    SEEDED,
  );
});

test('the suggested grid shows every photo, and crops them least', () => {
  const [wide, tall] = [cropped(sized(1500, 1000)), cropped(sized(1000, 2400))];
  const bestFor = (...photos) => bestGrid(canvasOf('9', photos));
  expect([
    bestFor(wide, wide),
    bestFor(tall, tall),
    bestFor(wide, cropped(sized(900, 1000)), cropped(sized(900, 1000))),
  ]).toEqual(['2v', '2h', '1-over-2']);
});
