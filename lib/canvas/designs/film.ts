import { sumBy } from 'es-toolkit';

import { SLIDE_WIDTH } from '@/constants/instagram';

import type { Brief, Design, Subject } from './engine/design';
import { bandsIn, bandWithin, frames, inLikeRuns } from './engine/groups';
import { block } from './engine/trimmings';

const TABLE = '#efe9dd';
const LONGEST_STRIP = 14 * SLIDE_WIDTH;
/** How much of a slide's height the frames of a lone strip take. */
const FRAME_SHARE = 0.63;

const stripCountFor = (subjects: Subject[], height: number) =>
  sumBy(subjects, ({ shape }) => Math.min(shape, 2.4)) * FRAME_SHARE * height < LONGEST_STRIP
    ? 1
    : 2;

function stripsOf({ subjects, height }: Brief) {
  const count = stripCountFor(subjects, height);
  return bandsIn(bandWithin(height, count === 1 ? height * 0.09 : 44), count, 36).map((strip) => {
    const edge = Math.round(strip.height * 0.115);
    return { strip, edge, band: { y: strip.y + edge, height: strip.height - 2 * edge } };
  });
}

/** A roll of 35 mm film on a light table. */
export const film: Design = {
  label: 'Film',
  leads: [44],
  gaps: [26],
  gutter: 26,
  pace: 1.1,
  order: (subjects, height) => inLikeRuns(subjects, stripCountFor(subjects, height)),
  groups: (next, brief) =>
    frames(
      next,
      stripsOf(brief).map(({ band }) => band),
      { radius: 10 },
    ),
  background: () => ({ color: TABLE }),
  behind: ({ width }, brief) =>
    stripsOf(brief).flatMap(({ strip, edge }) => {
      // A whole number of holes to a slide keeps every seam between two of them.
      const dash = edge > 90 ? 36 : 22.5;
      const holes = (y: number) =>
        block(
          { x: dash / 2, y: y + edge * 0.29, width: width - dash, height: edge * 0.42 },
          TABLE,
          {
            dash,
            radius: 6,
          },
        );
      return [
        block({ x: 0, width, ...strip }, '#17130f'),
        holes(strip.y),
        holes(strip.y + strip.height - edge),
      ];
    }),
};
