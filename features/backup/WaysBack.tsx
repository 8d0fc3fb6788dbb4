import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { noteFirstScreenRead } from '@/features/privacy/startUsageEvents';
import { describeSync } from '@/features/sync/describeSync';
import { syncNow, useSync } from '@/features/sync/syncRunner';
import { cloud } from '@/lib/device/cloud';
import { usePlan } from '@/lib/storage/planStore';

import { restoreFromFile } from './restoreFromFile';

function Way({ onPress, ...button }: ComponentProps<typeof Button>) {
  function take() {
    noteFirstScreenRead();
    return onPress();
  }
  return <Button compact kind="quiet" {...button} onPress={take} />;
}

/** On the first screen, for someone who has a plan already. */
export function WaysBack() {
  const hasDeleted = usePlan((plan) => plan.kept.size > 0);
  return (
    <View>
      <Way testID="backup-restore" label="Restore a backup" onPress={restoreFromFile} />
      <CloudAccount />
      {hasDeleted && (
        <Way
          testID="recently-deleted"
          label="Recently deleted"
          onPress={() => router.navigate('/recently-deleted')}
        />
      )}
    </View>
  );
}

function CloudAccount() {
  const { status, isRunning } = useSync();
  if (!cloud?.account) return null;
  const { name, account } = cloud;
  const isSignedOut = status.state === 'signedOut';
  if (status.state === 'starting' || (isSignedOut && isRunning)) {
    return <Row icon="cloud-outline" label={`Looking for your plan in ${name}…`} />;
  }
  const isEmpty = status.state === 'synced' && status.late + status.damaged === 0;
  const { label, detail } = describeSync(cloud, status);
  return (
    <>
      {!isSignedOut && (
        <Row
          icon="cloud-outline"
          label={isEmpty ? `This ${name} has no plan yet` : label}
          detail={detail}
        />
      )}
      <Way
        label={`${isSignedOut ? 'Connect' : 'Disconnect'} ${name}`}
        onPress={() => (isSignedOut ? account.connect() : account.disconnect()).then(syncNow)}
      />
    </>
  );
}
