import { getInstructionText } from '@tidyround/domain/planning/instructionReading';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { instructionReaders } from '../../server/jobs/instructionReaders.js';
import { test } from '../support/fixtures.js';
import { csv } from '../support/imports.js';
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

test.for([
  [
    'a visit',
    async (company, agentIds) => {
      const { id } = await company.plan({ agentIds });
      return company.agent.create('interventions', {
        assignmentId: id,
        date: TODAY,
      });
    },
  ],
  [
    'ad-hoc work',
    async ({ supervisor, agent, place }, agentIds) => {
      const { id } = await supervisor.create('interventions', {
        ...place,
        description: 'Spill',
        agentIds,
      });
      return agent.edit('interventions', id, { status: 'in_progress' });
    },
  ],
])(
  'after a colleague completes %s, an agent reads the instructions until their own clock stops',
  async ([, startWork], { company }) => {
    const { agent, colleague } = company;
    await writeCode(company);
    const { id } = await startWork(company, [agent.id, colleague.id]);
    await colleague.edit('interventions', id, { status: 'in_progress' });

    await agent.edit('interventions', id, { status: 'done' });
    const textsWhileWorking = await textsFor(colleague);
    await colleague.edit('interventions', id, { status: 'done' });

    expect([textsWhileWorking, await textsFor(colleague)]).toEqual([
      [CODE],
      [],
    ]);
  },
);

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

const listChangeNotifications = async person =>
  (await person.list('notifications')).filter(
    ({ targetType }) => targetType === 'site-instructions',
  );

test('a change is notified with the site’s name and without the text', async ({
  company,
}) => {
  const { supervisor, agent, site } = company;
  await writeCode(company);
  await company.plan();

  await supervisor.edit('site-instructions', site.id, { text: 'Code XK-5150' });

  const notifications = await listChangeNotifications(agent);
  expect(notifications).toMatchObject([
    {
      category: 'assignment',
      title: 'Instructions changed',
      body: 'Harbour Point',
    },
  ]);
  expect(JSON.stringify(notifications)).not.toContain('XK-5150');
});

test('an import that changes the text notifies those who are due', async ({
  company,
}) => {
  await writeCode(company);
  await company.plan();

  await company.manager.upload(
    '/imports/sites?commit=true',
    {},
    csv('Site,Instructions', 'Harbour Point,Code 5150'),
  );

  expect(await listChangeNotifications(company.agent)).toHaveLength(1);
});

test('a site’s first instructions, if imported, count as a change for those who are due', async ({
  company,
}) => {
  await company.plan();

  await company.manager.upload(
    '/imports/sites?commit=true',
    {},
    csv('Site,Instructions', 'Harbour Point,Code 5150'),
  );

  expect(await company.agent.list('site-instructions')).toMatchObject([
    { revision: 1 },
  ]);
});

test('saving the same text adds no revision and notifies nobody', async ({
  company,
}) => {
  const { manager, agent, site } = company;
  await writeCode(company);
  await company.plan();

  const { revision } = await manager.edit('site-instructions', site.id, {
    text: CODE,
  });

  expect(revision).toBe(0);
  expect(await listChangeNotifications(agent)).toEqual([]);
});

test('instructions and their photos are removed from an agent’s sync after their last visit', async ({
  server,
  company,
}) => {
  const { manager, agent, site } = company;
  const photoIds = [randomUUID()];
  await manager.create('site-instructions', {
    siteId: site.id,
    text: CODE,
    photoIds,
  });
  await company.plan();
  const { cursor } = await agent.read('/sync');

  server.clock.set('2027-03-05T00:05:00Z');
  await instructionReaders.run(server.context);

  const { removed } = await agent.read(`/sync?cursor=${cursor}`);
  expect(removed).toEqual({ 'site-instructions': [site.id], photos: photoIds });
});

test('a sixth photo is refused', async ({ company: { manager, site } }) => {
  const { body } = await manager.post('/site-instructions', {
    siteId: site.id,
    text: CODE,
    photoIds: Array.from({ length: 6 }, () => randomUUID()),
  });
  expect(body.error.fields).toEqual({ photoIds: 'too_many' });
});

const FRENCH = { language: 'fr', text: 'Porte latérale, code 4821' };

const addFrenchTranslation = ({ manager, site }) =>
  manager.edit('site-instructions', site.id, { translations: [FRENCH] });

test('a reader gets their own language, or else the original', async ({
  company,
}) => {
  await writeCode(company);
  const instructions = await addFrenchTranslation(company);

  expect(getInstructionText(instructions, 'fr')).toEqual({ text: FRENCH.text });
  expect(getInstructionText(instructions, 'es')).toEqual({ text: CODE });
});

test('a new translation notifies only its readers', async ({ company }) => {
  const { agent, colleague } = company;
  await agent.edit('users', agent.id, { locale: 'fr' });
  await writeCode(company);
  await company.plan({ agentIds: [agent.id, colleague.id] });

  await addFrenchTranslation(company);

  expect(await listChangeNotifications(agent)).toHaveLength(1);
  expect(await listChangeNotifications(colleague)).toEqual([]);
});

test.for([
  ['left out', undefined],
  ['sent again unchanged', [FRENCH]],
  ['made from the earlier text', [{ ...FRENCH, original: CODE }]],
])(
  'after a new original, a translation that was %s is outdated',
  async ([, translations], { company }) => {
    await writeCode(company);
    await addFrenchTranslation(company);

    const instructions = await company.manager.edit(
      'site-instructions',
      company.site.id,
      { text: 'Code 5150', translations },
    );

    expect(getInstructionText(instructions, 'fr')).toEqual({
      text: 'Code 5150',
      outdatedText: FRENCH.text,
    });
  },
);
