import { type Composition, compositionSchema, type StoredComposition } from '../composition';
import { banner } from './banner';
import { free } from './free';
import { evenGrid } from './grid';
import type { Layout } from './layout';
import { placeholder } from './placeholder';
import { single, whole } from './single';
import { slice } from './slice';
import { above, beside, unevenGrid } from './uneven';
import { words } from './words';

const threeStacked = above(1 / 3, undefined, above(1 / 2));
const threeAbreast = beside(1 / 3, undefined, beside(1 / 2));

/** Every layout by its stored name, in the order that the editor offers them. */
export const LAYOUTS = new Map<string, Layout>([
  ['single', single],
  ['whole', whole],
  ['slice', slice],
  ['free', free],
  ['banner', banner],
  ['words', words],
  ['placeholder', placeholder],
  ['2h', evenGrid(2, 1, '2 side by side')],
  ['2v', evenGrid(1, 2, '2 stacked')],
  ['3', evenGrid(3, 1, '3 columns')],
  ['4', evenGrid(2, 2, '4 cells, 2 by 2')],
  ['6', evenGrid(3, 2, '6 cells, 3 by 2')],
  ['9', evenGrid(3, 3, '9 cells, 3 by 3')],
  ['1-over-1', unevenGrid('1 large over 1 small', above(0.62))],
  ['1-by-2', unevenGrid('1 large beside 2 small', beside(0.62, undefined, above(1 / 2)))],
  ['1-over-2', unevenGrid('1 large over 2 small', above(0.56, undefined, beside(1 / 2)))],
  ['1-by-3', unevenGrid('1 large beside 3 small', beside(0.64, undefined, threeStacked))],
  ['1-over-3', unevenGrid('1 large over 3 small', above(0.62, undefined, threeAbreast))],
  ['staggered', unevenGrid('4 cells, staggered', beside(1 / 2, above(0.62), above(0.38)))],
  ['2-over-3', unevenGrid('2 large over 3 small', above(0.58, beside(1 / 2), threeAbreast))],
  [
    '1-in-5',
    unevenGrid(
      '1 large among 5 small',
      above(2 / 3, beside(2 / 3, undefined, above(1 / 2)), threeAbreast),
    ),
  ],
]);

const MADE_BY_NEWER =
  'A newer version of Feed Planner made this picture. Update the app to edit it.';

export function layoutOf({ layout }: Composition) {
  const found = LAYOUTS.get(layout);
  if (!found) throw new Error(MADE_BY_NEWER);
  return found;
}

export const familyOf = ({ layout }: StoredComposition) => LAYOUTS.get(layout)?.family;

/** Undefined if it has a layout or a layer that this release doesn't know. */
export const readComposition = (stored: StoredComposition) =>
  LAYOUTS.has(stored.layout) && compositionSchema.safeParse(stored).success
    ? (stored as Composition)
    : undefined;

export function requireComposition(stored: StoredComposition) {
  const composition = readComposition(stored);
  if (!composition) throw new Error(MADE_BY_NEWER);
  return composition;
}
