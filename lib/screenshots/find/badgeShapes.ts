// The white icons in a tile's corner, each as a test of the points of a unit square.

import type { Badge } from '@/constants/badges';

export type Shape = (x: number, y: number) => boolean;

/** A square from the origin to `side`. */
const rounded =
  (side: number, radius: number): Shape =>
  (x, y) => {
    const past = (at: number) => Math.max(0, Math.abs(at - side / 2) - (side / 2 - radius));
    return Math.hypot(past(x), past(y)) <= radius;
  };

const playMark =
  (left: number, tip: number, middle: number): Shape =>
  (x, y) =>
    x >= left && Math.abs(y - middle) <= (tip - x) * 0.58;

const [front, back, between] = [rounded(0.81, 0.21), rounded(1, 0.38), rounded(0.91, 0.3)];
const carousel: Shape = (x, y) =>
  front(x, y) || (x > 0.28 && y > 0.28 && back(x, y) && !between(x, y));

const screen = rounded(1, 0.29);
const [middlePlay, lowPlay] = [playMark(0.31, 0.77, 0.5), playMark(0.37, 0.71, 0.63)];
const player: Shape = (x, y) => screen(x, y) && !middlePlay(x, y);

const clapperboard: Shape = (x, y) => {
  const isSlash = [0.24, 0.57].some((top) => Math.abs(x - top - y * 0.58) < 0.04);
  return screen(x, y) && (y < 0.23 ? !isSlash : y > 0.3 && !lowPlay(x, y));
};

/** It leans right, so it is measured along the diagonal from its point. */
const pin: Shape = (x, y) => {
  const along = (x + 1 - y) / 2;
  const aside = Math.abs(x + y - 1) / 2;
  if (along < 0.34) return along > 0 && aside < 0.03;
  return along < 0.84 && aside < Math.max(0.27 - (along - 0.34) * 0.6, 0.15, along * 0.3 - 0.06);
};

export const BAKED_BADGES: { badge: Badge; shape: Shape }[] = [
  { badge: 'carousel', shape: carousel },
  { badge: 'reel', shape: player },
  { badge: 'reel', shape: clapperboard },
  { badge: 'pin', shape: pin },
];
