import { useMemo } from 'react';
import { Gesture, type PanGesture, PointerType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useBoard } from './Board';
import { hasMouse } from './hasMouse';
import { beginLift, dropTile } from './lift';
import type { GridView, Load } from './load';
import type { Point } from '../tiles/slots';

const HOLD_MS = 280;
const MOUSE_SLOP = 6;
const { MOUSE } = PointerType;

interface Options {
  testID: string;
  isEnabled: boolean;
  /** How far down the board the gesture's view begins. */
  top: number;
  pickUp: (view: GridView, finger: Point) => Load | undefined;
}

/**
 * One gesture for the whole list, so that recycling a tile can't end it. A finger holds first,
 * since moving at once scrolls; a mouse doesn't have to.
 */
export function useDragGesture({ testID, isEnabled, top, pickUp }: Options) {
  const { finger, grid } = useBoard();

  return useMemo(() => {
    const lift = (at: Point) => beginLift(grid.current ? pickUp(grid.current(), at) : undefined);
    const drop = (at: Point, isReleased: boolean) =>
      dropTile(at, grid.current?.().scroll ?? 0, isReleased);
    const dragging = (pan: PanGesture) =>
      pan
        .enabled(isEnabled)
        .maxPointers(1)
        .onBegin(({ x, y }) => {
          'worklet';
          finger.set({ x, y: y + top });
        })
        .onStart(() => {
          'worklet';
          scheduleOnRN(lift, finger.get());
        })
        .onUpdate(({ x, y }) => {
          'worklet';
          finger.set({ x, y: y + top });
        })
        .onEnd((_, isReleased) => {
          'worklet';
          scheduleOnRN(drop, finger.get(), isReleased);
        });

    const byHolding = dragging(Gesture.Pan().activateAfterLongPress(HOLD_MS)).withTestId(testID);
    if (!hasMouse()) return byHolding;
    const byMouse = dragging(Gesture.Pan().minDistance(MOUSE_SLOP)).onTouchesDown(
      ({ pointerType }, manager) => {
        'worklet';
        if (pointerType !== MOUSE) manager.fail();
      },
    );
    return Gesture.Race(byHolding, byMouse);
  }, [testID, isEnabled, top, pickUp, finger, grid]);
}
