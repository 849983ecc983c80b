import {
  canAccept,
  canCorrect,
} from '@tidyround/domain/interventions/corrections';
import { findRunningIntervention } from '@tidyround/domain/interventions/steps';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  DATE,
  EVENING,
  at,
  awa,
  createOrganization,
  jo,
  manager,
  supervisor,
} from '../support/timeKeeping.js';

const ACCEPT = { reviewed: true };

let organization, phone, visit;

beforeEach(() => {
  organization = createOrganization();
  phone = organization.createPhone(awa);
  visit = organization.planVisit('08:00', '10:00');
});

const recordWork = (work, start, end, date) => {
  phone.start(work, start, date);
  phone.complete(work, end, date);
  return work;
};

const recordAdHoc = (start, end, date) =>
  recordWork(organization.createAdHoc(awa), start, end, date);

const buildTimes = (start, end) => ({
  startedAt: at(start),
  endedAt: at(end),
  reason: 'Forgot to complete',
});

const getWorkTime = () =>
  organization.records.get('work-times', `${visit.id}_${awa.id}`);

describe('a minute that two entries share', () => {
  test('goes to entered hours before a recorded stretch', () => {
    const nextVisit = organization.planVisit('10:00', '11:30');
    recordWork(visit, '08:00', '11:30');
    nextVisit.enterHours(awa, buildTimes('10:00', '11:30'));
    expect([visit.getEntry(awa), nextVisit.getEntry(awa)]).toMatchObject([
      {
        workedMin: 120,
        recordedMin: 210,
        flags: ['overlap'],
        needsReview: true,
      },
      { workedMin: 90, flags: ['overlap'], needsReview: false },
    ]);
  });

  test('goes to the stretch that started later', () => {
    recordAdHoc('08:30', '09:00');
    recordWork(visit, '08:00', '10:00');
    expect(visit.getEntry(awa).intervals).toEqual([
      { start: at('08:00'), end: at('08:30') },
      { start: at('09:00'), end: at('10:00') },
    ]);
  });

  test('counts once among five simultaneous jobs, sent 40 days late', () => {
    const entries = Array.from({ length: 5 }, () =>
      recordAdHoc('07:00', '17:00', '2027-01-23'),
    ).map(job => job.getEntry(awa));
    expect(entries.map(entry => entry.workedMin)).toEqual([0, 0, 0, 0, 600]);
    expect(entries.map(entry => entry.flags)).toEqual(
      Array(5).fill(['overlap', 'received_late']),
    );
  });

  test.for([
    ['09:55', 115, []],
    ['09:54', 114, ['overlap']],
  ])(
    'from %s leaves %i minutes and the flags %j',
    ([start, workedMin, flags]) => {
      recordWork(visit, '08:00', '10:00');
      recordAdHoc(start, '11:00');
      expect(visit.getEntry(awa)).toMatchObject({ workedMin, flags });
    },
  );

  test('counts once while both clocks are running', () => {
    const job = organization.createAdHoc(awa);
    organization.setNow(at('09:30'));
    phone.start(visit, '08:00');
    phone.start(job, '09:00');
    expect([visit.getEntry(awa), job.getEntry(awa)]).toMatchObject([
      { workedMin: 60, flags: ['overlap'] },
      { workedMin: 30, flags: ['overlap'] },
    ]);
  });

  test('counts once when one entry runs for days past its date', () => {
    organization.setNow(at('12:00', '2027-03-09'));
    phone.start(visit, '08:00');
    phone.complete(visit, '08:00', '2027-03-09');
    recordAdHoc('09:00', '10:00', '2027-03-08');
    expect(visit.getEntry(awa).workedMin).toBe(5 * 24 * 60 - 60);
  });

  test('returns to its entry when the other is corrected', () => {
    const job = recordAdHoc('09:00', '11:00');
    recordWork(visit, '08:00', '10:00');
    job.review(awa, buildTimes('10:00', '11:00'));
    expect(visit.getEntry(awa)).toMatchObject({ workedMin: 120, flags: [] });
  });
});

