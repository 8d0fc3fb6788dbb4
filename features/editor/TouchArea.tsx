import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Composition } from '@/lib/canvas/composition';

import type { Draft } from './draft';
import { type Grips, SLOP, surfaceGesture } from './surfaceGesture';
import { useWheel } from './useWheel';

const HOLD_MS = 350;

/** They run on the JavaScript thread, where the painter draws. */
function recognisers(fingers: ReturnType<typeof surfaceGesture>) {
  return Gesture.Simultaneous(
    // This one pinches too: in a browser, the library's pinch starts late and misplaces its focus.
    Gesture.Pan()
      .withTestId('pan')
      .runOnJS(true)
      .minDistance(SLOP)
      .onTouchesDown(({ allTouches }) => fingers.land(allTouches))
      .onTouchesMove(({ allTouches }) => fingers.move(allTouches))
      .onTouchesUp(({ numberOfTouches }) => numberOfTouches === 0 && fingers.lift())
      .onFinalize(() => fingers.lift()),
    Gesture.LongPress()
      .withTestId('hold')
      .runOnJS(true)
      .minDuration(HOLD_MS)
      .maxDistance(SLOP)
      .onStart(() => fingers.hold()),
    Gesture.Tap()
      .withTestId('double-tap')
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDelay(300)
      .maxDistance(3 * SLOP)
      .onStart((event) => fingers.doubleTap(event)),
  );
}

export interface TouchAreaProps<Picture> extends Grips {
  picture: Draft<Picture>;
  /** On screen, of the whole picture. */
  width: number;
  children?: ReactNode;
}

/** Whatever it holds pans and pinches the picture's photos, and resets them on a double tap. */
export function TouchArea<Picture extends Composition>(props: TouchAreaProps<Picture>) {
  const { picture, width, children, ...grips } = props;
  const fingers = surfaceGesture(picture, width, grips);
  const ref = useWheel(fingers.wheel);
  return (
    <View ref={ref} testID="picture" style={{ width }}>
      <GestureDetector gesture={recognisers(fingers)}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </View>
  );
}
