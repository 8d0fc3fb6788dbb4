import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, type ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedRef, useScrollOffset, useSharedValue } from 'react-native-reanimated';

import { ToastSpacer } from '@/components/Toast';
import { useHoldStill } from '@/components/useHoldStill';
import { GRID_COLUMNS } from '@/constants/instagram';
import { locateThumbnails } from '@/features/media/useMediaUri';
import type { Feed } from '@/lib/plan/feed';
import { coverOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { ListScroller } from './ListScroller';
import { useReveal } from './reveal';
import { cornerOf, drawDistanceFor, slotSizeFor, TILE_GAP, within } from './slots';
import { Tile } from './Tile';
import type { TileLook } from './TileFace';
import { useListData } from './useListData';
import { useTileKeys } from './useTileKeys';
import { useBoard } from '../drag/Board';
import { CellContext, GlidingCell } from '../drag/GlidingCell';
import { abandonLift, isHolding, useLift } from '../drag/lift';
import { LiftedTile } from '../drag/LiftedTile';
import { loadFromGrid } from '../drag/load';
import { useDragGesture } from '../drag/useDragGesture';

interface Props {
  feed: Feed;
  look: TileLook;
  nextId?: string;
  /** Given only while selecting. */
  selected?: ReadonlySet<string>;
  canMove: boolean;
  onPressTile: (id: string) => void;
  header?: ReactElement;
  footer?: ReactElement;
}

// Holding the visible tiles in place would make every reorder jump.
const FREE_POSITION = { disabled: true };
// While it is covered, the list may ask for a key past its end.
const idOf = (post: Post | undefined, index: number) => post?.id ?? String(index);

/** The recycling list of tiles, and the drag that reorders it. */
export function TileGrid({ feed, header, footer, ...tiles }: Props) {
  const { look, nextId, selected, canMove, onPressTile } = tiles;
  const {
    size: { width },
    grid,
    tray,
  } = useBoard();
  const posts = feed.tiles;
  const size = useMemo(() => slotSizeFor(width), [width]);
  const area = useHoldStill(isHolding);
  const list = useRef<FlashListRef<Post>>(null);
  const scroller = useAnimatedRef<ScrollView>();
  useImperativeHandle(scroller, () => list.current?.getNativeScrollRef() as ScrollView, []);
  useScrollToTop(list);
  const scroll = useSharedValue(0);
  useScrollOffset(scroller, scroll);

  const measure = () => ({
    top: list.current?.getFirstItemOffset() ?? 0,
    windowHeight: list.current?.getWindowSize().height ?? 0,
  });
  useImperativeHandle(grid, () => () => ({
    ...{ feed, selected, size, ...measure() },
    scroll: scroll.get(),
    tray: tray.current ?? undefined,
  }));
  const gesture = useDragGesture({
    testID: 'drag',
    isEnabled: canMove,
    top: 0,
    pickUp: loadFromGrid,
  });
  const lift = useLift();
  const held = lift && !lift.landing ? lift : undefined;
  useEffect(() => abandonLift, []);
  useTileKeys(area, posts, canMove);

  const [areaHeight, setAreaHeight] = useState(0);
  const [isLaidOut, setIsLaidOut] = useState(false);
  useReveal(feed, isLaidOut, (index) => {
    if (held) return;
    const { top, windowHeight } = measure();
    const y = top + cornerOf(index, size).y;
    const offset =
      index < GRID_COLUMNS ? 0 : within(scroll.get(), y + size.height - windowHeight, y);
    list.current?.scrollToOffset({ offset, animated: false });
  });

  useEffect(() => {
    if (!isLaidOut) return;
    const search = new AbortController();
    // A tile looks for its own picture again, and reports what is wrong.
    locateThumbnails(posts.map(coverOf), search.signal).catch(() => undefined);
    return () => search.abort();
  }, [posts, isLaidOut]);

  const shown = held?.posts ?? posts;
  const data = useListData(shown);
  const total = held ? held.posts.length + held.ids.length - held.block.length : posts.length;
  const pinCount = (held?.feed ?? feed).pinned.flat().length;
  const cells = useMemo(() => ({ posts: shown, total, size }), [shown, total, size]);
  const end = useMemo(
    () => (
      <>
        {footer}
        <ToastSpacer />
      </>
    ),
    [footer],
  );

  const renderItem = useCallback<NonNullable<FlashListProps<Post>['renderItem']>>(
    ({ item, index }) => (
      <Tile
        post={item}
        position={index + 1}
        look={look}
        isNext={item.id === nextId}
        isPinned={index < pinCount}
        isSelected={selected?.has(item.id)}
        canMove={canMove}
        onPress={onPressTile}
      />
    ),
    [look, nextId, pinCount, selected, canMove, onPressTile],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y" enableContextMenu={false}>
      <View
        ref={area}
        collapsable={false}
        style={styles.area}
        onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
      >
        <CellContext value={cells}>
          <FlashList
            ref={list}
            testID="grid"
            data={data}
            // Without it, a tile that only changed place would keep its old spoken position.
            extraData={shown}
            numColumns={GRID_COLUMNS}
            keyExtractor={idOf}
            renderItem={renderItem}
            CellRendererComponent={GlidingCell}
            renderScrollComponent={ListScroller}
            drawDistance={drawDistanceFor(areaHeight, size)}
            maintainVisibleContentPosition={FREE_POSITION}
            // A browser's scroll bar would take width from the tiles.
            showsVerticalScrollIndicator={Platform.OS !== 'web'}
            onLoad={() => setIsLaidOut(true)}
            ListHeaderComponent={header}
            ListFooterComponent={end}
          />
        </CellContext>
        {lift && <LiftedTile key={lift.serial} {...{ lift, look, scroll, scroller }} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    marginRight: -TILE_GAP,
    // A right-to-left phone would mirror the tiles' places, but not their movement.
    ...Platform.select({ native: { direction: 'ltr' } }),
  },
});
