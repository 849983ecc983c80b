import { reaches } from '../people/roles.js';
import { canRead } from '../records/audience.js';
import { refuseFields } from '../records/refusal.js';
import { addDays, getWeekday } from '../time/dates.js';
import { assignments, endProblem, refuseBadPlan } from './assignments.js';
import { derivedId, revise, runsFrom, splitId, standInFor } from './parts.js';
import { isStarted } from './visitState.js';
import { expandVisits, firstVisitDate } from './visits.js';

// A phone whose clock is wrong can start a visit well ahead of its day.
const EARLY_START_DAYS = 62;

/** A crew that was swapped whole is swapped on every part; otherwise people come and go. */
const crewFor = (part, wanted, { records, actor, record }) => {
  const seen = record.agentIds;
  const isSwap = !seen.some(id => wanted.includes(id));
  const leaves = id =>
    !wanted.includes(id) &&
    (isSwap || seen.includes(id)) &&
    reaches(records, actor, id);
  const crew = new Set([
    ...part.agentIds.filter(id => !leaves(id)),
    ...wanted.filter(id => !seen.includes(id)),
  ]);
  return crew.size > 0 ? [...crew] : wanted;
};

/** Where half a place or half a slot would not fit a later part, it takes the whole. */
const detailsFor = (part, details, context) => {
  const { siteId, sectorId, start, end, endsNextDay } = {
    ...context.record,
    ...details,
  };
  return {
    ...details,
    ...((details.siteId || details.sectorId) && { siteId, sectorId }),
    ...(endProblem({ ...part, ...details }) && { start, end, endsNextDay }),
    ...(details.agentIds && {
      agentIds: crewFor(part, details.agentIds, context),
    }),
  };
};

const rhythmFor = (run, { weekdays, everyWeeks }, from) => {
  const days = weekdays === null ? [getWeekday(from)] : weekdays;
  const rhythmFrom =
    everyWeeks === run.everyWeeks
      ? run.rhythmFrom
      : firstVisitDate(run.date, days ?? run.weekdays);
  return {
    ...(days && { weekdays: days }),
    ...(everyWeeks && { everyWeeks, rhythmFrom }),
  };
};

const endFor = (run, isLast, until) => {
  const isCut = until !== null && until < run.repeatUntil;
  return until !== undefined && (isLast || isCut) && { repeatUntil: until };
};

/** Started visits leave their runs as stand-ins, so that they stay as they are. */
const setStartedAside = (records, runs, from) =>
  expandVisits(runs, from, addDays(from, EARLY_START_DAYS))
    .filter(visit => isStarted(records, visit))
    .map(({ date, assignment }) =>
      standInFor(assignment, date, derivedId(assignment.seriesId, date)),
    );

const changeRuns = (context, { from, until, details, rhythm, standIns }) => {
  const { records, record } = context;
  const all = runsFrom(records, record.seriesId, from);
  const runs = all.filter(run => canRead(assignments, run, context));
  if (runs.length === 0) return { revisions: [], alongside: [] };

  const started = setStartedAside(records, runs, from);
  const replacedDates = [...standIns, ...started].map(
    ({ originalDate }) => originalDate,
  );
  const isSplit = runs[0].date < from;
  const first = isSplit
    ? { ...runs[0], id: splitId(context), date: from, formerSchedules: [] }
    : runs[0];

  const revisions = runs.map((stored, index) => {
    const run = index === 0 ? first : stored;
    const skipped = new Set([...run.skippedDates, ...replacedDates]);
    const skippedDates = [...skipped].filter(date => date >= run.date);
    const before = { ...run, skippedDates };
    const after = revise(before, {
      ...detailsFor(run, details, context),
      ...rhythmFor(first, rhythm, from),
      ...endFor(run, stored === all.at(-1), until),
    });
    return { before, after };
  });
  const ended = revise(runs[0], { repeatUntil: addDays(from, -1) });
  return { revisions, alongside: isSplit ? [ended, ...started] : started };
};

/** One-day changes end with the series, and otherwise stay, unless the edit began on one. */
const changeStandIns = (context, { from, until, details, standIns }) => {
  const { records, record, id } = context;
  const isOpen = part =>
    part.date >= from &&
    canRead(assignments, part, context) &&
    !isStarted(records, { id: `${part.seriesId}_${part.originalDate}` });
  const { cancelled, cancelReason } = { ...record, ...details };
  // Those that were cancelled with the series come back with it.
  const followsSeries = part =>
    'cancelled' in details &&
    (cancelled ? !part.cancelled : part.cancelReason === record.cancelReason);

  return standIns.filter(isOpen).map(before => ({
    before,
    after: revise(before, {
      ...(before.id === id && detailsFor(before, details, context)),
      ...(followsSeries(before) && { cancelled, cancelReason }),
      ...(until !== undefined && {
        repeatUntil: until !== null && until < before.date ? until : null,
      }),
    }),
  }));
};

/** Changes a series from the day `on`, or from today if that day has passed. */
export const changeFollowing = (context, on, changes) => {
  const { records, record, today } = context;
  const { date = on, weeklyRepeat, repeatUntil, ...others } = changes;
  const { weekdays, everyWeeks, ...details } = others;
  const lastDay = weeklyRepeat === false ? on : repeatUntil;
  refuseFields({ date: date !== on && 'one_day_only' });
  refuseBadPlan(
    context,
    { ...record, ...others, date, weeklyRepeat: true, repeatUntil: lastDay },
    record.agentIds,
  );

  const from = on < today ? today : on;
  const edit = {
    from,
    until: lastDay && lastDay < from ? addDays(from, -1) : lastDay,
    details,
    rhythm: { weekdays, everyWeeks },
    standIns: records
      .where('assignments', { seriesId: record.seriesId })
      .filter(part => !part.weeklyRepeat),
  };
  const ofRuns = changeRuns(context, edit);
  const revisions = [...ofRuns.revisions, ...changeStandIns(context, edit)];
  refuseFields({ on: revisions.length === 0 && 'no_visit' });
  return { revisions, alongside: ofRuns.alongside };
};
