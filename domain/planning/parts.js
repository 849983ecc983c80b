// A series is stored in parts: runs, which repeat over dates that never
// overlap, and stand-ins, which each replace one date that the runs skip.

import isEqual from 'fast-deep-equal';
import { refuseFields } from '../records/refusal.js';
import { singleDay } from './assignments.js';
import { formerAgentsOf } from './visits.js';

const SCHEDULES_REMEMBERED = 20;

const scheduleOf = part => ({
  date: part.date,
  weeklyRepeat: part.weeklyRepeat,
  weekdays: part.weekdays,
  everyWeeks: part.everyWeeks,
  rhythmFrom: part.rhythmFrom,
  repeatUntil: part.repeatUntil,
});

/** Changes a part, and remembers the crew and dates that an offline phone may hold. */
export const revise = (part, changes) => {
  const next = { ...part, ...changes };
  const outdated = [scheduleOf(part)].filter(
    schedule => !isEqual(schedule, scheduleOf(next)),
  );
  return {
    ...next,
    cancelReason: next.cancelled ? next.cancelReason : null,
    formerAgentIds: formerAgentsOf([part], next.agentIds),
    formerSchedules: [...part.formerSchedules, ...outdated].slice(
      -SCHEDULES_REMEMBERED,
    ),
  };
};

export const standInFor = (run, date, id) => ({
  ...run,
  ...singleDay(date),
  id,
  originalDate: date,
  skippedDates: [],
  formerSchedules: [],
});

/** The id that the writer gave for the part that an edit splits off. */
export const splitId = ({ records, input: { newId } }) => {
  refuseFields({
    newId: newId ? records.get('assignments', newId) && 'taken' : 'required',
  });
  return newId;
};

/** An id for a further part, which the phone and the server both arrive at. */
export const derivedId = (seriesId, date) => {
  const mixed =
    parseInt(seriesId.slice(0, 8), 16) ^ parseInt(date.replace(/-/g, ''), 16);
  return (mixed >>> 0).toString(16).padStart(8, '0') + seriesId.slice(8);
};

/** The runs of a series that reach `from` or later, in date order. */
export const runsFrom = (records, seriesId, from) =>
  records
    .where('assignments', { seriesId })
    .filter(
      ({ weeklyRepeat, date, repeatUntil }) =>
        weeklyRepeat &&
        (repeatUntil === null || (repeatUntil >= from && repeatUntil >= date)),
    )
    .sort((a, b) => (a.date < b.date ? -1 : 1));
