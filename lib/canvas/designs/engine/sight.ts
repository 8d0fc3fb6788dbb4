// Finding a photo's subject in a few thousand of its pixels.
import { clamp } from 'es-toolkit';

import type { Sight } from './design';
import { FOCUS_REACH } from './framing';
import type { Size } from '../../geometry';

/** The long edge of the pixels to look at. */
export const SIGHT_EDGE = 64;
/** For a photo that can't be read. */
export const UNSEEN: Sight = { focus: { x: 0.5, y: 0.5 }, color: '#808080' };

/** A plain subject has no edges inside it, but it differs from the rest of its row. */
const CONTRAST_WEIGHT = 0.6;
/** People put their subject near the middle, and what is busy at an edge is seldom it. */
const SPREAD = 0.3;
const EDGE = 0.2;

function busyMap(rgba: Uint8Array, { width, height }: Size) {
  const busy = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let channel = 0; channel < 3; channel++) {
      const level = (x: number, row = y) => rgba[(row * width + x) * 4 + channel]!;
      let mean = 0;
      for (let x = 0; x < width; x++) mean += level(x) / width;
      for (let x = 0; x < width; x++) {
        const own = level(x);
        busy[y * width + x]! +=
          Math.abs(own - level(Math.max(0, x - 1))) +
          Math.abs(own - level(x, Math.max(0, y - 1))) +
          Math.abs(own - mean) * CONTRAST_WEIGHT;
      }
    }
  }
  return busy;
}

export function focusOf(rgba: Uint8Array, size: Size) {
  const { width, height } = size;
  const busy = busyMap(rgba, size);
  const reach = Math.round(FOCUS_REACH * Math.min(width, height));
  let best = { ...UNSEEN.focus, score: 0 };
  for (let y = reach; y < height - reach; y += 2) {
    for (let x = reach; x < width - reach; x += 2) {
      let total = 0;
      for (let row = y - reach; row <= y + reach; row++) {
        for (let at = x - reach; at <= x + reach; at++) total += busy[row * width + at]!;
      }
      const point = { x: (x + 0.5) / width, y: (y + 0.5) / height };
      const offCentre = Math.hypot(point.x - 0.5, point.y - 0.5) / SPREAD;
      const score = total / (1 + offCentre ** 2 / 2);
      if (score > best.score) best = { ...point, score };
    }
  }
  return { x: clamp(best.x, EDGE, 1 - EDGE), y: clamp(best.y, EDGE, 1 - EDGE) };
}
