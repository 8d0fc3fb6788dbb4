import { maxBy, range, sortBy } from 'es-toolkit';

import { SLIDE_WIDTH } from '@/constants/instagram';

import { WHITE } from '../composition';
import type { Brief, Design, Group, Subject } from './engine/design';
import { atCost, bandWithin, column, hung } from './engine/groups';

const DRESS = { border: { width: 14, color: WHITE }, shadow: 0.5 };
const INSET = 70;
const PHOTOS_TO_A_VIEW = 2.3;
const TRIES = 3;

const wideness = ({ shape }: Subject) => Math.round(shape * 2);
const widthAsView = ({ shape }: Subject, height: number) => Math.max(900, shape * height * 0.95);

/** The widest photos are spread evenly among the others, with the widest of all first. */
function withViewsSpread(subjects: Subject[]) {
  const count = Math.ceil(subjects.length / PHOTOS_TO_A_VIEW);
  const views = sortBy(subjects, [(subject) => -wideness(subject)]).slice(0, count);
  const others = subjects.filter((subject) => !views.includes(subject));
  const shareOf = (index: number) => Math.ceil((index * others.length) / count);
  return views.flatMap((view, index) => [
    view,
    ...others.slice(shareOf(index), shareOf(index + 1)),
  ]);
}

/** The widest of some photos fills the slides, and the others lie on it, away from its subject. */
function overView(subjects: Subject[], { height, random }: Brief): Group[] {
  const view = maxBy(subjects, wideness);
  if (!view) return [];
  const others = subjects.filter((subject) => subject !== view);
  const width = widthAsView(view, height);
  if (others.length > width / (0.8 * SLIDE_WIDTH) + 0.4) return [];
  const share = (width - INSET) / others.length;
  const hanging = { band: bandWithin(height, INSET), sides: [], dress: () => DRESS };
  const turn = random.oneOf([0, 1]);
  const prints = others.map((subject, index) => {
    const print = hung(subject, hanging, random.between(0.34, 0.42) * height, (index + turn) % 2);
    const play = share - INSET - print.box.width;
    const aside = random.between(0, 0.3) ** 2 * 3;
    const isLeft = (index + 0.5) / others.length < view.focus.x + random.between(-0.1, 0.1);
    const x = INSET + share * index + play * (isLeft ? aside : 1 - aside);
    return { ...print, box: { ...print.box, x } };
  });
  if (prints.some(({ box }) => box.width > share - INSET / 2)) return [];
  const backdrop = { subject: view, box: { x: 0, y: 0, width, height } };
  const cost = others.length === 0 ? 6 : view.shape < 1 ? 3 : 0;
  return [{ kind: `${others.length}`, prints: [backdrop, ...prints], cost }];
}

/** Prints that lie over a panorama, or over the widest photos that there are. */
export const layered: Design = {
  label: 'Over a view',
  leads: [0],
  gaps: [0],
  gutter: 0,
  pace: 1.25,
  order: withViewsSpread,
  groups: (next, brief) => [
    ...range(1, Math.min(next.length, 5) + 1).flatMap((count) =>
      range(count > 1 ? TRIES : 1).flatMap(() => overView(next.slice(0, count), brief)),
    ),
    // Too many tall or long photos for twenty slides are stacked.
    ...atCost(16, column(next, [1, 1], bandWithin(brief.height, 0), 0)),
    ...atCost(30, column(next, [1, 1, 1, 1], bandWithin(brief.height, 0), 0)),
  ],
  background: () => ({ color: WHITE }),
};
