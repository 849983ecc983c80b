import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const NATIVE_MODULES = /(?<!\/test)\/(server|domain)\//;

export default defineConfig({
  test: {
    include: ['test/{domain,server,app,project}/**/*.test.js'],
    globalSetup: 'test/support/template.js',
    // Each file has its own database and server, so a worker can reuse its imports.
    isolate: false,
    // Plain modules, which Node loads and runs faster than Vite's module runner does.
    server: { deps: { external: [NATIVE_MODULES] } },
    // Fewer minor garbage collections.
    execArgv: ['--max-semi-space-size=64'],
    // The default leaves one core unused, which is half of a 2-core machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    // These only end a test that hangs: nothing here measures time.
    testTimeout: 600_000,
    hookTimeout: 300_000,
    teardownTimeout: 300_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
