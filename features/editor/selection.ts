// What the person is working on. It is no part of the draft, so it neither undoes nor is stored.
import type { Composition, Layer, TextStyle } from '@/lib/canvas/composition';
import { textLayersOf } from '@/lib/canvas/layers';
import { familyOf } from '@/lib/canvas/layouts';
import { cellsOf, placesFreely } from '@/lib/canvas/placement';
import type { DraftPart } from '@/lib/plan/draft';

export type ToolName =
  | 'design'
  | 'slides'
  | 'layout'
  | 'border'
  | 'rows'
  | 'layers'
  | 'place'
  | 'style'
  | 'photo'
  | 'adjust'
  | 'frame'
  | 'text'
  | 'background'
  | 'looks';

export interface Selection {
  tool: ToolName;
  /** Of a part of the draft. */
  key?: string;
  layerId?: string;
  /** The next photo that is tapped changes places with the selected one. */
  isSwapping?: boolean;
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

/** The tool to open when a layer is tapped. One that works on it already stays open. */
export function toolFor(composition: Composition, { kind }: Layer, open: ToolName): ToolName {
  if (placesFreely(composition) && (open === 'place' || open === 'style')) return open;
  if (kind === 'photo' && open === 'adjust') return open;
  if (kind === 'text') return 'text';
  if (kind === 'shape' || placesFreely(composition)) return 'place';
  return cellsOf(composition).length > 1 || open === 'text' ? 'photo' : open;
}
