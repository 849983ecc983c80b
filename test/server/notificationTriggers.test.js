import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { book, inspect, noticesOf } from '../support/quality.js';
import { stockUp } from '../support/supplies.js';

const createAdHocWork = ({ supervisor, agent, place }) =>
  supervisor.create('interventions', {
    ...place,
    adHoc: true,
    description: 'Clear the flooded hall',
    agentIds: [agent.id],
  });

test('an agent is notified when removed from a visit', async ({ company }) => {
  const { supervisor, agent, colleague, plan } = company;
  const { id } = await plan();
  await supervisor.edit('assignments', id, { agentIds: [colleague.id] });

  expect(await noticesOf(agent)).toContain('You were taken off a visit');
});

test('an agent is notified when removed from ad-hoc work', async ({
  company,
}) => {
  const { supervisor, agent, colleague } = company;
  const { id } = await createAdHocWork(company);
  await supervisor.edit('interventions', id, { agentIds: [colleague.id] });

  expect(await noticesOf(agent)).toContain(
    'You were taken off an intervention',
  );
});

test('a supervisor is notified when an agent cancels an intervention', async ({
  company,
}) => {
  const { id } = await createAdHocWork(company);
  await company.agent.edit('interventions', id, {
    status: 'cancelled',
    cancelReason: 'No access',
  });

  expect(await noticesOf(company.supervisor)).toEqual([
    'Intervention cancelled',
  ]);
});

test('a requester is notified of each step of an order', async ({
  company,
}) => {
  const { order } = await stockUp(company);
  const { id } = await order();
  await company.supervisor.edit('orders', id, { status: 'approved' });
  await company.manager.edit('orders', id, { status: 'delivered' });

  expect(await noticesOf(company.agent)).toEqual([
    'Order approved',
    'Order delivered',
  ]);
});

test('an author is notified of each status of a request', async ({
  company,
}) => {
  const { agent, supervisor } = company;
  const { id } = await agent.create('requests', {
    type: 'other',
    subject: 'A new badge',
  });
  for (const status of ['in_progress', 'resolved', 'closed']) {
    await supervisor.edit('requests', id, { status });
  }

  expect(await noticesOf(agent)).toEqual([
    'Request in progress',
    'Request resolved',
    'Request closed',
  ]);
});

test('a supervisor’s own order notifies the manager', async ({ company }) => {
  const { order } = await stockUp(company);
  await order(company.supervisor);

  expect(await noticesOf(company.manager)).toEqual(['New order']);
});

test('a user is not notified of their own actions', async ({ company }) => {
  const { supervisor, plan } = company;
  await plan({ agentIds: [supervisor.id] });
  await inspect(company);
  await book(company);

  expect(await noticesOf(supervisor)).toEqual([]);
});
