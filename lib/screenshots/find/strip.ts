import { lengthOf, type Page, type Span } from './pixels';

/** A band of the picture, summed up line by line. */
export interface Strip {
  /** Each line's mean ink. */
  ink: Float32Array;
  /** The share of the band in which a picture starts at this line, give or take one. */
  starts: Float32Array;
  /** The share in which one ends just before it. */
  ends: Float32Array;
}

const LEAST_STEP = 5;
/** A gutter thinner than a pixel keeps up to this much of the ink beside it. */
const MOST_BLEED = 0.72;

/** Reads `probes` evenly spaced lines that run the picture's whole way, down or across. */
export function readStrip(page: Page, way: 'down' | 'across', band: Span, probes: number): Strip {
  const { levels, inkOfLevel, width, height } = page;
  const [length, stride, sideways] = way === 'down' ? [height, width, 1] : [width, 1, width];
  const ink = new Float32Array(length);
  const starts = new Float32Array(length + 1);
  const ends = new Float32Array(length + 1);
  const share = 1 / probes;

  for (let probe = 0; probe < probes; probe++) {
    let at = Math.floor(band.from + (probe + 0.5) * share * lengthOf(band)) * sideways;
    // The last four pixels, oldest first. An edge would lie between b and c.
    let a = inkOfLevel[levels[at]!]!;
    let b = a;
    let c = a;
    for (let line = 0; line < length; line++, at += stride) {
      const d = inkOfLevel[levels[at]!]!;
      ink[line]! += d * share;
      const leastBefore = a < b ? a : b;
      const leastAfter = c < d ? c : d;
      const mostBefore = a + b - leastBefore;
      const mostAfter = c + d - leastAfter;
      if (mostAfter - leastBefore >= LEAST_STEP && leastBefore < mostAfter * MOST_BLEED) {
        starts[line - 1]! += share;
      }
      if (mostBefore - leastAfter >= LEAST_STEP && leastAfter < mostBefore * MOST_BLEED) {
        ends[line - 1]! += share;
      }
      a = b;
      b = c;
      c = d;
    }
  }
  return { ink, starts, ends };
}

export const valueAt = (values: Float32Array, at: number) => values[Math.round(at)] ?? 0;

/** How much more ink a line has than the one before it. */
export const stepAt = ({ ink }: Strip, line: number) =>
  line > 0 && line < ink.length ? ink[line]! - ink[line - 1]! : 0;

/** The same between lines, on a curve that peaks where a blurred edge really lies. */
export function slopeAt(strip: Strip, at: number) {
  const line = Math.round(at);
  const past = at - line;
  return (
    (stepAt(strip, line - 1) * (0.5 - past) ** 2) / 2 +
    stepAt(strip, line) * (0.75 - past * past) +
    (stepAt(strip, line + 1) * (0.5 + past) ** 2) / 2
  );
}
