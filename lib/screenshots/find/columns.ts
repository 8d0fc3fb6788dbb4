// Where the grid's columns may be: edge to edge in the app, and between margins on the website.
import { groupBy, maxBy, meanBy, range, sum, uniqWith } from 'es-toolkit';

import { GRID_COLUMNS } from '@/constants/instagram';

import type { Page, Span } from './pixels';
import { type Ruler, sharpen, wholeSpan } from './ruler';
import { readStrip, stepAt, type Strip, valueAt } from './strip';

/** A wide browser window shows more than the app's three. */
const MOST_COLUMNS = 6;
const NARROWEST_TILE = 60;
const PROBES = 120;
/** The share of a tile's height that an edge has to run. A wide photo in a frame fills half. */
const STRAIGHT_SIDE = 0.45;
const EDGES_TRIED = 7;
/** For each number of columns. */
const GUESSES_KEPT = 2;
/** Of the picture's width. */
const CROPPING_SLACK = 0.015;
// Shares of a column's pitch.
const USUAL_GUTTER = 0.01;
const WIDEST_GUTTER = 0.03;
const WIDEST_GAP = 0.4;

/** The lines with the strongest straight edges, each at its steepest pixel. */
function strongestEdges(strip: Strip, side: 'starts' | 'ends') {
  const shares = Array.from(strip[side]);
  const sign = side === 'starts' ? 1 : -1;
  return range(EDGES_TRIED).map(() => {
    const peak = shares.indexOf(Math.max(...shares));
    shares.fill(0, Math.max(0, peak - 6), peak + 7);
    return maxBy(range(peak - 2, peak + 3), (line) => sign * stepAt(strip, line)) ?? peak;
  });
}

/** Rates `filled` pictures that lie `gap` apart and fill a span. A missing edge counts against. */
function guessFor({ starts, ends }: Strip, { from, to }: Span, filled: number, gap: number) {
  const pitch = (to - from + gap) / filled;
  const edges = range(filled).flatMap((index) => [
    valueAt(starts, from + index * pitch),
    valueAt(ends, to - index * pitch),
  ]);
  // A wider gap is two frames in the page's colour, which belong to their tiles.
  const gutter = gap > pitch * WIDEST_GUTTER ? pitch * USUAL_GUTTER : gap;
  const count = Math.max(filled, GRID_COLUMNS);
  return {
    ruler: { start: from - (gap - gutter) / 2, pitch, gutter, count },
    support: sum(edges) - Math.max(...edges) * filled * 0.8,
  };
}

function sharpenOn(strip: Strip, rough: Ruler) {
  const witnesses = range(rough.count).map((index) => ({ strip, index, margin: 0 }));
  return sharpen(rough, witnesses, [-1.5, -1, -0.5, 0, 0.5, 1, 1.5, 2, 3]);
}

/** Three columns that were cropped by hand, a little inside or outside their edges. */
function roughlyCropped(strip: Strip, width: number): Ruler[] {
  const slack = width * CROPPING_SLACK;
  const [second = 0, third = 0] = [1, 2].map((index) => {
    const usual = (width * index) / GRID_COLUMNS;
    return maxBy(range(Math.round(usual - slack), usual + slack), (x) => valueAt(strip.starts, x));
  });
  const pitch = third - second;
  const ruler = { start: second - pitch, pitch, gutter: 1, count: GRID_COLUMNS };
  const overhang = Math.max(-ruler.start, wholeSpan(ruler).to - width);
  return pitch < NARROWEST_TILE || overhang > slack ? [] : [sharpenOn(strip, ruler)];
}

export function likelyColumns(page: Page): Ruler[] {
  const strip = readStrip(page, 'across', { from: 0, to: page.height }, PROBES);
  const lefts = [0, ...strongestEdges(strip, 'starts')];
  const rights = [page.width, ...strongestEdges(strip, 'ends')];
  const narrowest = Math.max(NARROWEST_TILE, page.width / 10);
  const fits = (ruler: Ruler) =>
    ruler.pitch >= narrowest && ruler.start > -2 && wholeSpan(ruler).to < page.width + 2;

  function guessesIn(span: Span) {
    const counts = range(1, MOST_COLUMNS + 1);
    const width = span.to - span.from;
    return counts
      .filter((filled) => width / filled > narrowest * (1 - WIDEST_GAP))
      .flatMap((filled) => {
        const gaps = lefts
          .map((second) => (second - span.from) * filled - width)
          .filter((gap) => filled > 1 && gap > 1 && gap < (width / filled) * WIDEST_GAP);
        return [1, ...gaps].map((gap) => guessFor(strip, span, filled, gap));
      });
  }
  const withMargins = lefts
    .flatMap((from) => rights.flatMap((to) => guessesIn({ from, to })))
    .filter(({ ruler, support }) => support > 0 && fits(ruler))
    .sort((a, b) => b.support - a.support)
    .map(({ ruler }) => ruler);

  const isSame = (a: Ruler, b: Ruler) =>
    Math.abs(a.start - b.start) < 4 && Math.abs(a.pitch - b.pitch) < 4;
  const likeliest = Object.values(groupBy(withMargins, ({ count }) => count)).flatMap((rulers) =>
    uniqWith(rulers.slice(0, 20), isSame).slice(0, GUESSES_KEPT),
  );
  return [...likeliest, ...roughlyCropped(strip, page.width)];
}

/** The app's columns, unless the picture is too small to have any. */
export function edgeToEdge({ width }: Page): Ruler[] {
  const gutter = (width / GRID_COLUMNS) * USUAL_GUTTER;
  const pitch = (width + gutter) / GRID_COLUMNS;
  return pitch < NARROWEST_TILE ? [] : [{ start: 0, pitch, gutter, count: GRID_COLUMNS }];
}

/** Whether straight edges stand beside most gutters. A poster on a plain ground has none. */
export function hasSides(page: Page, columns: Ruler, rows: Span[]) {
  const sides = rows.flatMap((row) => {
    const lines = { from: Math.max(0, row.from), to: Math.min(page.height, row.to) };
    const { starts, ends } = readStrip(page, 'across', lines, PROBES / 5);
    const reach = (columns.pitch * WIDEST_GAP) / 2;
    return range(1, columns.count).map((index) => {
      const x = columns.start + index * columns.pitch;
      return range(x - reach, x + reach).some(
        (at) => Math.max(valueAt(starts, at), valueAt(ends, at)) > STRAIGHT_SIDE,
      );
    });
  });
  return meanBy(sides, Number) >= 0.75;
}

/** Measures the columns again within the grid's rows. */
export const sharpenColumns = (page: Page, rough: Ruler, rows: Span) =>
  sharpenOn(readStrip(page, 'across', rows, PROBES / 2), rough);
