import { colord, extend } from 'colord';
import labPlugin from 'colord/plugins/lab';

import { GRID_COLUMNS } from '@/constants/instagram';
import { toneOf } from '@/lib/photo/tone';
import { idsOf } from '@/lib/plan/blocks';
import type { Feed } from '@/lib/plan/feed';
import { coverOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { type Arrangement, arrange, type Shade } from './arrangements';
import { shuffleFeed } from './shuffle';

extend([labPlugin]);

export type LayoutName = Arrangement | 'shuffle';

/** A missing picture suits every place equally. */
const NO_TONE = { color: '#777777', lightness: 0.5 };

async function shadesOf(posts: readonly Post[]): Promise<Shade[]> {
  const tones = await Promise.all(posts.map((post) => toneOf(coverOf(post))));
  return tones.map((tone) => {
    const { color, lightness } = tone ?? NO_TONE;
    return { ...colord(color).toLab(), lightness: lightness * 100 };
  });
}

/** Colour says nothing of where a banner belongs, so it stays, as a locked tile does. */
async function arrangeByColour(arrangement: Arrangement, { tiles, pinned, planned }: Feed) {
  const loose = new Set(planned.flatMap((block) => (block[0].isLocked || block[1] ? [] : block)));
  const first = pinned.flat().length;
  const end = first + planned.flat().length;
  const posts = tiles.slice(0, end + GRID_COLUMNS);
  const free = posts.flatMap((post, slot) => (loose.has(post) ? slot : []));
  if (free.length < 2) return undefined;
  const order = arrange(arrangement, await shadesOf(posts), free);
  return idsOf(order.slice(first, end).map((index) => posts[index] as Post));
}

/** The planned posts' ids in the order of a layout, if enough are free to move. Nothing is changed. */
export const layOut = async (layout: LayoutName, feed: Feed, shown: Feed) =>
  layout === 'shuffle'
    ? shuffleFeed(feed, idsOf(shown.planned.flat()))
    : arrangeByColour(layout, feed);
