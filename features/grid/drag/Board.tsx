import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { GridView } from './load';
import type { Point } from '../tiles/slots';

interface Shared {
  size: { width: number; height: number };
  /** From the board's top left corner, as is `tray`. */
  finger: SharedValue<Point>;
  /** The list and the tray each say here where they are, while they show. */
  grid: RefObject<(() => GridView) | null>;
  tray: RefObject<Point | null>;
}

const BoardContext = createContext<Shared | null>(null);

export const useBoard = () => use(BoardContext) as Shared;

/** The tiles and the bars under them, between which a drag can go. */
export function Board({ children }: { children: ReactNode }) {
  // The window's width is the board's, except in a wide browser.
  const [size, setSize] = useState<Shared['size']>(useWindowDimensions());
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const grid = useRef(null);
  const tray = useRef(null);
  const shared = useMemo(() => ({ size, finger, grid, tray }), [size, finger]);
  return (
    <View
      style={styles.board}
      // A browser gives a covered screen no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <BoardContext value={shared}>{children}</BoardContext>
    </View>
  );
}

const styles = StyleSheet.create({ board: { flex: 1, overflow: 'hidden' } });
