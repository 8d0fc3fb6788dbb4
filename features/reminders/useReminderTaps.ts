import { useEffect } from 'react';
import { z } from 'zod';

import { notify } from '@/components/Toast';
import { showPost } from '@/features/navigation/showPost';
import { notifier } from '@/lib/device/notifier';
import type { TappedReminder } from '@/lib/device/reminderTypes';
import { localRecord } from '@/lib/storage/localRecord';
import { currentPlan } from '@/lib/storage/planStore';

import { postDueFor } from './reminders';

/** Android tells of a tap again whenever it restarts the app from its list of recent ones. */
const lastTapped = localRecord('local:reminder-tapped', z.string(), '');

function open(tapped: TappedReminder) {
  const name = `${tapped.postId} ${tapped.at}`;
  if (name === lastTapped.get()) return;
  void lastTapped.set(name);
  const post = postDueFor(tapped, currentPlan(), Date.now());
  if (post) showPost(post);
  else notify('That post is no longer in your plan');
}

/** Opens the post of a reminder that is tapped. Call it where the navigator is mounted. */
export const useReminderTaps = () => useEffect(() => notifier?.onTap(open), []);
