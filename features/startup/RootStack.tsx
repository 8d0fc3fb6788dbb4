import { Stack } from 'expo-router';

import { Layer } from '@/components/Layer';
import { usePalette } from '@/components/theme';
import { useReminderTaps } from '@/features/reminders/useReminderTaps';
import { usePlan } from '@/lib/storage/planStore';

const PLAN_ROUTES = [
  '(tabs)',
  'post',
  'rhythm',
  'coming-up',
  'slicer',
  'grid-post',
  'frame',
  'crop',
  'carousel',
  'seamless',
  'reel-cover',
  'banner',
  'text-post',
  'screenshots',
  'photo-access',
  'usage-events',
  'desktop-dashboard',
];

/** Until there is a profile, every link leads to the welcome screen. */
export function RootStack() {
  const hasProfile = usePlan((plan) => plan.profile.size > 0);
  const contentStyle = { backgroundColor: usePalette().page };
  useReminderTaps();
  return (
    <Layer level="screens">
      <Stack screenOptions={{ headerShown: false, contentStyle }}>
        <Stack.Protected guard={hasProfile}>
          {PLAN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </Layer>
  );
}
