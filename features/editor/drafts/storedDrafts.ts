// Unsaved work. Each way into the editor keeps one draft for every post and profile.
import { partition } from 'es-toolkit';
import { z } from 'zod';

import { DRAFTS_KEY, type StoredDraft, storedDraftSchema } from '@/lib/plan/draft';
import { activeProfile } from '@/lib/storage/activeProfile';
import { localRecord } from '@/lib/storage/localRecord';
import { currentPlan } from '@/lib/storage/planStore';

// Loaded with this module, at launch, so that it hears the browser's Back before the router does.
import '../useBrowserBack';

type DraftHome = Pick<StoredDraft, 'way' | 'profileId' | 'postIds'>;

const drafts = localRecord(DRAFTS_KEY, z.array(storedDraftSchema), []);

export const useStoredDrafts = drafts.useValue;

/** A post's draft follows it. One whose profile went on another phone is shown in the open one. */
export function profileOfDraft({ postIds, profileId }: DraftHome) {
  const { post, profile } = currentPlan();
  return (
    post.get(postIds[0] ?? '')?.profileId ??
    (profile.has(profileId) ? profileId : activeProfile().id)
  );
}

const keyOf = (home: DraftHome) =>
  [
    home.way,
    ...(home.postIds.length > 0 ? [...home.postIds].sort() : [profileOfDraft(home)]),
  ].join();

export const findDraft = (home: DraftHome) =>
  drafts.get().find((draft) => keyOf(draft) === keyOf(home));

function removeWhere(test: (draft: StoredDraft) => boolean) {
  const [removed, kept] = partition(drafts.get(), test);
  if (removed.length > 0) void drafts.set(kept);
  return removed;
}

export function storeDraft(draft: Omit<StoredDraft, 'savedAt'>) {
  const earlier = findDraft(draft);
  void drafts.set([
    { ...draft, savedAt: Date.now() },
    ...drafts.get().filter((other) => other !== earlier),
  ]);
}

export function removeDraft(home: DraftHome) {
  const found = findDraft(home);
  return removeWhere((draft) => draft === found);
}

/** For a profile that is being deleted. No other draft goes unasked: without its posts it makes a new one. */
export const removeDraftsOf = (profileId: string) =>
  removeWhere(
    (draft) => (currentPlan().post.get(draft.postIds[0] ?? '') ?? draft).profileId === profileId,
  );
