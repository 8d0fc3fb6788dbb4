import { colord, extend } from 'colord';
import labPlugin from 'colord/plugins/lab';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { arrange } from '../layouts/arrangements';

extend([labPlugin]);

const shade = (color) => ({ ...colord(color).toLab(), lightness: colord(color).toLab().l });
const byte = fc.integer({ min: 0, max: 255 });
const anyShade = fc.record({ r: byte, g: byte, b: byte }).map(shade);
const orderOf = (name, planned, posted) =>
  arrange(name, [...planned, ...posted], range(planned.length)).slice(0, planned.length);
const arranged = (name, planned, posted = []) =>
  orderOf(name, planned, posted).map((index) => planned[index]);

const distance = (one, other) => Math.hypot(one.l - other.l, one.a - other.a, one.b - other.b);
const sameRow = (one, other) => Math.floor(one / 3) === Math.floor(other / 3);
const sumOver = (isPair, cost) => (grid) =>
  grid
    .flatMap((one, i) => grid.map((other, j) => (j > i && isPair(i, j) ? cost(one, other) : 0)))
    .reduce((sum, value) => sum + value);

/** Lower is better. They are written apart from the rules that they judge. */
const MEASURES = {
  checkerboard: sumOver(
    (i, j) => j === i + 3 || (j === i + 1 && sameRow(i, j)),
    (one, other) => -Math.abs(one.lightness - other.lightness),
  ),
  rows: sumOver(sameRow, distance),
  flow: sumOver((i, j) => j === i + 1, distance),
};

describe.each(Object.keys(MEASURES))('%s', (name) => {
  test('is a permutation of the planned posts', () => {
    fc.assert(
      fc.property(fc.array(anyShade), fc.array(anyShade, { maxLength: 3 }), (planned, posted) => {
        const order = orderOf(name, planned, posted);
        expect(order.sort((a, b) => a - b)).toEqual(planned.map((_, index) => index));
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test.each([15, 40, 400])('beats every shuffle of %i posts on its own measure', (count) => {
    const [first, second, third, ...planned] = fc.sample(anyShade, {
      seed: count,
      numRuns: count + 3,
      unbiased: true,
    });
    const measure = (order) => MEASURES[name]([...order, first, second, third]);
    const ours = measure(arranged(name, planned, [first, second, third]));
    let state = 1;
    const random = () => (state = (state * 16807) % 2147483647) / 2147483647;
    for (let run = 0; run < 10; run++)
      expect(ours).toBeLessThan(
        measure(
          sortBy(
            planned.map((each) => [random(), each]),
            [0],
          ).map(([, each]) => each),
        ),
      );
  });
});

const [W, K, R, G, B] = ['#fff', '#000', '#d22', '#2a2', '#22d'].map(shade);

test('the checkerboard carries on from the posted row', () => {
  const planned = [W, W, W, K, K, K];
  expect(arranged('checkerboard', planned, [W, K, W])).toEqual([W, K, W, K, W, K]);
  expect(arranged('checkerboard', planned, [K, W, K])).toEqual([K, W, K, W, K, W]);
});

test('the checkerboard goes around tiles that stay', () => {
  const shades = [K, K, K, W, W, W, W, K];
  const order = arrange('checkerboard', shades, [1, 2, 4, 5, 6, 7]);
  expect(order.map((index) => shades[index])).toEqual([K, W, K, W, K, W, K, W]);
  expect([order[0], order[3]]).toEqual([0, 3]);
});

test('matching rows complete the row that the posted tiles begin', () => {
  const planned = [R, B, R, B, R, B];
  expect(arranged('rows', [...planned, G], [G, G, W])[6]).toBe(G);
  expect(arranged('rows', [G, R, G, R, R], [G, W, W])).toEqual([R, R, R, G, G]);
});

test('the colour flow ends on the colour beneath it', () => {
  const planned = [R, B, R, B, R, B];
  expect(arranged('flow', planned, [B, B, B])).toEqual([R, R, R, B, B, B]);
  expect(arranged('flow', planned, [R, R, R])).toEqual([B, B, B, R, R, R]);
});
