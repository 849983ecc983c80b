import { getCountedTime } from '@tidyround/domain/interventions/countedTime';
import { createReport } from '@tidyround/domain/reports/reports';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test as baseTest,
} from 'vitest';
import { FORMAT } from '../../src/Controllers/Storage/keyValueStorage.js';
import { countRows } from '../formats/countRows.js';
import {
  drainQueue,
  installStorage,
  launchDevice,
  signInAfterRestore,
  startRestoredServer,
  startUpgradedServer,
} from '../formats/openSnapshot.js';
import {
  getBackupDirectory,
  listVersions,
  readSnapshotJson,
} from '../formats/snapshot.js';
import { clientFor } from '../support/client.js';
import { START } from '../support/server.js';

// The methods of the storage and of the keychain that write.
const CHANGE_METHODS = ['setMany', 'removeMany', 'set'];

const listReportTitles = device =>
  device
    .records()
    .all('reports')
    .map(({ title }) => title);

/** Returns the sorted field names of the confirmed records on `device`, by entity. */
const listCachedFields = device =>
  Object.fromEntries(
    Object.entries(device.state().records.snapshot).map(([entity, rows]) => [
      entity,
      [...new Set([...rows.values()].flatMap(Object.keys))].sort(),
    ]),
  );

/**
 * Launches `device` on the storage of `version`, until its first sync attempt ends.
 * With `crashChangeNumber`, it is killed instead of making that storage change, counted from 1.
 */
const runFirstLaunch = async (device, version, crashChangeNumber) => {
  device.kill();
  installStorage(device, version, 'device');
  let changeCount = 0;
  const crash = new Promise(resolve => {
    device.onStep = methodName => {
      if (!CHANGE_METHODS.includes(methodName)) return;
      changeCount += 1;
      if (changeCount !== crashChangeNumber) return;
      device.kill();
      resolve('crashed');
    };
  });
  const launch = device
    .restart()
    .then(device.sync)
    .then(() => 'completed');

  const outcome = await Promise.race([crash, launch]);
  device.onStep = () => {};
  return { outcome, changeCount };
};

