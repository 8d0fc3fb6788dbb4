import { WHITE } from '../composition';
import type { Design } from './engine/design';
import { bandWithin, hung } from './engine/groups';
import { keyColorOf, tint } from './engine/trimmings';

const DRESS = { border: { width: 10, color: WHITE }, shadow: 0.35 };
const STEPS = [0, 0.5, 1, 0.5];

/** Each photo is a step down or up from the last, and overlaps its corner. */
export const staircase: Design = {
  label: 'Staircase',
  leads: [70, 110, 150],
  gaps: [-70, -100, -40],
  pace: 0.95,
  groups([subject], { height, subjects }, placed) {
    const band = bandWithin(height, 70);
    const level = STEPS[placed % STEPS.length] ?? 0;
    const tallest = band.height * (placed === 0 || subjects.length < 4 ? 0.8 : 0.62);
    const step = { y: band.y + (band.height - tallest) * level, height: tallest };
    return [1000, 900, 820, 740, 670, 600, 540, 480].map((side) => ({
      kind: 'step',
      prints: [hung(subject, { band: step, sides: [], dress: () => DRESS }, side, level)],
    }));
  },
  background(brief) {
    const color = keyColorOf(brief);
    return { color: tint(color, 93, 22), gradient: { to: tint(color, 76, 16), direction: 'down' } };
  },
};
