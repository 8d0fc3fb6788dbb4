import fc from 'fast-check';

import { rectOf } from '@/lib/canvas/geometry';
import { spreadOf } from '@/lib/canvas/sceneOf';
import { canvasOf, cropped, textAt } from '@/testing/compositions';
import { patternPicture } from '@/testing/pictures';
import { seamErrorOf } from '@/testing/scenes';

import { paintSpread } from '../paintSpread';
import { stored } from './fixtures';

const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const share = (min = 0) => whole(min * 100, 100).map((percent) => percent / 100);
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const color = fc.constantFrom('#ffffff', '#101820', '#c9744d');

/** Every one of them lies across the seam. */
function layersOf(media) {
  const pose = {
    angle: maybe(whole(-1800, 1800).map((tenths) => tenths / 10)),
    opacity: maybe(share(0.3)),
  };
  const box = fc.record({
    x: whole(860, 1060),
    y: whole(-60, 800),
    width: whole(240, 520),
    height: whole(160, 420),
  });
  const photo = fc.record({
    ...pose,
    kind: fc.constant('photo'),
    photo: fc.record({ x: share(), quarterTurns: whole(0, 3) }).map((crop) => cropped(media, crop)),
    box,
    mask: fc.constantFrom(undefined, 'circle', 'arch'),
    radius: maybe(whole(0, 80)),
    border: maybe(fc.record({ width: whole(1, 30), foot: maybe(whole(0, 60)), color })),
    shadow: maybe(share(0.2)),
  });
  const shape = fc.record({
    ...pose,
    kind: fc.constant('shape'),
    shape: fc.constantFrom('rectangle', 'ellipse', 'line'),
    box,
    color,
    dash: maybe(whole(20, 90)),
  });
  const text = fc
    .record({
      ...pose,
      x: whole(1000, 1160),
      y: whole(100, 980),
      sizePt: whole(40, 320),
      font: fc.constantFrom('sans', 'display', 'hand'),
      color,
    })
    .map((fields) => textAt('Lisboa', fields));
  return fc
    .tuple(photo, photo, shape, text)
    .chain((layers) => fc.shuffledSubarray(layers, { minLength: layers.length }));
}

test('joined slides are the strip drawn whole to within a level, whatever its layers', async () => {
  const layers = layersOf(await stored(patternPicture(600, 400)));
  const background = fc.constantFrom(
    { color: '#f4efe6' },
    { color: '#f4efe6', gradient: { to: '#203040', direction: 'across' } },
    { color: '#f4efe6', isBlurred: true },
  );
  await fc.assert(
    fc.asyncProperty(fc.record({ layers, background }), async (fields) => {
      const { scene, windows } = spreadOf(
        canvasOf('free', [], { ratio: '1:1', columns: 2, ...fields }),
      );
      const all = [rectOf(scene), ...windows];
      const pictures = [];
      const take = (rgba) => pictures.push(rgba);
      await paintSpread({ scene, windows: all }, 'rgba', { carryOn: () => true, take });
      expect(pictures).toHaveLength(3);
      expect(seamErrorOf(all, pictures)).toBeLessThanOrEqual(1);
    }),
    { seed: 1080, numRuns: 5, endOnFailure: true },
  );
});
