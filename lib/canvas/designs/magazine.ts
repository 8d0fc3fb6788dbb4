import { SLIDE_WIDTH } from '@/constants/instagram';

import { tileWindow } from '../geometry';
import { widthOf } from './engine/costs';
import type { Design } from './engine/design';
import { atCost, bandWithin, column, pastTheSeam, reshaped, stretched } from './engine/groups';
import { block, INK, numeral, PAPER, sizeToFit, TITLE_ID, words } from './engine/trimmings';

/** The title sits low in it, clear of the badge in the corner of a carousel's tile. */
const mastheadOf = (height: number) => Math.round(height * 0.29);
const GUTTER = 44;
const INDENT = 220;

/** A masthead over the cover, then pages whose photos run off the top or the bottom. */
export const magazine: Design = {
  label: 'Magazine',
  leads: [0],
  gaps: [GUTTER, GUTTER * 2],
  gutter: GUTTER,
  pace: 1.15,
  covers(next, { height }) {
    const band = bandWithin(height, mastheadOf(height), 0);
    // Tall photos stand side by side under the masthead.
    const rows = [2, 3]
      .flatMap((count) => column(next, [count], band, GUTTER))
      .flatMap((row) => [1, 1.15, 1.3, 1.5].map((by) => stretched(row, by, GUTTER)))
      .flatMap((row) => [row, reshaped(row, (x) => ({ x: x + INDENT }))])
      .filter((row) => widthOf(row) > SLIDE_WIDTH);
    return [...pastTheSeam(next, band), ...atCost(4.5, rows)];
  },
  groups(next, { height }) {
    const page = (kind: string, counts: number[], top: number, bottom: number) =>
      column(next, counts, bandWithin(height, top * height, bottom * height), GUTTER).map(
        (group) => ({ ...group, kind }),
      );
    return [
      ...page('full', [1], 0, 0),
      ...page('high', [1], 0, 0.36),
      ...page('low', [1], 0.36, 0),
      ...page('inset', [1], 0.2, 0.2),
      ...page('stack', [1, 1], 0.07, 0.11),
      ...atCost(1, page('stack', [1, 1, 1], 0.07, 0.11)),
      ...atCost(0.5, page('stack', [2, 1], 0.07, 0.11)),
    ];
  },
  background: () => ({ color: PAPER }),
  inFront({ groups, prints, height }, { title }) {
    const masthead = mastheadOf(height);
    const width = tileWindow({ width: SLIDE_WIDTH, height }).width - 120;
    const x = SLIDE_WIDTH / 2;
    const folios = groups.slice(1).flatMap((group) => {
      const [first, last] = [group.prints[0], group.prints.at(-1)];
      if (!first || !last || last.box.height > height - 1) return [];
      const bottom = last.box.y + last.box.height;
      const y = bottom < height - 1 ? bottom + 52 : first.box.y - 58;
      return words(
        numeral(prints.indexOf(last)),
        { x: last.box.x, y },
        { font: 'display', sizePt: 60 },
      );
    });
    return [
      words(
        title,
        { x, y: masthead * 0.68 },
        {
          id: TITLE_ID,
          font: 'display',
          sizePt: sizeToFit(title, width, 0.52, masthead * 0.4),
          align: 'center',
          anchor: 0.5,
          wrap: width + 100,
        },
      ),
      block({ x: x - 50, y: masthead * 0.36, width: 100, height: 3 }, INK, { shape: 'line' }),
      ...folios,
    ];
  },
};
