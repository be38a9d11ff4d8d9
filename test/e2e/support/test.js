import { test as base, expect } from '@playwright/test';
import {
  createMigratedDatabase,
  startTestServer,
} from '../../support/server.js';
import { startAppDriver } from './appDriver.js';

export { expectAccessible } from './accessibility.js';
export { expect };

/**
 * Provides `server` and `app`, and fails a test on any console error or
 * warning.
 */
export const test = base.extend({
  serverOptions: [{}, { option: true }],

  // Copying a migrated database is cheaper than migrating an empty one.
  templateDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern.
    async ({}, provide) => {
      const database = await createMigratedDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],

  async server({ serverOptions, templateDatabase }, provide) {
    const server = await startTestServer({
      templateName: templateDatabase.name,
      ...serverOptions,
    });
    await provide(server);
    await server.stop();
  },

  async app({ page, server }, provide) {
    const consoleErrors = [];
    page.on('pageerror', error => consoleErrors.push(error.stack));
    page.on('console', message => {
      // Chromium logs every failed request itself.
      const isAppMessage = !/^(Failed to load resource|WebSocket)/.test(
        message.text(),
      );
      if (isAppMessage && ['error', 'warning'].includes(message.type())) {
        consoleErrors.push(message.text());
      }
    });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const app = await startAppDriver(page, server);
    await provide(app);
    await app.stop();
    expect(consoleErrors).toEqual([]);
  },
});
