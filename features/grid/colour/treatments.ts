// The ways to give several posts their colour.
import { memoize, uniqBy } from 'es-toolkit';
import pLimit from 'p-limit';

import { adjustedAs, adjustedBy, type Preset } from '@/lib/canvas/adjust';
import type { Edit, Media, Photo } from '@/lib/canvas/composition';
import { holdingArrangement } from '@/lib/canvas/edits';
import { withEveryPhoto } from '@/lib/canvas/layers';
import { type Style, withRatioOf, withStyle } from '@/lib/canvas/look';
import { matcherFor } from '@/lib/photo/grading/match';
import { readSample, thumbnailUri } from '@/lib/photo/thumbnails';
import { coverOf, isPlaceholder, mediaOf } from '@/lib/plan/queries';
import { type Batch, canvasesOf, leadPhotoOf, type Treatment } from '@/lib/plan/recolouring';
import type { Post } from '@/lib/plan/records';
import { painter } from '@/lib/render/painter';

const SAMPLES_AT_ONCE = 8;

const onEveryPhoto =
  (edit: Edit<Photo>): Treatment =>
  (composition) =>
    withEveryPhoto(composition, edit);

export const asTaken = onEveryPhoto(adjustedAs(undefined));

/** Each photo keeps its own sliders. */
export const inPreset = (preset: Preset | null) =>
  onEveryPhoto(adjustedBy({ preset: preset?.strength ? preset : undefined }));

export const inLook =
  (style: Style): Treatment =>
  (composition) =>
    holdingArrangement(composition, (each) => withStyle(withRatioOf(each, style), style));

export function copiedFrom(model: Post) {
  const adjust = leadPhotoOf(model)?.adjust;
  if (!adjust) throw new Error('That post has no adjustments to copy.');
  return onEveryPhoto(adjustedAs(adjust));
}

// Without a thumbnail the stored averages will do. A file that can't be read is reported when it is drawn.
const sampleOf = (media: Media) =>
  thumbnailUri(media)
    .then(() => painter.pickPixels(media))
    .catch(() => readSample(media))
    .catch(() => null);

export async function matchedTo(model: Post, posts: Batch) {
  const { media, adjust } = leadPhotoOf(model) ?? { media: coverOf(model), adjust: undefined };
  const modelSample = isPlaceholder(model) ? null : await sampleOf(media);
  if (!modelSample) throw new Error('That post has no photo on this phone to match.');
  const match = matcherFor(modelSample, adjust);

  const photos = uniqBy(mediaOf(canvasesOf(posts)), ({ sha256 }) => sha256);
  const samples = new Map(
    await pLimit(SAMPLES_AT_ONCE).map(
      photos,
      async (photo) => [photo.sha256, await sampleOf(photo)] as const,
    ),
  );
  const editFor = memoize((hash: string): Edit<Photo> => {
    const sample = samples.get(hash);
    if (hash === media.sha256) return adjustedAs(adjust);
    return sample ? adjustedAs(match(sample)) : (photo) => photo;
  });
  return onEveryPhoto((photo) => editFor(photo.media.sha256)(photo));
}
