import { router } from 'expo-router';

import { describeError, tell } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { pickPhotos } from '@/features/photos/pickPhotos';
import type { PickedPhoto } from '@/lib/photo/picked';
import { findingsOf } from '@/lib/screenshots/findings';
import { type OpenedShot, openShot } from '@/lib/screenshots/openShot';
import { activeProfile } from '@/lib/storage/activeProfile';
import { releaseMedia } from '@/lib/storage/cleanUp';
import { currentPlan } from '@/lib/storage/planStore';

import { changesAnything } from './confirmReview';
import { type Review, tilesOf, useReview } from './review';

const WHAT_TO_CAPTURE =
  'Open your profile in Instagram on its first tab, the grid of posts. Take a screenshot with a whole row in view, then one for each scroll further down.';
const REFUSALS = {
  otherTab: 'shows Reels or another tab, not the grid of posts.',
  noGrid: 'shows no profile grid.',
};

/** Resolves to the shot, or to why it gave none. */
async function tryToOpen(picked: PickedPhoto) {
  try {
    const shot = await openShot(picked);
    return typeof shot === 'string' ? `“${picked.name}” ${REFUSALS[shot]}` : shot;
  } catch (error) {
    return describeError(error);
  }
}

const readAll = (picked: PickedPhoto[], profileId: string) =>
  runJob('Finding your posts', async ({ signal, onProgress }): Promise<Review | undefined> => {
    const shots: OpenedShot[] = [];
    const refusals: string[] = [];
    for (const [index, file] of picked.entries()) {
      const shot = await tryToOpen(file);
      if (signal.aborted) return undefined;
      if (typeof shot === 'string') refusals.push(shot);
      else shots.push(shot);
      onProgress((index + 1) / (picked.length + 1));
    }
    const findings = await findingsOf(shots, currentPlan(), profileId);
    if (signal.aborted) await releaseMedia(findings);
    return { ...findings, profileId, refusals, takesAvatar: true };
  });

/** Picks screenshots of the live profile, and opens what they show for review. */
export async function importScreenshots() {
  const profileId = activeProfile().id;
  const picked = await pickPhotos();
  if (picked.length === 0) return;
  const review = await readAll(picked, profileId);
  for (const file of picked) file.discard?.();
  if (!review) return;

  const say = (title: string, advice: string) =>
    tell(title, [...new Set(review.refusals), advice].join('\n\n'));
  if (tilesOf(review).length === 0) {
    await releaseMedia([review.avatar]);
    return say('No whole posts found', WHAT_TO_CAPTURE);
  }
  if (!changesAnything(review)) {
    return say('Nothing new', 'Every whole post in these screenshots is on your grid already.');
  }
  useReview.setState(review, true);
  router.push('/screenshots');
}
