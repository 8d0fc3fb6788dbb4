import { newId } from '@/lib/device/crypto';
import type { NewPost } from '@/lib/plan/postEdits';

/** A planned post without a caption, unless `fields` say otherwise. */
export const newPost = (
  fields: Pick<NewPost, 'profileId' | 'parts'> & Partial<NewPost>,
): NewPost => ({
  id: newId(),
  status: 'planned',
  caption: '',
  createdAt: Date.now(),
  ...fields,
});
