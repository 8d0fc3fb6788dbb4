// Wrong codes slow down the tries behind them, and shut none out. A code's 10 minutes leave one
// network 620 guesses and all networks together 30,000, out of 387 million codes.
import { setTimeout } from 'node:timers/promises';

import pLimit, { type LimitFunction } from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { CODE_LIFETIME_SECONDS } from '@/protocol/desktop';

import { Refusal } from './refusal';

const FREE_MISTAKES = 20;
const NETWORK_PAUSE_MS = 1000;
const SERVER_PAUSE_MS = 20;
const MAX_WAITING = 30;

/** Settles with the attempt, though a failure holds up the line for its pause. */
const inLine = <Result>(
  line: LimitFunction,
  attempt: () => Promise<Result>,
  pause: () => Promise<unknown>,
  onLeave?: () => void,
) =>
  new Promise<Result>((resolve) => {
    void line(() => {
      const result = attempt();
      resolve(result);
      return result.catch(pause);
    }).then(onLeave);
  });

export function createGuessPace() {
  const mistakes = new RateLimiterMemory({
    points: FREE_MISTAKES,
    duration: CODE_LIFETIME_SECONDS,
  });
  const networks = new Map<string, { line: LimitFunction; waiting: number }>();
  const serverLine = pLimit(1);

  return <Result>(caller: string, attempt: () => Promise<Result>) => {
    const network = networks.get(caller) ?? { line: pLimit(1), waiting: 0 };
    if (network.waiting >= MAX_WAITING) {
      const message = 'Too many codes are being tried from this network. Try again in a moment.';
      throw new Refusal('rate_limited', message, { 'Retry-After': '1' });
    }
    networks.set(caller, network);
    network.waiting++;
    // A network has one place at a time in the server's line, so it can't crowd out another.
    return inLine(
      network.line,
      () => inLine(serverLine, attempt, () => setTimeout(SERVER_PAUSE_MS)),
      () => mistakes.consume(caller).catch(() => setTimeout(NETWORK_PAUSE_MS)),
      () => --network.waiting === 0 && networks.delete(caller),
    );
  };
}
