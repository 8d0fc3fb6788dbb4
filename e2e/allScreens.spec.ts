// The longest test. Files start in the order of their names, so it comes first.
import { readdirSync } from 'node:fs';

import { seriousFindings, setScheme } from './support/accessibility';
import { enlargeText } from './support/largeText';
import { layoutFaults } from './support/layoutFaults';
import { expect, test } from './support/test';
import { MARKERS, TOUR } from './support/tour';
import { recordTraffic } from './support/traffic';

const inksOn = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')].map((node) => getComputedStyle(node).color),
  );

async function faultsOn(page) {
  const inLight = [...(await seriousFindings(page)), ...(await layoutFaults(page))];
  const lightInks = await inksOn(page);
  await setScheme(page, 'dark');
  expect(await inksOn(page)).not.toEqual(lightInks);
  const inDark = await seriousFindings(page, ['color-contrast']);
  await setScheme(page, 'light');
  return [...inLight, ...inDark.map((finding) => `in dark mode, ${finding}`)];
}

test.describe('320 pt wide, with text at 1.5x', () => {
  test.use({
    viewport: { width: 320, height: 640 },
    reducedMotion: 'reduce',
    serviceWorkers: 'allow',
  });

  test('every screen is whole and usable, and sends nothing typed, and nothing to another origin', async ({
    page,
    context,
    baseURL,
  }) => {
    test.slow();
    const traffic = await recordTraffic(context, baseURL);
    await enlargeText(page, 1.5);
    for (const { name, visit } of TOUR) {
      await test.step(name, () => visit(page));
      const faults = await faultsOn(page);
      expect.soft(faults, name).toEqual([]);
      if (faults.length > 0) await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    }
    await expect(page.getByRole('heading').first()).toHaveCSS('font-size', '27px');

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
});

test('the tour has a stop on every route', () => {
  const routes = readdirSync('app', { recursive: true })
    .map((file) => /^(.*)\.tsx$/.exec(file.replaceAll('\\', '/'))?.[1])
    .filter((route) => route && !/_layout|\+not-found/.test(route));
  expect([...new Set(TOUR.map(({ route }) => route))].sort()).toEqual(routes.sort());
});

test('the layout check finds a small target, what is cut off, and a broken word', async ({
  page,
}) => {
  await page.setContent(`<button style="height: 30px">Tiny</button>
    <div style="width: 20px; overflow: hidden"><div dir="auto">Clipped</div></div>
    <div style="width: 20px; overflow: hidden"><input aria-label="Hex" style="height: 44px"></div>
    <div dir="auto" style="width: 20px; overflow-wrap: anywhere">Frame</div>`);
  expect(await layoutFaults(page)).toEqual([
    'too small: Tiny',
    'cut off: Clipped',
    'cut off: Hex',
    'broken: Frame',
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
