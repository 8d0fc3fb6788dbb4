// A missing slide is drawn again from its photos, and only the photos that are gone are asked for.
import { askToConfirm, tell } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { importPhoto, pickedFromBytes } from '@/lib/photo/importPhoto';
import { originalUri, readOriginal } from '@/lib/media/originals';
import { photoBoxes } from '@/lib/canvas/geometry';
import { renderPart } from '@/lib/render/render';
import { isCutFromCopy } from '@/lib/canvas/slicing';
import {
  type Composition,
  type GridComposition,
  type Media,
  type Part,
  photoPart,
  photosOf,
  type SliceComposition,
} from '@/lib/canvas/composition';
import { updatePost } from '@/lib/plan/postEdits';
import type { Post } from '@/lib/plan/records';
import { releaseMedia } from '@/lib/storage/cleanUp';
import { mediaUri } from '@/lib/media/mediaFiles';
import { commit, currentPlan } from '@/lib/storage/planStore';

import { chooseOriginal, choosePhotos } from '@/features/photos/choosePhotos';

const isSame = (a: Media, b: Media) => a.sha256 === b.sha256;

const hashesOf = ({ slides, composition }: Part) =>
  [
    ...slides,
    ...photosOf(composition).map(({ media }) => media),
    ...(composition.layout === 'slice' ? [composition.original] : []),
  ].map(({ sha256 }) => sha256);

async function mendSlice(slice: SliceComposition): Promise<Composition | undefined> {
  const { original } = slice;
  const hasSource = isCutFromCopy(slice) || (await originalUri(original));
  if (hasSource && (await mediaUri(slice.photo.media))) return slice;
  const bytes = await readOriginal(original);
  const source = bytes
    ? await runJob('Opening photo', async ({ signal }) => ({
        original,
        media: await importPhoto(pickedFromBytes('The panorama', bytes), signal),
      }))
    : await chooseOriginal();
  return (
    source && {
      ...slice,
      original: source.original,
      photo: { ...slice.photo, media: source.media },
    }
  );
}

async function mendGrid(grid: GridComposition): Promise<Composition | undefined> {
  const lost: number[] = [];
  for (const [index, cell] of grid.cells.slice(0, photoBoxes(grid).length).entries()) {
    if (cell && !(await mediaUri(cell.media))) lost.push(index);
  }
  const question = {
    title: `${lost.length} photos are missing`,
    message: `Pick them in the order of their cells: ${lost.map((index) => index + 1).join(', ')}.`,
    action: 'Choose photos',
  };
  if (lost.length > 1 && !(await askToConfirm(question))) return undefined;

  const chosen = await choosePhotos(lost.length);
  if (chosen.length < lost.length) {
    await releaseMedia(chosen);
    if (chosen.length > 0) await tell('Nothing was changed', `Pick all ${lost.length} photos.`);
    return undefined;
  }
  const cells = grid.cells.map(
    (cell, index) => cell && { ...cell, media: chosen[lost.indexOf(index)] ?? cell.media },
  );
  return { ...grid, cells };
}

/** The same picture, with a file behind every photo that it shows. */
async function mend(composition: Composition): Promise<Composition | undefined> {
  if (composition.layout === 'slice') return mendSlice(composition);
  if ('cells' in composition) return mendGrid(composition);
  if (await mediaUri(composition.photo.media)) return composition;
  const [media] = await choosePhotos(1);
  return media && { ...composition, photo: { ...composition.photo, media } };
}

async function mendPart({ composition, slides: [slide] }: Part) {
  const isOwnSlide = composition.layout === 'photo' && isSame(composition.photo.media, slide);
  if (isOwnSlide) return (await choosePhotos(1)).map(photoPart)[0];
  const mended = await mend(composition);
  const part = mended && (await runJob('Rebuilding slides', (job) => renderPart(mended, job)));
  if (mended && !part) await releaseMedia(mended);
  return part;
}

/** Brings back a missing picture of a post, which keeps its caption, place, crops and text. */
export async function relinkPhoto(postId: string, missing: Media) {
  const partsNow = () => currentPlan().post.get(postId)?.parts ?? [];
  const broken = partsNow().find((part) => hashesOf(part).includes(missing.sha256));
  const mended = broken && (await mendPart(broken));
  // The very same files came back, so the post is right as it is.
  if (!mended || hashesOf(mended).join() === hashesOf(broken).join()) return;
  // Sync may have changed the post while the picker was open.
  const parts = partsNow().map((part) =>
    isSame(part.slides[0], broken.slides[0]) ? mended : part,
  );
  await commit('Re-link photo', (plan) =>
    updatePost(plan, postId, { parts: parts as Post['parts'] }),
  );
}
