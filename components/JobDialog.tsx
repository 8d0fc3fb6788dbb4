import { create } from 'zustand';

import { Button } from './Button';
import { DialogCard } from './DialogCard';
import { showError } from './dialogs';
import { withScreenAwake } from './keepAwake';
import { ProgressBar } from './ProgressBar';

interface Running {
  title: string;
  fraction: number;
  cancel: () => void;
}

const useRunning = create<Running | null>(() => null);

/**
 * Runs long work behind a progress bar with Cancel. Resolves to its result, or to undefined if it
 * was cancelled, failed (which is shown), or was a second tap on work that is already running.
 */
export async function runJob<Result>(
  title: string,
  work: (job: { signal: AbortSignal; onProgress: (fraction: number) => void }) => Promise<Result>,
) {
  if (useRunning.getState()) return undefined;
  const controller = new AbortController();
  const { signal } = controller;
  const close = () => useRunning.setState(null, true);
  function cancel() {
    controller.abort();
    close();
  }
  function onProgress(fraction: number) {
    if (useRunning.getState()?.cancel === cancel) useRunning.setState({ fraction });
  }

  useRunning.setState({ title, fraction: 0, cancel }, true);
  try {
    const result = await withScreenAwake(() => work({ signal, onProgress }));
    return signal.aborted ? undefined : result;
  } catch (error) {
    if (!signal.aborted) void showError(error);
    return undefined;
  } finally {
    if (!signal.aborted) close();
  }
}

/** Mounted once, at the root. */
export function JobDialog() {
  const job = useRunning();
  if (!job) return null;
  return (
    <DialogCard title={job.title} onDismiss={job.cancel}>
      <ProgressBar label={job.title} fraction={job.fraction} />
      <Button label="Cancel" kind="quiet" testID="job-cancel" onPress={job.cancel} />
    </DialogCard>
  );
}
