import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** Covers the app. Not a native modal, which iOS drops if the photo picker is still closing. */
export function Overlay({ label, children }: { label: string; children: ReactNode }) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
