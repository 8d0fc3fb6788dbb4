import fc from 'fast-check';

import { gridLayoutSchema, photoPart, photosOf } from '@/lib/canvas/composition';
import { mediaOf } from '@/testing/plans';

import {
  emptyCells,
  gridFrom,
  hiddenPhotos,
  withCell,
  withLayout,
  withPhotos,
  withSwap,
} from '../gridEdits';

const photos = [...'abcdefghijk'].map((name) => ({ ...mediaOf(name), name }));
const names = (grid) => grid.cells.map((cell) => cell?.media.name ?? '-').join('');
const filled = (count) => withPhotos(gridFrom([]), photos.slice(0, count));

test('a multi-pick fills the empty cells in order, and replaces only when none is empty', () => {
  const gapped = withCell(filled(3), 1, null);
  expect(names(withPhotos(gapped, photos.slice(7, 10)))).toBe('ahcij----');
  expect(names(withPhotos(filled(4), photos.slice(7, 9)))).toBe('hicd-----');
});

test('a smaller layout keeps the rest of the photos, and going back shows them where they were', () => {
  const nine = withLayout(filled(9), '9');
  expect(hiddenPhotos(withLayout(nine, '2h'))).toHaveLength(7);
  expect(withLayout(withLayout(nine, '2h'), '9')).toEqual(nine);
});

test('no run of layout changes and swaps loses a photo, or hides one while a cell is empty', () => {
  const step = fc.tuple(fc.nat(8), fc.nat(8), fc.constantFrom(...gridLayoutSchema.options));
  fc.assert(
    fc.property(fc.nat(9), fc.array(step), (count, steps) => {
      let grid = filled(count);
      for (const [a, b, layout] of steps) {
        if (layout === grid.layout) continue;
        grid = withLayout(withSwap(grid, a, b), layout);
        expect(new Set(photosOf(grid).map(({ media }) => media)).size).toBe(count);
        expect(Math.min(hiddenPhotos(grid).length, emptyCells(grid).length)).toBe(0);
      }
    }),
    { seed: 4 },
  );
});

test.each([
  [1, '2h'],
  [3, '3'],
  [5, '6'],
  [11, '9'],
])('a post of %i photos opens in layout %s', (count, layout) => {
  const grid = gridFrom(photos.slice(0, count).map(photoPart));
  expect(grid.layout).toBe(layout);
  expect(photosOf(grid).map(({ media }) => media)).toEqual(photos.slice(0, Math.min(count, 9)));
});