describe('a flag is raised', () => {
  test.for([
    ['08:59', ['short']],
    ['09:00', []],
  ])('under half of the slot: a stop at %s gives %j', ([end, flags]) => {
    recordWork(visit, '08:00', end);
    expect(visit.getEntry(awa).flags).toEqual(flags);
  });

  test.for([
    ['10:59', []],
    ['11:00', ['left_paused']],
  ])('an hour after the slot: a pause seen at %s gives %j', ([time, flags]) => {
    organization.setNow(at(time));
    phone.start(visit, '08:00');
    phone.pause(visit, '08:20');
    expect(visit.getEntry(awa).flags).toEqual(flags);
  });

  test.for([
    ['20:00', []],
    ['20:01', ['long_day']],
  ])(
    'past 12 hours: a day until %s gives its first entry %j',
    ([end, flags]) => {
      recordWork(visit, '08:00', '10:00');
      recordAdHoc('10:00', end);
      expect(visit.getEntry(awa).flags).toEqual(flags);
    },
  );

  const markAbsent = () =>
    organization.post(supervisor, 'requests', {
      type: 'absence',
      subject: 'Leave',
      onBehalfOf: awa.id,
      outcome: 'accepted',
      firstDay: DATE,
      lastDay: DATE,
    });

  test('on work during an accepted absence', () => {
    markAbsent();
    recordWork(visit, '08:00', '10:00');
    expect(visit.getEntry(awa).flags).toEqual(['during_absence']);
  });

  test('when the absence is accepted after the work', () => {
    recordWork(visit, '08:00', '10:00');
    markAbsent();
    expect(visit.getEntry(awa).flags).toEqual(['during_absence']);
  });

  test('only while the absence stays accepted', () => {
    recordWork(visit, '08:00', '10:00');
    const { id } = markAbsent();
    organization.patch(supervisor, 'requests', id, { outcome: 'refused' });
    expect(visit.getEntry(awa).flags).toEqual([]);
  });
});

describe('a correction', () => {
  test('stops a forgotten clock and ends its visit', () => {
    phone.start(visit, '08:05');
    visit.review(awa, { workedMin: 80, reason: 'Forgot to complete' });
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 80,
      recordedMin: 0,
      clock: 'stopped',
      endedAt: at('09:25'),
      needsReview: false,
    });
    expect(visit.getIntervention().status).toBe('done');
    expect(
      findRunningIntervention(organization.records, awa.id),
    ).toBeUndefined();
  });

  test('subtracts its break', () => {
    visit.enterHours(awa, { ...buildTimes('08:00', '10:00'), breakMin: 20 });
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 100,
      intervals: [
        { start: at('08:00'), end: at('08:50') },
        { start: at('09:10'), end: at('10:00') },
      ],
    });
  });

  test.for([
    ['09:59', false],
    ['10:00', true],
  ])('of a running clock is offered at %s: %s', ([time, expected]) => {
    phone.start(visit, '08:00');
    const context = { ...organization, actor: supervisor, now: at(time) };
    expect(canCorrect(getWorkTime(), context)).toBe(expected);
  });

  test('needs review again when the rest of the shift arrives', () => {
    phone.start(visit, '08:00');
    visit.review(awa, buildTimes('07:45', '09:00'));
    phone.complete(visit, '10:00');
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 75,
      recordedMin: 120,
      flags: ['changed_since_review'],
      needsReview: true,
    });
  });

  test('of 0 minutes leaves a missed visit unstarted', () => {
    visit.enterHours(awa, { workedMin: 0 });
    expect(visit.getIntervention()).toMatchObject({
      status: 'planned',
      outcome: null,
      startedAt: null,
    });
  });

  test('to 0 minutes undoes hours that were entered by mistake', () => {
    visit.enterHours(awa, { workedMin: 120 });
    visit.enterHours(awa, { workedMin: 0 });
    expect(visit.getIntervention()).toMatchObject({
      status: 'planned',
      outcome: null,
    });
  });

  test('of 0 minutes lets an agent who joins the plan start the visit', () => {
    const soloVisit = organization.planVisit('12:00', '14:00', [jo.id]);
    organization.setNow(at('11:00'));
    soloVisit.enterHours(jo, { workedMin: 0 });
    const { assignmentId } = soloVisit.visitFields;
    organization.patch(manager, 'assignments', assignmentId, {
      agentIds: [jo.id, awa.id],
    });
    phone.start(soloVisit, '11:00');
    expect(soloVisit.getEntry(awa)).toMatchObject({
      clock: 'running',
      flags: [],
    });
  });

  test('leaves the visit open for a colleague who is still working', () => {
    phone.start(visit, '08:00');
    visit.enterHours(jo, { workedMin: 60 });
    expect(visit.getIntervention().status).toBe('in_progress');
  });

  test.for([
    [{ endedAt: at('07:59') }, { endedAt: 'before_start' }],
    [{ endedAt: at('23:01') }, { endedAt: 'in_future' }],
    [{ endedAt: undefined }, { endedAt: 'required' }],
    [{ startedAt: at('09:59', '2027-03-03') }, { endedAt: 'over_a_day' }],
    [{ breakMin: 121 }, { breakMin: 'out_of_range' }],
    [{ workedMin: 60 }, { workedMin: 'invalid' }],
  ])('with %j is refused', ([changes, fields]) => {
    const body = { ...buildTimes('08:00', '10:00'), ...changes };
    expect(() => visit.enterHours(awa, body)).toThrow(
      expect.objectContaining({ fields }),
    );
  });
});

