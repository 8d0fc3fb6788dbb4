import type { Design } from './engine/design';
import { bandWithin, singles, staggered } from './engine/groups';

/** Whole photos, large and small, with white space around them. */
export const gallery: Design = {
  label: 'Gallery',
  leads: [90, 130, 60],
  gaps: [60, 90, 130],
  groups(next, brief, placed) {
    const band = bandWithin(brief.height, 90);
    const level = () => (placed === 0 ? 0.5 : brief.random.oneOf([0, 0.5, 1]));
    return [
      ...singles(next, { band, sides: [1200, 1100, 1000, 920, 840, 760] }, level),
      ...staggered(next, { band, sides: [660, 600, 540, 470] }, 60, brief),
    ];
  },
  background: () => ({ color: '#fbfaf7' }),
};
