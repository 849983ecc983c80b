import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import {
  book,
  checkFields,
  inspect,
  noticesOf,
  rated,
} from '../support/quality.js';
import { TODAY } from '../support/server.js';

const VOID = { voided: true, voidReason: 'Wrong site' };
const PERIOD = `from=${TODAY}&to=${TODAY}`;

const fileRequest = (agent, fields) =>
  agent.create('requests', {
    type: 'other',
    subject: 'A new badge',
    ...fields,
  });

test('a withdrawn request is removed with its photo and its notifications', async ({
  company: { agent, supervisor },
}) => {
  const { id } = await fileRequest(agent, { photoId: randomUUID() });

  await agent.send('DELETE', `/requests/${id}`);

  expect(await supervisor.list('requests')).toEqual([]);
  expect(await supervisor.list('photos')).toEqual([]);
  expect(await noticesOf(supervisor)).toEqual(['Request withdrawn']);
});

test('a request in progress cannot be withdrawn', async ({
  company: { agent, supervisor },
}) => {
  const { id } = await fileRequest(agent);
  await supervisor.edit('requests', id, { status: 'in_progress' });

  const { body } = await agent.send('DELETE', `/requests/${id}`);

  expect(body.error).toMatchObject({
    code: 'changed',
    reason: 'request_not_open',
  });
});

test('a withdrawn deletion request cannot be completed', async ({
  company: { agent, manager },
}) => {
  const { id } = await agent.create('deletion-requests');
  await agent.send('DELETE', `/deletion-requests/${id}`);

  const { status } = await manager.patch(`/deletion-requests/${id}`, {
    status: 'done',
  });

  expect(status).toBe(404);
});

test('a voided check is left out of the insights and the site’s history', async ({
  company,
}) => {
  const { manager, supervisor, site } = company;
  const kept = await inspect(company, { items: rated(4) });
  const { id } = await inspect(company, { items: rated(1) });

  await supervisor.edit('quality-checks', id, VOID);

  const { quality } = await manager.read(`/insights?${PERIOD}`);
  const { checks } = await manager.read(`/sites/${site.id}/history?${PERIOD}`);
  expect(quality).toMatchObject({
    count: 1,
    score: 80,
    items: [{ rating: 4 }],
  });
  expect(checks).toMatchObject([{ id: kept.id }]);
});

test.for([
  ['an edit', (lead, path) => lead.patch(path, { comment: 'Edited' })],
  ['the PDF', (lead, path) => lead.get(`${path}/pdf`)],
])('%s of a voided check is refused', async ([, sendRequest], { company }) => {
  const { supervisor } = company;
  const { id } = await inspect(company);
  await supervisor.edit('quality-checks', id, VOID);

  const { body } = await sendRequest(supervisor, `/quality-checks/${id}`);

  expect(body.error.reason).toBe('check_voided');
});

test('a check cannot be dated tomorrow', async ({ company }) => {
  const { supervisor } = company;
  const { id } = await inspect(company);
  const date = '2027-03-05';

  const responses = [
    await supervisor.post('/quality-checks', checkFields(company, { date })),
    await supervisor.patch(`/quality-checks/${id}`, { date }),
  ];

  expect(responses.map(({ body }) => body.error.fields.date)).toEqual([
    'in_future',
    'in_future',
  ]);
});

test('a check stored with a future date stays editable', async ({
  server,
  company,
}) => {
  const { id } = await inspect(company);
  await server.pool.query(
    `update quality_checks set date = '2027-06-01' where id = $1`,
    [id],
  );

  const check = await company.supervisor.edit('quality-checks', id, {
    comment: 'Edited',
  });

  expect(check).toMatchObject({ date: '2027-06-01', comment: 'Edited' });
});

test('keeping an appointment’s time answers the agent’s request', async ({
  company,
}) => {
  const { agent, supervisor } = company;
  const { id, at } = await book(company);
  await agent.edit('appointments', id, {
    timeRequest: 'Monday?',
    insteadOf: at,
  });

  await supervisor.edit('appointments', id, {
    timeReply: 'The trainer comes once',
    keptAt: at,
  });

  expect(await agent.read(`/appointments/${id}`)).toMatchObject({
    at,
    confirmed: false,
    timeRequest: null,
    timeReply: 'The trainer comes once',
  });
});
