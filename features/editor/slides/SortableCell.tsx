import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHoldStill } from '@/components/useHoldStill';
import type { Point } from '@/lib/canvas/geometry';
import { feelLift, feelSnap } from '@/lib/device/haptics';

import { type Board, cornerOf, slotAt } from './board';

const HOLD_MS = 220;
const SLIDE = { duration: 160 };

interface Props {
  id: string;
  board: Board;
  /** The cells' ids as they stand on screen, which a drag changes ahead of its drop. */
  order: SharedValue<string[]>;
  /** Where the cell stands until `order` lists it. */
  index: number;
  onDrop: (id: string, index: number) => void;
  children: ReactNode;
}

/** A cell that a long press lifts, and that makes way for other lifted cells. */
export function SortableCell({ id, board, order, index, onDrop, children }: Props) {
  const held = useSharedValue<Point | null>(null);
  const ref = useHoldStill(() => held.get() !== null);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`slide-drag-${index}`)
        .activateAfterLongPress(HOLD_MS)
        .onStart(() => {
          held.set(cornerOf(board, index));
          scheduleOnRN(feelLift);
        })
        .onUpdate(({ translationX, translationY }) => {
          const from = cornerOf(board, index);
          const at = { x: from.x + translationX, y: from.y + translationY };
          held.set(at);
          const slot = slotAt(board, at, order.get().length);
          if (order.get()[slot] === id) return;
          const others = order.get().filter((other) => other !== id);
          order.set([...others.slice(0, slot), id, ...others.slice(slot)]);
          scheduleOnRN(feelSnap);
        })
        .onEnd(() => {
          held.set(null);
          scheduleOnRN(onDrop, id, order.get().indexOf(id));
        }),
    [board, held, id, index, onDrop, order],
  );

  const place = useAnimatedStyle(() => {
    const lifted = held.get();
    const slot = order.get().indexOf(id);
    const { x, y } = cornerOf(board, slot < 0 ? index : slot);
    return {
      zIndex: lifted ? 1 : 0,
      transform: [
        { translateX: lifted ? lifted.x : withTiming(x, SLIDE) },
        { translateY: lifted ? lifted.y : withTiming(y, SLIDE) },
        { scale: withTiming(lifted ? 1.12 : 1, SLIDE) },
      ],
    };
  });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[styles.cell, place]}>
        <View ref={ref}>{children}</View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute', left: 0, top: 0 } });
