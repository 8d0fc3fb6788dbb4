import type { Design } from './engine/design';
import { bandWithin, column, singles } from './engine/groups';
import { INK } from './engine/trimmings';

const DRESS = { radius: 44, shadow: 0.6 };

/** Rounded cards that float over a blur of the first photo. */
export const haze: Design = {
  label: 'Haze',
  leads: [100, 140, 70],
  gaps: [50, 70, 100],
  groups(next, { height }) {
    const bands = [110, 170].map((margin) => bandWithin(height, margin));
    const hanging = { band: bandWithin(height, 110), dress: () => DRESS };
    return [
      ...singles(next, { ...hanging, sides: [1150, 1050, 960, 880, 800] }, () => 0.5),
      ...bands.flatMap((band) =>
        [
          [1, 1],
          [2, 1],
          [1, 1, 1],
        ].flatMap((counts) => column(next, counts, band, 50, DRESS)),
      ),
    ];
  },
  background: () => ({ color: INK, isBlurred: true }),
};
