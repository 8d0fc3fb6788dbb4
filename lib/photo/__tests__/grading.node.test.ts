import fc from 'fast-check';

import { inEffect } from '@/lib/canvas/adjust';
import { PRESET_NAMES } from '@/lib/canvas/composition';
import { anyAdjustments, SEEDED } from '@/testing/compositions';
import { differenceOf, mislit, sceneryOf } from '@/testing/painting';

import { gradeOf, gradePixels } from '../grading/grade';
import { matcherFor } from '../grading/match';

function graded(pixels, adjust) {
  const copy = Uint8Array.from(pixels);
  gradePixels(copy, gradeOf(adjust));
  return copy;
}
const colourOf = (rgb, adjust) => [...graded([...rgb, 255], adjust)].slice(0, 3);
const sampleOf = (colours) => sceneryOf(colours, 24, 32).ensureAlpha().raw().toBuffer();

const STREET = ['#8fb4dd', '#b9b6b0', '#7a7874', '#8c4a38', '#3b5a30', '#2b2b2d'];
const KITCHEN = ['#dcdad5', '#c9c7c2', '#d9a63a', '#94928e', '#9a3324', '#54402c'];
const FOREST = ['#4d7a34', '#2f5a28', '#1d3a1c', '#5a4a30', '#6f9a40', '#16240f'];
const BEACH = ['#7cc0ee', '#a6d6f2', '#2a9bb5', '#e8d4a6', '#dfc48e', '#f0e2c0'];

test('no adjustment changes no level', () => {
  const levels = Uint8Array.from({ length: 1024 }, (_, at) => (at * 37) % 256);
  const idle = { exposure: 0, preset: { name: 'film', strength: 0 } };
  expect(graded(levels, idle)).toEqual(levels);
  expect(inEffect(idle)).toBeUndefined();
});

test('tones keep their order under any adjustments', () => {
  fc.assert(
    fc.property(anyAdjustments, (adjust) => {
      const { curves } = gradeOf(adjust);
      expect(curves.findIndex((level, at) => at >= 4 && level < curves[at - 4])).toBe(-1);
    }),
    SEEDED,
  );
});

test('what format 2 stored draws as it did', () => {
  const light = { exposure: -30, warmth: 40, tint: -25 };
  const tones = { contrast: 10, highlights: -20, shadows: 15, fade: 5 };
  const adjust = { ...light, ...tones, preset: { name: 'dusk', strength: 60 } };
  const { curves } = gradeOf(adjust);
  expect([20, 128, 245].flatMap((level) => [...curves.subarray(level * 4, level * 4 + 3)])).toEqual(
    [25, 23, 21, 110, 102, 91, 216, 207, 187],
  );
});

test('each slider does what its name says', () => {
  const grey = (level, adjust) => colourOf([level, level, level], adjust);
  // Fifty steps are one stop, which is twice the light.
  expect(grey(100, { exposure: 50 })).toEqual([138, 138, 138]);
  const shifts = (adjust) => [50, 205].map((level) => grey(level, adjust)[1] - level);
  expect(shifts({ contrast: 50 }).map(Math.sign)).toEqual([-1, 1]);
  expect(shifts({ shadows: 50 })).toEqual([19, 1]);
  expect(shifts({ highlights: -50 })).toEqual([-1, -13]);
  const leaning = (adjust) => grey(128, adjust).map((level) => Math.sign(level - 128));
  expect(leaning({ warmth: 50 })).toEqual([1, -1, -1]);
  expect(leaning({ tint: 50 })).toEqual([1, -1, 1]);
  const lostBlue = (level) => level - grey(level, { warmth: 100 })[2];
  expect(lostBlue(255)).toBeLessThan(lostBlue(200) * 0.6);
  expect(grey(255, { highlights: -100 })).toEqual([206, 206, 206]);
  const underWhites = (whites) => [128, 230, 255].map((level) => grey(level, { whites })[1]);
  expect(underWhites(-100)).toEqual([128, 225, 229]);
  expect(underWhites(100)).toEqual([128, 234, 255]);
  const burntOut = (level) => grey(level, { exposure: -30, whites: 15 })[1];
  expect(burntOut(255) - burntOut(240)).toBeGreaterThan(35);
  expect(burntOut(255) - burntOut(252)).toBeLessThanOrEqual(3);
  expect(new Set(colourOf([200, 90, 30], { saturation: -100 })).size).toBe(1);
  expect(grey(0, { fade: 100 })).toEqual([51, 51, 51]);
});

