import type { CodecRequest } from './browser/photo.worker';
import { askWorker } from './browser/workerCalls';
import type { PhotoCodec } from './codec';

const IDLE_MS = 3000;
const idle = new Map<Worker, ReturnType<typeof setTimeout>>();

function takeWorker() {
  for (const [worker, timer] of idle) {
    clearTimeout(timer);
    idle.delete(worker);
    return worker;
  }
  return new Worker(new URL('./browser/photo.worker', window.location.href));
}

// Ending a worker is what gives its memory back.
function retire(worker: Worker) {
  idle.delete(worker);
  worker.terminate();
}

async function run<Result>(request: CodecRequest) {
  const worker = takeWorker();
  try {
    const result = await askWorker<Result>(worker, request);
    idle.set(worker, setTimeout(retire, IDLE_MS, worker));
    return result;
  } catch (error) {
    retire(worker);
    throw error;
  }
}

export const photoCodec: PhotoCodec = {
  lanes: Math.min(4, navigator.hardwareConcurrency),
  convert: ({ bytes }) => run({ job: 'convert', bytes }),
  preview: (bytes) => run({ job: 'preview', bytes }),
};
