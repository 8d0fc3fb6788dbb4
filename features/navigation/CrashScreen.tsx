import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { goBack } from '@/components/Header';
import { Screen } from '@/components/Screen';

function Crash({ error, children }: { error: Error; children: ReactNode }) {
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title="This screen stopped working"
        message={`Your plan is safe. The cause was: ${error.message}`}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Crash error={error}>
      <Button label="Try again" onPress={retry} />
      <Button label="Go back" kind="secondary" onPress={goBack} />
    </Crash>
  );
}

/** For a crash in a sheet or a dialog, which are drawn above the screens and take them all down. */
export function RootCrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Crash error={error}>
      <Button label="Go back" onPress={retry} />
    </Crash>
  );
}
