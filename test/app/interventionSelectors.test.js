import { buildTimeline } from '@tidyround/domain/interventions/timeline';
import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { expect, test } from 'vitest';
import { buildTapWrite } from '../../src/Screens/Interventions/buildTapWrite.js';
import {
  getDisplayStatus,
  selectClockControl,
  selectCrewTimes,
  selectDueWork,
  selectInterventions,
} from '../../src/Screens/Interventions/selectors.js';
import {
  EVENING,
  at,
  awa,
  createOrganization,
  jo,
  supervisor,
} from '../support/timeKeeping.js';

/** A visit from 08:00 to 10:00, which Awa starts at 08:00 and Jo at 08:05. */
const createStartedVisit = () => {
  const { records, patch, planVisit, createPhone } = createOrganization();
  const visit = planVisit('08:00', '10:00');
  const [awaPhone, joPhone, leadPhone] = [awa, jo, supervisor].map(createPhone);
  awaPhone.start(visit, '08:00');
  joPhone.start(visit, '08:05');
  return { records, patch, visit, awaPhone, joPhone, leadPhone };
};

test.each([
  ['its owner', awa, ['left_running']],
  ['their supervisor', supervisor, ['left_running']],
  ['a colleague', jo, []],
])('the flags of a forgotten clock, as %s sees them', (_, actor, expected) => {
  const { records, visit } = createStartedVisit();
  const [awaTime] = selectCrewTimes(records, visit.getIntervention(), {
    actor,
    now: EVENING,
  });
  expect(awaTime.entry.flags).toEqual(expected);
});

test('a lead’s pause is reported to the clock’s owner', () => {
  const { records, visit, leadPhone } = createStartedVisit();
  leadPhone.pause(visit, '09:00');
  expect(
    selectClockControl(records, visit.getIntervention(), awa).leadInterruption,
  ).toMatchObject({ type: 'pause', at: at('09:00'), by: supervisor.id });
});

test('a lead’s stop is no longer reported once the owner has replaced it', () => {
  const { records, visit, awaPhone, leadPhone } = createStartedVisit();
  leadPhone.complete(visit, '09:00');
  awaPhone.complete(visit, '09:30');
  expect(
    selectClockControl(records, visit.getIntervention(), awa).leadInterruption,
  ).toBeNull();
});

test('a completion shows as done although a cancellation synced first', () => {
  const { visit, awaPhone, joPhone } = createStartedVisit();
  awaPhone.cancel(visit, '08:10');
  joPhone.complete(visit, '10:00');
  expect(getDisplayStatus(visit.getIntervention())).toBe('done');
});

test('finishing one’s time on cancelled work keeps the time and the cancellation', () => {
  const { patch, visit, awaPhone } = createStartedVisit();
  awaPhone.cancel(visit, '08:10');
  const [, { id, ...fields }] = buildTapWrite(
    visit.getIntervention(),
    'finish',
    'UTC',
  );
  patch(jo, 'interventions', id, { ...fields, updatedAt: at('08:20') });
  expect(visit.getEntry(jo)).toMatchObject({ clock: 'stopped', workedMin: 15 });
  expect(getDisplayStatus(visit.getIntervention())).toBe('cancelled');
});

test('the timeline shows the earliest completion once, and later ones as stops', () => {
  const { records, visit, awaPhone, joPhone } = createStartedVisit();
  awaPhone.complete(visit, '10:00');
  joPhone.complete(visit, '09:30');
  const timeline = buildTimeline(
    visit.getIntervention(),
    records.all('work-times'),
  );
  expect(timeline.slice(2)).toMatchObject([
    { kind: 'done', userId: jo.id },
    { kind: 'stop', userId: awa.id },
  ]);
});

test('a missed visit with zero minutes entered is not listed', () => {
  const { records, planVisit } = createOrganization();
  planVisit('08:00', '10:00').enterHours(awa, { workedMin: 0 });
  expect(records.all('interventions')).toHaveLength(1);
  expect(selectInterventions(records, {})).toEqual([]);
});

test('an agent’s due work is their unstarted ad-hoc work up to today', () => {
  const rework = {
    adHoc: true,
    status: 'planned',
    agentIds: ['awa'],
    date: '2027-03-04',
  };
  const rows = [
    { ...rework, id: 'today' },
    { ...rework, id: 'overdue', date: '2027-03-03' },
    { ...rework, id: 'tomorrow', date: '2027-03-05' },
    { ...rework, id: 'done', status: 'done' },
    { ...rework, id: 'colleague', agentIds: ['jo'] },
  ];
  const records = readSnapshot({
    interventions: new Map(rows.map(row => [row.id, row])),
  });

  expect(selectDueWork(records, 'awa', '2027-03-04')).toMatchObject([
    { id: 'overdue' },
    { id: 'today' },
  ]);
});
