import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { test as base } from '../support/fixtures.js';

const test = base.extend({
  read: ({ server, company: { manager } }, provide) =>
    provide(work =>
      server.context.store.read({ actor: manager, reach: [] }, work),
    ),
  runRule: ({ read }, provide) =>
    provide((...args) => read(reader => reader.runWithRecords(...args))),
});

const getSortedIds = records => records.map(({ id }) => id).sort();

test('a rule follows a chain of records that were not loaded', async ({
  company: { agent, supervisor },
  runRule,
}) => {
  const login = await runRule(records => {
    const { teamId } = records.get('users', agent.id);
    const { supervisorId } = records.get('teams', teamId);
    return records.get('users', supervisorId).login;
  });

  expect(login).toBe(supervisor.login);
});

test('independent lookups are fetched in one round', async ({
  company: { agent, supervisor, sector },
  runRule,
}) => {
  const rule = vi.fn(records => [
    records.get('users', agent.id),
    records.get('users', supervisor.id),
    records.get('sectors', sector.id),
  ]);

  await runRule(rule);

  expect(rule).toHaveBeenCalledTimes(2);
});

test('the exception of a rule that has its records reaches the caller', async ({
  company: { agent },
  runRule,
}) => {
  const result = runRule(records => {
    throw new Error(`role=${records.get('users', agent.id)?.role}`);
  });

  await expect(result).rejects.toThrow('role=agent');
});

test('a rule that never stops asking fails at maxRounds, with its last exception', async ({
  runRule,
}) => {
  let roundCount = 0;
  const result = runRule(records => {
    records.get('users', randomUUID());
    throw new Error(`round ${++roundCount}`);
  }, 3);

  await expect(result).rejects.toMatchObject({
    message: 'The rule still looks up users after maxRounds=3',
    cause: { message: 'round 3' },
  });
});

test('records cannot be read after the rule returns', async ({
  company: { agent },
  runRule,
}) => {
  const escapedRecords = await runRule(records => records);

  expect(() => escapedRecords.get('users', agent.id)).toThrow(
    'users was read after runWithRecords returned',
  );
});

test('null matches the records with no value, on the server and on a device', async ({
  company: { agent, place },
  runRule,
}) => {
  const fields = { type: 'other', subject: 'A new badge' };
  const withoutSite = await agent.create('requests', fields);
  const withSite = await agent.create('requests', {
    ...fields,
    siteId: place.siteId,
  });
  const deviceRecords = readSnapshot({
    requests: new Map([withoutSite, withSite].map(each => [each.id, each])),
  });
  const rule = records =>
    getSortedIds(records.where('requests', { siteId: null }));

  expect(await runRule(rule)).toEqual([withoutSite.id]);
  expect(rule(deviceRecords)).toEqual([withoutSite.id]);
});

test('undefined matches nothing, even among loaded records', async ({
  runRule,
}) => {
  const matches = await runRule(records => {
    records.all('users');
    return records.where('users', { teamId: undefined });
  });

  expect(matches).toEqual([]);
});

test('getRecords skips ids that are null, malformed or unknown', async ({
  company: { agent },
  read,
}) => {
  const users = await read(({ getRecords }) =>
    getRecords('users', [null, 'not-a-uuid', randomUUID(), agent.id]),
  );

  expect([...users.keys()]).toEqual([agent.id]);
});

test('a lookup of some fields leaves whole records to other lookups', async ({
  company: { site, sector },
  runRule,
}) => {
  const [partial, whole] = await runRule(records => [
    records
      .where('sectors', { siteId: site.id }, ['name'])
      .find(({ id }) => id === sector.id),
    records.get('sectors', sector.id),
  ]);

  expect(partial).toEqual({
    id: sector.id,
    siteId: site.id,
    name: sector.name,
  });
  expect(whole).toEqual(sector);
});

test('a lookup of over 64 MB is refused', async ({
  server,
  company: { sector },
  runRule,
}) => {
  await server.pool.query(
    `update sectors set tasks = jsonb_build_array(repeat('t', 64000000)) where id = $1`,
    [sector.id],
  );

  await expect(
    runRule(records => records.get('sectors', sector.id)),
  ).rejects.toMatchObject({ status: 413 });
});
