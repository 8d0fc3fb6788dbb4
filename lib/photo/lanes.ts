// A double has room for three sums, so one multiplication serves a pixel's three channels, or three
// rows of a plane. This puts samples into those lanes for the resampler, and takes them out.
import { clamp } from 'es-toolkit';

/** Weights are fixed-point numbers with this many fractional bits. */
const BITS = 8;
export const ONE = 1 << BITS;
const LANE = 2 ** 17;
/** Ringing takes a sum up to this many levels below black, or above white. */
const OVERSHOOT = 128;
export const EMPTY_SUM = (OVERSHOOT + 0.5) * ONE * (1 + LANE + LANE * LANE);
const CLAMPED = Uint8Array.from({ length: LANE / ONE }, (_, at) => clamp(at - OVERSHOOT, 0, 255));
/** Lines of doubles that are resampled together, interleaved. */
export const LINES = 5;

/** Opaque pixels in either order of channels, or a plane of single bytes. */
type Layout = 'rgb' | 'bgr' | 'plane';

/** Rows that are `stride` samples apart, from the sample at `start`. */
export const rowsOf = (buffer: ArrayBufferLike, stride: number, layout: Layout, start = 0) => ({
  bytes: new Uint8Array(buffer),
  pixels: new Int32Array(buffer, 0, buffer.byteLength >> 2),
  stride,
  layout,
  start,
});
export type Rows = ReturnType<typeof rowsOf>;

const lowOf = (sum: number) => CLAMPED[((sum | 0) >> BITS) & 511]!;
const upperOf = (sum: number) => (sum * 2 ** -25) | 0;
const middleOf = (upper: number) => CLAMPED[upper & 511]!;
const highOf = (upper: number) => CLAMPED[(upper >> 17) & 511]!;

type Move = [
  rows: Rows,
  row: number,
  lastRow: number,
  lines: Float64Array,
  line: number,
  count: number,
];

interface Packing {
  rowsALine: number;
  load(...move: Move): void;
  /** Writes the line as a column. */
  store(...move: [...Move, swapsRedAndBlue: boolean]): void;
}

const byChannel: Packing = {
  rowsALine: 1,
  load({ pixels, stride, start }, row, _lastRow, lines, line, count) {
    for (let from = start + row * stride, end = from + count; from < end; from++, line += LINES) {
      const pixel = pixels[from]!;
      lines[line] = ((pixel & 0xff) | ((pixel & 0xff00) << 9)) + (pixel & 0xff0000) * 2 ** 18;
    }
  },
  store({ pixels, stride, start }, row, _lastRow, lines, line, count, swapsRedAndBlue) {
    const shift = swapsRedAndBlue ? 16 : 0;
    for (let to = start + row, end = count * LINES; line < end; to += stride, line += LINES) {
      const sum = lines[line]!;
      const upper = upperOf(sum);
      pixels[to] =
        (lowOf(sum) << shift) |
        (middleOf(upper) << 8) |
        (highOf(upper) << (16 - shift)) |
        (255 << 24);
    }
  },
};

/** The last row stands in for any that a three lacks. */
const byRow: Packing = {
  rowsALine: 3,
  load({ bytes, stride, start }, row, lastRow, lines, line, count) {
    const second = Math.min(1, lastRow - row) * stride;
    const third = Math.min(2, lastRow - row) * stride;
    for (let from = start + row * stride, end = from + count; from < end; from++, line += LINES) {
      lines[line] = (bytes[from]! | (bytes[from + second]! << 17)) + bytes[from + third]! * 2 ** 34;
    }
  },
  store({ bytes, stride, start }, row, lastRow, lines, line, count) {
    const second = Math.min(1, lastRow - row);
    const third = Math.min(2, lastRow - row);
    for (let to = start + row, end = count * LINES; line < end; to += stride, line += LINES) {
      const sum = lines[line]!;
      const upper = upperOf(sum);
      bytes[to] = lowOf(sum);
      bytes[to + second] = middleOf(upper);
      bytes[to + third] = highOf(upper);
    }
  },
};

export const packingOf = ({ layout }: Rows) => (layout === 'plane' ? byRow : byChannel);
