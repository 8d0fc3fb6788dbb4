import { tell } from '@/components/dialogs';
import { MAX_SLIDES } from '@/constants/instagram';
import { SLICE_COUNT } from '@/constants/limits';
import { focusOn } from '@/features/editor/draft';
import type { Editor } from '@/features/editor/openEditor';
import { roomLeft, SLIDE_LIMIT } from '@/features/editor/pieces';
import type { EditorRoute } from '@/features/editor/storedDrafts';
import { choosePhotos } from '@/features/photos/choosePhotos';
import { ensureOriginal } from '@/features/slicer/slicerActions';
import { type Part, photoPart, type SliceComposition } from '@/lib/canvas/composition';

import {
  addParts,
  type Carousel,
  compositionOf,
  cropItem,
  type Item,
  replaceItem,
  slideCountOf,
  toSave,
} from './carouselDraft';

export type CarouselEditor = Editor<Carousel>;

export const roomIn = ({ items }: Carousel) => MAX_SLIDES - slideCountOf(items);

export const refuseAnotherSlide = () =>
  tell('This carousel is full', `${SLIDE_LIMIT} Remove one to add another.`);

function add({ draft }: CarouselEditor, parts: Part[] = []) {
  if (parts.length > 0) draft.change((carousel) => addParts(carousel, parts));
}

export async function addPhotos(editor: CarouselEditor) {
  add(editor, (await choosePhotos(roomIn(editor.draft.get()))).map(photoPart));
}

export async function addFromEditor(editor: CarouselEditor, route: EditorRoute) {
  const carousel = editor.draft.get();
  const mostSlides = roomIn(carousel);
  if (route === '/slicer' && mostSlides < SLICE_COUNT.min) {
    return tell('No room for a panorama', roomLeft(mostSlides));
  }
  add(editor, await editor.editPart(route, { ratio: carousel.ratio, mostSlides }));
}

export async function editItem(editor: CarouselEditor, item: Item, route: EditorRoute) {
  const carousel = editor.draft.get();
  const { ratio } = carousel;
  const part = { ...item.part, composition: compositionOf(item, ratio) };
  const mostSlides = Math.max(0, roomIn(carousel)) + slideCountOf([item]);
  const parts = await editor.editPart(route, { part, ratio, mostSlides });
  if (parts) editor.draft.change((all) => replaceItem(all, item.key, parts));
}

/** One item's picture. Undo can take the item away a moment before its screen renders again. */
export const pictureOf = ({ draft }: CarouselEditor, item: Item) =>
  focusOn(
    draft,
    ({ items, ratio }) => compositionOf(items.find(({ key }) => key === item.key) ?? item, ratio),
    (carousel, cropped) => cropItem(carousel, item.key, cropped),
  );

/** A panorama in a new crop or ratio is cut again, so its original is asked for if it is gone. */
export async function saveCarousel(editor: CarouselEditor, show: (key: string) => void) {
  const { items, ratio } = editor.draft.get();
  for (const item of items) {
    const piece = toSave(item, ratio);
    if ('slides' in piece || piece.layout !== 'slice') continue;
    show(item.key);
    const panorama = focusOn(
      pictureOf(editor, item),
      (picture) => picture as SliceComposition,
      (_, slice) => slice,
    );
    if (!(await ensureOriginal(panorama))) return;
  }
  await editor.save();
}
