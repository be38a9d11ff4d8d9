import { readFileSync, readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createI18n } from '@civar/domain/i18n/instance';
import { DEMO_AREA } from '../../dev/town/index.js';
import { test as base, expectAccessible } from '../e2e/support/test.js';

const resolvePath = relative =>
  fileURLToPath(new URL(`../../${relative}`, import.meta.url));

/** Loads the app's translations, so that a test can run in either language. */
function createTranslator(language) {
  const directory = resolvePath(`src/i18n/${language}/`);
  const bundles = readdirSync(directory)
    .filter(file => file.endsWith('.json'))
    .map(file => JSON.parse(readFileSync(directory + file)));
  return createI18n({ [language]: bundles }).getFixedT(language);
}

/** Simulates the system text size by scaling the style sheet's font sizes. */
function scaleText(scale) {
  for (const { style } of document.getElementById('react-native-stylesheet')
    .sheet.cssRules) {
    for (const name of ['fontSize', 'lineHeight']) {
      if (style?.[name].endsWith('px')) {
        style[name] = `calc(${style[name]} * ${scale})`;
      }
    }
  }
}

/**
 * `takeScreenshot(name, {height})` writes build/screens/<project>/<name>.png
 * and runs axe. `height` enlarges the viewport for long screens.
 */
export const test = base.extend({
  serverOptions: [{ env: DEMO_AREA }, { option: true }],
  fontScale: [1, { option: true }],

  t: ({ locale }, provide) => provide(createTranslator(locale.slice(0, 2))),

  async takeScreenshot({ page, viewport, fontScale }, provide, { project }) {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport.width > 320 ? { top: 47, bottom: 24 } : { top: 20 },
    });
    await provide(async (name, { height = viewport.height } = {}) => {
      await page.setViewportSize({ ...viewport, height });
      await page.evaluate(scaleText, fontScale);
      await page.waitForTimeout(700);
      await page.screenshot({
        path: resolvePath(`build/screens/${project.name}/${name}.png`),
      });
      await expectAccessible(page);
      await page.setViewportSize(viewport);
    });
  },
});
