import { useCallback, useEffect } from 'react';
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
import { GRID_COLUMNS } from '@/constants/instagram';

import { useBoard } from './Board';
import { edgeScroll, hoveredSlot, OVER_TRAY } from './dragGeometry';
import { GLIDE } from './glide';
import { hoverOver, type Lift } from './lift';
import { cornerOf, TILE_GAP } from '../tiles/slots';
import { TileFace, type TileLook } from '../tiles/TileFace';

/** A banner shrinks as it rises, or it would hide where it is going. */
const SCALES = { tile: 1.07, banner: 0.9, overTray: 0.4 };
const LONGEST_FRAME_MS = 50;

interface Props {
  lift: Lift;
  scroll: SharedValue<number>;
  scroller: AnimatedRef<ScrollView>;
  look: TileLook;
}

/** The copy under the finger. While held, it scrolls the list and picks the slot, each frame. */
export function LiftedTile({ lift, scroll, scroller, look }: Props) {
  const styles = useStyles();
  // Worklets copy what they name, so they must not name the lift with its list of posts.
  const { frame, landing, ids, block, home } = lift;
  const { finger } = useBoard();
  const raised = block.length > 1 ? SCALES.banner : SCALES.tile;
  const slot = useSharedValue(frame.from);
  const scale = useSharedValue(home === OVER_TRAY ? SCALES.overTray : 1);
  const landed = useSharedValue(0);

  const follow = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (landing) return;
      const seconds = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS) / 1000;
      const isOverTray = hoveredSlot(frame, finger.get(), 0) === OVER_TRAY;
      const offset = edgeScroll(frame, finger.get().y, scroll.get(), isOverTray ? 0 : seconds);
      if (offset !== scroll.get()) {
        scroll.set(offset);
        scrollTo(scroller, 0, offset, false);
      }
      const to = hoveredSlot(frame, finger.get(), offset);
      if (to === slot.get()) return;
      if (isOverTray || slot.get() === OVER_TRAY) {
        scale.set(withTiming(isOverTray ? SCALES.overTray : raised, GLIDE));
      }
      slot.set(to);
      scheduleOnRN(hoverOver, to);
    },
    [slot, scale, raised, frame, landing, finger, scroll, scroller],
  );
  useFrameCallback(follow);

  useEffect(() => {
    scale.set(withTiming(landing ? 1 : raised, GLIDE));
    if (landing) landed.set(withTiming(1, GLIDE));
  }, [landing, raised, scale, landed]);

  const motion = useAnimatedStyle(() => {
    const x = finger.get().x - frame.grip.x;
    const y = finger.get().y - frame.grip.y;
    return {
      transform: [
        { translateX: x + ((landing?.x ?? x) - x) * landed.get() },
        { translateY: y + ((landing?.y ?? y) - y) * landed.get() },
        { scale: scale.get() },
      ],
    };
  });

  const { size } = frame;
  const tile = { width: size.width - TILE_GAP, height: size.height - TILE_GAP };
  const origin = cornerOf(frame.held, size);
  const picture = {
    left: -origin.x,
    top: -origin.y,
    width: Math.min(block.length, GRID_COLUMNS) * size.width - TILE_GAP,
    height: Math.ceil(block.length / GRID_COLUMNS) * size.height - TILE_GAP,
  };
  return (
    <Animated.View aria-hidden testID="lifted-tile" style={[styles.copy, tile, motion]}>
      <View style={[styles.placed, picture, !landing && styles.shadow]}>
        {block.map((post, index) => {
          const { x: left, y: top } = cornerOf(index, size);
          return (
            <View key={post.id} style={[styles.placed, tile, { left, top }]}>
              <TileFace post={post} look={{ ...look, showsStatus: false }} />
            </View>
          );
        })}
      </View>
      {ids.length > block.length && !landing && (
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
    placed: { position: 'absolute' },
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
