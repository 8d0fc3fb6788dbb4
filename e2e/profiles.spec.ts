import { asFile, flatPicture } from '../testing/pictures';
import { profileRecord, storedPlan } from '../testing/plans';
import { expectAccessible } from './support/accessibility';
import { pickWith, tileOrder, tiles } from './support/actions';
import { button } from './support/editors';
import { openWithPosts, seedStorage } from './support/storage';
import { expect, test } from './support/test';
import { centreOf, drag } from './support/touch';

test('check 1: First profile', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Add your first profile')).toBeVisible();
  await expect(page.getByTestId('usage-toggle')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('profile-save')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('handle-input').fill('demo.feed');
  await page.getByTestId('profile-save').tap();

  await expect(page.getByTestId('add-photos')).toBeVisible();
  await expect(tiles(page)).toHaveCount(0);
  await page.getByTestId('profile-switcher').tap();
  await expect(page.getByTestId('profile-row')).toHaveText([/demo\.feed\s*0 posts/]);
  await expectAccessible(page);
});

test('check 8: Profile separation', async ({ page }) => {
  await openWithPosts(page, { planned: 2 });
  const switcher = page.getByTestId('profile-switcher');
  await switcher.tap();
  await page.getByTestId('profile-add').tap();
  await page.getByTestId('handle-input').fill('second');
  await page.getByTestId('profile-save').tap();
  await expect(tiles(page)).toHaveCount(0);
  await pickWith(page.getByTestId('add-photos'), await asFile('a.jpg', flatPicture('teal')));
  await expect(tiles(page)).toHaveCount(1);

  await page.reload();
  await expect(switcher).toContainText('second');
  await switcher.tap();
  await expect(page.getByTestId('profile-row')).toHaveText([/2 posts/, /1 post/]);
  await button(page, 'demo.feed, 2 posts').tap();
  await expect.poll(() => tileOrder(page)).toEqual(['p0', 'p1']);
});

test('a sheet scrolls, holds the focus, and reopens however it was closed', async ({ page }) => {
  const profiles = [...'abcdefghijklmnopqrst'].map((id) => profileRecord(id));
  await seedStorage(page, storedPlan(profiles, []));
  await page.goto('/');
  const switcher = page.getByTestId('profile-switcher');
  const sheet = page.getByRole('dialog', { name: 'Profiles' });
  async function open() {
    await switcher.tap();
    await expect.poll(async () => (await sheet.boundingBox()).y).toBeLessThan(50);
    await button(page, 'Close').tap({ trial: true });
  }

  await open();
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Delete t')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(switcher).toBeFocused();

  await open();
  await drag(page, { x: 195, y: 34 }, { x: 195, y: 700 });
  await expect(sheet).toBeHidden();

  await open();
  await page.touchscreen.tap(195, 8);
  await expect(sheet).toBeHidden();

  for (const key of ['Enter', 'Escape', 'Enter', 'Escape']) await switcher.press(key);
  await expect(sheet).toHaveCount(0);

  await open();
  await drag(page, await centreOf(button(page, 'j, 0 posts')), { x: 100, y: 80 });
  await expect(button(page, 'Delete t')).toBeInViewport();
});
