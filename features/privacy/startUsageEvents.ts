import { ask } from '@/components/dialogs';
import { hasBackend } from '@/lib/backend/connection';
import { reportUsage } from '@/lib/backend/usageEvents';
import { usageSetting } from '@/lib/backend/usageSetting';
import { onReturnToApp } from '@/lib/device/appActivity';
import { profilesOf } from '@/lib/plan/queries';
import { currentPlan, usePlanStore } from '@/lib/storage/planStore';

import { USAGE_SUMMARY } from './usageSummary';

const reportOpen = () => reportUsage('app_open');

/** A plan arriving from the cloud sweeps the first screen away, perhaps before it was read. */
async function askBeforeSending() {
  void usageSetting.set(false);
  const isAllowed = await ask({
    title: 'Send usage events?',
    message: USAGE_SUMMARY,
    choices: [
      { label: 'Send', value: true, kind: 'secondary' },
      { label: 'Don’t send', value: false, kind: 'secondary' },
    ],
  });
  if (!isAllowed) return;
  void usageSetting.set(true);
  reportOpen();
}

let wasFirstScreenRead = false;

/** For a control under the usage switch that brings an older plan, as Restore does. */
export function noteFirstScreenRead() {
  wasFirstScreenRead = true;
}

function reportOpenAfterFirstScreen() {
  wasFirstScreenRead = false;
  const launchedAt = Date.now();
  const stop = usePlanStore.subscribe(({ plan }) => {
    const [profile] = profilesOf(plan);
    if (!profile) return;
    stop();
    if (wasFirstScreenRead || profile.createdAt >= launchedAt) reportOpen();
    else if (hasBackend && usageSetting.get()) void askBeforeSending();
  });
  return stop;
}

export function startUsageEvents() {
  const stops = [onReturnToApp(reportOpen)];
  if (currentPlan().profile.size > 0) reportOpen();
  else stops.push(reportOpenAfterFirstScreen());
  return () => stops.forEach((stop) => stop());
}
