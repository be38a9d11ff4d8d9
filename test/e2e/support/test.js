import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/server.js';
import { startAppDriver } from './appDriver.js';

export { expect };

/**
 * Provides `server` and `app`, and fails a test on any console error or
 * warning.
 */
export const test = base.extend({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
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

/** Asserts that axe finds no WCAG A or AA violation on the current screen. */
export async function expectAccessible(page) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      ),
    ).toEqual([]);
  }).toPass({ timeout: 20_000 });
}
