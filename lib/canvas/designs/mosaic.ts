import { WHITE } from '../composition';
import type { Design } from './engine/design';
import { bandWithin, column, filling } from './engine/groups';

const GUTTER = 22;
const COLUMNS = [[1], [1, 1], [1, 2], [2, 1], [1, 1, 1], [2, 2]];

/** Photos that fit together, with a thin white line between them. */
export const mosaic: Design = {
  label: 'Mosaic',
  leads: [GUTTER * 2],
  gaps: [GUTTER],
  gutter: GUTTER,
  pace: 0.9,
  covers: (next, { height }) => filling(next, bandWithin(height, GUTTER * 2)),
  groups: (next, { height }) =>
    COLUMNS.flatMap((counts) => column(next, counts, bandWithin(height, GUTTER * 2), GUTTER)),
  background: () => ({ color: WHITE }),
};
