import { router } from 'expo-router';

import type { Post } from '@/lib/plan/records';
import { activeProfile, switchProfile } from '@/lib/storage/activeProfile';

/** Opens a post of any profile. Its profile comes into view with it, because Undo acts on that. */
export function showPost({ id, profileId }: Post) {
  if (profileId !== activeProfile().id) void switchProfile(profileId);
  router.navigate({ pathname: '/post', params: { id } });
}
