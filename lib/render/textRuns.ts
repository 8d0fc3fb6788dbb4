// Which font files draw which stretch of a text. The result is plain data.
import type { TextStyle } from '@/lib/canvas/composition';
import { BLANK_LINES } from '@/lib/canvas/text';

import { bundledFaces } from './faces';
import { emojiFaces } from './typefaces';

export interface TextRun {
  text: string;
  /** Each character is drawn by the first of these that has it. */
  faces: number[];
  isEmoji: boolean;
}

/**
 * Whole emoji, with their joiners and tags. Splitting by it puts them at the odd indexes. The signs
 * that are listed stay type, in the text's colour, unless U+FE0F follows.
 */
const EMOJI_RUN =
  /((?:(?:\p{Emoji}[\uFE0F\u20E3]|\p{Emoji_Modifier_Base}\p{Emoji_Modifier}|(?![#*\d©®‼⁉™↔-↪⏏Ⓜ▪-◼☀♠-♦⚠➡⬅-⬇🅰-🅿])\p{Emoji}(?!\uFE0E))(?:\u200D\p{Emoji}|[\uFE0F\u20E3\u{E0020}-\u{E007F}])*)+)/u;
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** Pasted and dictated text holds odd line breaks, and characters that would draw as boxes. */
const tidied = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\uFFFC]/gu, '')
    // Skia wants one file for a letter and its mark. These two stand alone, as in "✧･ﾟ".
    .replace(/[\uFF9E\uFF9F]/g, '\u2060$&')
    .replace(BLANK_LINES.before, '')
    .replace(BLANK_LINES.after, '');

/** A line that runs the other way is isolated, or "18 posts" under an Arabic name reads "posts 18". */
const withOwnDirections = (text: string, isRightToLeft: boolean) =>
  text.replace(/^.*\p{L}.*$/gmu, (line) =>
    STARTS_RIGHT_TO_LEFT.test(line) === isRightToLeft ? line : `\u2068${line}\u2069`,
  );

export function runsOf(typed: string, style: TextStyle) {
  const whole = tidied(typed);
  const isRightToLeft = STARTS_RIGHT_TO_LEFT.test(whole);
  const letters = bundledFaces(whole, style);
  // Emoji get runs of their own, since text faces hold a few, such as the heart, in one colour.
  const runs = withOwnDirections(whole, isRightToLeft)
    .split(EMOJI_RUN)
    .map((text, index): TextRun => {
      const isEmoji = index % 2 === 1;
      return { text, faces: isEmoji ? emojiFaces : letters, isEmoji };
    });
  return { runs, isRightToLeft };
}
