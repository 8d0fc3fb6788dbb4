import { expect } from '@playwright/test';

/** The desktop page in a browser context of its own, with a mouse and a wide screen. */
export async function openDesktop(browser, baseURL) {
  const context = await browser.newContext({
    baseURL,
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
    isMobile: false,
  });
  const page = await context.newPage();
  await page.goto('/desktop');
  return page;
}

export async function pairDesktop(page, code, label = 'Studio iMac') {
  await page.getByLabel('Pairing code').fill(code);
  await page.getByLabel('Name this computer').fill(label);
  await page.getByRole('button', { name: 'Pair', exact: true }).click();
  await expect(page.getByText(`Paired as ${label}`)).toBeVisible();
}

/** One for each post, in order. `data-post` is the post's id. */
export const desktopTiles = (page) => page.locator('#grid .tile');

/** The tiles' pictures that have arrived. */
export const desktopPictures = (page) => page.locator('#grid img');

/** Picks paths or `{ name, mimeType, buffer }` files, and waits until each is sent or refused. */
export async function uploadFromDesktop(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Add photos/ }).click();
  await (await chooser).setFiles(files);
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
}
