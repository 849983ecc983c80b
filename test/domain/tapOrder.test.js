import { countWorkTimes } from '@tidyround/domain/interventions/countedTime';
import { STEP_STATUSES } from '@tidyround/domain/interventions/steps';
import { Refusal } from '@tidyround/domain/records/refusal';
import { addMinutes } from '@tidyround/domain/time/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  EVENING,
  at,
  awa,
  createOrganization,
  jo,
  supervisor,
} from '../support/timeKeeping.js';

const SETTINGS = { seed: 20_270_304, numRuns: 100 };

/** An organisation in which Awa and Jo have two consecutive visits. */
const createScenario = () => {
  const { records, send, planVisit } = createOrganization();
  const visits = [planVisit('08:00', '10:00'), planVisit('10:00', '12:00')];

  /** Returns whether `tap` was accepted. */
  const receiveTap = ({
    actor,
    key,
    status,
    minute,
    visitIndex = 0,
    device,
  }) => {
    const { id, visitFields } = visits[visitIndex];
    const [method, path, fields] =
      status === 'start'
        ? ['POST', '/interventions', visitFields]
        : ['PATCH', `/interventions/${id}`, { status, cancelReason: 'Rain' }];
    const body = {
      ...fields,
      ...device,
      updatedAt: addMinutes(at('08:00'), minute),
    };
    try {
      send(actor, { ...(key && { key }), method, path, body });
      return true;
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  };
  return { records, visits, receiveTap };
};

/** Returns everything but the status, after `taps` arrive in this order. */
const getResult = taps => {
  const { records, visits, receiveTap } = createScenario();
  taps.forEach(receiveTap);
  const workTimes = records.all('work-times');
  return {
    entries: Object.fromEntries(countWorkTimes(workTimes, EVENING)),
    storedMinutes: Object.fromEntries(
      workTimes.map(({ id, workedMin }) => [id, workedMin]),
    ),
    visits: visits.map(visit => {
      const { outcome, startedAt, arrivedAt, endedAt } =
        visit.getIntervention() ?? {};
      return { outcome, startedAt, arrivedAt, endedAt };
    }),
  };
};

/** One phone's taps on one visit. A negative gap is a clock that went backwards. */
const buildShiftArbitrary = ({ minGap, endings }) =>
  fc
    .record({
      start: fc.integer({ min: -30, max: 200 }),
      gaps: fc.array(fc.integer({ min: minGap, max: 90 }), {
        minLength: 1,
        maxLength: 5,
      }),
      ending: fc.constantFrom(...endings),
    })
    .map(({ start, gaps, ending }) => {
      const taps = [{ status: 'start', minute: start }];
      gaps.forEach((gap, index) => {
        const toggle = index % 2 === 0 ? 'paused' : 'in_progress';
        const status = index === gaps.length - 1 ? (ending ?? toggle) : toggle;
        taps.push({ status, minute: taps.at(-1).minute + gap });
      });
      return taps;
    });

/** The queue of an offline phone, with a shift on each of the two visits. */
const buildQueueArbitrary = (actor, deviceId, shift) =>
  fc.tuple(shift, shift).map(shifts =>
    shifts
      .flatMap((taps, visitIndex) => taps.map(tap => ({ ...tap, visitIndex })))
      .map((tap, sequence) => ({
        ...tap,
        actor,
        key: `${deviceId} ${sequence}`,
        device: { deviceId, sequence },
      })),
  );

const arbitraryPicks = fc.array(fc.nat(), { minLength: 60, maxLength: 60 });

/** Merges `queues`, each in its own order. `picks[n]` selects the queue of the nth tap. */
const interleaveQueues = (queues, picks) => {
  const remaining = queues.map(queue => [...queue]);
  return queues.flat().map((_, index) => {
    const waiting = remaining.filter(queue => queue.length > 0);
    return waiting[picks[index] % waiting.length].shift();
  });
};

const ANY_ENDING = ['done', 'cancelled', null];
const completedShift = buildShiftArbitrary({ minGap: 1, endings: ['done'] });

test('every order of arrival gives the same minutes, flags and outcomes', () => {
  const agentShift = buildShiftArbitrary({ minGap: -20, endings: ANY_ENDING });
  const leadShift = buildShiftArbitrary({ minGap: 1, endings: ANY_ENDING });
  const arbitraryQueues = fc.tuple(
    buildQueueArbitrary(awa, 'awa-1', agentShift),
    buildQueueArbitrary(awa, 'awa-2', agentShift),
    buildQueueArbitrary(jo, 'jo', agentShift),
    buildQueueArbitrary(supervisor, 'lead', leadShift),
  );
  fc.assert(
    fc.property(arbitraryQueues, arbitraryPicks, (queues, picks) => {
      const expected = getResult(queues.flat());
      expect(getResult(interleaveQueues(queues, picks))).toEqual(expected);
      expect(getResult(queues.toReversed().flat())).toEqual(expected);
    }),
    SETTINGS,
  );
});

test('a person’s total is the number of minutes in which any of their clocks ran', () => {
  fc.assert(
    fc.property(buildQueueArbitrary(awa, 'awa', completedShift), taps => {
      const workedMinutes = new Set();
      taps.forEach(({ status, minute: start }, index) => {
        if (!['start', 'in_progress'].includes(status)) return;
        for (let minute = start; minute < taps[index + 1].minute; minute++) {
          workedMinutes.add(minute);
        }
      });
      const [first, second] = Object.values(getResult(taps).entries);
      expect(first.workedMin + second.workedMin).toBe(workedMinutes.size);
    }),
    SETTINGS,
  );
});

test('replaying a queue over records that already hold it adds nothing', () => {
  fc.assert(
    fc.property(buildQueueArbitrary(awa, 'awa', completedShift), taps => {
      const { receiveTap, records } = createScenario();
      taps.forEach(receiveTap);
      const expected = records.all('work-times');
      expect(taps.every(receiveTap)).toBe(true);
      expect(records.all('work-times')).toEqual(expected);
    }),
    SETTINGS,
  );
});

const buildTapsArbitrary = actors =>
  fc
    .array(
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
    )
    .map(taps =>
      taps.map((tap, index) => ({
        ...tap,
        device: { deviceId: tap.actor.id, sequence: index },
      })),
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
  const soloTaps = fc.oneof(
    buildTapsArbitrary([awa]),
    buildTapsArbitrary([supervisor]),
  );
  fc.assert(
    fc.property(soloTaps, ([firstTap, ...taps]) => {
      const { receiveTap, visits } = createScenario();
      const getStatus = () => visits[0].getIntervention().status;
      receiveTap({ ...firstTap, status: 'start' });
      for (const tap of taps) {
        const previous = getStatus();
        const requested = tap.status === 'start' ? 'in_progress' : tap.status;
        receiveTap(tap);
        expect(getStatus()).toBe(
          ALLOWED.includes(`${previous} → ${requested}`) ? requested : previous,
        );
      }
    }),
    SETTINGS,
  );
});

