import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/template.js',
  // Plain modules, which Playwright would otherwise pass through Babel.
  build: { external: ['**/server/**', '**/domain/**'] },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // These only end a test that hangs: nothing here measures time.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
