import { stringify } from 'csv-stringify/sync';
import { type Context, Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';
import { timingSafeEqual } from 'hono/utils/buffer';
import { z } from 'zod';

import { valid } from '../http/input';
import { Refusal } from '../http/refusal';
import { pageHeaders } from '../http/staticFiles';
import type { Services } from '../services';
import { dailyTotals, figuresOf, funnel } from './figures';
import { reportPage } from './reportPage';

const periodSchema = z.object({ days: z.coerce.number().int().min(1).max(365).default(30) });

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
  const ownerOnly = basicAuth({
    realm: 'Usage report',
    verifyUser: (_name, password, context) =>
      limits.wrongSecrets.countFailure(limits.callerOf(context), async () => {
        if (!(await timingSafeEqual(password, reportSecret))) throw unauthorised;
        return true;
      }),
  });

  return routes
    .use(ownerOnly, pageHeaders)
    .get('/', async (context) => {
      const { days } = valid(periodSchema, context.req.query());
      return context.html(reportPage(await figuresOf(db, days)));
    })
    .get('/daily.csv', async (context) =>
      csv(context, await dailyTotals(db), { day: 'day', name: 'name', total: 'total' }),
    )
    .get('/funnel.csv', async (context) =>
      csv(context, await funnel(db), { label: 'step', value: 'installs' }),
    );
}
