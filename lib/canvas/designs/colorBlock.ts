import { centreOf } from '../geometry';
import type { Design } from './engine/design';
import { bandWithin, column, singles } from './engine/groups';
import { block, PAPER, tint } from './engine/trimmings';

const groundOf = (color: string, index: number) =>
  index % 2 === 0 ? tint(color, 27, 28) : tint(color, 85, 34);

/** Each photo straddles two fields of colour, which come from the photos. */
export const colorBlock: Design = {
  label: 'Colour block',
  leads: [110, 150, 80],
  gaps: [110, 80, 150, 190],
  pace: 1.1,
  groups(next, { height }) {
    const band = bandWithin(height, 130);
    return [
      ...singles(next, { band, sides: [1100, 1000, 920, 840, 760] }, () => 0.5),
      ...[band, bandWithin(height, 190)].flatMap((each) => column(next, [1, 1], each, 40)),
      ...[
        [1, 2],
        [1, 1, 1],
      ].flatMap((counts) => column(next, counts, band, 40)),
    ];
  },
  background: ({ subjects }) => ({ color: groundOf(subjects[0]?.color ?? PAPER, 0) }),
  behind({ groups, width, height }) {
    const firsts = groups.flatMap(({ prints }) => prints[0] ?? []);
    return firsts.map(({ box, subject }, index) => {
      const [{ x }, next] = [centreOf(box), firsts[index + 1]];
      const end = next ? centreOf(next.box).x : width;
      return block(
        { x, y: 0, width: end - x, height },
        groundOf((next?.subject ?? subject).color, index + 1),
      );
    });
  },
};
