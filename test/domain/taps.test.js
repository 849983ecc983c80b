import { workTimes } from '@tidyround/domain/interventions/workTimes';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  at,
  awa,
  createOrganization,
  jo,
  supervisor,
} from '../support/timeKeeping.js';

let organization, awaPhone, awaSecondPhone, joPhone, leadPhone;

beforeEach(() => {
  organization = createOrganization();
  [awaPhone, awaSecondPhone, joPhone, leadPhone] = [
    awa,
    awa,
    jo,
    supervisor,
  ].map(organization.createPhone);
});

describe('one person with two phones', () => {
  test('counts from an earlier start that arrives after the stop', () => {
    const visit = organization.planVisit('15:00', '16:00');
    awaSecondPhone.start(visit, '15:57');
    awaSecondPhone.complete(visit, '16:07');
    awaPhone.start(visit, '14:57');
    expect(visit.getEntry(awa)).toMatchObject({ workedMin: 70, flags: [] });
  });

  test('keeps running after an earlier pause arrives', () => {
    const visit = organization.planVisit('16:00', '18:00');
    organization.setNow(at('17:37'));
    awaSecondPhone.start(visit, '16:37');
    awaPhone.start(visit, '16:07');
    awaPhone.pause(visit, '16:27');
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 80,
      clock: 'running',
      flags: [],
    });
    expect(visit.getIntervention().status).toBe('in_progress');
  });

  test('keeps and flags work on the other phone after their stop', () => {
    const visit = organization.planVisit('08:00', '10:00');
    awaPhone.start(visit, '08:00');
    awaPhone.complete(visit, '09:30');
    awaSecondPhone.start(visit, '10:00');
    awaSecondPhone.complete(visit, '10:20');
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 110,
      flags: ['after_stop'],
    });
  });

  test('cannot resume on the phone that stopped the clock', () => {
    const visit = organization.planVisit('08:00', '10:00');
    awaPhone.start(visit, '08:00');
    awaPhone.complete(visit, '09:30');
    expect(() => awaPhone.resume(visit, '10:00')).toThrow('intervention_done');
  });
});

describe('a crew', () => {
  test('keeps the minutes before a cancellation that arrives after a completion', () => {
    const visit = organization.planVisit('12:30', '13:30');
    joPhone.start(visit, '12:30');
    joPhone.complete(visit, '13:16');
    awaPhone.start(visit, '12:31');
    awaPhone.cancel(visit, '12:36');
    expect(visit.getIntervention()).toMatchObject({
      status: 'done',
      outcome: 'done',
    });
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 5,
      clock: 'stopped',
    });
  });

  test('counts a cancelled visit as done once a colleague completes it', () => {
    const visit = organization.planVisit('12:30', '13:30');
    awaPhone.start(visit, '12:31');
    awaPhone.cancel(visit, '12:36');
    joPhone.start(visit, '12:30');
    joPhone.complete(visit, '13:16');
    expect(visit.getIntervention()).toMatchObject({
      status: 'cancelled',
      outcome: 'done',
    });
    expect(visit.getEntry(jo)).toMatchObject({ workedMin: 46, flags: [] });
  });

  test('keeps a colleague’s clock running after a cancellation', () => {
    const visit = organization.planVisit('13:45', '15:45');
    organization.setNow(at('14:47'));
    joPhone.start(visit, '13:47');
    awaPhone.start(visit, '13:47');
    awaPhone.cancel(visit, '13:52');
    expect(visit.getEntry(jo)).toMatchObject({
      workedMin: 60,
      clock: 'running',
    });
    expect(visit.getSteps(jo)).toEqual(['pause', 'finish']);
  });

  test('offers Start to a colleague after the visit was completed', () => {
    const visit = organization.planVisit('08:00', '10:00');
    awaPhone.start(visit, '08:00');
    awaPhone.complete(visit, '09:30');
    expect(visit.getSteps(jo)).toEqual(['start']);
  });

  test('spans from the earliest start to the last completion', () => {
    const visit = organization.planVisit('11:00', '12:30');
    joPhone.start(visit, '11:40');
    joPhone.complete(visit, '11:50');
    awaPhone.start(visit, '11:00');
    awaPhone.complete(visit, '12:31');
    expect(visit.getIntervention()).toMatchObject({
      startedAt: at('11:00'),
      arrivedAt: at('11:00'),
      endedAt: at('12:31'),
    });
  });
});

