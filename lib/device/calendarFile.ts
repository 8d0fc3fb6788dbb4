import type { Reminder } from './reminderTypes';

/** Only a browser has it. A phone has `notifier`. */
export const saveCalendarFile: ((reminders: readonly Reminder[]) => Promise<void>) | undefined =
  undefined;
