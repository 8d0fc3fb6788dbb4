import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds a sheet beside the screens, since VoiceOver skips only a modal view's siblings. */
export function SheetLayer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
