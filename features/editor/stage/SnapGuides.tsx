import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { usePalette } from '@/components/theme';

import type { SnapLines } from './dragging';

/** The lines that a moved layer is resting on. */
export function SnapGuides({ lines, scale }: { lines: SharedValue<SnapLines>; scale: number }) {
  const color = { backgroundColor: usePalette().coral };
  const upright = useAnimatedStyle(() => {
    const { x } = lines.get();
    return { opacity: x === undefined ? 0 : 1, transform: [{ translateX: (x ?? 0) * scale }] };
  }, [scale]);
  const level = useAnimatedStyle(() => {
    const { y } = lines.get();
    return { opacity: y === undefined ? 0 : 1, transform: [{ translateY: (y ?? 0) * scale }] };
  }, [scale]);
  return (
    <>
      <Animated.View testID="snap-x" style={[styles.line, styles.upright, color, upright]} />
      <Animated.View testID="snap-y" style={[styles.line, styles.level, color, level]} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', pointerEvents: 'none' },
  upright: { top: 0, bottom: 0, left: -1, width: 2 },
  level: { left: 0, right: 0, top: -1, height: 2 },
});
