import { addDays, minutesOfDay } from '../time/dates.js';
import { scheduleFor } from './assignments.js';
import { LONGEST_GAP_DAYS, getVisitOn, isRepeating } from './visits.js';

const DAY_MINUTES = 1440;

const DAY_OFFSETS = [-1, 0, 1];

const getEndMinute = ({ end, endsNextDay }) =>
  minutesOfDay(end) + (endsNextDay ? DAY_MINUTES : 0);

/** Returns the offsets, in days after a visit of `plan`, at which one of `other` overlaps it. */
const getOverlappingOffsets = (plan, other) => {
  const minShift = minutesOfDay(plan.start) - getEndMinute(other);
  const maxShift = getEndMinute(plan) - minutesOfDay(other.start);
  return DAY_OFFSETS.filter(
    days => minShift < days * DAY_MINUTES && days * DAY_MINUTES < maxShift,
  );
};

const findFirstVisitAtOffset = (plan, other, dayOffset) => {
  const otherFrom = addDays(other.date, -dayOffset);
  const from = otherFrom > plan.date ? otherFrom : plan.date;
  const searchDays =
    isRepeating(plan) && isRepeating(other) ? LONGEST_GAP_DAYS : 0;
  for (let days = 0; days <= searchDays; days++) {
    const visit = getVisitOn(other, addDays(from, days + dayOffset));
    if (visit && getVisitOn(plan, addDays(from, days))) return visit;
  }
  return undefined;
};

/** Returns the first visit of `other` that overlaps one of `plan`, whatever their crews. */
export const findOverlappingVisit = (plan, other) =>
  getOverlappingOffsets(plan, other)
    .map(dayOffset => findFirstVisitAtOffset(plan, other, dayOffset))
    .find(Boolean);

/** Adds to `slot` the schedule fields that an assignment has. */
export const createPlan = slot => {
  const schedule = scheduleFor(slot);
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
