import { expect } from '@playwright/test';

import { downloadsFrom, tileOrder } from './actions';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function openEditor(page, name) {
  await page.getByTestId('tab-create').tap();
  await page.getByTestId(`create-${name}`).tap();
  await expect(page.getByTestId('editor-save')).toBeVisible();
}

export const openTool = (page, name) => page.getByTestId(`tool-${name}`).tap();

export async function saveEditor(page) {
  await page.getByTestId('editor-save').tap();
  await expect(page.getByTestId('editor-save')).toBeHidden({ timeout: 60_000 });
  await expect(page.getByTestId('add-photos')).toBeVisible();
}

/** Opens the grid's first post and downloads its slides. It stays on that post. */
export async function exportFirstPost(page, count = 1) {
  await expect.poll(() => tileOrder(page)).not.toEqual([]);
  const [id] = await tileOrder(page);
  await page.getByTestId(`tile-${id}`).tap();
  const files = await downloadsFrom(page.getByTestId('save-slides'), count);
  return { id, slides: files.map(({ buffer }) => buffer) };
}

/** Counts React's commits, through the hook that its developer tools use. Call it before `goto`. */
export async function countRenders(page) {
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  return async (work) => {
    const before = await page.evaluate(() => window.commits);
    await work();
    return (await page.evaluate(() => window.commits)) - before;
  };
}
