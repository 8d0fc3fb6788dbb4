// Slides each badge's shape, at each size, over a tile's top right corner.
import { meanBy, once, range, sumBy } from 'es-toolkit';

import type { Badge } from '@/constants/badges';
import type { Rect } from '@/lib/canvas/geometry';

import { BAKED_BADGES, type Shape } from './badgeShapes';
import type { Gray } from './pixels';

export interface FoundBadge {
  badge: Badge;
  box: Rect;
}

/** The corner is resampled to a square of `SIDE` dots, which spans this share of the tile's width. */
const CORNER = 0.28;
const SIDE = 72;
/** In dots: from a desktop's badge to a small phone's. */
const SIZES = [14, 16, 18, 20, 22, 24, 26, 28, 30, 32, 35, 38];
/** How far a badge stands from the tile's edges, in shares of its size. */
const INSET = { min: 0.3, max: 0.8 };
/** The darkness that counts as "not white": on a photo, and on white, where only a shadow shows. */
const CONTRASTS = [110, 36, 12];
/** Small shapes turn up in photos by chance, and large ones seldom. */
const MATCH = { sure: 0.82, large: 0.68, aided: 0.56 };
/** In dots: how far the middles of two tiles' badges may differ. */
const NEAR = 2.5;
const POINTS_ACROSS = 16;
const QUICK_POINTS = 6;

function stencilOf(shape: Shape, size: number) {
  const dots = range(POINTS_ACROSS).map((at) =>
    Math.floor(size * (-0.14 + (1.28 * at) / (POINTS_ACROSS - 1))),
  );
  const coverAt = (x: number, y: number, reach: number) =>
    meanBy([0, 1, 2, 3], (corner) => {
      const [across, down] = [corner & 1 ? reach : -reach, corner & 2 ? reach : -reach];
      return Number(shape((x + 0.5 + across) / size, (y + 0.5 + down) / size));
    });
  const points = dots.flatMap((y) =>
    dots.map((x) => ({
      at: y * SIDE + x,
      cover: coverAt(x, y, 0.5),
      deep: coverAt(x, y, size / 14),
    })),
  );
  function spreadOver(cover: number) {
    const all = points.filter((point) => point.cover === cover && point.deep === cover);
    return range(QUICK_POINTS).map(
      (at) => all[Math.floor(((at + 0.5) * all.length) / QUICK_POINTS)]!.at,
    );
  }
  const mean = meanBy(points, ({ cover }) => cover);
  const length = Math.sqrt(sumBy(points, ({ cover }) => (cover - mean) ** 2));
  return {
    offsets: points.map(({ at }) => at),
    weights: points.map(({ cover }) => (cover - mean) / length),
    inside: spreadOver(1),
    outside: spreadOver(0),
  };
}

const stencils = once(() =>
  BAKED_BADGES.flatMap((kind) =>
    SIZES.map((size) => ({ ...kind, size, ...stencilOf(kind.shape, size) })),
  ),
);

function darknessOf({ levels, width, height }: Gray, left: number, top: number, dot: number) {
  const darkness = new Float32Array(SIDE * SIDE);
  const places = (from: number, length: number) =>
    range(SIDE).map((at) => Math.max(0, Math.min(length - 1.001, from + (at + 0.5) * dot - 0.5)));
  const columns = places(left, width);
  let index = 0;
  for (const y of places(top, height)) {
    for (const x of columns) {
      const at = (y | 0) * width + (x | 0);
      const upper = levels[at]! + (levels[at + 1]! - levels[at]!) * (x % 1);
      const lower = levels[at + width]! + (levels[at + width + 1]! - levels[at + width]!) * (x % 1);
      darkness[index++] = 255 - upper - (lower - upper) * (y % 1);
    }
  }
  return darkness;
}

/** The correlation of a stencil with the whiteness under it. A few points rule most places out. */
function matchAt(white: Float32Array, origin: number, stencil: ReturnType<typeof stencilOf>) {
  const { offsets, weights, inside, outside } = stencil;
  let lead = 0;
  for (let point = 0; point < QUICK_POINTS; point++) {
    const within = white[origin + inside[point]!]!;
    if (within < 0.5) return 0;
    lead += within - white[origin + outside[point]!]!;
  }
  if (lead < QUICK_POINTS * 0.3) return 0;

  let [sum, squares, product] = [0, 0, 0];
  for (let point = 0; point < offsets.length; point++) {
    const value = white[origin + offsets[point]!]!;
    sum += value;
    squares += value * value;
    product += value * weights[point]!;
  }
  return product / Math.sqrt(squares - (sum * sum) / offsets.length);
}

/** In dots of the corner. */
type Match = { badge: Badge; size: number; x: number; y: number; match: number };

/** The places for a badge's left or top edge, as distances from the tile's. */
function insetsFor(size: number, near?: number) {
  const furthest = Math.min(size * INSET.max, SIDE - 1 - size * 1.15);
  const all = range(Math.round(size * INSET.min), Math.floor(furthest) + 1);
  if (near !== undefined) return all.filter((inset) => Math.abs(inset + size / 2 - near) <= NEAR);
  return size > 24 ? all.filter((_, index) => index % 2 === 0) : all;
}

/** Anywhere in the corner, or only at the size and place of another tile's badge. */
function bestMatchIn(darkness: Float32Array, like?: Match) {
  const whitest = darkness.reduce((least, level) => (level < least ? level : least));
  const tried = stencils().filter(({ size }) => !like || Math.abs(size / like.size - 1) < 0.15);
  let best: Match | undefined;
  for (const contrast of CONTRASTS.filter((each) => whitest < each / 4)) {
    const white = darkness.map((level) => (level < contrast ? 1 - level / contrast : 0));
    for (const stencil of tried) {
      const { badge, size } = stencil;
      const insets = insetsFor(size, like && SIDE - like.x - like.size / 2);
      for (const y of insetsFor(size, like && like.y + like.size / 2)) {
        for (const inset of insets) {
          const x = SIDE - size - inset;
          const match = matchAt(white, y * SIDE + x, stencil);
          if (match > (best?.match ?? 0)) best = { badge, size, x, y, match };
        }
      }
    }
    if (best && best.match > MATCH.sure) break;
  }
  return best;
}

/** A screen draws all its badges alike, so one that is plain to see shows where to look for the faint. */
export function findBadges(gray: Gray, tiles: Rect[]): (FoundBadge | undefined)[] {
  const corners = tiles.map(({ x, y, width }) => {
    const dot = (width * CORNER) / SIDE;
    const left = x + width - SIDE * dot;
    return { left, top: y, dot, darkness: darknessOf(gray, left, y, dot) };
  });
  const unaided: (Match | undefined)[] = [];
  const isSure = (found?: Match) => !!found && found.match > MATCH.sure;
  for (const { darkness } of corners)
    if (!unaided.some(isSure)) unaided.push(bestMatchIn(darkness));
  const sure = unaided.find(isSure);

  return corners.map(({ left, top, dot, darkness }, index) => {
    const found = sure ? bestMatchIn(darkness, sure) : unaided[index];
    if (!found) return undefined;
    const { badge, size, x, y, match } = found;
    const least = sure ? MATCH.aided : size > 24 ? MATCH.large : MATCH.sure;
    const box = { x: left + x * dot, y: top + y * dot, width: size * dot, height: size * dot };
    return match > least ? { badge, box } : undefined;
  });
}
