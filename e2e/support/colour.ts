import { expect } from '@playwright/test';

import { pixelsOf } from '../../testing/pictures';
import { button } from './editors';
import { chooseFromMenu } from './grid';

/** Selects every planned post, and opens one of the selection's colour rows. */
export async function tryColourOnAll(page, row = 'adjust-colour') {
  await chooseFromMenu(page, 'select-posts');
  await button(page, 'All planned').tap();
  await chooseFromMenu(page, row);
}

export async function keepColour(page) {
  await page.getByTestId('adjust-keep').tap();
  await expect(page.getByTestId('adjust-keep')).toBeHidden({ timeout: 60_000 });
}

export const tilesSettle = (page) =>
  page.waitForFunction(() => !document.querySelector('[data-testid=painted-tile][aria-busy=true]'));

/** The pixels of the image that a tile shows on top while colours are tried. */
export async function triedPixels(tile) {
  const image = tile.getByTestId('painted-tile').locator('img').last();
  const png = await image.evaluate(async (shown) => {
    await shown.decode();
    const size = { width: shown.naturalWidth, height: shown.naturalHeight };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d').drawImage(shown, 0, 0);
    return canvas.toDataURL();
  });
  return pixelsOf(Buffer.from(png.split(',')[1], 'base64'));
}
