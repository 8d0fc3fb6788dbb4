import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_MS, squareAround, useFirstTap } from './doubleTaps';

/** Covers the spot of a tap while a second one may follow. Mounted once, above everything. */
export function TapShield() {
  const tap = useFirstTap();
  const [expired, setExpired] = useState(tap);
  const isRaised = tap !== null && tap !== expired;

  useEffect(() => {
    if (!isRaised) return;
    const timer = setTimeout(() => setExpired(tap), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isRaised, tap]);

  if (!isRaised) return null;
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
