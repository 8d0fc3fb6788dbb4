import { onReturnToApp } from '@/lib/device/appActivity';
import { billing } from '@/lib/device/billing';

import { applyStatus } from './purchases';

/** Catches purchases that settled, or were left unfinished, while the app was away. */
export function startPro() {
  const check = () => void billing.status().then(applyStatus);
  const stops = [billing.watch(applyStatus), onReturnToApp(check)];
  check();
  return () => stops.forEach((stop) => stop());
}
