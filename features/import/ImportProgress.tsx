import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Typography } from '@/components/Typography';
import { PAGE_PADDING } from '@/constants/theme';

import { useImports } from './importPosts';

/** A slim row while photos are being added, and nothing otherwise. */
export function ImportProgress() {
  const runs = Object.values(useImports());
  if (runs.length === 0) return null;
  const done = runs.reduce((sum, run) => sum + run.done, 0);
  const total = runs.reduce((sum, run) => sum + run.total, 0);
  return (
    <View testID="import-progress" style={styles.row}>
      <View style={styles.status}>
        <Typography variant="note" color="secondary" style={styles.count}>
          Adding {Math.min(done + 1, total)} of {total}
        </Typography>
        <ProgressBar label="Adding photos" fraction={done / total} />
      </View>
      <Button
        label="Cancel"
        kind="quiet"
        compact
        testID="import-cancel"
        onPress={() => runs.forEach((run) => run.cancel())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: PAGE_PADDING, paddingRight: 4 },
  status: { flex: 1, gap: 4, paddingVertical: 6 },
  count: { fontVariant: ['tabular-nums'] },
});
