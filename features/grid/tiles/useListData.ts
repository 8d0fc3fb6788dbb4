import { useEffect, useReducer } from 'react';

import type { Post } from '@/lib/plan/records';

const copyOf = (_: unknown, posts: readonly Post[]) => ({ of: posts, list: [...posts] });

/**
 * Hands FlashList each list twice, and once more when the grid is uncovered. Its first pass can
 * leave a spare cell on top of a tile, and while it is covered it mounts no new ones.
 */
export function useListData(posts: readonly Post[]) {
  const [copy, makeCopy] = useReducer(copyOf, undefined);
  useEffect(() => makeCopy(posts), [posts]);
  return copy?.of === posts ? copy.list : posts;
}
