// The one way from an editor's pictures to the plan.
import pLimit from 'p-limit';

import { askToConfirm } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { countOf } from '@/components/wording';
import { reportUsage } from '@/lib/backend/usageEvents';
import { renderPart } from '@/lib/render/render';
import { type Part, photosOf } from '@/lib/canvas/composition';
import type { Change, Plan } from '@/lib/plan/plan';
import { addPosts, type NewPost, updatePost } from '@/lib/plan/postEdits';
import { typeOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { newPost } from '@/lib/storage/newPost';
import { commit, currentPlan } from '@/lib/storage/planStore';
import { eventNameSchema } from '@/protocol/events';

import { isSame } from './draft';
import { type Piece, slidesIn } from './pieces';

/** While one slide is painted, the next is decoded and the last is encoded and stored. */
const SLIDES_AT_ONCE = 3;

export interface Destination {
  profileId: string;
  /** The post whose pictures are replaced. */
  postId?: string;
  /** Takes the place of adding the new posts at the top of the grid. */
  changes?: (plan: Plan, posts: NewPost[]) => Change[];
}

/** Asks about the post's photos and texts that the editor had no place for, which `kept` lacks. */
export async function agreesToDrop(parts: Part[], kept: unknown) {
  const keptText = JSON.stringify(kept);
  function lost(noun: string, values: string[]) {
    const { size } = new Set(values.filter((value) => !keptText.includes(JSON.stringify(value))));
    return size > 0 ? [countOf(size, noun)] : [];
  }
  const pictures = parts.map((part) => part.composition);
  const hashes = pictures.flatMap(photosOf).map(({ media }) => media.sha256);
  const layers = pictures.flatMap((picture) => ('textLayers' in picture ? picture.textLayers : []));
  const layerIds = layers.map(({ id }) => id);
  const dropped = [...lost('photo', hashes), ...lost('text', layerIds)];
  if (dropped.length === 0) return true;
  return askToConfirm({
    title: `Drop ${dropped.join(' and ')}?`,
    message: 'This type of post has no place for everything that the post has now.',
    action: 'Drop and save',
    danger: true,
  });
}

/** Resolves to undefined if the person cancels, or if it fails, which is shown. */
export const renderPosts = (posts: Piece[][], onRendered: (part: Part) => unknown) =>
  runJob('Saving', async ({ signal, onProgress }) => {
    const limit = pLimit(SLIDES_AT_ONCE);
    const total = slidesIn(posts.flat().filter((piece) => 'layout' in piece));
    let done = 0;
    let failure: { error: unknown } | undefined;

    async function render(piece: Piece) {
      if ('slides' in piece) return piece;
      if (signal.aborted || failure) return undefined;
      let share = 0;
      function advance(fraction: number) {
        done += (fraction - share) * slidesIn([piece]);
        share = fraction;
        onProgress(done / total);
      }
      try {
        const part = await renderPart(piece, { signal, onProgress: advance });
        onRendered(part);
        return part;
      } catch (error) {
        // Thrown once the others have stopped, so that none writes a file afterwards.
        failure ??= { error };
        return undefined;
      }
    }

    const rendered = await Promise.all(posts.map((pieces) => limit.map(pieces, render)));
    if (failure) throw failure.error;
    return rendered as Post['parts'][];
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
  // Stamping the same pictures anew would beat a real edit on another phone.
  const isUnchanged = isSame(edited?.parts, replacement);
  const place = edited ? { profileId: edited.profileId, status: edited.status } : { profileId };
  const created = posts.slice(edited ? 1 : 0).map((parts) => newPost({ ...place, parts }));
  void commit(edited ? 'edit' : 'new post', (plan) =>
    edited
      ? [
          ...(isUnchanged ? [] : updatePost(plan, edited.id, { parts: replacement })),
          ...addPosts(plan, created, edited.id),
        ]
      : (changes ?? addPosts)(plan, created),
  );
  created.forEach(reportCreated);
}
