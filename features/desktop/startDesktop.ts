import { AppState } from 'react-native';

import { entitlement, isPro } from '@/features/pro/entitlement';
import { activePairings, revokePairing } from '@/lib/desktop/pairings';
import { resumeUploads, runRemovals, runUploads, startUploads } from '@/lib/desktop/uploadQueue';
import { onReturnToApp } from '@/lib/device/appActivity';
import { onOnlineChange } from '@/lib/device/network';
import { usePlanStore } from '@/lib/storage/planStore';

import { checkDesktops } from './checkDesktops';

const AFTER_EDIT_MS = 5000;
const WHILE_OPEN_MS = 30_000;

/** With no desktop paired, the backend hears nothing from here. */
function checkIfPaired() {
  if (activePairings().length > 0 && AppState.currentState !== 'background') void checkDesktops();
}

/** The locked screen has no Revoke, so no pairing may outlive Pro. */
function revokeUnlessPro() {
  if (!isPro()) for (const { id } of activePairings()) revokePairing(id);
}

export function startDesktop() {
  revokeUnlessPro();
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  const openTimer = setInterval(checkIfPaired, WHILE_OPEN_MS);
  // Timers stop in the background, so what waits for one goes as the person leaves.
  const leaving = AppState.addEventListener('change', runUploads);
  const stops = [
    () => leaving.remove(),
    startUploads(),
    entitlement.subscribe(revokeUnlessPro),
    onOnlineChange(checkIfPaired),
    onReturnToApp(() => {
      resumeUploads();
      checkIfPaired();
    }),
    usePlanStore.subscribe(({ plan }, before) => {
      if (plan === before.plan) return;
      runRemovals();
      clearTimeout(editTimer);
      editTimer = setTimeout(checkIfPaired, AFTER_EDIT_MS);
    }),
  ];
  checkIfPaired();
  return () => {
    clearTimeout(editTimer);
    clearInterval(openTimer);
    stops.forEach((stop) => stop());
  };
}
