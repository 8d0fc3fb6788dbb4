import sharp from 'sharp';

import {
  badFiles,
  cameraJpeg,
  cornerError,
  goodFiles,
  HDR_CORNERS,
  P3_HEIC,
  PQ_HEIC,
  transparentPng,
} from '../testing/photoFiles';
import { asFile, flatPicture, pixelsOf } from '../testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '../testing/plans';
import { addFirstProfile, downloadsFrom, pickWith, tiles } from './support/actions';
import { seedStorage, storedFiles, storedRecords } from './support/storage';
import { storedCovers } from './support/storedCovers';
import { expect, test } from './support/test';

const file = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });

/** Stripes that get finer to the right, until they are one pixel wide. */
function sweep(width, height) {
  const level = (_, at) => 128 + 120 * Math.cos((Math.PI * (at % width) ** 2) / (2 * width));
  const data = Uint8Array.from({ length: width * height }, level);
  return sharp(data, { raw: { width, height, channels: 1 } });
}

test('real files arrive upright, in sRGB and bare, and bad ones are named', async ({ page }) => {
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  const hasLoaded = (name) => scripts.some((url) => url.includes(name));
  const good = await goodFiles();
  const scrambled = file(
    'scrambled.heic',
    Buffer.from(P3_HEIC).fill(0, P3_HEIC.indexOf('mdat') + 4),
  );

  await addFirstProfile(page);
  await pickWith(page.getByTestId('add-photos'), [...(await badFiles()), ...good]);
  await expect(page.getByText('4 files couldn’t be added')).toBeVisible();
  for (const reason of ['“empty.jpg” is empty', '“half.jpg” is cut off', 'limit is 250 mega']) {
    await expect(page.getByText(reason)).toBeVisible();
  }
  await page.getByRole('button', { name: 'OK' }).tap();
  expect([hasLoaded('/heic'), hasLoaded('canvaskit')]).toEqual([false, false]);

  await pickWith(page.getByTestId('add-photos'), [
    file('clear.png', await transparentPng()),
    await asFile('sweep.png', sweep(4032, 16)),
    file('IMG_1.HEIC', P3_HEIC),
    file('IMG_2.HIF', PQ_HEIC),
    file('scan.tif', await flatPicture('teal', 9, 9).tiff().toBuffer()),
    file('long.jpg', await cameraJpeg(7, 9000, 400)),
    file(
      'wide P3.jpg',
      await sharp(await cameraJpeg(1, 2600, 334))
        .withIccProfile('p3')
        .jpeg()
        .toBuffer(),
    ),
    file('sweep.jpg', await sweep(4032, 16).toColourspace('srgb').jpeg({ quality: 98 }).toBuffer()),
    scrambled,
  ]);
  await expect(page.getByText('“scrambled.heic” is damaged')).toBeVisible();
  await expect(page.getByText(/“scan.tif” is a TIFF.*Export it as a JPEG/)).toBeVisible();
  expect(hasLoaded('/heic')).toBe(true);

  await expect.poll(async () => (await storedCovers(page)).length).toBe(good.length + 7);
  const [clear, swept, heic, hdr, long, wideP3, sweptJpeg, ...rest] = await storedCovers(page);
  expect((await pixelsOf(clear)).at(30, 40)).toEqual([255, 255, 255]);
  expect(await cornerError(heic)).toBeLessThan(6);
  expect(await cornerError(hdr, HDR_CORNERS)).toBeLessThan(6);
  expect(await cornerError(long)).toBeLessThan(6);
  expect(await cornerError(wideP3)).toBeLessThan(6);
  for (const thumbnail of (await storedCovers(page, 'thumbnails')).slice(4, 6)) {
    expect(await cornerError(thumbnail)).toBeLessThan(6);
  }
  for (const [index, stored] of rest.entries()) {
    const { width, height, exif } = await sharp(stored).metadata();
    const found = { name: good[index].name, width, height, exif, error: await cornerError(stored) };
    expect(found).toEqual({
      name: found.name,
      width: 120,
      height: 80,
      error: expect.closeTo(0, -1),
    });
  }

  // Stripes that 2160 px can hold keep their contrast, and finer ones become plain grey.
  for (const { at, width } of [await pixelsOf(swept), await pixelsOf(sweptJpeg)]) {
    const swing = (from) =>
      Math.max(...Array.from({ length: 200 }, (_, x) => Math.abs(at(from + x, 4)[0] - 128)));
    expect(width).toBe(2160);
    expect(swing(600)).toBeGreaterThan(110);
    expect(swing(1700)).toBeLessThan(8);
  }
});

test('cancelling keeps the posts that have arrived, and no other file', async ({ page }) => {
  const photos = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      asFile(`${index}.jpg`, flatPicture('teal', 9 + index, 9)),
    ),
  );
  // The third photo holds up everything picked after it, for as long as its bytes are kept back.
  await page.addInitScript(() => {
    const held = new Promise((resolve) => (window.letThrough = resolve));
    File.prototype.arrayBuffer = async function () {
      if (this.name === '2.jpg') await held;
      return Blob.prototype.arrayBuffer.call(this);
    };
  });

  await addFirstProfile(page);
  await pickWith(page.getByTestId('add-photos'), photos);
  await expect(page.getByText('Adding 3 of 12')).toBeVisible();
  await page.getByTestId('import-cancel').tap();
  await expect(page.getByTestId('import-progress')).toBeHidden();
  await page.evaluate(() => window.letThrough());

  const media = async () =>
    Object.keys(await storedFiles(page)).filter((key) => /^media/.test(key));
  await expect.poll(media).toHaveLength(2);
  await expect(tiles(page)).toHaveCount(2);
});

test('a missing photo is re-linked, and its post keeps its caption', async ({ page }) => {
  const post = postRecord('lost', 'demo', { caption: 'Golden hour' });
  await seedStorage(page, storedPlan([profileRecord('demo')], [post]));
  await page.goto('/');
  await tiles(page).getByText('Re-link photo').tap();
  await pickWith(page.getByRole('button', { name: 'Re-link photo', exact: true }), [
    await asFile('found.jpg', flatPicture('teal', 300, 400)),
  ]);
  await expect(page.getByRole('button', { name: 'Re-link photo', exact: true })).toBeHidden();
  await expect
    .poll(async () => (await storedRecords(page))['post:lost'])
    .toMatchObject({ caption: 'Golden hour', parts: [{ slides: [{ width: 300, height: 400 }] }] });
  await page.goBack();
  await expect(tiles(page).locator('img')).toBeVisible();
  await expect(page.getByText('Re-link photo')).toHaveCount(0);
});

test('all 20 slides of a carousel download', async ({ page }) => {
  const size = { format: 'png', width: 1080, height: 1080 };
  const png = await flatPicture('teal', 1080, 1080).png().toBuffer();
  const post = postRecord('long', 'demo', { media: mediaOf(png, size) });
  post.parts = Array(20).fill(post.parts[0]);
  await seedStorage(page, storedPlan([profileRecord('demo')], [post]), [
    [`media/${mediaOf(png).sha256}.png`, png],
  ]);
  await page.goto('/post?id=long');
  const saved = await downloadsFrom(page.getByTestId('save-slides'), 20);
  expect(saved.map(({ name }) => Number(/(\d\d)\.png$/.exec(name)[1]))).toEqual(
    Array.from({ length: 20 }, (_, index) => index + 1),
  );
  expect(saved.every(({ buffer }) => buffer.equals(png))).toBe(true);
});
