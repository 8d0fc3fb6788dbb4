import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';

import { registrationSchema } from '@/protocol/device';

import { bearerToken, readJson } from './http/input';
import { Refusal } from './http/refusal';
import { hashOf, newToken } from './secrets';
import type { Services } from './services';

const MAX_RECENT_INSTALLS = 20_000;

export const deviceRoutes = ({ db, limits, quotas }: Services) =>
  new Hono().post('/devices', async (context) => {
    await limits.registrations.count(limits.callerOf(context));
    const { installId } = await readJson(context, registrationSchema);
    await quotas.checkSmallWrite();
    const token = newToken();
    const added = await db
      .insertInto('installs')
      .values({ id: installId, token_hash: hashOf(token) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw new Refusal('already_registered', 'This install id already has a token.');
    return context.json({ token }, 201);
  });

/** Lets through only a registered phone, within its rate limit, and names it. */
export function phoneOnly({ db, limits }: Services, limit = limits.calls) {
  // A token never changes hands, so a burst of calls needs to look it up only once.
  const recentInstalls = new Map<string, string>();

  async function lookUp(tokenHash: string) {
    const { id } = await db
      .selectFrom('installs')
      .select('id')
      .where('token_hash', '=', tokenHash)
      .executeTakeFirstOrThrow(
        () => new Refusal('unauthorised', 'This call needs a known device token.'),
      );
    if (recentInstalls.size >= MAX_RECENT_INSTALLS) recentInstalls.clear();
    recentInstalls.set(tokenHash, id);
    return id;
  }

  return createMiddleware<{ Variables: { installId: string } }>(async (context, next) => {
    const tokenHash = hashOf(bearerToken(context));
    const installId = recentInstalls.get(tokenHash) ?? (await lookUp(tokenHash));
    await limit.count(installId);
    context.set('installId', installId);
    await next();
  });
}
