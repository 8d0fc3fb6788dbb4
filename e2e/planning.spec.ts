import { asFile, flatPicture, pixelsOf } from '../testing/pictures';
import { downloadsFrom, pickWith, tileOrder, tiles } from './support/actions';
import { openEditor, saveEditor } from './support/editors';
import { chooseFromMenu, dragTile, expectOrder, storedOrder, tile } from './support/grid';
import { openWithPosts } from './support/storage';
import { expect, test } from './support/test';

const flat = (colors) => Promise.all(colors.map((color) => flatPicture(color).jpeg().toBuffer()));
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('a layout shows on the grid, and changes nothing until it is kept', async ({ page }) => {
  // The fifth is posted, and dark.
  const jpegs = await flat(['#eee', '#ddd', '#111', '#222', '#000']);
  await openWithPosts(page, { planned: 4, posted: 1, jpegs });
  const shades = async () =>
    (await tileOrder(page)).map((id) => (id < 'p2' ? 'light' : 'dark')).join(' ');
  const tryCheckerboard = async () => {
    await chooseFromMenu(page, 'try-layout');
    await page.getByRole('radio', { name: 'Checkerboard' }).tap();
    await expect.poll(shades).toBe('dark light dark light dark');
  };

  await tryCheckerboard();
  await page.getByTestId('colour-view').tap();
  await expect(tile(page, 'p4').getByTestId('main-colour')).toHaveCSS(
    'background-color',
    'rgb(0, 0, 0)',
  );
  await button(page, 'Cancel').tap();
  await expectOrder(page, ['p0', 'p1', 'p2', 'p3', 'p4']);
  expect(await storedOrder(page)).toEqual(['p0', 'p1', 'p2', 'p3', 'p4']);

  await tryCheckerboard();
  await button(page, 'Keep').tap();
  await expect.poll(async () => (await storedOrder(page))[0]).not.toBe('p0');
  await page.reload();
  await expect.poll(shades).toBe('dark light dark light dark');
});

test('selected posts are dragged together, then combined into a carousel', async ({ page }) => {
  await openWithPosts(page, { planned: 6, posted: 2 });
  await chooseFromMenu(page, 'select-posts');
  await tile(page, 'p3').tap();
  await tile(page, 'p5').tap();
  await dragTile(page, 'p5', 'p5');
  await expectOrder(page, ['p0', 'p1', 'p2', 'p3', 'p4', 'p5']);
  await dragTile(page, 'p5', 'p1');
  await expectOrder(page, ['p0', 'p3', 'p5', 'p1', 'p2', 'p4', 'p6', 'p7']);

  await button(page, 'Combine into a carousel').tap();
  await page.getByTestId('editor-save').tap();
  await expect(tiles(page)).toHaveCount(7);
  await expect(page.getByTestId('carousel-badge')).toHaveCount(1);
  await page.getByTestId('grid-undo').tap();
  await expectOrder(page, ['p0', 'p3', 'p5', 'p1', 'p2', 'p4', 'p6', 'p7']);
});

test('undo scrolls to a change that is off screen', async ({ page }) => {
  await openWithPosts(page, { planned: 90 });
  await dragTile(page, 'p0', 'p1');
  await page.getByTestId('grid').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await expect(tile(page, 'p89')).toBeInViewport();
  await page.getByTestId('grid-undo').tap();
  await expect(tile(page, 'p0')).toBeInViewport();
});

