import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { create } from 'zustand';

import { idsOf } from '@/lib/plan/blocks';
import type { Feed } from '@/lib/plan/feed';
import { useLastUndone } from '@/lib/storage/undo';

const useRequest = create<{ id?: string }>(() => ({}));

/** Asks the grid to scroll just far enough to show a post. */
export const revealTile = (id: string | undefined) => useRequest.setState({ id }, true);

useLastUndone.subscribe(({ postId }) => revealTile(postId));

/** The post that was just added at the top of a section. Those that follow it move nothing. */
function newcomerIn(feed: Feed, before: Feed) {
  if (feed.tiles.length <= before.tiles.length) return undefined;
  const known = new Set(idsOf(before.tiles));
  const tops = [feed.pinned, feed.planned, feed.posted].flatMap(([top]) => top?.[0].id ?? []);
  return tops.find((id) => !known.has(id));
}

/** Outside the hook, so that a request can wait for a grid that isn't there yet. */
let served = useRequest.getState();

/** Calls `show` for each such request, and for added posts, once the grid is in view. */
export function useReveal(feed: Feed, isLaidOut: boolean, show: (index: number) => void) {
  const request = useRequest();
  const isInView = useIsFocused() && isLaidOut;
  const shown = useRef(feed);

  const serve = useEffectEvent(() => {
    const id = (request !== served && request.id) || newcomerIn(feed, shown.current);
    const index = id ? idsOf(feed.tiles).indexOf(id) : -1;
    shown.current = feed;
    served = request;
    if (index >= 0) show(index);
  });
  useEffect(() => {
    if (isInView) serve();
  }, [request, feed, isInView]);
}
