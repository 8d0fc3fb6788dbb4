import { existsSync } from 'node:fs';
import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";

/** A page can load from, and send to, no origin but ours. */
export const pageHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    workerSrc: [SELF, 'blob:'],
    // React Native for Web writes its style sheet at run time.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'blob:', 'data:'],
    connectSrc: [SELF, 'blob:', 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  },
  permissionsPolicy: { camera: [], microphone: [], geolocation: [] },
  xFrameOptions: 'DENY',
  // The proxy that holds the certificate decides on this.
  strictTransportSecurity: false,
});

/** Metro's hashes, and esbuild's. */
const HASHED_NAME = /[.-]([0-9a-f]{32}|[0-9A-Z]{8})[.@][^/]*$/;
const FILE_PATH = /\.[^/]*$|^\/(assets|_expo|pages)\//;

const caching: MiddlewareHandler = async (context, next) => {
  await next();
  const isForever = context.res.ok && HASHED_NAME.test(context.req.path);
  context.header('Cache-Control', isForever ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** Serves whatever has been built: the desktop page, and the web app at every other address. */
export function staticFiles(builtDir: string) {
  const routes = new Hono().use(pageHeaders, caching);
  const web = path.join(builtDir, 'web');

  if (existsSync(path.join(builtDir, 'pages'))) {
    routes.get('/desktop', serveStatic({ root: builtDir, path: 'pages/desktop.html' }));
    routes.get('/pages/*', serveStatic({ root: builtDir }));
  }
  if (existsSync(web)) {
    const index = serveStatic({ root: web, path: 'index.html' });
    routes.use(serveStatic({ root: web }));
    routes.use((context, next) =>
      FILE_PATH.test(context.req.path) ? next() : index(context, next),
    );
  }
  return routes;
}
