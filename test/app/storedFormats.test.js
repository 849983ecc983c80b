import { getCountedTime } from '@tidyround/domain/interventions/countedTime';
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
import { START, startServer } from '../support/server.js';

const drainQueue = async (device, server) => {
  await device.connect(routeRequestsTo(server));
  await device.until(() => device.outbox().waitingCount === 0);
};

const installSnapshot = (device, version) =>
  Object.assign(
    device.disk,
    deserializeDisk(readSnapshotJson(version, 'device')),
  );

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
      installSnapshot(device, version);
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

  test('a supervisor with no team reads the work that they planned, without its hours', async ({
    server,
  }) => {
    const [{ orgId, createdBy }] = recordsByEntity.assignments;
    const actor = { id: createdBy, orgId, role: 'supervisor' };

    const read = entity =>
      server.context.store.read(
        { actor, reach: [actor.id] },
        ({ findRecords }) => findRecords(entity),
      );

    for (const entity of ['assignments', 'interventions']) {
      expect(await read(entity), entity).toContainEqual(
        expect.objectContaining({ id: recordsByEntity[entity][0].id }),
      );
    }
    expect(await read('work-times')).toEqual([]);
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

  test('the cached records have the fields that the server now sends', async ({
    server,
    device,
  }) => {
    const listFields = () =>
      Object.entries(device.state().records.snapshot).flatMap(
        ([entity, rows]) =>
          [...rows.values()].flatMap(record =>
            Object.keys(record).map(field => `${entity}.${field}`),
          ),
      );
    const cachedEntities = Object.keys(device.state().records.snapshot);
    const cachedFields = listFields();

    await drainQueue(device, server);

    const missingFields = listFields().filter(
      field =>
        cachedEntities.includes(field.split('.')[0]) &&
        !cachedFields.includes(field),
    );
    expect([...new Set(missingFields)]).toEqual([]);
  });

  test.for([1, 2, 3])(
    'the device opens the same after a crash at storage change %i of its first launch',
    async (changeNumber, { device }) => {
      const { outbox, view } = device.state();
      device.kill();
      installSnapshot(device, version);
      let changeCount = 0;
      await new Promise(resolve => {
        device.onStep = name => {
          const isChange = ['setMany', 'removeMany'].includes(name);
          if (isChange && ++changeCount === changeNumber)
            resolve(device.kill());
        };
        device.restart().then(resolve);
      });

      device.onStep = () => {};
      await device.restart();

      expect(device.state().outbox).toEqual(outbox);
      expect(device.state().view.snapshot).toEqual(view.snapshot);
    },
  );

  test('the device opens on a full disk', async ({ device }) => {
    const { view } = device.state();
    device.kill();
    installSnapshot(device, version);
    device.disk.isFull = true;

    await device.restart();

    expect(device.state().view.snapshot).toEqual(view.snapshot);
  });

  test('writes that the earlier app already sent are accepted once', async ({
    server,
    manager,
    device,
  }) => {
    const { storage, keychain } = readSnapshotJson(version, 'device');
    const writes = Object.values(storage)
      .map(text => JSON.parse(text).value)
      .filter(value => value?.path && value.state === 'waiting')
      .map(({ key, method, path, body }) => ({ key, method, path, body }));
    const agent = clientFor(server, JSON.parse(keychain).current);
    await agent.post('/batch', { writes });
    const expectedReports = await manager.list('reports');
    expect(expectedReports).toHaveLength(2);

    await drainQueue(device, server);

    expect(device.outbox().refused).toMatchObject([{ entity: 'orders' }]);
    expect(await manager.list('reports')).toEqual(expectedReports);
  });

  test('the device applies its queued tap to a cached work time offline', ({
    device,
  }) => {
    const [workTime] = device.records().all('work-times');

    expect(getCountedTime(workTime, START).clock).toBe('stopped');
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
