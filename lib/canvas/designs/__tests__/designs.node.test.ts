import { mean, range } from 'es-toolkit';
import fc from 'fast-check';

import { blankComposition, compositionSchema } from '../../composition';
import { withCrop } from '../../crop';
import { holdingArrangement, withLayout, withRatio } from '../../edits';
import { freePhoto, newShape } from '../../freeLayers';
import { photosOf, textLayersOf, withLayersAdded } from '../../layers';
import { cellsOf, waitingLayersOf, windowsOf } from '../../placement';
import { gathered, scattered } from '../../regroup';
import { newText } from '../../text';
import { DESIGN_NAMES, FIRST_DESIGN } from '..';
import { arranged, needsArranging, photosToArrange, withOnlyPhotos } from '../arrange';
import { focusOf, UNSEEN } from '../engine/sight';
import { refilled, templateOf } from '../template';
import { anyMix, brokenRules, HARD_PAIRS, photoShaped } from './rules';

const sights = () => UNSEEN;
const take = (name, seed = 0) => ({ name, seed, sights, title: 'May 2027' });
const some = (count, first = 0) =>
  range(count).map((index) => photoShaped(index % 3 ? 1.5 : 0.75, first + index));
const holding = (photos, ratio) => withOnlyPhotos(blankComposition('free', ratio), photos);
const hashes = (photos) => photos.map(({ media }) => media.sha256);
const wordsOf = (composition) => textLayersOf(composition).map(({ text }) => text);

test.each(DESIGN_NAMES)('%s keeps the rules for any mix of photos, and crops little', (name) => {
  const crops = [];
  fc.assert(
    fc.property(anyMix, (mix) => {
      const photos = mix.photos.map(({ shape }, index) => photoShaped(shape, index));
      const composition = arranged(holding(photos, mix.ratio), {
        ...take(name, mix.seed),
        sights: ({ media }) => ({ ...UNSEEN, focus: mix.photos[Number(media.sha256)].focus }),
      });
      const { broken, cropped } = brokenRules(composition, mix);
      crops.push(...cropped);
      expect(broken).toEqual([]);
    }),
    { seed: 1080, numRuns: 20 + HARD_PAIRS.length, examples: HARD_PAIRS, endOnFailure: true },
  );
  expect(mean(crops)).toBeLessThan(0.2);
});

test('a seed gives one take, another seed another, and the first design writes nothing', () => {
  const before = holding(some(7));
  const first = arranged(before, take(FIRST_DESIGN));
  const shuffled = arranged(first, take(FIRST_DESIGN, 1));
  expect(shuffled.layers).not.toEqual(first.layers);
  expect(arranged(shuffled, take(FIRST_DESIGN))).toEqual(first);
  expect(wordsOf(first)).toEqual([]);
});

test('every design keeps the photos’ files, turns and colour, and the person’s own layers', () => {
  const original = { sha256: 'f'.repeat(64), width: 3000, height: 4000 };
  const [one, ...others] = some(9);
  const edited = {
    ...withCrop(one, { quarterTurns: 1, flipped: true }),
    original,
    adjust: { fade: 9 },
  };
  let composition = arranged(holding([edited, ...others]), take('edgeToEdge'));
  const last = windowsOf(composition).at(-1);
  composition = withLayersAdded(composition, [
    { ...newText(composition, last), text: 'Porto' },
    newShape('line', last, '#123456'),
  ]);
  for (const name of [...DESIGN_NAMES, FIRST_DESIGN]) {
    composition = arranged(composition, take(name, 2));
    expect(hashes(photosToArrange(composition))).toEqual(hashes(some(9)));
    expect(photosToArrange(composition)[0]).toMatchObject({
      original,
      adjust: { fade: 9 },
      crop: { quarterTurns: 1, flipped: true },
    });
    expect(waitingLayersOf(composition)).toEqual([]);
  }
  expect(composition.layers.slice(9)).toMatchObject([{ text: 'Porto' }, { color: '#123456' }]);
});

