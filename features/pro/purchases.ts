import { create } from 'zustand';

import { tell } from '@/components/dialogs';
import { notify } from '@/components/Toast';
import { reportUsage } from '@/lib/backend/usageEvents';
import { withSystemScreen } from '@/lib/device/appActivity';
import { billing } from '@/lib/device/billing';
import type { BillingStatus } from '@/lib/device/billingTypes';

import { entitlement } from './entitlement';

/** Apple reports no refusal of a pending request, which lapses after a day. */
const PENDING_LAPSES_MS = 24 * 60 * 60 * 1000;

export const useIsStoreBusy = create(() => false);

/** Nothing here takes Pro away: a store that is offline or on another account knows no better. */
export function applyStatus(status: BillingStatus) {
  const current = entitlement.get();
  if (current.pro) return;
  const now = Date.now();
  if (status.state === 'owned') {
    const { transactionId, purchasedAt } = status;
    void entitlement.set({ pro: true, transactionId, purchasedAt });
    if (current.isRequested && !status.wasOwned) reportUsage('pro_purchased');
  } else if (status.state === 'pending') {
    void entitlement.set({ ...current, pendingSince: now });
  } else if (status.state === 'none' && now - (current.pendingSince ?? now) > PENDING_LAPSES_MS) {
    void entitlement.set({ pro: false });
  }
}

async function askStore(request: () => Promise<BillingStatus>) {
  useIsStoreBusy.setState(true);
  const status = await withSystemScreen(request).finally(() => useIsStoreBusy.setState(false));
  applyStatus(status);
  return status;
}

function setRequested(isRequested: boolean) {
  const current = entitlement.get();
  // A pending purchase stays this phone's, whatever becomes of later attempts.
  if (!current.pro && !current.pendingSince) void entitlement.set({ ...current, isRequested });
}

export async function buyPro() {
  if (useIsStoreBusy.getState()) return;
  // Stored first, so that a purchase which outlives the app still counts as one.
  setRequested(true);
  const status = await askStore(billing.buyPro);
  if (status.state === 'cancelled' || status.state === 'failed') setRequested(false);
  if (status.state === 'failed') await tell('Pro wasn’t bought', status.reason);
}

export async function restorePro() {
  if (useIsStoreBusy.getState()) return;
  setRequested(false);
  const status = await askStore(billing.restore);
  if (status.state === 'owned') notify('Purchase restored');
  if (status.state === 'failed') await tell('Nothing was restored', status.reason);
  if (status.state === 'none') {
    await tell('No purchase found', 'Sign in to the store account that bought Pro, and try again.');
  }
}
