import { z } from 'zod';
import { managersOnly } from '../people/roles.js';
import { EVERYONE } from '../records/audience.js';
import { date, requiredText, setOf, uuid } from '../records/fields.js';
import { groupBy } from '../records/groupBy.js';
import { refuseFields } from '../records/refusal.js';
import { indexRecords } from '../records/snapshot.js';
import { getDayRangeProblems } from '../requests/absences.js';
import { sortBy } from '../text/sorting.js';
import { findClosure, getStateWhenClosed } from './closedDays.js';
import { buildVisitsNotice } from './crewNotices.js';
import { expandVisits, hasEnded } from './visits.js';

export const CLOSURE_REASON_LENGTH = 120;

export const closures = {
  name: 'closures',
  audience: () => EVERYONE,
  datedBy: { first: 'firstDay', last: 'lastDay' },
};

const readCalendarWithout = (records, { id }) =>
  indexRecords({
    closures: records.all('closures').filter(other => other.id !== id),
    holidays: records.all('holidays'),
    sites: records.all('sites'),
  });

/** Returns `[userId, visits]` pairs, for the coming visits that only `closure` closes. */
const groupClosedVisits = (closure, context) => {
  const { siteIds, firstDay, lastDay } = closure;
  const { records, today } = context;
  const from = firstDay > today ? firstDay : today;
  const calendar = readCalendarWithout(records, closure);
  const assignments = siteIds.flatMap(siteId =>
    records.where('assignments', { siteId, cancelled: false }),
  );
  // Each day's visits keep this order, so the far longer list needs no sorting.
  const sortedAssignments = sortBy(
    assignments,
    ({ start, seriesId }) => start + seriesId,
  );
  const visits = expandVisits(sortedAssignments, from, lastDay).filter(
    visit =>
      getStateWhenClosed(visit) &&
      !findClosure(calendar, visit.assignment.siteId, visit.date) &&
      (visit.date > today || !hasEnded(visit, context)),
  );
  return [...groupBy(visits, visit => visit.assignment.agentIds)];
};

const buildNotices = (code, closure, context) =>
  groupClosedVisits(closure, context).map(([userId, visits]) => ({
    ...buildVisitsNotice([userId], code, visits),
    bulk: true,
  }));

export const createClosure = {
  name: 'createClosure',
  method: 'POST',
  entity: 'closures',
  schema: z.object({
    id: uuid,
    siteIds: setOf(uuid, { min: 1, max: 1000 }),
    firstDay: date,
    lastDay: date,
    reason: requiredText(CLOSURE_REASON_LENGTH),
  }),
  allows: managersOnly,
  apply: context => {
    const { records, input } = context;
    const sites = input.siteIds.map(id => records.get('sites', id));
    refuseFields({
      siteIds: sites.includes(undefined) && 'unknown',
      ...getDayRangeProblems(input),
    });
    return {
      save: { closures: [input] },
      notices: buildNotices('assignment.siteClosed', input, context),
    };
  },
};

export const deleteClosure = {
  name: 'deleteClosure',
  method: 'DELETE',
  entity: 'closures',
  schema: z.object({}),
  skipsConflictCheck: true,
  allows: managersOnly,
  apply: context => ({
    remove: { closures: [context.id] },
    notices: buildNotices('assignment.siteReopened', context.record, context),
  }),
};
