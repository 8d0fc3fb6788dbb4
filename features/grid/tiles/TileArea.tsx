import { type ComponentProps, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TileGrid } from './TileGrid';

interface Props extends Omit<ComponentProps<typeof TileGrid>, 'width'> {
  background?: string;
}

/** Measures the room for the tiles, which is the window's width except in a wide browser. */
export function TileArea({ background, ...grid }: Props) {
  const [width, setWidth] = useState(useWindowDimensions().width);
  return (
    <View
      style={[styles.area, { backgroundColor: background }]}
      // A browser gives a covered screen no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <TileGrid key={Math.round(width)} width={width} {...grid} />
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
