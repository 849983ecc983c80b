import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import { hoursOf } from '@tidyround/domain/hours/hours';
import { STEP_STATUSES, stepsFor } from '@tidyround/domain/interventions/steps';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { Refusal } from '@tidyround/domain/records/refusal';
import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { addMinutes } from '@tidyround/domain/time/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SETTINGS = { seed: 20_270_304, numRuns: 200 };
const DATE = '2027-03-04';
const EVENING = `${DATE}T22:00:00.000Z`;
const timeZone = 'UTC';

const idOf = digit => `00000000-0000-4000-8000-00000000000${digit}`;
const [SITE, SERIES] = [idOf(1), idOf(2)];
const VISIT = `${SERIES}_${DATE}`;
const awa = { id: idOf(3), role: 'agent' };
const jo = { id: idOf(4), role: 'agent' };
const lead = { id: idOf(5), role: 'manager' };

/** A server's records, in which Awa and Jo are planned from 08:00 to 10:00. */
const plannedVisit = () => {
  const { records, stage } = createOverlay(readSnapshot({}));
  const write = (actor, fields) =>
    stage(
      executeCommand(
        { ...fields, command: inferCommandName(fields) },
        { records, actor, timeZone, now: EVENING },
      ),
    );
  stage({
    save: {
      users: [awa, jo, lead],
      sites: [{ id: SITE }],
      sectors: [{ id: SITE, siteId: SITE }],
    },
  });
  write(lead, {
    method: 'POST',
    path: '/assignments',
    body: {
      id: SERIES,
      siteId: SITE,
      sectorId: SITE,
      agentIds: [awa.id, jo.id],
      date: DATE,
      start: '08:00',
      end: '10:00',
    },
  });

  const received = [];

  /** Says whether the tap was accepted. A tap that comes again keeps its key. */
  const receive = tap => {
    const { actor, status, minute } = tap;
    received.push(tap);
    const updatedAt = addMinutes(`${DATE}T08:00:00.000Z`, minute);
    const [method, path, body] =
      status === 'start'
        ? ['POST', '/interventions', { assignmentId: SERIES, date: DATE }]
        : [
            'PATCH',
            `/interventions/${VISIT}`,
            { status, cancelReason: 'Rain' },
          ];
    try {
      write(actor, {
        key: `tap ${received.indexOf(tap)}`,
        method,
        path,
        body: { ...body, updatedAt },
      });
      return true;
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  };

  return {
    records,
    receive,
    intervention: () => records.get('interventions', VISIT),
    hours: () =>
      hoursOf({
        assignments: records.all('assignments'),
        workTimes: records.all('work-times'),
        from: DATE,
        to: DATE,
        now: EVENING,
        timeZone,
      }),
  };
};

/** An offline phone's taps, and the minutes between them on a stopwatch. */
const shiftOf = actor =>
  fc
    .record({
      start: fc.integer({ min: -30, max: 150 }),
      stretches: fc.array(fc.integer({ min: 1, max: 90 }), {
        minLength: 1,
        maxLength: 6,
      }),
    })
    .map(({ start, stretches }) => {
      let minute = start;
      const later = stretches.map((length, index) => {
        const toggle = index % 2 === 0 ? 'paused' : 'in_progress';
        const status = index === stretches.length - 1 ? 'done' : toggle;
        return { actor, status, minute: (minute += length) };
      });
      const worked = stretches.filter((_, index) => index % 2 === 0);
      return {
        taps: [{ actor, status: 'start', minute: start }, ...later],
        workedMin: worked.reduce((sum, length) => sum + length),
      };
    });

const turns = fc.array(fc.nat(), { minLength: 20, maxLength: 20 });

/** Mixes the phones' queues as `picks` says, and keeps each in its own order. */
const interleave = (queues, picks) => {
  const rest = queues.map(queue => [...queue]);
  return queues.flat().map((_, index) => {
    const waiting = rest.filter(queue => queue.length > 0);
    return waiting[picks[index] % waiting.length].shift();
  });
};

const hoursAfter = taps => {
  const { receive, hours } = plannedVisit();
  taps.forEach(receive);
  return hours();
};

test('two phones’ taps are all accepted, and give their stopwatch hours in any order of arrival', () => {
  fc.assert(
    fc.property(shiftOf(awa), shiftOf(jo), turns, (hers, his, picks) => {
      const { receive, records, hours } = plannedVisit();
      expect(interleave([hers.taps, his.taps], picks).every(receive)).toBe(
        true,
      );

      expect(records.all('interventions')).toMatchObject([{ status: 'done' }]);
      expect(
        Object.fromEntries(hours().map(each => [each.userId, each.workedMin])),
      ).toEqual({
        [awa.id]: hers.workedMin,
        [jo.id]: his.workedMin,
      });
      expect(hoursAfter([...hers.taps, ...his.taps])).toEqual(hours());
      expect(hoursAfter([...his.taps, ...hers.taps])).toEqual(hours());
    }),
    SETTINGS,
  );
});

test('replaying a queue over records that already hold it adds nothing', () => {
  fc.assert(
    fc.property(shiftOf(awa), ({ taps }) => {
      const { receive, records } = plannedVisit();
      const unfinished = taps.slice(0, -1);
      unfinished.forEach(receive);
      const before = records.all('work-times');
      unfinished.forEach(receive);
      expect(records.all('work-times')).toEqual(before);
    }),
    SETTINGS,
  );
});

test('a lead’s closing gives the same hours whether it arrives before or after an unfinished shift', () => {
  const closing = fc.record({
    actor: fc.constant(lead),
    status: fc.constantFrom('done', 'cancelled'),
    minute: fc.integer({ min: 1, max: 400 }),
  });
  fc.assert(
    fc.property(shiftOf(awa), closing, turns, ({ taps }, closed, picks) => {
      const hers = taps.slice(0, -1);
      const leads = [{ actor: lead, status: 'start', minute: 0 }, closed];
      expect(hoursAfter(interleave([hers, leads], picks))).toEqual(
        hoursAfter([...hers, ...leads]),
      );
    }),
    SETTINGS,
  );
});

const anyTaps = actors =>
  fc.array(
    fc.record({
      actor: fc.constantFrom(...actors),
      status: fc.constantFrom(
        'start',
        'planned',
        'in_progress',
        'paused',
        'done',
        'cancelled',
      ),
      minute: fc.integer({ min: -600, max: 600 }),
    }),
    { minLength: 8, maxLength: 20 },
  );

test('alone, an agent or a lead moves only along the allowed statuses, whatever their clock says', () => {
  const ALLOWED = [
    'in_progress → paused',
    'paused → in_progress',
    'in_progress → done',
    'paused → done',
    'in_progress → cancelled',
    'paused → cancelled',
  ];
  fc.assert(
    fc.property(fc.oneof(anyTaps([awa]), anyTaps([lead])), taps => {
      const { receive, intervention } = plannedVisit();
      receive({ ...taps[0], status: 'start' });
      for (const tap of taps) {
        const before = intervention().status;
        const asked = tap.status === 'start' ? 'in_progress' : tap.status;
        receive(tap);
        expect(intervention().status).toBe(
          ALLOWED.includes(`${before} → ${asked}`) ? asked : before,
        );
      }
    }),
    SETTINGS,
  );
});

test('whatever arrives, closed work never changes and every clock stays in order', () => {
  const WELL_FORMED = /^start( pause resume)*( pause)?( stop)?$/;
  fc.assert(
    fc.property(anyTaps([awa, jo, lead]), taps => {
      const { receive, records, intervention } = plannedVisit();
      for (const tap of taps) {
        const before = intervention();
        receive(tap);
        if (before?.endedAt) expect(intervention()).toBe(before);
      }
      for (const { userId, events } of records.all('work-times')) {
        const times = events.map(({ at }) => at);
        expect(userId).not.toBe(lead.id);
        expect(events.map(({ type }) => type).join(' ')).toMatch(WELL_FORMED);
        expect(times).toEqual(times.toSorted());
      }
    }),
    SETTINGS,
  );
});

test('every step that is offered is accepted', () => {
  fc.assert(
    fc.property(anyTaps([awa, jo, lead]), taps => {
      const { receive, records, intervention } = plannedVisit();
      receive({ ...taps[0], status: 'start', minute: 0 });
      taps.forEach(({ actor, minute: pick }, index) => {
        const steps = stepsFor(intervention(), {
          records,
          actor,
          now: EVENING,
          timeZone,
        });
        const status = STEP_STATUSES[steps[Math.abs(pick) % steps.length]];
        if (status)
          expect(receive({ actor, status, minute: index + 1 })).toBe(true);
      });
    }),
    SETTINGS,
  );
});
