import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import { findSlot } from '@tidyround/domain/planning/history';
import { expandVisits, findVisit } from '@tidyround/domain/planning/visits';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { Refusal } from '@tidyround/domain/records/refusal';
import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { addDays, getWeekday } from '@tidyround/domain/time/dates';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const MONDAY = '2027-03-01';
const LAST_DAY = '2027-04-11';
const [siteId, seriesId, ...agents] = Array.from({ length: 5 }, () =>
  randomUUID(),
);
const manager = { id: randomUUID(), role: 'manager', active: true };

const createPlanner = rhythm => {
  const { records, stage } = createOverlay(readSnapshot({}));
  const users = agents.map(id => ({ id, role: 'agent', active: true }));
  const place = { id: siteId, siteId };
  stage({ save: { users, sites: [place], sectors: [place] } });

  const planner = {
    records,
    today: MONDAY,
    visits: () => expandVisits(records.all('assignments'), MONDAY, LAST_DAY),
    start: ({ id }) =>
      stage({
        save: {
          interventions: [
            { id, status: 'in_progress', agentIds: [], formerAgentIds: [] },
          ],
        },
      }),
    isStarted: ({ id }) => Boolean(records.get('interventions', id)),
    /** Says whether the write was accepted. */
    write: (method, path, body) => {
      const now = `${planner.today}T05:00:00.000Z`;
      const context = { records, actor: manager, timeZone: 'UTC', now };
      try {
        const command = inferCommandName({ method, path, body });
        stage(executeCommand({ command, method, path, body }, context));
        return true;
      } catch (error) {
        if (error instanceof Refusal) return false;
        throw error;
      }
    },
  };
  planner.write('POST', '/assignments', {
    ...{ id: seriesId, siteId, sectorId: siteId, agentIds: [agents[0]] },
    ...{ date: MONDAY, start: '08:00', end: '12:00', weeklyRepeat: true },
    ...rhythm,
  });
  return planner;
};

const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const everyWeeks = fc.integer({ min: 1, max: 3 });
const anyDay = fc.nat(20).map(days => addDays(MONDAY, days));

const details = fc.oneof(
  fc.record({ start: fc.constantFrom('06:00', '07:00', '09:00') }),
  fc.record({ agentIds: fc.subarray(agents, { minLength: 1 }) }),
  fc.constant({ cancelled: true, cancelReason: 'Site closed' }),
  fc.constant({ cancelled: false }),
);

const buildPatch = (scope, ...changes) =>
  fc.record({
    scope: fc.constant(scope),
    pick: fc.nat(7),
    changes: fc.oneof(...changes),
  });

const steps = fc.array(
  fc.oneof(
    buildPatch('day', details, fc.record({ date: anyDay })),
    buildPatch('following', details),
    buildPatch(
      'following',
      fc.record({ weekdays }),
      fc.record({ everyWeeks }),
      fc.record({ repeatUntil: fc.option(anyDay, { freq: 2 }) }),
    ),
    fc.record({ wait: fc.nat(3), pick: fc.nat(7) }),
  ),
  { minLength: 4, maxLength: 14, size: 'max' },
);

/** Calls `check` after each edit of many random histories of one series. */
const afterEveryEdit = check => {
  const play = (rhythm, history) => {
    const planner = createPlanner(rhythm);
    const seen = [];
    for (const { scope, pick, changes, wait } of history) {
      const before = planner.visits();
      const visit = before[pick % before.length];
      if (!visit) return;
      if (!scope) {
        planner.start(visit);
        planner.today = addDays(planner.today, wait);
        continue;
      }
      seen.push(...before);
      const body = { scope, on: visit.date, newId: randomUUID(), ...changes };
      const send = () =>
        planner.write('PATCH', `/assignments/${visit.assignment.id}`, body);
      const edit = { scope, changes, visit, isAccepted: send(), send };
      check({ ...edit, planner, seen, before, after: planner.visits() });
    }
  };
  fc.assert(fc.property(fc.record({ weekdays, everyWeeks }), steps, play), {
    seed: 20_270_301,
    numRuns: 120,
  });
};

const idsOf = visits => visits.map(({ id }) => id).sort();

