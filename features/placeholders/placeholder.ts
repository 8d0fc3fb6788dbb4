// A placeholder as its form sees it, and as a picture.
import { colord } from 'colord';

import { blankComposition, type Composition } from '@/lib/canvas/composition';
import { centreOf, rectOf } from '@/lib/canvas/geometry';
import { textLayersOf } from '@/lib/canvas/layers';
import { readComposition } from '@/lib/canvas/layouts';
import { slideSize } from '@/lib/canvas/slideSize';
import { inkOver, isBlank } from '@/lib/canvas/text';
import type { Post } from '@/lib/plan/records';

export interface Placeholder {
  color: string;
  words: string;
}

export const NEW_PLACEHOLDER: Placeholder = { color: '#c9c5bd', words: '' };

/** Large enough to read on a tile. */
const STYLE = { font: 'sans', bold: true, align: 'center', sizePt: 116, wrap: 900 } as const;

export function inkOn(color: string) {
  const { r, g, b } = colord(color).toRgb();
  return inkOver(Uint8Array.of(r, g, b, 255));
}

export function compositionFor({ color, words }: Placeholder): Composition {
  const middle = { ...centreOf(rectOf(slideSize('3:4'))), anchor: 0.5 };
  const text = words.trim().replace(/\s+/g, ' ');
  return {
    ...blankComposition('placeholder', '3:4'),
    background: { color },
    layers: isBlank(text)
      ? []
      : [{ id: 'words', kind: 'text', text, color: inkOn(color), ...STYLE, ...middle }],
  };
}

export function placeholderOf({ parts }: Post): Placeholder {
  const composition = readComposition(parts[0].composition);
  if (!composition) return NEW_PLACEHOLDER;
  return { color: composition.background.color, words: textLayersOf(composition)[0]?.text ?? '' };
}
