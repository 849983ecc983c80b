import { findAbsentees } from '@tidyround/domain/requests/absentees';
import { suggestCover } from '@tidyround/domain/requests/cover';
import { askCover } from '@tidyround/domain/requests/coverRequests';
import { markAbsent } from '@tidyround/domain/requests/filing';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { offline, online } from '../support/device.js';
import { test as base } from '../support/fixtures.js';
import { book } from '../support/quality.js';
import { START, TODAY } from '../support/server.js';

const [YESTERDAY, FRIDAY, SATURDAY] = [
  '2027-03-03',
  '2027-03-05',
  '2027-03-06',
];
const DAILY = { weeklyRepeat: true, weekdays: [1, 2, 3, 4, 5, 6, 7] };

const test = base.extend({
  /** The supervisor's phone, offline once it has synced. */
  openCover: ({ company: { supervisor }, deviceOf }, provide) =>
    provide(async () => {
      const phone = await deviceOf(supervisor);
      await phone.connect(offline);
      const context = () => ({
        records: phone.records(),
        actor: supervisor,
        now: START,
        timeZone: 'Europe/Paris',
      });
      return {
        phone,
        absentees: () => findAbsentees(TODAY, SATURDAY, context()),
        offersFor: ({ user, toCover }) =>
          suggestCover({ absentee: user, visits: toCover }, context()),
        mark: ({ id }, firstDay, lastDay) =>
          phone.submit(markAbsent, {
            type: 'absence',
            outcome: 'accepted',
            subject: 'Time off',
            onBehalfOf: id,
            firstDay,
            lastDay,
          }),
      };
    }),
});

test('an absence marked and covered offline changes those days only, and keeps the rest of the crew', async ({
  company,
  openCover,
}) => {
  const { agent, colleague, outsider, manager, plan } = company;
  await plan({ ...DAILY, agentIds: [agent.id, outsider.id] }, manager);
  const { phone, mark, absentees, offersFor } = await openCover();
  await mark(agent, TODAY, FRIDAY);

  const [{ user, visits }] = offersFor(absentees()[0]);
  await phone.submit(askCover, {
    userId: user.id,
    absenteeId: agent.id,
    visits: visits.map(({ assignment, date }) => ({
      assignmentId: assignment.id,
      date,
    })),
  });
  expect(absentees()).toMatchObject([
    { visits: [{ date: TODAY }, { date: FRIDAY }], toCover: [] },
  ]);
  await phone.connect(online);

  const { items } = await manager.read(`/visits?from=${TODAY}&to=${SATURDAY}`);
  expect(items).toMatchObject([
    { date: TODAY, agentIds: [colleague.id, outsider.id], state: 'planned' },
    { date: FRIDAY, agentIds: [colleague.id, outsider.id], state: 'planned' },
    { date: SATURDAY, agentIds: [agent.id, outsider.id], state: 'planned' },
  ]);
});

test('suggestions put the free first, then those who know the site, and leave out whoever cannot come', async ({
  company,
  openCover,
}) => {
  const { agent, colleague, manager, north, hire, plan } = company;
  const [free, knowing, onNights, away, disabled] = await Promise.all(
    [
      'Bea Free',
      'Zoe Knowing',
      'Nils Nights',
      'Abel Away',
      'Dora Disabled',
    ].map(name => hire(name, 'agent', { teamId: north.id })),
  );
  await plan(DAILY);
  await plan({
    ...DAILY,
    agentIds: [knowing.id],
    start: '10:00',
    end: '12:00',
  });
  await plan({
    agentIds: [colleague.id],
    date: FRIDAY,
    start: '09:30',
    end: '11:00',
  });
  await plan({
    ...DAILY,
    agentIds: [onNights.id],
    date: YESTERDAY,
    start: '23:00',
    end: '08:30',
    endsNextDay: true,
  });
  await manager.edit('users', disabled.id, { active: false });

  const { mark, absentees, offersFor } = await openCover();
  await mark(away, TODAY, FRIDAY);
  await mark(agent, TODAY, FRIDAY);
  const offers = offersFor(
    absentees().find(({ user }) => user.id === agent.id),
  );

  expect(
    offers.map(({ user, freeCount, knowsSite }) => [
      user.displayName,
      freeCount,
      knowsSite,
    ]),
  ).toEqual([
    ['Zoe Knowing', 2, true],
    [free.displayName, 2, false],
    ['Karim Meunier', 2, false],
    ['Jo Okafor', 1, true],
    ['Nils Nights', 0, true],
  ]);
  expect(offers[3].visits).toMatchObject([{ date: TODAY }]);
});

