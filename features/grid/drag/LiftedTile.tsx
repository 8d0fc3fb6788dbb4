import { type ReactNode, useCallback, useEffect } from 'react';
import { Platform, type ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  type AnimatedRef,
  type FrameInfo,
  scrollTo,
  type SharedValue,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';

import { type Point, TILE_GAP } from '../tiles/slots';
import { edgeScroll, hoveredSlot } from './dragGeometry';
import { GLIDE } from './glide';
import { hoverOver, type Lift } from './lift';

const RAISED_SCALE = 0.07;
const LONGEST_FRAME_MS = 50;

interface Props {
  lift: Lift;
  finger: SharedValue<Point>;
  scroll: SharedValue<number>;
  scroller: AnimatedRef<ScrollView>;
  children: ReactNode;
}

/** The copy under the finger. While held, it scrolls the list and picks the slot, each frame. */
export function LiftedTile({ lift, finger, scroll, scroller, children }: Props) {
  const styles = useStyles();
  // Worklets copy what they name, so they must not name the lift with its list of posts.
  const { from, frame, landing, ids } = lift;
  const slot = useSharedValue(from);
  const raised = useSharedValue(0);
  const landed = useSharedValue(0);

  const follow = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (landing) return;
      const seconds = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS) / 1000;
      const offset = edgeScroll(frame, finger.get().y, scroll.get(), seconds);
      if (offset !== scroll.get()) {
        scroll.set(offset);
        scrollTo(scroller, 0, offset, false);
      }
      const to = hoveredSlot(frame, finger.get(), offset);
      if (to === slot.get()) return;
      slot.set(to);
      scheduleOnRN(hoverOver, to);
    },
    [slot, frame, landing, finger, scroll, scroller],
  );
  useFrameCallback(follow);

  useEffect(() => {
    raised.set(withTiming(landing ? 0 : 1, GLIDE));
    if (landing) landed.set(withTiming(1, GLIDE));
  }, [landing, raised, landed]);

  const motion = useAnimatedStyle(() => {
    const x = finger.get().x - frame.grip.x;
    const y = finger.get().y - frame.grip.y;
    return {
      transform: [
        { translateX: x + ((landing?.x ?? x) - x) * landed.get() },
        { translateY: y + ((landing?.y ?? y) - y) * landed.get() },
        { scale: 1 + RAISED_SCALE * raised.get() },
      ],
    };
  });

  const { width, height } = frame.size;
  return (
    <Animated.View
      aria-hidden
      testID="lifted-tile"
      style={[
        styles.copy,
        { width: width - TILE_GAP, height: height - TILE_GAP },
        !landing && styles.shadow,
        motion,
      ]}
    >
      {children}
      {ids.length > 1 && !landing && (
        <View style={styles.count}>
          <Typography variant="label" color="onAccent" centered>
            {ids.length}
          </Typography>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    copy: {
      position: 'absolute',
      left: 0,
      top: 0,
      pointerEvents: 'none',
      ...Platform.select({ web: { willChange: 'transform' } }),
    },
    shadow: { boxShadow: `0 8px 20px ${colors.scrim}` },
    count: {
      position: 'absolute',
      top: -10,
      right: -6,
      minWidth: 28,
      paddingHorizontal: 8,
      paddingVertical: 4,
      borderRadius: 14,
      backgroundColor: colors.accent,
    },
  }),
);
