// Lanczos resampling. Each output pixel depends only on its place in the whole photo, so pieces
// that are resampled apart join without a seam.
import { clamp } from 'es-toolkit';

const LOBES = 3;
/** Weights are fixed-point numbers with this many fractional bits. */
const BITS = 8;
const ONE = 1 << BITS;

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

// A double has room for the sums of all three channels, so one multiplication serves a pixel.
const LANE = 2 ** 17;
/** Ringing takes a sum up to this many levels below black, or above white. */
const OVERSHOOT = 128;
const EMPTY_SUM = (OVERSHOOT + 0.5) * ONE * (1 + LANE + LANE * LANE);
const CLAMPED = Uint8Array.from({ length: LANE / ONE }, (_, at) => clamp(at - OVERSHOOT, 0, 255));

const inLanes = (pixel: number) =>
  ((pixel & 0xff) | ((pixel & 0xff00) << 9)) + (pixel & 0xff0000) * 2 ** 18;

/** The lowest lane moves up by `shift` bits, and the highest down: 16 swaps red and blue. */
function toPixel(sum: number, shift: number) {
  const high = (sum * 2 ** -25) | 0;
  return (
    (CLAMPED[((sum | 0) >> BITS) & 511]! << shift) |
    (CLAMPED[high & 511]! << 8) |
    (CLAMPED[high >> 17]! << (16 - shift)) |
    (255 << 24)
  );
}

/** Opaque pixels, one number each, whose rows are `stride` apart. */
export interface Rows {
  pixels: Int32Array;
  stride: number;
  isBlueFirst: boolean;
}

// Kept between calls, to spare the garbage collector.
let lanes = new Float64Array();
let halfway = new Int32Array();

/**
 * Resamples each row and writes it as a column, so that doing it twice covers both axes. Five rows
 * and two columns share what is read, and the last row stands in for any that a five lacks.
 */
function resampleRows(source: Rows, rows: number, taps: Taps, target: Rows) {
  const { span, count, perPair, pairStarts, weights } = taps;
  const [{ pixels, stride }, result, line] = [source, target.pixels, lanes];
  const shift = source.isBlueFirst === target.isBlueFirst ? 0 : 16;
  for (let a = 0; a < rows; a += 5) {
    const b = Math.min(a + 1, rows - 1);
    const c = Math.min(a + 2, rows - 1);
    const d = Math.min(a + 3, rows - 1);
    const e = Math.min(a + 4, rows - 1);
    for (let x = 0, at = 0; x < span; x++) {
      line[at++] = inLanes(pixels[a * stride + x]!);
      line[at++] = inLanes(pixels[b * stride + x]!);
      line[at++] = inLanes(pixels[c * stride + x]!);
      line[at++] = inLanes(pixels[d * stride + x]!);
      line[at++] = inLanes(pixels[e * stride + x]!);
    }
    for (let index = 0, weightAt = 0; index < count; index += 2) {
      // prettier-ignore
      let a0 = EMPTY_SUM, b0 = a0, c0 = a0, d0 = a0, e0 = a0, a1 = a0, b1 = a0, c1 = a0, d1 = a0, e1 = a0;
      for (let at = pairStarts[index >> 1]! * 5, end = at + perPair * 5; at < end; at += 5) {
        const left = weights[weightAt++]!;
        const right = weights[weightAt++]!;
        a0 += line[at]! * left;
        a1 += line[at]! * right;
        b0 += line[at + 1]! * left;
        b1 += line[at + 1]! * right;
        c0 += line[at + 2]! * left;
        c1 += line[at + 2]! * right;
        d0 += line[at + 3]! * left;
        d1 += line[at + 3]! * right;
        e0 += line[at + 4]! * left;
        e1 += line[at + 4]! * right;
      }
      let column = index * target.stride;
      result[column + a] = toPixel(a0, shift);
      result[column + b] = toPixel(b0, shift);
      result[column + c] = toPixel(c0, shift);
      result[column + d] = toPixel(d0, shift);
      result[column + e] = toPixel(e0, shift);
      if (index + 1 === count) break;
      column += target.stride;
      result[column + a] = toPixel(a1, shift);
      result[column + b] = toPixel(b1, shift);
      result[column + c] = toPixel(c1, shift);
      result[column + d] = toPixel(d1, shift);
      result[column + e] = toPixel(e1, shift);
    }
  }
}

/** Takes the pixels that the taps read, and writes the pixels that they describe. */
export function resample(source: Rows, across: Taps, down: Taps, target: Rows) {
  const longest = 5 * Math.max(across.span + across.perPair, down.span + down.perPair);
  if (lanes.length < longest) lanes = new Float64Array(longest);
  if (halfway.length < down.span * across.count) halfway = new Int32Array(down.span * across.count);
  const turned = { pixels: halfway, stride: down.span, isBlueFirst: false };
  resampleRows(source, down.span, across, turned);
  resampleRows(turned, across.count, down, target);
}
