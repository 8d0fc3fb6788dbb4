// A JPEG holds brightness and colour as planes, the colour mostly at half size, and so do the
// imported copy and its thumbnail. Shrinking the planes themselves is half the work of shrinking pixels.
import { sumBy } from 'es-toolkit';

import type { Rect, Size } from '@/lib/canvas/geometry';

import { resample } from '../lanczos';
import { type Rows, rowsOf } from '../lanes';
import { runsOf } from './resampleBitmap';

export interface Planes extends Size {
  /** How many pixels, across and down, share a sample of colour. */
  sharing: Size;
  /** Brightness, and then two of colour. */
  rows: Rows[];
}

const UNSHARED = { width: 1, height: 1 };
const QUARTER = { width: 2, height: 2 };
export const SHARING: Record<string, Size> = {
  I420: QUARTER,
  I422: { width: 2, height: 1 },
  I444: UNSHARED,
};
const JPEG_COLORS = {
  matrix: 'smpte170m',
  fullRange: true,
  primaries: 'bt709',
  transfer: 'iec61966-2-1',
} as const;

export type Memory = (bytes: number) => ArrayBuffer;

/** For one picture at a time. Fresh memory is slow to fill, so each overwrites the last. */
export function keptMemory(): Memory {
  let kept = new ArrayBuffer(0);
  return (bytes) => (kept.byteLength < bytes ? (kept = new ArrayBuffer(bytes)) : kept);
}

/** The runs that shrink a region of a plane, whose samples are shared by `from` and then `to`. */
function runsFor(whole: Size, drawn: Size, region: Rect, from: Size, to: Size) {
  function along(side: keyof Size, offset: number) {
    // A picture may end in half a sample.
    const samples = Math.ceil(whole[side] / from[side]);
    const drawnSamples = (samples * from[side] * drawn[side]) / whole[side] / to[side];
    return runsOf(samples, drawnSamples, offset / to[side], Math.ceil(region[side] / to[side]));
  }
  const [columns, rows] = [along('width', region.x), along('height', region.y)];
  const lengthOf = (runs: typeof rows) => sumBy(runs, ({ count }) => count);
  return { columns, rows, width: lengthOf(columns), area: lengthOf(columns) * lengthOf(rows) };
}

/** A region of the picture as drawn at a size, with its colour at half size. */
export function shrinkPlanes(source: Planes, drawn: Size, region: Rect, memory: Memory): Planes {
  const light = runsFor(source, drawn, region, UNSHARED, UNSHARED);
  const color = runsFor(source, drawn, region, source.sharing, QUARTER);
  const buffer = memory(light.area + 2 * color.area);
  const rows = source.rows.map((plane, index) => {
    const runs = index === 0 ? light : color;
    const first = index === 0 ? 0 : light.area + (index - 1) * color.area;
    const shrunk = rowsOf(buffer, runs.width, 'plane', first);
    const at = (all: Rows, x: number, y: number) => ({
      ...all,
      start: all.start + y * all.stride + x,
    });
    for (const down of runs.rows) {
      for (const across of runs.columns) {
        const target = at(shrunk, across.start, down.start);
        resample(at(plane, across.from, down.from), across, down, target);
      }
    }
    return shrunk;
  });
  return { width: region.width, height: region.height, sharing: QUARTER, rows };
}

const pixelMemory = keptMemory();

/** Takes shrunken planes. The pixels last until the next call. */
export async function pixelsOfPlanes({ width, height, rows }: Planes) {
  const frame = new VideoFrame(rows[0]!.bytes, {
    format: 'I420',
    codedWidth: width,
    codedHeight: height,
    colorSpace: JPEG_COLORS,
    timestamp: 0,
  });
  // Drawing the frame would leave a copy of it behind until the next collection.
  const rgba = new Uint8ClampedArray(pixelMemory(4 * width * height), 0, 4 * width * height);
  await frame.copyTo(rgba, { format: 'RGBA' }).finally(() => frame.close());
  return new ImageData(rgba, width);
}
