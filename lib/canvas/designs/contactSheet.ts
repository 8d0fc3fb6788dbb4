import { medianBy } from 'es-toolkit';

import type { Design, Subject } from './engine/design';
import { bandsIn, bandWithin, frames, inLikeRuns } from './engine/groups';
import { numeral, words } from './engine/trimmings';

const NARROWEST_FRAME = 380;

function rowsFor(subjects: Subject[], height: number) {
  if (subjects.length < 5) return 1;
  const inThreeRows = medianBy(subjects, ({ shape }) => shape) * (height / 3 - 100);
  return subjects.length < 15 || inThreeRows < NARROWEST_FRAME ? 2 : 3;
}

/** Numbered frames in rows, on black. */
export const contactSheet: Design = {
  label: 'Contact sheet',
  leads: [60],
  gaps: [24],
  gutter: 24,
  pace: 0.6,
  order: (subjects, height) => inLikeRuns(subjects, rowsFor(subjects, height)),
  groups(next, { subjects, height }) {
    const rows = rowsFor(subjects, height);
    const margin = rows === 1 ? height * 0.17 : 64;
    // Photos that are left over share the last column's height.
    const bands = bandsIn(bandWithin(height, margin, margin + 30), Math.min(rows, next.length), 68);
    return frames(next, bands);
  },
  background: () => ({ color: '#0e0e0e' }),
  inFront: ({ prints }) =>
    prints.map(({ box }, index) =>
      words(
        numeral(index),
        { x: box.x, y: box.y + box.height + 28 },
        {
          font: 'mono',
          bold: true,
          sizePt: 32,
          color: '#f0a441',
        },
      ),
    ),
};
