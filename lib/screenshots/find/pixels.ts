import { clamp } from 'es-toolkit';

import type { Size } from '@/lib/canvas/geometry';
import type { Pixels } from '@/lib/photo/codec';

/** Shapes are found by brightness alone, because a JPEG smears colour across thin lines. */
export interface Gray extends Size {
  levels: Uint8Array;
}

/** A picture with a guess at its page's brightness. Ink is how far a pixel is from that. */
export interface Page extends Gray {
  inkOfLevel: Uint8Array;
}

const DARK_PAGE = { usual: 15, from: 0, to: 26 };
const LIGHT_PAGE = { usual: 255, from: 240, to: 255 };
const FLAT_SPREAD = 3;
const LEAST_FLAT_LINES = 8;

export function grayOf({ rgba, width, height }: Pixels): Gray {
  const count = width * height;
  const levels = new Uint8Array(count);
  for (let index = 0, at = 0; index < count; index++, at += 4) {
    levels[index] = (77 * rgba[at]! + 150 * rgba[at + 1]! + 29 * rgba[at + 2]!) >> 8;
  }
  return { levels, width, height };
}

/** The index of the pixel under a point, or of the nearest one. */
export const indexAt = ({ width, height }: Size, x: number, y: number) =>
  clamp(Math.floor(y), 0, height - 1) * width + clamp(Math.floor(x), 0, width - 1);

/** There is no ink outside the picture. */
export const inkAt = ({ levels, inkOfLevel, width, height }: Page, x: number, y: number) =>
  x < 0 || y < 0 || x >= width || y >= height ? 0 : inkOfLevel[levels[(y | 0) * width + (x | 0)]!]!;

/** Whether a line has one brightness from `left` to `right`. */
export function isFlat({ levels, width }: Gray, y: number, left: number, right: number) {
  const [from, to] = [y * width + Math.round(left), y * width + Math.round(right)];
  const [least, most] = [levels[from]! - FLAT_SPREAD, levels[from]! + FLAT_SPREAD];
  for (let at = from; at < to; at++) if (levels[at]! < least || levels[at]! > most) return false;
  return true;
}

/** Only the page runs flat across both gutters. A picture that shows none of it may be either kind. */
export function likelyPages(gray: Gray): Page[] {
  const flatLines = new Array<number>(256).fill(0);
  const [left, right] = [gray.width * 0.3, gray.width * 0.75];
  for (let y = 0; y < gray.height; y++) {
    if (isFlat(gray, y, left, right)) flatLines[gray.levels[indexAt(gray, left, y)]!]!++;
  }
  const seen = [DARK_PAGE, LIGHT_PAGE].flatMap(({ from, to }) => {
    const most = Math.max(...flatLines.slice(from, to + 1));
    return most >= LEAST_FLAT_LINES ? flatLines.indexOf(most, from) : [];
  });
  return (seen.length > 0 ? seen : [DARK_PAGE.usual, LIGHT_PAGE.usual]).map((page) => ({
    ...gray,
    inkOfLevel: Uint8Array.from(flatLines, (_, level) => Math.abs(level - page)),
  }));
}

export type Span = { from: number; to: number };

/** The stretches of whole numbers that pass a test. Gaps of up to `bridge` don't end one. */
export function spansWhere({ from, to }: Span, passes: (at: number) => boolean, bridge = 0) {
  const spans: Span[] = [];
  let last: Span | undefined;
  for (let at = Math.round(from); at < to; at++) {
    if (!passes(at)) continue;
    if (last && at - last.to <= bridge) last.to = at + 1;
    else spans.push((last = { from: at, to: at + 1 }));
  }
  return spans;
}

export const lengthOf = ({ from, to }: Span) => to - from;
export const centreOf = ({ from, to }: Span) => (from + to) / 2;
