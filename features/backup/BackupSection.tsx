import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useActiveProfile } from '@/lib/storage/activeProfile';
import { usePlan } from '@/lib/storage/planStore';

import { restoreFromFile } from './restoreFromFile';
import { saveBackup } from './saveBackup';

export function BackupSection() {
  const profile = useActiveProfile();
  const hasSeveral = usePlan((plan) => plan.profile.size > 1);
  return (
    <Section title="Backups">
      <Row
        testID="backup-save"
        icon="archive-outline"
        label="Save a backup"
        detail="Your whole plan and its pictures, in one file"
        onPress={() => saveBackup()}
      />
      {hasSeveral && profile && (
        <Row
          testID="backup-profile"
          icon="person-outline"
          label={`Save only @${profile.handle}`}
          onPress={() => saveBackup(profile)}
        />
      )}
      <Row
        testID="backup-restore"
        icon="folder-open-outline"
        label="Restore a backup"
        detail="Adds to your plan, and deletes nothing"
        onPress={restoreFromFile}
      />
    </Section>
  );
}
