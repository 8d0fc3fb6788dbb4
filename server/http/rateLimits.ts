import { createHmac, randomBytes } from 'node:crypto';
import { isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { createGuessPace } from './guessPace';
import { Refusal } from './refusal';

function limit(what: string, points: number, minutes: number) {
  const limiter = new RateLimiterMemory({ points, duration: minutes * 60 });
  const refuse = ({ msBeforeNext }: RateLimiterRes) => {
    const seconds = Math.ceil(msBeforeNext / 1000);
    throw new Refusal(
      'rate_limited',
      `Too many ${what}: the limit is ${points} in ${minutes} min. ` +
        `Try again in ${Math.ceil(seconds / 60)} min.`,
      { 'Retry-After': String(seconds) },
    );
  };
  const count = (key: string) => limiter.consume(key).catch(refuse);

  return {
    count,
    /** Counts only failures, but counts first, so that a burst of guesses can't outrun it. */
    async countFailure<Result>(key: string, attempt: () => Promise<Result>) {
      await count(key);
      const result = await attempt();
      await limiter.reward(key);
      return result;
    },
  };
}

/** One home has a whole IPv6 /64 to pick addresses from. */
const networkOf = (address: string) =>
  isIPv6(address) && !address.includes('.') ? expandIPv6(address).slice(0, 19) : address;

/** Limits by address are roomy, because a mobile network puts many phones behind one. */
export function createRateLimits(trustedProxies: number) {
  const salt = randomBytes(32);

  return {
    registrations: limit('new installs from this network', 1000, 10),
    events: limit('events', 600, 1),
    calls: limit('requests', 6000, 1),
    paceGuess: createGuessPace(),
    wrongSecrets: limit('wrong passwords', 20, 10),

    /** Stands for the caller's address, which is kept nowhere, not even in memory. */
    callerOf(context: Context) {
      const forwarded = context.req.header('X-Forwarded-For')?.split(',') ?? [];
      const hops = [...forwarded, getConnInfo(context).remote.address];
      // Each proxy appends whom it heard from. Whatever is further left is the caller's own claim.
      const address = hops[Math.max(0, hops.length - 1 - trustedProxies)]?.trim() ?? '';
      return createHmac('sha256', salt).update(networkOf(address)).digest('base64');
    },
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
