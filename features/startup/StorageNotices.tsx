import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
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
      <Row danger label="Changes not saved" detail={describeError(saveError)}>
        <Button compact kind="secondary" label="Try again" onPress={flushRecords} />
      </Row>
    </SafeAreaView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({ banner: { paddingHorizontal: PAGE_PADDING, backgroundColor: colors.field } }),
);
