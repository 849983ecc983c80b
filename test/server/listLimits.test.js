import { expect } from 'vitest';
import { book } from '../support/quality.js';
import { at, tapsOnVisit } from '../support/taps.js';
import { test } from '../support/work.js';

const NOTE_TEXT = 'n'.repeat(2000);

/** Stores an appointment with `noteCount` notes of about 2,100 characters of JSON each, and returns its path. */
const storeNotes = async (server, company, noteCount) => {
  const { id } = await book(company);
  const notes = Array.from({ length: noteCount }, (_, index) => ({
    id: `key-${index}`,
    at: at('08:00'),
    by: company.supervisor.id,
    text: NOTE_TEXT,
  }));
  await server.pool.query(
    'update appointments set follow_up_notes = $2 where id = $1',
    [id, JSON.stringify(notes)],
  );
  return `/appointments/${id}`;
};

test('a list takes entries up to 250,000 characters, and then refuses them', async ({
  server,
  company,
}) => {
  const path = await storeNotes(server, company, 117);
  const addNote = () => company.supervisor.patch(path, { followUp: NOTE_TEXT });

  expect((await addNote()).status).toBe(200);
  expect(await addNote()).toMatchObject({
    status: 400,
    body: {
      error: { reason: 'list_full', fields: { followUpNotes: 'too_many' } },
    },
  });
});

test('a record that was stored with a longer list stays whole and editable', async ({
  server,
  company,
}) => {
  const path = await storeNotes(server, company, 500);

  const { body } = await company.supervisor.patch(path, {
    status: 'done',
    outcome: 'Agreed',
  });

  expect([body.status, body.followUpNotes.length]).toEqual(['done', 500]);
});

test('a clock whose list of taps is full can still be stopped', async ({
  server,
  company,
}) => {
  const taps = tapsOnVisit(company.agent, await company.plan());
  await taps.start('08:00');
  await server.pool.query(
    `update work_times set events = jsonb_set(events, '{0,id}', to_jsonb(repeat('k', 250000)))
     where user_id = $1`,
    [company.agent.id],
  );

  expect((await taps.pause('09:00')).body.error.reason).toBe('list_full');
  expect((await taps.complete('10:00')).body.status).toBe('done');
});
