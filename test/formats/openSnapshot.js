import { setPassword } from '../../server/auth/accounts.js';
import { hashPassword } from '../../server/auth/passwords.js';
import { restoreBackup } from '../../server/cli/backups.js';
import { finishRestore } from '../../server/cli/finishRestore.js';
import { serverCaller } from '../../server/records/store.js';
import { PASSWORD, TIME_ZONE } from '../support/company.js';
import { createDevice, offline } from '../support/device.js';
import { startServer } from '../support/server.js';
import {
  DEVICE_OPTIONS,
  deserializeDisk,
  getBackupDirectory,
  readSnapshotJson,
  routeRequestsTo,
} from './snapshot.js';

// A capture starts at the same instant as a test server, and takes less than this.
const CAPTURE_MINUTES = 10;

/** Starts a server on the database of `version`, as an upgrade in place does. */
export const startUpgradedServer = async (version, options) => {
  const backupDirectory = getBackupDirectory(version);
  const server = await startServer({ backupDirectory, ...options });
  server.clock.advance(CAPTURE_MINUTES);
  return server;
};

/** Starts a server on the backup of `version`, after the steps of the `restore` command. */
export const startRestoredServer = async version => {
  const server = await startUpgradedServer(version, { load: restoreBackup });
  await finishRestore(server.context);
  return server;
};

export const installStorage = (device, version, name) =>
  Object.assign(device.disk, deserializeDisk(readSnapshotJson(version, name)));

/** Launches an offline device on the storage `name` of `version`. */
export const launchDevice = async (server, version, name) => {
  const device = await createDevice(server, DEVICE_OPTIONS);
  device.network = offline;
  installStorage(device, version, name);
  await device.restart();
  return device;
};

export const drainQueue = async (device, server) => {
  await device.connect(routeRequestsTo(server));
  await device.until(() => device.outbox().waitingCount === 0);
};

/** Lets the active user of `device` find that a restore has ended their sign-in, then signs them in. */
export const signInAfterRestore = async (device, server) => {
  const { user } = device.userSession().account;
  await device.connect(routeRequestsTo(server));
  // A snapshot does not record its passwords.
  await setPassword(
    server.context,
    serverCaller({ id: user.orgId, timeZone: TIME_ZONE }),
    user.id,
    { hash: await hashPassword(PASSWORD), isTemporary: false },
  );
  await device.signIn(user);
};
