// A missing slide is drawn again from its photos, and only the photos that are gone are asked for.
import { uniqBy } from 'es-toolkit';

import { askToConfirm, tell } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { choosePhotos, chooseWithOriginals } from '@/features/photos/choosePhotos';
import {
  type Composition,
  type Media,
  type Part,
  type Photo,
  type PhotoFiles,
  photoPart,
} from '@/lib/canvas/composition';
import { withEveryPhoto } from '@/lib/canvas/layers';
import { requireComposition } from '@/lib/canvas/layouts';
import { cellsOf } from '@/lib/canvas/placement';
import { mediaUri } from '@/lib/media/mediaFiles';
import { readOriginal } from '@/lib/media/originals';
import { importPhoto, pickedFromBytes } from '@/lib/photo/importPhoto';
import { isSame } from '@/lib/plan/isSame';
import { updatePost } from '@/lib/plan/postEdits';
import { hashesIn } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { absentOriginals, renderPart } from '@/lib/render/render';
import { releaseMedia } from '@/lib/storage/cleanUp';
import { commit, currentPlan } from '@/lib/storage/planStore';

/** Its files, if this phone has them or can make its copy again from its original. */
async function filesAtHand(
  { media, original }: Photo,
  absent: string[],
): Promise<PhotoFiles | undefined> {
  if (original && absent.includes(original.sha256)) return undefined;
  if (await mediaUri(media)) return { media, original };
  const bytes = original && (await readOriginal(original));
  return bytes
    ? { original, media: await importPhoto(pickedFromBytes('The photo', bytes)) }
    : undefined;
}

/** Resolves to a file for each, in order, or to none. */
async function pickAgain(lost: Photo[], places: number[]): Promise<PhotoFiles[]> {
  const question = {
    title: `${lost.length} photos are missing`,
    message: `Pick them in the order of their cells: ${places.join(', ')}.`,
    action: 'Choose photos',
  };
  if (lost.length > 1 && !(await askToConfirm(question))) return [];
  const chosen = lost.some(({ original }) => original)
    ? await chooseWithOriginals(lost.length)
    : (await choosePhotos(lost.length)).map((media) => ({ media }));
  if (chosen.length === lost.length) return chosen;
  await releaseMedia(chosen);
  if (chosen.length > 0) await tell('Nothing was changed', `Pick all ${lost.length} photos.`);
  return [];
}

/** The same picture, with files behind every photo that it shows. */
async function mend(composition: Composition) {
  const shown = [...cellsOf(composition).map(({ photo }) => photo), composition.background.photo];
  const photos = uniqBy(
    shown.filter((photo) => !!photo),
    ({ media }) => media.sha256,
  );
  const absent = await absentOriginals([composition]);
  const found = await Promise.all(photos.map((photo) => filesAtHand(photo, absent)));
  const lost = photos.filter((_, index) => !found[index]);
  const picked = await pickAgain(
    lost,
    lost.map((photo) => shown.indexOf(photo) + 1),
  );
  if (picked.length < lost.length) return undefined;
  const files = new Map(
    photos.map(({ media }, index) => [media.sha256, found[index] ?? picked.shift()]),
  );
  return withEveryPhoto(composition, (photo) => ({ ...photo, ...files.get(photo.media.sha256) }));
}

async function mendPart(part: Part): Promise<Part | undefined> {
  const isOwnSlide = isSame(part.composition, photoPart(part.slides[0]).composition);
  if (isOwnSlide) return (await choosePhotos(1)).map(photoPart)[0];
  const mended = await mend(requireComposition(part.composition));
  const drawn = mended && (await runJob('Rebuilding slides', (job) => renderPart(mended, job)));
  if (mended && !drawn) await releaseMedia(mended);
  return drawn;
}

/** Brings back a missing picture of a post, which keeps its caption, place, crops and text. */
export async function relinkPhoto(postId: string, missing: Media) {
  const partsNow = () => currentPlan().post.get(postId)?.parts ?? [];
  const broken = partsNow().find((part) => hashesIn(part).has(missing.sha256));
  const fresh = broken && (await mendPart(broken));
  const mended = fresh && { ...broken, ...fresh };
  // The very same files came back, so the post is right as it is.
  if (!mended || isSame(mended, broken)) return;
  // Sync may have changed the post while the picker was open.
  const parts = partsNow().map((part) => (isSame(part, broken) ? mended : part));
  await commit('Re-link photo', (plan) =>
    updatePost(plan, postId, { parts: parts as Post['parts'] }),
  );
}
