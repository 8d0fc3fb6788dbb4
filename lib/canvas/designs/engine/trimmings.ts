// The shapes, words and colours that designs put around photos.
import { colord } from 'colord';
import { clamp, maxBy } from 'es-toolkit';

import { SLIDE_WIDTH } from '@/constants/instagram';

import type { Brief, Print } from './design';
import type { ShapeLayer, TextLayer } from '../../composition';
import { centreOf, inWholePixels, type Point, type Rect, turnedAbout } from '../../geometry';

export const TITLE_ID = 'title';
export const PAPER = '#f7f4ee';
export const INK = '#22201d';

/** Its id is settled when the strip is put together. */
export const block = (box: Rect, color: string, rest?: Partial<ShapeLayer>): ShapeLayer => ({
  id: '',
  kind: 'shape',
  shape: 'rectangle',
  isDesigned: true,
  box: inWholePixels(box),
  color,
  ...rest,
});

/** One line that starts at a point, unless `rest` says otherwise. */
export const words = (text: string, { x, y }: Point, rest: Partial<TextLayer>): TextLayer => ({
  id: '',
  kind: 'text',
  text,
  suggested: text,
  font: 'sans',
  bold: false,
  sizePt: 28,
  color: INK,
  align: 'left',
  anchor: 0,
  x: Math.round(x),
  y: Math.round(y),
  ...rest,
});

/** The size at which a title fills `width`, if a letter is `advance` sizes wide. */
export const sizeToFit = (title: string, width: number, advance: number, largest: number) =>
  Math.round(clamp(width / (advance * title.length), 28, largest));

/** Where a label starts, so that no seam cuts it. */
export function pastSeam(x: number, width: number) {
  const seam = Math.ceil(x / SLIDE_WIDTH) * SLIDE_WIDTH;
  return x + width > seam ? seam + 24 : x;
}

export const numeral = (index: number) => `${index + 1}`.padStart(2, '0');

/** A point that is given from the top left of a print's box, and turns with it. */
export const onPrint = ({ box, angle }: Print, x: number, y: number) =>
  turnedAbout(centreOf(box), { x: box.x + x, y: box.y + y }, angle);

/** A photo's hue as a quiet ground. Lightness and saturation are in per cent. */
export function tint(color: string, lightness: number, mostSaturated: number) {
  const { h, s } = colord(color).toHsl();
  return colord({ h, s: Math.min(s, mostSaturated), l: lightness }).toHex();
}

/** The most colourful of the first photos, which the cover's ground should agree with. */
export function keyColorOf({ subjects }: Brief) {
  const chromaOf = (color: string) => colord(color).toHsv().s * colord(color).toHsv().v;
  return maxBy(subjects.slice(0, 2), ({ color }) => chromaOf(color))?.color ?? PAPER;
}
