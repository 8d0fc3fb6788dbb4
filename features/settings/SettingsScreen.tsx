import { StyleSheet } from 'react-native';

import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { LinkRow } from '@/components/LinkRow';
import { Screen, ScreenBody } from '@/components/Screen';
import { Section } from '@/components/Section';
import { countOf } from '@/components/wording';
import { BackupSection } from '@/features/backup/BackupSection';
import { DeviceCheckSection } from '@/features/deviceCheck/DeviceCheckSection';
import { UsageSwitch } from '@/features/privacy/UsageSwitch';
import { useIsPro } from '@/features/pro/entitlement';
import { ProSection } from '@/features/pro/ProSection';
import { SyncSection } from '@/features/sync/SyncSection';
import { usePlan } from '@/lib/storage/planStore';

export function SettingsScreen() {
  const isPro = useIsPro();
  const keptCount = usePlan((plan) => plan.kept.size);
  return (
    <Screen isTab background="surface">
      <Header title="Settings" onBack={null} />
      <ScreenBody contentContainerStyle={styles.body}>
        <ProSection />
        <Section title="Desktop">
          <LinkRow
            href="/desktop-dashboard"
            testID="desktop-dashboard"
            icon="desktop-outline"
            label="Desktop dashboard"
            detail={isPro ? 'Beta' : 'Beta, with Pro'}
          >
            {!isPro && <Icon name="lock-closed-outline" size={18} color="secondary" />}
          </LinkRow>
        </Section>
        <SyncSection />
        <BackupSection />
        <Section title="On this device">
          <LinkRow
            href="/recently-deleted"
            testID="recently-deleted"
            icon="trash-outline"
            label="Recently deleted"
            detail={keptCount > 0 ? countOf(keptCount, 'item') : undefined}
          />
          <LinkRow
            href="/storage"
            testID="storage"
            icon="pie-chart-outline"
            label="Storage"
            detail="See what takes up space, and free some"
          />
        </Section>
        <Section title="Privacy">
          <UsageSwitch
            testID="usage-toggle"
            icon="pulse-outline"
            detail="Never photos, captions or handles"
          />
          <LinkRow
            href="/usage-events"
            icon="list-outline"
            label="Usage events"
            detail="See or delete what was sent"
          />
          <LinkRow href="/about" icon="shield-checkmark-outline" label="About and privacy" />
        </Section>
        <DeviceCheckSection />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: 8, paddingTop: 8 } });
