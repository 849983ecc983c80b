import { startVisit } from '@tidyround/domain/interventions/startVisit';
import { createReport } from '@tidyround/domain/reports/reports';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { connectTabs } from '../../web/tabs.js';
import { createDevice, offline } from '../support/device.js';
import { test as baseTest } from '../support/fixtures.js';
import { createDisk } from '../support/memoryServices.js';
import { TODAY } from '../support/server.js';

const createSharedLocks = () => {
  const mutexes = {};
  const leaderMutex = new Mutex();
  return {
    runExclusive: (name, operation) =>
      (mutexes[name] ??= new Mutex()).runExclusive(operation),
    runAsLeader: operation => {
      const hasTakenOver = leaderMutex.isLocked();
      return leaderMutex.runExclusive(() => operation(hasTakenOver));
    },
  };
};

const test = baseTest.extend({
  /** Two engines on one storage. The agent has signed in on `leader`. */
  tabs: async ({ server, company }, provide) => {
    const channelName = randomUUID();
    const channels = [];
    const options = {
      disk: createDisk(),
      services: { locks: createSharedLocks() },
      onEngineCreated: engine => {
        channels.push(new BroadcastChannel(channelName));
        connectTabs(engine, channels.at(-1));
      },
    };
    const leader = await createDevice(server, options);
    const follower = await createDevice(server, options);
    await company.plan();
    await leader.signIn(company.agent);
    await follower.until(() => follower.state().records.isFilled);

    await provide({ leader, follower });
    [follower, leader].forEach(tab => tab.kill());
    channels.forEach(channel => channel.close());
  },
});

test('the leading tab sends a write of another tab', async ({
  tabs: { leader, follower },
}) => {
  const id = await follower.submit(createReport, { title: 'Leak' });
  await follower.until(() => follower.syncStateOf(id) === 'synced');

  expect(leader.requests).toContain('POST /reports');
  expect(follower.requests).toEqual([]);
});

test('another tab sends the queue once the leading tab closes', async ({
  company: { agent },
  tabs: { leader, follower },
}) => {
  await leader.connect(offline);
  await leader.submit(createReport, { title: 'Leak' });
  await leader.sync();

  leader.engine.stop();

  await expect
    .poll(() => agent.list('reports'))
    .toMatchObject([{ title: 'Leak' }]);
  expect(follower.requests).toContain('POST /reports');
});

test('simultaneous taps in two tabs get different sequences', async ({
  tabs: { leader, follower },
}) => {
  await leader.connect(offline);
  const [{ id }] = leader.records().all('assignments');

  await Promise.all(
    [leader, follower].map(tab =>
      tab.submit(startVisit, { assignmentId: id, date: TODAY }),
    ),
  );
  await leader.until(() => leader.outbox().waiting.length === 2);

  const sequences = leader.outbox().waiting.map(({ body }) => body.sequence);
  expect(sequences.sort()).toEqual([1, 2]);
});

test('a sign-out in one tab signs the other out', async ({
  tabs: { leader, follower },
}) => {
  await follower.engine.signOut();
  await expect.poll(() => leader.state().session.status).toBe('signedOut');
});
