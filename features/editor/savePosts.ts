// The one way from an editor's pictures to the plan.
import { askToConfirm } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { countOf } from '@/components/wording';
import { reportUsage } from '@/lib/backend/usageEvents';
import { renderPart } from '@/lib/picture/render';
import { type Composition, type Part, photosOf } from '@/lib/plan/composition';
import type { Change, Plan } from '@/lib/plan/plan';
import { addPosts, type NewPost, updatePost } from '@/lib/plan/postEdits';
import { typeOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { newPost } from '@/lib/storage/newPost';
import { commit, currentPlan } from '@/lib/storage/planStore';
import { eventNameSchema } from '@/protocol/events';

/** A composition still has to be drawn; a part already was. */
export type Piece = Composition | Part;

export interface Destination {
  profileId: string;
  /** The post whose pictures are replaced. */
  postId?: string;
  /** Takes the place of adding the new posts at the top of the grid. */
  changes?: (plan: Plan, posts: NewPost[]) => Change[];
}

/** Asks about the post's photos that the editor had no place for. `kept` is searched for them. */
export async function agreesToDrop(parts: Part[], kept: unknown) {
  const keptText = JSON.stringify(kept);
  const hashes = parts.flatMap((part) =>
    photosOf(part.composition).map(({ media }) => media.sha256),
  );
  const dropped = new Set(hashes.filter((hash) => !keptText.includes(hash))).size;
  if (dropped === 0) return true;
  return askToConfirm({
    title: `Drop ${countOf(dropped, 'photo')}?`,
    message: 'This type of post has no place for all of the photos that it has now.',
    action: 'Drop and save',
    danger: true,
  });
}

/** Resolves to undefined if the person cancels, or if it fails, which is shown. */
export const renderPosts = (posts: Piece[][], onRendered: (part: Part) => unknown) =>
  runJob('Saving', async ({ signal, onProgress }) => {
    const total = posts.flat().length;
    let done = 0;
    const progress = (fraction: number) => onProgress((done + fraction) / total);
    const rendered: Post['parts'][] = [];
    for (const pieces of posts) {
      const parts: Part[] = [];
      for (const piece of pieces) {
        const part =
          'slides' in piece ? piece : await renderPart(piece, { signal, onProgress: progress });
        onRendered(part);
        parts.push(part);
        done++;
      }
      const [first, ...rest] = parts;
      if (!first) throw new Error('Add a photo first.');
      rendered.push([first, ...rest]);
    }
    return rendered;
  });

function reportCreated(post: NewPost) {
  reportUsage(`post_created(${typeOf(post)})`);
  const [{ composition }, ...others] = post.parts;
  if (others.length > 0) return;
  if ('cells' in composition) reportUsage(`grid_post_created(${composition.layout})`);
  if (composition.layout === 'slice') {
    reportUsage(eventNameSchema.parse(`carousel_sliced(${composition.sliceCount})`));
  }
}

/** A post that was deleted while it was being edited comes back as a new one. */
export function storePosts(posts: Post['parts'][], { profileId, postId, changes }: Destination) {
  const edited = currentPlan().post.get(postId ?? '');
  const [replacement] = posts;
  const created = posts
    .slice(edited ? 1 : 0)
    .map((parts) => newPost({ profileId: edited?.profileId ?? profileId, parts }));
  void commit(edited ? 'edit' : 'new post', (plan) =>
    edited
      ? [
          ...updatePost(plan, edited.id, { parts: replacement }),
          ...addPosts(plan, created, edited.id),
        ]
      : (changes ?? addPosts)(plan, created),
  );
  created.forEach(reportCreated);
}
