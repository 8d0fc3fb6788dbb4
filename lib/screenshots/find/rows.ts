// A tile is a picture centred in its cell. Most fill it; one framed in the page's colour doesn't,
// and has no gutter to find. So rows go where pictures start and end at mirrored places.
import { range } from 'es-toolkit';

import type { Page } from './pixels';
import { cellLength, cellSpan, type Ruler } from './ruler';
import { readStrip, type Strip } from './strip';

/** A column of the grid, from the picture's top to its bottom. */
export interface Column extends Strip {
  /** How many lines without a picture start at each line, and how many end just before it. */
  clearBelow: Uint16Array;
  clearAbove: Uint16Array;
  /** `ends` with a line to spare, since tiles of one grid differ in height by a pixel. */
  nearEnds: Float32Array;
}

const PROBES = 20;
/** More than a JPEG's ringing leaves beside an edge. */
const PICTURE_INK = 14;
/** Of a cell's height. The widest post leaves this much above and below. */
const WIDEST_MARGIN = 0.36;
/** One edge counts for little: buttons and bars have them too. */
const LONE_EDGE = 0.15;
const CROPPED_EDGE = 0.8;
const STARTS_AT_TABS = 0.4;

// In tile widths.
const STICKY_HEADER = 1.6;
const GAP_UNDER_TABS = 0.025;

/** Tabs that haven't stuck to the top of the screen still have the first row right under them. */
export const isUnstuck = (tabsBottom: number, tileWidth: number) =>
  tabsBottom > tileWidth * STICKY_HEADER;

export const readColumns = (page: Page, columns: Ruler) =>
  range(columns.count).map((index): Column => {
    const { from, to } = cellSpan(columns, index);
    const inset = columns.pitch * 0.1;
    const strip = readStrip(page, 'down', { from: from + inset, to: to - inset }, PROBES);
    const clearBelow = new Uint16Array(page.height + 1);
    const clearAbove = new Uint16Array(page.height + 1);
    for (let y = 0, up = page.height - 1; up >= 0; y++, up--) {
      if (strip.ink[y]! < PICTURE_INK) clearAbove[y + 1] = clearAbove[y]! + 1;
      if (strip.ink[up]! < PICTURE_INK) clearBelow[up] = clearBelow[up + 1]! + 1;
    }
    // The picture may have been cropped to its tiles.
    if (clearBelow[0]! < 2) strip.starts.fill(CROPPED_EDGE, 0, 2);
    if (clearAbove[page.height]! < 2) strip.ends.fill(CROPPED_EDGE, page.height - 1);
    const nearEnds = strip.ends.map((own, y, all) => Math.max(own, all[y - 1] ?? 0));
    return { ...strip, nearEnds, clearBelow, clearAbove };
  });

/** The frame that would lie above and below a picture centred between two lines. */
export function marginIn({ clearBelow, clearAbove }: Column, top: number, bottom: number) {
  const margin = ((clearBelow[top] ?? 0) + (clearAbove[bottom] ?? 0)) / 2;
  const isCentred = Math.abs((clearBelow[top] ?? 0) - margin) <= 2;
  return isCentred && margin > 2 && margin < (bottom - top) * WIDEST_MARGIN ? margin : 0;
}

function edgesAt({ starts, nearEnds }: Column, top: number, bottom: number) {
  // Squared, since a busy photo has an edge under some probes of every line.
  const start = (starts[top] ?? 0) ** 2;
  const end = (nearEnds[bottom] ?? 0) ** 2;
  return start * end + (start + end) * LONE_EDGE;
}

/** How much a column looks like a tile between two lines: over 1 if both edges are perfect. */
export function tileEvidence(column: Column, top: number, bottom: number) {
  const margin = Math.floor(marginIn(column, top, bottom));
  const filled = edgesAt(column, top, bottom);
  return margin ? Math.max(filled, edgesAt(column, top + margin, bottom - margin)) : filled;
}

/** The rows of tiles of a given shape that best explain the columns, from `ceiling` down. */
export function fitRows(strips: Column[], columns: Ruler, aspect: number, ceiling?: number) {
  const height = strips[0]!.ink.length;
  const tile = cellLength(columns) / aspect;
  const lines = Math.round(tile);
  const first = (ceiling ?? 0) - lines + 4;
  const evidence = new Float32Array(height - first);
  for (const strip of strips) {
    for (let top = first; top < height; top++) {
      evidence[top - first]! += tileEvidence(strip, top, top + lines);
    }
  }
  if (ceiling)
    for (const down of [-1, 0, 1, 2]) evidence[ceiling + down - first]! += STARTS_AT_TABS;
  if (ceiling && isUnstuck(ceiling, columns.pitch)) {
    const under = range(ceiling - 1, ceiling + columns.pitch * GAP_UNDER_TABS);
    for (const top of under) evidence[top - first]! += columns.count;
  }
  // Edges are found to within a line either way, and this picks the middle one.
  const centred = evidence.map(
    (own, at) => (2 * own + (evidence[at - 1] ?? 0) + (evidence[at + 1] ?? 0)) / 4,
  );

  let best = { start: first, pitch: tile, score: -1 };
  for (const stretch of [0, -0.5, 0.5, -1, 1]) {
    const pitch = tile + columns.gutter + stretch;
    for (let phase = 0; phase < pitch; phase++) {
      let score = 0;
      for (let at = phase + 0.5; at < centred.length; at += pitch) score += centred[at | 0]!;
      if (score > best.score) best = { start: first + phase, pitch, score };
    }
  }
  const { start, pitch, score } = best;
  const count = Math.ceil((height - start) / pitch);
  return { rows: { start, pitch, gutter: columns.gutter, count } satisfies Ruler, score };
}
