import { Screen, ScreenBody } from '@/components/Screen';
import { Typography } from '@/components/Typography';

import { createProfile } from './profileActions';
import { ProfileForm } from './ProfileForm';

export function WelcomeScreen() {
  return (
    <Screen>
      <ScreenBody>
        <Typography role="heading" variant="display" color="ink">
          Add your first profile
        </Typography>
        <ProfileForm action="Start planning" onSave={createProfile} />
      </ScreenBody>
    </Screen>
  );
}
