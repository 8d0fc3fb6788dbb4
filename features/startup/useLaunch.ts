import { useEffect, useState } from 'react';

import { deleteUnused, listStoredFiles } from '@/lib/storage/cleanUp';
import { loadPlan } from '@/lib/storage/planStore';

import { startServices } from './services';

type Launch = { state: 'loading' | 'ready' } | { state: 'failed'; error: unknown };

/** Loads the plan. Nothing else starts, and nothing is cleaned up, unless that succeeds. */
export function useLaunch() {
  const [launch, setLaunch] = useState<Launch>({ state: 'loading' });
  const { state } = launch;

  useEffect(() => {
    if (state === 'ready') return startServices();
    if (state !== 'loading') return;
    loadPlan()
      .then(listStoredFiles)
      .then(deleteUnused)
      .then(
        () => setLaunch({ state: 'ready' }),
        (error: unknown) => setLaunch({ state: 'failed', error }),
      );
  }, [state]);

  return { launch, retry: () => setLaunch({ state: 'loading' }) };
}
