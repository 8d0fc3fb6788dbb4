import { useLayoutEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

const LEVELS = ['screens', 'sheet', 'dialog'] as const;
type Level = (typeof LEVELS)[number];

const useOpenLayers = create<Record<Level, number>>(() => ({ screens: 0, sheet: 0, dialog: 0 }));

/** Fills the app. Android has no modal views, so a layer hides from TalkBack while one covers it. */
export function Layer({ level, ...view }: ViewProps & { level: Level }) {
  const isCovered = useOpenLayers((open) =>
    LEVELS.slice(LEVELS.indexOf(level) + 1).some((above) => open[above] > 0),
  );

  useLayoutEffect(() => {
    const count = (step: number) =>
      useOpenLayers.setState((open) => ({ [level]: open[level] + step }));
    count(1);
    return () => count(-1);
  }, [level]);

  return (
    <View
      // VoiceOver skips only a modal view's siblings, so no layer may be flattened away.
      collapsable={false}
      accessibilityViewIsModal={level !== 'screens'}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
      {...view}
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
