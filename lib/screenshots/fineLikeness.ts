// Tells apart tiles that are alike from afar, such as quotes on one template. Each small block of
// one must have the same pattern of light and dark as the other's.
import { range } from 'es-toolkit';

import type { Span } from './find/pixels';

export const FINE_SIZE = { width: 72, height: 96 };

const { width: ACROSS, height: DOWN } = FINE_SIZE;
const BLOCK = 8;
/** The dots left out around the edge, where a gutter or a scroll bar may lie. */
const MARGIN = 4;
const BADGE_DOTS = 18;
/** The variance of a block that holds more than noise. */
const LEAST_DETAIL = 100;
const LEAST_CORRELATION = 0.68;
/** Fine texture doesn't survive scaling, so a photo may lose one block in this many. */
const BLOCKS_A_MISS = 16;
/** Two cuts of a tile may be a dot out of step. */
const SLIPS = [0, -1, 1].flatMap((down) => [0, -1, 1].map((across) => down * ACROSS + across));

const OFFSETS = range(BLOCK).flatMap((y) => range(BLOCK).map((x) => y * ACROSS + x));
const BLOCKS = range(MARGIN, DOWN - MARGIN, BLOCK)
  .flatMap((y) => range(MARGIN, ACROSS - MARGIN, BLOCK).map((x) => ({ x, y })))
  .filter(({ x, y }) => y >= BADGE_DOTS || x + BLOCK <= ACROSS - BADGE_DOTS)
  .map(({ x, y }) => y * ACROSS + x);

/** Levels of FINE_SIZE, and where the blocks with detail start. */
export interface Fine {
  levels: Uint8Array;
  detailed: number[];
}

function covariance(a: Uint8Array, atA: number, b: Uint8Array, atB: number) {
  let sumA = 0;
  let sumB = 0;
  let products = 0;
  for (let index = 0; index < OFFSETS.length; index++) {
    const one = a[atA + OFFSETS[index]!]!;
    const other = b[atB + OFFSETS[index]!]!;
    sumA += one;
    sumB += other;
    products += one * other;
  }
  return (products - (sumA * sumB) / OFFSETS.length) / OFFSETS.length;
}

const variance = (levels: Uint8Array, at: number) => covariance(levels, at, levels, at);

export const fineOf = (levels: Uint8Array): Fine => ({
  levels,
  detailed: BLOCKS.filter((at) => variance(levels, at) > LEAST_DETAIL),
});

function isFoundIn(other: Fine, { levels, detailed }: Fine, clear: Span) {
  let missesLeft = Math.floor(detailed.length / BLOCKS_A_MISS);
  return detailed.every((at) => {
    const top = Math.floor(at / ACROSS);
    if (top - 1 < clear.from * DOWN || top + BLOCK + 1 > clear.to * DOWN) return true;
    const own = variance(levels, at);
    const isFound = SLIPS.some((slip) => {
      const both = Math.sqrt(own * Math.max(variance(other.levels, at + slip), own / 4));
      return covariance(levels, at, other.levels, at + slip) > LEAST_CORRELATION * both;
    });
    return isFound || missesLeft-- > 0;
  });
}

export const agreeClosely = (a: Fine, b: Fine, clear: Span) =>
  isFoundIn(b, a, clear) && isFoundIn(a, b, clear);
