import sharp from 'sharp';

import { gradeOf, gradePixels } from '../lib/photo/grading/grade';
import { tapsFor } from '../lib/photo/lanczos';
import { differenceOf, joined, resampled } from '../testing/painting';
import { asFile, flatPicture, patternPicture, pixelsOf } from '../testing/pictures';
import { addFirstProfile, pickWith, tileOrder, tiles } from './support/actions';
import { keepColour, tilesSettle, triedPixels, tryColourOnAll } from './support/colour';
import { exportFirstPost, saveEditor } from './support/editors';
import { tile } from './support/grid';
import { openSlicerWith, previewIsDrawn } from './support/slicer';
import { storedPosts } from './support/storage';
import { expect, test } from './support/test';
import { centreOf, touchScreen } from './support/touch';

const film = { preset: { name: 'film', strength: 100 } };

function graded(rgb, adjust) {
  const rgba = Uint8Array.of(...rgb, 255);
  gradePixels(rgba, gradeOf(adjust));
  return [...rgba].slice(0, 3);
}

async function importOne(page, picture) {
  await addFirstProfile(page);
  await pickWith(page.getByTestId('add-photos'), await asFile('photo.png', picture));
  await expect(tiles(page)).toHaveCount(1);
  return tile(page, (await tileOrder(page))[0]);
}

test('each pixel of a tried tile agrees with the file that is kept, once that is shrunk', async ({
  page,
}) => {
  // Sharp edges come out differently if they are shrunk before they are coloured.
  const only = await importOne(page, patternPicture(1200, 1600));
  await tryColourOnAll(page);
  await page.getByTestId('preset-film').tap();
  await expect(only.getByTestId('painted-tile').locator('img')).not.toHaveCount(0);
  await tilesSettle(page);
  const tried = await triedPixels(only);
  await keepColour(page);

  const { slides } = await exportFirstPost(page);
  const saved = new Uint8Array(await sharp(slides[0]).ensureAlpha().raw().toBuffer());
  const shrunk = resampled(saved, tapsFor(1080, 432, 0, 432), tapsFor(1440, 576, 0, 576));
  const rgb = shrunk.filter((_, at) => at % 4 < 3);
  expect(differenceOf(tried.data, rgb).largest).toBe(0);
});

test('the editor shows an adjustment, the photo while Compare is held, and Reset undoes it', async ({
  page,
}) => {
  const grey = [120, 120, 120];
  const only = await importOne(page, flatPicture('#787878', 1080, 1350));
  const [{ parts }] = await storedPosts(page);
  const shown = async () => (await pixelsOf(await page.screenshot())).at(195, 250);
  async function openAdjust() {
    await page.getByTestId('edit-post').tap();
    await page.getByTestId('tool-adjust').tap();
    await previewIsDrawn(page);
  }

  await only.tap();
  await openAdjust();
  await page.getByTestId('adjust-tab-exposure').tap();
  await page.getByTestId('adjust-exposure').fill('40');
  await expect.poll(shown).toEqual(graded(grey, { exposure: 40 }));
  await page.getByTestId('adjust-exposure').blur();

  const touch = await touchScreen(page);
  await touch.down(await centreOf(page.getByTestId('adjust-compare')));
  await expect.poll(shown).toEqual(grey);
  await touch.up();
  await expect.poll(shown).toEqual(graded(grey, { exposure: 40 }));
  await saveEditor(page);

  const { slides } = await exportFirstPost(page);
  expect((await pixelsOf(slides[0])).at(500, 500)).toEqual(graded(grey, { exposure: 40 }));
  await openAdjust();
  await page.getByTestId('adjust-reset').tap();
  await saveEditor(page);
  await expect.poll(async () => (await storedPosts(page))[0].parts).toEqual(parts);
});

test('a panorama that is coloured on the Grid still joins', async ({ page }) => {
  await addFirstProfile(page);
  await openSlicerWith(page, await asFile('wide.png', patternPicture(2160, 1350)), 2);
  await saveEditor(page);
  await tryColourOnAll(page);
  await page.getByTestId('preset-film').tap();
  await keepColour(page);

  const { data, info } = await patternPicture(2160, 1350)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  gradePixels(data, gradeOf(film));
  const whole = await sharp(data, { raw: info }).removeAlpha().raw().toBuffer();
  const { slides } = await exportFirstPost(page, 2);
  expect(differenceOf((await joined(slides)).data, whole).largest).toBe(0);
});
