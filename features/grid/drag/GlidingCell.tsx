import { createContext, memo, type ReactNode, type Ref, use, useState } from 'react';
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

const PlacedCell = memo(function PlacedCell({ ref, index, children }: Props) {
  const { posts, total, size } = use(CellContext) as Cells;
  const id = posts[index]?.id;
  const slot = useHover((hover) => (hover ? slotAfterMove(index, hover) : index));
  const isLifted = useLift((lift) => !!lift?.block.some((post) => post.id === id));
  const wasReordered = useWasReordered(id, slot, total);
  const isStill = useReducedMotion();
  return (
    <Glider
      ref={ref}
      {...cornerOf(slot, size)}
      size={size}
      glides={wasReordered && !isStill}
      opacity={isLifted ? FAINT_OPACITY : 1}
    >
      {children}
    </Glider>
  );
});

/** FlashList's container for one tile. It slides aside for a drag, and to its place on a reorder. */
export function GlidingCell({ ref, index, children }: Props) {
  const { posts } = use(CellContext) as Cells;
  const shown = usePacedTile({ tile: children, index, list: posts });
  return (
    <PlacedCell ref={ref} index={shown.index}>
      {shown.tile}
    </PlacedCell>
  );
}
