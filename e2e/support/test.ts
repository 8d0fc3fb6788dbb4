import { test as base, expect } from '@playwright/test';

import { startServer } from './server';

export { expect };

export const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error.stack));
    await use(page);
    expect(uncaught).toEqual([]);
  },
});
