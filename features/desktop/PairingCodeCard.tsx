import dayjs from 'dayjs';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { describeError } from '@/components/dialogs';
import { FieldError } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { themed } from '@/components/theme';
import { notify } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/theme';
import { ensurePairingCode, pairingCode } from '@/lib/desktop/pairingCode';
import { backendAddress } from '@/lib/device/backendAddress';
import { copyText } from '@/lib/device/clipboard';

import { useIsOnline } from './useIsOnline';

const PAGE_ADDRESS = `${backendAddress}/desktop`;

function Copyable({ name, text, children }: { name: string; text: string; children: ReactNode }) {
  async function copy() {
    await copyText(text);
    notify(`Copied the ${name}`);
  }
  return (
    <View style={useStyles().field}>
      {children}
      <IconButton icon="copy-outline" color="accent" label={`Copy the ${name}`} onPress={copy} />
    </View>
  );
}

function LiveCode({ code, expiresAt }: { code: string; expiresAt: number }) {
  const styles = useStyles();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  if (now >= expiresAt) {
    return (
      <>
        <Typography color="secondary">The code has expired.</Typography>
        <Button label="Get a new code" onPress={ensurePairingCode} />
      </>
    );
  }
  const left = dayjs(expiresAt).diff(now, 'second');
  return (
    <>
      <Typography color="secondary">On your computer, open</Typography>
      <Copyable name="address" text={PAGE_ADDRESS}>
        <Typography style={styles.value}>{PAGE_ADDRESS}</Typography>
      </Copyable>
      <Typography color="secondary">and enter this code.</Typography>
      <Copyable name="code" text={code}>
        <Typography
          testID="pairing-code"
          accessibilityHint={[...code].join(', ')}
          variant="display"
          color="ink"
          maxFontSizeMultiplier={1.2}
          style={[styles.value, styles.code]}
        >
          {code}
        </Typography>
      </Copyable>
      <Typography variant="note" color="secondary" style={styles.countdown}>
        It works once, and expires in {Math.floor(left / 60)}:{String(left % 60).padStart(2, '0')}.
      </Typography>
    </>
  );
}

function CodeRequest() {
  const current = pairingCode.useValue();
  const [request, setRequest] = useState<{ isOpen?: boolean; problem?: string }>({ isOpen: true });

  useEffect(() => {
    if (!request.isOpen) return;
    ensurePairingCode().then(
      () => setRequest({}),
      (error: unknown) => setRequest({ problem: describeError(error) }),
    );
  }, [request]);

  if (request.isOpen) return <ActivityIndicator aria-label="Getting a code" />;
  if (current) return <LiveCode key={current.code} {...current} />;
  return (
    <>
      <FieldError message={request.problem} />
      <Button
        kind="secondary"
        label={request.problem ? 'Try again' : 'Pair another desktop'}
        onPress={() => setRequest({ isOpen: true })}
      />
    </>
  );
}

export function PairingCodeCard() {
  if (useIsOnline()) return <CodeRequest />;
  return (
    <Typography color="secondary">You’re offline. A code appears once you connect.</Typography>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: CONTROL_HEIGHT,
      paddingLeft: 16,
      paddingRight: 4,
      borderRadius: RADIUS,
      backgroundColor: colors.field,
    },
    value: { flex: 1, minWidth: 0, paddingVertical: 12 },
    code: { fontSize: 30, lineHeight: 38, letterSpacing: 6 },
    countdown: { fontVariant: ['tabular-nums'] },
  }),
);
