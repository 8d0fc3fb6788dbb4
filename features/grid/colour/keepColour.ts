// Keep: the tried colours, drawn at full quality and stored as one undo step.
import { partition } from 'es-toolkit';
import pLimit from 'p-limit';

import { tell } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { commitWithUndo } from '@/features/undo/commitWithUndo';
import type { Composition, Media, Part } from '@/lib/canvas/composition';
import { photoCodec } from '@/lib/photo/photoCodec';
import { thumbnailUri } from '@/lib/photo/thumbnails';
import { alreadyDrawn, looksTheSame } from '@/lib/plan/alreadyDrawn';
import { feedOf } from '@/lib/plan/feed';
import {
  type Batch,
  canvasOf,
  isUnchanged,
  redrawnAs,
  replaceParts,
  type SkipReason,
  type Treatment,
} from '@/lib/plan/recolouring';
import { renderParts } from '@/lib/render/render';
import { releaseMedia } from '@/lib/storage/cleanUp';
import { currentPlan } from '@/lib/storage/planStore';

import { describeSkipped, reasonToSkip, skippedAmong } from './skipping';

type Job = Parameters<typeof renderParts>[1];

/** Of the progress bar. */
const DRAWING_SHARE = 0.8;

/** A cancelled Keep deletes its files, which the next one may be about to write again. */
const oneAtATime = pLimit(1);

/** Draws each canvas whose look changes, once however many parts show it. */
async function redraw(parts: Part[], treat: Treatment, job: Job) {
  const known = new Map<Part, Part>();
  const wanted = new Map<string, { composition: Composition; parts: Part[] }>();
  for (const part of parts) {
    const canvas = canvasOf(part);
    const composition = canvas && treat(canvas);
    if (!composition || looksTheSame(composition, canvas)) continue;
    const key = JSON.stringify(composition);
    const twin = alreadyDrawn(composition);
    if (twin) known.set(part, twin);
    else wanted.set(key, { composition, parts: [...(wanted.get(key)?.parts ?? []), part] });
  }
  const orders = [...wanted.values()];
  const fresh = await renderParts(
    orders.map(({ composition }) => composition),
    job,
  );
  fresh.forEach((drawn, index) => orders[index]?.parts.forEach((part) => known.set(part, drawn)));
  function replace(part: Part) {
    const drawn = known.get(part);
    return drawn ? redrawnAs(part, drawn) : part;
  }
  return { replace, slides: fresh.map(({ slides }) => slides) };
}

/** Without their thumbnails the tiles would go blank for a moment. */
async function prepareTiles(covers: Media[], { signal, onProgress }: Job) {
  let done = 0;
  await pLimit(photoCodec.lanes).map(covers, async (cover) => {
    if (!signal?.aborted) await Promise.allSettled([thumbnailUri(cover)]);
    onProgress?.(DRAWING_SHARE + ((1 - DRAWING_SHARE) * ++done) / covers.length);
  });
}

async function keep(batches: Batch[], treat: Treatment, job: Job) {
  const reasons: (SkipReason | undefined)[] = [];
  for (const batch of batches) reasons.push(await reasonToSkip(batch, treat));
  const able = batches.filter((_, index) => !reasons[index]);
  const parts = able.flat().flatMap((post) => post.parts);
  const { replace, slides } = await redraw(parts, treat, {
    signal: job.signal,
    onProgress: (fraction) => job.onProgress?.(fraction * DRAWING_SHARE),
  });
  await prepareTiles(
    able.flat().map(({ parts: [first] }) => replace(first).slides[0]),
    job,
  );

  const plan = currentPlan();
  const [ready, edited] = partition(able, (batch) => isUnchanged(plan, batch));
  const changes = replaceParts(plan, ready.flat(), replace);
  const skipped = skippedAmong(
    batches,
    batches.map((batch, index) => (edited.includes(batch) ? 'changed' : reasons[index])),
  );
  const aside = skipped.size > 0 ? `, ${skipped.size} skipped` : '';
  if (!job.signal?.aborted) {
    const message = `${countOf(changes.length, 'post')} changed${aside}`;
    if (changes.length > 0) void commitWithUndo('colour change', message, () => changes);
    else notify(`Nothing changed${aside}`);
  }
  // The slides of posts that were deleted or edited meanwhile.
  await releaseMedia(slides);
  return skipped;
}

/** Resolves to false if it is cancelled, or fails, which is shown. `foreseen` are known to be skipped. */
export async function keepColour(
  batches: Batch[],
  treat: Treatment,
  foreseen: ReadonlyMap<string, unknown>,
) {
  const skipped = await runJob('Keeping the colour', (job) =>
    oneAtATime(keep, batches, treat, job),
  );
  const surprises = new Map([...(skipped ?? [])].filter(([id]) => !foreseen.has(id)));
  const profileId = batches[0]?.[0]?.profileId;
  const words = profileId && describeSkipped(surprises, feedOf(currentPlan(), profileId).tiles);
  if (words) void tell('Some posts were left as they are', words);
  return skipped !== undefined;
}
