import { type Remote, wrap } from 'comlink';

export class WorkerLoadError extends Error {
  constructor() {
    super('Part of the app didn’t load. Check the connection and try again.');
  }
}

/** For one call at a time. Comlink alone would wait for ever on a worker that fails to load. */
export function connectTo<Api>(worker: Worker) {
  const remote = wrap<Api>(worker);
  return {
    call: <Result>(work: (api: Remote<Api>) => Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        worker.onerror = (event) => {
          event.preventDefault();
          reject(new WorkerLoadError());
        };
        work(remote).then(resolve, reject);
      }),
    /** Ending a worker is what gives its memory back. */
    end: () => worker.terminate(),
  };
}
