import { sortBy } from '../text/sorting.js';
import { DAY_MINUTES, addDays, minutesOfDay } from '../time/dates.js';
import { buildSchedule } from './assignments.js';
import { LONGEST_GAP_DAYS, getVisitOn, isRepeating } from './visits.js';

const DAY_OFFSETS = [-1, 0, 1];

export const getEndMinute = ({ end, endsNextDay }) =>
  minutesOfDay(end) + (endsNextDay ? DAY_MINUTES : 0);

/** Returns the offsets, in days after a visit of `plan`, at which one of `other` overlaps it. */
const getOverlappingOffsets = (plan, other) => {
  const minShift = minutesOfDay(plan.start) - getEndMinute(other);
  const maxShift = getEndMinute(plan) - minutesOfDay(other.start);
  return DAY_OFFSETS.filter(
    days => minShift < days * DAY_MINUTES && days * DAY_MINUTES < maxShift,
  );
};

const canShareDay = (plan, other, dayOffset) =>
  !(plan.weeklyRepeat && other.weeklyRepeat) ||
  plan.weekdays.some(weekday =>
    other.weekdays.includes(((weekday + dayOffset + 6) % 7) + 1),
  );

const listVisitsAtOffset = (plan, other, dayOffset, { isCounted, limit }) => {
  const otherFrom = addDays(other.date, -dayOffset);
  const from = otherFrom > plan.date ? otherFrom : plan.date;
  const searchDays =
    isRepeating(plan) && isRepeating(other) ? LONGEST_GAP_DAYS : 0;
  const visits = [];
  for (let days = 0; days <= searchDays && visits.length < limit; days++) {
    const planVisit = getVisitOn(plan, addDays(from, days));
    const visit =
      planVisit && getVisitOn(other, addDays(from, days + dayOffset));
    if (visit && isCounted(planVisit) && isCounted(visit)) visits.push(visit);
  }
  return visits;
};

/**
 * Returns the first `limit` visits of `other` that overlap one of `plan` within a
 * year, whatever their crews. Both visits must pass `isCounted`.
 */
export const listOverlappingVisits = (
  plan,
  other,
  { isCounted = () => true, limit },
) => {
  const visits = getOverlappingOffsets(plan, other)
    .filter(dayOffset => canShareDay(plan, other, dayOffset))
    .flatMap(dayOffset =>
      listVisitsAtOffset(plan, other, dayOffset, { isCounted, limit }),
    );
  return sortBy(visits, ({ date }) => date).slice(0, limit);
};

/** Returns the first visit of `other` that overlaps one of `plan`. */
export const findOverlappingVisit = (plan, other) =>
  listOverlappingVisits(plan, other, { limit: 1 })[0];

/** Adds to `slot` the schedule fields that an assignment has. */
export const createPlan = slot => {
  const schedule = buildSchedule(slot);
  const rhythmFrom = slot.rhythmFrom ?? schedule.rhythmFrom;
  return { skippedDates: [], ...slot, ...schedule, rhythmFrom };
};

/**
 * The visits that a slot's agents already have during it, as
 * `{ visit, agentIds }`: the first of each assignment, in date order. The slot
 * is `{ agentIds, date, start, end, endsNextDay }`, and may repeat as an
 * assignment does. Slots that only touch do not overlap.
 */
export const findOverlaps = (assignments, slot) => {
  const plan = createPlan(slot);
  const crew = new Set(slot.agentIds);

  return assignments
    .flatMap(other => {
      const agentIds = other.agentIds.filter(id => crew.has(id));
      if (other.cancelled || agentIds.length === 0) return [];
      const visit = findOverlappingVisit(plan, other);
      return visit ? [{ visit, agentIds }] : [];
    })
    .sort((a, b) => (a.visit.date < b.visit.date ? -1 : 1));
};
