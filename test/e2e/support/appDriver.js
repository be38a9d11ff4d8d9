import { preview } from 'vite';
import { createPushPlugin } from '../../../dev/pushPlugin.js';
import { createApiProxy, createViteConfig } from '../../../dev/viteConfig.js';

/** Serves the built preview against `server` and returns a UI driver. */
export async function startAppDriver(page, server) {
  const previewServer = await preview({
    ...createViteConfig('production'),
    logLevel: 'silent',
    plugins: [createPushPlugin(server.services)],
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(server.url) },
  });
  const [url] = previewServer.resolvedUrls.local;

  // Inactive screens stay in the DOM with aria-hidden or inert.
  const filterVisible = locator =>
    locator.and(page.locator(':not([aria-hidden=true] *, [inert] *):visible'));
  const createRoleGetter = role => name =>
    page.getByRole(role, { name, exact: typeof name === 'string' });

  const app = {
    url,
    getButton: createRoleGetter('button'),
    getCheckbox: createRoleGetter('checkbox'),
    getField: createRoleGetter('textbox'),
    getHeading: createRoleGetter('heading'),
    getRadio: createRoleGetter('radio'),
    getSearchBox: createRoleGetter('searchbox'),
    getSwitch: createRoleGetter('switch'),
    getTab: createRoleGetter('tab'),
    getText: words => filterVisible(page.getByText(words)),

    /**
     * Launches the app. `link` is an optional deep link path such as 'duty',
     * `as` is a member to sign in, and other options set the preview's
     * controls.
     */
    async open({ link = '', as, ...controls } = {}) {
      await page.clock.install({ time: server.clock.now() });
      await page.addInitScript(
        ([center, rows]) => {
          window.areaCenter = center;
          if (localStorage.length === 0) {
            Object.entries(rows).forEach(([key, value]) =>
              localStorage.setItem(key, JSON.stringify(value)),
            );
          }
        },
        [
          server.area.center,
          {
            'preview.controls': controls,
            'preview.keychain': as?.tokens ?? null,
          },
        ],
      );
      await page.goto(`${url}#${link}`);
    },

    /** Opens a civar:// link while the app runs. */
    openLink: link =>
      page.evaluate(hash => (window.location.hash = hash), link),

    /** Waits for pending persistence, then reloads the app. */
    async relaunch() {
      await page.clock.runFor(1000);
      await page.reload();
    },

    setControls: changes =>
      page.evaluate(values => window.preview.set(values), changes),
    getControls: () => page.evaluate(() => window.preview.get()),
    getLastOpened: async () => (await app.getControls()).opened[0],

    /** Sets the connectivity state and blocks or unblocks API requests. */
    async setOffline(offline) {
      await (offline
        ? page.route('**/api/**', route => route.abort())
        : page.unroute('**/api/**'));
      await app.setControls({ offline });
    },

    /** Advances the server's and the browser's clocks to `instant`. */
    async setTime(instant) {
      server.clock.set(instant);
      await page.clock.fastForward(
        instant - (await page.evaluate(() => Date.now())),
      );
    },

    /** Waits until the roster and every category are persisted. */
    async waitForGuidePersisted() {
      const { total } = (await server.api.get('/categories')).body;
      await page.waitForFunction(
        count =>
          Object.keys(localStorage).filter(key =>
            /:(categoryPlaces|roster)\(.*#0$/.test(key),
          ).length === count,
        total + 1,
      );
    },

    async pullToRefresh() {
      await page.mouse.move(4, 300);
      await page.mouse.down();
      await page.mouse.move(4, 450);
      await page.mouse.up();
    },

    stop: () => previewServer.close(),
  };
  return app;
}
