import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen, ScreenBody } from '@/components/Screen';
import { Typography } from '@/components/Typography';
import { PAGE_PADDING } from '@/constants/theme';
import { WaysBack } from '@/features/backup/WaysBack';
import { SlicedPanorama } from '@/features/create/illustrations';
import { UsageDisclosure } from '@/features/privacy/UsageDisclosure';
import { createProfile } from '@/features/profiles/profileActions';
import { ProfileForm } from '@/features/profiles/ProfileForm';

export function WelcomeScreen() {
  const { width, height } = useWindowDimensions();
  return (
    <Screen>
      <ScreenBody contentContainerStyle={styles.body}>
        <View style={styles.picture}>
          <SlicedPanorama width={Math.min(width, 430) - 2 * PAGE_PADDING} height={height / 5.5} />
        </View>
        <View style={styles.words}>
          <Typography role="heading" variant="display" color="ink" centered>
            Add your first profile
          </Typography>
          <Typography color="secondary" centered>
            See your grid before anyone else does. No account, no password and no ads.
          </Typography>
        </View>
        <ProfileForm action="Start planning" onSave={createProfile}>
          <UsageDisclosure />
        </ProfileForm>
        <WaysBack />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
  picture: { alignItems: 'center' },
  words: { gap: 4, paddingVertical: 4 },
});
