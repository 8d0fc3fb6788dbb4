// Cuts a tile from a screenshot, and paints out the badge that Instagram drew on it.
import { clamp, range } from 'es-toolkit';

import type { Rect } from '@/lib/canvas/geometry';
import type { Pixels } from '@/lib/photo/codec';

/** Where the app puts a badge, in shares of the tile's width. */
export const USUAL_BADGE: Rect = { x: 0.8, y: 0.055, width: 0.145, height: 0.145 };
/** A badge's shadow and a JPEG's ringing reach this share of its size past it. */
const HALO = 0.2;
/** Of the painted square's side. */
const SMOOTHING = 0.1;

/** A tile's outermost pixels may hold some gutter. */
export const TILE_INSET = 0.005;

/** The inset that leaves out the page around a round profile picture. */
export const AVATAR_CORNERS = 0.16;

/** Less a share of its width and height on each side. */
export const shrunk = ({ x, y, width, height }: Rect, share: number): Rect => ({
  x: x + width * share,
  y: y + height * share,
  width: width * (1 - 2 * share),
  height: height * (1 - 2 * share),
});

export function cutOut({ rgba, width, height }: Pixels, rect: Rect): Pixels {
  const inside = (from: number, length: number, most: number) => {
    const start = Math.max(0, Math.round(from));
    return [start, Math.min(most, Math.round(from + length)) - start] as const;
  };
  const [left, across] = inside(rect.x, rect.width, width);
  const [top, down] = inside(rect.y, rect.height, height);
  const cut = new Uint8Array(across * down * 4);
  for (let y = 0; y < down; y++) {
    const at = ((top + y) * width + left) * 4;
    cut.set(rgba.subarray(at, at + across * 4), y * across * 4);
  }
  return { rgba: cut, width: across, height: down };
}

/** One channel along a side of the square, smoothed so that fine detail leaves no streaks. */
function smoothed(levels: number[]) {
  const reach = Math.ceil(levels.length * SMOOTHING);
  const sums = [0];
  for (const level of levels) sums.push(sums.at(-1)! + level);
  return levels.map((_, at) => {
    const [from, to] = [Math.max(0, at - reach), Math.min(levels.length, at + reach + 1)];
    return (sums[to]! - sums[from]!) / (to - from);
  });
}

/** Fills a badge's box, in place, with a blend of the colours around it. */
export function paintOut({ rgba, width, height }: Pixels, box: Rect) {
  const halo = box.width * HALO + 1;
  const [left, right] = [box.x - halo, box.x + box.width + halo].map((x) =>
    clamp(Math.round(x), 0, width - 1),
  ) as [number, number];
  const [top, bottom] = [box.y - halo, box.y + box.height + halo].map((y) =>
    clamp(Math.round(y), 0, height - 1),
  ) as [number, number];

  for (const channel of [0, 1, 2]) {
    const at = (x: number, y: number) => (y * width + x) * 4 + channel;
    const line = (y: number) => smoothed(range(left, right + 1).map((x) => rgba[at(x, y)]!));
    const column = (x: number) => smoothed(range(top, bottom + 1).map((y) => rgba[at(x, y)]!));
    const [above, below, before, after] = [line(top), line(bottom), column(left), column(right)];
    for (let y = top + 1; y < bottom; y++) {
      const up = 1 / (y - top);
      const down = 1 / (bottom - y);
      for (let x = left + 1, index = at(x, y); x < right; x++, index += 4) {
        const back = 1 / (x - left);
        const on = 1 / (right - x);
        const upright = above[x - left]! * up + below[x - left]! * down;
        const sideways = before[y - top]! * back + after[y - top]! * on;
        rgba[index] = (upright + sideways) / (up + down + back + on) + 0.5;
      }
    }
  }
}

export const scaledRect = ({ x, y, width, height }: Rect, scale: number): Rect => ({
  x: x * scale,
  y: y * scale,
  width: width * scale,
  height: height * scale,
});
