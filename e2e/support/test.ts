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
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      // The browser's own reports, such as a request that failed, have no arguments.
      if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
    });
    await use(page);
    expect(errors).toEqual([]);
  },
});
