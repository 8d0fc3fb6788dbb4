// The page shows between the columns of a real grid. A gutter that runs through a picture is none.
import { clamp, range } from 'es-toolkit';

import { inkAt, lengthOf, type Page, type Span, spansWhere } from './pixels';
import type { Ruler } from './ruler';
import { type Strip, valueAt } from './strip';

const PROBES = 24;
const NOISE = 3;
/** The share of the ink beside it that a gutter may keep, when it is thinner than a pixel. */
const BLEED = { sure: 0.7, none: 0.9 };
/** How many times more two pictures differ than one does within itself. */
const SEAM = 1.8;
const BAR_EDGE = 0.6;
// In shares of a column's pitch.
const BAR_HEIGHT = { min: 0.3, max: 0.6 };
/** How far above the foot of the screen a floating bar may reach. */
export const FLOATING_REACH = 0.8;

const middlesOf = ({ start, pitch, gutter, count }: Ruler) =>
  range(1, count).map((index) => start + index * pitch - gutter / 2);

/** The ink in the gutter near `x`, and on each side of it. */
function inkAround(ink: (x: number) => number, x: number, { gutter }: Ruler) {
  const reach = gutter / 2 + 3;
  const within = Math.min(ink(x - 1), ink(x), ink(x + 1));
  return { within, beside: Math.max(ink(x - reach), ink(x + reach)) };
}

/** From 0 if a picture crosses one of the gutters within these lines, to 1 if none does. */
export function clarityOf(page: Page, columns: Ruler, lines: Span) {
  const from = Math.max(0, lines.from);
  const step = (Math.min(page.height, lines.to) - from) / PROBES;
  function mean(read: (y: number) => number) {
    let total = 0;
    for (let probe = 0.5; probe < PROBES; probe++) total += read(from + probe * step);
    return total / PROBES;
  }
  const meanInk = (x: number) => mean((y) => inkAt(page, x, y));
  const change = (x: number) =>
    mean((y) => Math.abs(inkAt(page, x - 1, y) - inkAt(page, x + 1, y)));
  // A zoomed browser can round a gutter away, and then only the change of picture shows.
  const isSeam = (x: number) => change(x) > SEAM * (NOISE + Math.max(change(x - 5), change(x + 5)));

  const bleeds = middlesOf(columns).map((x) => {
    const { within, beside } = inkAround(meanInk, x, columns);
    return isSeam(x) ? 0 : (within - NOISE) / Math.max(1, beside);
  });
  return clamp((BLEED.none - Math.max(...bleeds)) / (BLEED.none - BLEED.sure), 0, 1);
}

/** The top of a bar that floats over the tiles: the gutters vanish between its two straight edges. */
export function findFloatingBar(page: Page, columns: Ruler, middleColumn: Strip, ceiling: number) {
  const middles = middlesOf(columns);
  const showsGutter = (y: number) =>
    middles.some((x) => {
      const { within, beside } = inkAround((at) => inkAt(page, at, y), x, columns);
      return within + 5 * NOISE < beside * BLEED.sure;
    });
  const isEdge = (y: number) =>
    range(y - 3, y + 4).some(
      (at) => Math.max(valueAt(middleColumn.starts, at), valueAt(middleColumn.ends, at)) > BAR_EDGE,
    );
  const from = Math.max(ceiling, page.height - columns.pitch * FLOATING_REACH);
  // An icon on the bar may pass for a gutter, but only for a few lines.
  const hidden = spansWhere({ from, to: page.height }, (y) => !showsGutter(y), columns.pitch / 40);
  return hidden.find((span) => {
    const height = lengthOf(span) / columns.pitch;
    const isInside = span.from > from + 1 && span.to < page.height;
    const isBarHigh = height > BAR_HEIGHT.min && height < BAR_HEIGHT.max;
    return isInside && isBarHigh && isEdge(span.from) && isEdge(span.to);
  })?.from;
}
