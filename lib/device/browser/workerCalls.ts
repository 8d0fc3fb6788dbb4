// One request and one reply at a time, between a page and a worker.
type Reply<Result> = { result: Result } | { failure: string };

export const askWorker = <Result>(worker: Worker, request: unknown) =>
  new Promise<Result>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Reply<Result>>) =>
      'result' in data ? resolve(data.result) : reject(new Error(data.failure));
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new WorkerLoadError());
    };
    worker.postMessage(request);
  });

export class WorkerLoadError extends Error {
  constructor() {
    super('Part of the app didn’t load. Check the connection and try again.');
  }
}

export function answerRequests<Request>(answer: (request: Request) => Promise<unknown>) {
  self.onmessage = ({ data }: MessageEvent<Request>) =>
    answer(data).then(
      (result) =>
        self.postMessage({ result }, { transfer: result instanceof ImageBitmap ? [result] : [] }),
      (error: unknown) => self.postMessage({ failure: String(error) }),
    );
}