test('a title that the person rewrote follows them from design to design', () => {
  const magazine = arranged(holding(some(3)), take('magazine'));
  const layers = magazine.layers.map((each) =>
    each.id === 'title' ? { ...each, text: 'Porto' } : each,
  );
  const mosaic = arranged({ ...magazine, layers }, take('mosaic'));
  expect(wordsOf(mosaic)).toEqual(['Porto']);
  const instant = arranged(mosaic, take('instant'));
  expect(textLayersOf(instant)).toMatchObject([{ text: 'Porto', font: 'hand' }]);
  expect(wordsOf(arranged(instant, take('gallery')))).toEqual(['Porto']);
});

test('a photo that is added to a design comes last in the next, and the cover stays', () => {
  const shuffled = arranged(holding(some(3)), take('gallery', 1));
  const fuller = withLayersAdded(shuffled, [freePhoto(photoShaped(1, 3), windowsOf(shuffled)[0])]);
  expect(hashes(photosOf(arranged(fuller, take(FIRST_DESIGN))))).toEqual(hashes(some(4)));
});

test.each(['film', 'magazine', 'instant'])(
  'what %s draws stays off other layouts, and comes back',
  (name) => {
    const made = arranged(holding(some(4)), take(name));
    const grid = withLayout(made, '4');
    const slides = scattered(made, 20);
    for (const { layers } of [grid, ...slides])
      expect(layers.filter(({ kind }) => kind !== 'photo')).toEqual([]);
    expect(withLayout(grid, 'free')).toEqual(made);
    expect(withLayout(gathered(slides[0], slides.slice(1)), 'free')).toEqual(made);
    const square = (each) => holdingArrangement(each, (all) => withRatio(all, '1:1'));
    expect(withLayout(square(grid), 'free').layers).toEqual(square(made).layers);
  },
);

test('photos past the thirtieth wait, and ask for no more arranging', () => {
  const before = holding(some(33));
  const after = arranged(before, take(FIRST_DESIGN));
  expect([needsArranging(before), needsArranging(after)]).toEqual([true, false]);
  expect(waitingLayersOf(after)).toHaveLength(3);
});

test('the focus is on a plain subject, though it is off centre', () => {
  const rgba = Uint8Array.from(
    range(64 * 48).flatMap((at) => {
      const isSubject = Math.hypot((at % 64) - 46, Math.floor(at / 64) - 18) < 6;
      return isSubject ? [200, 40, 40, 255] : [120, 160, 100 + Math.floor(at / 64), 255];
    }),
  );
  const { x, y } = focusOf(rgba, { width: 64, height: 48 });
  expect(Math.hypot(x * 64 - 46, y * 48 - 18)).toBeLessThan(4);
});

describe('a template', () => {
  const refill = (template, photos) =>
    refilled(holding(photos), template, { ...take('mine'), title: 'June 2027' });

  test.each(['instant', 'film', 'exhibition', 'magazine', 'beforeAfter'])(
    'of %s holds no photo, and takes any number',
    (name) => {
      const made = arranged(holding(some(6)), take(name));
      const template = templateOf(made);
      expect(JSON.stringify(template)).not.toContain('sha256');
      const boxesOf = (composition) => cellsOf(composition).map(({ box }) => box);
      expect(boxesOf(refill(template, some(6, 50)))).toEqual(boxesOf(made));

      for (const count of range(2, 15)) {
        const filled = refill(template, some(count, 50));
        expect(compositionSchema.safeParse(filled).success).toBe(true);
        expect(hashes(photosOf(filled)).sort()).toEqual(hashes(some(count, 50)));
        expect(waitingLayersOf(filled)).toEqual([]);
        const reach = Math.max(...boxesOf(filled).map(({ x, width }) => x + width));
        expect(filled.columns * 1080 - reach).toBeGreaterThanOrEqual(0);
        expect(filled.columns * 1080 - reach).toBeLessThan(300);
        expect(wordsOf(filled).filter((text) => text.endsWith('2027'))).toEqual(
          wordsOf(made).includes('May 2027') ? ['June 2027'] : [],
        );
      }
    },
  );

  test('refuses photos that would run past twenty slides', () => {
    const template = templateOf(arranged(holding(some(2)), take('edgeToEdge')));
    expect(() => refill(template, some(30))).toThrow('no room for 30 photos');
  });
});