describe('an accepted entry', () => {
  test('keeps its minutes and flags, and needs no review', () => {
    recordWork(visit, '08:00', '08:30');
    visit.review(awa, ACCEPT);
    expect(visit.getEntry(awa)).toMatchObject({
      workedMin: 30,
      flags: ['short'],
      needsReview: false,
    });
  });

  test('needs no review although it stays paused', () => {
    phone.start(visit, '08:00');
    phone.pause(visit, '09:50');
    const context = { ...organization, actor: supervisor, now: EVENING };
    expect(canAccept(getWorkTime(), context)).toBe(true);
    visit.review(awa, ACCEPT);
    expect(visit.getEntry(awa).needsReview).toBe(false);
  });

  test('needs review again after a new flag', () => {
    recordWork(visit, '08:00', '08:30');
    visit.review(awa, ACCEPT);
    recordAdHoc('08:10', '09:00');
    expect(visit.getEntry(awa).flags).toEqual([
      'overlap',
      'short',
      'changed_since_review',
    ]);
  });

  test('needs review again if a tap arrived while the lead was offline', () => {
    recordWork(visit, '08:00', '08:30');
    visit.review(awa, { ...ACCEPT, updatedAt: at('22:00') });
    expect(visit.getEntry(awa).needsReview).toBe(true);
  });

  test('covers a stop that the same offline lead had tapped', () => {
    organization.setNow(at('08:00'));
    phone.start(visit, '08:00');
    organization.setNow(EVENING);
    organization.createPhone(supervisor).complete(visit, '10:00');
    visit.review(awa, { ...ACCEPT, updatedAt: at('10:01') });
    expect(visit.getEntry(awa)).toMatchObject({
      flags: ['stopped_by_other'],
      needsReview: false,
    });
  });

  test('needs review again for a flag that the lead was not shown', () => {
    recordWork(visit, '08:00', '08:30');
    recordAdHoc('08:10', '09:00');
    visit.review(awa, { ...ACCEPT, base: { flags: ['short'] } });
    expect(visit.getEntry(awa).needsReview).toBe(true);
  });
});

describe('a lead’s own entry', () => {
  const recordOwnWork = lead => {
    phone = organization.createPhone(lead);
    return recordWork(organization.createAdHoc(lead), '07:00', '20:00');
  };

  test('is not theirs to accept as a supervisor', () => {
    const job = recordOwnWork(supervisor);
    expect(() => job.review(supervisor, ACCEPT, supervisor)).toThrow(
      'forbidden',
    );
  });

  test('is theirs to accept as a manager', () => {
    const job = recordOwnWork(manager);
    job.review(manager, ACCEPT, manager);
    expect(job.getEntry(manager)).toMatchObject({
      flags: ['over_plan', 'long_day'],
      needsReview: false,
    });
  });

  test('is never theirs to correct', () => {
    const job = recordOwnWork(manager);
    expect(() =>
      job.review(manager, buildTimes('07:00', '21:00'), manager),
    ).toThrow('forbidden');
  });
});
