// A post's place is a key that sorts it within its section. A move writes only the posts that move.
import { generateNKeysBetween } from 'fractional-indexing';

import { type Change, put } from './plan';
import type { Post } from './records';

export type NewPost = Omit<Post, 'updatedAt' | 'place'>;

export const byPlace = (a: Post, b: Post) =>
  (a.place === b.place ? a.id < b.id : a.place < b.place) ? -1 : 1;

/**
 * Writes the posts that move, so that a section comes out in the `wanted` order. The others must
 * already be in that order. Those that move to the very top go above `ceiling` as well.
 */
export function placeInOrder(
  wanted: readonly (Post | NewPost)[],
  moves: (post: NewPost) => boolean,
  ceiling?: string,
): Change[] {
  const changes: Change[] = [];
  let run: NewPost[] = [];
  let above: string | undefined;

  function endRun(below?: string) {
    const end = above ? below : [below, ceiling].sort()[0];
    const places = generateNKeysBetween(above, end, run.length);
    run.forEach((post, index) => changes.push(put('post', { ...post, place: places[index]! })));
    [run, above] = [[], below];
  }

  for (const post of wanted) {
    // Two phones can make the same key, and nothing fits between those.
    const stays = 'place' in post && !moves(post) && !(run.length > 0 && post.place === above);
    if (stays) endRun(post.place);
    else run.push(post);
  }
  endRun();
  return changes;
}
