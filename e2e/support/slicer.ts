import { expect } from '@playwright/test';

import { pickWith } from './actions';
import { openEditor } from './editors';

export async function previewIsDrawn(page) {
  await expect(page.getByTestId('picture-canvas').first()).toHaveAttribute('aria-busy', 'false', {
    timeout: 60_000,
  });
}

export async function openSlicerWith(page, file, count) {
  await openEditor(page, 'slicer');
  await pickWith(page.getByTestId('choose-photo'), file);
  await previewIsDrawn(page);
  if (count) await page.getByTestId('slide-count').fill(String(count));
}

/** Cancels a job once it is a third done. Resolves to the milliseconds until its dialog has gone. */
export const cancelPartWay = (page) =>
  // In the page itself, since a quick save could end between two of the test's steps.
  page.evaluate(async () => {
    const pause = () => new Promise((resolve) => setTimeout(resolve, 5));
    const cancel = () => document.querySelector('[data-testid=job-cancel]');
    while (!(document.querySelector('[role=progressbar]')?.ariaValueNow > 33)) await pause();
    const start = performance.now();
    cancel().click();
    while (cancel()) await pause();
    return performance.now() - start;
  });
