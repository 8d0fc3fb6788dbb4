// The row of icons above the grid. Its underline marks where tiles start to show, even white ones.
import { range } from 'es-toolkit';

import { centreOf, inkAt, lengthOf, type Page, type Span, spansWhere } from './pixels';
import { type Ruler, wholeSpan } from './ruler';
import type { Strip } from './strip';

export interface TabBar {
  bottom: number;
  /** The first tab holds the posts. The others hold reels, reposts and tagged photos. */
  isOnPosts: boolean;
}

const LINE_INK = 70;
const ICON_INK = 50;
const CLEAR_INK = 8;
// Shares of a column's pitch.
const LINE_LENGTH = { min: 0.08, max: 1.55 };
const ICON_WIDTH = { min: 0.04, max: 0.22 };
const THICKEST_LINE = 0.02;
/** The icons stand closer to the line where tiles are large, on a desktop. */
const ICON_ZONES = [0.11, 0.22];

/** What stands in the band above a line, from left to right. */
function iconsAbove(page: Page, y: number, columns: Ruler, zone: number) {
  const lines = range(5, Math.max(6, Math.round(columns.pitch * zone)), 2);
  const isInked = (x: number) => lines.some((up) => inkAt(page, x, y - up) > ICON_INK);
  const { from, to } = wholeSpan(columns);
  // A scroll bar may run down the right.
  return spansWhere({ from, to: to - columns.pitch * 0.08 }, isInked, columns.pitch * 0.03);
}

function tabBarAt(page: Page, y: number, columns: Ruler, zone: number): TabBar | undefined {
  const { pitch } = columns;
  const isWithin = (span: Span, { min, max }: typeof ICON_WIDTH) =>
    lengthOf(span) >= pitch * min && lengthOf(span) <= pitch * max;
  const inked = spansWhere(wholeSpan(columns), (x) => inkAt(page, x, y) > LINE_INK);
  const lines = inked.filter((span) => isWithin(span, LINE_LENGTH));
  if (lines.length === 0) return undefined;

  const icons = iconsAbove(page, y, columns, zone);
  if (icons.length < 2 || icons.length > 6) return undefined;
  if (!icons.every((icon) => isWithin(icon, ICON_WIDTH))) return undefined;
  const isUnder = (line: Span, icon: Span) =>
    Math.abs(centreOf(line) - centreOf(icon)) < pitch * 0.03 && lengthOf(line) > lengthOf(icon);
  const line = lines.find((each) => icons.some((icon) => isUnder(each, icon)));
  if (!line) return undefined;

  const inkOfLine = (down: number) =>
    Math.min(
      ...range(1, 8).map((at) => inkAt(page, line.from + (lengthOf(line) * at) / 8, y + down)),
    );
  const full = Math.max(inkOfLine(0), inkOfLine(1));
  let thickness = 1;
  while (thickness + 1 < pitch * THICKEST_LINE && inkOfLine(thickness) > full * 0.85) thickness++;
  return { bottom: y + thickness, isOnPosts: isUnder(line, icons[0]!) };
}

export function findTabBar(page: Page, columns: Ruler, strips: Strip[]) {
  const mostInk = strips.reduce(
    (most, { ink }) => most.map((level, y) => Math.max(level, ink[y]!)),
    new Float32Array(page.height),
  );
  for (let y = 3; y < page.height; y++) {
    if (mostInk[y - 3]! > CLEAR_INK || mostInk[y]! <= CLEAR_INK) continue;
    for (const zone of ICON_ZONES) {
      const bar = tabBarAt(page, y, columns, zone);
      if (bar) return bar;
    }
  }
  return undefined;
}
