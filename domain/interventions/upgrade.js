import { addMinutes } from '../time/dates.js';
import { getRecordedStart, getWorkedMs } from './clock.js';
import { roundToMinutes } from './intervals.js';
import { buildPlanCancellation, isClosed } from './interventions.js';
import { EMPTY_WORK_TIME } from './workTimes.js';

// Converts the records that a device cached in stored format 1. What needs other
// records, such as overlaps, comes with the next pull.

export const upgradeWorkTime = workTime => {
  const startedAt = getRecordedStart(workTime);
  const corrections = workTime.corrections.map(correction => ({
    ...correction,
    startedAt,
    endedAt: startedAt && addMinutes(startedAt, correction.workedMin),
    breakMin: 0,
  }));
  const latest = corrections.at(-1);
  const review = latest && {
    at: latest.at,
    by: latest.by,
    flags: workTime.flags,
    eventIds: workTime.events.map(({ id }) => id),
  };
  return {
    ...EMPTY_WORK_TIME,
    ...workTime,
    corrections,
    review: review ?? null,
    plannedEnd: null,
    workedMin: roundToMinutes(getWorkedMs(workTime)),
  };
};

export const upgradeIntervention = intervention => {
  const { status, startedAt, createdAt } = intervention;
  const history = intervention.history.map(entry =>
    entry.stopsClocks ? { ...entry, movesClocks: true } : entry,
  );
  if (status === 'cancelled' && !history.some(isClosed)) {
    history.push(buildPlanCancellation(createdAt));
  }
  return {
    ...intervention,
    history,
    outcome: isClosed(intervention) ? status : null,
    arrivedAt: startedAt,
    requestId: null,
    reportId: null,
    sharedWithClient: false,
  };
};
