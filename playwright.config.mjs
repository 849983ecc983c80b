import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium.js';
import { FAKE_CAMERA_ARGS } from './test/browser/camera.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/template.js',
  // Plain modules, which Playwright would otherwise pass through Babel.
  build: { external: ['**/server/**', '**/domain/**'] },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // These only end a test that hangs: nothing here measures time.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    launchOptions: launchOptions({
      extraArgs: FAKE_CAMERA_ARGS,
      prefersHeadlessShell: true,
    }),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 60_000,
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
