import { test as base } from 'vitest';
import { createCompany } from './company.js';
import { createDevice } from './device.js';
import { startProcess } from './processes.js';
import { START, startServer } from './server.js';

/** Vitest's `test`, with a `server` per file, and a `company` and devices per test. */
export const test = base.extend({
  serverOptions: [({}, provide) => provide({}), { scope: 'file' }],

  server: [
    async ({ serverOptions }, provide) => {
      const server = await startServer(serverOptions);
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],

  /** The production entry point on the database of `server`, with a 512 MB heap. */
  host: [
    async ({ server }, provide) => {
      const host = await startProcess(server);
      await provide(host);
      await host.kill();
    },
    { scope: 'file' },
  ],

  company: async ({ server }, provide) => {
    server.clock.set(START);
    await provide(await createCompany(server));
  },

  /** Gives a device on which this person has signed in and synced. */
  deviceOf: async ({ server }, provide) => {
    const devices = [];
    await provide(async (person, options) => {
      const device = await createDevice(server, options);
      devices.push(device);
      await device.signIn(person);
      return device;
    });
    devices.forEach(device => device.kill());
  },
});
