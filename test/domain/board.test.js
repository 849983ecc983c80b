import { buildBoardRows } from '@tidyround/domain/planning/board';
import { getDayState } from '@tidyround/domain/planning/dayState';
import { addVisitState } from '@tidyround/domain/planning/visitState';
import { expandVisits } from '@tidyround/domain/planning/visits';
import { datesBetween } from '@tidyround/domain/time/dates';
import { expect, test } from 'vitest';
import { createPlanner } from '../support/planner.js';

const days = datesBetween('2027-03-01', '2027-03-07');

/** Awa works two hours a day from Monday to Friday. */
const createWeek = () => {
  const planner = createPlanner(days[0]);
  const { context, agentId } = planner;
  const agent = context.records.get('users', agentId);
  planner.stage({ save: { users: [{ ...agent, displayName: 'Awa' }] } });
  const seriesId = planner.plan({
    weeklyRepeat: true,
    weekdays: [1, 2, 3, 4, 5],
  });

  const buildRows = (isShown = () => true) => {
    const allVisits = expandVisits(
      context.records.all('assignments'),
      days[0],
      days[6],
    ).map(visit => addVisitState(visit, context));
    return buildBoardRows(allVisits.filter(isShown), 'agent', {
      ...context,
      days,
      allVisits,
      filters: {},
    });
  };
  return { ...planner, seriesId, buildRows };
};

test('a row’s planned time leaves out a cancelled visit', () => {
  const week = createWeek();
  week.edit(week.seriesId, 'day', days[1], {
    cancelled: true,
    cancelReason: 'Strike',
  });
  expect(week.buildRows()).toMatchObject([{ plannedMin: 480 }]);
});

test('a row’s planned time includes the visits that a filter hides', () => {
  const rows = createWeek().buildRows(({ date }) => date === days[0]);
  expect(rows).toMatchObject([{ plannedMin: 600 }]);
});

test('an absent person’s visit moves to the row to cover', () => {
  const week = createWeek();
  const absence = {
    id: 'absence',
    authorId: week.agentId,
    outcome: 'accepted',
    absenceKind: 'sick',
    firstDay: days[2],
    lastDay: days[2],
  };
  week.stage({ save: { requests: [absence] } });
  expect(week.buildRows()).toMatchObject([
    { kind: 'cover', visits: [{ date: days[2] }] },
    { name: 'Awa', plannedMin: 480, absenceKinds: { [days[2]]: 'sick' } },
  ]);
});

test.each([
  [['done', 'missed', 'to_cover'], 'to_cover'],
  [['done', 'in_progress'], 'planned'],
  [['done', 'cancelled'], 'done'],
  [['closed', 'cancelled'], undefined],
])('a day of %j is marked %s', (states, expectedState) => {
  expect(getDayState(states.map(state => ({ state, problems: [] })))).toBe(
    expectedState,
  );
});
