import { WHITE } from '../composition';
import type { Design } from './engine/design';
import { atCost, bandWithin, column, filling } from './engine/groups';

/** Photos as tall as the slide, with nothing between them. */
export const edgeToEdge: Design = {
  label: 'Edge to edge',
  leads: [0],
  gaps: [0],
  gutter: 0,
  pace: 1.5,
  covers: (next, { height }) => filling(next, bandWithin(height, 0)),
  groups(next, { height }) {
    const of = (...counts: number[]) => column(next, counts, bandWithin(height, 0), 0);
    return [...atCost(-1, of(1)), ...atCost(1, of(1, 1)), ...atCost(4, of(1, 1, 1))];
  },
  background: () => ({ color: WHITE }),
};
