import { AppState } from 'react-native';

import { onReturnToApp } from '@/lib/device/appActivity';
import { cloud } from '@/lib/device/cloud';
import { onOnlineChange } from '@/lib/device/network';
import { usePlanStore } from '@/lib/storage/planStore';

import { openSession, syncNow } from './syncRunner';

const AFTER_EDIT_MS = 5000;

export function startSync() {
  if (!cloud) return () => undefined;
  let afterEdit: ReturnType<typeof setTimeout> | undefined;

  function cancelWait() {
    clearTimeout(afterEdit);
    afterEdit = undefined;
  }
  function sync() {
    cancelWait();
    syncNow();
  }
  function syncSoon() {
    cancelWait();
    afterEdit = setTimeout(sync, AFTER_EDIT_MS);
  }

  // Timers stop in the background, and people leave the app straight after an edit.
  const leaving = AppState.addEventListener('change', (state) => {
    if (state === 'background' && afterEdit) sync();
  });
  const stops = [
    openSession(),
    onReturnToApp(sync),
    onOnlineChange(sync),
    usePlanStore.subscribe(({ plan }, previous) => {
      if (plan !== previous.plan) syncSoon();
    }),
    cloud.onArrival?.(syncSoon),
    cancelWait,
    () => leaving.remove(),
  ];
  sync();
  return () => stops.forEach((stop) => stop?.());
}
