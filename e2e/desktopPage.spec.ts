// The desktop page and the owner's report, with the API standing in for the phone.
import AxeBuilder from '@axe-core/playwright';

import { openDatabase } from '@/server/database/openDatabase';
import { DAY_MS } from '@/server/days';
import { hashNamed, jpegOf, newPhone, sharedProfile } from '@/testing/backendSteps';
import { asFile, flatPicture, patternPicture } from '@/testing/pictures';
import { clientsOf } from '@/testing/servers';

import { desktopPictures, desktopTiles, pairDesktop, uploadFromDesktop } from './support/desktop';
import { startServer } from './support/server';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });

const [A, B, C] = ['a', 'b', 'c'].map(hashNamed);
const MARKUP = '<img src=x>';

async function expectNoFindings(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

async function pairedPhone(page, server, label) {
  const clients = clientsOf(server.url);
  const { backend } = clients;
  const { token } = await newPhone(clients);
  const { code } = await backend.createPairingCode(token);
  await pairDesktop(page, ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase(), label);
  const [{ id: pairingId }] = await backend.listPairings(token);
  return {
    share: (...profiles) => backend.putManifest(token, pairingId, { profiles }),
    upload: async (sha256) =>
      backend.uploadSlide(token, { pairingId, sha256 }, await jpegOf('red')),
    inbox: async () =>
      (await backend.listInbox(token)).map(({ profileId, name }) => `${profileId}/${name}`),
    async collect(...outcomes) {
      const items = await backend.listInbox(token);
      for (const { id } of items) await backend.acknowledgeInboxItem(token, id, outcomes.shift());
      return items;
    },
    async stayAway(days) {
      const db = await openDatabase(server);
      const phone_seen_at = Date.now() - days * DAY_MS;
      await db.updateTable('pairings').set({ phone_seen_at }).where('id', '=', pairingId).execute();
      await db.destroy();
    },
    pairings: () => backend.listPairings(token),
    revoke: () => backend.revokePairing(token, pairingId),
  };
}

test('the desktop shows the phone’s grid, follows it, and goes blank when revoked', async ({
  page,
  server,
}) => {
  const order = () => desktopTiles(page).evaluateAll((all) => all.map((tile) => tile.dataset.post));
  await page.goto('/desktop');
  await expect(page.getByText('Beta')).toBeVisible();
  await page.getByLabel('Pairing code').fill('AAAAAA');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('wrong, used or expired');
  await expectNoFindings(page);

  const phone = await pairedPhone(page, server, MARKUP);
  await expect(page.getByText('Now choose a profile')).toBeVisible();
  const first = sharedProfile('one', [A], [B, C, A]);
  await phone.share(first, { ...sharedProfile('two', [C]), handle: MARKUP });
  await phone.upload(A);
  await expect.poll(order).toEqual(['one-0', 'one-1']);
  await expect(desktopPictures(page)).toHaveCount(1);

  await Promise.all([B, C].map(phone.upload));
  await phone.share(
    { ...first, posts: first.posts.toReversed() },
    { ...sharedProfile('two', [C]), handle: MARKUP },
  );
  await expect.poll(order).toEqual(['one-1', 'one-0']);
  await expect(desktopPictures(page)).toHaveCount(2);
  await expectNoFindings(page);

  await desktopTiles(page).first().click();
  await expect(page.getByAltText('Slide 3')).toHaveJSProperty('naturalWidth', 40);
  await expect(page.getByRole('button', { name: 'Previous' })).toBeDisabled();
  await page.getByRole('button', { name: 'Next' }).click({ clickCount: 3 });
  await expect(page.getByText('Post 2 of 2')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByText('Post 1 of 2 · slide 3 of 3')).toBeVisible();
  await page.keyboard.press('Escape');

  await page.route('**/desktop/session', (route) => route.fulfill({ status: 401 }), { times: 1 });
  await expect(page.getByText('Still trying')).toBeVisible();
  await page.waitForResponse((response) => response.status() === 304);
  await page.getByRole('button', { name: MARKUP, exact: true }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: MARKUP })).toBeVisible();
  expect(await order()).toEqual(['two-0']);
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(['loaded', 'loaded']);

  await desktopTiles(page).click();
  await phone.stayAway(7);
  await expect(page.getByText('Open the app on your phone')).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
  await phone.share(first);
  await desktopTiles(page).first().click();
  await phone.revoke();
  await expect(page.getByText('revoked or has expired')).toBeVisible();
  await expect(page.getByLabel('Pairing code')).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
  expect(await page.context().cookies()).toEqual([]);
});