test('a new banner is dragged as one, and its last tile comes up first', async ({ page }) => {
  await openWithPosts(page, { planned: 3, posted: 1 });
  await openEditor(page, 'banner');
  await pickWith(
    page.getByTestId('choose-photo'),
    await asFile('wide.jpg', flatPicture('teal', 3240, 1440)),
  );
  await page.getByTestId('banner-rows-1').tap();
  await saveEditor(page);
  await expect(tiles(page)).toHaveCount(7);
  const banner = (await tileOrder(page)).slice(0, 3);

  await dragTile(page, banner[1], 'p1');
  await expectOrder(page, ['p0', 'p1', 'p2', ...banner, 'p3']);
  await expect(tile(page, banner[2])).toHaveAccessibleName('Post 6, next up, banner tile 3');
  await dragTile(page, 'p0', banner[2]);
  await expectOrder(page, ['p1', 'p2', ...banner, 'p0', 'p3']);
  await expect(page.getByText('Add 1 post above it')).toBeVisible();
});

test('publishing the next post saves it, copies its caption and moves no tile', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openWithPosts(page, { planned: 2, posted: 1, jpegs: await flat(['red', 'blue', 'lime']) });
  await page.getByTestId('next-up').tap();
  await page.getByTestId('caption-input').fill('Blue hour');
  await button(page, 'Back').tap();
  await expect(page.getByTestId('next-up')).toContainText('Blue hour');

  const [slide] = await downloadsFrom(page.getByTestId('publish-next'), 1);
  expect((await pixelsOf(slide.buffer)).at(9, 9)[2]).toBeGreaterThan(250);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Blue hour');
  await button(page, 'Mark posted').tap();
  await expect(tile(page, 'p0')).toHaveAccessibleName(/next up/);
  await expect(tile(page, 'p1')).toHaveAccessibleName(/posted/);
  await expectOrder(page, ['p0', 'p1', 'p2']);
});

test('Preview is saved as one image, as it is shown', async ({ page }) => {
  await openWithPosts(page, { planned: 2, posted: 2, jpegs: await flat(['red', 'lime', 'blue']) });
  await page.getByTestId('preview-toggle').tap();
  await dragTile(page, 'p1', 'p0');
  await expectOrder(page, ['p1', 'p0', 'p2', 'p3']);
  await page.getByRole('switch', { name: 'Dark profile' }).tap();
  await pickWith(page.getByTestId('profile-photo'), await asFile('me.jpg', flatPicture('yellow')));
  await page.getByTestId('edit-profile').tap();
  await page
    .getByTestId('bio-input')
    .fill('Bread and birds, from a small studio by the sea, all year round\nGothenburg');
  await page.getByTestId('profile-save').tap();
  await page.getByRole('slider').fill('1');
  await expect(page.getByTestId('preview-header')).toContainText('3 posts');

  const [image] = await downloadsFrom(page.getByTestId('save-preview'), 1);
  const { width, height, at } = await pixelsOf(image.buffer);
  const primary = (x, y) => at(x, y).map((level) => Math.round(level / 255));
  expect([width, primary(5, 5)]).toEqual([1080, [0, 0, 0]]);
  const header = await page.getByTestId('preview-header').boundingBox();
  const top = Math.round((header.height * width) / header.width);
  expect([primary(155, 155), primary(9, top - 4), primary(9, top + 4)]).toEqual([
    [1, 1, 0],
    [0, 0, 0],
    [1, 0, 0],
  ]);
  expect([180, 540, 900].map((x) => primary(x, height - 200))).toEqual([
    [1, 0, 0],
    [0, 0, 1],
    [1, 0, 0],
  ]);
});

test.describe('with reduced motion', () => {
  test.use({ reducedMotion: 'reduce' });

  test('tiles take their new places without gliding', async ({ page }) => {
    await openWithPosts(page, { planned: 3 });
    const lefts = await tile(page, 'p2').evaluateHandle((node) => {
      const seen = new Set();
      const look = () => {
        seen.add(Math.round(node.getBoundingClientRect().x));
        requestAnimationFrame(look);
      };
      look();
      return seen;
    });
    await tile(page, 'p2').press('Shift+Home');
    await expectOrder(page, ['p2', 'p0', 'p1']);
    expect(await lefts.evaluate((seen) => [...seen])).toEqual([261, 0]);
  });
});
