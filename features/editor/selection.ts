// What the person is working on. It is no part of the draft, so it neither undoes nor is stored.
import type { Composition, Layer, TextStyle } from '@/lib/canvas/composition';
import { textLayersOf } from '@/lib/canvas/layers';
import { familyOf } from '@/lib/canvas/layouts';
import { cellsOf, placesFreely } from '@/lib/canvas/placement';
import type { Draft, DraftPart } from '@/lib/plan/draft';
import { isSame } from '@/lib/plan/isSame';

import type { ToolName } from './tools';

export interface Selection {
  tool: ToolName;
  /** Of a part of the draft. */
  key?: string;
  layerId?: string;
  /** The next photo that is tapped changes places with the selected one. */
  isSwapping?: boolean;
  /** The caret is in the selected text. */
  isTyping?: boolean;
  /** Frames and looks go on every slide. */
  isForAll?: boolean;
  /** From the last look that was applied, for texts that are added after it. */
  textStyles?: TextStyle[];
}

/** A part as it is first shown. One that is only text has that ready for typing. */
export const openingOn = (part?: DraftPart): Partial<Selection> => ({
  key: part?.key,
  layerId:
    part && familyOf(part.composition) === 'words'
      ? textLayersOf(part.composition)[0]?.id
      : undefined,
});

/** What shows a step of Undo or Redo: the one part that it changed, and a placed layer of it. */
export function changedBetween(before: Draft, after: Draft): Partial<Selection> {
  const earlier = (key: string) => before.parts.find((part) => part.key === key)?.composition;
  const [part, ...others] = after.parts.filter(
    ({ key, composition }) => !isSame(composition, earlier(key)),
  );
  if (!part || others.length > 0) return {};
  const { key, composition } = part;
  const [layer, ...more] = composition.layers.filter((own) => !earlier(key)?.layers.includes(own));
  return layer && more.length === 0 && placesFreely(composition)
    ? { key, layerId: layer.id }
    : { key };
}

/** The tool to open when a layer is tapped. One that works on it already stays open. */
export function toolFor(composition: Composition, { kind }: Layer, open: ToolName): ToolName {
  const isPlaced = kind === 'shape' || placesFreely(composition);
  if (isPlaced && (open === 'place' || open === 'style')) return open;
  if (kind === 'photo' && open === 'adjust') return open;
  if (kind === 'text') return 'text';
  if (isPlaced) return 'place';
  return cellsOf(composition).length > 1 || open === 'text' ? 'photo' : open;
}
