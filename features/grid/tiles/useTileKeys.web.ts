import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';

import { GRID_COLUMNS } from '@/constants/instagram';
import type { Post } from '@/lib/plan/records';

import { movePosts, TO_TOP } from '../gridActions';
import { revealTile } from './reveal';

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -GRID_COLUMNS,
  ArrowDown: GRID_COLUMNS,
  Home: TO_TOP,
};
const FRAMES_TO_MOUNT = 30;

/** A tile outside the window is mounted only once the list has scrolled to it. */
function focusTile(id: string, framesLeft = FRAMES_TO_MOUNT) {
  const tile = document.querySelector<HTMLElement>(`[data-testid="tile-${CSS.escape(id)}"]`);
  tile?.focus({ preventScroll: true });
  if (!tile && framesLeft > 0) requestAnimationFrame(() => focusTile(id, framesLeft - 1));
}

/** Arrows and Home move the focus among the tiles. With Shift, they move the tile. */
export function useTileKeys(
  area: RefObject<View | null>,
  posts: readonly Post[],
  canMove: boolean,
) {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const steps = KEY_STEPS[event.key];
    const { testid } = (event.target as HTMLElement).dataset;
    const index = posts.findIndex(({ id }) => `tile-${id}` === testid);
    if (!steps || index < 0 || event.altKey || event.metaKey) return;
    event.preventDefault();
    const post = posts[event.shiftKey ? index : Math.max(0, index + steps)];
    if (!post) return;
    if (!event.shiftKey) revealTile(post.id);
    else if (canMove) movePosts([post.id], steps);
    queueMicrotask(() => focusTile(post.id));
  });

  useEffect(() => {
    const element = area.current as unknown as HTMLElement;
    const listener = (event: KeyboardEvent) => onKey(event);
    element.addEventListener('keydown', listener);
    return () => element.removeEventListener('keydown', listener);
  }, [area]);
}
