import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { asFile, flatPicture } from '../testing/pictures';
import { addFirstProfile, tiles } from './support/actions';
import { saveEditor } from './support/editors';
import { openSlicerWith } from './support/slicer';
import { expect, test as base } from './support/test';

const test = base.extend({
  /** Stands before the server, to go down or to serve a release whose scripts all have new names. */
  host: async ({ server }, use) => {
    const host = { isDown: false, release: 'web', asked: [] };
    const front = createServer(async ({ url, socket }, response) => {
      if (host.isDown) return socket.destroy();
      host.asked.push(url);
      const scripts = `/js/${host.release}/`;
      if (url.includes('/js/') && !url.includes(scripts)) return response.writeHead(404).end();
      const real = await fetch(server.url + url.replace(scripts, '/js/web/'));
      const type = real.headers.get('content-type');
      const body = /html|javascript/.test(type)
        ? (await real.text())
            .replaceAll('/js/web/', scripts)
            .replace(/version:"(?=[0-9a-f]{64})/, `$&${host.release}`)
        : Buffer.from(await real.arrayBuffer());
      // The browser's own cache must not stand in for the worker's.
      response.writeHead(real.status, { 'content-type': type, 'cache-control': 'no-store' });
      response.end(body);
    });
    await once(front.listen(0, '127.0.0.1'), 'listening');
    await use(Object.assign(host, { url: `http://127.0.0.1:${front.address().port}` }));
    front.close().closeAllConnections();
  },
  baseURL: ({ host }, use) => use(host.url),
});

test.use({ serviceWorkers: 'allow' });

const isStored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const versions = (page) => page.evaluate(async () => (await caches.keys()).length);
const loads = (page, path) =>
  page.evaluate(
    (path) =>
      fetch(path).then(
        async (it) => (await it.blob(), it.ok),
        () => false,
      ),
    path,
  );

async function slice(page) {
  await openSlicerWith(page, await asFile('wide.jpg', flatPicture('teal', 2160, 1350)));
  await saveEditor(page);
  await expect(tiles(page)).toHaveCount(1);
}

test('after one visit, the app starts and slices with no connection', async ({ page, host }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.asked = true)));
  await addFirstProfile(page);
  await page.waitForFunction(() => window.asked);
  await isStored(page);

  const worker = await (await page.request.get('/service-worker.js')).text();
  const fonts = worker.match(/\/assets\/[^"]+\.(otf|ttf|woff2?)(?=")/g);
  const fallbacks = fonts.filter((font) => !host.asked.includes(font));
  expect(fallbacks.join()).toContain('Emoji');
  const [used, unused] = fallbacks.filter((font) => !font.includes('Emoji'));
  expect(await loads(page, used)).toBe(true);
  expect((await page.goto('/desktop')).fromServiceWorker()).toBe(false);

  host.isDown = true;
  await page.goto('/settings');
  await slice(page);
  expect([await loads(page, used), await loads(page, unused)]).toEqual([true, false]);
  const faces = readFileSync('lib/render/faces.ts', 'utf8').match(/[\w-]+(?=\.[ot]tf)/g);
  for (const face of faces) {
    const file = fonts.find((font) => font.includes(`/${face}.`));
    expect(await loads(page, file), face).toBe(true);
  }
});

test('a new version opens next time, and the tab on the old one works on', async ({
  page,
  host,
}) => {
  const script = () => page.locator('script[src]').last().getAttribute('src');
  await addFirstProfile(page);
  await isStored(page);

  host.release = 'next';
  await page.reload();
  await expect(page.getByText('A new version is ready')).toBeVisible({ timeout: 60_000 });
  expect([await script(), await versions(page)]).toEqual([expect.stringContaining('/js/web/'), 2]);
  // Its workers load only now, and the server no longer has them.
  await slice(page);

  host.isDown = true;
  await page.reload();
  await expect(tiles(page)).toHaveCount(1);
  expect(await script()).toContain('/js/next/');
  await expect.poll(() => versions(page)).toBe(1);
});
