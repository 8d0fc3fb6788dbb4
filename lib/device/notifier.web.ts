import type { Notifier } from './reminderTypes';

/** A closed page can't notify without a push service, so a browser offers a calendar file. */
export const notifier: Notifier | undefined = undefined;
