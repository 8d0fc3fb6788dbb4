import { clamp } from 'es-toolkit';

import { rectAround } from '../geometry';
import type { Design, Subject } from './engine/design';
import { bandWithin, singles, staggered } from './engine/groups';
import { block } from './engine/trimmings';

const SUNS = ['#c9744d', '#dcae7a', '#9aa383'];
const archShape = ({ shape }: Subject) => (shape > 2 ? 1.7 : clamp(shape * 0.82, 0.62, 1.2));
const isRoundish = ({ shape }: Subject) => shape > 0.7 && shape < 1.55;

/** Arches that stand on one line, and circles, in the colours of clay. */
export const arches: Design = {
  label: 'Arches',
  leads: [110, 150, 80, 190],
  gaps: [50, 80, 120],
  groups(next, brief, placed) {
    const band = bandWithin(brief.height, 110);
    const standing = { band, shapeOf: archShape, dress: () => ({ mask: 'arch' as const }) };
    const isRound = (subject: Subject) =>
      isRoundish(subject) && (subject === next[0] || !isRoundish(next[0]));
    const mixed = {
      band,
      sides: [640, 570, 500, 440],
      shapeOf: (subject: Subject) => (isRound(subject) ? 1 : archShape(subject)),
      dress: (subject: Subject) => ({
        mask: isRound(subject) ? ('circle' as const) : ('arch' as const),
      }),
    };
    return [
      ...singles(next, { ...standing, sides: [1100, 1020, 940, 860, 780, 700] }, () => 1),
      ...(placed > 0 ? staggered(next, mixed, 40, brief) : []),
    ];
  },
  background: () => ({ color: '#f1e6d8' }),
  behind: ({ groups }) =>
    groups
      .flatMap(({ prints }) => (prints.length === 1 ? prints : []))
      .map(({ box }, index) => {
        const side = Math.min(380, box.width * 0.46);
        const at = {
          x: box.x + box.width - side * 0.52,
          y: Math.max(box.y + side * 0.3, side * 0.6),
        };
        const color = SUNS[index % SUNS.length] ?? '';
        return block(rectAround(at, { width: side, height: side }), color, { shape: 'ellipse' });
      }),
};