describe('a phone whose clock goes backwards', () => {
  test.for([
    ['by two hours', '07:30', undefined],
    ['by three days', '09:30', '2027-03-01'],
    ['to 1970', '00:10', '1970-01-01'],
  ])('%s stops the clock, counts nothing and is flagged', ([, time, date]) => {
    const visit = organization.planVisit('08:00', '09:30');
    awaPhone.start(visit, '08:00');
    awaPhone.complete(visit, time, date);
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 0,
      clock: 'stopped',
      flags: ['short', 'clock_error'],
    });
  });

  test('during a pause counts the repeated minutes once', () => {
    const visit = organization.planVisit('08:00', '10:00');
    awaPhone.start(visit, '08:00');
    awaPhone.pause(visit, '09:00');
    awaPhone.resume(visit, '08:30');
    awaPhone.complete(visit, '09:20');
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 80,
      flags: ['clock_error'],
    });
  });
});

test.for([
  ['08:32', []],
  ['08:33', ['clock_error']],
])(
  'a start dated %s that arrives at 08:30 counts from then, with the flags %j',
  ([time, flags]) => {
    const visit = organization.planVisit('08:00', '10:00');
    organization.setNow(at('08:30'));
    awaPhone.start(visit, time);
    organization.setNow(at('10:00'));
    awaPhone.complete(visit, '10:00');
    expect(visit.getEntry(awa)).toMatchObject({ workedMin: 90, flags });
  },
);

test('a stop dated in the future counts until it arrives', () => {
  const visit = organization.planVisit('08:00', '10:00');
  organization.setNow(at('10:00'));
  awaPhone.start(visit, '08:00');
  awaPhone.complete(visit, '15:00');
  expect(visit.getEntry(awa)).toMatchObject({
    workedMin: 120,
    flags: ['clock_error'],
  });
});

describe('a lead outside the crew', () => {
  let visit;
  beforeEach(() => {
    visit = organization.planVisit('08:00', '10:00');
    organization.setNow(at('10:00'));
    awaPhone.start(visit, '08:00');
  });

  test('pauses and flags a running clock', () => {
    leadPhone.pause(visit, '08:40');
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 40,
      clock: 'paused',
      flags: ['stopped_by_other'],
    });
  });

  test('has a pause ended by the agent', () => {
    leadPhone.pause(visit, '08:40');
    awaPhone.resume(visit, '09:00');
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 100,
      clock: 'running',
    });
  });

  test('resumes only the clocks that a lead paused', () => {
    joPhone.start(visit, '08:00');
    joPhone.pause(visit, '08:30');
    leadPhone.pause(visit, '08:40');
    leadPhone.resume(visit, '09:00');
    expect([awa, jo].map(user => visit.getEntry(user).clock)).toEqual([
      'running',
      'paused',
    ]);
  });

  test('has a stop replaced by the agent’s later one', () => {
    leadPhone.complete(visit, '09:10');
    expect(visit.getSteps(awa)).toEqual(['finish']);
    awaPhone.complete(visit, '09:50');
    expect(visit.getEntry(awa)).toMatchObject({ workedMin: 110, flags: [] });
  });

  test('stops a clock that is still running on completed work', () => {
    joPhone.start(visit, '08:00');
    joPhone.complete(visit, '09:20');
    expect(visit.getSteps(supervisor)).toEqual(['stopClocks']);
    leadPhone.complete(visit, '09:30');
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 90,
      flags: ['stopped_by_other'],
    });
  });
});

test('a start is accepted 24 hours before its visit, and no earlier', () => {
  const visit = organization.planVisit('08:00', '10:00');
  expect(() => awaPhone.start(visit, '07:59', '2027-03-03')).toThrow(
    expect.objectContaining({ fields: { date: 'too_early' } }),
  );
  awaPhone.start(visit, '08:00', '2027-03-03');
  expect(visit.getEntry(awa).flags).toContain('outside_times');
});

test('a colleague reads a tap without the fields that raise flags', () => {
  const tap = { id: 'tap', type: 'start', at: at('08:00') };
  const workTime = {
    userId: awa.id,
    events: [{ ...tap, clockWasSetBack: true, afterDisabling: true }],
    corrections: [],
  };
  expect(workTimes.present(workTime, { actor: jo }).events).toEqual([tap]);
});
