import { useCallback, useImperativeHandle } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { useHoldStill } from '@/components/useHoldStill';
import { MediaImage } from '@/features/media/MediaImage';
import type { Block } from '@/lib/plan/blocks';
import { coverOf } from '@/lib/plan/queries';

import { showTray } from './trayState';
import { useBoard } from '../drag/Board';
import { FAINT_OPACITY } from '../drag/glide';
import { isHolding, useHover, useLift } from '../drag/lift';
import { type GridView, loadFromTray } from '../drag/load';
import { useDragGesture } from '../drag/useDragGesture';
import { openPost } from '../gridActions';
import { describeContent } from '../tiles/describeTile';
import type { Point } from '../tiles/slots';

const HEIGHT = 108;
const MARGIN = 16;
const THUMBNAIL = { width: 51, height: 68 };
const GAP = 6;

/** The posts that are set aside. A drag takes them to the grid and back. */
export function Tray({ blocks, canClose }: { blocks: readonly Block[]; canClose: boolean }) {
  const styles = useStyles();
  const { size, tray } = useBoard();
  const top = size.height - HEIGHT;
  useImperativeHandle(tray, () => ({ x: 0, y: top }), [top]);
  const area = useHoldStill(isHolding);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const scroll = useScrollOffset(scroller);
  const isOver = useHover((hover) => !!hover?.isOverTray);

  const pickUp = useCallback(
    (view: GridView, finger: Point) => {
      const index = Math.floor((finger.x + scroll.get() - MARGIN) / (THUMBNAIL.width + GAP));
      const block = blocks[index];
      return block && loadFromTray(view, finger, block);
    },
    [blocks, scroll],
  );
  const gesture = useDragGesture({ testID: 'tray-drag', isEnabled: true, top, pickUp });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x" enableContextMenu={false}>
      <View
        ref={area}
        collapsable={false}
        testID="tray"
        style={[styles.tray, isOver && styles.over]}
      >
        <Typography
          role="heading"
          variant="small"
          color="secondary"
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          Set aside
        </Typography>
        <View style={styles.row}>
          <Animated.ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.thumbnails}
          >
            {blocks.map((block, index) => (
              <Thumbnail key={block[0].id} block={block} position={index + 1} />
            ))}
          </Animated.ScrollView>
          {canClose && (
            <IconButton
              icon="chevron-down"
              color="secondary"
              label="Close the tray"
              style={styles.close}
              onPress={() => showTray(false)}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

function Thumbnail({ block, position }: { block: Block; position: number }) {
  const styles = useStyles();
  const [post] = block;
  const isLifted = useLift((lift) => lift?.block[0].id === post.id);
  return (
    <Tappable
      testID={`aside-${post.id}`}
      aria-label={[`Set aside ${position}`, ...describeContent(post)].join(', ')}
      style={[styles.thumbnail, isLifted && styles.lifted]}
      // A mouse's drop is also a click.
      onPress={() => useLift.getState() ?? openPost(post.id)}
    >
      <MediaImage media={coverOf(post)} size="thumbnail" style={THUMBNAIL} />
      {block.length > 1 && (
        <Typography
          variant="small"
          color="onCharcoal"
          allowFontScaling={false}
          style={styles.count}
        >
          {block.length}
        </Typography>
      )}
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tray: {
      height: HEIGHT,
      justifyContent: 'center',
      gap: 6,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.rule,
      // The drag counts thumbnails from the left.
      ...Platform.select({ native: { direction: 'ltr' } }),
    },
    over: { backgroundColor: colors.field },
    title: { paddingHorizontal: MARGIN },
    row: { flexDirection: 'row' },
    thumbnails: { gap: GAP, paddingHorizontal: MARGIN },
    thumbnail: { borderRadius: 6, overflow: 'hidden' },
    lifted: { opacity: FAINT_OPACITY },
    count: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      paddingHorizontal: 5,
      backgroundColor: colors.charcoal,
    },
    close: { marginHorizontal: 8 },
  }),
);
