import { defineConfig } from '@playwright/test';
import e2e from '../e2e/playwright.config.js';

const NARROW = { viewport: { width: 320, height: 640 } };
const TURKISH = { locale: 'tr-TR' };

export default defineConfig(e2e, {
  globalSetup: '../e2e/support/buildPreview.js',
  testMatch: '*.screens.js',
  timeout: 240_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'plain' },
    { name: 'narrow', use: { ...NARROW, ...TURKISH, colorScheme: 'dark' } },
    { name: 'large', use: { ...TURKISH, fontScale: 1.4 } },
  ],
});
