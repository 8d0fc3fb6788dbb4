import { readdirSync } from 'node:fs';

import { expect, test } from './support/test';
import { MARKERS, TOUR } from './support/tour';
import { recordTraffic } from './support/traffic';

test.use({ serviceWorkers: 'allow' });

test('the tour has a stop on every route', () => {
  const routes = readdirSync('app', { recursive: true })
    .map((file) => /^(.*)\.tsx$/.exec(file.replaceAll('\\', '/'))?.[1])
    .filter((route) => route && !/_layout|\+not-found/.test(route));
  expect([...new Set(TOUR.map(({ route }) => route))].sort()).toEqual(routes.sort());
});

test('on every screen, nothing goes to another origin and nothing typed is sent', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const traffic = await recordTraffic(context, baseURL);
  for (const { name, visit } of TOUR) await test.step(name, () => visit(page));

  expect(await traffic.violations(Object.values(MARKERS))).toEqual([]);
  const calls = traffic.requests.map(({ call }) => call).join('\n');
  for (const served of [/\.wasm$/m, /\.woff2$/m, /\.ttf$/m]) expect(calls).toMatch(served);

  // Once for each action: not for the re-edit in the crop screen, and one for each launch.
  await expect
    .poll(() => traffic.eventBodies().map((body) => JSON.parse(body).name))
    .toEqual([
      'app_open',
      ...Array(3).fill('post_created(single)'),
      'post_created(carousel)',
      'carousel_sliced(2)',
      'post_created(gridPost)',
      'grid_post_created(2h)',
      'post_created(framed)',
      'post_created(carousel)',
      'pro_purchased',
      'desktop_paired',
      'app_open',
    ]);
});

test('the recorder catches each kind of leak', async ({ page, context, baseURL }) => {
  // Our own server under its other name, and answered here.
  const elsewhere = baseURL.replace('127.0.0.1', 'localhost');
  await context.route(`${elsewhere}/**`, (route) => route.fulfill());
  await context.route('**/careless', (route) => route.fulfill({ contentType: 'text/html' }));
  const traffic = await recordTraffic(context, baseURL);

  await page.goto('/careless');
  await page.evaluate(async (origin) => {
    document.cookie = 'visitor=1';
    await fetch(`${origin}/pixel`, { mode: 'no-cors' });
    await fetch('/careless', { method: 'POST', body: 'My Caption' });
  }, elsewhere);
  await page.goto('/');
  await page.evaluate((origin) => fetch(`${origin}/blocked`).catch(String), elsewhere);

  await expect
    .poll(() => traffic.violations(['caption', 'unsent']))
    .toEqual([
      `Another origin: ${elsewhere}`,
      'Sent: caption',
      `Tried: ${elsewhere}/blocked`,
      'No strict policy: /careless',
      'Cookie: visitor',
    ]);
});
