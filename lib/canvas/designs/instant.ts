import { clamp } from 'es-toolkit';

import { rectAround } from '../geometry';
import type { Design, Subject } from './engine/design';
import { bandWithin, hung, staggered } from './engine/groups';
import { block, onPrint, sizeToFit, TITLE_ID, words } from './engine/trimmings';

const shapeOf = ({ shape }: Subject) => (shape > 2 ? 1.8 : clamp(shape, 0.78, 1.25));

/** Instant prints, taped to a wall. The first is written on. */
export const instant: Design = {
  label: 'Instant',
  leads: [110, 150, 80],
  gaps: [40, 10, 80, -20],
  pace: 0.95,
  groups(next, brief, placed) {
    const { height, random } = brief;
    const hanging = (side: number) => ({
      band: bandWithin(height, 90, 70),
      sides: [side],
      shapeOf,
      dress: () => ({
        border: { width: Math.round(side * 0.05), foot: Math.round(side * 0.15), color: '#fffefb' },
        shadow: 0.45,
        angle: Math.round(random.oneOf([-1, 1]) * random.between(1, 5)),
      }),
    });
    const alone = [960, 880, 800, 720, 650].map((side) => ({
      kind: 'single',
      prints: [hung(next[0], hanging(side), side, placed === 0 ? 0.5 : random.between())],
    }));
    const pairs = [560, 490, 430].flatMap((side) => staggered(next, hanging(side), -20, brief));
    return placed === 0 ? alone : [...alone, ...pairs];
  },
  background: () => ({ color: '#d9dcd2' }),
  inFront: ({ prints }, { random, title }) =>
    prints.flatMap((print, index) => {
      const { box, angle = 0, border } = print;
      const size = { width: clamp(box.width * 0.26, 130, 220), height: 54 };
      const tape = block(rectAround(onPrint(print, box.width / 2, -4), size), '#e6cfa3', {
        opacity: 0.85,
        angle: angle + Math.round(random.between(-5, 5)),
      });
      if (index > 0 || !border) return tape;
      const foot = border.width + (border.foot ?? 0);
      const room = Math.min(box.width, 860 - box.x) - 2 * border.width;
      const at = onPrint(print, border.width + 14, box.height - foot / 2);
      const sizePt = sizeToFit(title, room, 0.42, foot * 0.56);
      return [
        tape,
        words(title, at, { id: TITLE_ID, font: 'hand', sizePt, angle, wrap: room + 40 }),
      ];
    }),
};
