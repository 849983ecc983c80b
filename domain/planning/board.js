import { getContractMin } from '../contracts/workContracts.js';
import { isLead, reaches } from '../people/roles.js';
import { groupBy } from '../records/groupBy.js';
import { indexAbsencesByUser } from '../requests/absences.js';
import { matcherFor } from '../text/search.js';
import { byName } from '../text/sorting.js';
import { minutesBetween } from '../time/dates.js';
import { isUnavailable } from './attendance.js';
import { isOnPlan } from './dayState.js';
import { visitTimes } from './visits.js';
import { hasState, needsAttention } from './visitState.js';

// Every visit here comes from `addVisitState`. `filters` holds any of `siteId`,
// `agentId`, `teamId`, `attention` and `query`.

const matchesPersonFilters = (user, { agentId, teamId }) =>
  (!agentId || user?.id === agentId) && (!teamId || user?.teamId === teamId);

export const filterVisits = (records, visits, filters) => {
  if (!Object.values(filters).some(Boolean)) return visits;
  const { siteId, agentId, attention, query } = filters;
  const matchesQuery = matcherFor(query ?? '');

  const matchesFilters = assignment => {
    if (siteId && assignment.siteId !== siteId) return false;
    const crew = assignment.agentIds.map(id => records.get('users', id));
    // A visit with no crew belongs to no team yet, so every team may take it.
    const hasMatchingCrew =
      crew.length === 0
        ? !agentId
        : crew.some(user => matchesPersonFilters(user, filters));
    return (
      hasMatchingCrew &&
      matchesQuery(
        records.get('sites', assignment.siteId)?.name,
        records.get('sectors', assignment.sectorId)?.name,
        ...crew.map(user => user?.displayName),
      )
    );
  };
  const assignments = new Set(visits.map(({ assignment }) => assignment));
  const matchingAssignments = new Set([...assignments].filter(matchesFilters));
  return visits.filter(
    visit =>
      matchingAssignments.has(visit.assignment) &&
      (!attention || needsAttention(visit)),
  );
};

const getCrewIds = ({ assignment }) => assignment.agentIds;
const getSiteIds = ({ assignment }) => [assignment.siteId];

/** Adds up the time of the week's visits, whatever the filters, once for each key that `getKeys(visit)` lists. */
const sumPlannedMinutes = ({ allVisits, days, timeZone }, getKeys) => {
  const totals = new Map();
  for (const visit of allVisits) {
    if (visit.date < days[0] || !isOnPlan(visit)) continue;
    const { startsAt, endsAt } = visitTimes(visit, timeZone);
    const minutes = minutesBetween(startsAt, endsAt);
    for (const key of getKeys(visit))
      totals.set(key, (totals.get(key) ?? 0) + minutes);
  }
  return totals;
};

const getAbsenceKinds = (absences = [], days) =>
  Object.fromEntries(
    absences.flatMap(({ firstDay, lastDay, absenceKind }) =>
      days
        .filter(day => firstDay <= day && day <= lastDay)
        .map(day => [day, absenceKind]),
    ),
  );

const buildAgentRows = (visits, context) => {
  const { records, actor, days, filters } = context;
  const groups = groupBy(visits, getCrewIds);
  const absencesByUser = indexAbsencesByUser(records.all('requests'));
  const plannedMinutes = sumPlannedMinutes(context, visit =>
    getCrewIds(visit).filter(id => !isUnavailable(records, id, visit.date)),
  );
  const matchesQuery = matcherFor(filters.query ?? '');
  const isListedWithoutVisits = user =>
    !filters.siteId &&
    !filters.attention &&
    user.active &&
    user.role === 'agent' &&
    reaches(records, actor, user.id) &&
    matchesQuery(user.displayName);
  const people = (isLead(actor) ? records.all('users') : [actor]).filter(
    user =>
      matchesPersonFilters(user, filters) &&
      (groups.has(user.id) || isListedWithoutVisits(user)),
  );

  return byName(people).map(({ id, displayName }) => ({
    id,
    kind: 'agent',
    name: displayName,
    visits: (groups.get(id) ?? []).filter(
      visit =>
        !hasState(visit, 'to_cover') || !isUnavailable(records, id, visit.date),
    ),
    absenceKinds: getAbsenceKinds(absencesByUser.get(id), days),
    // The device holds only part of the week of another team's agent.
    plannedMin: reaches(records, actor, id)
      ? (plannedMinutes.get(id) ?? 0)
      : null,
    contractMin: getContractMin(records, id, days[0]),
  }));
};

const buildSiteRows = (visits, context) => {
  const { records, actor, filters } = context;
  const { siteId, agentId, teamId, attention, query } = filters;
  const groups = groupBy(visits, getSiteIds);
  // A visit with no crew yet counts as one person's time.
  const plannedMinutes = sumPlannedMinutes(context, ({ assignment }) =>
    Array(assignment.agentIds.length || 1).fill(assignment.siteId),
  );
  const matchesQuery = matcherFor(query ?? '');
  const isListedWithoutVisits = site =>
    isLead(actor) &&
    !(agentId || teamId || attention) &&
    site.active &&
    (!siteId || site.id === siteId) &&
    matchesQuery(site.name);
  const sites = byName(records.all('sites'));

  return [
    ...sites.filter(({ id }) => groups.has(id)),
    ...sites.filter(
      site => !groups.has(site.id) && isListedWithoutVisits(site),
    ),
  ].map(({ id, name }) => ({
    id,
    kind: 'site',
    name,
    visits: groups.get(id) ?? [],
    plannedMin: plannedMinutes.get(id) ?? 0,
    contractMin: null,
  }));
};

/**
 * A week's rows `by` 'agent' or 'site', under a row of the visits to cover.
 * `context` is `{ records, actor, timeZone, days, filters, allVisits }`.
 */
export const buildBoardRows = (visits, by, context) => {
  const toCover = visits.filter(visit => hasState(visit, 'to_cover'));
  const rows =
    by === 'site'
      ? buildSiteRows(visits, context)
      : buildAgentRows(visits, context);
  return toCover.length > 0
    ? [{ id: 'cover', kind: 'cover', visits: toCover }, ...rows]
    : rows;
};
