import { asFile, flatPicture, pixelsOf } from '../testing/pictures';
import { expectAccessible } from './support/accessibility';
import { addFirstProfile, downloadsFrom, pickWith, tileOrder, tiles } from './support/actions';
import { button, exportFirstPost, openEditor, openTool, saveEditor } from './support/editors';
import { tile } from './support/grid';
import { openWithPosts, storedRecords } from './support/storage';
import { expect, test } from './support/test';
import { centreOf, drag } from './support/touch';

const [RED, GREEN, BLUE] = ['#ff0000', '#00ff00', '#0000ff'];

/** A landscape photo with one colour on its left half and another on its right. */
async function halves(name, left, right = left) {
  const input = await flatPicture(right, 1100, 1100).png().toBuffer();
  return asFile(name, flatPicture(left, 2200, 1100).composite([{ input, left: 1100, top: 0 }]));
}

/** A slide's size, and the nearest pure colours to those a fifth in from its left and right. */
async function describe(bytes) {
  const { width, height, at } = await pixelsOf(bytes);
  const pure = (x) =>
    `#${at(x, 500)
      .map((level) => (level > 127 ? 'ff' : '00'))
      .join('')}`;
  return [width, height, pure(216), pure(864)];
}

async function panFully(page, dx) {
  const centre = await centreOf(page.getByTestId('stage'));
  await drag(page, { ...centre, x: centre.x - dx }, { ...centre, x: centre.x + dx });
}

test('check 7: Caption ideas offline', async ({ page, context }) => {
  await openWithPosts(page, { planned: 1 });
  await tile(page, 'p0').tap();
  await page.getByTestId('caption-input').fill('Already here');
  await context.setOffline(true);
  const requests = [];
  page.on('request', (request) => request.url().startsWith('http') && requests.push(request.url()));

  await page.getByTestId('caption-ideas').tap();
  await page.getByTestId('keywords-input').fill('beach');
  await page.getByTestId('generate-ideas').tap();
  const ideas = page.getByTestId(/^idea-/);
  await expect(ideas).toHaveText(Array(5).fill(/beach/i));
  const first = await ideas.allTextContents();
  await page.getByTestId('generate-ideas').tap();
  await expect(ideas.first()).not.toHaveText(first[0]);
  const second = await ideas.allTextContents();
  expect(new Set([...first, ...second]).size).toBe(10);

  await page.getByTestId('idea-3').tap();
  const caption = `Already here\n${second[3]}`;
  await expect(page.getByTestId('caption-input')).toHaveValue(caption);
  expect(requests).toEqual([]);
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByTestId('caption-input')).toHaveValue(caption);
});

test('a photo is cropped, and keeps its caption and its whole self', async ({ page }) => {
  await addFirstProfile(page);
  await pickWith(page.getByTestId('add-photos'), await halves('a.png', RED, BLUE));
  await tiles(page).tap();
  await page.getByTestId('caption-input').fill('Kept');
  await button(page, 'Crop').tap();
  await page.getByTestId('ratio-4:5').tap();
  await expect(page.getByTestId('guide')).toBeVisible();
  await panFully(page, -150);
  await saveEditor(page);

  const cropped = await exportFirstPost(page);
  expect(await describe(cropped.slides[0])).toEqual([1080, 1350, BLUE, BLUE]);
  await expect(page.getByTestId('caption-input')).toHaveValue('Kept');
  await button(page, 'Crop').tap();
  await page.getByTestId('ratio-original').tap();
  await saveEditor(page);
  const whole = await exportFirstPost(page);
  expect(await describe(whole.slides[0])).toEqual([1080, 566, RED, BLUE]);
});

test('a carousel is built, ordered, cropped, swiped, saved and split', async ({ page }) => {
  await addFirstProfile(page);
  await openEditor(page, 'carousel');
  const photos = [halves('a.png', RED, BLUE), halves('b.png', GREEN), halves('c.png', BLUE)];
  await pickWith(page.getByTestId('choose-photo'), await Promise.all(photos));
  const slide = (index) => page.getByTestId(`carousel-slide-${index}`);
  await slide(2).tap();
  await drag(page, await centreOf(slide(0)), await centreOf(slide(1)), { holdMs: 700 });
  await expect(slide(1)).toBeChecked();
  await expect(page.getByTestId('toast')).toBeHidden();
  await page.getByTestId('cell-0').nth(1).tap();
  await panFully(page, 150);
  await expectAccessible(page);

  // Without a hold, a swipe over the slides scrolls to the controls under them.
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(page.getByTestId('ratio-4:5')).not.toBeInViewport({ ratio: 1 });
  const start = await centreOf(slide(2));
  await drag(page, start, { x: start.x, y: start.y - 150 });
  await expect(page.getByTestId('ratio-4:5')).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByTestId('ratio-4:5').tap();
  await saveEditor(page);

  await tiles(page).tap();
  const pager = page.getByTestId('slide-pager');
  const position = page.getByTestId('slide-position');
  const expectSlide = async (index) => {
    await expect(position).toHaveText(`${index + 1}/3`);
    await expect.poll(() => pager.evaluate((it) => it.scrollLeft / it.clientWidth)).toBe(index);
  };
  await pager.tap({ trial: true });
  const { y } = await centreOf(pager);
  await drag(page, { x: 330, y }, { x: 60, y });
  await expectSlide(1);
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(200, y, { steps: 4 });
  await page.mouse.up();
  await expectSlide(2);
  await pager.press('ArrowLeft');
  await expectSlide(1);
  await expectAccessible(page);

  const files = await downloadsFrom(page.getByTestId('save-slides'), 3);
  expect(files.map(({ name }) => name.slice(-7))).toEqual(['-01.png', '-02.png', '-03.png']);
  expect(await Promise.all(files.map(({ buffer }) => describe(buffer)))).toEqual(
    [GREEN, RED, BLUE].map((color) => [1080, 1350, color, color]),
  );
  await button(page, 'Split into 3 posts').tap();
  await expect(tiles(page)).toHaveCount(3);
});

test('Change type makes a carousel with a frame and a grid post as slides', async ({ page }) => {
  await openWithPosts(page, { planned: 2 });
  await tile(page, 'p1').tap();
  await page.getByTestId('caption-input').fill('Kept');
  await page.getByTestId('change-type').tap();
  await button(page, 'Multi-photo carousel').tap();
  await openTool(page, 'frame');
  await page.getByRole('radio', { name: 'Thin white' }).tap();
  await openTool(page, 'slides');
  await page.getByTestId('carousel-add').tap();
  await button(page, 'Grid post').tap();
  await page.getByTestId('layout-2h').tap();
  const cells = await Promise.all([halves('a.png', RED), halves('b.png', BLUE)]);
  await pickWith(page.getByTestId('fill-cells'), cells);
  await expect(button(page, 'Replace all')).toBeVisible();
  await openTool(page, 'slides');
  await expect(page.getByTestId('carousel-slide-1')).toBeChecked();
  await page.getByTestId('ratio-1:1').tap();
  const stored = async () => (await storedRecords(page))['post:p1'];
  expect((await stored()).parts).toMatchObject([{ composition: { layout: 'single' } }]);
  await saveEditor(page);

  expect(await tileOrder(page)).toEqual(['p0', 'p1']);
  const slides = [{ width: 1080, height: 1080 }];
  await expect.poll(stored).toMatchObject({
    caption: 'Kept',
    parts: ['single', '2h'].map((layout) => ({ composition: { layout, ratio: '1:1' }, slides })),
  });
});
