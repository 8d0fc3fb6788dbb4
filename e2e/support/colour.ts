import { expect } from '@playwright/test';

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

/** The image that a tile shows on top while colours are tried. */
export const triedImage = (tile) => tile.getByTestId('painted-tile').locator('img').last();
