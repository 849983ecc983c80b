import {
  findActiveIntervention,
  findNextVisit,
  isCarriedOver,
} from '@tidyround/domain/planning/today';
import { expandVisits } from '@tidyround/domain/planning/visits';
import { addVisitState } from '@tidyround/domain/planning/visitState';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { expect, test } from 'vitest';
import {
  DATE,
  at,
  awa,
  createOrganization,
  jo,
  supervisor,
} from '../support/timeKeeping.js';

const actor = { id: 'awa', role: 'agent' };
const now = '2027-03-04T15:00:00.000Z';

/** `lastEvents` maps an intervention id to the `[type, time]` of the actor's last event on it. */
const findActiveId = lastEvents => {
  const { records, stage } = createOverlay(readSnapshot({}));
  for (const [id, [type, time]] of Object.entries(lastEvents)) {
    const instant = `2027-03-${time}:00.000Z`;
    const events = [
      { type: 'start', at: instant },
      { type, at: instant },
    ];
    const workTime = {
      id,
      interventionId: id,
      userId: actor.id,
      events,
      corrections: [],
    };
    stage({ save: { interventions: [{ id }], 'work-times': [workTime] } });
  }
  return findActiveIntervention({ records, actor, now })?.id;
};

test('a clock that has been running for days is still active', () => {
  expect(findActiveId({ gym: ['start', '01T08:00'] })).toBe('gym');
});

test('a running clock takes precedence over a paused one', () => {
  expect(
    findActiveId({ gym: ['pause', '04T14:30'], hall: ['start', '04T14:00'] }),
  ).toBe('hall');
});

test('the most recently paused clock is active', () => {
  expect(
    findActiveId({ gym: ['pause', '04T14:30'], hall: ['pause', '04T14:00'] }),
  ).toBe('gym');
});

test('a clock that has been paused for 8 hours is not active', () => {
  expect(findActiveId({ gym: ['pause', '04T07:00'] })).toBeUndefined();
});

const createContext = (organization, user, time, today = DATE) => ({
  records: organization.records,
  actor: user,
  now: at(time, today),
  today,
  timeZone: 'UTC',
});

const listVisits = context =>
  expandVisits(context.records.all('assignments'), DATE, DATE).map(visit =>
    addVisitState(visit, context),
  );

test('a corrected clock is not active', () => {
  const organization = createOrganization();
  const work = organization.planVisit('08:00', '10:00');
  organization.createPhone(awa).start(work, '08:00');

  work.review(awa, { workedMin: 80, reason: 'Forgot to stop' });

  expect(
    findActiveIntervention(createContext(organization, awa, '23:00')),
  ).toBeUndefined();
});

test('a visit that a colleague completed is still next for one who has not started', () => {
  const organization = createOrganization();
  const work = organization.planVisit('08:00', '10:00');
  const phone = organization.createPhone(awa);
  phone.start(work, '08:00');
  phone.complete(work, '08:50');
  const context = createContext(organization, jo, '09:00');

  expect(findNextVisit(listVisits(context), context).id).toBe(work.id);
});

test.for([
  ['with no start', '00:30', true, []],
  ['that was missed', '07:00', true, []],
  ['that is running', '00:30', true, ['start']],
  ['that overruns', '07:00', true, ['start']],
  ['that is done', '07:00', false, ['start', 'complete']],
])(
  'last night’s shift %s is carried over at %s: %s',
  ([, time, expected, taps]) => {
    const organization = createOrganization();
    const work = organization.planVisit('22:00', '23:30', [awa.id]);
    organization.patch(
      supervisor,
      'assignments',
      work.visitFields.assignmentId,
      { end: '06:00', endsNextDay: true },
    );
    const phone = organization.createPhone(awa);
    taps.forEach(tap => phone[tap](work, '23:00'));
    const context = createContext(organization, supervisor, time, '2027-03-05');

    expect(isCarriedOver(listVisits(context)[0], context)).toBe(expected);
  },
);
