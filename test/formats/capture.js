import { entities } from '@tidyround/domain/commands/registry';
import { program } from 'commander';
import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { backUp } from '../../server/cli/backups.js';
import { explainingSetup } from '../../server/cli/setupProblems.js';
import { FORMAT } from '../../src/Controllers/Storage/keyValueStorage.js';
import { createCompany } from '../support/company.js';
import { createDevice } from '../support/device.js';
import { startServer } from '../support/server.js';
import prepareTemplate from '../support/template.js';
import { countRows } from './countRows.js';
import { seedDatabase } from './seedDatabase.js';
import { seedDevice } from './seedDevice.js';
import { seedSharedDevice } from './seedSharedDevice.js';
import {
  DEVICE_OPTIONS,
  getBackupDirectory,
  routeRequestsTo,
  serializeDisk,
  writeSnapshotJson,
} from './snapshot.js';

// The server deletes their rows once they are handled or have expired.
const TRANSIENT_TABLES = [
  'account_events',
  'files_to_erase',
  'no_start_alerts',
  'sign_in_codes',
  'throttle',
];

// Stored data that is no entity's record.
const VIEW_PATHS = ['/logo', '/payroll?month=2027-02'];

const assertEveryTableIsSeeded = async pool => {
  const emptyTables = (await countRows(pool))
    .filter(
      ({ name, rowCount }) =>
        rowCount === 0 && !TRANSIENT_TABLES.includes(name),
    )
    .map(({ name }) => name);
  assert.deepEqual(
    emptyTables,
    [],
    `seedDatabase added no row to: ${emptyTables.join(', ')}`,
  );
};

const captureDatabase = async (server, manager, version) => {
  const recordsByEntity = {};
  for (const { name } of entities) {
    recordsByEntity[name] = await manager.list(name);
  }
  const responsesByPath = {};
  for (const path of VIEW_PATHS) {
    responsesByPath[path] = await manager.read(path);
  }
  await assertEveryTableIsSeeded(server.pool);

  const backupDirectory = getBackupDirectory(version);
  await rm(backupDirectory, { recursive: true, force: true });
  await backUp(server.connection, server.photoDir, backupDirectory);
  writeSnapshotJson(version, 'manager', {
    tokens: manager.tokens,
    recordsByEntity,
    responsesByPath,
  });
};

/** Runs `seed(device)` on a new device, and returns what it then stores. */
const captureDevice = async (server, seed) => {
  const device = await createDevice(server, DEVICE_OPTIONS);
  device.network = routeRequestsTo(server);
  await seed(device).finally(device.kill);
  assert.deepEqual(device.errors, []);
  return serializeDisk(device.disk);
};

const captureSnapshot = async (server, version) => {
  const company = await createCompany(server);
  const { siteCode } = await seedDatabase(company);
  const takeBackup = () => captureDatabase(server, company.manager, version);

  const ownDisk = await captureDevice(server, device =>
    seedDevice(device, company),
  );
  const sharedDisk = await captureDevice(server, device =>
    seedSharedDevice(device, { company, siteCode, takeBackup }),
  );
  writeSnapshotJson(version, 'device', ownDisk);
  writeSnapshotJson(version, 'sharedDevice', sharedDisk);
};

const [formatVersion] = program
  .description(
    'Saves a database backup and the storage of two devices for the stored-format tests',
  )
  .argument('<version>', 'the format version, which names the output directory')
  .parse().args;

// Protects the snapshots of earlier releases from being overwritten.
if (formatVersion !== String(FORMAT)) {
  program.error(
    `<version> must be ${FORMAT}, the format that this code stores`,
  );
}

await explainingSetup(async () => {
  const dropDatabases = await prepareTemplate();
  const server = await startServer();
  try {
    await captureSnapshot(server, formatVersion);
  } finally {
    await server.stop();
    await dropDatabases();
  }
});
