import { expect } from 'vitest';
import { writeTransaction } from '../../server/db/transaction.js';
import { test } from '../support/fixtures.js';
import { stockUp } from '../support/supplies.js';

test('the database itself keeps decisions, deliveries and the catalogue to their roles', async ({
  server,
  company,
}) => {
  const { agent, supervisor, manager } = company;
  await (await stockUp(company)).order();
  await agent.create('requests', { type: 'other', subject: 'A new badge' });

  const rowsChanged = (person, sql) =>
    writeTransaction(server.pool, [person], db => db.query(sql)).then(
      ({ rowCount }) => rowCount,
      ({ code }) => (code === '42501' ? 'refused' : code),
    );
  const addItem = `insert into catalogue_items (id, org_id, created_at, updated_at, stamp, name, unit, active)
    values (gen_random_uuid(), request_org(), now(), now(), 1, 'Mop', '', true)`;

  for (const [person, sql, expected] of [
    [agent, addItem, 'refused'],
    [supervisor, addItem, 'refused'],
    [supervisor, 'update catalogue_items set active = false', 'refused'],
    [manager, addItem, 1],
    [supervisor, 'delete from orders', 0],
    [agent, "update orders set status = 'approved'", 'refused'],
    [
      supervisor,
      "update orders set status = 'approved', decided_by = requester_id",
      'refused',
    ],
    [supervisor, "update orders set status = 'approved'", 1],
    [agent, 'delete from orders', 0],
    [supervisor, "update orders set status = 'delivered'", 'refused'],
    [manager, "update orders set status = 'delivered'", 1],
    [agent, "update requests set status = 'resolved'", 'refused'],
    [supervisor, "update requests set status = 'resolved'", 1],
  ]) {
    expect(await rowsChanged(person, sql), `${person.role}: ${sql}`).toBe(
      expected,
    );
  }
});
