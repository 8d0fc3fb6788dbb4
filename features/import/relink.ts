import { tell } from '@/components/dialogs';
import { type Media, photoPart } from '@/lib/plan/composition';
import { updatePost } from '@/lib/plan/postEdits';
import type { Post } from '@/lib/plan/records';
import { commit, currentPlan } from '@/lib/storage/planStore';

import { choosePhotos } from './choosePhotos';

/** Puts a newly picked photo in place of a missing one. The post keeps everything else. */
export async function relinkPhoto(postId: string, missing: Media) {
  const [media] = await choosePhotos(1);
  if (!media || media.sha256 === missing.sha256) return;
  const parts = currentPlan()
    .post.get(postId)
    ?.parts.map((part) =>
      part.slides.some(({ sha256 }) => sha256 === missing.sha256) ? photoPart(media) : part,
    );
  if (!parts) return tell('This post has been deleted');
  await commit('Re-link photo', (plan) =>
    updatePost(plan, postId, { parts: parts as Post['parts'] }),
  );
}
