import { expect } from 'vitest';
import { instructionReaders } from '../../server/jobs/instructionReaders.js';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

const CODE = 'Side door, code 4821';

const writeCode = ({ manager, site }) =>
  manager.create('site-instructions', { siteId: site.id, text: CODE });

const textsFor = async person =>
  (await person.list('site-instructions')).map(({ text }) => text);

test('instructions follow the crew, and leave the phone of someone taken off', async ({
  company,
}) => {
  const { supervisor, otherSupervisor, agent, colleague, site } = company;
  await writeCode(company);
  expect(await textsFor(agent)).toEqual([]);
  expect(await textsFor(otherSupervisor)).toEqual([CODE]);

  const { id } = await company.plan();
  const { changes, cursor } = await agent.read('/sync');
  expect(changes['site-instructions']).toMatchObject([{ text: CODE }]);

  await supervisor.edit('assignments', id, { agentIds: [colleague.id] });
  const { removed } = await agent.read(`/sync?cursor=${cursor}`);
  expect(removed['site-instructions']).toEqual([site.id]);
  expect(await textsFor(colleague)).toEqual([CODE]);

  const work = await colleague.create('interventions', {
    assignmentId: id,
    date: TODAY,
  });
  await colleague.edit('interventions', work.id, { status: 'done' });
  expect(await textsFor(colleague)).toEqual([]);
});

test('ad-hoc work opens them only when a lead gave it, and until it is closed', async ({
  company,
}) => {
  const { supervisor, agent, place } = company;
  const work = { ...place, adHoc: true, description: 'Spill in the lobby' };
  await writeCode(company);

  await agent.create('interventions', work);
  expect(await textsFor(agent)).toEqual([]);

  const { id } = await supervisor.create('interventions', {
    ...work,
    agentIds: [agent.id],
  });
  expect(await textsFor(agent)).toEqual([CODE]);

  await agent.edit('interventions', id, { status: 'in_progress' });
  await agent.edit('interventions', id, { status: 'done' });
  expect(await textsFor(agent)).toEqual([]);
});

test('the review takes them back once the last night shift is over', async ({
  server,
  company,
}) => {
  await writeCode(company);
  await company.plan({
    ...{ start: '22:00', end: '04:00', endsNextDay: true },
    ...{ weeklyRepeat: true, repeatUntil: TODAY },
  });
  const textsAt = async instant => {
    server.clock.set(instant);
    await instructionReaders.run(server.context);
    return textsFor(company.agent);
  };

  expect(await textsAt('2027-03-05T00:05:00Z')).toEqual([CODE]);
  expect(await textsAt('2027-03-06T00:05:00Z')).toEqual([]);
});

test('only a manager changes the text, in the rules and in the database', async ({
  server,
  company,
}) => {
  const { manager, supervisor, site } = company;
  const path = `/site-instructions/${site.id}`;
  await writeCode(company);

  expect((await supervisor.patch(path, { text: '1' })).status).toBe(403);
  const caller = { actor: supervisor, timeZone: 'Europe/Paris' };
  await expect(
    server.context.store.transact(caller, ({ db }) =>
      db.query(`update site_instructions set text = '2'`),
    ),
  ).rejects.toThrow('managers_write_instructions');

  await manager.patch(path, { text: 'Code 5150' });
  expect(await textsFor(supervisor)).toEqual(['Code 5150']);
});
