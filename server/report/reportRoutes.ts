import { stringify } from 'csv-stringify/sync';
import { type Context, Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import { auth } from 'hono/utils/basic-auth';
import { timingSafeEqual } from 'hono/utils/buffer';
import { z } from 'zod';

import { EVENT_RETENTION_DAYS } from '@/protocol/events';

import { valid } from '../http/input';
import { Refusal } from '../http/refusal';
import { pageHeaders } from '../http/staticFiles';
import type { Services } from '../services';
import { dailyTotals, figuresOf, funnel } from './figures';
import { reportPage } from './reportPage';

const periodSchema = z.object({ days: z.coerce.number().int().min(1).max(365).optional() });
const daysIn = (context: Context) => valid(periodSchema, context.req.query()).days;

const csv = (context: Context, rows: object[], columns: Record<string, string>) =>
  context.body(stringify(rows, { header: true, columns }), 200, {
    'Content-Type': 'text/csv; charset=utf-8',
    'Content-Disposition': 'attachment',
  });

/** For the owner. It is read from totals, so it can't show an install's id. */
export function reportRoutes({ db, limits, settings: { reportSecret } }: Services) {
  const routes = new Hono().basePath('/report');
  if (!reportSecret) return routes.all('*', (context) => context.notFound());

  const unauthorised = new Refusal('unauthorised', 'The password is REPORT_SECRET.', {
    'WWW-Authenticate': 'Basic realm="Usage report"',
  });
  const ownerOnly = createMiddleware(async (context, next) => {
    const password = auth(context.req.raw)?.password;
    if (password === undefined) throw unauthorised;
    await limits.wrongSecrets.countFailure(limits.callerOf(context), async () => {
      if (!(await timingSafeEqual(password, reportSecret))) throw unauthorised;
    });
    await next();
  });

  return routes
    .use(ownerOnly, pageHeaders)
    .get('/', async (context) =>
      context.html(reportPage(await figuresOf(db, daysIn(context) ?? 30))),
    )
    .get('/daily.csv', async (context) =>
      csv(context, await dailyTotals(db), { day: 'day', name: 'name', total: 'total' }),
    )
    .get('/funnel.csv', async (context) =>
      csv(context, await funnel(db, daysIn(context) ?? EVENT_RETENTION_DAYS), {
        label: 'step',
        value: 'installs',
      }),
    );
}
