import { createReport } from '@tidyround/domain/reports/reports';
import { randomUUID } from 'node:crypto';
import { readdir, stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { onCluster } from '../../dev/database.js';
import {
  backUp,
  getTlsVariables,
  restoreBackup,
} from '../../server/cli/backups.js';
import { createServer } from '../../server/createServer.js';
import { createPool } from '../../server/db/pool.js';
import { housekeeping } from '../../server/jobs/housekeeping.js';
import {
  createFileSystemPhotoStore,
  thumbKeyOf,
} from '../../server/photos/fileSystemPhotoStore.js';
import { offline } from '../support/device.js';
import { DAY_MINUTES } from '../support/durations.js';
import { test } from '../support/fixtures.js';
import { jpeg } from '../support/pictures.js';
import { admin } from '../support/processes.js';

const titlesOf = reports => reports.map(({ title }) => title);

const reportWithPhoto = async (agent, title) => {
  const id = randomUUID();
  const { id: ownerId } = await agent.create('reports', {
    title,
    photoIds: [id],
  });
  return (
    await agent.upload(
      '/photos',
      { id, ownerType: 'report', ownerId },
      await jpeg(),
    )
  ).body;
};

test('after a restore, a device that was ahead resets and keeps its queue', async ({
  server,
  company: { agent },
  deviceOf,
}) => {
  const photo = await reportWithPhoto(agent, 'Before the backup');
  const phone = await deviceOf(agent);
  const folder = path.join(server.photoDir, 'backup');
  expect(await admin(server, 'backup', folder)).toMatchObject({
    code: 0,
    stderr: '',
  });

  await agent.create('reports', { title: 'After the backup' });
  await phone.sync();
  await phone.connect(offline);
  await phone.submit(createReport, { title: 'Still queued' });
  expect(phone.records().all('reports')).toHaveLength(3);

  const connection = {
    ...server.connection,
    database: `${server.connection.database}_restored`,
  };
  const photoDir = path.join(server.photoDir, 'restored');
  await onCluster(`create database ${connection.database}`);
  expect((await admin(server, 'restore', folder)).stderr).toMatch(/not empty/);
  expect(
    await admin({ connection, photoDir }, 'restore', folder),
  ).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(
      /account log .* is missing[^]*repeat what is never resent/,
    ),
    stderr: '',
  });

  const pool = createPool(connection);
  const photoStore = createFileSystemPhotoStore(photoDir);
  const restored = await createServer({
    pool,
    photoStore,
    clock: server.clock,
  });
  onTestFinished(() => restored.close(0).then(() => pool.end()));
  const url = await restored.listen(0, '127.0.0.1');
  await phone.connect((sent, deliver) => {
    sent.baseURL = url;
    return deliver();
  });
  await phone.signIn(agent);

  expect(titlesOf(phone.records().all('reports'))).toEqual([
    'Before the backup',
    'Still queued',
  ]);
  expect(phone.outbox().waiting).toEqual([]);
  expect(await photoStore.get(photo.objectKey)).toEqual(
    await server.photoStore.get(photo.objectKey),
  );
});

test('the operator promotes a disabled agent to an active manager', async ({
  server,
  company: { manager, agent },
}) => {
  await manager.edit('users', agent.id, { active: false });
  await admin(server, 'promote', agent.login);

  expect(await manager.read(`/users/${agent.id}`)).toMatchObject({
    role: 'manager',
    active: true,
  });
});

test('only the server’s user can read a restored photo directory', async ({
  server,
}) => {
  const backupDirectory = path.join(server.photoDir, 'mode-backup');
  const photoDir = path.join(server.photoDir, 'mode-restored');
  const database = `${server.connection.database}_mode`;
  await backUp(server.connection, server.photoDir, backupDirectory);
  await onCluster(`create database ${database}`);
  await restoreBackup(
    { ...server.connection, database },
    photoDir,
    backupDirectory,
  );

  expect((await stat(photoDir)).mode & 0o777).toBe(0o700);
});

test('a backup copies a photo whose thumbnail is lost', async ({
  server,
  company: { agent, orgId },
}) => {
  const { objectKey } = await reportWithPhoto(agent, 'Leak');
  await server.photoStore.remove(thumbKeyOf(objectKey));
  const backupDirectory = path.join(server.photoDir, 'without-thumbnail');

  await backUp(server.connection, server.photoDir, backupDirectory);

  expect(await readdir(backupDirectory)).toContain('database.dump');
  expect(await readdir(path.join(backupDirectory, 'photos', orgId))).toEqual([
    path.basename(objectKey),
  ]);
});

test('housekeeping deletes the notifications that are over 90 days old', async ({
  server,
  company: { agent, plan },
}) => {
  await plan();
  server.clock.advance(2 * DAY_MINUTES);
  await plan({ date: '2027-03-08' });
  const [, recent] = await agent.list('notifications');

  server.clock.advance(89 * DAY_MINUTES);
  await housekeeping.run(server.context);

  const { rows } = await server.pool.query(
    'select id from notifications where user_id = $1',
    [agent.id],
  );
  expect(rows).toEqual([{ id: recent.id }]);
});

test('housekeeping keeps idempotency keys', async ({
  server,
  company: { agent },
}) => {
  const send = () =>
    agent.post('/reports', { title: 'Leak' }, { 'Idempotency-Key': 'first' });
  const { body: report } = await send();

  server.clock.advance(50 * DAY_MINUTES);
  await agent.read('/sync');
  server.clock.advance(50 * DAY_MINUTES);
  await housekeeping.run(server.context);

  expect((await send()).body.id).toBe(report.id);
});

test('housekeeping deletes only the old files that no record holds', async ({
  server,
  company: { agent, orgId },
}) => {
  const kept = await reportWithPhoto(agent, 'Kept');
  const dropped = await reportWithPhoto(agent, 'Dropped');
  await agent.edit('reports', dropped.ownerId, { photoIds: [] });
  const keys = async () =>
    (await server.photoStore.list(orgId)).map(({ key }) => key);
  const now = new Date(server.clock.now());
  for (const key of await keys())
    await utimes(path.join(server.photoDir, key), now, now);

  await housekeeping.run(server.context);
  expect(await keys()).toHaveLength(4);

  server.clock.advance(2 * DAY_MINUTES);
  await housekeeping.run(server.context);
  expect(await keys()).toEqual([
    kept.objectKey,
    kept.objectKey.replace('.jpg', '.thumb.jpg'),
  ]);
});

test('a cursor from before the forgotten removals resets', async ({
  server,
  company: { agent },
}) => {
  const { id } = await agent.create('reports', {
    title: 'Leak',
    photoIds: [randomUUID()],
  });
  const before = await agent.read('/sync');
  await agent.edit('reports', id, { photoIds: [] });
  server.clock.advance(50 * DAY_MINUTES);
  const after = await agent.read('/sync');
  server.clock.advance(50 * DAY_MINUTES);
  await housekeeping.run(server.context);

  expect((await agent.read(`/sync?cursor=${before.cursor}`)).reset).toBe(true);
  expect((await agent.read(`/sync?cursor=${after.cursor}`)).reset).toBe(false);
});

test('pg_dump verifies the database’s certificate as the server does', () => {
  expect(
    getTlsVariables({ ssl: {}, sslmode: 'verify-full', sslrootcert: 'ca.pem' }),
  ).toEqual({ PGSSLMODE: 'verify-full', PGSSLROOTCERT: 'ca.pem' });
});
