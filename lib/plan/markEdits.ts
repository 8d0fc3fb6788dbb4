// Pins, locks and the tray. A mark on one tile of a banner is a mark on all of them.
import { difference } from 'es-toolkit';

import { MAX_PINS } from '@/constants/instagram';

import { type Block, blocksWith } from './blocks';
import { blocksIn, type Feed, feedOf, withWholeBanners } from './feed';
import { pinInOrder } from './orderEdits';
import { type Change, type Plan, put } from './plan';
import type { Post } from './records';

type Marks = Pick<Post, 'pinnedAt' | 'isLocked' | 'isAside'>;

const marked = (posts: readonly Post[], marks: Marks) =>
  posts.map((post) => put('post', { ...post, ...marks }));

const marking = (marks: Marks) => (plan: Plan, profileId: string, ids: readonly string[]) =>
  marked(withWholeBanners(feedOf(plan, profileId), ids), marks);

export const lockPosts = marking({ isLocked: true });
export const unlockPosts = marking({ isLocked: undefined });
export const setAside = marking({ isAside: true, pinnedAt: undefined });
/** The posts return to the places that they had. */
export const putBack = marking({ isAside: undefined });

/** Also clears any pin that a merge left no room for, or it would take a freed one. */
const unpinAllBut = ({ tiles }: Feed, pins: Block[]) =>
  marked(
    tiles.filter((post) => post.pinnedAt !== undefined && !pins.flat().includes(post)),
    { pinnedAt: undefined },
  );

export function unpinPosts(plan: Plan, profileId: string, ids: readonly string[]): Change[] {
  const feed = feedOf(plan, profileId);
  return unpinAllBut(feed, difference(feed.pinned, blocksWith(feed.pinned, ids)));
}

/** As on Instagram, the oldest pins make room for the new. */
export function pinPosts(plan: Plan, profileId: string, ids: readonly string[], now: number) {
  const feed = feedOf(plan, profileId);
  const pins = blocksWith(blocksIn(feed), ids);
  if (pins.flat().length > MAX_PINS) throw new Error(`A profile pins up to ${MAX_PINS} posts.`);
  for (const block of feed.pinned) {
    if (!pins.includes(block) && pins.flat().length + block.length <= MAX_PINS) pins.push(block);
  }
  return [...pinInOrder(pins, now), ...unpinAllBut(feed, pins)];
}
