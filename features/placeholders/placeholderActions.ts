// None of these is a usage event.
import { isEqual } from 'es-toolkit';

import { runJob } from '@/components/JobDialog';
import { choosePhotos } from '@/features/photos/choosePhotos';
import { photoPart } from '@/lib/canvas/composition';
import { addPosts, updatePost } from '@/lib/plan/postEdits';
import type { Post } from '@/lib/plan/records';
import { renderPart } from '@/lib/render/render';
import { activeProfile } from '@/lib/storage/activeProfile';
import { newPost } from '@/lib/storage/newPost';
import { commit } from '@/lib/storage/planStore';

import { compositionFor, type Placeholder, placeholderOf } from './placeholder';

/** Changes `post`, or without one adds a placeholder at the top. Resolves to whether it is done. */
export async function savePlaceholder(placeholder: Placeholder, post?: Post) {
  if (post && isEqual(placeholder, placeholderOf(post))) return true;
  const profileId = activeProfile().id;
  const part = await runJob('Saving', (job) => renderPart(compositionFor(placeholder), job));
  if (!part) return false;
  if (post) void commit('edit placeholder', (plan) => updatePost(plan, post.id, { parts: [part] }));
  else
    void commit('add placeholder', (plan) =>
      addPosts(plan, [newPost({ profileId, parts: [part] })]),
    );
  return true;
}

/** The post keeps its place, its words and its marks. */
export async function fillPlaceholder({ id }: Post) {
  const [media] = await choosePhotos(1);
  if (media)
    await commit('fill placeholder', (plan) => updatePost(plan, id, { parts: [photoPart(media)] }));
}
