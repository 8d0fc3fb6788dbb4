import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function SettingsScreen() {
  return (
    <Screen isTab>
      <Header title="Settings" onBack={null} />
    </Screen>
  );
}
