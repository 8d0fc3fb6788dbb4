import { Hono } from 'hono';

import { wipeDeleted } from './database/wipeDeleted';
import { desktopRoutes } from './desktop/desktopRoutes';
import { phoneRoutes } from './desktop/phoneRoutes';
import { deviceRoutes } from './devices';
import { eventRoutes } from './events/eventRoutes';
import { answerError, Refusal } from './http/refusal';
import { wantsPage } from './http/refusalPage';
import { pageHeaders, staticFiles } from './http/staticFiles';
import { reportRoutes } from './report/reportRoutes';
import type { Services } from './services';

export const createApp = (services: Services, builtDir: string) =>
  new Hono({ strict: false })
    .use((context, next) => {
      context.header('Cache-Control', 'no-store');
      context.header('X-Content-Type-Options', 'nosniff');
      return wantsPage(context) ? pageHeaders(context, next) : next();
    })
    .use(async (context, next) => {
      await next();
      if (context.req.method === 'DELETE' && context.res.ok) await wipeDeleted(services);
    })
    .get('/health', async (context) => {
      await services.db.selectFrom('locks').select('name').execute();
      return context.json({ ok: true });
    })
    .route('/', deviceRoutes(services))
    .route('/', eventRoutes(services))
    .route('/', phoneRoutes(services))
    .route('/', desktopRoutes(services))
    .route('/', reportRoutes(services))
    .route('/', staticFiles(builtDir))
    .notFound((context) => answerError(new Refusal('not_found', 'Nothing is here.'), context))
    .onError(answerError);
