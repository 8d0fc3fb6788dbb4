import type { SkCanvas, SkParagraph, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { FontWeight, Skia, TextAlign, TextDirection } from '@/lib/device/skia';
import { readFace } from './typefaces';

import { runsOf } from './textRuns';
import type { Rect } from '@/lib/canvas/geometry';
import type { TextMark } from '@/lib/canvas/scene';

const LINE_HEIGHT = 1.25;
/** Android knows no such family, and finds its own emoji by fallback. */
const SYSTEM_EMOJI = 'Apple Color Emoji';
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

/** Wraps and shapes the text. The caller disposes of the paragraph. */
export async function layOutText(mark: TextMark): Promise<SkParagraph> {
  const { runs, isRightToLeft } = runsOf(mark.text, mark);
  const loaded = await Promise.all(
    runs.map(async (run) => ({ ...run, names: await Promise.all(run.faces.map(familyOf)) })),
  );
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right }[
        mark.align
      ],
      textDirection: isRightToLeft ? TextDirection.RTL : TextDirection.LTR,
      replaceTabCharacters: true,
      disableHinting: true,
    },
    fonts(),
  );
  loaded.forEach(({ text, names, isEmoji }) => {
    builder.pushStyle({
      color: Skia.Color(mark.color),
      fontFamilies: isEmoji ? [...names, SYSTEM_EMOJI] : names,
      fontSize: mark.sizePt,
      fontStyle: { weight: mark.bold && !isEmoji ? FontWeight.Bold : FontWeight.Normal },
      heightMultiplier: LINE_HEIGHT,
      halfLeading: true,
    });
    builder.addText(text).pop();
  });
  const paragraph = builder.build();
  builder.reset();
  paragraph.layout(mark.maxWidth);
  return paragraph;
}

export function blockOf({ at, anchor }: TextMark, paragraph: SkParagraph): Rect {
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
