import { tell } from '@/components/dialogs';
import { MAX_SLIDES } from '@/constants/instagram';
import type { Editor } from '@/features/editor/openEditor';
import type { EditorRoute } from '@/features/editor/storedDrafts';
import { choosePhotos } from '@/features/import/choosePhotos';
import { type Part, photoPart } from '@/lib/plan/composition';

import {
  addParts,
  type Carousel,
  compositionOf,
  type Item,
  replaceItem,
  slideCountOf,
} from './carouselDraft';

export type CarouselEditor = Editor<Carousel>;

export const SLIDE_LIMIT = `A carousel holds up to ${MAX_SLIDES} slides.`;

export const roomIn = ({ items }: Carousel) => MAX_SLIDES - slideCountOf(items);

export const refuseAnotherSlide = () =>
  tell('This carousel is full', `${SLIDE_LIMIT} Remove one to add another.`);

function add({ draft }: CarouselEditor, parts: Part[] = []) {
  if (parts.length > 0) draft.change((carousel) => addParts(carousel, parts));
}

export async function addPhotos(editor: CarouselEditor) {
  add(editor, (await choosePhotos(roomIn(editor.draft.get()))).map(photoPart));
}

/** What comes back may pass the limit. It is kept, and Save waits until there is room for it. */
export async function addFromEditor(editor: CarouselEditor, route: EditorRoute) {
  add(editor, await editor.editPart(route, { ratio: editor.draft.get().ratio }));
}

export async function editItem(editor: CarouselEditor, item: Item, route: EditorRoute) {
  const { ratio } = editor.draft.get();
  const part = { ...item.part, composition: compositionOf(item, ratio) };
  const parts = await editor.editPart(route, { part, ratio });
  if (parts) editor.draft.change((carousel) => replaceItem(carousel, item.key, parts));
}
