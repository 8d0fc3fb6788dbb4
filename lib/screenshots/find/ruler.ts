import { range } from 'es-toolkit';

import type { Span } from './pixels';
import { slopeAt, type Strip } from './strip';

/** Evenly spaced cells along one axis. */
export interface Ruler {
  start: number;
  /** A cell and a gutter. */
  pitch: number;
  gutter: number;
  count: number;
}

export const cellLength = ({ pitch, gutter }: Ruler) => pitch - gutter;

export const cellSpan = ({ start, pitch, gutter }: Ruler, index: number): Span => ({
  from: start + index * pitch,
  to: start + (index + 1) * pitch - gutter,
});

export const wholeSpan = (ruler: Ruler): Span => ({
  from: ruler.start,
  to: cellSpan(ruler, ruler.count - 1).to,
});

/** A picture whose edges should lie `margin` inside those of a ruler's cell. */
export interface Witness {
  strip: Strip;
  index: number;
  margin: number;
}

const SHIFTS = range(-8, 9).map((step) => step / 4);
const STRETCHES = range(-5, 6).map((step) => step / 4);
/** In ink for each pixel moved, so that a ruler stays put where no edge shows. */
const COST_OF_MOVING = 2;

/** Moves a ruler by fractions of a pixel to where its witnesses' edges are steepest. */
export function sharpen(ruler: Ruler, witnesses: Witness[], widenings = [0]): Ruler {
  const pivot = (witnesses[witnesses.length >> 1]?.index ?? 0) + 0.5;
  let best = { ruler, fit: -Infinity };
  for (const widening of widenings) {
    for (const stretch of STRETCHES) {
      for (const shift of SHIFTS) {
        const start = ruler.start + shift - pivot * stretch + widening / 2;
        const pitch = ruler.pitch + stretch;
        const gutter = Math.max(0, ruler.gutter + widening);
        let fit = -COST_OF_MOVING * (Math.abs(shift) + Math.abs(stretch) + Math.abs(widening));
        for (const { strip, index, margin } of witnesses) {
          const from = start + index * pitch;
          fit += slopeAt(strip, from + margin) - slopeAt(strip, from + pitch - gutter - margin);
        }
        if (fit > best.fit) best = { ruler: { ...ruler, start, pitch, gutter }, fit };
      }
    }
  }
  return best.ruler;
}
