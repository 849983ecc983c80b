import { expect } from 'vitest';
import { withUnitOfWork } from '../../server/records/unitOfWork.js';
import { test } from '../support/fixtures.js';
import { stockUp } from '../support/supplies.js';

const INSUFFICIENT_PRIVILEGE = '42501';

const buildCaller = actor => ({ actor, timeZone: 'UTC' });

/** Sends each `[actor, method, path, body]` in the same tick, so that those of one role form a group. */
const sendConcurrentWrites = async (server, requests) => {
  const responses = await Promise.all(
    requests.map(([actor, method, path, body]) =>
      server.context.store.write(buildCaller(actor), [{ method, path, body }]),
    ),
  );
  return responses.flat();
};

const countTransactions = async (server, table, responses) => {
  const { rowCount } = await server.pool.query(
    `select distinct xmin::text from ${table} where id = any ($1)`,
    [responses.map(({ body }) => body.id)],
  );
  return rowCount;
};

/** Stages each `[actor, outcome]` in one transaction, as a command with a wrong rule would. */
const stageOutcomes = (server, outcomes) =>
  withUnitOfWork(
    server.context,
    outcomes.map(([actor]) => buildCaller(actor)),
    ({ stageAs }) =>
      outcomes.forEach(([actor, outcome]) => stageAs(actor, outcome)),
  );

const getStatuses = responses => responses.map(({ status }) => status);

test('concurrent writes of two agents share one transaction', async ({
  server,
  company: { agent, colleague },
}) => {
  const responses = await sendConcurrentWrites(server, [
    [agent, 'POST', '/reports', { title: 'Leak' }],
    [colleague, 'POST', '/reports', { title: 'Broken lock' }],
  ]);

  expect(responses.map(({ body }) => body.authorId)).toEqual([
    agent.id,
    colleague.id,
  ]);
  expect(await countTransactions(server, 'reports', responses)).toBe(1);
});

test('an agent does not share a transaction with a manager', async ({
  server,
  company: { agent, manager },
}) => {
  const responses = await sendConcurrentWrites(server, [
    [manager, 'POST', '/reports', { title: 'Leak' }],
    [agent, 'POST', '/reports', { title: 'Broken lock' }],
  ]);

  expect(await countTransactions(server, 'reports', responses)).toBe(2);
});

test('two authors edit their own reports in one transaction', async ({
  server,
  company: { agent, colleague },
}) => {
  const first = await agent.create('reports', { title: 'Leak' });
  const second = await colleague.create('reports', { title: 'Lock' });

  const responses = await sendConcurrentWrites(server, [
    [agent, 'PATCH', `/reports/${first.id}`, { title: 'Big leak' }],
    [colleague, 'PATCH', `/reports/${second.id}`, { title: 'Broken lock' }],
  ]);

  expect(getStatuses(responses)).toEqual([200, 200]);
  expect(await countTransactions(server, 'reports', responses)).toBe(1);
});

test('a write that the database refuses does not undo the rest of its group', async ({
  server,
  company: { agent, manager },
}) => {
  const responses = await sendConcurrentWrites(server, [
    [
      manager,
      'POST',
      '/users',
      { login: agent.login, displayName: 'Twin', locale: 'en' },
    ],
    [manager, 'POST', '/reports', { title: 'Leak' }],
  ]);

  expect(getStatuses(responses)).toEqual([400, 201]);
  expect(await manager.list('reports')).toMatchObject([{ title: 'Leak' }]);
});

test.for([
  ['users', { locale: 'fr' }],
  ['preferences', { theme: 'dark' }],
])(
  'the database refuses a change to a colleague’s row in %s, even with the colleague in the transaction',
  async ([entity, change], { server, company: { agent, colleague } }) => {
    const record = await agent.read(`/${entity}/${agent.id}`);

    const result = stageOutcomes(server, [
      [agent, {}],
      [colleague, { save: { [entity]: [{ ...record, ...change }] } }],
    ]);

    await expect(result).rejects.toMatchObject({
      code: INSUFFICIENT_PRIVILEGE,
    });
  },
);

test('the database refuses a change to a colleague’s report, even with its author in the transaction', async ({
  server,
  company: { agent, colleague },
}) => {
  const report = await agent.create('reports', { title: 'Leak' });

  const result = stageOutcomes(server, [
    [agent, {}],
    [colleague, { save: { reports: [{ ...report, title: 'Changed' }] } }],
  ]);

  await expect(result).rejects.toMatchObject({ code: INSUFFICIENT_PRIVILEGE });
});

test('the database refuses a change to a colleague’s report, even if its author edits it later in the transaction', async ({
  server,
  company: { agent, colleague },
}) => {
  const report = await agent.create('reports', { title: 'Leak' });
  const changed = { ...report, title: 'Changed' };

  const result = stageOutcomes(server, [
    [colleague, { save: { reports: [changed] } }],
    [agent, { save: { reports: [{ ...changed, body: 'Under the sink' }] } }],
  ]);

  await expect(result).rejects.toMatchObject({ code: INSUFFICIENT_PRIVILEGE });
});

test('the database refuses to delete a colleague’s order, even with its requester in the transaction', async ({
  server,
  company,
}) => {
  const order = await (await stockUp(company)).order();

  const result = stageOutcomes(server, [
    [company.agent, {}],
    [company.colleague, { remove: { orders: [order.id] } }],
  ]);

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});
