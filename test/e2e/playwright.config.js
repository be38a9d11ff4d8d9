import { defineConfig } from '@playwright/test';
import { DEVICE_OPTIONS, getLaunchOptions } from './support/browser.js';

export default defineConfig({
  globalSetup: './support/buildPreview.js',
  outputDir: '../../build/test-results',
  fullyParallel: true,
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...DEVICE_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
