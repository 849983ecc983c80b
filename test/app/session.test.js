import { createReport } from '@tidyround/domain/reports/reports';
import { expect } from 'vitest';
import { listAnswer } from '../../src/API/answers.js';
import { request } from '../support/client.js';
import { createCompany } from '../support/company.js';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';

test('six calls with an expired token share one refresh', async ({
  server,
  company,
  deviceOf,
}) => {
  const phone = await deviceOf(company.agent);
  server.clock.advance(16);

  const call = () =>
    phone.userSession().api({ path: '/sites', answer: listAnswer });
  const answers = await Promise.all(Array.from({ length: 6 }, call));

  expect(answers.map(({ items }) => items.length)).toEqual([1, 1, 1, 1, 1, 1]);
  expect(
    phone.requests.filter(line => line === 'POST /auth/refresh'),
  ).toHaveLength(1);
});

test("a manager's late reply shows nothing to the next user", async ({
  server,
  company,
  deviceOf,
}) => {
  const rival = await createCompany(server);
  const phone = await deviceOf(company.manager);
  await phone.connect(offline);
  await company.agent.create('reports', { title: 'For the manager' });

  let lateRound;
  const letThrough = await new Promise(hold => {
    lateRound = phone.connect(async (sent, deliver) => {
      const reply = await deliver();
      await new Promise(hold);
      return reply;
    });
  });
  phone.network = online;
  await phone.engine.signOut();
  await phone.signIn(rival.agent);
  letThrough();
  await lateRound;

  expect(phone.records().all('reports')).toEqual([]);
  expect(phone.records().all('organizations')).toMatchObject([
    { id: rival.orgId },
  ]);
  expect([...phone.disk.values].join()).not.toContain(company.orgId);
});

test('a disabled account is signed out, and its queue waits for it', async ({
  company: { manager, agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  await phone.submit(createReport, { title: 'Leak' });
  await manager.edit('users', agent.id, { active: false });
  await phone.connect(online);
  expect(phone.state().session).toMatchObject({
    status: 'signedOut',
    endedBy: 'not_authorised',
  });

  await manager.edit('users', agent.id, { active: true });
  await phone.signIn(agent);
  expect(await manager.list('reports')).toMatchObject([
    { title: 'Leak', authorId: agent.id },
  ]);
});

test('an offline sign-out is revoked at the next contact', async ({
  server,
  company,
  deviceOf,
}) => {
  const phone = await deviceOf(company.agent);
  const headers = {
    Authorization: `Bearer ${JSON.parse(phone.disk.secret).signIns[0].accessToken}`,
  };
  const status = async () =>
    (await request(server, 'GET', '/sites', undefined, headers)).status;
  await phone.connect(offline);
  await phone.engine.signOut();
  expect(await status()).toBe(200);

  phone.network = online;
  await phone.restart();
  await expect.poll(status).toBe(401);
});
