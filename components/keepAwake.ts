import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let jobCount = 0;

/**
 * Keeps the screen on until the work settles, since a phone that locks suspends the app. The system
 * may refuse, as on a low battery, and the work goes on regardless.
 */
export async function withScreenAwake<Result>(work: () => Promise<Result>) {
  const tag = `job-${++jobCount}`;
  const awake = activateKeepAwakeAsync(tag);
  void Promise.allSettled([awake]);
  try {
    return await work();
  } finally {
    void Promise.allSettled([awake.then(() => deactivateKeepAwake(tag))]);
  }
}
