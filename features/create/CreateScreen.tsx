import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function CreateScreen() {
  return (
    <Screen isTab>
      <Header title="Create" onBack={null} />
    </Screen>
  );
}
