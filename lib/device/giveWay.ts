import { delay } from 'es-toolkit';

const TURN_MS = 80;
let turnBegan = 0;

/** Await it between blocking calls. It lets the screen have a frame now and then. */
export async function giveWay() {
  if (performance.now() - turnBegan < TURN_MS) return;
  await delay(1);
  turnBegan = performance.now();
}

/** Safari doesn't say when it is idle. */
const GUESSED_IDLE_MS = 50;

/** Resolves once a frame has time to spare. */
export const idleMoment = () =>
  'requestIdleCallback' in globalThis
    ? new Promise((resolve) => requestIdleCallback(resolve))
    : delay(GUESSED_IDLE_MS);
