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