const plansOf = visits =>
  visits
    .map(({ id, date, assignment: { start, agentIds, cancelled } }) =>
      [id, date, start, cancelled, [...agentIds].sort()].join(' '),
    )
    .sort();

test('no sequence of edits duplicates a visit', () =>
  afterEveryEdit(({ after }) =>
    expect(new Set(idsOf(after)).size).toBe(after.length),
  ));

test('only a change of rhythm or of last day adds or loses a visit', () =>
  afterEveryEdit(({ changes, before, after }) => {
    const { weekdays: days, everyWeeks: weeks, repeatUntil } = changes;
    if (days || weeks || repeatUntil !== undefined) return;
    expect(idsOf(after)).toEqual(idsOf(before));
  }));

test('new weekdays or a new last day lose no visit that still fits them', () =>
  afterEveryEdit(({ changes, before, after }) => {
    if (changes.everyWeeks) return;
    const stillFits = ({ date }) =>
      (changes.weekdays?.includes(getWeekday(date)) ?? true) &&
      date <= (changes.repeatUntil ?? LAST_DAY);
    expect(idsOf(after)).toEqual(
      expect.arrayContaining(idsOf(before.filter(stillFits))),
    );
  }));

/** Whether `edit` adds a replacement to one visit, or cancels one that nobody started. */
const isAllowedOnLockedVisit = ({ planner, scope, changes, visit }) =>
  scope === 'day' &&
  (changes.agentIds?.some(id => !visit.assignment.agentIds.includes(id)) ||
    (changes.cancelled && !planner.isStarted(visit)));

test('only a replacement or a cancellation changes a past day or a started visit', () =>
  afterEveryEdit(edit => {
    const { planner, before, after } = edit;
    if (isAllowedOnLockedVisit(edit)) return;
    const isLocked = visit =>
      visit.date < planner.today || planner.isStarted(visit);
    expect(plansOf(after.filter(isLocked))).toEqual(
      plansOf(before.filter(isLocked)),
    );
  }));

test('an edit leaves alone every visit outside its scope', () =>
  afterEveryEdit(({ scope, visit, before, after }) => {
    const isOutside = ({ id, date }) =>
      scope === 'day' ? id !== visit.id : date < visit.date;
    expect(plansOf(after.filter(isOutside))).toEqual(
      plansOf(before.filter(isOutside)),
    );
  }));

test('"following" sets the start of every later visit that has none of its own', () =>
  afterEveryEdit(edit => {
    const { planner, scope, changes, visit, before, after } = edit;
    if (scope === 'day' || !changes.start || !edit.isAccepted) return;
    const isReached = each =>
      each.date >= visit.date &&
      each.date >= planner.today &&
      !planner.isStarted(each) &&
      (!each.assignment.overriddenFields.includes('start') ||
        each.id === visit.id);
    const starts = new Map(after.map(each => [each.id, each.assignment.start]));
    expect(before.map(({ id }) => starts.get(id))).toEqual(
      before.map(each =>
        isReached(each) ? changes.start : each.assignment.start,
      ),
    );
  }));

test('an edit that arrives twice changes nothing more', () =>
  afterEveryEdit(({ planner, send, after }) => {
    send();
    expect(plansOf(planner.visits())).toEqual(plansOf(after));
  }));

test('a visit that any phone ever saw is still found, with its id and its crew', () =>
  afterEveryEdit(({ planner, seen }) => {
    const isLost = ({ id, date, assignment }) => {
      const found = findVisit(planner.records, assignment.id, date);
      if (found?.id !== id) return true;
      const { agentIds, formerAgentIds } = found.assignment;
      const known = [...agentIds, ...formerAgentIds];
      return assignment.agentIds.some(agentId => !known.includes(agentId));
    };
    expect(seen.filter(isLost)).toEqual([]);
  }));

test('every slot that a visit has had is still found', () =>
  afterEveryEdit(({ planner, seen }) => {
    const isSlotMissing = visit => {
      const found = findVisit(planner.records, visit.assignment.id, visit.date);
      return !findSlot(found, visit.assignment);
    };
    expect(seen.filter(isSlotMissing)).toEqual([]);
  }));
