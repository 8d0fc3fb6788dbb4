import { rectAround, centreOf } from '../geometry';
import type { Design } from './engine/design';
import { bandWithin, singles, staggered } from './engine/groups';
import { block } from './engine/trimmings';

const FRAME = 14;
const matted = (width: number) => () => ({ border: { width, color: '#fdfcf9' } });

/** Matted photos in oak frames, hung on a dark wall. */
export const exhibition: Design = {
  label: 'Exhibition',
  leads: [130, 170, 100],
  gaps: [110, 140, 90, 180],
  pace: 1.1,
  groups(next, brief) {
    const band = bandWithin(brief.height, 110);
    return [
      ...singles(next, { band, dress: matted(64), sides: [960, 880, 800, 720, 640] }, () => 0.46),
      ...staggered(next, { band, dress: matted(40), sides: [500, 450, 400] }, 84, brief),
    ];
  },
  background: () => ({ color: '#34423c', gradient: { to: '#232e29', direction: 'down' } }),
  behind: ({ prints }) =>
    prints.map(({ box }) => {
      const size = { width: box.width + 2 * FRAME, height: box.height + 2 * FRAME };
      return block(rectAround(centreOf(box), size), '#b98f5c');
    }),
};
