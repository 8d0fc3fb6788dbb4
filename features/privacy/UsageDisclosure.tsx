import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';

import { USAGE_SUMMARY } from './usageSummary';
import { UsageSwitch } from './UsageSwitch';

/** What the first screen says about usage events. Nothing is sent before the person moves on. */
export function UsageDisclosure() {
  return (
    <View>
      <UsageSwitch testID="usage-toggle" detail={USAGE_SUMMARY} />
      <Button
        compact
        kind="quiet"
        label="About and privacy"
        onPress={() => router.push('/about')}
      />
    </View>
  );
}
