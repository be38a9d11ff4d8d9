import { defineConfig } from '@playwright/test';
import { DEVICE_OPTIONS, getLaunchOptions } from './support/browser.js';

export default defineConfig({
  globalSetup: './support/buildPreview.js',
  outputDir: '../../build/test-results',
  fullyParallel: true,
  // A third worker keeps two cores busy while the others wait.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...DEVICE_OPTIONS,
    // A page lives for seconds, too briefly for V8's optimizers to pay off.
    launchOptions: getLaunchOptions(['--js-flags=--max-opt=1']),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
