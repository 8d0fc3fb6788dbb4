// Lanczos resampling. Each output pixel depends only on its place in the whole photo, so pieces
// that are resampled apart join without a seam.
import { clamp } from 'es-toolkit';

import { EMPTY_SUM, LINES, ONE, packingOf, type Rows, rowsOf } from './lanes';

const LOBES = 3;

/** For a run of output pixels along one axis: which source pixels each one mixes, and how. */
interface Taps {
  /** The run of source pixels that is read. */
  from: number;
  span: number;
  count: number;
  /** Neighbours read nearly the same pixels, so they go in pairs, whose weights alternate. */
  perPair: number;
  pairStarts: Int32Array;
  weights: Float64Array;
}

const sinc = (x: number) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
const kernel = (x: number) => (Math.abs(x) < LOBES ? sinc(x) * sinc(x / LOBES) : 0);

/** `count` pixels from `offset`, when `sourceLength` pixels are drawn `drawnLength` long. */
type Run = [sourceLength: number, drawnLength: number, offset: number, count: number];

/** Which source pixels a run reads. */
export function spanFor(...[sourceLength, drawnLength, offset, count]: Run) {
  const step = sourceLength / drawnLength;
  const stretch = Math.max(1, step);
  const perPixel = step === 1 ? 1 : Math.min(sourceLength, Math.ceil(2 * LOBES * stretch));
  const centreOf = (index: number) => (offset + index + 0.5) * step - 0.5;
  const startOf = (index: number) =>
    clamp(Math.floor(centreOf(index) - perPixel / 2) + 1, 0, sourceLength - perPixel);
  const from = startOf(0);
  return { from, span: startOf(count - 1) + perPixel - from, perPixel, stretch, centreOf, startOf };
}

export function tapsFor(...run: Run): Taps {
  const { from, span, perPixel, stretch, centreOf, startOf } = spanFor(...run);
  const [, , , count] = run;
  const perPair = perPixel + Math.ceil(stretch);
  const pairStarts = new Int32Array(Math.ceil(count / 2));
  const weights = new Float64Array(pairStarts.length * perPair * 2);
  const exact = new Float64Array(perPixel);
  for (let index = 0; index < count; index++) {
    const [start, pair, side] = [startOf(index), index >> 1, index & 1];
    if (side === 0) pairStarts[pair] = start - from;
    const first = (pair * perPair + start - from - pairStarts[pair]!) * 2 + side;
    let sum = 0;
    for (let tap = 0; tap < perPixel; tap++) {
      sum += exact[tap] = kernel((start + tap - centreOf(index)) / stretch);
    }
    // Each weight makes up for the last one's rounding, so flat and smooth areas stay exact.
    for (let tap = 0, owed = 0; tap < perPixel; tap++) {
      owed += (exact[tap]! / sum) * ONE;
      owed -= weights[first + tap * 2] = Math.round(owed);
    }
  }
  return { from, span, count, perPair, pairStarts, weights };
}

// Kept between calls, to spare the garbage collector.
let lines = new Float64Array();
let sums = new Float64Array();
let halfway = new Uint8Array();

/** Resamples the five interleaved lines. They and two neighbouring results share what is read. */
function mix(from: Float64Array, { perPair, pairStarts, weights }: Taps, to: Float64Array) {
  for (let pair = 0, weightAt = 0, sumAt = 0; pair < pairStarts.length; pair++) {
    // prettier-ignore
    let a0 = EMPTY_SUM, b0 = a0, c0 = a0, d0 = a0, e0 = a0, a1 = a0, b1 = a0, c1 = a0, d1 = a0, e1 = a0;
    for (let at = pairStarts[pair]! * 5, end = at + perPair * 5; at < end; at += 5) {
      const left = weights[weightAt++]!;
      const right = weights[weightAt++]!;
      a0 += from[at]! * left;
      a1 += from[at]! * right;
      b0 += from[at + 1]! * left;
      b1 += from[at + 1]! * right;
      c0 += from[at + 2]! * left;
      c1 += from[at + 2]! * right;
      d0 += from[at + 3]! * left;
      d1 += from[at + 3]! * right;
      e0 += from[at + 4]! * left;
      e1 += from[at + 4]! * right;
    }
    to[sumAt++] = a0;
    to[sumAt++] = b0;
    to[sumAt++] = c0;
    to[sumAt++] = d0;
    to[sumAt++] = e0;
    to[sumAt++] = a1;
    to[sumAt++] = b1;
    to[sumAt++] = c1;
    to[sumAt++] = d1;
    to[sumAt++] = e1;
  }
}

/** Resamples each row and writes it as a column, so that doing it twice covers both axes. */
function resampleRows(source: Rows, rows: number, taps: Taps, target: Rows) {
  const { rowsALine, load, store } = packingOf(source);
  const swaps = source.layout !== target.layout;
  for (let top = 0; top < rows; top += LINES * rowsALine) {
    const used = Math.min(LINES, Math.ceil((rows - top) / rowsALine));
    for (let line = 0; line < used; line++) {
      load(source, top + line * rowsALine, rows - 1, lines, line, taps.span);
    }
    mix(lines, taps, sums);
    for (let line = 0; line < used; line++) {
      store(target, top + line * rowsALine, rows - 1, sums, line, taps.count, swaps);
    }
  }
}

/** Takes the samples that the taps read, and writes those that they describe. */
export function resample(source: Rows, across: Taps, down: Taps, target: Rows) {
  const longest = Math.max(
    ...[across, down].map(({ span, perPair, count }) => span + perPair + count),
  );
  if (lines.length < longest * LINES) {
    [lines, sums] = [new Float64Array(longest * LINES), new Float64Array(longest * LINES)];
  }
  if (halfway.length < 4 * down.span * across.count)
    halfway = new Uint8Array(4 * down.span * across.count);
  const turned = rowsOf(halfway.buffer, down.span, source.layout);
  resampleRows(source, down.span, across, turned);
  resampleRows(turned, across.count, down, target);
}
