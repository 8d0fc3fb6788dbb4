// Which of the grid's cells hold a tile, and how much of each the bars above and below leave in view.
import { clamp, dropRightWhile, maxBy, range, sumBy } from 'es-toolkit';

import type { Rect } from '@/lib/canvas/geometry';

import { findFloatingBar } from './gutters';
import { centreOf, isFlat, lengthOf, type Page, type Span, spansWhere } from './pixels';
import type { Column } from './rows';
import { cellLength, cellSpan, type Ruler, wholeSpan } from './ruler';
import { stepAt, valueAt } from './strip';

export interface Cell {
  rect: Rect;
  /** The part of its height that shows: from 0 to 1 for a whole tile. */
  shown: Span;
}

export interface Lattice {
  page: Page;
  columns: Ruler;
  rows: Ruler;
  strips: Column[];
}

export const isWhole = ({ shown }: Pick<Cell, 'shown'>) => lengthOf(shown) === 1;

const FAINTEST_INK = 4;
const STRAIGHT_EDGE = 0.6;
/** A JPEG's ringing reaches this many lines past an edge. */
const RINGING = 8;
// Shares of a tile's height.
const UNNOTICED_LOSS = 0.007;
const TALLEST_ICON = 0.3;
const WIDEST_BLANK = 0.75;

/** The stretches in which some column shows a picture. A flat line belongs to a bar of any colour. */
function picturedSpans({ page, columns, rows, strips }: Lattice) {
  const { from, to } = wholeSpan(columns);
  const inset = columns.pitch * 0.1;
  const isPictured = (y: number) =>
    strips.some(({ ink }) => ink[y]! > FAINTEST_INK) && !isFlat(page, y, from + inset, to - inset);
  return spansWhere({ from: 0, to: page.height }, isPictured, rows.gutter + 2);
}

/** Where a bar cuts the pictures off near a line, if one does. */
function cutNear(strips: Column[], y: number, side: 'starts' | 'ends') {
  const sign = side === 'starts' ? 1 : -1;
  const lines = range(-1, RINGING)
    .map((inward) => y + sign * inward)
    .filter((line) => strips.some((strip) => valueAt(strip[side], line) > STRAIGHT_EDGE));
  return maxBy(lines, (line) => sumBy(strips, (strip) => sign * stepAt(strip, line)));
}

/** Follows the pictures up and down from a stretch that is surely grid. */
function spanInView(lattice: Lattice, sure: Span): Span {
  const { page, rows, strips } = lattice;
  const spans = picturedSpans(lattice);
  const touching = rows.gutter + 3;
  const above = spans.find(({ from, to }) => from < sure.from && to > sure.from - touching);
  const from = above ? (cutNear(strips, above.from, 'starts') ?? above.from) : sure.from;

  let to = sure.to;
  for (const span of spans.filter((each) => each.to > sure.to)) {
    const isPicture = lengthOf(span) > rows.pitch * TALLEST_ICON;
    if (span.from - to > (isPicture ? rows.pitch * WIDEST_BLANK : touching)) break;
    to = span.to;
  }
  if (to > sure.to && to < page.height) {
    // Pictures that only fade into the page go on until something else is drawn.
    const next = spans.find((span) => span.from > to)?.from ?? page.height;
    to = cutNear(strips, to, 'ends') ?? next;
  }
  return { from: Math.min(from, sure.from), to: Math.max(to, sure.to) };
}

/** An empty cell may have a floating button over it, but that is small and off centre. */
function holdsPicture({ ink, starts }: Column, cell: Span, inView: Span) {
  const to = Math.min(cell.to, inView.to) - 2;
  const lines = { from: Math.max(cell.from, inView.from) + RINGING, to };
  const inked = spansWhere(lines, (y) => ink[y]! > FAINTEST_INK / 2);
  if (inked.length === 0) return false;
  const middle = centreOf({ from: inked[0]!.from, to: inked.at(-1)!.to });
  return (
    valueAt(starts, cell.from) > STRAIGHT_EDGE ||
    sumBy(inked, lengthOf) > lengthOf(lines) / 2 ||
    Math.abs(middle - centreOf(cell)) < lengthOf(cell) / 12
  );
}

/** The middle of a row that ends in view but has no edge there: something busy lies over its foot. */
function buriedRow({ page, rows, strips }: Lattice, sure: Span) {
  const isBuried = (foot: number) =>
    strips.every(
      ({ ink, starts, ends }) =>
        valueAt(ink, foot) > FAINTEST_INK * 4 &&
        valueAt(starts, foot) + valueAt(ends, foot) < STRAIGHT_EDGE,
    );
  const row = range(rows.count)
    .map((index) => cellSpan(rows, index))
    .find(({ to }) => to > sure.to + 1 && to < page.height - 3 && isBuried(to));
  return row && centreOf(row);
}

/** In reading order. `ceiling` is the foot of the tab bar, where one was found. */
export function cellsInView(lattice: Lattice, sure: Span, ceiling?: number): Cell[] {
  const { page, columns, rows, strips } = lattice;
  const found = spanInView(lattice, sure);
  const bar = findFloatingBar(page, columns, strips[columns.count >> 1]!, sure.from);
  const floor = bar ?? buriedRow(lattice, sure) ?? page.height;
  const inView = { from: ceiling ?? Math.max(0, found.from), to: Math.min(found.to, floor) };
  const [width, height] = [cellLength(columns), cellLength(rows)];
  const shareHidden = (lines: number) =>
    lines <= Math.max(1.5, height * UNNOTICED_LOSS) ? 0 : clamp(lines / height, 0, 1);

  const cells = range(rows.count).flatMap((row) => {
    const span = cellSpan(rows, row);
    const from = shareHidden(inView.from - span.from);
    const to = 1 - shareHidden(span.to - inView.to);
    if ((to - from) * height < RINGING) return [];
    return strips.map((strip, column) => ({
      rect: { x: cellSpan(columns, column).from, y: span.from, width, height },
      shown: { from, to },
      isFilled: holdsPicture(strip, span, inView),
    }));
  });
  // What lies past the profile's last post is a bar, even if it looks like the top of a row.
  const lastWhole = cells.findLastIndex(isWhole);
  const toEnd = cells[lastWhole]?.isFilled === false ? cells.slice(0, lastWhole) : cells;
  return dropRightWhile(toEnd, ({ isFilled }) => !isFilled).map(({ rect, shown }) => ({
    rect,
    shown,
  }));
}
