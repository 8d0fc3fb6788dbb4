import { isEqual, partition, range, sample, shuffle } from 'es-toolkit';

import { GRID_COLUMNS } from '@/constants/instagram';
import { idsOf } from '@/lib/plan/blocks';
import type { Feed } from '@/lib/plan/feed';
import type { Post } from '@/lib/plan/records';

const TRIES = 100;

/** Undefined if a banner was left no room. A banner starts a row, unless it stays where it is. */
function deal({ pinned, planned }: Feed) {
  const tiles = planned.flat();
  const above = pinned.flat().length;
  const dealt: (Post | undefined)[] = planned.flatMap((block) =>
    block.map((post) => (block[0].isLocked ? post : undefined)),
  );
  const loose = shuffle(planned.filter(([first]) => !first.isLocked));
  const [banners, singles] = partition(loose, ({ length }) => length > 1);
  for (const banner of banners) {
    const starts = range(tiles.length - banner.length + 1).filter(
      (start) =>
        ((above + start) % GRID_COLUMNS === 0 || tiles[start] === banner[0]) &&
        banner.every((_, index) => !dealt[start + index]),
    );
    if (starts.length === 0) return undefined;
    dealt.splice(sample(starts), banner.length, ...banner);
  }
  return idsOf(dealt.flatMap((post) => post ?? singles.pop() ?? []));
}

/** The planned posts' ids in a random order other than the one `shown`, if there is another. */
export function shuffleFeed(feed: Feed, shown: readonly string[]) {
  for (let tries = 0; tries < TRIES; tries++) {
    const ids = deal(feed);
    if (ids && !isEqual(ids, shown)) return ids;
  }
  return undefined;
}
