import { useEffect, useEffectEvent, useRef } from 'react';
import { create } from 'zustand';

import type { Post } from '@/lib/plan/records';
import { useLastUndone } from '@/lib/storage/undo';

const useRequest = create<{ id?: string }>(() => ({}));

/** Asks the grid to scroll just far enough to show a post. */
export const revealTile = (id: string | undefined) => useRequest.setState({ id }, true);

useLastUndone.subscribe(({ postId }) => revealTile(postId));

/** Calls `show` for each such request, and when a post is added at the top. */
export function useReveal(posts: readonly Post[], show: (index: number) => void) {
  const request = useRequest();
  const served = useRef({ request, posts });

  const serve = useEffectEvent(() => {
    const before = served.current;
    served.current = { request, posts };
    const isNewOnTop = posts.length > before.posts.length && posts[0]?.id !== before.posts[0]?.id;
    const index = request === before.request ? -1 : posts.findIndex(({ id }) => id === request.id);
    if (index >= 0 || isNewOnTop) show(Math.max(index, 0));
  });
  useEffect(() => serve(), [request, posts]);
}
