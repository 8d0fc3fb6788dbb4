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
  perPixel: number;
  starts: Int32Array;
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
  const starts = new Int32Array(count);
  const weights = new Float64Array(count * perPixel);
  for (let index = 0; index < count; index++) {
    const start = startOf(index);
    const own = weights.subarray(index * perPixel, (index + 1) * perPixel);
    let sum = 0;
    for (let tap = 0; tap < perPixel; tap++) {
      sum += own[tap] = kernel((start + tap - centreOf(index)) / stretch);
    }
    // Each weight makes up for the last one's rounding, so flat and smooth areas stay exact.
    for (let tap = 0, owed = 0; tap < perPixel; tap++) {
      owed += (own[tap]! / sum) * ONE;
      owed -= own[tap] = Math.round(owed);
    }
    starts[index] = start - from;
  }
  return { from, span, perPixel, starts, weights };
}

// A double has room for the sums of all three channels, so one multiplication serves a pixel.
const LANE = 2 ** 17;
/** Ringing takes a sum up to this many levels below black, or above white. */
const OVERSHOOT = 128;
const EMPTY_SUM = (OVERSHOOT + 0.5) * ONE * (1 + LANE + LANE * LANE);
const CLAMPED = Uint8Array.from({ length: LANE / ONE }, (_, at) => clamp(at - OVERSHOOT, 0, 255));

const inLanes = (pixel: number) =>
  ((pixel & 0xff) | ((pixel & 0xff00) << 9)) + (pixel & 0xff0000) * 2 ** 18;

function toPixel(sum: number) {
  const high = (sum * 2 ** -25) | 0;
  const low = (sum - high * 2 ** 25) | 0;
  return (
    CLAMPED[(low >> BITS) & 511]! |
    (CLAMPED[high & 511]! << 8) |
    (CLAMPED[high >> 17]! << 16) |
    (255 << 24)
  );
}

/**
 * Resamples each row and writes it as a column, so that doing it twice covers both axes. Four rows
 * share each weight that is read, and the last row stands in for any that a four lacks.
 */
function resampleRows(source: Int32Array, { span, perPixel, starts, weights }: Taps) {
  const rows = source.length / span;
  const count = starts.length;
  const result = new Int32Array(rows * count);
  const lanes = new Float64Array(span * 4);
  for (let a = 0; a < rows; a += 4) {
    const b = Math.min(a + 1, rows - 1);
    const c = Math.min(a + 2, rows - 1);
    const d = Math.min(a + 3, rows - 1);
    for (let x = 0, at = 0; x < span; x++) {
      lanes[at++] = inLanes(source[a * span + x]!);
      lanes[at++] = inLanes(source[b * span + x]!);
      lanes[at++] = inLanes(source[c * span + x]!);
      lanes[at++] = inLanes(source[d * span + x]!);
    }
    for (let index = 0, weightAt = 0; index < count; index++) {
      let sumA = EMPTY_SUM;
      let sumB = EMPTY_SUM;
      let sumC = EMPTY_SUM;
      let sumD = EMPTY_SUM;
      for (let at = starts[index]! << 2, end = at + (perPixel << 2); at < end; at += 4) {
        const weight = weights[weightAt++]!;
        sumA += lanes[at]! * weight;
        sumB += lanes[at + 1]! * weight;
        sumC += lanes[at + 2]! * weight;
        sumD += lanes[at + 3]! * weight;
      }
      const column = index * rows;
      result[column + a] = toPixel(sumA);
      result[column + b] = toPixel(sumB);
      result[column + c] = toPixel(sumC);
      result[column + d] = toPixel(sumD);
    }
  }
  return result;
}

/** Takes the opaque RGBA pixels that the taps read, and gives the pixels that they describe. */
export const resample = (rgba: ArrayBuffer, across: Taps, down: Taps) =>
  new Uint8Array(resampleRows(resampleRows(new Int32Array(rgba), across), down).buffer);
