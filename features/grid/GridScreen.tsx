import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';

export function GridScreen() {
  return (
    <Screen isTab>
      <Header title="Grid" onBack={null}>
        <IconButton icon="add" label="Add photos" testID="add-photos" onPress={() => undefined} />
      </Header>
    </Screen>
  );
}
