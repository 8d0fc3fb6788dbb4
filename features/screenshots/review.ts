// The screenshots that wait for a yes, and what the person has changed about them.
import { create } from 'zustand';

import { MAX_PINS } from '@/constants/instagram';
import type { Findings, FoundTile } from '@/lib/screenshots/findings';
import { releaseMedia } from '@/lib/storage/cleanUp';

export interface ReviewedTile extends FoundTile {
  isRemoved?: boolean;
  /** The person says that the planned post that it matches is another one. */
  isApart?: boolean;
}

export interface Review extends Findings {
  profileId: string;
  stretches: (Findings['stretches'][number] & { tiles: ReviewedTile[] })[];
  /** A sentence for each file that gave no tiles. */
  refusals: string[];
  takesAvatar: boolean;
  /** The screen is on its way out, and must not add the posts again. */
  isConfirmed?: boolean;
}

export const useReview = create<Review | null>(() => null);

export const tilesOf = ({ stretches }: Review): ReviewedTile[] =>
  stretches.flatMap(({ tiles }) => tiles);

/** What confirming does with a tile. */
export function fateOf({ match, isRemoved, isApart }: ReviewedTile) {
  if (match?.status === 'posted') return 'known';
  if (isRemoved) return 'removed';
  return match && !isApart ? 'marked' : 'added';
}

export const countOfFate = (review: Review, fate: ReturnType<typeof fateOf>) =>
  tilesOf(review).filter((tile) => fateOf(tile) === fate).length;

export const hasRoomForPin = (review: Review) =>
  tilesOf(review).filter(({ badge, isRemoved }) => badge === 'pin' && !isRemoved).length < MAX_PINS;

export function changeTile(index: number, change: Partial<ReviewedTile>) {
  const stretches = useReview.getState()?.stretches.map((stretch) => ({
    ...stretch,
    tiles: stretch.tiles.map((tile) => (tile.index === index ? { ...tile, ...change } : tile)),
  }));
  if (stretches) useReview.setState({ stretches });
}

/** Deletes the pictures that were cut and not added. */
export async function closeReview() {
  const review = useReview.getState();
  useReview.setState(null, true);
  if (review) await releaseMedia([review.avatar, tilesOf(review).map(({ media }) => media)]);
}
