// Work that grows with the whole plan, done in slices after launch so that the Grid needn't wait.
import { chunk, difference, union } from 'es-toolkit';

import { countStoresBegun } from '@/lib/media/mediaFiles';
import { gridOf } from '@/lib/plan/queries';
import { daysLeft, forgetKept } from '@/lib/plan/recentlyDeleted';

import { activeProfile } from './activeProfile';
import { deleteUnused, listStoredFiles } from './cleanUp';
import { cleanOldOriginals } from './oldOriginals';
import { afterDrag, checkPosts, commitWithoutUndo, currentPlan } from './planStore';
import { compactRecords, recordTexts } from './recordStore';

const POSTS_A_SLICE = 100;
/** Long enough for the first tiles to appear. */
const FIRST_PAUSE_MS = 1000;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms)).then(afterDrag);

/** The first slice, which is checked before anything is drawn, is the top of the Grid. */
async function checkAllPosts() {
  const plan = currentPlan();
  const isLarge = recordTexts().size > POSTS_A_SLICE;
  const shown = plan.profile.size > 0 ? [activeProfile().id] : [];
  const top = shown.flatMap((id) => gridOf(plan, id).slice(0, POSTS_A_SLICE)).map(({ id }) => id);
  checkPosts(top);
  if (isLarge) await pause(FIRST_PAUSE_MS);
  for (const profileId of union(shown, plan.post.profileIds())) {
    for (const slice of chunk(
      difference([...plan.post.of(profileId).keys()], top),
      POSTS_A_SLICE,
    )) {
      checkPosts(slice);
      if (isLarge) await pause(0);
    }
  }
}

async function keepUp() {
  const storesBefore = countStoresBegun();
  await checkAllPosts();
  void commitWithoutUndo((plan) => forgetKept(plan, (kept) => daysLeft(kept, Date.now()) <= 0));
  await compactRecords();
  // A picture being stored has no post yet, so strays are then left for the next launch.
  const isQuiet = () => countStoresBegun() === storesBefore;
  // Strays only take up room, so a failure to delete them is not worth reporting.
  await listStoredFiles()
    .then((listing) => deleteUnused(listing, isQuiet))
    .catch(() => undefined);
  // On a full disk it is left for the next launch.
  await cleanOldOriginals(() => pause(0)).catch(() => undefined);
}

let upkeep = Promise.resolve();

/** Checks every post, and clears out what is old or unused. Call it only after a load. */
export const startUpkeep = () => (upkeep = keepUp());

export const afterUpkeep = () => upkeep;
