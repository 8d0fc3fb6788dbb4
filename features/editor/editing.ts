// What every part of the editor's screen reads: the draft, and what is selected in it.
import { clamp } from 'es-toolkit';
import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { SLIDE_WIDTH } from '@/constants/instagram';
import type { Layer } from '@/lib/canvas/composition';
import { rectOf } from '@/lib/canvas/geometry';
import { inLayer } from '@/lib/canvas/layers';
import { layoutOf } from '@/lib/canvas/layouts';
import { cellsOf, extentOf, placesFreely, sizeOf } from '@/lib/canvas/placement';
import { type Draft, type DraftPart, inEveryPart, inPart } from '@/lib/plan/draft';

import { type Editable, editableIn } from './editable';
import type { Editor } from './openEditor';
import type { Selection } from './selection';
import { stagedPartsOf } from './stage/stagedParts';
import type { Block } from './stage/useTextBlocks';

interface Surroundings {
  editor: Editor;
  selection: Selection;
  /** How far along the stage the middle of the view is. */
  middle: SharedValue<number>;
  /** A text's block, as the painter last measured it. */
  blockOf: (key: string, layerId: string) => Block;
}

export function editingOf(draft: Draft, part: DraftPart, surroundings: Surroundings) {
  const { editor, selection, middle } = surroundings;
  const { composition, key } = part;
  const post: Editable<Draft> = { ...editor.history, value: draft };
  const picture = editableIn(post, composition, (edit) => inPart(key, edit));
  const layer = composition.layers.find(
    ({ id }) => key === selection.key && id === selection.layerId,
  );
  const cells = cellsOf(composition);
  const lone = cells.length === 1 && !placesFreely(composition) ? cells[0] : undefined;
  const cell = cells.find((each) => each.layer === layer) ?? lone;
  return {
    ...surroundings,
    post,
    part,
    composition,
    family: layoutOf(composition).family,
    picture,
    /** The selected part, or all of them if the person has asked for that. */
    pictures: selection.isForAll ? editableIn(post, composition, inEveryPart) : picture,
    layer,
    cells,
    /** The selected photo's, or the only one that there is. */
    cell,
    editableLayer: <Kind extends Layer>(own: Kind) =>
      editableIn(picture, own, (edit) => inLayer(own, edit)),
    /** A slide's worth of the part, about the middle of the view. New layers go there. */
    areaInView() {
      const whole = rectOf(sizeOf(composition));
      if (layoutOf(composition).family === 'banner') return whole;
      const left = stagedPartsOf(draft).find((each) => each.key === key)?.x ?? 0;
      const last = (extentOf(composition).columns - 1) * SLIDE_WIDTH;
      return {
        ...whole,
        x: clamp(Math.round(middle.get() - left - SLIDE_WIDTH / 2), 0, last),
        width: SLIDE_WIDTH,
      };
    },
  };
}

export type Editing = ReturnType<typeof editingOf>;

export const EditingContext = createContext<Editing | null>(null);

export function useEditing() {
  const editing = use(EditingContext);
  if (!editing) throw new Error('A tool is open outside the editor.');
  return editing;
}
