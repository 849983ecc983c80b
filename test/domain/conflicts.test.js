import { createClosure } from '@tidyround/domain/planning/closures';
import { createConflictFinder } from '@tidyround/domain/planning/conflicts';
import { createPlan } from '@tidyround/domain/planning/overlaps';
import { createUnavailability } from '@tidyround/domain/planning/unavailabilities';
import { sumWeeklyMinutes } from '@tidyround/domain/planning/workload';
import { expect, test } from 'vitest';
import { createPlanner } from '../support/planner.js';

const MONDAY = '2027-03-01';

const MONDAYS_AND_SATURDAYS = createPlan({
  date: MONDAY,
  start: '07:00',
  end: '09:00',
  endsNextDay: false,
  weeklyRepeat: true,
  weekdays: [1, 6],
  everyWeeks: 1,
  repeatUntil: '2027-03-31',
});

const listConflicts = ({ context, agentId }) =>
  createConflictFinder(context)(agentId, MONDAYS_AND_SATURDAYS, {
    maxDayCount: 100,
  }).map(({ kind, date, dayCount }) => [kind, date, dayCount]);

test('a series conflicts with an absence on a later day', () => {
  const planner = createPlanner(MONDAY);
  const absence = {
    id: 'leave',
    authorId: planner.agentId,
    outcome: 'accepted',
    firstDay: '2027-03-16',
    lastDay: '2027-03-22',
  };
  planner.stage({ save: { requests: [absence] } });

  expect(listConflicts(planner)).toEqual([['absent', '2027-03-20', 2]]);
});

test('a series conflicts with a weekday on which the person is never available', () => {
  const planner = createPlanner(MONDAY);
  planner.run(createUnavailability, { userId: planner.agentId, weekdays: [6] });

  expect(listConflicts(planner)).toEqual([['unavailable', '2027-03-06', 4]]);
});

test('a night with another employer conflicts with the next morning', () => {
  const planner = createPlanner(MONDAY);
  planner.run(createUnavailability, {
    userId: planner.agentId,
    weekdays: [7],
    start: '22:00',
    end: '07:30',
    endsNextDay: true,
  });

  expect(listConflicts(planner)).toEqual([['unavailable', '2027-02-28', 5]]);
});

test('an unavailability that only touches the slot is no conflict', () => {
  const planner = createPlanner(MONDAY);
  planner.run(createUnavailability, {
    userId: planner.agentId,
    weekdays: [1],
    start: '09:00',
    end: '12:00',
  });

  expect(listConflicts(planner)).toEqual([]);
});

test('a series that outlasts a leaving date conflicts with it', () => {
  const planner = createPlanner(MONDAY);
  planner.stage({
    save: { users: [{ id: planner.agentId, lastDay: '2027-03-26' }] },
  });

  expect(listConflicts(planner)).toEqual([['left', '2027-03-26', 1]]);
});

test('visits at a closed site leave their agent free', () => {
  const planner = createPlanner(MONDAY);
  planner.plan({ weeklyRepeat: true });
  planner.run(createClosure, {
    siteIds: [planner.siteId],
    firstDay: MONDAY,
    lastDay: '2027-03-21',
    reason: 'Works',
  });

  expect(listConflicts(planner)).toEqual([['visit', '2027-03-22', 2]]);
});

test('weekly minutes average fortnightly and monthly series', () => {
  const { plan, context } = createPlanner(MONDAY);
  plan({ weeklyRepeat: true, weekdays: [1, 2, 3], everyWeeks: 2 });
  plan({ monthlyRepeat: { everyMonths: 1, day: 5 }, end: '12:20' });
  plan({});

  expect(
    sumWeeklyMinutes(context.records.all('assignments'), MONDAY),
  ).toBeCloseTo(180 + 60);
});
