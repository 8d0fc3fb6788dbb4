import { asFile, flatPicture } from '../testing/pictures';
import { addFirstProfile, pickWith, tileOrder, tiles } from './support/actions';
import {
  dragTile,
  dropTile,
  expectOrder,
  liftTile,
  menuRow,
  storedOrder,
  tile,
} from './support/grid';
import { openWithPosts, storedRecords } from './support/storage';
import { expect, test } from './support/test';
import { centreOf, drag, touchScreen } from './support/touch';

const scrollOf = (page) => page.getByTestId('grid').evaluate((list) => list.scrollTop);

test('check 2: Reorder', async ({ page }) => {
  await addFirstProfile(page);
  const photos = ['red', 'green', 'blue'].map((name) => asFile(`${name}.jpg`, flatPicture(name)));
  await pickWith(page.getByTestId('add-photos'), await Promise.all(photos));
  await expect(tiles(page)).toHaveCount(3);
  const [a, b, c] = await tileOrder(page);

  const hint = page.getByText('Hold a photo');
  await expect(hint).toBeVisible();
  await dragTile(page, c, a);
  await expect(hint).toBeHidden();
  await expectOrder(page, [c, a, b]);
  await page.reload();
  await expectOrder(page, [c, a, b]);
});

test('tiles make room, hold still at the drop, and stay in their section', async ({ page }) => {
  await openWithPosts(page, { planned: 5, posted: 4 });
  const lastPlanned = await tile(page, 'p4').boundingBox();
  const touch = await liftTile(page, 'p0');
  await touch.moveTo(await centreOf(tile(page, 'p7')));
  const moved = ['p1', 'p2', 'p3', 'p4', 'p0', 'p5', 'p6', 'p7', 'p8'];
  await expectOrder(page, moved);
  await expect
    .poll(() => tile(page, 'p0').boundingBox())
    .toMatchObject({ x: expect.closeTo(lastPlanned.x, 1), y: expect.closeTo(lastPlanned.y, 1) });

  const places = await page.evaluateHandle(() => {
    const seen = new Set();
    const look = () => {
      const boxes = [...document.querySelectorAll('[data-testid^=tile-]')].map((node) => {
        const { x, y } = node.getBoundingClientRect();
        return [Math.round(x), Math.round(y)];
      });
      seen.add(String(boxes));
      requestAnimationFrame(look);
    };
    look();
    return seen;
  });
  await dropTile(page, touch);
  expect(await places.evaluate((seen) => seen.size)).toBe(1);
  expect(await storedOrder(page)).toEqual(moved);

  await dragTile(page, 'p8', 'p1');
  await expectOrder(page, ['p1', 'p2', 'p3', 'p4', 'p0', 'p8', 'p5', 'p6', 'p7']);

  await tile(page, 'p2').tap();
  await page.getByRole('button', { name: 'Mark posted' }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expectOrder(page, ['p1', 'p3', 'p4', 'p0', 'p2', 'p8', 'p5', 'p6', 'p7']);
});

test('among 1,000 posts, few tiles are mounted and a drop writes one record', async ({ page }) => {
  await openWithPosts(page, { planned: 1000 });
  const before = await storedRecords(page);

  const touch = await liftTile(page, 'p1');
  await touch.moveTo({ x: 195, y: 780 });
  await expect(tile(page, 'p1')).toHaveCount(0);
  await touch.moveTo({ x: 195, y: 400 });
  expect(await tiles(page).count()).toBeLessThanOrEqual(60);
  await dropTile(page, touch);

  const box = await tile(page, 'p1').boundingBox();
  expect(Math.abs(box.y + box.height / 2 - 400)).toBeLessThan(box.height / 2 + 2);
  const after = await storedRecords(page);
  const written = Object.keys(after).filter(
    (key) =>
      !key.startsWith('local:') && JSON.stringify(after[key]) !== JSON.stringify(before[key]),
  );
  expect(written).toEqual(['post:p1']);
  const order = await storedOrder(page);
  expect(order.indexOf('p1') % 3).toBe(1);
  await expect.poll(async () => order.join().includes((await tileOrder(page)).join())).toBe(true);

  const scrolled = await scrollOf(page);
  await drag(page, { x: 195, y: 600 }, { x: 195, y: 200 });
  expect(await scrollOf(page)).toBeGreaterThan(scrolled + 200);
  expect(await storedOrder(page)).toEqual(order);

  await page.getByTestId('grid').evaluate((list) => (list.scrollTop = 30_000));
  await tile(page, 'p525').tap();
  await page.getByTestId('caption-input').fill('An edit while the grid is covered');
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(tile(page, 'p525')).toBeInViewport();
  await dragTile(page, 'p525', 'p526');
  await expect.poll(async () => (await storedOrder(page))[526]).toBe('p525');
  expect(await tiles(page).count()).toBeLessThanOrEqual(60);

  await page.getByTestId('tab-grid').tap();
  await expect(tile(page, 'p0')).toBeInViewport();
});

test('the grid follows posts added or deleted while it is covered', async ({ page }) => {
  await openWithPosts(page, { planned: 3 });
  const button = (name) => page.getByRole('button', { name, exact: true });
  await tile(page, 'p1').tap();
  await button('Duplicate').tap();
  await expect(tiles(page)).toHaveCount(4);

  await tile(page, 'p2').tap();
  await button('Delete').tap();
  await expect(tiles(page)).toHaveCount(3);
  await expect(tile(page, 'p1')).toBeVisible();
});

test('a tile is dragged to the tray and back', async ({ page }) => {
  await openWithPosts(page, { planned: 4, posted: 1 });
  let touch = await liftTile(page, 'p1');
  await touch.moveTo(await centreOf(page.getByTestId('aside-target')), 40);
  await dropTile(page, touch);
  await expectOrder(page, ['p0', 'p2', 'p3', 'p4']);

  await page.reload();
  await page.getByTestId('open-tray').tap();
  touch = await touchScreen(page);
  await touch.down(await centreOf(page.getByTestId('aside-p1')));
  await page.getByTestId('lifted-tile').waitFor();
  await touch.moveTo({ x: 65, y: 140 });
  await dropTile(page, touch);
  await expectOrder(page, ['p1', 'p0', 'p2', 'p3', 'p4']);
  await expect(page.getByTestId('next-up')).toBeVisible();
});

test('an added posted photo scrolls into view, and its dimming follows a switch to dark', async ({
  page,
}) => {
  await openWithPosts(page, { planned: 30 });
  await pickWith(await menuRow(page, 'add-posted'), await asFile('live.jpg', flatPicture('red')));
  const veil = page.getByTestId('posted-veil');
  await expect(veil).toBeInViewport({ ratio: 0.5 });
  await page.getByTestId('tab-settings').tap();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByTestId('tab-grid').tap();
  await expect(veil).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});

test.describe('without a touch screen', () => {
  test.use({ hasTouch: false, isMobile: false, viewport: { width: 1100, height: 800 } });

  test('a mouse drags at once, and the keyboard moves tiles', async ({ page }) => {
    await openWithPosts(page, { planned: 90 });
    await tile(page, 'p2').hover();
    const target = await centreOf(tile(page, 'p0'));
    await page.mouse.down();
    await page.mouse.move(target.x, target.y, { steps: 10 });
    await page.mouse.up();
    await expectOrder(page, ['p2', 'p0', 'p1']);
    await page.getByTestId('lifted-tile').waitFor({ state: 'detached' });
    expect(new URL(page.url()).pathname).toBe('/');

    await tile(page, 'p2').press('Shift+ArrowRight');
    await expectOrder(page, ['p0', 'p2', 'p1']);
    await expect(page.getByText('Moved to position 2')).toBeVisible();
    for (let row = 1; row <= 15; row++) {
      await page.keyboard.press('ArrowDown');
      await expect(tile(page, `p${row * 3 + 1}`)).toBeFocused();
    }
    await page.keyboard.press('Shift+Home');
    await expectOrder(page, ['p46', 'p0', 'p2', 'p1']);
    await expect(tile(page, 'p46')).toBeFocused();
  });
});
