import sharp from 'sharp';

import { asFile, flatPicture } from '../testing/pictures';
import { addFirstProfile, pickWith } from './support/actions';
import { exportFirstPost, saveEditor } from './support/editors';
import { expect, test } from './support/test';

test('three taps make a seamless carousel, which reopens in its design', async ({ page }) => {
  const colors = ['#cc0000', '#00cc00', '#0000cc'];
  const files = await Promise.all(
    colors.map((color) => asFile('a.png', flatPicture(color, 900, 600))),
  );
  await addFirstProfile(page);
  await page.getByTestId('tab-create').tap();
  await pickWith(page.getByTestId('create-seamless'), files);
  await expect(page.getByTestId('design-mosaic')).toBeChecked({ timeout: 60_000 });
  await page.getByTestId('tool-slides').tap();
  const count = Number(await page.getByTestId('slide-count').inputValue());
  await saveEditor(page);

  const { slides } = await exportFirstPost(page, count);
  const edge = async (slide, left) => [
    ...(await sharp(slide)
      .extract({ left, top: 300, width: 1, height: 1 })
      .removeAlpha()
      .raw()
      .toBuffer()),
  ];
  for (let seam = 1; seam < count; seam++) {
    const before = await edge(slides[seam - 1], 1079);
    expect(Math.min(...before)).toBeLessThan(20);
    expect(await edge(slides[seam], 0)).toEqual(before);
  }

  await page.getByTestId('edit-post').tap();
  await expect(page.getByTestId('design-mosaic')).toBeChecked();
});
