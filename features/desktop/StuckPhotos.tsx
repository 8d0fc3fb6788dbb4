import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { describeError } from '@/components/dialogs';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { discardItem, releaseStuckItem, useStuckItems } from '@/lib/desktop/inbox';

import { checkDesktops } from './checkDesktops';

function tryAgain(id: string) {
  releaseStuckItem(id);
  return checkDesktops();
}

export function StuckPhotos() {
  const stuck = useStuckItems();
  if (stuck.length === 0) return null;
  return (
    <Section title="Not added">
      {stuck.map(({ item, error }) => (
        <View key={item.id}>
          <Row danger icon="alert-circle-outline" label={item.name} detail={describeError(error)} />
          <View style={styles.actions}>
            <Button compact kind="secondary" label="Try again" onPress={() => tryAgain(item.id)} />
            <Button compact kind="danger" label="Discard" onPress={() => discardItem(item.id)} />
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
