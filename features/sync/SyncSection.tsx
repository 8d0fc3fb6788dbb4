import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/dialogs';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { cloud } from '@/lib/device/cloud';
import type { Cloud } from '@/lib/device/cloudTypes';

import { describeSync, describeTime } from './describeSync';
import {
  lastReceivedAt,
  lastSentAt,
  lastSyncAt,
  syncNow,
  syncWithThisAccount,
  useSync,
} from './syncRunner';

export function SyncSection() {
  return (
    <Section title="Cloud sync">
      {cloud ? (
        <CloudRows cloud={cloud} />
      ) : (
        <Row
          icon="cloud-offline-outline"
          label="No cloud sync in a browser"
          detail="Your plan stays in this browser. On a phone it syncs through your own iCloud or Google Drive."
        />
      )}
    </Section>
  );
}

async function confirmAccount() {
  const isAgreed = await askToConfirm({
    title: 'Sync with this account?',
    message: 'Your plan and its photos are copied to it, and merged with any plan already there.',
    action: 'Sync',
  });
  if (isAgreed) syncWithThisAccount();
}

function CloudRows({ cloud }: { cloud: Cloud }) {
  const { status, isRunning } = useSync();
  const lastSync = lastSyncAt.useValue();
  const lastSent = lastSentAt.useValue();
  const lastReceived = lastReceivedAt.useValue();
  const { label, detail, isWarning } = describeSync(cloud, status);
  const { name, account } = cloud;
  const isSignedOut = status.state === 'signedOut';
  return (
    <>
      <Row
        icon={isWarning ? 'warning-outline' : 'cloud-outline'}
        danger={isWarning}
        label={label}
        detail={detail}
      />
      {status.state === 'otherAccount' && (
        <Button kind="secondary" label="Sync with this account" onPress={confirmAccount} />
      )}
      {account && isSignedOut && (
        <Button
          kind="secondary"
          label={`Connect ${name}`}
          onPress={() => account.connect().then(syncNow)}
        />
      )}
      <Row icon="time-outline" label="Last sync" detail={describeTime(lastSync)}>
        {isRunning ? (
          <Typography variant="label" color="secondary">
            Syncing…
          </Typography>
        ) : (
          !isSignedOut && (
            <Tappable onPress={syncNow} style={styles.action}>
              <Typography variant="label" color="accent">
                Sync now
              </Typography>
            </Tappable>
          )
        )}
      </Row>
      {!isSignedOut && (
        <>
          <Row
            testID="last-sent"
            icon="arrow-up-outline"
            label="Last sent"
            detail={describeTime(lastSent)}
          />
          <Row
            testID="last-received"
            icon="arrow-down-outline"
            label="Last received"
            detail={describeTime(lastReceived)}
          />
        </>
      )}
      {account && !isSignedOut && (
        <Row
          icon="log-out-outline"
          label={`Disconnect ${name}`}
          onPress={() => account.disconnect().then(syncNow)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { justifyContent: 'center' } });