test('picked and dropped photos arrive once, and bad files are refused by name', async ({
  page,
  server,
}) => {
  await page.goto('/desktop');
  const phone = await pairedPhone(page, server);
  await phone.share(sharedProfile('one'), sharedProfile('two'));
  await page.getByRole('button', { name: 'two.feed', exact: true }).click();

  const good = await asFile('海辺 #1.JPG', patternPicture(300, 200));
  const file = (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer });
  await uploadFromDesktop(page, [
    file('empty.jpg', Buffer.alloc(0)),
    good,
    file('half.jpg', good.buffer.subarray(0, good.buffer.length / 2)),
    file('notes.jpg', Buffer.from('notes')),
  ]);
  await expect(page.getByRole('list', { name: 'Uploads' }).getByRole('listitem')).toHaveText([
    /empty\.jpg.*is empty/,
    /half\.jpg.*cut off/,
    /notes\.jpg.*not a readable/,
  ]);
  await expect(page.locator('#waiting')).toContainText(good.name);

  // The server stores this one, but its answer is lost.
  const loseAnswer = (route) => route.fetch({ postData: png.buffer }).then(() => route.abort());
  const png = await asFile('dropped.png', flatPicture('blue', 30, 30));
  await page.route('**/uploads/**', loseAnswer, { times: 1 });
  const dataTransfer = await page.evaluateHandle(
    ([bytes, name]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], name));
      transfer.items.add(new File([new Uint8Array(31 * 1024 * 1024)], 'huge.jpg'));
      return transfer;
    },
    [[...png.buffer], png.name],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(page.getByText('over the limit of 30 MB')).toBeVisible();
  await page.getByRole('button', { name: 'Retry dropped.png' }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Retry/ })).toHaveCount(0);
  expect(await phone.inbox()).toEqual([`two/${good.name}`, 'two/dropped.png']);
  await phone.collect('added', 'discarded');
  await expect(page.locator('#collected li')).toHaveText([/JPG.*Arrived/, /png.*Discarded/]);

  await uploadFromDesktop(page, [good, file('empty.jpg', Buffer.alloc(0)), png]);
  const [first, second] = await phone.collect();
  expect([first.after, second.after]).toEqual([undefined, first.id]);

  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(page.getByLabel('Pairing code')).toBeVisible();
  expect(await phone.pairings()).toEqual([]);
});

test('the owner’s report draws its charts in proportion, and exports CSV', async ({ browser }) => {
  const password = 'a-long-report-secret';
  const server = await startServer({ REPORT_SECRET: password });
  const phone = await newPhone(clientsOf(server.url));
  for (const type of ['single', 'single', 'framed']) await phone.send(`post_created(${type})`);
  const context = await browser.newContext({ httpCredentials: { username: '', password } });
  try {
    const page = await context.newPage();
    await page.goto(`${server.url}/report`);
    const bars = page.locator('section', { hasText: 'Posts by type' }).locator('i');
    const [single, , , framed] = await bars.evaluateAll((all) => all.map((bar) => bar.offsetWidth));
    expect(single / framed).toBeCloseTo(2, 1);
    await expectNoFindings(page);
    const download = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Daily totals' }).click();
    expect((await download).suggestedFilename()).toBe('daily.csv');
  } finally {
    await context.close();
    await server.stop();
  }
});
