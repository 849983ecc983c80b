import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test as base } from '../support/fixtures.js';
import { stockUp } from '../support/supplies.js';

const test = base.extend({
  supplies: async ({ company }, provide) => provide(await stockUp(company)),
});

const move = (person, { id }, status, fields) =>
  person.patch(`/orders/${id}`, { status, ...fields });
const remove = (person, { id }) => person.send('DELETE', `/orders/${id}`);
const statusOf = async answer => (await answer).status;
const fieldsOf = async answer => (await answer).body.error.fields;
const inboxOf = async person =>
  (await person.list('notifications')).map(({ body }) => body);

test('acceptance check 8: a rejection needs a reason, and tells the requester', async ({
  company: { agent, supervisor },
  supplies,
}) => {
  const order = await supplies.order();
  for (const rejectReason of [undefined, null, '', ' \n ']) {
    expect(
      await move(supervisor, order, 'rejected', { rejectReason }),
    ).toMatchObject({
      status: 400,
      body: { error: { fields: { rejectReason: 'required' } } },
    });
  }
  expect(await agent.list('orders')).toMatchObject([{ status: 'pending' }]);

  await move(supervisor, order, 'rejected', { rejectReason: 'Ordered twice' });
  expect(await agent.list('orders')).toMatchObject([
    {
      status: 'rejected',
      rejectReason: 'Ordered twice',
      decidedBy: supervisor.id,
    },
  ]);
  expect(await agent.list('notifications')).toMatchObject([
    { category: 'order', title: 'Order rejected', targetId: order.id },
  ]);
});

test('a new order is pending whatever it claims, and reaches only the requester’s leads', async ({
  company,
  supplies,
}) => {
  const { agent, colleague, supervisor, otherSupervisor, manager } = company;
  const order = await supplies.order(agent, {
    status: 'approved',
    requesterId: colleague.id,
  });
  expect(order).toMatchObject({ status: 'pending', requesterId: agent.id });

  const readers = [agent, supervisor, manager, colleague, otherSupervisor];
  const lists = await Promise.all(readers.map(person => person.list('orders')));
  expect(lists.map(({ length }) => length)).toEqual([1, 1, 1, 0, 0]);
  expect(await inboxOf(supervisor)).toEqual([
    'Awa Diallo asks for supplies for Harbour Point.',
  ]);
  expect(await inboxOf(manager)).toEqual([]);
});

test('bad lines are refused under their field', async ({
  company: { agent },
  supplies: { bags, usual, order },
}) => {
  const refusalOf = fields =>
    fieldsOf(agent.post('/orders', { ...usual, ...fields }));
  const line = qty => ({ itemId: bags.id, qty });

  for (const [qty, code] of [
    [0, 'out_of_range'],
    [1000, 'out_of_range'],
    [1.5, 'not_whole'],
    ['1,000', 'invalid'],
  ]) {
    expect(await refusalOf({ lines: [line(qty)] })).toEqual({
      lines: code,
      'lines.0.qty': code,
    });
  }
  expect(await refusalOf({ lines: [] })).toEqual({ lines: 'required' });
  expect(await refusalOf({ lines: [null] })).toMatchObject({
    lines: 'required',
  });
  expect(await refusalOf({ lines: [line(1), line(2)] })).toEqual({
    lines: 'item_twice',
  });
  expect(
    await refusalOf({
      siteId: randomUUID(),
      lines: [{ itemId: randomUUID(), qty: 1 }],
    }),
  ).toEqual({ siteId: 'unknown', lines: 'unknown' });
  expect(await agent.list('orders')).toEqual([]);
  expect((await order(agent, { lines: [line(999)] })).lines).toMatchObject([
    { qty: 999 },
  ]);
});

test('an order sent twice is kept once, and another under its id is refused', async ({
  company: { agent, supervisor },
  supplies: { usual, order },
}) => {
  const { id } = await order();
  const again = lines =>
    statusOf(agent.post('/orders', { ...usual, id, lines }));
  expect(await again(usual.lines)).toBe(201);
  expect(await again([{ ...usual.lines[0], qty: 5 }, usual.lines[1]])).toBe(
    409,
  );
  expect(await agent.list('orders')).toMatchObject([{ lines: usual.lines }]);
  expect(await inboxOf(supervisor)).toHaveLength(1);
});

test('an order keeps the names it was placed under, and may name an archived item', async ({
  company: { agent, manager },
  supplies,
}) => {
  await supplies.order();
  await manager.edit('catalogue-items', supplies.bags.id, {
    name: 'Sacks',
    active: false,
  });
  await supplies.order();
  expect(
    (await agent.list('orders')).map(({ lines }) => lines[0]),
  ).toMatchObject([
    { name: 'Bin bags 50 L', unit: 'roll' },
    { name: 'Sacks', unit: 'roll' },
  ]);
});

test('leads decide for their people, a supervisor never for themselves, and only a manager delivers', async ({
  company,
  supplies,
}) => {
  const { agent, supervisor, otherSupervisor, manager } = company;
  const order = await supplies.order();
  const own = await supplies.order(supervisor);
  expect([
    await statusOf(move(agent, order, 'approved')),
    await statusOf(move(otherSupervisor, order, 'approved')),
    await statusOf(move(supervisor, own, 'approved')),
    await statusOf(move(manager, own, 'approved')),
    await statusOf(move(supervisor, order, 'approved')),
    await statusOf(move(supervisor, order, 'delivered')),
    await statusOf(move(manager, order, 'delivered')),
    await statusOf(supervisor.post('/catalogue-items', { name: 'Mop' })),
  ]).toEqual([403, 404, 403, 200, 200, 403, 200, 403]);
});

test('a step cannot be skipped or undone, however late its stamp', async ({
  company: { manager },
  supplies,
}) => {
  const order = await supplies.order();
  expect(await fieldsOf(move(manager, order, 'delivered'))).toEqual({
    status: 'skipped_step',
  });

  await move(manager, order, 'rejected', { rejectReason: 'Too many' });
  for (const status of ['approved', 'delivered']) {
    const late = await move(manager, order, status, {
      updatedAt: '2030-01-01T00:00:00.000Z',
    });
    expect([late.status, late.body.error.message]).toEqual([
      409,
      'This order has already been rejected.',
    ]);
  }
});

test('delivering several orders at once tells their requester once', async ({
  company: { agent, manager },
  supplies,
}) => {
  const orders = [await supplies.order(), await supplies.order()];
  const writes = ['approved', 'delivered'].flatMap(status =>
    orders.map(({ id }) => ({
      method: 'PATCH',
      path: `/orders/${id}`,
      body: { status },
    })),
  );
  await manager.post('/batch', { writes });
  expect(await inboxOf(agent)).toEqual([
    'Elise Novak approved your order for Harbour Point.',
    'Elise Novak approved your order for Harbour Point.',
    '2 of your orders were delivered.',
  ]);
});

test('only its requester deletes an order, only while pending, and its notification goes too', async ({
  company: { agent, supervisor },
  supplies,
}) => {
  const [pending, approved] = [await supplies.order(), await supplies.order()];
  await move(supervisor, approved, 'approved');

  expect(await statusOf(remove(supervisor, pending))).toBe(403);
  expect(await statusOf(remove(agent, approved))).toBe(409);
  expect(await statusOf(remove(agent, pending))).toBe(204);
  expect(await supervisor.list('orders')).toMatchObject([{ id: approved.id }]);
  expect(await supervisor.list('notifications')).toMatchObject([
    { targetId: approved.id },
  ]);
});
