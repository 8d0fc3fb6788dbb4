// Unsaved work. Each way into the editor keeps one draft for every post and profile.
import { partition } from 'es-toolkit';
import { z } from 'zod';

import { DRAFTS_KEY, type StoredDraft, storedDraftSchema } from '@/lib/plan/draft';
import { releaseMedia } from '@/lib/storage/cleanUp';
import { localRecord } from '@/lib/storage/localRecord';
import { currentPlan, usePlanStore } from '@/lib/storage/planStore';

// Loaded with this module, at launch, so that it hears the browser's Back before the router does.
import '../useBrowserBack';

export type DraftHome = Pick<StoredDraft, 'way' | 'profileId' | 'postIds'>;

const drafts = localRecord(DRAFTS_KEY, z.array(storedDraftSchema), []);

export const useStoredDrafts = drafts.useValue;

/** A post's draft follows it to another profile. */
export const keyOfHome = ({ way, profileId, postIds }: DraftHome) =>
  [way, ...(postIds.length > 0 ? [...postIds].sort() : [profileId])].join();

const isAt = (home: DraftHome) => (draft: StoredDraft) => keyOfHome(draft) === keyOfHome(home);

export const findDraft = (home: DraftHome) => drafts.get().find(isAt(home));

export function storeDraft(draft: Omit<StoredDraft, 'savedAt'>) {
  const others = drafts.get().filter((other) => !isAt(draft)(other));
  void drafts.set([{ ...draft, savedAt: Date.now() }, ...others]);
}

function removeWhere(test: (draft: StoredDraft) => boolean) {
  const [removed, kept] = partition(drafts.get(), test);
  if (removed.length > 0) void drafts.set(kept);
  return removed;
}

export const removeDraft = (home: DraftHome) => removeWhere(isAt(home));

export const profileOfDraft = ({ postIds, profileId }: DraftHome) =>
  currentPlan().post.get(postIds[0] ?? '')?.profileId ?? profileId;

/** Drafts go with their profile. One whose posts are gone stays, and is saved as a new post. */
export function startDraftCleanUp() {
  const cleanUp = () =>
    void releaseMedia(removeWhere((draft) => !currentPlan().profile.has(profileOfDraft(draft))));
  cleanUp();
  return usePlanStore.subscribe(
    ({ plan }, before) => plan.profile !== before.plan.profile && cleanUp(),
  );
}