test('a disabled agent’s visits are to cover, last night’s included, unless they are over or cancelled', async ({
  company,
  openCover,
}) => {
  const { agent, manager, plan } = company;
  await plan({
    date: YESTERDAY,
    start: '23:00',
    end: '08:30',
    endsNextDay: true,
  });
  const early = await plan({ ...DAILY, start: '05:00', end: '07:00' });
  await manager.edit('assignments', early.id, {
    scope: 'day',
    on: FRIDAY,
    newId: randomUUID(),
    cancelled: true,
    cancelReason: 'Site closed',
  });
  await manager.edit('users', agent.id, { active: false });

  const { absentees } = await openCover();
  expect(absentees()).toMatchObject([
    {
      user: { id: agent.id },
      toCover: [{ date: YESTERDAY }, { date: SATURDAY }],
    },
  ]);
});

test('an absence that ended yesterday shows only while its night shift is under way', async ({
  company: { agent, colleague, plan },
  openCover,
}) => {
  await plan({
    ...DAILY,
    date: YESTERDAY,
    start: '23:00',
    end: '08:30',
    endsNextDay: true,
  });
  const { mark, absentees } = await openCover();
  await mark(agent, YESTERDAY, YESTERDAY);
  await mark(colleague, YESTERDAY, YESTERDAY);
  expect(absentees()).toMatchObject([
    { user: { id: agent.id }, toCover: [{ date: YESTERDAY }] },
  ]);
});

test('a candidate with an overlapping appointment is not free', async ({
  company,
  openCover,
}) => {
  const { agent, colleague, plan } = company;
  await plan({ date: FRIDAY, start: '13:00', end: '15:00' });
  await book(company, { agentId: colleague.id });
  const { mark, absentees, offersFor } = await openCover();
  await mark(agent, FRIDAY, FRIDAY);

  expect(offersFor(absentees()[0]).at(-1)).toMatchObject({
    user: { id: colleague.id },
    freeCount: 0,
    conflict: { kind: 'appointment', slot: { start: '14:00', end: '14:30' } },
  });
});

test('an absence that outlasts the period lists its later visits', async ({
  company,
  openCover,
}) => {
  await company.plan(DAILY);
  const { mark, absentees } = await openCover();
  await mark(company.agent, TODAY, '2027-03-08');

  expect(absentees()[0].laterVisits).toMatchObject([
    { date: '2027-03-07' },
    { date: '2027-03-08' },
  ]);
});

test('nobody is offered two visits that overlap each other', async ({
  company: { agent, plan },
  openCover,
}) => {
  await plan({ start: '08:00', end: '10:00' });
  await plan({ start: '08:30', end: '10:30' });
  await plan({ start: '10:00', end: '11:00' });
  const { mark, absentees, offersFor } = await openCover();
  await mark(agent, TODAY, TODAY);

  expect(offersFor(absentees()[0])[0]).toMatchObject({
    freeCount: 2,
    visits: [
      { assignment: { start: '08:00' } },
      { assignment: { start: '10:00' } },
    ],
  });
});

test('a leaver is listed with the visits after their last day', async ({
  company: { agent, manager, plan },
  openCover,
}) => {
  await plan(DAILY);
  await manager.edit('users', agent.id, { lastDay: FRIDAY });

  const { absentees } = await openCover();

  expect(absentees()).toMatchObject([{ toCover: [{ date: SATURDAY }] }]);
});
