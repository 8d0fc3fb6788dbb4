// Unsaved work. Each editor keeps one draft for every post and profile, so none replaces another.
import { z } from 'zod';

import { partSchema } from '@/lib/canvas/composition';
import { releaseMedia } from '@/lib/storage/cleanUp';
import { localRecord } from '@/lib/storage/localRecord';
import { currentPlan, usePlanStore } from '@/lib/storage/planStore';

// Loaded with this module, at launch, so that it hears the browser's Back before the router does.
import './useBrowserBack';

const routeSchema = z.enum(['/slicer', '/grid-post', '/frame', '/crop', '/carousel']);
export type EditorRoute = z.infer<typeof routeSchema>;

/** Where a draft is opened. That of a carousel's slide is opened through its carousel. */
const homeSchema = z.object({
  route: routeSchema,
  params: z.record(z.string(), z.string()),
  profileId: z.string(),
});
export type DraftHome = z.infer<typeof homeSchema>;

const storedDraftSchema = z.object({
  home: homeSchema,
  /** Empty for the editor's own draft; otherwise which slide of it. */
  slide: z.string(),
  value: z.unknown(),
  /** The pictures that its posts had when it began. The first release didn't note them. */
  basis: z.array(partSchema).optional(),
  savedAt: z.int(),
});
type StoredDraft = z.infer<typeof storedDraftSchema>;

const drafts = localRecord('draft:editors', z.array(storedDraftSchema), []);

export const useStoredDrafts = drafts.useValue;

/** A post's draft follows it to another profile. */
export const keyOfHome = ({ route, params, profileId }: DraftHome) =>
  JSON.stringify([route, params.post ?? [profileId, params]]);

const isAt = (home: DraftHome, slide?: string) => (draft: StoredDraft) =>
  keyOfHome(draft.home) === keyOfHome(home) && (slide === undefined || draft.slide === slide);

export const findDraft = (home: DraftHome, slide: string) => drafts.get().find(isAt(home, slide));

export function storeDraft(draft: Omit<StoredDraft, 'savedAt'>) {
  const others = drafts.get().filter((other) => !isAt(draft.home, draft.slide)(other));
  void drafts.set([{ ...draft, savedAt: Date.now() }, ...others]);
}

function removeWhere(test: (draft: StoredDraft) => boolean) {
  const removed = drafts.get().filter(test);
  if (removed.length > 0) void drafts.set(drafts.get().filter((draft) => !test(draft)));
  return removed;
}

/** Without `slide`, the drafts of its slides go too. Returns what was removed. */
export const removeDrafts = (home: DraftHome, slide?: string) => removeWhere(isAt(home, slide));

const profileOf = ({ params, profileId }: DraftHome) =>
  currentPlan().post.get(params.post ?? '')?.profileId ?? profileId;

export const draftsOfProfile = (all: StoredDraft[], profileId: string) =>
  all.filter(({ home }) => profileOf(home) === profileId);

function releaseWhere(test: (home: DraftHome) => boolean) {
  const removed = removeWhere(({ home }) => test(home));
  if (removed.length > 0) void releaseMedia(removed);
}

/** Drafts go with their profile at once, and with their post once its deletion can't be undone. */
export function startDraftCleanUp() {
  const lostProfile = (home: DraftHome) => !currentPlan().profile.has(profileOf(home));
  const lostPost = ({ params }: DraftHome) => currentPlan().unshown.has(`post:${params.post}`);
  releaseWhere((home) => lostProfile(home) || lostPost(home));
  return usePlanStore.subscribe(({ plan }, before) => {
    if (plan.profile !== before.plan.profile) releaseWhere(lostProfile);
  });
}