describe.for(listVersions())('format version %s', version => {
  const {
    tokens,
    recordsByEntity,
    responsesByPath = {},
  } = readSnapshotJson(version, 'manager');

  describe('as it was stored', () => {
    let server, manager, tablesBeforeMigration;

    beforeAll(async () => {
      server = await startUpgradedServer(version, {
        beforeMigration: async pool => {
          tablesBeforeMigration = await countRows(pool);
        },
      });
      manager = clientFor(server, tokens);
      return server.stop;
    });

    const test = baseTest.extend({
      device: async ({}, provide) => {
        const device = await launchDevice(server, version, 'device');
        await provide(device);
        device.kill();
      },
    });

    test('the migrations delete no row', async () => {
      const tables = await countRows(server.pool);

      for (const { oid, name, rowCount } of tablesBeforeMigration) {
        const migrated = tables.find(table => table.oid === oid);
        expect(migrated?.rowCount, name).toBeGreaterThanOrEqual(rowCount);
      }
    });

    test('the database serves every stored record', async () => {
      for (const [entity, expectedRecords] of Object.entries(recordsByEntity)) {
        expect(await manager.list(entity), entity).toMatchObject(
          expectedRecords,
        );
      }
    });

    baseTest.for(Object.keys(responsesByPath))(
      'the database serves %s',
      async viewPath => {
        expect(await manager.read(viewPath)).toMatchObject(
          responsesByPath[viewPath],
        );
      },
    );

    test('a supervisor with no team reads the work that they planned, without its hours', async () => {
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

    test('the photo store serves a stored photo unchanged', async () => {
      const [{ id, objectKey }] = recordsByEntity.photos;
      const filePath = join(getBackupDirectory(version), 'photos', objectKey);

      expect(await manager.read(`/photos/${id}/file`)).toEqual(
        await readFile(filePath),
      );
    });

    test('the device shows its cached and queued records offline', ({
      device,
    }) => {
      expect(listReportTitles(device)).toEqual([
        'Leak under the sink',
        'Queued report',
      ]);
    });

    test('the device keeps its refused write, and finds no damaged one', ({
      device,
    }) => {
      expect(device.outbox()).toMatchObject({
        refused: [{ method: 'DELETE', entity: 'orders' }],
        damaged: [],
      });
    });

    test('the device applies its queued tap to a cached work time offline', ({
      device,
    }) => {
      const [workTime] = device.records().all('work-times');

      expect(getCountedTime(workTime, START).clock).toBe('stopped');
    });

    // A launch on the current format converts nothing.
    if (Number(version) < FORMAT) {
      test('the device opens the same after a crash at any storage change of its first launch', async ({
        device,
      }) => {
        const { outbox, view } = device.state();
        const { changeCount } = await runFirstLaunch(device, version);
        expect(changeCount).toBeGreaterThan(0);

        for (
          let changeNumber = 1;
          changeNumber <= changeCount;
          changeNumber++
        ) {
          const { outcome } = await runFirstLaunch(
            device,
            version,
            changeNumber,
          );
          await device.restart();

          const label = `change ${changeNumber} of ${changeCount}`;
          expect(outcome, label).toBe('crashed');
          expect(device.state().outbox, label).toEqual(outbox);
          expect(device.state().view.snapshot, label).toEqual(view.snapshot);
        }
      });
    }

    test('the device opens on a full disk', async ({ device }) => {
      const { view } = device.state();
      device.kill();
      installStorage(device, version, 'device');
      device.disk.isFull = true;

      await device.restart();

      expect(device.state().view.snapshot).toEqual(view.snapshot);
    });
  });

  describe('once the device has submitted its draft and synced', () => {
    let manager, device, fieldsBeforeSync;

    const listPhotoStatuses = async reportTitle => {
      const reports = await manager.list('reports');
      const { id } = reports.find(({ title }) => title === reportTitle);
      const photos = await manager.list(`photos?ownerId=${id}`);
      return photos.map(({ status }) => status);
    };

    beforeAll(async () => {
      const server = await startUpgradedServer(version);
      manager = clientFor(server, tokens);
      device = await launchDevice(server, version, 'device');
      fieldsBeforeSync = listCachedFields(device);

      const [draft] = await device.userSession().drafts.list('reports');
      await device.submit(createReport, draft.values);
      await drainQueue(device, server);
      device.kill();
      return server.stop;
    });

    baseTest.for(['Queued report', 'Draft report'])(
      'the server has "%s" with its photo',
      async title => {
        expect(await listPhotoStatuses(title)).toEqual(['uploaded']);
      },
    );

    baseTest('the server has the queued tap', async () => {
      const [{ id }] = device.records().all('interventions');

      expect(await manager.read(`/interventions/${id}`)).toMatchObject({
        status: 'done',
      });
    });

    baseTest(
      'the cached records already had the fields that the server now sends',
      () => {
        expect(listCachedFields(device)).toMatchObject(fieldsBeforeSync);
      },
    );
  });

  baseTest(
    'writes that the earlier app already sent are accepted once',
    async () => {
      const server = await startUpgradedServer(version);
      onTestFinished(server.stop);
      const device = await launchDevice(server, version, 'device');
      onTestFinished(device.kill);
      const manager = clientFor(server, tokens);
      const { storage } = readSnapshotJson(version, 'device');
      const writes = Object.values(storage)
        .map(text => JSON.parse(text).value)
        .filter(value => value?.path && value.state === 'waiting')
        .map(({ key, method, path, body }) => ({ key, method, path, body }));
      const { tokenStore, account } = device.userSession();
      const agent = clientFor(server, await tokenStore.getTokens(account));
      await agent.post('/batch', { writes });
      const expectedReports = await manager.list('reports');
      expect(expectedReports).toHaveLength(2);

      await drainQueue(device, server);

      expect(device.outbox().refused).toMatchObject([{ entity: 'orders' }]);
      expect(await manager.list('reports')).toEqual(expectedReports);
    },
  );

  baseTest(
    'a restore of the backup takes the queue of the device',
    async () => {
      const server = await startRestoredServer(version);
      onTestFinished(server.stop);
      const device = await launchDevice(server, version, 'device');
      onTestFinished(device.kill);

      await signInAfterRestore(device, server);
      await drainQueue(device, server);
      await device.sync();

      const { reports, photos } = device.state().records.snapshot;
      expect([...reports.values()]).toMatchObject([
        { title: 'Leak under the sink' },
        { title: 'Queued report' },
      ]);
      expect([...photos.values()]).toMatchObject([
        { status: 'uploaded' },
        { status: 'uploaded' },
      ]);
    },
  );
});
