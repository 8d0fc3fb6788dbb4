import { openWithPosts, storedRecords, storedRows } from './support/storage';
import { expect, test } from './support/test';

test('two tabs take turns with the plan, and neither overwrites the other', async ({
  page,
  context,
}) => {
  await openWithPosts(page, { planned: 2 });
  await page.getByTestId('tile-p0').tap();
  await page.getByTestId('caption-input').fill('From the first tab');

  const second = await context.newPage();
  await second.goto('/post?id=p0');
  await expect(page.getByText('Open in another tab')).toBeVisible();
  await expect(second.getByTestId('caption-input')).toHaveValue('From the first tab');
  await second.getByTestId('caption-input').fill('From the second tab');

  await page.getByRole('button', { name: 'Use it here' }).tap();
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.getByTestId('tile-p0').tap();
  await expect(page.getByTestId('caption-input')).toHaveValue('From the second tab');
});

test('a new tab waits for the last write of a tab that is busy', async ({ page, context }) => {
  await openWithPosts(page, { planned: 1 });
  await page.getByTestId('tile-p0').tap();
  await page.getByTestId('caption-input').focus();

  // This tab is deaf until the other has asked for the plan, and types before it hears of that.
  let release;
  await page.route('**/busy', (route) => (release = () => route.fulfill()));
  const typing = page.evaluate(() => {
    const request = new XMLHttpRequest();
    request.open('GET', '/busy', false);
    request.send();
    document.execCommand('insertText', false, 'Last words');
  });
  const second = await context.newPage();
  // However slow the machine, it must not give the first tab up for asleep.
  await second.addInitScript(() => (AbortSignal.timeout = () => new AbortController().signal));
  await second.goto('/post?id=p0');
  const waiting = () => second.evaluate(async () => (await navigator.locks.query()).pending.length);
  await expect.poll(waiting, { intervals: [50] }).toBe(1);
  await release();
  await typing;
  await expect(second.getByTestId('caption-input')).toHaveValue('Last words');
});

test('a full storage is shown, and the edit is stored once there is room', async ({ page }) => {
  await openWithPosts(page, { planned: 1 });
  await page.getByTestId('tile-p0').tap();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => void (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await page.getByTestId('caption-input').fill('Kept');
  await expect(page.getByText(/^The storage is full/)).toBeVisible();
  await page.evaluate(() => window.makeRoom());
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByText('Changes not saved')).toBeHidden();
  expect((await storedRecords(page))['post:p0'].caption).toBe('Kept');
});

test('a large plan is packed, and keeps the edits and removals that follow', async ({ page }) => {
  const rowCount = async () => (await storedRows(page)).length;
  await openWithPosts(page, { planned: 600 });
  await expect.poll(rowCount).toBeLessThan(60);
  const before = await storedRecords(page);
  expect(Object.keys(before).filter((key) => key.startsWith('post:'))).toHaveLength(600);

  await page.getByTestId('tile-p0').tap();
  await page.getByTestId('delete-post').tap();
  await page.goto('/');
  const isLoose = async (key) => new Map(await storedRows(page)).has(key);
  await expect.poll(() => isLoose('kept:p0')).toBe(false);
  expect(await storedRecords(page)).toHaveProperty(['kept:p0']);

  await page.goto('/recently-deleted');
  await page.getByRole('button', { name: /^Restore/ }).tap();
  await page.goto('/');
  await expect(page.getByTestId('tile-p0')).toBeVisible();
  expect(await storedRecords(page)).not.toHaveProperty(['kept:p0']);
});

test('a link opened before there is a profile leads to the welcome screen', async ({ page }) => {
  for (const path of ['/settings', '/nowhere']) {
    await page.goto(path);
    await expect(page.getByText('Add your first profile')).toBeVisible();
  }
});
