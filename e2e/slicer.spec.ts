import sharp from 'sharp';

import { tapsFor } from '@/lib/photo/lanczos';
import { sceneOf } from '@/lib/canvas/sceneOf';
import { aliasingOf, differenceOf, joined, resampled, zonePlate } from '../testing/painting';
import { cameraJpeg, cornerError, P3_HEIC } from '../testing/photoFiles';
import { asFile, flatPicture, patternPicture, pixelsOf } from '../testing/pictures';
import { addFirstProfile, downloadsFrom, pickWith, tileOrder, tiles } from './support/actions';
import {
  button,
  countRenders,
  exportFirstPost,
  openEditor,
  openTool,
  saveEditor,
} from './support/editors';
import { cancelPartWay, openSlicerWith, previewIsDrawn } from './support/slicer';
import { storedFiles, storedRecords } from './support/storage';
import { expect, test } from './support/test';
import { centreOf, drag, pinch } from './support/touch';

const mediaNames = async (page) =>
  Object.keys(await storedFiles(page)).filter((name) => name.startsWith('media/'));

const storedPost = async (page) =>
  Object.entries(await storedRecords(page)).find(([key]) => key.startsWith('post:'))?.[1];

const jpegFile = async (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer: await buffer });

test('check 3: carousel slicing', async ({ page }) => {
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await addFirstProfile(page);
  expect(scripts.filter((url) => /canvaskit|painter/.test(url))).toEqual([]);

  await openSlicerWith(page, await asFile('wide.png', patternPicture(3240, 1350)));
  await expect(page.getByTestId('slide-count')).toHaveValue('3');
  await expect(page.getByTestId('ratio-4:5')).toBeChecked();
  await expect(page.getByText(/^Nothing cropped/)).toBeVisible();
  // The tile shows the middle 1012 px of the first slide.
  const strip = await page.getByTestId('picture').boundingBox();
  const guide = await page.getByTestId('guide').boundingBox();
  expect(strip.height / 844).toBeGreaterThanOrEqual(0.55);
  const inExport = (points) => (points * 3240) / strip.width;
  expect([guide.x - strip.x, guide.width].map(inExport)).toEqual([
    expect.closeTo(34, -1),
    expect.closeTo(1012, -1),
  ]);
  await saveEditor(page);

  const { slides } = await exportFirstPost(page, 3);
  for (const slide of slides) {
    expect(await sharp(slide).metadata()).toMatchObject({ width: 1080, height: 1350 });
  }
  const source = await patternPicture(3240, 1350).raw().toBuffer();
  expect(differenceOf((await joined(slides)).data, source).largest).toBe(0);
});

test('check 4: narrow source warning', async ({ page }) => {
  await addFirstProfile(page);
  await openSlicerWith(page, await asFile('small.jpg', flatPicture('teal', 900, 600)), 4);
  await expect(page.getByTestId('narrow-warning')).toContainText(
    '4 slides need 2160 px, and this crop has 900 px',
  );
  const enough = await asFile('enough.jpg', flatPicture('teal', 2160, 1440));
  await openTool(page, 'photo');
  await pickWith(page.getByTestId('choose-photo'), enough);
  await openTool(page, 'slides');
  await expect(page.getByTestId('narrow-warning')).toBeHidden();
  await expect(page.getByTestId('slide-count')).toHaveValue('4');
});

test('a banner’s tiles join to the photo, pixel for pixel', async ({ page }) => {
  await addFirstProfile(page);
  await openEditor(page, 'banner');
  await pickWith(
    page.getByTestId('choose-photo'),
    await asFile('big.png', patternPicture(3240, 2880)),
  );
  await page.getByTestId('banner-rows-2').tap();
  await saveEditor(page);
  await expect(tiles(page)).toHaveCount(6);
  const saved = [];
  for (const id of await tileOrder(page)) {
    await page.getByTestId(`tile-${id}`).tap();
    saved.push((await downloadsFrom(page.getByTestId('save-slides'), 1))[0].buffer);
    await button(page, 'Back').tap();
  }
  const whole = await sharp(saved, { join: { across: 3 } })
    .removeAlpha()
    .raw()
    .toBuffer();
  expect(differenceOf(whole, await patternPicture(3240, 2880).raw().toBuffer()).largest).toBe(0);
});

