import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const app = new Hono()
  .get('/health', (context) => context.json({ ok: true }))
  .use(serveStatic({ root: 'dist/web' }))
  .use(serveStatic({ path: 'dist/web/index.html' }));

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(process.env.PORT ?? 8080) }, (info) =>
  console.log(`Feed Planner is at http://127.0.0.1:${info.port}`),
);
