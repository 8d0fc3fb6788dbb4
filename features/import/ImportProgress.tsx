import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { notify } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import { PAGE_PADDING } from '@/constants/theme';

import { useImports } from './importPosts';
import { describeProgress } from './unfinishedImports';

/** A slim row while photos are being added, and nothing otherwise. */
export function ImportProgress() {
  const runs = Object.values(useImports());
  if (runs.length === 0) return null;
  const done = sumBy(runs, (run) => run.done);
  const total = sumBy(runs, (run) => run.total);

  function cancel() {
    runs.forEach((run) => run.cancel());
    notify(describeProgress({ added: sumBy(runs, (run) => run.added), total }));
  }

  return (
    <View testID="import-progress" style={styles.row}>
      <View style={styles.status}>
        <Typography variant="note" color="secondary" style={styles.count}>
          Adding {Math.min(done + 1, total)} of {total}
        </Typography>
        <ProgressBar label="Adding photos" fraction={done / total} />
      </View>
      <Button label="Cancel" kind="quiet" compact testID="import-cancel" onPress={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: PAGE_PADDING, paddingRight: 4 },
  status: { flex: 1, gap: 4, paddingVertical: 6 },
  count: { fontVariant: ['tabular-nums'] },
});
