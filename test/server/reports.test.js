import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { accepted } from '../support/client.js';
import { jpeg } from '../support/pictures.js';
import { tapsOn } from '../support/taps.js';
import { test, workNoticesOf } from '../support/work.js';

const giveWork = ({ supervisor, place }, ...crew) =>
  supervisor.create('interventions', {
    ...place,
    adHoc: true,
    description: 'Spill in the hall',
    agentIds: crew.map(({ id }) => id),
  });

const reportOn = (author, { id }) =>
  author.create('reports', { title: 'Mopped', interventionId: id });

test('a linked report is read by the crew and its leads, and edited by its author alone', async ({
  company,
}) => {
  const { agent, colleague, supervisor, manager, outsider, otherSupervisor } =
    company;
  const report = await reportOn(
    agent,
    await giveWork(company, agent, colleague),
  );
  const path = `/reports/${report.id}`;
  const statusesOf = async person => [
    (await person.get(path)).status,
    (await person.patch(path, { body: 'Dry now' })).status,
  ];

  expect(report.flags).toEqual([]);
  expect(await statusesOf(agent)).toEqual([200, 200]);
  for (const reader of [colleague, supervisor, manager]) {
    expect(await statusesOf(reader)).toEqual([200, 403]);
  }
  for (const stranger of [outsider, otherSupervisor]) {
    expect(await statusesOf(stranger)).toEqual([404, 404]);
  }
});

test('a report from someone who was taken off the work is accepted, flagged and announced', async ({
  company,
}) => {
  const { agent, colleague, supervisor } = company;
  const work = await giveWork(company, agent);
  await supervisor.edit('interventions', work.id, { agentIds: [colleague.id] });

  const { id, flags } = await reportOn(agent, work);
  const edited = await agent.edit('reports', id, { body: 'Dry now' });

  expect([flags, edited.flags]).toEqual([['off_crew'], ['off_crew']]);
  expect(await workNoticesOf(supervisor)).toEqual([
    'Report to review: Awa Diallo reported from Harbour Point without being expected there on Thursday 4 March.',
  ]);
});

test('a report on cancelled work is flagged, unless its author cancelled it or leads it', async ({
  company,
}) => {
  const { agent, colleague, supervisor } = company;
  const work = await giveWork(company, agent, colleague);
  await accepted(tapsOn(agent, work.id).cancel('21:00'));

  expect((await reportOn(colleague, work)).flags).toEqual(['cancelled']);
  expect((await reportOn(agent, work)).flags).toEqual([]);
  expect((await reportOn(supervisor, work)).flags).toEqual([]);
});

test('a stranger to the work cannot link a report to it, at first or by an edit', async ({
  company,
}) => {
  const { agent, outsider } = company;
  const link = { interventionId: (await giveWork(company, agent)).id };
  const own = await outsider.create('reports', { title: 'Mine' });
  const refused = {
    status: 400,
    body: { error: { fields: { interventionId: 'unknown' } } },
  };

  expect(
    await outsider.post('/reports', { title: 'Hello', ...link }),
  ).toMatchObject(refused);
  expect(await outsider.patch(`/reports/${own.id}`, link)).toMatchObject(
    refused,
  );
});

test('a report past its limits is refused field by field', async ({
  company: { agent },
}) => {
  const { body } = await agent.post('/reports', {
    title: 'x'.repeat(121),
    body: 'x'.repeat(2001),
    photoIds: Array.from({ length: 11 }, () => randomUUID()),
  });

  expect(body.error.fields).toEqual({
    title: 'too_long',
    body: 'too_long',
    photoIds: 'too_many',
  });
});

test('only whoever added a photo withdraws it, and only before it is uploaded', async ({
  company: { agent, supervisor },
}) => {
  const [sent, lost] = [randomUUID(), randomUUID()];
  const report = await agent.create('reports', {
    title: 'Leak',
    photoIds: [sent, lost],
  });
  await accepted(
    agent.upload(
      '/photos',
      { id: sent, ownerType: 'report', ownerId: report.id },
      await jpeg(),
    ),
  );
  const withdraw = async (person, id) =>
    (await person.send('DELETE', `/photos/${id}`)).status;

  expect(await withdraw(supervisor, lost)).toBe(403);
  expect(await withdraw(agent, sent)).toBe(409);
  expect(await withdraw(agent, lost)).toBe(204);
  expect(await agent.list('reports')).toMatchObject([{ photoIds: [sent] }]);
});

test('a report from the server has the syncState synced', async ({
  company: { agent },
}) => {
  await agent.create('reports', { title: 'Leak', syncState: 'local' });
  expect(await agent.list('reports')).toMatchObject([{ syncState: 'synced' }]);
});

test('an edited report keeps its earlier text', async ({
  company: { agent, supervisor },
}) => {
  const { id } = await agent.create('reports', {
    title: 'Vase',
    body: 'I broke it',
  });

  await agent.edit('reports', id, { body: 'It was broken' });

  expect((await supervisor.read(`/reports/${id}`)).history).toMatchObject([
    { title: 'Vase', body: 'I broke it' },
  ]);
});
