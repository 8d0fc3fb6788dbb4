// Workers for the slow steps on pixels. They start when needed, and end soon after.
import { type Remote, transfer } from 'comlink';
import { range } from 'es-toolkit';
import pLimit from 'p-limit';

import type { Rect, Size } from '@/lib/canvas/geometry';

import type { PhotoWorker } from './photo.worker';
import type { Cutting } from './resampleBitmap';
import { connectTo } from './workerCalls';

const IDLE_MS = 3000;
export const WORKER_COUNT = Math.min(4, navigator.hardwareConcurrency);
const inTurn = pLimit(WORKER_COUNT);

const startWorker = () =>
  connectTo<PhotoWorker>(new Worker(new URL('./photo.worker', self.location.href)));
type Connection = ReturnType<typeof startWorker>;

const idle = new Map<Connection, ReturnType<typeof setTimeout>>();

function retire(worker: Connection) {
  idle.delete(worker);
  worker.end();
}

let holds = 0;

function rest(worker: Connection) {
  idle.set(
    worker,
    setTimeout(() => (holds > 0 ? rest(worker) : retire(worker)), IDLE_MS),
  );
}

export const inPhotoWorker = <Result>(work: (api: Remote<PhotoWorker>) => Promise<Result>) =>
  inTurn(async () => {
    const [worker = startWorker()] = idle.keys();
    clearTimeout(idle.get(worker));
    idle.delete(worker);
    try {
      const result = await worker.call(work);
      rest(worker);
      return result;
    } catch (error) {
      retire(worker);
      throw error;
    }
  });

/** Has workers load meanwhile. A failure is reported by the work that needs them. */
export function warmUpWorkers(count: number) {
  const warmUp = () => inPhotoWorker((worker) => worker.warmUp());
  void Promise.allSettled(range(Math.min(count, WORKER_COUNT)).map(warmUp));
}

/** Keeps every worker ready until what it returns is called. */
export function holdWorkers() {
  if (holds++ === 0) warmUpWorkers(WORKER_COUNT);
  return () => void holds--;
}

/** The RGBA pixels of a region of a photo that is drawn at a size. It uses up the cutting. */
export const resampleInWorker = (cutting: Cutting, drawn: Size, region: Rect) =>
  inPhotoWorker((worker) => worker.resample(transfer(cutting, [cutting.bitmap]), drawn, region));
