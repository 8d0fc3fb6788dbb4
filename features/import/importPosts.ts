// Photos become posts one by one, behind the Grid, which stays usable meanwhile.
import { create } from 'zustand';

import { importInOrder } from '@/features/photos/importInOrder';
import { reportUsage } from '@/lib/backend/usageEvents';
import { type Media, photoPart } from '@/lib/canvas/composition';
import { newId } from '@/lib/device/crypto';
import { importPhoto } from '@/lib/photo/importPhoto';
import type { PickedPhoto } from '@/lib/photo/picked';
import { addPosts } from '@/lib/plan/postEdits';
import type { Post } from '@/lib/plan/records';
import { newPost } from '@/lib/storage/newPost';
import { commit, currentPlan, usePlanStore } from '@/lib/storage/planStore';

import { forgetProgress, noteProgress } from './unfinishedImports';

export type Destination = Pick<Post, 'profileId' | 'status'>;

interface Run {
  /** Counts the files that couldn't be read too. */
  done: number;
  added: number;
  total: number;
  cancel: () => void;
}

export const useImports = create<Record<string, Run>>(() => ({}));

/** The first photo goes to the top of its section and the rest follow it, as one undo step. */
export async function importPosts(photos: PickedPhoto[], { profileId, status }: Destination) {
  const run = newId();
  const controller = new AbortController();
  const added: string[] = [];
  let done = 0;

  function cancel() {
    controller.abort();
    forgetProgress(run);
    useImports.setState(({ [run]: _, ...others }) => others, true);
  }

  function showProgress() {
    if (controller.signal.aborted) return;
    const progress = { added: added.length, total: photos.length };
    useImports.setState({ [run]: { ...progress, done, cancel } });
    const next = photos[done];
    if (next) noteProgress(run, { ...progress, nextName: next.name });
    else forgetProgress(run);
  }

  function isInPlace(id: string) {
    const post = currentPlan().post.get(id);
    return post?.profileId === profileId && post.status === status;
  }

  function add(media: Media) {
    const post = newPost({ profileId, status, parts: [photoPart(media)] });
    void commit('Add photos', (plan) => addPosts(plan, [post], added.findLast(isInPlace)), run);
    added.push(post.id);
    if (status === 'planned') reportUsage('post_created(single)');
  }

  // Undoing what has arrived, or deleting the profile, calls off the rest.
  const stopWatching = usePlanStore.subscribe(({ plan, future }, before) => {
    const isUndone =
      future !== before.future && added.length > 0 && !added.some((id) => plan.post.has(id));
    if (isUndone || !plan.profile.has(profileId)) cancel();
  });

  showProgress();
  try {
    await importInOrder(photos, importPhoto, controller.signal, (media) => {
      if (media) add(media);
      done++;
      showProgress();
    });
  } finally {
    stopWatching();
    cancel();
  }
}
