import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  // A test waits for a quarter of its time, so three keep two cores busy.
  workers: Math.max(3, Math.floor(availableParallelism() * 0.75)),
  timeout: 120_000,
  // A wait ends as soon as it is met, so only a test that fails pays for a long one.
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...phone, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
