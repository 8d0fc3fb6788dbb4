import { debounce } from 'es-toolkit';
import { AppState } from 'react-native';

import { notifier } from '@/lib/device/notifier';
import { afterDrag, currentPlan, usePlanStore } from '@/lib/storage/planStore';

import { remindersOf } from './reminders';
import { useReminderFault, wantsReminders } from './reminderSetting';

const SETTLE_MS = 500;

async function setReminders() {
  if (!notifier) return null;
  await afterDrag();
  const isBlocked = wantsReminders.get() && !(await notifier.isAllowed());
  const areOn = wantsReminders.get() && !isBlocked;
  await notifier.replaceAll(areOn ? remindersOf(currentPlan(), Date.now()) : []);
  return isBlocked ? 'blocked' : null;
}

async function refresh() {
  useReminderFault.setState(await setReminders().catch(() => 'failed' as const), true);
}

/** Keeps the system's reminders in step with the plan, the clock and the permission. */
export function startReminders() {
  const refreshIfWanted = () => wantsReminders.get() && void refresh();
  const refreshSoon = debounce(refreshIfWanted, SETTLE_MS);
  // Leaving the app counts too: a timer that is still waiting then would never run.
  const appState = AppState.addEventListener('change', refreshIfWanted);
  const stops = [
    usePlanStore.subscribe((now, before) => {
      if (now.plan !== before.plan && wantsReminders.get()) refreshSoon();
    }),
    wantsReminders.subscribe(() => void refresh()),
    () => appState.remove(),
    refreshSoon.cancel,
  ];
  void refresh();
  return () => stops.forEach((stop) => stop());
}
