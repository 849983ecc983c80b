import { isLead, isManager, reaches } from '../people/roles.js';
import { isOneOff } from '../planning/changeDay.js';
import { findOverlaps } from '../planning/overlaps.js';
import { isUnavailable, getVisitState } from '../planning/visitState.js';
import { expandVisits } from '../planning/visits.js';
import { matcherFor } from '../text/search.js';
import { byName, sortBy } from '../text/sorting.js';
import { addDays } from '../time/dates.js';
import { dateAt } from '../time/zone.js';
import { absencesBetween } from './absences.js';

// Weighing hundreds of people against weeks of visits would freeze a phone.
const MOST_COMPARED = 40;

/** Gives a function from a user's id to the live assignments that list them. */
const assignmentsBy = (records, userIdsOf) => {
  const lists = new Map();
  for (const assignment of records.all('assignments')) {
    for (const userId of assignment.cancelled ? [] : userIdsOf(assignment)) {
      if (!lists.has(userId)) lists.set(userId, []);
      lists.get(userId).push(assignment);
    }
  }
  return userId => lists.get(userId) ?? [];
};

const crewAndReplaced = records => assignment => {
  const { agentIds, formerAgentIds, seriesId, weeklyRepeat } = assignment;
  if (weeklyRepeat) return agentIds;
  // Someone who left the series for good was not replaced on this day.
  const isUsual = userId =>
    isOneOff(assignment) ||
    records
      .where('assignments', { seriesId })
      .some(
        run =>
          run.agentIds.includes(userId) &&
          run.skippedDates.includes(assignment.originalDate),
      );
  return [...agentIds, ...formerAgentIds.filter(isUsual)];
};

/**
 * Those of the actor's people who are absent or disabled between two dates, as
 * `{ user, absences, visits, toCover }`. `visits` holds those already given away too.
 */
export const absenteesBetween = (from, to, context) => {
  const { records, actor, now, timeZone } = context;
  const assignmentsOf = assignmentsBy(records, crewAndReplaced(records));
  // Last night's shift may not be over.
  const firstDate = from === dateAt(now, timeZone) ? addDays(from, -1) : from;

  const absenteeOf = user => {
    const absences = absencesBetween(records, user.id, firstDate, to);
    if (user.active && absences.length === 0) return [];

    const isTheirs = visit => visit.assignment.agentIds.includes(user.id);
    const visits = sortBy(
      expandVisits(assignmentsOf(user.id), firstDate, to)
        .filter(({ date }) => isUnavailable(records, user.id, date))
        .filter(visit =>
          isTheirs(visit)
            ? getVisitState(visit, context) === 'to_cover'
            : visit.date >= from,
        ),
      ({ date, assignment }) => date + assignment.start,
    );
    const isBack = absences.every(({ lastDay }) => lastDay < from);
    if (isBack && visits.length === 0) return [];
    return [{ user, absences, visits, toCover: visits.filter(isTheirs) }];
  };

  const people = records
    .all('users')
    .filter(({ id }) => reaches(records, actor, id));
  return byName(people).flatMap(absenteeOf);
};

const withOffer = (candidate, visits, records) => {
  const { user, assignments, knownSites } = candidate;
  const possible = visits.filter(
    ({ date, assignment }) =>
      !assignment.agentIds.includes(user.id) &&
      !isUnavailable(records, user.id, date),
  );
  const clashes = possible.map(
    ({ date, assignment: { start, end, endsNextDay } }) =>
      findOverlaps(assignments, {
        agentIds: [user.id],
        date,
        start,
        end,
        endsNextDay,
      }),
  );
  const free = possible.filter((_, at) => clashes[at].length === 0);
  return {
    user,
    knowsSite: knownSites > 0,
    freeCount: free.length,
    visits: free.length > 0 ? free : possible,
    clash: clashes.flat()[0]?.visit,
  };
};

/**
 * Who could take an absentee's visits, as `{ user, knowsSite, freeCount, visits, clash }`:
 * the freest first, then those who know the sites, then team-mates. `visits` are
 * those that they are free for or, failing any, those that would overlap their
 * own. It stops looking once `enough` people are free for them all.
 */
export const suggestCover = (
  { absentee, visits, enough, query = '' },
  { records, actor },
) => {
  const assignmentsOf = assignmentsBy(records, ({ agentIds }) => agentIds);
  const siteIds = [
    ...new Set(visits.map(({ assignment }) => assignment.siteId)),
  ];
  const matches = matcherFor(query);
  const isTeamMate = ({ user }) => user.teamId === absentee.teamId;

  const people = records
    .all('users')
    .filter(user => user.active && user.role && !isManager(user))
    .filter(
      user => reaches(records, actor, user.id) && matches(user.displayName),
    );
  const candidates = byName(people)
    .map(user => {
      const assignments = assignmentsOf(user.id);
      const knows = id => assignments.some(({ siteId }) => siteId === id);
      return { user, assignments, knownSites: siteIds.filter(knows).length };
    })
    .sort(
      (a, b) =>
        b.knownSites - a.knownSites ||
        isLead(a.user) - isLead(b.user) ||
        isTeamMate(b) - isTeamMate(a),
    );

  const offers = [];
  let [partlyFree, whollyFree] = [0, 0];
  for (const candidate of candidates) {
    const offer = withOffer(candidate, visits, records);
    if (offer.visits.length > 0) offers.push(offer);
    if (offer.freeCount === visits.length) whollyFree++;
    else if (offer.freeCount > 0) partlyFree++;
    if (whollyFree === enough || partlyFree === MOST_COMPARED) break;
  }
  return sortBy(offers, ({ freeCount }) => -freeCount);
};

/** The fields of the `editAssignment` that swaps two people on that day alone. */
export const handOver = (
  { date, assignment: { id, agentIds } },
  fromId,
  toId,
) => ({
  id,
  scope: 'day',
  on: date,
  agentIds: agentIds.map(userId => (userId === fromId ? toId : userId)),
  base: { agentIds },
});
