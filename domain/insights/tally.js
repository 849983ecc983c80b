const COUNTED_OUTCOMES = new Set(['done', 'missed', 'cancelled', 'unrecorded']);

const COUNTERS = [
  'planned',
  ...COUNTED_OUTCOMES,
  'started',
  'onTime',
  'extra',
  'plannedMin',
  'workedMin',
  'differenceMin',
];

/** Counts of visits, extra jobs and minutes, which add up over days and sites. */
export const emptyTally = () =>
  Object.fromEntries(COUNTERS.map(name => [name, 0]));

export const sumOf = tallies => {
  const total = emptyTally();
  for (const tally of tallies) {
    COUNTERS.forEach(name => (total[name] += tally[name]));
  }
  return total;
};

const UNPLANNED_OUTCOMES = new Set([
  'cancelled',
  'unrecorded',
  'closed',
  'to_reschedule',
]);

export const countVisit = (tally, { outcome, isOnTime }) => {
  if (COUNTED_OUTCOMES.has(outcome)) tally[outcome] += 1;
  if (UNPLANNED_OUTCOMES.has(outcome)) return tally;
  tally.planned += 1;
  if (isOnTime !== null) tally.started += 1;
  if (isOnTime) tally.onTime += 1;
  return tally;
};

export const countExtraJob = tally => {
  tally.extra += 1;
};

export const countHours = (tally, entry) => {
  tally.plannedMin += entry.plannedMin;
  tally.workedMin += entry.workedMin;
  tally.differenceMin += entry.differenceMin ?? 0;
};

// Rounded down, so that 100% means every one.
const percent = (part, whole) =>
  whole > 0 ? Math.floor((part * 100) / whole) : null;

/** Of the visits that are over. Null when there is none. */
export const percentDone = ({ done, missed }) => percent(done, done + missed);

export const percentOnTime = ({ onTime, started }) => percent(onTime, started);
