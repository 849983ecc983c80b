import { addDays, minutesOfDay } from '../time/dates.js';
import { scheduleFor } from './assignments.js';
import { LONGEST_GAP_DAYS, expandVisits } from './visits.js';

const DAY_MINUTES = 1440;

const spanOf = ({ start, end, endsNextDay }) => [
  minutesOfDay(start),
  minutesOfDay(end) + (endsNextDay ? DAY_MINUTES : 0),
];

/** How many days after a visit of `plan` one of `other` would run into it. */
const clashingShifts = (plan, other) => {
  const [start, end] = spanOf(plan);
  const [otherStart, otherEnd] = spanOf(other);
  return [-1, 0, 1].filter(
    days =>
      otherStart + days * DAY_MINUTES < end &&
      otherEnd + days * DAY_MINUTES > start,
  );
};

const firstClash = (plan, other, days) => {
  const otherFrom = addDays(other.date, -days);
  const from = otherFrom > plan.date ? otherFrom : plan.date;
  const bothRepeat = plan.weeklyRepeat && other.weeklyRepeat;
  const to = bothRepeat ? addDays(from, LONGEST_GAP_DAYS) : from;
  for (const { date } of expandVisits([plan], from, to)) {
    const day = addDays(date, days);
    const [visit] = expandVisits([other], day, day);
    if (visit) return visit;
  }
  return undefined;
};

/**
 * The visits that a slot's agents already have during it, as
 * `{ visit, agentIds }`: the first of each assignment, in date order. The slot
 * is `{ agentIds, date, start, end, endsNextDay }`, and may repeat as an
 * assignment does. Slots that only touch do not overlap.
 */
export const findOverlaps = (assignments, slot) => {
  const schedule = scheduleFor(slot);
  const rhythmFrom = slot.rhythmFrom ?? schedule.rhythmFrom;
  const plan = { skippedDates: [], ...slot, ...schedule, rhythmFrom };
  const crew = new Set(slot.agentIds);

  return assignments
    .flatMap(other => {
      const agentIds = other.agentIds.filter(id => crew.has(id));
      if (other.cancelled || agentIds.length === 0) return [];
      const visit = clashingShifts(plan, other)
        .map(days => firstClash(plan, other, days))
        .find(Boolean);
      return visit ? [{ visit, agentIds }] : [];
    })
    .sort((a, b) => (a.visit.date < b.visit.date ? -1 : 1));
};
