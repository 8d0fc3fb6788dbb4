import { useEffect } from 'react';

import { notify } from '@/components/Toast';
import { askToKeepStorage, keepOfflineCopy } from '@/lib/device/offlineCopy';
import { usePlan } from '@/lib/storage/planStore';

const announceVersion = () => notify('A new version is ready. It opens next time.');

/**
 * Once the first screen shows, asks a browser to keep the app and the plan. The app works as before
 * if it refuses, and the next launch asks again.
 */
export function useOfflineCopy(hasLaunched: boolean) {
  // Firefox puts the question to the person, so it waits until there is something to keep.
  const hasProfile = usePlan((plan) => plan.profile.size > 0);

  useEffect(() => {
    if (hasLaunched) void Promise.allSettled([keepOfflineCopy(announceVersion)]);
  }, [hasLaunched]);

  useEffect(() => {
    if (hasProfile) void Promise.allSettled([askToKeepStorage()]);
  }, [hasProfile]);
}
