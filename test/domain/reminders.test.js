import { remindersFor } from '@tidyround/domain/notifications/reminders';
import { readSnapshot, withChanges } from '@tidyround/domain/records/snapshot';
import { expect, test } from 'vitest';

const dailyAssignment = {
  id: 'daily',
  seriesId: 'daily',
  siteId: 'harbour',
  agentIds: ['awa'],
  date: '2027-03-01',
  start: '06:00',
  end: '08:00',
  weeklyRepeat: true,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  everyWeeks: 1,
  repeatUntil: null,
  skippedDates: [],
  crewChangeTimes: {},
};

const getDueTimes = (tables, now = '2027-03-26T12:00:00.000Z') => {
  const changes = Object.entries(tables).flatMap(([entity, rows]) =>
    rows.map(record => ({ entity, id: record.id, record })),
  );
  const reminders = remindersFor({
    records: readSnapshot(withChanges({}, changes)),
    userId: 'awa',
    now,
    timeZone: 'Europe/Paris',
  });
  return reminders.map(({ dueAt }) => dueAt);
};

const buildClockTables = eventTypes => ({
  interventions: [{ id: 'job', plannedEnd: '2027-03-26T13:00:00.000Z' }],
  'work-times': [
    {
      id: 'work-time',
      interventionId: 'job',
      userId: 'awa',
      events: eventTypes.map(type => ({ type })),
      corrections: [],
    },
  ],
});

test('a visit reminder keeps its local time across a DST change', () => {
  const assignments = [{ ...dailyAssignment, repeatUntil: '2027-03-28' }];
  expect(getDueTimes({ assignments })).toEqual([
    '2027-03-27T04:45:00.000Z',
    '2027-03-28T03:45:00.000Z',
  ]);
});

test('an overdue reminder is kept until its visit starts', () => {
  const assignments = [{ ...dailyAssignment, repeatUntil: '2027-03-27' }];
  expect(getDueTimes({ assignments }, '2027-03-27T04:59:00.000Z')).toHaveLength(
    1,
  );
  expect(getDueTimes({ assignments }, '2027-03-27T05:00:00.000Z')).toEqual([]);
});

test.each([
  [
    'another agent’s visit',
    { assignments: [{ ...dailyAssignment, agentIds: ['jo'] }] },
  ],
  [
    'a cancelled visit',
    { assignments: [{ ...dailyAssignment, cancelled: true }] },
  ],
  [
    'a disabled category',
    {
      assignments: [dailyAssignment],
      preferences: [{ id: 'awa', notifyCategories: { assignment: false } }],
    },
  ],
  ['a paused clock', buildClockTables(['start', 'pause'])],
])('there is no reminder for %s', (name, tables) => {
  expect(getDueTimes(tables)).toEqual([]);
});

test('a running clock has a reminder 15 minutes after the planned end', () => {
  expect(getDueTimes(buildClockTables(['start']))).toEqual([
    '2027-03-26T13:15:00.000Z',
  ]);
});

test('only the 40 earliest reminders are kept', () => {
  const assignments = [...'abcdefghij'].map(id => ({
    ...dailyAssignment,
    id,
    seriesId: id,
  }));
  const dueTimes = getDueTimes({ assignments });
  expect(dueTimes).toHaveLength(40);
  expect(dueTimes.at(-1)).toBe('2027-03-30T03:45:00.000Z');
});
