import { createContext, type ReactNode, type Ref, use, useState } from 'react';
import type { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { Post } from '@/lib/plan/records';

import { cornerOf, type Point, slotAfterMove, type SlotSize } from '../tiles/slots';
import { GLIDE, type Hover } from './lift';

interface Cells {
  posts: readonly Post[];
  /** How many posts the grid holds, lifted ones included. */
  total: number;
  size: SlotSize;
  hover: SharedValue<Hover | null>;
  /** The lift that a finger holds, if any. */
  held?: { serial: number; from: number };
}

export const CellContext = createContext<Cells | null>(null);

const HELD_OPACITY = 0.2;

function shifted(offset: Point, from: number, to: number, size: SlotSize): Point {
  'worklet';
  const start = cornerOf(from, size);
  const end = cornerOf(to, size);
  return { x: offset.x + end.x - start.x, y: offset.y + end.y - start.y };
}

/** Also resumes a glide that was cut short when the screen was covered. */
function glide(value: SharedValue<number>, lastTarget: number, target: number) {
  'worklet';
  if (target !== lastTarget || target !== value.get()) value.set(withTiming(target, GLIDE));
}

/**
 * React places a cell and the UI thread translates it, and the two can't change in the same frame.
 * So a reorder never changes the place: it adds to the translation at rest, which a drag has by
 * then already reached. Additions, deletions and recycling change only the place.
 */
function useRestingOffset(id: string | undefined, index: number, { total, size }: Cells) {
  const [last, setLast] = useState({ id, index, total, offset: { x: 0, y: 0 } });
  if (last.id === id && last.index === index && last.total === total) return last.offset;
  const isReorder = last.id === id && last.total === total;
  const offset = isReorder ? shifted(last.offset, last.index, index, size) : last.offset;
  setLast({ id, index, total, offset });
  return offset;
}

interface Props {
  ref?: Ref<View>;
  index: number;
  style: { left: number; top: number };
  children: ReactNode;
}

/** FlashList's container for one tile. It slides aside for a drag, and to its place on a reorder. */
export function GlidingCell({ ref, index, style, children }: Props) {
  const cells = use(CellContext) as Cells;
  const { posts, size, hover, held } = cells;
  const id = posts[index]?.id;
  const serial = held?.serial;
  const isHeld = held?.from === index;
  const rest = useRestingOffset(id, index, cells);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const opacity = useSharedValue(1);

  useAnimatedReaction(
    () => {
      const drag = hover.get();
      const slot =
        drag && drag.serial === serial ? slotAfterMove(index, drag.from, drag.to) : index;
      return { id, isHeld, to: shifted(rest, index, slot, size) };
    },
    (now, before) => {
      const { to } = now;
      if (now.id !== before?.id || !before) {
        x.set(to.x);
        y.set(to.y);
        opacity.set(now.isHeld ? HELD_OPACITY : 1);
        return;
      }
      glide(x, before.to.x, to.x);
      glide(y, before.to.y, to.y);
      if (now.isHeld === before.isHeld) return;
      opacity.set(
        now.isHeld
          ? withTiming(HELD_OPACITY, GLIDE)
          : withDelay(GLIDE.duration / 2, withTiming(1, { duration: GLIDE.duration / 2 })),
      );
    },
  );

  const motion = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));

  const place = { left: style.left - rest.x, top: style.top - rest.y };
  return (
    <Animated.View ref={ref} style={[{ position: 'absolute', ...size, ...place }, motion]}>
      {children}
    </Animated.View>
  );
}
