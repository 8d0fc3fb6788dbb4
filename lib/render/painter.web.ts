// In a browser Skia lives in a worker, which starts on first use. The page never waits for it.
import { proxy, wrap, type Remote } from 'comlink';

import type { PainterWorker } from './browser/painter.worker';
import type { painter as phonePainter } from './painter';

let started: Promise<{ remote: Remote<PainterWorker> }> | undefined;

async function start() {
  const worker = new Worker(new URL('./browser/painter.worker', window.location.href));
  const remote = wrap<PainterWorker>(worker);
  try {
    await new Promise((resolve, reject) => {
      worker.onerror = reject;
      remote.loadSkia().then(resolve, reject);
    });
  } catch (cause) {
    worker.terminate();
    started = undefined;
    throw new Error('The drawing tools didn’t load. Check your connection and try again.', {
      cause,
    });
  }
  return { remote };
}

export const painterWorker = () => (started ??= start());

export const painter: typeof phonePainter = {
  async paintSpread(spread, output, listener) {
    const { remote } = await painterWorker();
    await remote.paintSpread(spread, output, proxy(listener));
  },
  paintTile: async (view, size) => (await painterWorker()).remote.paintTile(view, size),
  pickPixels: async (file) => (await painterWorker()).remote.pickPixels(file),
  forgetTiles: () => void Promise.allSettled([started?.then(({ remote }) => remote.forgetTiles())]),
  letGoOf: (address) => URL.revokeObjectURL(address),
  measureBlock: async (mark) => (await painterWorker()).remote.measureBlock(mark),
  keepDecoded: (original) =>
    void Promise.allSettled([painterWorker().then(({ remote }) => remote.keepDecoded(original))]),
  // A failure is reported by whatever needs the painter next.
  warmUp: () => void Promise.allSettled([painterWorker()]),
};
