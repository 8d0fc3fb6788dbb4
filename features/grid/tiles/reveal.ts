import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { create } from 'zustand';

import type { Post } from '@/lib/plan/records';
import { useLastUndone } from '@/lib/storage/undo';

const useRequest = create<{ id?: string }>(() => ({}));

/** Asks the grid to scroll just far enough to show a post. */
export const revealTile = (id: string | undefined) => useRequest.setState({ id }, true);

useLastUndone.subscribe(({ postId }) => revealTile(postId));

/** Outside the hook, so that a request can wait for a grid that isn't there yet. */
let served = useRequest.getState();

/** Calls `show` for each such request, and when a post is added at the top, once the grid is in view. */
export function useReveal(
  posts: readonly Post[],
  isLaidOut: boolean,
  show: (index: number) => void,
) {
  const request = useRequest();
  const isInView = useIsFocused() && isLaidOut;
  const shown = useRef(posts);

  const serve = useEffectEvent(() => {
    const isNewOnTop = posts.length > shown.current.length && posts[0]?.id !== shown.current[0]?.id;
    const index = request === served ? -1 : posts.findIndex(({ id }) => id === request.id);
    shown.current = posts;
    served = request;
    if (index >= 0 || isNewOnTop) show(Math.max(index, 0));
  });
  useEffect(() => {
    if (isInView) serve();
  }, [request, posts, isInView]);
}
