import { createContext, type ReactNode, type Ref, use, useState } from 'react';
import type { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Post } from '@/lib/plan/records';

import { FAINT_OPACITY } from './glide';
import { Glider } from './Glider';
import { useHover, useLift } from './lift';
import { usePacedTile } from './usePacedTile';
import { cornerOf, slotAfterMove, type SlotSize } from '../tiles/slots';

interface Cells {
  posts: readonly Post[];
  /** How many posts the grid holds, lifted ones included. */
  total: number;
  size: SlotSize;
}

export const CellContext = createContext<Cells | null>(null);

/** Whether the cell came to its slot by a reorder, and not by recycling, an addition or a deletion. */
function useWasReordered(id: string | undefined, slot: number, total: number) {
  const [last, setLast] = useState({ id, slot, total, wasReordered: false });
  if (last.id !== id || last.slot !== slot || last.total !== total) {
    setLast({ id, slot, total, wasReordered: last.id === id && last.total === total });
  }
  return last.wasReordered;
}

interface Props {
  ref?: Ref<View>;
  index: number;
  children: ReactNode;
}

/** FlashList's container for one tile. It slides aside for a drag, and to its place on a reorder. */
export function GlidingCell({ ref, index, children }: Props) {
  const { posts, total, size } = use(CellContext) as Cells;
  const id = posts[index]?.id;
  const slot = useHover((hover) => (hover ? slotAfterMove(index, hover) : index));
  const isLifted = useLift((lift) => !!lift?.block.some((post) => post.id === id));
  const wasReordered = useWasReordered(id, slot, total);
  const isStill = useReducedMotion();
  const { tile, isWaiting } = usePacedTile({ tile: children, id, list: posts });
  return (
    <Glider
      ref={ref}
      {...cornerOf(slot, size)}
      size={size}
      glides={wasReordered && !isStill}
      opacity={isWaiting ? 0 : isLifted ? FAINT_OPACITY : 1}
    >
      {tile}
    </Glider>
  );
}
