import fc from 'fast-check';

import { compositionSchema } from '@/lib/canvas/composition';
import { spreadOf } from '@/lib/canvas/sceneOf';
import { anyMedia, anyRatio, anyShare, anyZoom, SEEDED } from '@/testing/compositions';
import { formatOneScenes, withoutLayerIds } from '@/testing/format1Scenes';

import { upgradeComposition } from '../format1/compositions';

const upTo = (max) => fc.integer({ min: 0, max });
const anyColor = fc.constantFrom('#ffffff', '#141414', '#c9785b');
const photo = fc.record({
  media: anyMedia,
  ...{ cropX: anyShare, cropY: anyShare, cropScale: anyZoom },
  ...{ fit: fc.constantFrom('fill', 'fit'), quarterTurns: upTo(3), flipped: fc.boolean() },
});
const textLayers = fc.array(
  fc.record({
    ...{ id: fc.uuid(), text: fc.string(), x: anyShare, y: anyShare, color: anyColor },
    font: fc.constantFrom('sans', 'serif', 'mono'),
    align: fc.constantFrom('left', 'center', 'right'),
    ...{ bold: fc.boolean(), sizePt: fc.integer({ min: 12, max: 120 }) },
  }),
  { maxLength: 3 },
);
const shape = (layouts, fields) =>
  fc.record({ layout: fc.constantFrom(...layouts), ratio: anyRatio, bgColor: anyColor, ...fields });

const SHAPES = {
  photo: shape(['photo'], { photo, ratio: fc.oneof(anyRatio, fc.constant('original')) }),
  frame: shape(['frame'], {
    photo,
    textLayers,
    paddingPx: upTo(300),
    footPx: upTo(300),
    radiusPx: upTo(30),
    bgBlur: fc.boolean(),
  }),
  grid: shape(['2h', '2v', '3', '4', '6', '9'], {
    cells: fc.array(fc.option(photo), { maxLength: 9 }),
    ...{ textLayers, borderPx: upTo(40), borderColor: anyColor, radiusPx: upTo(30) },
  }),
  slice: shape(['slice'], {
    photo,
    sliceCount: fc.integer({ min: 2, max: 19 }),
    wholePhotoSlide: fc.constantFrom('none', 'first', 'last'),
    isCopy: fc.boolean(),
  }).map(({ isCopy, ...slice }) => {
    const { sha256, width, height } = slice.photo.media;
    const larger = { sha256: 'b'.repeat(64), width: width * 4, height: height * 4 };
    return { ...slice, original: isCopy ? { sha256, width, height } : larger };
  }),
};

/** The painter knows nothing but marks, so equal marks are equal pixels. */
test.each(Object.keys(SHAPES))('any format 1 %s upgrades to the very same marks', (name) => {
  fc.assert(
    fc.property(SHAPES[name], (old) => {
      const upgraded = upgradeComposition(old).map((each) => compositionSchema.parse(each));
      const scenes = upgraded.map((each) => withoutLayerIds(spreadOf(each).scene));
      expect(scenes).toEqual(formatOneScenes(old));
    }),
    SEEDED,
  );
});
