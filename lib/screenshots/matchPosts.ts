// Which tiles of the screenshots are posts that the plan already has.
import { sortBy } from 'es-toolkit';

import type { Post } from '@/lib/plan/records';

import { isWhole } from './find/cells';
import type { Stretch } from './joinShots';
import { compare, type Sample } from './likeness';

export interface Known {
  post: Pick<Post, 'id' | 'status' | 'pinnedAt'>;
  /** Left out where no tile is like it. */
  sample?: Sample;
  /** Cut from an earlier screenshot, and so in the profile's own order. */
  isCut: boolean;
}

/** Posts this near each other vouch for a match, even if one between them has gone. */
const NEAR = 4;
/** A flat colour says too little to be recognised by itself. */
const LEAST_LONE_WEIGHT = 0.3;

type Pair<Match> = { tile: number; post: number; match: Match; weight: number };

function pairsOf<Match extends Known>({ tiles }: Stretch, known: Match[]) {
  return tiles.flatMap(({ sample }, tile) =>
    known.flatMap((match, post): Pair<Match>[] => {
      const likeness = match.sample && compare(sample, match.sample);
      return likeness?.kind === 'same' ? [{ tile, post, match, weight: likeness.weight }] : [];
    }),
  );
}

/** How many pairs nearby lie in the same order, and count double if at the same distance. */
function supportFor(pair: Pair<Known>, pairs: Pair<Known>[]) {
  let support = 0;
  for (const other of pairs) {
    const [tiles, posts] = [other.tile - pair.tile, other.post - pair.post];
    const isNear = Math.abs(tiles) <= NEAR && Math.abs(posts) <= NEAR;
    if (isNear && tiles * posts > 0) support += tiles === posts ? 2 : 1;
  }
  return support;
}

/**
 * For each tile of each stretch, its post if it has one. `known` is in grid order. A post has one
 * tile at most, so a picture that was posted twice arrives twice.
 */
export function matchPosts<Match extends Known>(stretches: Stretch[], known: Match[]) {
  const candidates = stretches.flatMap((stretch, index) => {
    const pairs = pairsOf(stretch, known);

    /** An earlier cut that matches alone, with other posts after both, is a picture posted again. */
    function standsAlone({ tile, post, match, weight }: Pair<Match>) {
      const sighting = stretch.tiles[tile]!;
      const mayHaveMoved =
        !match.isCut || match.post.pinnedAt !== undefined || sighting.badge === 'pin';
      const next = stretch.tiles[tile + 1];
      const isAtAnEnd = !next || !isWhole(next) || !known[post + 1]?.isCut;
      const isTelling = weight >= LEAST_LONE_WEIGHT || (match.isCut && isWhole(sighting));
      return isTelling && (mayHaveMoved || isAtAnEnd);
    }
    return pairs
      .map((pair) => ({ ...pair, stretch: index, support: supportFor(pair, pairs) }))
      .filter((pair) => pair.support > 0 || standsAlone(pair));
  });

  const matches = stretches.map(({ tiles }) => tiles.map((): Match | undefined => undefined));
  const taken = new Set<Match>();
  const likeliestFirst = sortBy(candidates, [
    ({ match }) => Number(match.post.status === 'planned'),
    ({ support }) => -support,
  ]);
  for (const { stretch, tile, match } of likeliestFirst) {
    if (taken.has(match) || matches[stretch]![tile]) continue;
    matches[stretch]![tile] = match;
    taken.add(match);
  }
  return matches;
}
