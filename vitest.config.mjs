import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{domain,server,app,project}/**/*.test.js'],
    globalSetup: 'test/support/template.js',
    // Each file has its own database and server, so a worker can reuse its imports.
    isolate: false,
    // The default leaves one core unused, which is half of a 2-core machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    // These only end a test that hangs: nothing here measures time.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    teardownTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
