import { Redirect } from 'expo-router';

import { useActiveProfile } from '@/lib/storage/activeProfile';

export function NotFoundScreen() {
  return <Redirect href={useActiveProfile() ? '/' : '/welcome'} />;
}
