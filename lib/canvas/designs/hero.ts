import { WHITE } from '../composition';
import { lostBetween } from './engine/costs';
import type { Design, Group } from './engine/design';
import { bandWithin, column, hung, ledBy, singles } from './engine/groups';
import { INK, tint } from './engine/trimmings';

const DRESS = { border: { width: 12, color: WHITE }, shadow: 0.4 };
const OVERLAP = 170;

/** One photo across the first two slides, and the details after it on a ground of its colour. */
export const hero: Design = {
  label: 'Hero',
  leads: [0],
  tail: 90,
  gaps: [50, 80, 120],
  order: (subjects) => ledBy(subjects, ({ shape }) => Math.round(4 * lostBetween(shape, 1.6))),
  covers([subject, detail], { height, random }) {
    const hanging = { band: bandWithin(height, 110), sides: [], dress: () => DRESS };
    return [2000, 1850, 1700, 1550, 1400, 1250, 940, 860, 780].flatMap((width, rank): Group[] => {
      const whole = { subject, box: { x: 0, y: 0, width, height } };
      if (!detail) return [{ kind: 'hero', prints: [whole] }];
      return [560, 660, 780, 900].map((side) => {
        const print = hung(detail, hanging, side, random.oneOf([0.15, 0.85]));
        const over = { ...print, box: { ...print.box, x: width - OVERLAP } };
        return { kind: 'hero', prints: [whole, over], cost: rank * 0.8 };
      });
    });
  },
  groups(next, { height, random }) {
    const band = bandWithin(height, 110);
    const level = () => random.oneOf([0, 0.5, 1]);
    return [
      ...singles(next, { band, dress: () => DRESS, sides: [960, 860, 760, 660] }, level),
      ...[
        [1, 1],
        [1, 2],
        [2, 1],
        [1, 1, 1],
      ].flatMap((counts) => column(next, counts, band, 50, DRESS)),
    ];
  },
  background: ({ subjects }) => ({ color: tint(subjects[0]?.color ?? INK, 15, 32) }),
};
