import { WHITE } from '../composition';
import type { Design } from './engine/design';
import { bandWithin, singles, staggered } from './engine/groups';
import { keyColorOf, tint } from './engine/trimmings';

/** Bordered prints, dropped on a table. */
export const prints: Design = {
  label: 'Scattered',
  leads: [90, 130, 170],
  gaps: [-40, -70, -10, 30],
  pace: 0.9,
  groups(next, brief, placed) {
    const { height, random } = brief;
    const band = bandWithin(height, 100);
    const dress = () => ({
      border: { width: 22, color: WHITE },
      shadow: 0.55,
      angle: Math.round(random.oneOf([-1, 1]) * random.between(2, 7)),
    });
    const level = () => (placed === 0 ? 0.5 : random.between(0.1, 0.9));
    return [
      ...singles(next, { band, dress, sides: [1060, 960, 880, 800, 720] }, level),
      ...staggered(next, { band, dress, sides: [680, 620, 560, 500] }, -70, brief),
    ];
  },
  background: (brief) => ({ color: tint(keyColorOf(brief), 84, 18) }),
};
