import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { newDatabase, serveFrom } from '@/testing/servers';

const HASH = '0123456789abcdef0123456789abcdef';
const FILES = {
  'web/index.html': 'the app',
  'web/favicon.ico': 'icon',
  [`web/_expo/static/js/web/entry-${HASH}.js`]: 'script',
  [`web/assets/node_modules/@scope/skia.${HASH}.wasm`]: 'wasm',
  'pages/desktop.html': 'the desktop',
  'pages/Pretendard-Regular-CGOPAG2E.woff2': 'font',
};
const FOREVER = 'public, max-age=31536000, immutable';

let database, server;

beforeAll(async () => {
  database = await newDatabase('SQLite');
  for (const [name, text] of Object.entries(FILES)) {
    const file = path.join(database.env.DATA_DIR, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, text);
  }
  server = await serveFrom(database.env);
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

test.each([
  ['/', 'the app', 'text/html', 'no-cache'],
  ['/post?id=1.2', 'the app', 'text/html', 'no-cache'],
  ['/desktop-dashboard', 'the app', 'text/html', 'no-cache'],
  ['/desktop', 'the desktop', 'text/html', 'no-cache'],
  ['/desktop/', 'the desktop', 'text/html', 'no-cache'],
  ['/favicon.ico', 'icon', 'image/', 'no-cache'],
  [`/_expo/static/js/web/entry-${HASH}.js`, 'script', 'text/javascript', FOREVER],
  [`/assets/node_modules/@scope/skia.${HASH}.wasm`, 'wasm', 'application/wasm', FOREVER],
  ['/pages/Pretendard-Regular-CGOPAG2E.woff2', 'font', 'font/woff2', FOREVER],
])('%s serves %s', async (route, text, type, caching) => {
  const response = await server.request('GET', route);
  expect(await response.text()).toBe(text);
  expect(response.headers.get('Content-Type')).toContain(type);
  expect(response.headers.get('Cache-Control')).toBe(caching);
  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'self'");
  expect(response.headers.has('Set-Cookie')).toBe(false);
});

test.each([
  ['GET', `/_expo/static/js/web/gone-${HASH}.js`],
  ['GET', '/assets/gone'],
  ['GET', '/robots.txt'],
  ['GET', '/report'],
  ['GET', '/feed-planner.sqlite'],
  ['GET', '/pages/..%2Ffeed-planner.sqlite'],
  ['POST', '/settings'],
])('%s %s is a 404 that no cache keeps', async (method, route) => {
  const response = await server.request(method, route);
  expect(response.status).toBe(404);
  expect(response.headers.get('Cache-Control')).toMatch(/^no-/);
});

test('the policy names no other origin and no eval', async () => {
  const policy = (await server.request('GET', '/')).headers.get('Content-Security-Policy');
  const sources = policy.split('; ').flatMap((directive) => directive.split(' ').slice(1));
  expect([...new Set(sources)].sort().join(' ')).toBe(
    "'none' 'self' 'unsafe-inline' 'wasm-unsafe-eval' blob: data:",
  );
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
});

test('the API’s answers are never cached', async () => {
  for (const route of ['/health', '/inbox']) {
    expect((await server.request('GET', route)).headers.get('Cache-Control')).toBe('no-store');
  }
});

test.each([
  ['/inbox', 401],
  ['/desktop/session', 401],
  ['/report', 404],
  ['/gone.txt', 404],
])('%s opened in a browser is a page', async (route, status) => {
  const response = await server.request('GET', route, { headers: { Accept: 'text/html,*/*' } });
  expect(response.status).toBe(status);
  expect(await response.text()).toMatch(/^<!doctype html>.*can’t be shown/s);
  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'self'");
});
