import type { Brief, Design } from './engine/design';
import { bandsIn, bandWithin, frames, inLikeRuns } from './engine/groups';
import { block } from './engine/trimmings';

const TABLE = '#efe9dd';
const stripCountFor = (photos: number) => (photos < 10 ? 1 : 2);

function stripsOf({ subjects, height }: Brief) {
  const count = stripCountFor(subjects.length);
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
  order: (subjects) => inLikeRuns(subjects, stripCountFor(subjects.length)),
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
