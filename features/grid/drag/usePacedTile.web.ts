import { useEffect, useState } from 'react';

import { GRID_COLUMNS } from '@/constants/instagram';

import type { CellContent } from './usePacedTile';

/** With more waiting, the list has jumped or is flying, and they are about to be seen. */
const MOST_WAITING = 2 * GRID_COLUMNS;

const waiting = new Set<() => void>();
let frame: number | undefined;

/** A tile is painted, and its picture loaded, in the frame after its own. A lone row leaves that free. */
function turnsIn(isAfterTurn: boolean) {
  if (waiting.size > MOST_WAITING) return waiting.size;
  return isAfterTurn && waiting.size <= GRID_COLUMNS ? 0 : 1;
}

function serveNextFrame(isAfterTurn: boolean) {
  frame ??= requestAnimationFrame(() => {
    frame = undefined;
    const served = [...waiting].slice(0, turnsIn(isAfterTurn));
    for (const serve of served) {
      waiting.delete(serve);
      serve();
    }
    if (waiting.size > 0) serveNextFrame(served.length > 0);
  });
}

/**
 * Scrolling recycles a row at a time, well outside the window, and three tiles with their pictures
 * overrun a frame. So each cell stays as it was, where it was, until a frame of its own.
 */
export function usePacedTile({ tile, index, list }: CellContent) {
  const [ready, setReady] = useState({ tile, index, list });
  const isWaiting = ready.list === list && ready.index !== index;
  if (!isWaiting && (ready.list !== list || ready.tile !== tile)) setReady({ tile, index, list });

  useEffect(() => {
    if (!isWaiting) return;
    const serve = () => setReady({ tile, index, list });
    waiting.add(serve);
    serveNextFrame(false);
    return () => void waiting.delete(serve);
  }, [isWaiting, tile, index, list]);

  return ready;
}
