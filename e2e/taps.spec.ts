import { asFile, flatPicture } from '../testing/pictures';
import { tiles } from './support/actions';
import { button } from './support/editors';
import { chooseFromMenu, expectOrder, tile } from './support/grid';
import { openWithPosts } from './support/storage';
import { expect, test } from './support/test';
import { doubleTap } from './support/touch';

test('a double tap counts once', async ({ page }) => {
  const byId = (id) => page.getByTestId(id);
  const [choosers, downloads] = [[], []];
  page.on('filechooser', (chooser) => choosers.push(chooser));
  page.on('download', (download) => downloads.push(download));
  await openWithPosts(page, { planned: 9 });

  await test.step('"+" opens one picker', async () => {
    await doubleTap(byId('add-photos'));
    await expect.poll(() => choosers.length).toBe(1);
    await choosers[0].setFiles(await asFile('new.jpg', flatPicture('teal')));
    await expect(tiles(page)).toHaveCount(10);
  });

  await test.step('Layout’s Cancel doesn’t reach Undo', async () => {
    await chooseFromMenu(page, 'try-layout');
    await doubleTap(button(page, 'Cancel'));
    await expect(byId('grid-undo')).toBeEnabled();
    await expect(tiles(page)).toHaveCount(10);
  });

  await test.step('a tile stays selected', async () => {
    await chooseFromMenu(page, 'select-posts');
    await doubleTap(tile(page, 'p0'));
    await expect(tile(page, 'p0')).toBeChecked();
    await tile(page, 'p1').tap();
    await tile(page, 'p1').tap();
    await expect(tile(page, 'p1')).not.toBeChecked();
    await button(page, 'Done').tap();
  });

  await test.step('a tab stays chosen', async () => {
    await doubleTap(byId('preview-toggle'));
    await expect(byId('preview-header')).toBeVisible();
    await byId('preview-toggle').tap();
  });

  for (const pointer of ['touch', 'mouse']) {
    await test.step(`a sheet stays open, and its backdrop lets no ${pointer} through`, async () => {
      await doubleTap(byId('profile-switcher'), pointer);
      await expect(byId('profile-add')).toBeInViewport();
      await doubleTap(button(page, 'Dismiss'), pointer);
      await expect(byId('profile-add')).toBeHidden();
      await expect(byId('add-photos')).toBeVisible();
    });
  }

  await test.step('Get ready saves once, and its dialog lets nothing through', async () => {
    await doubleTap(byId('publish-next'));
    await doubleTap(button(page, 'Not yet'));
    await expect.poll(() => downloads.length).toBe(1);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(byId('add-photos')).toBeVisible();
  });

  await test.step('a tile opens once, and Mark posted stays marked', async () => {
    await doubleTap(tile(page, 'p8'));
    await expect(byId('caption-input')).not.toBeFocused();
    await doubleTap(byId('toggle-posted'));
    await expect(byId('toggle-posted')).toHaveText(/Mark planned/);
  });

  await test.step('a caption idea doesn’t reach what is under its sheet', async () => {
    await byId('caption-ideas').tap();
    await byId('generate-ideas').tap();
    const idea = await byId('idea-3').textContent();
    await doubleTap(byId('idea-3'));
    await expect(byId('caption-input')).toHaveValue(idea);
    await doubleTap(button(page, 'Back'));
    await expect(tiles(page)).toHaveCount(10);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  expect([choosers.length, downloads.length]).toEqual([1, 1]);
});

test('quick taps each count on a stepper, on Undo, elsewhere and by key', async ({ page }) => {
  await openWithPosts(page, { planned: 4 });
  await chooseFromMenu(page, 'select-posts');
  for (const id of ['p0', 'p1']) {
    const { x, y } = await tile(page, id).boundingBox();
    await page.touchscreen.tap(x + 60, y + 60);
  }
  await expect(tile(page, 'p1')).toBeChecked();
  for (let presses = 0; presses < 3; presses++) await tile(page, 'p1').press('Enter');
  await expect(tile(page, 'p1')).not.toBeChecked();

  await doubleTap(button(page, 'Move down'));
  await expectOrder(page, ['p1', 'p2', 'p0', 'p3']);
  await button(page, 'Done').tap();
  await doubleTap(page.getByTestId('grid-undo'));
  await expectOrder(page, ['p0', 'p1', 'p2', 'p3']);

  await tile(page, 'p0').tap();
  const toggle = page.getByTestId('toggle-posted');
  for (const act of [() => toggle.press('Enter'), () => toggle.tap()]) {
    // Playwright's own tap waits for the shield, so it is never lost.
    await act();
    await act();
    await expect(page.getByTestId('toast')).toContainText('Marked planned');
  }
});

test('a toast takes room from the scrolling part, and moves no control', async ({ page }) => {
  const boxOf = (id) => page.getByTestId(id).boundingBox();
  async function expectRoomFor(act, scroller, controls) {
    const before = await Promise.all(controls.map(boxOf));
    await act();
    const toast = await boxOf('toast');
    expect(await Promise.all(controls.map(boxOf))).toEqual(before);
    for (const { y, height } of [...before, await boxOf(scroller)]) {
      expect(y + height <= toast.y || y >= toast.y + toast.height).toBe(true);
    }
  }
  const tap = (id) => () => page.getByTestId(id).tap();

  await openWithPosts(page, { planned: 30 });
  await tile(page, 'p4').tap();
  await expectRoomFor(tap('toggle-posted'), 'post-page', ['save-slides', 'slide-pager']);
  // A post that is posted has fewer rows, so this toast is about something that leaves them be.
  await button(page, 'Undo').tap();
  await page.getByTestId('pin-post').tap();
  await expect(page.getByTestId('toast')).toBeVisible();
  await page.getByTestId('post-page').evaluate(({ firstChild }) => (firstChild.scrollTop = 9999));
  const atTheEnd = await boxOf('delete-post');
  await button(page, 'Undo').tap();
  await expect(page.getByTestId('toast')).toBeHidden();
  expect(await boxOf('delete-post')).toEqual(atTheEnd);

  await button(page, 'Back').tap();
  await expectRoomFor(() => chooseFromMenu(page, 'grid-redo'), 'grid', [
    'add-photos',
    'publish-next',
    'tab-grid',
  ]);
});
