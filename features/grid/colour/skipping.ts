// Which posts can't be drawn again here at full quality, and the words for that.
import { groupBy } from 'es-toolkit';

import { sceneOf } from '@/lib/canvas/sceneOf';
import { mediaUri } from '@/lib/media/mediaFiles';
import { mediaOf } from '@/lib/plan/queries';
import {
  type Batch,
  canvasesOf,
  obstacleIn,
  type SkipReason,
  type Treatment,
} from '@/lib/plan/recolouring';
import type { Post } from '@/lib/plan/records';
import { absentOriginals } from '@/lib/render/render';

export type Skipped = ReadonlyMap<string, SkipReason>;

const REASONS: Record<SkipReason, string> = {
  placeholder: 'no photo yet',
  screenshot: 'from a screenshot',
  newer: 'made by a newer version',
  original: 'original not on this phone',
  missing: 'photo not on this phone',
  changed: 'edited meanwhile',
};
const MOST_NAMED = 6;

export async function reasonToSkip(batch: Batch, treat: Treatment) {
  const obstacle = obstacleIn(batch);
  if (obstacle) return obstacle;
  const canvases = canvasesOf(batch).map(treat);
  const uris = await Promise.all(mediaOf(canvases.map((each) => sceneOf(each))).map(mediaUri));
  if (uris.includes(null)) return 'missing';
  return (await absentOriginals(canvases)).length > 0 ? 'original' : undefined;
}

export const skippedAmong = (batches: Batch[], reasons: (SkipReason | undefined)[]): Skipped =>
  new Map(
    batches.flatMap((batch, index) => {
      const reason = reasons[index];
      return reason ? batch.map(({ id }) => [id, reason] as const) : [];
    }),
  );

/** Names posts by their place on the grid: "Skipped posts 2, 5: from a screenshot." */
export function describeSkipped(skipped: Skipped, tiles: readonly Post[]) {
  const placed = tiles.flatMap(({ id }, index) => {
    const reason = skipped.get(id);
    return reason ? { reason, place: index + 1 } : [];
  });
  return Object.entries(groupBy(placed, ({ reason }) => REASONS[reason]))
    .map(([reason, posts]) => {
      const places = posts.slice(0, MOST_NAMED).map(({ place }) => place);
      const more = posts.length > MOST_NAMED ? ` and ${posts.length - MOST_NAMED} more` : '';
      return `Skipped ${posts.length > 1 ? 'posts' : 'post'} ${places.join(', ')}${more}: ${reason}.`;
    })
    .join(' ');
}
