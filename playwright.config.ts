import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phone, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
