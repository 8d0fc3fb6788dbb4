// Whether two tiles show the same post. The small sample that every stored picture has rules out
// most pairs, and finer ones decide the rest.
import { range } from 'es-toolkit';

import type { Rect } from '@/lib/canvas/geometry';
import { type Pixels, SAMPLE_SIZE } from '@/lib/photo/codec';

import type { Span } from './find/pixels';
import { agreeClosely, type Fine, FINE_SIZE, fineOf } from './fineLikeness';

const { width: ACROSS, height: DOWN } = SAMPLE_SIZE;
const FINE_PER_DOT = FINE_SIZE.width / ACROSS;
/** The dots in the top right corner that a badge may cover, each way. */
const BADGE_DOTS = 6;
const LEAST_LINES = 3;
/** Levels by which compression may move a dot. */
const NOISE = 11;
/** The share of a dot by which two cuts of one tile may be out of step. */
const SLIP = 0.48;
/** Shares of the dots that differ: the most for one post, and the least for unrelated ones. */
const DIFFERING = { same: 0.04, unrelated: 0.25 };
/** The same for the first lines alone, which saves most of the work in a large plan. */
const HOPELESS = 0.5;

export const WHOLE: Span = { from: 0, to: 1 };

export interface Sample {
  /** RGBA, of SAMPLE_SIZE. */
  dots: Uint8Array;
  fine?: Fine;
  /** The part of its height that can be relied on. */
  clear: Span;
}

/** Each fine dot is the mean of four pixels, and each dot the mean of its fine ones. */
export function sampleOf({ rgba, width, height }: Pixels, tile: Rect, clear = WHOLE): Sample {
  const taps = (from: number, length: number, dots: number, most: number, stride: number) =>
    range(dots * 2).map((tap) => {
      const at = Math.floor(from + ((tap + 0.5) * length) / (dots * 2));
      return Math.max(0, Math.min(most - 1, at)) * stride;
    });
  const columns = taps(tile.x, tile.width, FINE_SIZE.width, width, 4);
  const lines = taps(tile.y, tile.height, FINE_SIZE.height, height, width * 4);
  const levels = new Uint8Array(FINE_SIZE.width * FINE_SIZE.height);
  const sums = new Uint16Array(ACROSS * DOWN * 4);

  for (let y = 0, index = 0; y < FINE_SIZE.height; y++) {
    const upper = lines[2 * y]!;
    const lower = lines[2 * y + 1]!;
    const firstDot = ((y / FINE_PER_DOT) | 0) * ACROSS;
    for (let x = 0; x < FINE_SIZE.width; x++) {
      const a = upper + columns[2 * x]!;
      const b = upper + columns[2 * x + 1]!;
      const c = lower + columns[2 * x]!;
      const d = lower + columns[2 * x + 1]!;
      const red = (rgba[a]! + rgba[b]! + rgba[c]! + rgba[d]!) >> 2;
      const green = (rgba[a + 1]! + rgba[b + 1]! + rgba[c + 1]! + rgba[d + 1]!) >> 2;
      const blue = (rgba[a + 2]! + rgba[d + 2]!) >> 1;
      const dot = (firstDot + ((x / FINE_PER_DOT) | 0)) * 4;
      sums[dot]! += red;
      sums[dot + 1]! += green;
      sums[dot + 2]! += blue;
      levels[index++] = (77 * red + 150 * green + 29 * blue) >> 8;
    }
  }
  const dots = Uint8Array.from(sums, (sum) => sum / FINE_PER_DOT ** 2);
  return { dots, fine: fineOf(levels), clear };
}

export interface Likeness {
  /** Tiles are `alike` if they share a template, or if something covers part of one. */
  kind: 'same' | 'alike' | 'unrelated';
  /** How much an agreement says, from near 0 for a flat sliver to 1 for a whole, detailed tile. */
  weight: number;
}

const UNRELATED: Likeness = { kind: 'unrelated', weight: 1 };

/** Undefined if the two have too little in view in common. */
export function compare(a: Sample, b: Sample): Likeness | undefined {
  const { abs, max, min } = Math;
  const clear = { from: max(a.clear.from, b.clear.from), to: min(a.clear.to, b.clear.to) };
  // The outermost dots may hold some gutter, or a scroll bar.
  const top = Math.ceil(clear.from * DOWN + 0.1);
  const bottom = Math.floor(clear.to * DOWN - 0.1);
  if (bottom - top < LEAST_LINES) return undefined;
  const one = a.dots;
  const other = b.dots;
  const count = (bottom - top) * (ACROSS - 2);
  let differing = 0;
  let detail = 0;

  for (let y = top; y < bottom; y++) {
    const right = ACROSS - (y < BADGE_DOTS ? BADGE_DOTS : 2);
    for (let at = (y * ACROSS + 1) * 4 + 1; at < (y * ACROSS + right) * 4; at += 4) {
      const green = one[at]!;
      const contrast = max(
        abs(one[at - 4]! - green),
        abs(one[at + 4]! - green),
        abs(one[at - ACROSS * 4]! - green),
        abs(one[at + ACROSS * 4]! - green),
      );
      // A JPEG keeps red and blue less well than green.
      const tint = max(abs(one[at - 1]! - other[at - 1]!), abs(one[at + 1]! - other[at + 1]!));
      const difference = max(abs(other[at]! - green), tint / 2.5);
      if (difference > NOISE + contrast * SLIP) differing++;
      if (contrast > NOISE / 2) detail++;
    }
    const isHopeless = y > top && differing > (y + 1 - top) * ACROSS * HOPELESS;
    if (isHopeless || differing > count * DIFFERING.unrelated) return UNRELATED;
  }
  const isSame =
    differing <= count * DIFFERING.same &&
    (!a.fine || !b.fine || agreeClosely(a.fine, b.fine, clear));
  const weight = min(1, (detail * 4 + count / 4) / (ACROSS * DOWN));
  return { kind: isSame ? 'same' : 'alike', weight };
}
