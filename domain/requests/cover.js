import { isLead, isManager, reaches } from '../people/roles.js';
import { isUnavailable } from '../planning/attendance.js';
import {
  createConflictFinder,
  indexAssignmentsByUser,
} from '../planning/conflicts.js';
import { createPlan, findOverlappingVisit } from '../planning/overlaps.js';
import { inTimeOrder } from '../planning/visits.js';
import { matcherFor } from '../text/search.js';
import { byName, sortBy } from '../text/sorting.js';

// Comparing hundreds of candidates over weeks of visits would block the UI thread.
const MAX_PARTIAL_OFFERS = 40;

/** Precomputes what every candidate is compared with. */
const createSlot = visit => {
  const { start, end, endsNextDay } = visit.assignment;
  return {
    visit,
    plan: createPlan({ date: visit.date, start, end, endsNextDay }),
  };
};

/** Keeps each of the time-ordered `slots` that does not overlap the last one kept. */
const dropOverlappingSlots = slots => {
  const keptSlots = [];
  for (const slot of slots) {
    const previous = keptSlots.at(-1);
    if (!previous || !findOverlappingVisit(previous.plan, slot.plan))
      keptSlots.push(slot);
  }
  return keptSlots;
};

const buildOffer = (
  { user, knownSiteCount },
  slots,
  records,
  findConflicts,
) => {
  const eligibleSlots = slots.filter(
    ({ visit: { date, assignment } }) =>
      !assignment.agentIds.includes(user.id) &&
      !isUnavailable(records, user.id, date),
  );
  const conflicts = eligibleSlots.map(
    ({ plan }) => findConflicts(user.id, plan)[0],
  );
  const freeSlots = eligibleSlots.filter((_, index) => !conflicts[index]);
  const isFree = freeSlots.length > 0;
  const offeredSlots = dropOverlappingSlots(isFree ? freeSlots : eligibleSlots);
  return {
    user,
    knowsSite: knownSiteCount > 0,
    freeCount: isFree ? offeredSlots.length : 0,
    visits: offeredSlots.map(({ visit }) => visit),
    conflict: conflicts.find(Boolean),
  };
};

/**
 * Returns `{ user, knowsSite, freeCount, visits, conflict }` offers, sorted by
 * `freeCount`, then known sites, then team. An offer's `visits` are those with
 * no conflict or, if there are none, all eligible ones, and never overlap each
 * other. The search stops once `limit` candidates are free for every visit.
 */
export const suggestCover = (
  { absentee, visits, limit, query = '' },
  context,
) => {
  const { records, actor } = context;
  const getAssignments = indexAssignmentsByUser(records);
  const findConflicts = createConflictFinder(context);
  const siteIds = [
    ...new Set(visits.map(({ assignment }) => assignment.siteId)),
  ];
  const matches = matcherFor(query);
  const isTeamMate = ({ user }) => user.teamId === absentee?.teamId;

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
      return { user, knownSiteCount };
    })
    .sort(
      (a, b) =>
        b.knownSiteCount - a.knownSiteCount ||
        isLead(a.user) - isLead(b.user) ||
        isTeamMate(b) - isTeamMate(a),
    );

  const slots = inTimeOrder(visits).map(createSlot);
  const offers = [];
  let fullOfferCount = 0;
  let partialOfferCount = 0;
  for (const candidate of candidates) {
    const offer = buildOffer(candidate, slots, records, findConflicts);
    if (offer.visits.length > 0) offers.push(offer);
    if (offer.freeCount === visits.length) fullOfferCount++;
    else if (offer.freeCount > 0) partialOfferCount++;
    if (fullOfferCount === limit) break;
    if (partialOfferCount === MAX_PARTIAL_OFFERS) break;
  }
  return sortBy(offers, ({ freeCount }) => -freeCount);
};
