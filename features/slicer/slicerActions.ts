import { askToConfirm } from '@/components/dialogs';
import { notify } from '@/components/Toast';
import type { Draft } from '@/features/editor/draft';
import { chooseOriginal } from '@/features/photos/choosePhotos';
import { originalUri } from '@/lib/media/originals';
import { renderScene } from '@/lib/render/render';
import { nudgeRange, seamSample, withQuietSeams } from '@/lib/canvas/seams';
import { isCutFromCopy, withPanorama } from '@/lib/canvas/slicing';
import type { SliceComposition } from '@/lib/canvas/composition';

type Picture = Draft<SliceComposition>;

export async function replacePhoto(picture: Picture) {
  const panorama = await chooseOriginal();
  if (panorama) picture.change((slice) => withPanorama(slice, panorama));
  return panorama;
}

/**
 * Whether slices can be cut now. Originals never sync, so it may have to ask for the photo again.
 * If another file is picked, the answer is no, so that the person sees it before it is cut.
 */
export async function ensureOriginal(picture: Picture) {
  const slice = picture.get();
  if (isCutFromCopy(slice) || (await originalUri(slice.original))) return true;
  const agrees = await askToConfirm({
    title: 'Choose the photo again',
    message: 'Slides are cut from the full-size photo, which isn’t on this phone. Your crop stays.',
    action: 'Choose photo',
  });
  const chosen = agrees ? await replacePhoto(picture) : undefined;
  if (!chosen) return false;
  const isSameFile = chosen.original.sha256 === slice.original.sha256;
  if (!isSameFile) notify('This is a different file. Check the crop before you save.');
  return isSameFile;
}

export async function nudgeSeams(picture: Picture) {
  const slice = picture.get();
  const { min, max } = nudgeRange(slice);
  if (min === max) return notify('The photo has no room to move sideways. Zoom in a little.');
  const nudged = withQuietSeams(slice, await renderScene(seamSample(slice), 'rgba'));
  // The answer is for the crop that was looked at.
  if (picture.get() !== slice) return;
  picture.change(() => nudged);
  notify(nudged === slice ? 'The seams are already well placed.' : 'Seams moved to quieter spots.');
}
