import { useSyncExternalStore } from 'react';

import { onReturnToApp } from '@/lib/device/appActivity';
import { dayAt } from '@/lib/plan/days';

const GLANCE_MS = 30_000;

const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

const glance = () => watchers.forEach((watcher) => watcher());
onReturnToApp(glance);

function watchClock(watcher: () => void) {
  if (watchers.size === 0) timer = setInterval(glance, GLANCE_MS);
  watchers.add(watcher);
  return () => {
    watchers.delete(watcher);
    if (watchers.size === 0) clearInterval(timer);
  };
}

export const today = () => dayAt(Date.now());

/** Renders again when midnight, a journey or the person changes the day. */
export const useToday = () => useSyncExternalStore(watchClock, today);
