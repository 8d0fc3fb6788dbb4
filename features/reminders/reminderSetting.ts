import { z } from 'zod';
import { create } from 'zustand';

import { askToConfirm } from '@/components/dialogs';
import { notifier } from '@/lib/device/notifier';
import { openSettings } from '@/lib/device/systemSettings';
import { localRecord } from '@/lib/storage/localRecord';

/** It belongs to this phone, so that two phones don't both ring unless asked to. */
export const wantsReminders = localRecord('local:reminders', z.boolean(), false);

/** Why reminders that are wanted aren't set. */
export const useReminderFault = create<'blocked' | 'failed' | null>(() => null);

export async function turnRemindersOn() {
  if (await notifier?.askPermission()) return wantsReminders.set(true);
  const wantsSettings = await askToConfirm({
    title: 'Allow notifications',
    message: 'Reminders need notifications, which are off for Feed Planner.',
    action: 'Open settings',
  });
  if (!wantsSettings) return;
  // They start on the return from the settings, if they are allowed by then.
  await wantsReminders.set(true);
  await openSettings();
}
