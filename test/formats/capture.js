import { entities } from '@tidyround/domain/commands/registry';
import { program } from 'commander';
import assert from 'node:assert/strict';
import { backUp } from '../../server/cli/backups.js';
import { explainingSetup } from '../../server/cli/setupProblems.js';
import { createCompany } from '../support/company.js';
import { createDevice } from '../support/device.js';
import { startServer } from '../support/server.js';
import prepareTemplate from '../support/template.js';
import { seedDatabase } from './seedDatabase.js';
import { seedDevice } from './seedDevice.js';
import {
  DEVICE_OPTIONS,
  getBackupDirectory,
  routeRequestsTo,
  serializeDisk,
  writeSnapshotJson,
} from './snapshot.js';

const listRecordsByEntity = async client => {
  const recordsByEntity = {};
  for (const { name } of entities) {
    recordsByEntity[name] = await client.list(name);
    assert.notEqual(
      recordsByEntity[name].length,
      0,
      `seedDatabase created no record of entity "${name}"`,
    );
  }
  return recordsByEntity;
};

const captureSnapshot = async (server, version) => {
  const company = await createCompany(server);
  await seedDatabase(company);

  const device = await createDevice(server, DEVICE_OPTIONS);
  device.network = routeRequestsTo(server);
  await device.signIn(company.agent);
  await seedDevice(device, company);
  device.kill();

  const recordsByEntity = await listRecordsByEntity(company.manager);
  await backUp(server.connection, server.photoDir, getBackupDirectory(version));
  writeSnapshotJson(version, 'device', serializeDisk(device.disk));
  writeSnapshotJson(version, 'manager', {
    tokens: company.manager.tokens,
    recordsByEntity,
  });
};

const [formatVersion] = program
  .description(
    'Saves a database backup and a device storage for the stored-format tests',
  )
  .argument('<version>', 'the format version, which names the output directory')
  .parse().args;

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
