import type { Remote } from 'comlink';
import pLimit from 'p-limit';

import type { PhotoWorker } from './browser/photo.worker';
import { connectTo } from './browser/workerCalls';
import type { PhotoCodec } from './codec';

const IDLE_MS = 3000;
// A browser decodes at full size, so several photos this large could take the tab down.
const HUGE_PIXELS = 50e6;
const oneAtATime = pLimit(1);

const startWorker = () =>
  connectTo<PhotoWorker>(new Worker(new URL('./browser/photo.worker', window.location.href)));
type Connection = ReturnType<typeof startWorker>;

const idle = new Map<Connection, ReturnType<typeof setTimeout>>();

function retire(worker: Connection) {
  idle.delete(worker);
  worker.end();
}

async function run<Result>(work: (api: Remote<PhotoWorker>) => Promise<Result>) {
  const [worker = startWorker()] = idle.keys();
  clearTimeout(idle.get(worker));
  idle.delete(worker);
  try {
    const result = await worker.call(work);
    idle.set(worker, setTimeout(retire, IDLE_MS, worker));
    return result;
  } catch (error) {
    retire(worker);
    throw error;
  }
}

export const photoCodec: PhotoCodec = {
  lanes: Math.min(4, navigator.hardwareConcurrency),
  convert({ bytes, width, height }) {
    const convert = () => run((api) => api.convert(bytes));
    return width * height > HUGE_PIXELS ? oneAtATime(convert) : convert();
  },
  preview: (bytes) => run((api) => api.preview(bytes)),
};
