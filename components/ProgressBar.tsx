import { StyleSheet, View } from 'react-native';

import { themed } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${Math.max(3, percent)}%` }]} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.stone },
    bar: { height: 6, borderRadius: 3, backgroundColor: colors.blue },
  }),
);
