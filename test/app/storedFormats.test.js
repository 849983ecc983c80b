import { describe, expect, test as baseTest } from 'vitest';
import {
  DEVICE_OPTIONS,
  deserializeDisk,
  getBackupDirectory,
  listVersions,
  readSnapshotJson,
  routeRequestsTo,
} from '../formats/snapshot.js';
import { clientFor } from '../support/client.js';
import { createDevice, offline } from '../support/device.js';
import { startServer } from '../support/server.js';

const drainQueue = async (device, server) => {
  await device.connect(routeRequestsTo(server));
  await device.until(() => device.outbox().waitingCount === 0);
};

describe.for(listVersions())('format version %s', version => {
  const { tokens, recordsByEntity } = readSnapshotJson(version, 'manager');

  const test = baseTest.extend({
    server: async ({}, provide) => {
      const server = await startServer({
        backupDirectory: getBackupDirectory(version),
      });
      await provide(server);
      await server.stop();
    },

    manager: ({ server }, provide) => provide(clientFor(server, tokens)),

    device: async ({ server }, provide) => {
      const device = await createDevice(server, DEVICE_OPTIONS);
      device.network = offline;
      Object.assign(
        device.disk,
        deserializeDisk(readSnapshotJson(version, 'device')),
      );
      await device.restart();
      await provide(device);
      device.kill();
    },
  });

  test('the database serves every stored record', async ({ manager }) => {
    for (const [entity, expectedRecords] of Object.entries(recordsByEntity)) {
      expect(await manager.list(entity), entity).toMatchObject(expectedRecords);
    }
  });

  test('a supervisor with no team reads the work that they planned', async ({
    server,
  }) => {
    const [{ orgId, createdBy }] = recordsByEntity.assignments;
    const actor = { id: createdBy, orgId, role: 'supervisor' };

    for (const entity of ['assignments', 'interventions', 'work-times']) {
      const records = await server.context.store.read(
        { actor, reach: [actor.id] },
        ({ findRecords }) => findRecords(entity),
      );
      expect(records, entity).toContainEqual(
        expect.objectContaining({ id: recordsByEntity[entity][0].id }),
      );
    }
  });

  test('the photo store serves a stored photo', async ({ manager }) => {
    const [photo] = recordsByEntity.photos;

    const response = await manager.get(`/photos/${photo.id}/file`);

    expect(response.status).toBe(200);
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('the device loads its cache, queue and drafts offline', async ({
    device,
  }) => {
    const reportTitles = device
      .records()
      .all('reports')
      .map(({ title }) => title);

    expect(reportTitles).toEqual(['Leak under the sink', 'Queued report']);
    expect(device.outbox().refused).toMatchObject([
      { method: 'DELETE', entity: 'orders' },
    ]);
    expect(await device.userSession().drafts.list('reports')).toMatchObject([
      { name: 'new', values: { title: 'Draft report' } },
    ]);
  });

  test('the device sends its queued writes and photos', async ({
    server,
    manager,
    device,
  }) => {
    await drainQueue(device, server);

    expect(await manager.list('interventions')).toMatchObject([
      { status: 'done' },
    ]);
    expect(await manager.list('reports')).toContainEqual(
      expect.objectContaining({ title: 'Queued report' }),
    );
    expect(await manager.list('photos')).toMatchObject([
      { status: 'uploaded' },
      { status: 'uploaded' },
    ]);
  });
});
