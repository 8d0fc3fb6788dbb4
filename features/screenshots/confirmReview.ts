import { runJob } from '@/components/JobDialog';
import { countOf } from '@/components/wording';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import { commitWithUndo } from '@/features/undo/commitWithUndo';
import { photoPart } from '@/lib/canvas/composition';
import type { NewPost } from '@/lib/plan/places';
import { type Plan, put } from '@/lib/plan/plan';
import { addLivePosts } from '@/lib/screenshots/liveEdits';
import { withoutBadge } from '@/lib/screenshots/storedTiles';
import { newPost } from '@/lib/storage/newPost';
import { currentPlan } from '@/lib/storage/planStore';

import {
  changeTile,
  countOfFate,
  fateOf,
  type Review,
  type ReviewedTile,
  tilesOf,
  useReview,
} from './review';

/** The plan may have changed since the screenshots were read, so a match is looked up again. */
function postFor(tile: ReviewedTile, plan: Plan, profileId: string): NewPost | undefined {
  const fate = fateOf(tile);
  if (fate === 'removed') return undefined;
  const match = fate !== 'added' && tile.match ? plan.post.get(tile.match.id) : undefined;
  if (match?.profileId === profileId) return match;
  const { media } = tile;
  return media && newPost({ profileId, parts: [{ ...photoPart(media), screenshot: {} }] });
}

function changesOf({ profileId, stretches, avatar, takesAvatar }: Review, plan: Plan) {
  const live = stretches.map((stretch) => ({
    ...stretch,
    tiles: stretch.tiles.flatMap((tile) => {
      const post = postFor(tile, plan, profileId);
      return post ? { post, badge: tile.badge } : [];
    }),
  }));
  const posts = addLivePosts(plan, profileId, live, Date.now());
  const profile = plan.profile.get(profileId);
  return avatar && takesAvatar && profile
    ? [...posts, put('profile', { ...profile, avatar })]
    : posts;
}

export const changesAnything = (review: Review) => changesOf(review, currentPlan()).length > 0;

function describe(review: Review) {
  const [added, marked] = [countOfFate(review, 'added'), countOfFate(review, 'marked')];
  const parts = [
    added > 0 && `${countOf(added, 'post')} added`,
    marked > 0 && `${marked} marked posted`,
  ];
  return parts.filter(Boolean).join(', ') || 'Profile updated';
}

/** A badge that the person had to name was not found, so it is still in the picture. */
async function paintOutNamedBadges(review: Review) {
  const baked = tilesOf(review).filter(
    (tile) => fateOf(tile) === 'added' && tile.badge && !tile.isPaintedOut,
  );
  if (baked.length === 0) return true;
  return runJob('Adding posts', async ({ onProgress }) => {
    for (const [done, { index, media }] of baked.entries()) {
      if (media) changeTile(index, { media: await withoutBadge(media), isPaintedOut: true });
      onProgress((done + 1) / baked.length);
    }
    return true;
  });
}

/** One undo step. The posts are live already, so no usage event counts them as created. */
export async function confirmReview(shown: Review) {
  if (!(await paintOutNamedBadges(shown))) return;
  const review = useReview.getState();
  if (!review || review.isConfirmed) return;
  void commitWithUndo('Add from screenshots', describe(review), (plan) => changesOf(review, plan));
  useReview.setState({ isConfirmed: true });
  returnToGrid();
}
