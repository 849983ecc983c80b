import { takeBackup } from '../support/backups.js';
import { heal } from './faults.js';

/** Backs up the server. `world.restoreBackup` is set until `restoreServer` uses it. */
export const backUpServer = async (devices, world) => {
  // A sign-out deletes the journal, so the work that it left must be in the backup.
  for (const device of devices.filter(({ unsentReportId }) => unsentReportId)) {
    await heal(device, world);
  }
  world.restoreBackup = await takeBackup(world.server);
};

/** Stops the servers, restores the backup, and starts them again. */
export const restoreServer = async (devices, world) => {
  const { server, servers, restoreBackup, sabotage } = world;
  const users = devices.flatMap(device => device.users);
  const people = new Set(users.map(({ person }) => person));
  await servers.stop();
  await restoreBackup(people);
  world.restoreBackup = undefined;

  const { rows } = await server.pool.query('select key from idempotency_keys');
  const storedKeys = new Set(rows.map(({ key }) => key));
  for (const { witness } of users) witness.forgetUndoneVerdicts(storedKeys);
  for (const device of devices) {
    device.hasEndedSignIn = true;
    sabotage?.afterRestore?.(device);
  }
  await servers.start();
};
