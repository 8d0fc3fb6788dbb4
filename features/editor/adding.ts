// Putting photos, slides and layers into the draft.
import { MAX_SLIDES } from '@/constants/instagram';
import { MAX_LAYERS } from '@/constants/limits';
import { type Composition, type Layer, photoOf } from '@/lib/canvas/composition';
import { replacedBy } from '@/lib/canvas/edits';
import { freePhoto, nudged } from '@/lib/canvas/freeLayers';
import {
  inLayer,
  photoLayer,
  requireLayerRoom,
  textLayersOf,
  withLayersAdded,
} from '@/lib/canvas/layers';
import { type Cell, spansSlides } from '@/lib/canvas/placement';
import { textSizesIn } from '@/lib/canvas/pose';
import { newText } from '@/lib/canvas/text';
import { type DraftPart, inPart, slidesIn, withPartsAdded } from '@/lib/plan/draft';

import type { Editing } from './editing';
import type { Editor } from './openEditor';
import { sayWhatIsCropped } from './reshaping';
import { openingOn } from './selection';
import type { ToolName } from './tools';
import type { Way } from './ways';

/** Adds slides at the end, as a way into the editor would begin them. */
export async function addParts(
  editor: Editor,
  { blank, asks, tool }: Pick<Way, 'blank' | 'asks' | 'tool'>,
) {
  const { history } = editor;
  const room = MAX_SLIDES - slidesIn(history.get().parts);
  if (room <= 0)
    throw new Error(`A post holds up to ${MAX_SLIDES} slides. Remove one to add another.`);
  const picked = asks && (await editor.pick(Math.min(room, asks.most), spansSlides(blank)));
  const { parts } = history.get();
  const ratio =
    blank.ratio === 'original'
      ? blank.ratio
      : parts.find(({ composition }) => composition.ratio !== 'original')?.composition.ratio;
  const shaped: Composition = { ...blank, ratio: ratio ?? blank.ratio };
  const added = (picked?.map((files) => [photoLayer(photoOf(files))]) ?? [blank.layers]).map(
    (layers) => ({
      composition: { ...shaped, layers },
    }),
  );
  if (added.length === 0) return;
  history.change((draft) => withPartsAdded(draft, added));
  editor.select({ ...openingOn(history.get().parts[parts.length]), tool });
  sayWhatIsCropped(history, [...parts, ...added]);
}

/** Puts layers in front, and selects the last. */
export function addLayers({ editor, part, picture }: Editing, layers: Layer[], tool: ToolName) {
  let layerId: string | undefined;
  picture.change((composition) => {
    const fuller = withLayersAdded(composition, layers);
    layerId = fuller.layers.at(-1)?.id;
    return fuller;
  });
  if (layers.length > 0) editor.select({ key: part.key, layerId, tool });
}

export function addText(editing: Editing) {
  const { composition, selection } = editing;
  const texts = textLayersOf(composition);
  const last = texts.at(-1);
  const inherited = last && { font: last.font, bold: last.bold, sizePt: last.sizePt };
  const style = selection.textStyles?.[texts.length] ?? inherited;
  const text = newText(composition, editing.areaInView(), style);
  addLayers(
    editing,
    [{ ...text, sizePt: Math.min(text.sizePt, textSizesIn(composition).max) }],
    'text',
  );
}

export async function addFreePhotos(editing: Editing) {
  const { editor, composition } = editing;
  requireLayerRoom(composition, 1);
  const picked = await editor.pick(MAX_LAYERS - composition.layers.length, true);
  const area = editing.areaInView();
  addLayers(
    editing,
    picked.map((files, index) => nudged(freePhoto(photoOf(files), area), index)),
    'place',
  );
}

/** Each picked photo goes to the next of the cells. */
export async function fillCells(editor: Editor, { key, composition }: DraftPart, cells: Cell[]) {
  const picked = await editor.pick(cells.length, spansSlides(composition));
  const filled = (before: Composition) =>
    cells.reduce((all, { layer }, index) => {
      const files = picked[index];
      return files
        ? inLayer(layer, (own) => ({ ...own, photo: replacedBy(own.photo, files) }))(all)
        : all;
    }, before);
  editor.history.change(inPart(key, filled));
}