test('whatever arrives, closed work keeps its status', () => {
  fc.assert(
    fc.property(buildTapsArbitrary([awa, jo, supervisor]), taps => {
      const { receiveTap, visits } = createScenario();
      const getStatus = () => visits[0].getIntervention()?.status;
      for (const tap of taps) {
        const previous = getStatus();
        receiveTap(tap);
        if (['done', 'cancelled'].includes(previous)) {
          expect(getStatus()).toBe(previous);
        }
      }
    }),
    SETTINGS,
  );
});

test('whatever arrives, a lead outside the crew records no time', () => {
  fc.assert(
    fc.property(buildTapsArbitrary([awa, jo, supervisor]), taps => {
      const { receiveTap, records } = createScenario();
      taps.forEach(receiveTap);

      expect(records.where('work-times', { userId: supervisor.id })).toEqual(
        [],
      );
    }),
    SETTINGS,
  );
});

test('every step that is offered is accepted', () => {
  fc.assert(
    fc.property(
      buildTapsArbitrary([awa, jo, supervisor]),
      ([firstTap, ...taps]) => {
        const { receiveTap, visits } = createScenario();
        receiveTap({ ...firstTap, status: 'start', minute: 0 });
        taps.forEach((tap, index) => {
          const steps = visits[0].getSteps(tap.actor);
          if (steps.length === 0) return;
          const step = steps[Math.abs(tap.minute) % steps.length];
          const status = STEP_STATUSES[step];
          expect(receiveTap({ ...tap, status, minute: index + 1 })).toBe(true);
        });
      },
    ),
    SETTINGS,
  );
});
