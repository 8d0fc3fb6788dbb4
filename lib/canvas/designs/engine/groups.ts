// The groups that designs are made of.
import { chunk, clamp, meanBy, minBy, sum, sumBy } from 'es-toolkit';

import { SLIDE_WIDTH } from '@/constants/instagram';

import { lostBetween } from './costs';
import type { Brief, Dress, Group, Next, Print, Subject } from './design';
import type { Size } from '../../geometry';

/** A level stretch of the strip. */
export interface Band {
  y: number;
  height: number;
}

export const bandWithin = (height: number, top: number, bottom = top): Band => ({
  y: top,
  height: height - top - bottom,
});

/** Rows of photos, such as one over two, that fill a band exactly and crop nothing. */
export function column(next: Next, counts: number[], band: Band, gutter: number, dress?: Dress) {
  if (sum(counts) > next.length) return [];
  const rows = counts.map((count, row) => {
    const subjects = next.slice(sum(counts.slice(0, row))).slice(0, count);
    return { subjects, shape: sumBy(subjects, ({ shape }) => shape), gaps: (count - 1) * gutter };
  });
  const width =
    (band.height - (rows.length - 1) * gutter + sumBy(rows, ({ gaps, shape }) => gaps / shape)) /
    sumBy(rows, ({ shape }) => 1 / shape);
  const prints: Print[] = [];
  let { y } = band;
  for (const row of rows) {
    const height = (width - row.gaps) / row.shape;
    let x = 0;
    for (const subject of row.subjects) {
      prints.push({ ...dress, subject, box: { x, y, width: height * subject.shape, height } });
      x += height * subject.shape + gutter;
    }
    y += height + gutter;
  }
  return [{ kind: counts.join(), prints }];
}

export const reshaped = (group: Group, place: (x: number, width: number) => object): Group => ({
  ...group,
  prints: group.prints.map(({ box, ...print }) => ({
    ...print,
    box: { ...box, ...place(box.x, box.width) },
  })),
});

/** Makes boxes wider or narrower, which crops their photos, and keeps the gutter between them. */
export const stretched = (group: Group, by: number, gutter = 0) =>
  reshaped(group, (x, width) => ({ x: x * by, width: (width + gutter) * by - gutter }));

export const atCost = (cost: number, groups: Group[]) =>
  groups.map((group) => ({ ...group, cost }));

/** The first photo, filling a band from the start to some way past the first seam. */
export const pastTheSeam = ([subject]: Next, band: Band): Group[] =>
  [...[120, 200, 300, 420, 560].map((past) => SLIDE_WIDTH + past), subject.shape * band.height]
    .filter((width) => width > SLIDE_WIDTH)
    .map((width) => ({ kind: '1', prints: [{ subject, box: { x: 0, width, ...band } }] }));

/** As that, or else short of the seam, for a photo that is too tall to reach it. */
export const filling = (next: Next, band: Band): Group[] => [
  ...pastTheSeam(next, band),
  ...[880, 760].map((width) => ({
    kind: '1',
    cost: 5,
    prints: [{ subject: next[0], box: { x: 0, width, ...band } }],
  })),
];

/** A box that shows as much of a photo as a square of `side` would, if it can within `tallest`. */
export function sized(shape: number, side: number, tallest: number, { border }: Dress = {}): Size {
  const across = 2 * (border?.width ?? 0);
  const down = across + (border?.foot ?? 0);
  const height = Math.min(side / Math.sqrt(shape), tallest - down);
  return { width: height * shape + across, height: height + down };
}

export interface Hanging {
  band: Band;
  /** As for `sized`. */
  sides: number[];
  dress?: (subject: Subject) => Dress;
  /** The box's shape, if it is not the photo's. */
  shapeOf?: (subject: Subject) => number;
}

/** `level` runs from 0 at the top of the band to 1 at its bottom. */
export function hung(subject: Subject, hanging: Hanging, side: number, level: number): Print {
  const { band, shapeOf } = hanging;
  const dress = hanging.dress?.(subject);
  const size = sized(shapeOf?.(subject) ?? Math.min(subject.shape, 3), side, band.height, dress);
  return {
    ...dress,
    subject,
    box: { x: 0, y: band.y + (band.height - size.height) * level, ...size },
  };
}

/** One photo at each size. */
export const singles = ([subject]: Next, hanging: Hanging, levelOf: () => number): Group[] =>
  hanging.sides.map((side) => ({
    kind: 'single',
    prints: [hung(subject, hanging, side, levelOf())],
  }));

/** Two photos, one high and one low. They clear each other by `space`, or overlap if it is negative. */
export function staggered([one, other]: Next, hanging: Hanging, space: number, { random }: Brief) {
  if (!other) return [];
  return hanging.sides.flatMap((side) =>
    [0, 1].map((level): Group => {
      const bias = random.between(0.86, 1.16);
      const first = hung(one, hanging, side * bias, level);
      const second = hung(other, hanging, side / bias, 1 - level);
      const excess = first.box.height + second.box.height + space - hanging.band.height;
      const { width } = first.box;
      const x = excess > 0 ? width + space : width * random.between(0.25, 0.6);
      // Photos that have height to spare come together, and so still read as a pair.
      const inward = (Math.max(0, -excess) / 2) * (level === 0 ? 1 : -1);
      return {
        kind: 'pair',
        prints: [
          { ...first, box: { ...first.box, y: first.box.y + inward } },
          { ...second, box: { ...second.box, x, y: second.box.y - inward } },
        ],
      };
    }),
  );
}

/** One frame in each band, all of one width, as on strips of film that lie side by side. */
export function frames(next: Next, bands: Band[], dress?: Dress): Group[] {
  const subjects = next.slice(0, bands.length);
  const shapes = subjects.map((subject) => subject.shape);
  // A panorama can lose more than the photo beside it.
  const shape = Math.min(Math.exp(meanBy(shapes, Math.log)), 1.5 * Math.min(...shapes));
  const prints = bands.flatMap((band, row): Print[] => {
    const subject = subjects[row];
    const width = band.height * clamp(shape, 0.7, 2.4);
    return subject ? [{ ...dress, subject, box: { x: 0, width, ...band } }] : [];
  });
  return [{ kind: 'frames', prints }];
}

/** Equal bands, `space` apart, that fill a larger one. */
export function bandsIn({ y, height }: Band, count: number, space: number): Band[] {
  const each = (height - (count - 1) * space) / count;
  return Array.from({ length: count }, (_, row) => ({ y: y + row * (each + space), height: each }));
}

/** Brings photos of like shape together in runs, so that frames of one width crop little. */
export function inLikeRuns(subjects: Subject[], length: number): Subject[] {
  const left = [...subjects];
  return chunk(subjects, length).flatMap((run) => {
    const model = left[0]?.shape ?? 1;
    return run.flatMap(() => {
      const nearest = minBy(left, ({ shape }) => Math.round(8 * lostBetween(shape, model)));
      return nearest ? left.splice(left.indexOf(nearest), 1) : [];
    });
  });
}

/** Moves the photo that suits a place best to the front. */
export function ledBy(subjects: Subject[], unfitness: (subject: Subject) => number) {
  const first = minBy(subjects, unfitness);
  return first ? [first, ...subjects.filter((subject) => subject !== first)] : subjects;
}
