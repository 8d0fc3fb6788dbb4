import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

export const tiles = (page) => page.getByTestId(/^tile-/);

export async function addFirstProfile(page, handle = 'demo.feed') {
  await page.goto('/');
  await page.getByTestId('handle-input').fill(handle);
  await page.getByTestId('profile-save').tap();
  await expect(page.getByTestId('add-photos')).toBeVisible();
}

/** Taps a control that opens the picker, and picks paths or `{ name, mimeType, buffer }` files. */
export async function pickWith(control, files) {
  const chooser = control.page().waitForEvent('filechooser');
  await control.tap();
  await (await chooser).setFiles(files);
}

/** Taps a control and returns the files that it downloads, sorted by name. */
export async function downloadsFrom(control, count) {
  const downloads = [];
  const collect = (download) => downloads.push(download);
  control.page().on('download', collect);
  await control.tap();
  await expect.poll(() => downloads.length, { timeout: 60_000 }).toBe(count);
  control.page().off('download', collect);
  const files = await Promise.all(
    downloads.map(async (download) => ({
      name: download.suggestedFilename(),
      buffer: await readFile(await download.path()),
    })),
  );
  return files.sort((a, b) => a.name.localeCompare(b.name));
}

/** The mounted tiles' post ids as a person reads them; recycling makes DOM order meaningless. */
export const tileOrder = (page) =>
  tiles(page).evaluateAll((nodes) =>
    nodes
      .map((node) => ({ id: node.dataset.testid.slice(5), box: node.getBoundingClientRect() }))
      .sort((a, b) => Math.round((a.box.y - b.box.y) / 50) || a.box.x - b.box.x)
      .map(({ id }) => id),
  );
