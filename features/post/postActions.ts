import dayjs from 'dayjs';

import { runJob } from '@/components/JobDialog';
import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { saveToPhotos } from '@/features/photos/saveToPhotos';
import { commitWithUndo } from '@/features/undo/commitWithUndo';
import { newId } from '@/lib/device/crypto';
import { idsOf, inBanner } from '@/lib/plan/blocks';
import { splitParts, splitPost } from '@/lib/plan/carouselEdits';
import { feedOf, withWholeBanners } from '@/lib/plan/feed';
import { addPosts, deletePosts, setStatus, updatePost } from '@/lib/plan/postEdits';
import { isPlaceholder, slidesOf } from '@/lib/plan/queries';
import type { Post, PostStatus } from '@/lib/plan/records';
import { slideFile } from '@/lib/render/render';
import { newPost } from '@/lib/storage/newPost';
import { commit, currentPlan } from '@/lib/storage/planStore';

/** Every file is made before the first is added, so a missing photo adds nothing to the library. */
export async function addSlidesToPhotos(post: Post) {
  if (isPlaceholder(post)) throw new Error('This is a placeholder. Add its photo first.');
  const slides = slidesOf(post);
  const stem = `feed-planner-${dayjs().format('YYYYMMDD-HHmmss')}`;
  // Not the job's result: a Cancel that comes too late to stop the last slide stops nothing.
  let isSaved = false;
  await runJob('Saving to Photos', async ({ signal, onProgress }) => {
    const files = [];
    for (const [index, slide] of slides.entries()) {
      const { bytes, format } = await slideFile(slide);
      files.push({ name: `${stem}-${String(index + 1).padStart(2, '0')}.${format}`, bytes });
      onProgress(files.length / slides.length / 2);
      if (signal.aborted) break;
    }
    isSaved = await saveToPhotos(files, {
      signal,
      onProgress: (added) => onProgress((1 + added) / 2),
    });
  });
  return isSaved;
}

export function savedWords(post: Post) {
  const { length } = slidesOf(post);
  return length === 1 ? 'Saved to Photos' : `${length} slides saved to Photos`;
}

/** Resolves to whether every slide was saved. */
export async function saveSlides(post: Post) {
  const isSaved = await addSlidesToPhotos(post);
  if (isSaved) notify(savedWords(post));
  return isSaved;
}

export const changeStatus = ({ id, profileId }: Post, status: PostStatus) =>
  commitWithUndo(`mark ${status}`, `Marked ${status}`, (plan) =>
    setStatus(plan, profileId, [id], status, Date.now()),
  );

export const writeNote = (id: string, note: string, run?: string) =>
  commit('edit note', (plan) => updatePost(plan, id, { scheduledNote: note || undefined }), run);

/** A banner's tile is copied and deleted with the rest of it. */
function wholePosts(ids: readonly string[]) {
  const plan = currentPlan();
  const profileId = plan.post.get(ids[0] ?? '')?.profileId ?? '';
  return withWholeBanners(feedOf(plan, profileId), ids);
}

export function duplicatePost(post: Post) {
  const bannerId = newId();
  const copies = wholePosts([post.id]).map(
    ({ profileId, parts, caption, firstComment, scheduledNote }) =>
      newPost({
        profileId,
        parts: inBanner(parts, bannerId),
        caption,
        firstComment,
        scheduledNote,
      }),
  );
  return commitWithUndo('duplicate', 'Copy added at the top', (plan) => addPosts(plan, copies));
}

export const splitWithUndo = (post: Post) =>
  commitWithUndo(
    'split carousel',
    `Split into ${countOf(splitParts(post).length, 'post')}`,
    (plan) => splitPost(plan, post.id, newId, Date.now()),
  );

export function deleteWithUndo(ids: readonly string[]) {
  const all = idsOf(wholePosts(ids));
  return commitWithUndo(
    'delete',
    all.length === 1 ? 'Post deleted' : `${countOf(all.length, 'post')} deleted`,
    () => deletePosts(all),
  );
}
