import type { SkCanvas, SkParagraph, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { FontWeight, Skia, TextAlign, TextDirection } from '@/lib/device/skia';
import { emojiFaces, readFace, scriptFaces } from './typefaces';

import { bundledFaces } from './faces';
import type { Rect } from '@/lib/canvas/geometry';
import type { TextMark } from '@/lib/canvas/scene';

const LINE_HEIGHT = 1.25;
/** Android knows no such family, and finds its own emoji by fallback. */
const SYSTEM_EMOJI = 'Apple Color Emoji';
/** Whole emoji, with their joiners and tags. Splitting by it puts them at the odd indexes. */
const EMOJI_RUN =
  /((?:(?:\p{Emoji}\uFE0F|\p{Emoji_Modifier_Base}\p{Emoji_Modifier}|\p{Emoji_Presentation})(?:\u200D\p{Emoji}|[\uFE0F\u20E3\u{E0020}-\u{E007F}])*)+)/u;
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;
/** How much of a line's spare room lies to its left. */
const ROOM_ON_LEFT = { left: 0, center: 0.5, right: 1 };

let provider: SkTypefaceFontProvider | undefined;
const fonts = () => (provider ??= Skia.TypefaceFontProvider.Make());
const families = new Map<number, Promise<string>>();

async function register(face: number) {
  const data = Skia.Data.fromBytes(await readFace(face));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  data.dispose();
  if (!typeface) throw new Error('A font could not be read.');
  const family = `face-${face}`;
  fonts().registerFont(typeface, family);
  return family;
}

/** Loads a font file once, as a family of its own. A failed load is tried again next time. */
function familyOf(face: number) {
  const family = families.get(face) ?? register(face);
  families.set(face, family);
  return family.catch((error: unknown) => {
    families.delete(face);
    throw error;
  });
}

/** Pasted and dictated text holds odd line breaks, and characters that would draw as boxes. */
const tidied = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\uFFFC]/gu, '')
    // A stray Return would move the text off its place.
    .replace(/^\s*\n|\n\s*$/g, '');

/** Wraps and shapes the text. The caller disposes of the paragraph. */
export async function layOutText(mark: TextMark): Promise<SkParagraph> {
  const text = tidied(mark.text);
  const runs = text.split(EMOJI_RUN);
  const [letters, emoji] = await Promise.all([
    Promise.all([...bundledFaces(text, mark), ...scriptFaces(text, mark.bold)].map(familyOf)),
    Promise.all((runs.length > 1 ? emojiFaces : []).map(familyOf)),
  ]);
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right }[
        mark.align
      ],
      textDirection: STARTS_RIGHT_TO_LEFT.test(text) ? TextDirection.RTL : TextDirection.LTR,
      replaceTabCharacters: true,
      disableHinting: true,
    },
    fonts(),
  );
  runs.forEach((run, index) => {
    // Text faces hold a few emoji, such as the heart, in one colour.
    const isEmoji = index % 2 === 1;
    builder.pushStyle({
      color: Skia.Color(mark.color),
      fontFamilies: isEmoji ? [...emoji, SYSTEM_EMOJI] : letters,
      fontSize: mark.sizePt,
      fontStyle: { weight: mark.bold && !isEmoji ? FontWeight.Bold : FontWeight.Normal },
      heightMultiplier: LINE_HEIGHT,
      halfLeading: true,
    });
    builder.addText(run).pop();
  });
  const paragraph = builder.build();
  builder.reset();
  paragraph.layout(mark.maxWidth);
  return paragraph;
}

function blockOf({ at, anchor }: TextMark, paragraph: SkParagraph): Rect {
  const width = paragraph.getLongestLine();
  const height = paragraph.getHeight();
  return { x: at.x - width * anchor.x, y: at.y - height * anchor.y, width, height };
}

export function paintText(canvas: SkCanvas, mark: TextMark, paragraph: SkParagraph) {
  const { x, y, width } = blockOf(mark, paragraph);
  paragraph.paint(canvas, x - (mark.maxWidth - width) * ROOM_ON_LEFT[mark.align], Math.round(y));
}

export async function measureBlock(mark: TextMark): Promise<Rect> {
  const paragraph = await layOutText(mark);
  const block = blockOf(mark, paragraph);
  paragraph.dispose();
  return block;
}
