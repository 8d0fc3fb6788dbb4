import { asFile, flatPicture } from '../testing/pictures';
import { tileOrder, tiles } from './support/actions';
import {
  desktopPictures,
  desktopTiles,
  openDesktop,
  pairDesktop,
  uploadFromDesktop,
} from './support/desktop';
import { button } from './support/editors';
import { openWithPosts } from './support/storage';
import { expect, test } from './support/test';
import { recordTraffic } from './support/traffic';

async function openDashboard(page) {
  await page.getByTestId('tab-settings').tap();
  await page.getByTestId('desktop-dashboard').tap();
}

test('check 10: Offline upload retry', async ({ page, context, browser, baseURL }) => {
  await openWithPosts(page, { planned: 2, posted: 1 });
  const traffic = await recordTraffic(context, baseURL);
  const status = page.getByTestId('upload-status');
  const desktop = await openDesktop(browser, baseURL);
  await openDashboard(page);
  await page.getByTestId('buy-pro').tap();
  await pairDesktop(desktop, await page.getByTestId('pairing-code').innerText());
  await expect(status).toContainText('No pictures are shared');

  await context.setOffline(true);
  await page.getByRole('switch', { name: /^Share demo.feed/ }).tap();
  await expect(status).toContainText('3 uploads queued');
  await expect(status).toContainText('Waiting for a connection');
  expect(traffic.apiCalls().join()).not.toContain('/media/');

  await context.setOffline(false);
  await expect(status).toContainText('3 uploads done', { timeout: 45_000 });
  await expect(desktopPictures(desktop)).toHaveCount(3);
  const postsOnDesktop = () =>
    desktopTiles(desktop).evaluateAll((nodes) => nodes.map((node) => node.dataset.post));
  expect(await postsOnDesktop()).toEqual(['p0', 'p1', 'p2']);

  await test.step('a photo from the desktop joins the grid once, and goes up on Retry', async () => {
    const refusal = { status: 413, json: { error: 'over_quota', message: 'No room is left.' } };
    await page.route('**/media/*', (route) => route.fulfill(refusal), { times: 1 });
    await uploadFromDesktop(desktop, [await asFile('dusk.jpg', flatPicture('#d73'))]);
    await expect(status).toContainText('1 upload failedNo room is left.');
    await button(page, 'Retry').tap();
    await expect(status).toContainText('4 uploads done');
    await page.goto('/');
    await expect(tiles(page)).toHaveCount(4);
    const order = await tileOrder(page);
    expect(order.slice(1)).toEqual(['p0', 'p1', 'p2']);
    await expect.poll(postsOnDesktop).toEqual(order);
  });

  await test.step('a revoke made offline is pending, and then ends the access', async () => {
    await openDashboard(page);
    await context.setOffline(true);
    await button(page, 'Revoke').tap();
    await button(page, 'Revoke and delete').tap();
    await expect(page.getByText('Deletion pending')).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
    await expect(desktop.getByLabel('Pairing code')).toBeVisible();
  });
  await desktop.context().close();
});
