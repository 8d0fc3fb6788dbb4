import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { askToConfirm, showError } from '@/components/dialogs';
import { Header } from '@/components/Header';
import { Row, type RowProps } from '@/components/Row';
import { Screen, ScreenBody } from '@/components/Screen';
import { Typography } from '@/components/Typography';
import { countOf, formatBytes } from '@/components/wording';
import { KEPT_DAYS } from '@/constants/limits';
import { deleteAllKept } from '@/features/recentlyDeleted/keptActions';
import { usePlan } from '@/lib/storage/planStore';

import { deleteBackupCopy, deleteOriginals, measureSpace, type Space } from './space';

async function confirmAndDeleteOriginals() {
  const isAgreed = await askToConfirm({
    title: 'Delete the originals?',
    message:
      'Your posts and their slides stay as they are. To cut a wide photo again at full sharpness, you will have to pick it from your library again. Backups made from now on won’t have them either.',
    action: 'Delete originals',
    danger: true,
  });
  if (isAgreed) await deleteOriginals();
}

export function StorageScreen() {
  const keptCount = usePlan((plan) => plan.kept.size);
  const [space, setSpace] = useState<Space>();
  const measure = () => measureSpace().then(setSpace, showError);
  useEffect(() => void measure(), []);

  return (
    <Screen background="surface">
      <Header title="Storage" />
      <ScreenBody>
        <Amount
          testID="space-photos"
          icon="images-outline"
          label="Photos"
          detail="The pictures and slides of your posts"
          bytes={space?.photos}
        />
        <Amount
          testID="space-originals"
          icon="expand-outline"
          label="Originals"
          detail="Full-size copies of photos that span slides"
          bytes={space?.originals}
        >
          {!!space?.originals && (
            <Button
              compact
              kind="danger"
              testID="delete-originals"
              label="Delete the originals"
              onPress={() => confirmAndDeleteOriginals().finally(measure)}
            />
          )}
        </Amount>
        <Amount
          testID="space-deleted"
          icon="trash-outline"
          label="Recently deleted"
          detail={
            keptCount > 0 ? `${countOf(keptCount, 'item')}, kept for ${KEPT_DAYS} days` : 'Empty'
          }
          bytes={space?.deleted}
        >
          {keptCount > 0 && (
            <Button
              compact
              kind="danger"
              testID="empty-deleted"
              label="Empty Recently deleted"
              onPress={() => deleteAllKept().finally(measure)}
            />
          )}
        </Amount>
        {!!space?.backup && (
          <Amount
            testID="space-backup"
            icon="archive-outline"
            label="Copy of your last backup"
            detail="Not needed once you have saved or sent it"
            bytes={space.backup}
          >
            <Button
              compact
              kind="secondary"
              testID="delete-copy"
              label="Delete the copy"
              onPress={() => deleteBackupCopy().finally(measure)}
            />
          </Amount>
        )}
        <Typography variant="note" color="secondary">
          For more room, delete posts that you no longer need, then empty Recently deleted. Your
          photo library is never touched.
        </Typography>
      </ScreenBody>
    </Screen>
  );
}

function Amount({ bytes, children, ...row }: RowProps & { bytes: number | undefined }) {
  return (
    <View style={styles.amount}>
      <Row {...row}>
        <Typography variant="heading" color="ink">
          {bytes === undefined ? '…' : formatBytes(bytes)}
        </Typography>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ amount: { gap: 4 } });
