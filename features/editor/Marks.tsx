import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Rect } from '@/lib/canvas/geometry';

import type { Draft } from './draft';

/** The style that lays a view over a box of the picture. `scale` is points for each export pixel. */
export function over({ x, y, width, height }: Rect, scale: number) {
  'worklet';
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  } as const;
}

/** Outlines and targets over the picture. They step aside while a gesture or slider moves it. */
export function Marks<Value>({ draft, children }: { draft: Draft<Value>; children: ReactNode }) {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    let wasStill: boolean | undefined;
    function update() {
      const isStill = draft.get() === draft.getSettled();
      // On a phone, even an unchanged value is sent to the UI thread.
      if (isStill !== wasStill) opacity.set(isStill ? 1 : 0);
      wasStill = isStill;
    }
    const stops = [draft.subscribe(update), draft.onSettled(update)];
    return () => stops.forEach((stop) => stop());
  }, [draft, opacity]);

  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}
