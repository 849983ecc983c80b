import { expect } from 'vitest';
import {
  MONDAY,
  WEEK,
  readCsvRows,
  readEntries,
  readTotals,
  runBeforeWeek,
  workVisit,
} from '../support/figures.js';
import { at } from '../support/taps.js';
import { test } from '../support/work.js';

const FRIDAY = '2027-03-05';

// In the North team, Awa works 30 minutes of Monday's two hours, is checked and
// files a request. On Thursday she moves to the South team. Friday is still to come.
test.beforeEach(async ({ server, company }) => {
  const { manager, supervisor, agent, south, place, plan } = company;
  const series = await runBeforeWeek(server, () =>
    plan({ date: MONDAY, weeklyRepeat: true, weekdays: [1, 5] }, manager),
  );
  await workVisit(agent, series, MONDAY, '08:00', '08:30');
  await supervisor.create('quality-checks', {
    ...place,
    agentId: agent.id,
    date: MONDAY,
    items: [{ label: 'Floors', rating: 4 }],
  });
  await agent.create('requests', {
    type: 'equipment',
    subject: 'Vacuum',
    updatedAt: at('09:00', MONDAY),
  });
  await manager.edit('users', agent.id, { teamId: south.id });
});

const NORTH_INSIGHTS = {
  totals: { planned: 1, done: 1, plannedMin: 120, workedMin: 30 },
  quality: { count: 1 },
  requests: { count: 1 },
};

const SOUTH_INSIGHTS = {
  totals: { planned: 1, done: 0, plannedMin: 120, workedMin: 0 },
  quality: { count: 0 },
  requests: { count: 0 },
};

test('a team’s hours are those of its members on each day', async ({
  company: { manager, north, south },
}) => {
  expect([
    await readEntries(manager, `${WEEK}&teamId=${north.id}`),
    await readEntries(manager, `${WEEK}&teamId=${south.id}`),
  ]).toMatchObject([
    [{ date: MONDAY, teamId: north.id }],
    [{ date: FRIDAY, teamId: south.id }],
  ]);
});

test('an export names the team of each day', async ({
  company: { manager },
}) => {
  expect(await readCsvRows(manager)).toMatchObject([
    { Date: MONDAY, Team: 'North team' },
    { Date: FRIDAY, Team: 'South team' },
  ]);
});

test('a team’s Insights are those of its members on each day', async ({
  company: { manager, north, south },
}) => {
  expect([
    await manager.read(`/insights?${WEEK}&teamId=${north.id}`),
    await manager.read(`/insights?${WEEK}&teamId=${south.id}`),
  ]).toMatchObject([NORTH_INSIGHTS, SOUTH_INSIGHTS]);
});

test('each supervisor’s Insights keep their own team’s days', async ({
  company: { supervisor, otherSupervisor },
}) => {
  expect([
    await supervisor.read(`/insights?${WEEK}`),
    await otherSupervisor.read(`/insights?${WEEK}`),
  ]).toMatchObject([NORTH_INSIGHTS, SOUTH_INSIGHTS]);
});

test('the former supervisor keeps the minutes, without their flags', async ({
  company: { supervisor },
}) => {
  expect(await readEntries(supervisor)).toMatchObject([
    { date: MONDAY, workedMin: 30, flags: [], needsReview: false },
  ]);
});

test('no filter shows the former supervisor the days after the move', async ({
  company: { supervisor, agent, south },
}) => {
  expect([
    await readEntries(supervisor, `${WEEK}&userId=${agent.id}`),
    await readEntries(supervisor, `${WEEK}&teamId=${south.id}`),
    await readTotals(supervisor, `${WEEK}&teamId=${south.id}`),
  ]).toMatchObject([[{ date: MONDAY }], [], { planned: 0, plannedMin: 0 }]);
});

test('the current supervisor reviews the earlier days, and the former one cannot', async ({
  company: { supervisor, otherSupervisor, agent },
}) => {
  const [entry] = await readEntries(
    otherSupervisor,
    `${WEEK}&userId=${agent.id}`,
  );
  const acceptEntry = async lead =>
    (await lead.patch(`/work-times/${entry.workTimeId}`, { reviewed: true }))
      .status;

  expect(entry).toMatchObject({ date: MONDAY, needsReview: true });
  expect([
    await acceptEntry(supervisor),
    await acceptEntry(otherSupervisor),
  ]).toEqual([404, 200]);
});