test('a pinched and panned crop saves what the preview shows, and re-slices in place', async ({
  page,
}) => {
  const rendersDuring = await countRenders(page);
  const file = await jpegFile('sideways.jpg', cameraJpeg(6, 4000, 1500));
  await addFirstProfile(page);
  await openSlicerWith(page, file, 2);
  await page.getByTestId('ratio-3:4').tap();
  await page.getByTestId('stage-zoom').tap();
  const centre = await centreOf(page.getByTestId('stage'));
  await pinch(page, centre, 80, 120);
  const pan = () => drag(page, centre, { x: centre.x + 90, y: centre.y - 40 });
  expect(await rendersDuring(pan)).toBeLessThan(5);
  await openTool(page, 'layout');
  await page.getByRole('switch', { name: 'Profile tile guide' }).tap();
  await previewIsDrawn(page);
  const preview = await pixelsOf(await page.getByTestId('picture').screenshot());
  await saveEditor(page);

  const { id, slides } = await exportFirstPost(page, 2);
  const { data, width, height } = await joined(slides);
  expect([width, height]).toEqual([2160, 1440]);
  const small = sharp(data, { raw: { width, height, channels: 3 } })
    .resize(preview.width, preview.height, { fit: 'fill' })
    .raw();
  expect(differenceOf(preview.data, await small.toBuffer()).mean).toBeLessThan(3);
  const [{ photo }] = (await storedPost(page)).parts[0].composition.layers;
  expect(photo.crop.zoom).toBeGreaterThan(1.2);
  expect(photo.crop.x).toBeLessThan(0.45);

  // As on a second phone: the post has synced, and its original has not.
  await page.getByTestId('caption-input').fill('Dusk');
  await page.getByTestId('edit-post').tap();
  await expect.poll(async () => (await storedPost(page)).caption).toBe('Dusk');
  await page.goto('/health');
  await page.evaluate(async () => {
    const opening = indexedDB.open('feed-planner-files');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const store = opening.result.transaction('files', 'readwrite').objectStore('files');
    store.delete(IDBKeyRange.bound('originals/', 'originals0'));
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
  });
  await page.goto(`/slicer?post=${id}`);
  await expect(page.getByTestId('ratio-3:4')).toBeChecked();
  await page.getByRole('radio', { name: 'Last' }).tap();
  await openTool(page, 'text');
  await page.getByTestId('add-text').tap();
  await page.getByTestId('text-input').fill('Dusk');
  await page.getByTestId('editor-save').tap();
  await pickWith(button(page, 'Choose photo'), file);
  await expect.poll(() => tileOrder(page), { timeout: 30_000 }).toEqual([id]);

  const again = await exportFirstPost(page, 3);
  expect(again.slides.slice(0, 2).map((slide, at) => slide.equals(slides[at]))).toEqual([
    false,
    true,
  ]);
  await expect(page.getByTestId('caption-input')).toHaveValue('Dusk');
  const whole = sharp(again.slides[2]).extract({ left: 0, top: 520, width: 1080, height: 400 });
  expect(await cornerError(await whole.toBuffer())).toBeLessThan(5);
});

test('the slices of a scaled, panned photo are one strip drawn whole', async ({ page }) => {
  const source = { width: 2900, height: 1403 };
  const pattern = () => patternPicture(source.width, source.height);
  await addFirstProfile(page);
  await openSlicerWith(page, await asFile('pattern.png', pattern()), 2);
  const centre = await centreOf(page.getByTestId('stage'));
  await page.touchscreen.tap(centre.x, centre.y);
  await drag(page, centre, { x: centre.x + 23, y: centre.y });
  await saveEditor(page);
  const { data, width, height } = await joined((await exportFirstPost(page, 2)).slides);

  const [{ rect }] = sceneOf((await storedPost(page)).parts[0].composition).marks;
  expect(rect.x).not.toBe(Math.round((width - rect.width) / 2));
  const across = tapsFor(source.width, rect.width, -rect.x, width);
  const down = tapsFor(source.height, rect.height, -rect.y, height);
  const read = { left: across.from, top: down.from, width: across.span, height: down.span };
  const rgba = new Uint8Array(await pattern().extract(read).ensureAlpha().raw().toBuffer());
  const strip = sharp(resampled(rgba, across, down), { raw: { width, height, channels: 4 } });
  const whole = await strip.removeAlpha().raw().toBuffer();
  expect(differenceOf(data, whole).largest).toBeLessThanOrEqual(1);
});

test('slices keep fine detail free of moiré, and a Display P3 HEIC its colours', async ({
  page,
}) => {
  await addFirstProfile(page);
  const rings = await zonePlate(8640, 544)
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
  await openSlicerWith(page, { name: 'rings.png', mimeType: 'image/png', buffer: rings }, 2);
  await page.getByTestId('ratio-1:1').tap();
  await page.getByRole('radio', { name: 'Fit' }).tap();
  await saveEditor(page);
  const strip = await joined((await exportFirstPost(page, 2)).slides);
  const plate = { width: 2160, height: 136, at: (x, y) => strip.at(x, y + 472) };
  expect(aliasingOf(plate, 1 / 4)).toBeLessThan(15);

  await page.goto('/');
  await openSlicerWith(page, { name: 'IMG_1', mimeType: 'image/heic', buffer: P3_HEIC }, 2);
  await saveEditor(page);
  await expect.poll(() => tileOrder(page)).toHaveLength(2);
  const slides = sharp((await exportFirstPost(page, 2)).slides, { join: { across: 2 } });
  expect(await cornerError(await slides.png().toBuffer())).toBeLessThan(6);
});

test('16,000×3,700 into 20: previewing and cancelling leave nothing behind', async ({ page }) => {
  await addFirstProfile(page);
  const sky = patternPicture(400, 93).resize(16_000, 3700, { fit: 'fill', kernel: 'linear' });
  await openSlicerWith(page, await asFile('sky.jpg', sky), 2);
  const before = await mediaNames(page);

  await button(page, 'Nudge seams').tap();
  await expect(page.getByRole('status').getByText(/seams/i)).toBeVisible();
  await button(page, 'Swipe preview').tap();
  const pager = page.getByTestId('slide-pager');
  const { y } = await centreOf(pager);
  expect((await pager.boundingBox()).width).toBe(390);
  await drag(page, { x: 340, y }, { x: 40, y });
  await expect(page.getByTestId('slide-position')).toHaveText('2/2');
  await page.getByRole('dialog').getByLabel('Back').tap();
  await expect.poll(() => mediaNames(page)).toEqual(before);

  await page.getByTestId('slide-count').fill('20');
  await page.getByRole('radio', { name: 'First' }).tap();
  await expect(page.getByText(/Remove 1 to save/)).toBeVisible();
  await button(page, 'Undo').tap();
  await page.getByTestId('editor-save').tap();
  await cancelPartWay(page);
  await expect.poll(() => mediaNames(page)).toEqual(before);
  expect(await storedPost(page)).toBeUndefined();

  await saveEditor(page);
  await expect.poll(async () => (await storedPost(page))?.parts[0].slides.length).toBe(20);
});
