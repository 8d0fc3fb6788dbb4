// The rules of text layers.
import { colord } from 'colord';

import { SLIDE_WIDTH } from '@/constants/instagram';
import { MAX_TEXT_LENGTH } from '@/constants/limits';

import { type Composition, type TextLayer, type TextStyle, WHITE } from './composition';
import { centreOf, contains, type Rect } from './geometry';
import { freeLayerId, textLayersOf } from './layers';
import { captionLine } from './placement';

/** In sizes of the text. */
export const LINE_HEIGHT = 1.25;

const NAME_LENGTH = 18;
const INK = '#2b2b2b';
/** Mid-tones take white, as is usual on a photo, though ink would stand out a little more. */
const PALEST_UNDER_WHITE = 0.3;
const FIRST_PT = 56;
const FIRST_STYLE = { font: 'sans', bold: false, align: 'center' } as const;

export const isBlank = (text: string) =>
  /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u.test(text);

/** These are not drawn, since a stray Return would move the text off its place. */
export const BLANK_LINES = { before: /^\s*\n/, after: /\n\s*$/ };

export function textProblem(text: string) {
  if (isBlank(text)) return 'Text can’t be empty. Type something, or delete it.';
  if (text.length > MAX_TEXT_LENGTH) return `Text has at most ${MAX_TEXT_LENGTH} characters.`;
  return undefined;
}

export function nameOfText({ text }: TextLayer) {
  if (isBlank(text)) return 'Empty text';
  const letters = [...text.normalize().trim().replace(/\s+/g, ' ')];
  return letters.slice(0, NAME_LENGTH).join('') + (letters.length > NAME_LENGTH ? '…' : '');
}

/** The plain colour that reads best over some RGBA pixels. */
export function inkOver(rgba: Uint8Array) {
  const linear = (at: number) => ((rgba[at] ?? 0) / 255) ** 2.2;
  let light = 0;
  for (let at = 0; at < rgba.length; at += 4) {
    light += 0.2126 * linear(at) + 0.7152 * linear(at + 1) + 0.0722 * linear(at + 2);
  }
  return light / (rgba.length / 4) > PALEST_UNDER_WHITE ? INK : WHITE;
}

export function inkOn(color: string) {
  const { r, g, b } = colord(color).toRgb();
  return inkOver(Uint8Array.of(r, g, b, 255));
}

/** Starts as a caption under a framed photo, or else over the slide, clear of its other texts. */
export function newText(
  composition: Composition,
  slide: Rect,
  style?: Partial<TextStyle>,
): TextLayer {
  const { length } = textLayersOf(composition).filter((layer) => contains(slide, layer));
  const line = length === 0 ? captionLine(composition) : undefined;
  return {
    ...FIRST_STYLE,
    sizePt: Math.round((FIRST_PT * slide.width) / SLIDE_WIDTH),
    ...style,
    id: freeLayerId(composition.layers),
    kind: 'text',
    text: '',
    color: style?.color ?? inkOn(composition.background.color),
    isAutoColor: style?.isAutoColor ?? !style?.color,
    x: centreOf(slide).x,
    y: line ?? slide.y + slide.height * (0.4 + (length % 5) * 0.1),
    anchor: 0.5,
  };
}
