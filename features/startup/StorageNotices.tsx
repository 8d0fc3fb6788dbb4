import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { describeError, tell } from '@/components/dialogs';
import { Row } from '@/components/Row';
import { themed } from '@/components/theme';
import { countOf } from '@/components/wording';
import { PAGE_PADDING } from '@/constants/theme';
import { flushRecords, useStorageHealth } from '@/lib/storage/recordStore';

/** Reports unreadable records once, and a failed save for as long as it stays failed. */
export function StorageNotices() {
  const styles = useStyles();
  const saveError = useStorageHealth((health) => health.saveError);
  const setAsideCount = useStorageHealth((health) => health.setAside.length);

  useEffect(() => {
    if (setAsideCount === 0) return;
    void tell(
      'Part of your plan couldn’t be read',
      `${countOf(setAsideCount, 'damaged record')} had to be set aside. Nothing was deleted, and the rest of your plan is intact.`,
    );
  }, [setAsideCount]);

  if (!saveError) return null;
  return (
    <SafeAreaView role="alert" edges={['top']} style={styles.banner}>
      <Row danger label="Changes not saved" detail={describeError(saveError)} />
      <View style={styles.actions}>
        <Button
          compact
          kind="secondary"
          label="Free space"
          style={styles.action}
          onPress={() => router.navigate('/storage')}
        />
        <Button
          compact
          kind="secondary"
          label="Try again"
          style={styles.action}
          onPress={flushRecords}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    banner: { paddingHorizontal: PAGE_PADDING, backgroundColor: colors.field },
    actions: { flexDirection: 'row', gap: 8, paddingBottom: 8 },
    action: { flex: 1 },
  }),
);
