import { test as base } from 'vitest';
import { createCompany } from './company.js';
import { createDevice } from './device.js';
import { START, startServer } from './server.js';

/** Vitest's `test`, with a `server` per file, and a `company` and devices per test. */
export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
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