test.each(PRESET_NAMES.filter((name) => name !== 'ink'))('%s keeps skin and sky', (name) => {
  const preset = { name, strength: 100 };
  for (const skin of [
    [236, 196, 172],
    [190, 136, 104],
    [108, 70, 50],
  ]) {
    const [red, green, blue] = colourOf(skin, { preset });
    expect((60 * (green - blue)) / (red - blue)).toBeGreaterThan(12);
    expect((60 * (green - blue)) / (red - blue)).toBeLessThan(36);
  }
  const [red, green, blue] = colourOf([110, 165, 225], { preset });
  expect(red < green && green < blue).toBe(true);
});

describe('Match', () => {
  const stops = (most) => fc.double({ min: -most, max: most, noNaN: true });

  test('brings a mislit photo three times closer to itself', async () => {
    const samples = await Promise.all([STREET, KITCHEN, FOREST].map(sampleOf));
    const errors = fc.tuple(fc.constantFrom(-0.8, -0.4, 0.3, 0.5), stops(0.35), stops(0.15));
    fc.assert(
      fc.property(fc.constantFrom(...samples), errors, (sample, [exposure, warm, green]) => {
        const wrong = mislit(sample, [exposure + warm, exposure + green, exposure - warm]);
        const mended = graded(wrong, matcherFor(sample)(wrong));
        expect(differenceOf(mended, sample).mean).toBeLessThan(
          differenceOf(wrong, sample).mean / 3,
        );
      }),
      { ...SEEDED, numRuns: 16 },
    );
  });

  test('uses Whites where a bright sky is burnt out', async () => {
    const sample = await sampleOf(['#fdfeff', '#fbfdff', '#b9b6b0', '#3b5a30', '#2b2b2d']);
    const sky = sample.map((level, at) => (at < 24 * 8 * 4 ? 250 + (at % 4) : level));
    const wrong = mislit(sky, [0.45, 0, 0.05]);
    const adjust = matcherFor(sky)(wrong);
    expect(adjust.whites).toBeGreaterThan(0);
    const mended = graded(wrong, adjust);
    expect(differenceOf(mended, sky).mean).toBeLessThan(differenceOf(wrong, sky).mean / 4);
  });

  test('takes most of a cast off a photo of something else', async () => {
    const [street, kitchen] = await Promise.all([STREET, KITCHEN].map(sampleOf));
    const warm = mislit(kitchen, [0.25, 0, -0.35]);
    const wall = [...mislit(Uint8Array.of(148, 148, 148, 255), [0.25, 0, -0.35])].slice(0, 3);
    const [red, , blue] = colourOf(wall, matcherFor(street)(warm));
    expect(Math.abs(red - blue)).toBeLessThan((wall[0] - wall[2]) / 2);
  });

  test('doesn’t repaint a forest as a beach', async () => {
    const [forest, beach] = await Promise.all([FOREST, BEACH].map(sampleOf));
    const { exposure, warmth, tint } = matcherFor(beach)(forest);
    expect(exposure).toBeGreaterThan(10);
    expect(exposure).toBeLessThan(30);
    expect(Math.hypot(warmth, tint)).toBeLessThan(20);
  });

  test('passes on the model’s preset, and gives a flat or black photo ordinary values', async () => {
    const adjust = { fade: 20, preset: { name: 'film', strength: 60 } };
    const flat = (level) => new Uint8Array(24 * 32 * 4).fill(level);
    for (const model of [await sampleOf(STREET), flat(0), flat(255)]) {
      for (const sample of [flat(0), flat(128), flat(255)]) {
        const { preset, fade, ...light } = matcherFor(model, adjust)(sample);
        expect({ preset, fade }).toEqual(adjust);
        expect(Object.values(light).every(Number.isInteger)).toBe(true);
      }
    }
  });
});
