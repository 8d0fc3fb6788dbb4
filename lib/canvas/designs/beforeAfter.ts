import type { Design, Group } from './engine/design';
import { bandWithin, column, hung, singles } from './engine/groups';
import { PAPER, pastSeam, words } from './engine/trimmings';

const SPACE = 36;
const LABEL_ROOM = 96;

/** Photos in pairs, as they were picked: each small original leads to its large result. */
export const beforeAfter: Design = {
  label: 'Before, after',
  leads: [140, 170, 200],
  tail: 90,
  gaps: [130, 100, 170, 220],
  keepsOrder: true,
  groups(next, { height }) {
    const [before, after] = next;
    const hanging = { band: bandWithin(height, 150, 110), sides: [1100, 1000, 900, 800, 700, 600] };
    if (!after) return singles(next, hanging, () => 0.5);
    const sideBySide = hanging.sides.flatMap((side) =>
      [0.72, 0.86, 1].map((share): Group => {
        const first = hung(before, hanging, side * share, 1);
        const second = hung(after, hanging, side, 1);
        const box = { ...second.box, x: first.box.width + SPACE };
        // Both stand on one line, with the taller in the middle of the slide.
        const lift = (Math.min(first.box.y, box.y) - hanging.band.y) / 2;
        const prints = [first, { ...second, box }].map((print) => ({
          ...print,
          box: { ...print.box, y: print.box.y - lift },
        }));
        return { kind: 'pair', prints };
      }),
    );
    const stacked = [130, 190, height * 0.22, height * 0.3].flatMap((top) =>
      column(next, [1, 1], bandWithin(height, top, top - 50), LABEL_ROOM),
    );
    return [...sideBySide, ...stacked];
  },
  background: () => ({ color: PAPER }),
  inFront: ({ groups }) =>
    groups
      .filter(({ prints }) => prints.length === 2)
      .flatMap(({ prints }) =>
        prints.map(({ box }, index) =>
          words(
            index === 0 ? 'Before' : 'After',
            { x: pastSeam(box.x, 170), y: box.y - 40 },
            {
              font: 'display',
              bold: index === 1,
              sizePt: 50,
            },
          ),
        ),
      ),
};
