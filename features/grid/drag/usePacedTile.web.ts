import { useEffect, useState } from 'react';

import { GRID_COLUMNS } from '@/constants/instagram';

import type { CellContent } from './usePacedTile';

/** With more waiting, the list has jumped or is flying, and they are about to be seen. */
const MOST_WAITING = 2 * GRID_COLUMNS;

const waiting = new Set<() => void>();
let frame: number | undefined;

function serveNextFrame() {
  frame ??= requestAnimationFrame(() => {
    frame = undefined;
    for (const serve of [...waiting].slice(0, waiting.size > MOST_WAITING ? undefined : 1)) {
      waiting.delete(serve);
      serve();
    }
    if (waiting.size > 0) serveNextFrame();
  });
}

/**
 * Scrolling recycles a row at a time, well outside the window, and three tiles with their pictures
 * overrun a frame. So each keeps its old tile, hidden, until a frame of its own.
 */
export function usePacedTile({ tile, id, list }: CellContent) {
  const [ready, setReady] = useState({ tile, id, list });
  if (ready.list !== list) setReady({ tile, id, list });
  const isWaiting = ready.list === list && ready.id !== id;

  useEffect(() => {
    if (!isWaiting) return;
    const serve = () => setReady({ tile, id, list });
    waiting.add(serve);
    serveNextFrame();
    return () => void waiting.delete(serve);
  }, [isWaiting, tile, id, list]);

  return { tile: isWaiting ? ready.tile : tile, isWaiting };
}
