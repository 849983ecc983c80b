import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { expiredAnnouncements } from '../../server/jobs/expiredAnnouncements.js';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

const PEOPLE = [
  'manager',
  'supervisor',
  'otherSupervisor',
  'agent',
  'colleague',
  'outsider',
];

const BODY = { text: 'The lift is out of order.', until: '2027-03-11' };

const createAnnouncement = (author, fields) =>
  author.create('announcements', { ...BODY, ...fields });

const postRead = (person, { id }) =>
  person.post('/announcement-reads', { announcementId: id });

const listNotifiedNames = async company => {
  const names = [];
  for (const name of PEOPLE) {
    const notifications = await company[name].list('notifications');
    if (notifications.some(({ code }) => code === 'assignment.announced'))
      names.push(name);
  }
  return names;
};

test('a team’s announcement notifies its members', async ({ company }) => {
  await createAnnouncement(company.supervisor, { teamId: company.north.id });

  expect(await listNotifiedNames(company)).toEqual(['agent', 'colleague']);
});

test('an announcement for everyone notifies all but its author', async ({
  company,
}) => {
  await createAnnouncement(company.manager);

  expect(await listNotifiedNames(company)).toEqual(PEOPLE.slice(1));
});

test.for([
  ['supervisor', ['agent']],
  ['manager', ['agent', 'outsider']],
])(
  'at a site with two teams, the %s’s announcement notifies %j',
  async ([role, expected], { company }) => {
    const { manager, agent, outsider, site } = company;
    await company.plan({ agentIds: [agent.id, outsider.id] }, manager);

    await createAnnouncement(company[role], { siteId: site.id });

    expect(await listNotifiedNames(company)).toEqual(expected);
  },
);

test.for(['2027-03-03', '2027-03-12'])(
  'a site’s announcement does not reach an agent whose visit on %s is outside its days',
  async (date, { company }) => {
    await company.plan({ date });

    await createAnnouncement(company.supervisor, { siteId: company.site.id });

    expect(await company.agent.list('announcements')).toEqual([]);
  },
);

test.for(['colleague', 'outsider'])(
  'the %s who later replaces a recipient for a day gets the site’s announcement',
  async (name, { company }) => {
    const { manager, supervisor, site } = company;
    const replacement = company[name];
    const series = await company.plan({ weeklyRepeat: true });
    const { id } = await createAnnouncement(supervisor, { siteId: site.id });
    const { cursor } = await replacement.read('/sync');

    await manager.edit('assignments', series.id, {
      on: '2027-03-11',
      scope: 'day',
      newId: randomUUID(),
      agentIds: [replacement.id],
    });

    const { changes } = await replacement.read(`/sync?cursor=${cursor}`);
    expect(changes.announcements).toMatchObject([{ id }]);
  },
);

test('someone who joins the team later gets its announcement', async ({
  company,
}) => {
  const { manager, supervisor, outsider, north } = company;
  const { id } = await createAnnouncement(supervisor, { teamId: north.id });

  await manager.edit('users', outsider.id, { teamId: north.id });

  expect(await outsider.list('announcements')).toMatchObject([{ id }]);
});

test('“Understood” from two phones counts once', async ({ company }) => {
  const { supervisor, agent, north } = company;
  const announcement = await createAnnouncement(supervisor, {
    teamId: north.id,
  });

  await postRead(agent, announcement);
  const { status } = await postRead(agent, announcement);

  expect(status).toBe(201);
  expect(await supervisor.list('announcement-reads')).toMatchObject([
    { userId: agent.id },
  ]);
});

test('“Understood” is accepted from someone who has since left the visit', async ({
  company,
}) => {
  const { supervisor, agent, colleague, site } = company;
  const visit = await company.plan();
  const announcement = await createAnnouncement(supervisor, {
    siteId: site.id,
  });
  await supervisor.edit('assignments', visit.id, { agentIds: [colleague.id] });

  expect((await postRead(agent, announcement)).status).toBe(201);
});

test('ending an announcement early withdraws its notifications', async ({
  company,
}) => {
  const { supervisor, north } = company;
  const { id } = await createAnnouncement(supervisor, { teamId: north.id });

  const ended = await supervisor.edit('announcements', id, { active: false });

  expect(ended).toMatchObject({ active: false, until: TODAY });
  expect(await listNotifiedNames(company)).toEqual([]);
});

test.for([
  ['2027-03-03', 'day_is_past'],
  ['2028-03-05', 'period_too_long'],
])('a last day of %s is refused as %s', async ([until, code], { company }) => {
  const { body } = await company.manager.post('/announcements', {
    ...BODY,
    until,
  });

  expect(body.error.fields).toEqual({ until: code });
});

test('the job deactivates an announcement once its last day is over in the organisation’s zone', async ({
  server,
  company: { manager, agent },
}) => {
  const announcement = await createAnnouncement(manager, { until: TODAY });
  await postRead(agent, announcement);
  const isActiveAt = async instant => {
    server.clock.set(instant);
    await expiredAnnouncements.run(server.context);
    return (await manager.read(`/announcements/${announcement.id}`)).active;
  };

  expect(await isActiveAt('2027-03-04T22:50:00Z')).toBe(true);
  expect(await isActiveAt('2027-03-04T23:10:00Z')).toBe(false);
});
