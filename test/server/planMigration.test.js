import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getBackupDirectory, readSnapshotJson } from '../formats/snapshot.js';
import { clientFor } from '../support/client.js';
import { startServer } from '../support/server.js';

const { tokens, recordsByEntity } = readSnapshotJson('1', 'manager');
const [{ id: seriesId }] = recordsByEntity.assignments;

// Turns the stored assignment into a daily series with a one-day change on 11 March.
const ADD_EXCEPTION_SQL = `
  insert into assignments
  select exception.* from assignments run, jsonb_populate_record(run, jsonb_build_object(
    'id', gen_random_uuid(), 'date', '2027-03-11', 'original_date', '2027-03-11',
    'weekly_repeat', false, 'start', '07:00', 'end', '10:00')) exception;
  update assignments set weekly_repeat = true, weekdays = '[1, 2, 3, 4, 5, 6, 7]',
    skipped_dates = '["2027-03-11"]'
  where id = series_id;
  update assignments set settled_on = null`;

let server;

beforeAll(async () => {
  server = await startServer({
    backupDirectory: getBackupDirectory('1'),
    beforeMigration: pool => pool.query(ADD_EXCEPTION_SQL),
  });
});

afterAll(() => server.stop());

test('a one-day change stored in format 1 keeps every value through a series edit', async () => {
  server.clock.set('2027-03-05T12:00:00Z');
  const manager = clientFor(server, tokens);

  await manager.edit('assignments', seriesId, {
    scope: 'following',
    on: '2027-03-10',
    newId: randomUUID(),
    end: '11:00',
  });

  const { items } = await manager.read('/visits?from=2027-03-10&to=2027-03-12');
  expect(items.map(({ end }) => end)).toEqual(['11:00', '10:00', '11:00']);
});
