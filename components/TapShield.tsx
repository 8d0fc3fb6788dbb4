import { StyleSheet, View } from 'react-native';

import { squareAround, useShieldedTap } from './doubleTaps';

/** Covers the spot of a tap while a second one may follow. Mounted once, above everything. */
export function TapShield() {
  const tap = useShieldedTap();
  if (!tap) return null;
  return (
    <View style={styles.app}>
      <View testID="tap-shield" style={[styles.shield, squareAround(tap)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A right-to-left phone would measure `left` from the right.
  app: { position: 'absolute', inset: 0, direction: 'ltr', pointerEvents: 'box-none' },
  // Android's gestures pass through a view that has no background.
  shield: { position: 'absolute', backgroundColor: '#80808001' },
});
