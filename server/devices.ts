import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';

import { registrationSchema } from '@/protocol/device';

import { bearerToken, readJson } from './http/input';
import { Refusal } from './http/refusal';
import { hashOf, newToken } from './secrets';
import type { Services } from './services';

export const deviceRoutes = ({ db, limits }: Services) =>
  new Hono().post('/devices', async (context) => {
    await limits.registrations.count(limits.callerOf(context));
    const { installId } = await readJson(context, registrationSchema);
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
export const phoneOnly = ({ db, limits }: Services, limit = limits.calls) =>
  createMiddleware<{ Variables: { installId: string } }>(async (context, next) => {
    const install = await db
      .selectFrom('installs')
      .select('id')
      .where('token_hash', '=', hashOf(bearerToken(context)))
      .executeTakeFirst();
    if (!install) throw new Refusal('unauthorised', 'This call needs a known device token.');
    await limit.count(install.id);
    context.set('installId', install.id);
    await next();
  });
