import { useEffect, useState } from 'react';

import { loadPlan } from '@/lib/storage/planStore';
import { useStorageHealth } from '@/lib/storage/recordStore';
import { startUpkeep } from '@/lib/storage/upkeep';

import { startServices } from './services';

type Launch = { state: 'loading' | 'ready' } | { state: 'failed'; error: unknown };

/** Loads the plan. Nothing else starts, and nothing is cleaned up, unless that succeeds. */
export function useLaunch() {
  const [launch, setLaunch] = useState<Launch>({ state: 'loading' });
  const { state } = launch;
  const isTakenOver = useStorageHealth((health) => health.isTakenOver);

  useEffect(() => {
    if (state !== 'loading') return;
    loadPlan()
      .then(() => void startUpkeep())
      .then(
        () => setLaunch({ state: 'ready' }),
        (error: unknown) => setLaunch({ state: 'failed', error }),
      );
  }, [state]);

  useEffect(() => {
    if (state === 'ready' && !isTakenOver) return startServices();
  }, [state, isTakenOver]);

  return { launch, isTakenOver, retry: () => setLaunch({ state: 'loading' }) };
}
