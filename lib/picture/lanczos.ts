// Lanczos resampling. Each output pixel depends only on its place in the whole photo, so pieces
// that are resampled apart join without a seam.
import { clamp } from './geometry';

const LOBES = 3;
/** Weights are fixed-point numbers with this many fractional bits. */
const BITS = 14;
const ONE = 1 << BITS;

/** For a run of output pixels along one axis: which source pixels each one mixes, and how. */
export interface Taps {
  /** The run of source pixels that is read. */
  from: number;
  span: number;
  perPixel: number;
  starts: Int32Array;
  weights: Int32Array;
}

const sinc = (x: number) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
const kernel = (x: number) => (Math.abs(x) < LOBES ? sinc(x) * sinc(x / LOBES) : 0);

/** Taps for `count` pixels from `offset`, when `sourceLength` pixels are drawn `drawnLength` long. */
export function tapsFor(sourceLength: number, drawnLength: number, offset: number, count: number) {
  const step = sourceLength / drawnLength;
  const stretch = Math.max(1, step);
  const perPixel = step === 1 ? 1 : Math.min(sourceLength, Math.ceil(2 * LOBES * stretch));
  const centreOf = (index: number) => (offset + index + 0.5) * step - 0.5;
  const startOf = (index: number) =>
    clamp(Math.floor(centreOf(index) - perPixel / 2) + 1, 0, sourceLength - perPixel);

  const from = startOf(0);
  const starts = new Int32Array(count);
  const weights = new Int32Array(count * perPixel);
  for (let index = 0; index < count; index++) {
    const start = startOf(index);
    const shares = Array.from({ length: perPixel }, (_, tap) =>
      kernel((start + tap - centreOf(index)) / stretch),
    );
    const sum = shares.reduce((total, share) => total + share);
    starts[index] = start - from;
    weights.set(
      shares.map((share) => Math.round((share / sum) * ONE)),
      index * perPixel,
    );
  }
  return { from, span: startOf(count - 1) + perPixel - from, perPixel, starts, weights };
}

const toByte = (sum: number) => (sum < 0 ? 0 : sum >= 255 * ONE ? 255 : sum >> BITS);

/** Resamples each row and writes it as a column, so that doing it twice covers both axes. */
function resampleRows(source: Int32Array, { span, perPixel, starts, weights }: Taps) {
  const rows = source.length / span;
  const count = starts.length;
  const result = new Int32Array(rows * count);
  for (let row = 0; row < rows; row++) {
    for (let index = 0, weightAt = 0; index < count; index++) {
      let red = ONE / 2;
      let green = ONE / 2;
      let blue = ONE / 2;
      for (let at = row * span + starts[index]!, end = at + perPixel; at < end; at++) {
        const pixel = source[at]!;
        const weight = weights[weightAt++]!;
        red = (red + Math.imul(pixel & 255, weight)) | 0;
        green = (green + Math.imul((pixel >> 8) & 255, weight)) | 0;
        blue = (blue + Math.imul((pixel >> 16) & 255, weight)) | 0;
      }
      result[index * rows + row] =
        toByte(red) | (toByte(green) << 8) | (toByte(blue) << 16) | (255 << 24);
    }
  }
  return result;
}

/** Takes the opaque RGBA pixels that the taps read, and gives the pixels that they describe. */
export const resample = (rgba: ArrayBuffer, across: Taps, down: Taps) =>
  new Uint8Array(resampleRows(resampleRows(new Int32Array(rgba), across), down).buffer);
