import { expect } from '@playwright/test';

import { tileOrder } from './actions';
import { storedPosts } from './storage';
import { centreOf, touchScreen } from './touch';

export const tile = (page, id) => page.getByTestId(`tile-${id}`);

/** Opens the Grid's menu, and returns one of its rows. */
export async function menuRow(page, testId) {
  await page.getByTestId('grid-menu').tap();
  return page.getByRole('dialog').getByTestId(testId);
}

export async function chooseFromMenu(page, testId) {
  const row = await menuRow(page, testId);
  await row.tap();
  await row.waitFor({ state: 'detached' });
}

export const storedOrder = async (page, profileId = 'demo.feed') =>
  (await storedPosts(page, profileId)).map(({ id }) => id);

/** Waits until the grid starts with these posts. */
export const expectOrder = (page, ids) =>
  expect.poll(async () => (await tileOrder(page)).slice(0, ids.length)).toEqual(ids);

/** Holds a tile until it lifts, and returns the finger that holds it. */
export async function liftTile(page, id) {
  const touch = await touchScreen(page);
  await touch.down(await centreOf(tile(page, id)));
  await page.getByTestId('lifted-tile').waitFor();
  return touch;
}

export async function dropTile(page, touch) {
  await touch.up();
  await page.getByTestId('lifted-tile').waitFor({ state: 'detached' });
}

export async function dragTile(page, id, ontoId) {
  const target = await centreOf(tile(page, ontoId));
  const touch = await liftTile(page, id);
  await touch.moveTo(target);
  await dropTile(page, touch);
}
