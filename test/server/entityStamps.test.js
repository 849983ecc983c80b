import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

const readEntityStamps = async ({ pool }, orgId) => {
  const { rows } = await pool.query(
    'select entity_stamps from clocks where org_id = $1',
    [orgId],
  );
  return rows[0].entity_stamps;
};

test('a new epoch rebuilds the stamps that writes stored', async ({
  server,
  company: { agent },
}) => {
  await agent.create('reports', { title: 'Leak' });
  const writtenStamps = await readEntityStamps(server, agent.orgId);

  await server.pool.query(
    `update clocks set epoch = default, entity_stamps = '{}' where org_id = $1`,
    [agent.orgId],
  );

  expect(writtenStamps).toHaveProperty('reports');
  expect(await readEntityStamps(server, agent.orgId)).toEqual(writtenStamps);
});

test('a row that a migration adds to an empty table reaches a first sync', async ({
  server,
  company: { agent },
}) => {
  await server.pool.query(`
    update clocks set epoch = default where org_id = '${agent.orgId}';
    insert into catalogue_items (id, org_id, created_at, updated_at, stamp, name, unit, active)
    values (gen_random_uuid(), '${agent.orgId}', now(), now(), 1, 'Mop', 'piece', true)`);

  const { changes } = await agent.read('/sync');
  expect(changes['catalogue-items']).toMatchObject([{ name: 'Mop' }]);
});
