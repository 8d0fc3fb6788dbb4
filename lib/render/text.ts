import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';
import { sortBy, uniq } from 'es-toolkit';

import type { Rect } from '@/lib/canvas/geometry';
import { ANCHORS } from '@/lib/canvas/pose';
import type { TextMark } from '@/lib/canvas/scene';
import { LINE_HEIGHT } from '@/lib/canvas/text';
import { FontWeight, Skia, TextAlign, TextDirection } from '@/lib/device/skia';

import { familiesFor, fonts } from './fontFamilies';
import { runsOf } from './textRuns';

/** Android knows no such family, and finds its own emoji by fallback. */
const SYSTEM_EMOJI = 'Apple Color Emoji';

async function loadedRunsOf(mark: TextMark) {
  const { runs, isRightToLeft } = runsOf(mark.text, mark);
  const loaded = await Promise.all(
    runs.map(async (run) => ({ ...run, families: await familiesFor(run, mark.bold) })),
  );
  return { loaded, isRightToLeft };
}

/** Wraps and shapes the text. The caller disposes of the paragraph. */
export async function layOutText(mark: TextMark): Promise<SkParagraph> {
  const { loaded, isRightToLeft } = await loadedRunsOf(mark);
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
  loaded.forEach(({ text, faces, families, isEmoji }) => {
    const names = families.map(({ name }) => name);
    const weight = mark.bold && !isEmoji ? FontWeight.Bold : FontWeight.Normal;
    builder.pushStyle({
      color: Skia.Color(mark.color),
      fontFamilies: isEmoji ? [...names, SYSTEM_EMOJI] : names,
      fontSize: mark.sizePt,
      fontStyle: { weight },
      // Some fallbacks hold every weight in one file.
      ...(names.length > faces.length && { fontVariations: [{ axis: 'wght', value: weight }] }),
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
  paragraph.paint(canvas, x - (mark.maxWidth - width) * ANCHORS[mark.align], Math.round(y));
}

/** `faces` are the font files that draw it, the chosen one first. */
export async function measureBlock(mark: TextMark): Promise<Rect & { faces: number[] }> {
  const [paragraph, { loaded }] = await Promise.all([layOutText(mark), loadedRunsOf(mark)]);
  const block = blockOf(mark, paragraph);
  paragraph.dispose();
  const families = sortBy(loaded, ['isEmoji']).flatMap((run) => run.families);
  return { ...block, faces: uniq(families.map(({ face }) => face)) };
}
