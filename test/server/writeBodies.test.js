import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';
import { stockUp } from '../support/supplies.js';

const getRefusal = ({ status, body }) => [status, body.error?.fields];

test('a misspelt optional field is refused by name', async ({
  company: { manager, agent, place },
}) => {
  const response = await manager.post('/assignments', {
    ...place,
    agentIds: [agent.id],
    date: TODAY,
    start: '08:00',
    end: '10:00',
    weeklyRepeat: true,
    repeatUntill: '2027-04-01',
  });

  expect(getRefusal(response)).toEqual([
    400,
    { repeatUntill: 'unknown_field' },
  ]);
  expect(await manager.list('assignments')).toEqual([]);
});

test('a misspelt required field is named with the missing one', async ({
  company: { agent },
}) => {
  const response = await agent.post('/reports', { titel: 'Leak' });

  expect(getRefusal(response)).toEqual([
    400,
    { titel: 'unknown_field', title: 'required' },
  ]);
});

test('an unknown field inside a list is refused by its path', async ({
  company: { supervisor, agent, place },
}) => {
  const response = await supervisor.post('/quality-checks', {
    ...place,
    agentId: agent.id,
    date: TODAY,
    items: [
      { label: 'Floors', rating: 5 },
      { label: 'Bins', rating: 1, notes: 'Full' },
    ],
  });

  expect(getRefusal(response)).toEqual([
    400,
    { 'items.1.notes': 'unknown_field' },
  ]);
});

test('an unknown field in a batch refuses only its own write', async ({
  company: { agent },
}) => {
  const write = { method: 'POST', path: '/reports' };

  const { body } = await agent.post('/batch', {
    writes: [
      { ...write, body: { title: 'Leak', text: 'Under the sink' } },
      { ...write, body: { title: 'Lock' } },
    ],
  });

  expect(body.results.map(getRefusal)).toEqual([
    [400, { text: 'unknown_field' }],
    [201, undefined],
  ]);
});

test('an unknown field beside the body of a batch entry is refused by its path', async ({
  company: { agent },
}) => {
  const response = await agent.post('/batch', {
    writes: [
      {
        method: 'POST',
        path: '/reports',
        body: { title: 'Leak' },
        idempotencyKey: 'first',
      },
    ],
  });

  expect(getRefusal(response)).toMatchObject([
    400,
    { 'writes.0.idempotencyKey': 'unknown_field' },
  ]);
  expect(await agent.list('reports')).toEqual([]);
});

test('a POST ignores the server-set fields of a record that was read', async ({
  company,
}) => {
  const order = await (await stockUp(company)).order();

  const copy = await company.agent.create('orders', {
    ...order,
    id: randomUUID(),
    status: 'approved',
  });

  expect(copy).toMatchObject({ status: 'pending', lines: order.lines });
});

test('a write runs the command that it names, whatever its body resembles', async ({
  company: { agent },
}) => {
  const response = await agent.post(
    '/interventions',
    {},
    { 'Tidyround-Command': 'createAdHoc' },
  );

  expect(getRefusal(response)).toEqual([
    400,
    { siteId: 'required', sectorId: 'required', description: 'required' },
  ]);
});

test('a command of another route is refused', async ({
  company: { manager },
}) => {
  const response = await manager.post(
    '/reports',
    { name: 'Depot' },
    { 'Tidyround-Command': 'createSite' },
  );

  expect(getRefusal(response)).toEqual([400, { command: 'unknown' }]);
});
