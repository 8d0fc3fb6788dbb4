import dayjs from 'dayjs';

import { countOf } from '@/components/wording';
import type { Cloud } from '@/lib/device/cloudTypes';

import type { SyncStatus } from './syncRunner';

export function describeTime(time: number | null) {
  if (time === null) return 'Never';
  const day = dayjs(time);
  return day.isSame(dayjs(), 'day')
    ? day.format('[Today], HH:mm')
    : day.format('D MMM YYYY, HH:mm');
}

interface Words {
  label: string;
  detail?: string;
  isWarning?: boolean;
}

const warning = (label: string, detail: string): Words => ({ label, detail, isWarning: true });

export function describeSync({ name, account }: Cloud, status: SyncStatus): Words {
  switch (status.state) {
    case 'starting':
      return { label: `Checking ${name}…` };
    case 'signedOut':
      return warning(
        `Not signed in to ${name}`,
        account
          ? 'Your plan is on this phone only. Connect to keep a private copy in your own Drive.'
          : 'Your plan is on this phone only. Sign in and turn on iCloud Drive in the phone’s settings.',
      );
    case 'offline':
      return {
        label: 'Offline',
        detail: 'Changes are kept here, and sync when you’re back online.',
      };
    case 'otherAccount':
      return warning(
        'Sync is paused',
        `This is another ${name} account, or the plan was removed from it.`,
      );
    case 'newerFormat':
      return warning('Sync is paused', 'Another phone has a newer Feed Planner. Update this one.');
    case 'failed':
      return warning('Sync didn’t finish', `${status.reason} Your changes are kept on this phone.`);
    case 'synced':
      if (status.late > 0)
        return { label: `Waiting for ${name}`, detail: 'Changes are on their way.' };
      if (status.damaged > 0) {
        return warning(
          'Some changes are missing',
          `${countOf(status.damaged, 'file')} in ${name} couldn’t be read. The rest is in sync.`,
        );
      }
      if (status.unsent > 0) {
        return {
          label: `Sending to ${name}`,
          detail: `${countOf(status.unsent, 'file')} still to go`,
        };
      }
      return {
        label: `Synced with ${name}`,
        detail:
          status.picturesDue > 0
            ? `${countOf(status.picturesDue, 'picture')} still to come`
            : undefined,
      };
  }
}
