import { useIsFocused } from 'expo-router';
import { Activity, type ComponentProps, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { TileGrid } from './TileGrid';
import { useBoard } from '../drag/Board';

interface Props extends ComponentProps<typeof TileGrid> {
  background?: string;
}

export function TileArea({ background, look, ...grid }: Props) {
  const { size } = useBoard();
  // A browser gives a covered screen no size, and the list would find room in it for every tile.
  const isPaused = !useIsFocused() && Platform.OS === 'web';
  // A paused tile hears of no change, such as to dark or to its date, so each renders on its return.
  const freshLook = useMemo(() => (isPaused ? look : { ...look }), [look, isPaused]);
  return (
    <View style={[styles.area, { backgroundColor: background }]}>
      <Activity mode={isPaused ? 'hidden' : 'visible'}>
        <TileGrid key={Math.round(size.width)} look={freshLook} {...grid} />
      </Activity>
    </View>
  );
}

// A lifted tile passes over the bars that follow.
const styles = StyleSheet.create({ area: { flex: 1, zIndex: 1 } });
