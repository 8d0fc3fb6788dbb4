import { Row } from '@/components/Row';
import { Section } from '@/components/Section';

export function SyncSection() {
  return (
    <Section title="Cloud sync">
      <Row
        icon="cloud-offline-outline"
        label="Not syncing"
        detail="Your plan is stored here only."
      />
    </Section>
  );
}
