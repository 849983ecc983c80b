import { endOf } from '../appointments/appointments.js';
import { findAppointmentsDuring } from '../appointments/clashes.js';
import { isLead, isManager, reaches } from '../people/roles.js';
import { createPlan, findOverlappingVisit } from '../planning/overlaps.js';
import { isUnavailable } from '../planning/attendance.js';
import { hasEnded, visitTimes } from '../planning/visits.js';
import { matcherFor } from '../text/search.js';
import { byName, sortBy } from '../text/sorting.js';
import { timeAt } from '../time/zone.js';
import { indexAssignmentsByUser } from './absentees.js';

// Comparing hundreds of candidates over weeks of visits would block the UI thread.
const MAX_PARTIAL_OFFERS = 40;

/** Precomputes what every candidate is compared with. */
const createSlot = (visit, timeZone) => {
  const { start, end, endsNextDay } = visit.assignment;
  return {
    visit,
    plan: createPlan({ date: visit.date, start, end, endsNextDay }),
    times: visitTimes(visit, timeZone),
  };
};

/** Returns the candidate's overlapping slot, if any. An appointment has no `siteId`. */
const findConflict = ({ user, assignments }, slot, { records, timeZone }) => {
  const assignment = assignments.find(other =>
    findOverlappingVisit(slot.plan, other),
  );
  if (assignment) return assignment;

  const [appointment] = findAppointmentsDuring(records, user.id, slot.times);
  if (!appointment) return undefined;
  return {
    start: timeAt(appointment.at, timeZone),
    end: timeAt(endOf(appointment), timeZone),
  };
};

const buildOffer = (candidate, slots, context) => {
  const { user, knownSiteCount } = candidate;
  const eligibleSlots = slots.filter(
    ({ visit: { date, assignment } }) =>
      !assignment.agentIds.includes(user.id) &&
      !isUnavailable(context.records, user.id, date),
  );
  const conflicts = eligibleSlots.map(slot =>
    findConflict(candidate, slot, context),
  );
  const eligibleVisits = eligibleSlots.map(({ visit }) => visit);
  const freeVisits = eligibleVisits.filter((_, index) => !conflicts[index]);
  return {
    user,
    knowsSite: knownSiteCount > 0,
    freeCount: freeVisits.length,
    visits: freeVisits.length > 0 ? freeVisits : eligibleVisits,
    conflict: conflicts.find(Boolean),
  };
};

/**
 * Returns `{ user, knowsSite, freeCount, visits, conflict }` offers, sorted by
 * `freeCount`, then known sites, then team. An offer's `visits` are those with
 * no conflict or, if there are none, all eligible ones. The search stops once
 * `limit` candidates are free for every visit.
 */
export const suggestCover = (
  { absentee, visits, limit, query = '' },
  context,
) => {
  const { records, actor } = context;
  const getAssignments = indexAssignmentsByUser(
    records,
    ({ agentIds }) => agentIds,
  );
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
      const assignments = getAssignments(user.id);
      const knownSiteCount = siteIds.filter(id =>
        assignments.some(({ siteId }) => siteId === id),
      ).length;
      return { user, assignments, knownSiteCount };
    })
    .sort(
      (a, b) =>
        b.knownSiteCount - a.knownSiteCount ||
        isLead(a.user) - isLead(b.user) ||
        isTeamMate(b) - isTeamMate(a),
    );

  const slots = visits.map(visit => createSlot(visit, context.timeZone));
  const offers = [];
  let fullOfferCount = 0;
  let partialOfferCount = 0;
  for (const candidate of candidates) {
    const offer = buildOffer(candidate, slots, context);
    if (offer.visits.length > 0) offers.push(offer);
    if (offer.freeCount === visits.length) fullOfferCount++;
    else if (offer.freeCount > 0) partialOfferCount++;
    if (fullOfferCount === limit) break;
    if (partialOfferCount === MAX_PARTIAL_OFFERS) break;
  }
  return sortBy(offers, ({ freeCount }) => -freeCount);
};

/**
 * The fields of the `editAssignment` that gives one visit to `replacementId`. An
 * ended visit keeps `absenteeId` on its crew, as the record that they missed it.
 */
export const buildCoverFields = (
  visit,
  { absenteeId, replacementId },
  context,
) => {
  const { id, agentIds } = visit.assignment;
  return {
    id,
    scope: 'day',
    on: visit.date,
    agentIds: hasEnded(visit, context)
      ? [...agentIds, replacementId]
      : agentIds.map(userId =>
          userId === absenteeId ? replacementId : userId,
        ),
    base: { agentIds },
  };
};
