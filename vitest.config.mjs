import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{domain,server,app,project}/**/*.test.js'],
    globalSetup: 'test/support/template.js',
    // These only end a test that hangs: nothing here measures time.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    teardownTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
