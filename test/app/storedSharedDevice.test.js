import { getPresence } from '@tidyround/domain/presence/presence';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { selectSharedUsers } from '../../src/Redux/session.js';
import {
  drainQueue,
  launchDevice,
  signInAfterRestore,
  startRestoredServer,
  startUpgradedServer,
} from '../formats/openSnapshot.js';
import {
  listVersions,
  readSnapshotJson,
  routeRequestsTo,
} from '../formats/snapshot.js';
import { clientFor } from '../support/client.js';
import { switchUser, syncAllUsers } from '../support/sharedDevice.js';

// Format 1 had no shared devices.
const VERSIONS = listVersions().filter(version => version !== '1');

const unlockAs = (device, name) =>
  switchUser(
    device,
    selectSharedUsers(device.state()).find(
      ({ displayName }) => displayName === name,
    ),
  );

describe.for(VERSIONS)('a shared device of format version %s', version => {
  let server, manager;

  const launchSharedDevice = async () => {
    const device = await launchDevice(server, version, 'sharedDevice');
    onTestFinished(device.kill);
    return device;
  };

  beforeAll(async () => {
    server = await startUpgradedServer(version);
    manager = clientFor(server, readSnapshotJson(version, 'manager').tokens);

    const device = await launchDevice(server, version, 'sharedDevice');
    device.network = routeRequestsTo(server);
    await syncAllUsers(device);
    await device.engine.deliverFieldWork();
    device.kill();
    return server.stop;
  });

  test('starts locked, and lists its users', async () => {
    const device = await launchSharedDevice();

    expect(device.state().session).toMatchObject({
      status: 'locked',
      sharedUsers: [
        { displayName: 'Tom Baker', waitingCount: 0 },
        { displayName: 'Jo Okafor', waitingCount: 1, isClockRunning: true },
      ],
    });
  });

  test('opens a user’s draft with their PIN, offline', async () => {
    const device = await launchSharedDevice();

    await unlockAs(device, 'Tom Baker');

    expect(await device.userSession().drafts.list('reports')).toMatchObject([
      { values: { title: 'Draft on a shared phone' } },
    ]);
  });

  test('sends a queued scan, which the stored site code confirms', async () => {
    const workTimes = await manager.list('work-times');

    expect(workTimes.map(getPresence)).toContain('scanned');
  });

  test('delivers the report and photo of a user who signed out', async () => {
    const reports = await manager.list('reports');
    const { id } = reports.find(
      ({ title }) => title === 'Report before signing out',
    );

    expect(await manager.list(`photos?ownerId=${id}`)).toMatchObject([
      { status: 'uploaded' },
    ]);
  });

  test('resends from its journal the report and photo that a restore lost', async () => {
    const restoredServer = await startRestoredServer(version);
    onTestFinished(restoredServer.stop);
    const device = await launchDevice(restoredServer, version, 'sharedDevice');
    onTestFinished(device.kill);
    await unlockAs(device, 'Jo Okafor');

    await signInAfterRestore(device, restoredServer);
    await drainQueue(device, restoredServer);
    await device.sync();

    const { reports, photos } = device.state().records.snapshot;
    expect([...reports.values()]).toMatchObject([
      { title: 'Acknowledged report' },
    ]);
    expect([...photos.values()]).toMatchObject([{ status: 'uploaded' }]);
  });
});
