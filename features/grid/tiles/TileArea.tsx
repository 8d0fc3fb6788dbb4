import { useIsFocused } from 'expo-router';
import { Activity, type ComponentProps } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useBoard } from '../drag/Board';
import { TileGrid } from './TileGrid';

interface Props extends ComponentProps<typeof TileGrid> {
  background?: string;
}

export function TileArea({ background, ...grid }: Props) {
  const { size } = useBoard();
  // A browser gives a covered screen no size, and the list would find room in it for every tile.
  const isPaused = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[styles.area, { backgroundColor: background }]}>
      <Activity mode={isPaused ? 'hidden' : 'visible'}>
        <TileGrid key={Math.round(size.width)} {...grid} />
      </Activity>
    </View>
  );
}

// A lifted tile passes over the bars that follow.
const styles = StyleSheet.create({ area: { flex: 1, zIndex: 1 } });
