import { delay } from 'es-toolkit';

const TURN_MS = 80;
let turnBegan = 0;

/** Await it between blocking calls. It lets the screen have a frame now and then. */
export async function giveWay() {
  if (performance.now() - turnBegan < TURN_MS) return;
  await delay(1);
  turnBegan = performance.now();
}
