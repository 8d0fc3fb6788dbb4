// Lanczos resampling. Each output pixel depends only on its place in the whole photo, so pieces
// that are resampled apart join without a seam.
import { clamp } from 'es-toolkit';

const LOBES = 3;
/** Weights are fixed-point numbers with this many fractional bits. */
const BITS = 14;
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
    for (let tap = 0; tap < perPixel; tap++) own[tap] = Math.round((own[tap]! / sum) * ONE);
    starts[index] = start - from;
  }
  return { from, span, perPixel, starts, weights };
}

const toByte = (sum: number) => (sum < 0 ? 0 : sum >= 255 * ONE ? 255 : sum >> BITS);
const toPixel = (red: number, green: number, blue: number) =>
  toByte(red | 0) | (toByte(green | 0) << 8) | (toByte(blue | 0) << 16) | (255 << 24);

/** A double has room for two rows' sums, the second times this, which halves the multiplying. */
const LANE = 2 ** 26;
const secondOf = (pair: number) => Math.floor(pair / LANE + 0.5);

/** Resamples each row and writes it as a column, so that doing it twice covers both axes. */
function resampleRows(source: Int32Array, { span, perPixel, starts, weights }: Taps) {
  const rows = source.length / span;
  const count = starts.length;
  const result = new Int32Array(rows * count);
  const pairs = new Float64Array(span * 3);
  for (let row = 0; row < rows; row += 2) {
    const next = Math.min(row + 1, rows - 1);
    for (let x = 0, at = 0; x < span; x++) {
      const first = source[row * span + x]!;
      const second = source[next * span + x]!;
      pairs[at++] = (first & 255) + (second & 255) * LANE;
      pairs[at++] = ((first >> 8) & 255) + ((second >> 8) & 255) * LANE;
      pairs[at++] = ((first >> 16) & 255) + ((second >> 16) & 255) * LANE;
    }
    for (let index = 0, weightAt = 0; index < count; index++) {
      let red = (ONE / 2) * (1 + LANE);
      let green = red;
      let blue = red;
      for (let at = starts[index]! * 3, end = at + perPixel * 3; at < end; at += 3) {
        const weight = weights[weightAt++]!;
        red += pairs[at]! * weight;
        green += pairs[at + 1]! * weight;
        blue += pairs[at + 2]! * weight;
      }
      const nextRed = secondOf(red);
      const nextGreen = secondOf(green);
      const nextBlue = secondOf(blue);
      result[index * rows + next] = toPixel(nextRed, nextGreen, nextBlue);
      result[index * rows + row] = toPixel(
        red - nextRed * LANE,
        green - nextGreen * LANE,
        blue - nextBlue * LANE,
      );
    }
  }
  return result;
}

/** Takes the opaque RGBA pixels that the taps read, and gives the pixels that they describe. */
export const resample = (rgba: ArrayBuffer, across: Taps, down: Taps) =>
  new Uint8Array(resampleRows(resampleRows(new Int32Array(rgba), across), down).buffer);
