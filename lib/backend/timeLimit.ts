import { BackendError } from './backend';

const TIME_LIMIT_MS = 15_000;

/**
 * Runs a call until it settles, its caller aborts, or time runs out. `extend` starts the time
 * afresh, for a call that is making progress.
 */
export function withTimeLimit<Result>(
  callerSignal: AbortSignal | undefined,
  call: (signal: AbortSignal, extend: () => void) => Promise<Result>,
) {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cancel: () => void;

  return new Promise<Result>((resolve, reject) => {
    const stop = (error: BackendError) => {
      reject(error);
      controller.abort();
    };
    const extend = () => {
      clearTimeout(timer);
      timer = setTimeout(
        () => stop(new BackendError('timeout', 'The server took too long to answer.')),
        TIME_LIMIT_MS,
      );
    };
    cancel = () => stop(new BackendError('aborted', 'The call was cancelled.'));

    if (callerSignal?.aborted) return cancel();
    callerSignal?.addEventListener('abort', cancel);
    extend();
    call(controller.signal, extend).then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', cancel);
  });
}
