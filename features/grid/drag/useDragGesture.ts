import { useMemo } from 'react';
import { Gesture, type PanGesture, PointerType } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../tiles/slots';
import { hasMouse } from './hasMouse';
import { dropTile } from './lift';

const HOLD_MS = 280;
const MOUSE_SLOP = 6;
const { MOUSE } = PointerType;

interface Options {
  isEnabled: boolean;
  scroll: SharedValue<number>;
  onLift: (finger: Point, scroll: number) => void;
}

/**
 * One gesture for the whole list, so that recycling a tile can't end it. A finger holds first,
 * since moving at once scrolls; a mouse doesn't have to.
 */
export function useDragGesture({ isEnabled, scroll, onLift }: Options) {
  const finger = useSharedValue<Point>({ x: 0, y: 0 });

  const gesture = useMemo(() => {
    const dragging = (pan: PanGesture) =>
      pan
        .enabled(isEnabled)
        .maxPointers(1)
        .onBegin(({ x, y }) => {
          'worklet';
          finger.set({ x, y });
        })
        .onStart(() => {
          'worklet';
          scheduleOnRN(onLift, finger.get(), scroll.get());
        })
        .onUpdate(({ x, y }) => {
          'worklet';
          finger.set({ x, y });
        })
        .onEnd((_, isReleased) => {
          'worklet';
          scheduleOnRN(dropTile, finger.get(), scroll.get(), isReleased);
        });

    const byHolding = dragging(Gesture.Pan().activateAfterLongPress(HOLD_MS)).withTestId('drag');
    if (!hasMouse()) return byHolding;
    const byMouse = dragging(Gesture.Pan().minDistance(MOUSE_SLOP)).onTouchesDown(
      ({ pointerType }, manager) => {
        'worklet';
        if (pointerType !== MOUSE) manager.fail();
      },
    );
    return Gesture.Race(byHolding, byMouse);
  }, [isEnabled, finger, scroll, onLift]);

  return { gesture, finger };
}
