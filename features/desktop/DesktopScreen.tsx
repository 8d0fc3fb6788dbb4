import { useEffect } from 'react';
import { AppState } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FieldError } from '@/components/Field';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { BuyProButton } from '@/features/pro/BuyProButton';
import { useIsPro } from '@/features/pro/entitlement';
import { restorePro, useIsStoreBusy } from '@/features/pro/purchases';
import { hasBackend } from '@/lib/backend/connection';
import { pairings } from '@/lib/desktop/pairings';

import { checkDesktops, useCheckProblem } from './checkDesktops';
import { PairedDesktop } from './PairedDesktop';
import { PairingCodeCard } from './PairingCodeCard';
import { StuckPhotos } from './StuckPhotos';
import { useIsOnline } from './useIsOnline';

const WATCH_MS = 3000;

function Dashboard() {
  const paired = pairings.useValue();
  const problem = useCheckProblem();
  const isOnline = useIsOnline();

  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') void checkDesktops();
    }, WATCH_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <ScreenBody>
      {isOnline && paired.length > 0 && <FieldError message={problem ?? undefined} />}
      <StuckPhotos />
      {paired.map((pairing) => (
        <PairedDesktop key={pairing.id} pairing={pairing} />
      ))}
      <Section title="Pair a desktop">
        <PairingCodeCard />
      </Section>
      <Typography variant="note" color="secondary">
        The dashboard is in beta. Our server holds the handle, order and pictures of the profiles
        that you share, and never a caption. Nothing is shared until you choose.
      </Typography>
    </ScreenBody>
  );
}

const Locked = () => (
  <EmptyState
    icon="lock-closed-outline"
    title="Locked without Pro"
    message="In beta: see your grid on a big screen, and add photos straight from your computer."
  >
    <BuyProButton />
    <Button
      kind="quiet"
      label="Restore purchase"
      disabled={useIsStoreBusy()}
      onPress={restorePro}
    />
  </EmptyState>
);

const NoServer = () => (
  <EmptyState
    icon="cloud-offline-outline"
    title="Not in this build"
    message="The dashboard needs a server, and this build of Feed Planner has none. Everything else works without one."
  />
);

export function DesktopScreen() {
  const Unlocked = hasBackend ? Dashboard : NoServer;
  return (
    <Screen background="surface">
      <Header title="Desktop dashboard" />
      {useIsPro() ? <Unlocked /> : <Locked />}
    </Screen>
  );
}
