import { createAdHoc } from '@tidyround/domain/interventions/adHoc';
import { changeStatus } from '@tidyround/domain/interventions/status';
import { createReport } from '@tidyround/domain/reports/reports';
import { createRequest } from '@tidyround/domain/requests/filing';
import { expect } from 'vitest';
import { clientFor } from '../support/client.js';
import { offline, online } from '../support/device.js';
import { test as base } from '../support/fixtures.js';

const test = base.extend({
  /** The agent's offline device, with an unsent report, photo and request. */
  device: async ({ company, deviceOf }, provide) => {
    const device = await deviceOf(company.agent);
    await device.connect(offline);
    await device.submit(createRequest, { type: 'incident', subject: 'Lock' });
    await device.submit(createReport, {
      title: 'Leak',
      photoIds: [await device.takePhoto()],
    });
    await provide(device);
  },
});

const getTokens = ({ disk }) => JSON.parse(disk.secret).signIns[0];

const reconnect = device => {
  device.network = online;
  return device.engine.deliverFieldWork();
};

test('a sign-out keeps only the delivery token', async ({ device }) => {
  const { accessToken, refreshToken, deliveryToken } = getTokens(device);
  await device.engine.signOut();

  expect(
    [accessToken, refreshToken, deliveryToken].filter(token =>
      device.disk.secret.includes(token),
    ),
  ).toEqual([deliveryToken]);
});

test('field work is retried by itself while nobody is signed in', async ({
  company: { manager },
  device,
}) => {
  await device.engine.signOut();
  await device.engine.deliverFieldWork();
  device.network = online;
  device.passTime(1);

  await expect
    .poll(() => manager.list('photos'))
    .toMatchObject([{ status: 'uploaded' }]);
});

test('the delivery token is revoked once the field work has gone', async ({
  server,
  device,
}) => {
  const { deliveryToken } = getTokens(device);
  await device.engine.signOut();
  await reconnect(device);
  const client = clientFor(server, { accessToken: deliveryToken });

  expect((await client.post('/deliveries', { writes: [] })).status).toBe(401);
  expect(device.disk.secret).not.toContain(deliveryToken);
});

test('other work waits for its author’s next sign-in', async ({
  company: { manager, agent },
  device,
}) => {
  await device.engine.signOut();
  await reconnect(device);
  expect(await manager.list('requests')).toEqual([]);

  await device.signIn(agent);
  expect(await manager.list('requests')).toMatchObject([{ subject: 'Lock' }]);
});

test('a leaver’s last offline shift arrives after the disabling, flagged', async ({
  server,
  company: { manager, agent, place },
  device,
}) => {
  const id = await device.submit(createAdHoc, {
    ...place,
    description: 'Spill',
  });
  await device.submit(changeStatus, { id, status: 'in_progress' });
  server.clock.advance(90);
  await device.submit(changeStatus, { id, status: 'done' });
  server.clock.advance(60);
  await manager.edit('users', agent.id, { active: false });
  await device.connect(online);

  await expect
    .poll(() => manager.list('work-times'))
    .toMatchObject([
      { userId: agent.id, workedMin: 90, flags: ['after_disabling'] },
    ]);
});
