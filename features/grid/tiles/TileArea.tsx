import { useIsFocused } from 'expo-router';
import { Activity, type ComponentProps, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TileGrid } from './TileGrid';

interface Props extends Omit<ComponentProps<typeof TileGrid>, 'width'> {
  background?: string;
}

/** Measures the room for the tiles, which is the window's width except in a wide browser. */
export function TileArea({ background, ...grid }: Props) {
  const [width, setWidth] = useState(useWindowDimensions().width);
  // A browser gives a covered screen no size, and the list would find room in it for every tile.
  const isPaused = !useIsFocused() && Platform.OS === 'web';
  return (
    <View
      style={[styles.area, { backgroundColor: background }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Activity mode={isPaused ? 'hidden' : 'visible'}>
        <TileGrid key={Math.round(width)} width={width} {...grid} />
      </Activity>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
