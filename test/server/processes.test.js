import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import { createPool } from '../../server/db/pool.js';
import { startJobs } from '../../server/jobs/schedule.js';
import { test } from '../support/fixtures.js';
import { jpeg } from '../support/pictures.js';
import { startProcess } from '../support/processes.js';
import { signInClient } from '../support/signIn.js';

const start = async (server, env) => {
  const started = await startProcess(server, env);
  onTestFinished(started.kill);
  return started;
};

/** Eight writers send 25 reports each, retrying as a phone does; `fault` strikes midway. */
const writeThrough = async (agent, fault) => {
  const acknowledged = [];
  let failures = 0;

  const writer = async () => {
    for (let count = 0; count < 25; count++) {
      const id = randomUUID();
      const send = async () => {
        const answer = await agent
          .post('/reports', { id, title: 'Leak' }, { 'Idempotency-Key': id })
          .catch(() => ({}));
        if (answer.status !== 201) failures++;
        return answer.status;
      };
      await expect.poll(send).toBe(201);
      if (acknowledged.push(id) === 40) await fault();
    }
  };
  await Promise.all(Array.from({ length: 8 }, writer));
  return { acknowledged: acknowledged.sort(), failures };
};

const storedIds = async agent =>
  (await agent.list('reports')).map(({ id }) => id).sort();

test('killing the server in the middle of writes loses none that it acknowledged', async ({
  server,
  company,
}) => {
  const host = await start(server);
  const agent = await signInClient(host, company.agent);

  const { acknowledged, failures } = await writeThrough(agent, async () => {
    await host.kill();
    host.url = (await start(server)).url;
  });

  expect(failures).toBeGreaterThan(0);
  expect(await storedIds(agent)).toEqual(acknowledged);
});

test('the server recovers by itself when its database connections are cut', async ({
  server,
  company,
}) => {
  const host = await start(server, { PGAPPNAME: company.orgId });
  const agent = await signInClient(host, company.agent);
  let cut;

  const { acknowledged } = await writeThrough(agent, async () => {
    cut = await server.pool.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1',
      [company.orgId],
    );
  });
  expect(cut.rowCount).toBeGreaterThan(1);
  expect(await storedIds(agent)).toEqual(acknowledged);

  const waiting = agent.read(
    `/sync?wait=25&cursor=${(await agent.read('/sync')).cursor}`,
  );
  await agent.create('reports', { title: 'Heard again' });
  expect((await waiting).changes.reports).toMatchObject([
    { title: 'Heard again' },
  ]);
});

test('two processes share receipts and photos, and wake each other’s pulls', async ({
  server,
  company,
}) => {
  const hosts = await Promise.all([start(server), start(server)]);
  const [here, there] = await Promise.all(
    hosts.map(host => signInClient(host, company.agent)),
  );
  const waiting = there.read(
    `/sync?wait=25&cursor=${(await here.read('/sync')).cursor}`,
  );

  const id = randomUUID();
  const { id: ownerId } = await here.create('reports', {
    title: 'Leak',
    photoIds: [id],
  });
  expect((await waiting).changes.reports).toMatchObject([{ id: ownerId }]);

  await here.upload(
    '/photos',
    { id, ownerType: 'report', ownerId },
    await jpeg(),
  );
  expect(await there.read(`/photos/${id}/file`)).toEqual(
    await here.read(`/photos/${id}/file`),
  );

  await Promise.all(
    [here, there].map(agent =>
      agent.post('/reports', { title: 'Twice' }, { 'Idempotency-Key': 'same' }),
    ),
  );
  expect(await there.list('reports')).toMatchObject([
    { title: 'Leak' },
    { title: 'Twice' },
  ]);
});

test('two schedulers on one database run each timed job once', async ({
  server,
}) => {
  // The date stands just before a full minute, and moves only when the test says so.
  const justBefore = minute => new Date(`2020-01-06T10:0${minute}:59.950Z`);
  vi.useFakeTimers({ toFake: ['Date'], now: justBefore(0) });
  onTestFinished(() => vi.useRealTimers());

  let runs = 0;
  let onRun;
  const job = { name: 'count', cron: '* * * * *', run: () => onRun(++runs) };
  const pools = [createPool(server.connection), createPool(server.connection)];
  const schedulers = await Promise.all(
    pools.map(pool => startJobs({ ...server.context, pool }, [job])),
  );
  for (const minute of [1, 2, 3]) {
    vi.setSystemTime(justBefore(minute));
    await new Promise(resolve => (onRun = resolve));
  }
  await Promise.all(schedulers.map(scheduler => scheduler.stop()));
  await Promise.all(pools.map(pool => pool.end()));

  const left = await server.pool.query(
    `select from graphile_worker.jobs where task_identifier = 'count' and attempts = 0`,
  );
  expect([runs, left.rowCount]).toEqual([3, 0]);
});
