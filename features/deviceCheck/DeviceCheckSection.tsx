import { Platform } from 'react-native';

import { Row } from '@/components/Row';
import { Section } from '@/components/Section';

/** The bundler drops this branch from a release, and with it all that the branch imports. */
export function DeviceCheckSection() {
  return __DEV__ && Platform.OS !== 'web' ? (
    <Section title="Development">
      <Row
        icon="hardware-chip-outline"
        label="Check this device"
        detail="Tries pictures, storage and the cloud. Your plan is not touched"
        onPress={async () => (await import('./checkDevice')).checkDevice()}
      />
    </Section>
  ) : null;
}
