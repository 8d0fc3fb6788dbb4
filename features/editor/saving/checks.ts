// What stops a draft from being saved. Each refusal goes to the slide at fault.
import { sumBy } from 'es-toolkit';

import { askToConfirm, tell } from '@/components/dialogs';
import { countOf } from '@/components/wording';
import { MAX_SLIDES } from '@/constants/instagram';
import type { Composition } from '@/lib/canvas/composition';
import { textLayersOf } from '@/lib/canvas/layers';
import { familyOf } from '@/lib/canvas/layouts';
import { cellsOf, placesFreely } from '@/lib/canvas/placement';
import { blankSlideCount } from '@/lib/canvas/sharpness';
import { textProblem } from '@/lib/canvas/text';
import { type Draft, slidesIn } from '@/lib/plan/draft';

import type { Editor } from '../openEditor';
import type { Selection } from '../selection';

type Fault = Partial<Selection> & { words: string };

/** Where layers are placed freely, a grid's empty cells only wait for the way back. */
const emptyCellsOf = (composition: Composition) =>
  placesFreely(composition) ? [] : cellsOf(composition).filter(({ photo }) => !photo);

/** The faults that the editor points out before Save is tapped. */
export function slideFaultOf({ parts, isSeparate }: Draft): Fault | undefined {
  const excess = isSeparate ? 0 : slidesIn(parts) - MAX_SLIDES;
  if (excess > 0) {
    return {
      tool: 'slides',
      words: `A post holds up to ${MAX_SLIDES} slides. Remove ${excess} to save.`,
    };
  }
  for (const { key, composition } of parts) {
    const blanks = blankSlideCount(composition);
    if (blanks === 0) continue;
    const words = `${countOf(blanks, 'slide')} would be blank. Use fewer, or Fill.`;
    return { key, words, tool: familyOf(composition) === 'banner' ? 'rows' : 'slides' };
  }
  return undefined;
}

function contentFaultOf({ parts }: Draft): Fault | undefined {
  if (parts.length === 0) return { words: 'Choose a photo first.' };
  for (const { key, composition } of parts) {
    for (const { id, text } of textLayersOf(composition)) {
      const words = textProblem(text);
      if (words) return { key, layerId: id, tool: 'text', words };
    }
    const isEmpty = composition.layers.every((layer) => layer.kind === 'photo' && !layer.photo);
    if (isEmpty && !composition.background.photo)
      return { key, words: 'Add a photo or a text first.' };
  }
  return undefined;
}

export async function isFitToSave({ history, select }: Editor) {
  const draft = history.get();
  const fault = contentFaultOf(draft) ?? slideFaultOf(draft);
  if (fault) {
    const { words, ...place } = fault;
    select(place);
    await tell('Not saved yet', words);
    return false;
  }
  const unfilled = draft.parts.filter(({ composition }) => emptyCellsOf(composition).length > 0);
  if (!unfilled[0]) return true;
  select({ key: unfilled[0].key, layerId: undefined });
  const count = sumBy(unfilled, ({ composition }) => emptyCellsOf(composition).length);
  return askToConfirm({
    title: `Save with ${countOf(count, 'empty cell')}?`,
    message: 'An empty cell shows the background colour.',
    action: 'Save anyway',
  });
}
