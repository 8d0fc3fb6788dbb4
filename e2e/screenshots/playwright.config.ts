import { defineConfig } from '@playwright/test';

import tests from '../../playwright.config';

export default defineConfig(tests, {
  testDir: '.',
  testMatch: 'readme.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 300_000,
  use: { deviceScaleFactor: 2, actionTimeout: 30_000 },
});
