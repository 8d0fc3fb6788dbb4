import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { goBack } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title="This screen stopped working"
        message={`Your plan is safe. The cause was: ${error.message}`}
      >
        <Button label="Try again" onPress={retry} />
        <Button label="Go back" kind="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
