import { expect, onTestFinished } from 'vitest';
import { housekeeping } from '../../server/jobs/housekeeping.js';
import { startListReads } from '../../server/sync/listReads.js';
import { takeBackup } from '../support/backups.js';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

const listIds = records => records.map(({ id }) => id);

/** Returns a function that polls `prefix` with the instant before its previous poll. */
const createPoller = ({ clock }, client, prefix) => {
  let since = clock.now();
  return () => {
    const pagePath = prefix + since;
    clock.advance(1);
    since = clock.now();
    return client.read(pagePath);
  };
};

/** Runs `read` after `write` has taken its stamps, and before it can insert into `table`. */
const readDuringWrite = async ({ pool }, table, { write, read }) => {
  const blocker = await pool.connect();
  onTestFinished(() => blocker.release(true));
  await blocker.query(`begin; lock table ${table} in share mode`);
  const pendingWrite = write();
  const countBlockedWrites = async () => {
    const { rowCount } = await blocker.query(
      'select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))',
    );
    return rowCount;
  };
  await expect.poll(countBlockedWrites).toBe(1);
  await read();
  await blocker.query('commit');
  return pendingWrite;
};

const createAppointment = ({ supervisor, agent }, day) =>
  supervisor.create('appointments', {
    agentId: agent.id,
    type: 'review',
    at: `${day}T14:00:00Z`,
  });

test('polling by instant finds a record that committed after the previous poll', async ({
  server,
  company: { agent, manager },
}) => {
  const poll = createPoller(server, manager, '/reports?updatedSince=');
  const { id } = await readDuringWrite(server, 'reports', {
    write: () => agent.create('reports', { title: 'Leak' }),
    read: poll,
  });

  expect(listIds((await poll()).items)).toEqual([id]);
});

test('polling by instant finds a record that committed after the first, whole list', async ({
  server,
  company: { agent, manager },
}) => {
  let since;
  const { id } = await readDuringWrite(server, 'reports', {
    write: () => agent.create('reports', { title: 'Leak' }),
    read: () => {
      server.clock.advance(1);
      since = server.clock.now();
      return manager.list('reports');
    },
  });

  const reports = await manager.list(`reports?updatedSince=${since}`);
  expect(listIds(reports)).toEqual([id]);
});

test('polling notifications finds one that committed after the previous poll', async ({
  server,
  company,
}) => {
  const poll = createPoller(server, company.agent, '/notifications?since=');
  const { id } = await readDuringWrite(server, 'notifications', {
    write: () => company.plan(),
    read: poll,
  });

  expect((await poll()).items).toMatchObject([{ targetId: id }]);
});

test('polling by instant does not repeat a record that an earlier poll followed', async ({
  server,
  company: { agent, manager },
}) => {
  const poll = createPoller(server, manager, '/reports?updatedSince=');
  await agent.create('reports', { title: 'Leak' });
  await poll();

  expect(await poll()).toMatchObject({ items: [], reset: false });
});

test('polling by instant resets once when the reader’s rights change', async ({
  server,
  company: { manager, supervisor, outsider, north },
}) => {
  const { id } = await outsider.create('reports', { title: 'Leak' });
  const poll = createPoller(server, supervisor, '/reports?updatedSince=');
  await poll();
  await manager.edit('users', outsider.id, { teamId: north.id });

  expect([await poll(), await poll()]).toMatchObject([
    { reset: true, items: [{ id }] },
    { reset: false, items: [] },
  ]);
});

test('polling by instant resets once after a restore', async ({
  server,
  company: { agent, manager },
}) => {
  const { id } = await agent.create('reports', { title: 'Kept' });
  const restore = await takeBackup(server);
  await agent.create('reports', { title: 'Lost' });
  const poll = createPoller(server, manager, '/reports?updatedSince=');
  await poll();

  server.clock.advance(1);
  await restore([manager]);
  // As when the restored server starts.
  await startListReads(server.context);

  expect([await poll(), await poll()]).toMatchObject([
    { reset: true, items: [{ id }] },
    { reset: false, items: [] },
  ]);
});

test('polling by instant resets once its previous poll is over 90 days old', async ({
  server,
  company: { manager },
}) => {
  const poll = createPoller(server, manager, '/reports?updatedSince=');
  await poll();
  for (const dayCount of [50, 41]) {
    server.clock.advance(dayCount * 24 * 60);
    await manager.read('/sync');
  }
  await housekeeping.run(server.context);

  expect((await poll()).reset).toBe(true);
});

test.for(['cursor', 'instant'])(
  'a record that leaves a period is reported as removed to a poll by %s',
  async (kind, { server, company }) => {
    const { supervisor } = company;
    const list = `/appointments?from=${TODAY}&to=${TODAY}`;
    const { id } = await createAppointment(company, TODAY);
    server.clock.advance(1);
    const positions = {
      instant: server.clock.now(),
      cursor: (await supervisor.read(list)).updatedSince,
    };
    await supervisor.edit('appointments', id, { at: '2027-03-09T14:00:00Z' });

    expect(
      await supervisor.read(`${list}&updatedSince=${positions[kind]}`),
    ).toMatchObject({ items: [], removed: [id] });
  },
);

test('a record whose filtered field is cleared is reported as removed', async ({
  company: { agent, plan },
}) => {
  const { id: interventionId } = await agent.create('interventions', {
    assignmentId: (await plan()).id,
    date: TODAY,
  });
  const { id } = await agent.create('reports', {
    title: 'Leak',
    interventionId,
  });
  const list = `/reports?interventionId=${interventionId}`;
  const { updatedSince } = await agent.read(list);
  await agent.edit('reports', id, { interventionId: null });

  const { removed } = await agent.read(`${list}&updatedSince=${updatedSince}`);
  expect(removed).toEqual([id]);
});

test('the first page of a filtered list reports no removal', async ({
  company,
}) => {
  await createAppointment(company, '2027-03-09');

  expect(
    await company.supervisor.read(`/appointments?to=${TODAY}`),
  ).toMatchObject({ items: [], removed: [] });
});

test('a filtered list names no record that its reader may not read', async ({
  company,
}) => {
  const { otherSupervisor } = company;
  const list = `/appointments?to=${TODAY}`;
  const { updatedSince } = await otherSupervisor.read(list);
  await createAppointment(company, '2027-03-09');

  expect(
    await otherSupervisor.read(`${list}&updatedSince=${updatedSince}`),
  ).toMatchObject({ items: [], removed: [] });
});
