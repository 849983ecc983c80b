import { isLead, reaches } from '../people/roles.js';
import { isAbsent } from '../requests/absences.js';
import { matcherFor } from '../text/search.js';
import { byName } from '../text/sorting.js';
import { isUnavailable } from './attendance.js';
import { hasState, needsAttention } from './visitState.js';

// Every visit here comes from `addVisitState`. `filters` holds any of `siteId`,
// `agentId`, `teamId`, `attention` and `query`.

const isChosen = (user, { agentId, teamId }) =>
  (!agentId || user?.id === agentId) && (!teamId || user?.teamId === teamId);

export const filterVisits = (records, visits, filters) => {
  if (!Object.values(filters).some(Boolean)) return visits;
  const { siteId, agentId, teamId, attention, query } = filters;
  const matches = matcherFor(query ?? '');

  const passes = assignment => {
    if (siteId && assignment.siteId !== siteId) return false;
    const crew = assignment.agentIds.map(id => records.get('users', id));
    return (
      (!(agentId || teamId) || crew.some(user => isChosen(user, filters))) &&
      matches(
        records.get('sites', assignment.siteId)?.name,
        records.get('sectors', assignment.sectorId)?.name,
        ...crew.map(user => user?.displayName),
      )
    );
  };
  const assignments = new Set(visits.map(({ assignment }) => assignment));
  const passing = new Set([...assignments].filter(passes));
  return visits.filter(
    visit =>
      passing.has(visit.assignment) && (!attention || needsAttention(visit)),
  );
};

const groupedBy = (visits, idsOf) => {
  const groups = new Map();
  for (const visit of visits) {
    for (const id of idsOf(visit.assignment)) {
      if (!groups.has(id)) groups.set(id, []);
      groups.get(id).push(visit);
    }
  }
  return groups;
};

const agentRows = (visits, { records, actor, days, filters }) => {
  const groups = groupedBy(visits, ({ agentIds }) => agentIds);
  const matches = matcherFor(filters.query ?? '');
  const isOfferedIdle = user =>
    !filters.siteId &&
    !filters.attention &&
    user.active &&
    user.role === 'agent' &&
    reaches(records, actor, user.id) &&
    matches(user.displayName);
  const people = (isLead(actor) ? records.all('users') : [actor]).filter(
    user =>
      isChosen(user, filters) && (groups.has(user.id) || isOfferedIdle(user)),
  );

  return byName(people).map(({ id, displayName }) => ({
    id,
    kind: 'agent',
    name: displayName,
    visits: (groups.get(id) ?? []).filter(
      visit =>
        !hasState(visit, 'to_cover') || !isUnavailable(records, id, visit.date),
    ),
    absentDays: days.filter(day => isAbsent(records, id, day)),
  }));
};

const siteRows = (visits, { records, actor, filters }) => {
  const { siteId, agentId, teamId, attention, query } = filters;
  const groups = groupedBy(visits, assignment => [assignment.siteId]);
  const matches = matcherFor(query ?? '');
  const isOfferedIdle = site =>
    isLead(actor) &&
    !(agentId || teamId || attention) &&
    site.active &&
    (!siteId || site.id === siteId) &&
    matches(site.name);
  const sites = byName(records.all('sites'));

  return [
    ...sites.filter(({ id }) => groups.has(id)),
    ...sites.filter(site => !groups.has(site.id) && isOfferedIdle(site)),
  ].map(({ id, name }) => ({
    id,
    kind: 'site',
    name,
    visits: groups.get(id) ?? [],
  }));
};

/** A week's rows `by` 'agent' or 'site', under a row of the visits to cover. */
export const boardRows = (visits, by, context) => {
  const toCover = visits.filter(visit => hasState(visit, 'to_cover'));
  const rows = (by === 'site' ? siteRows : agentRows)(visits, context);
  return toCover.length > 0
    ? [{ id: 'cover', kind: 'cover', visits: toCover }, ...rows]
    : rows;
};
