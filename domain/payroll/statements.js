import { sortBy } from '../text/sorting.js';
import { addDays } from '../time/dates.js';
import { getMonth } from '../time/months.js';
import { createAmounts, sumAmounts } from './amounts.js';
import { listJourneys } from './journeys.js';
import { listMondays } from './rules.js';
import { countUnsocialMinutes } from './unsocialHours.js';

/** Whether `entry` is planned time that is over, with neither work nor absence. */
export const isMissed = ({ presence, differenceMin, plannedMin }) =>
  presence === null && differenceMin !== null && plannedMin > 0;

const listSpans = time =>
  time.intervals.map(({ start, end }) => ({
    time,
    startMs: Date.parse(start),
    endMs: Date.parse(end),
  }));

const listDays = ({ times, unworkedEntries }, { getRules, timeZone }) => {
  const daysByDate = new Map();
  const getDay = date => {
    if (!daysByDate.has(date)) {
      daysByDate.set(date, { date, shifts: [], amounts: createAmounts() });
    }
    return daysByDate.get(date);
  };

  const allSpans = [];
  for (const time of sortBy(times, each => each.startedAt + each.workTimeId)) {
    const { date, siteId, startedAt, endedAt, correction } = time;
    const spans = listSpans(time);
    const minutes = countUnsocialMinutes(time, spans, getRules(date), timeZone);
    const { shifts, amounts } = getDay(date);
    shifts.push({ siteId, startedAt, endedAt, correctionId: correction?.id });
    amounts.workedMin += time.workedMin;
    amounts.nightMin += minutes.nightMin;
    amounts.sundayMin += minutes.sundayMin;
    amounts.holidayMin += minutes.holidayMin;
    allSpans.push(...spans);
  }

  for (const { date, gapMin } of listJourneys(allSpans)) {
    if (gapMin > getRules(date).travelGapMin) continue;
    getDay(date).amounts.travelMin += gapMin;
  }

  for (const entry of unworkedEntries) {
    const { date, absenceKind, plannedMin } = entry;
    if (absenceKind) getDay(date).amounts.absenceMin[absenceKind] += plannedMin;
    else if (isMissed(entry)) getDay(date).amounts.missedMin += plannedMin;
  }
  return sortBy([...daysByDate.values()], ({ date }) => date);
};

const splitWeekTime = (weekMin, contractMin, fullTimeMin) => ({
  extraMin:
    contractMin === null
      ? 0
      : Math.max(0, Math.min(weekMin, fullTimeMin) - contractMin),
  overtimeMin: Math.max(0, weekMin - fullTimeMin),
});

const sumDays = days => sumAmounts(days.map(({ amounts }) => amounts));

const buildWeek = (monday, days, userId, { month, getRules }) => {
  const sunday = addDays(monday, 6);
  const weekDays = days.filter(({ date }) => monday <= date && date <= sunday);
  const amounts = sumDays(weekDays.filter(day => getMonth(day.date) === month));
  if (getMonth(sunday) !== month) {
    return { monday, weekMin: null, contractMin: null, ...amounts };
  }

  const { contractsByMonday, fullTimeWeeklyMin } = getRules(sunday);
  const contractMin = contractsByMonday[monday][userId] ?? null;
  const weekMin = weekDays.reduce(
    (total, day) => total + day.amounts.workedMin + day.amounts.travelMin,
    0,
  );
  return {
    monday,
    weekMin,
    contractMin,
    ...amounts,
    ...splitWeekTime(weekMin, contractMin, fullTimeWeeklyMin),
  };
};

/**
 * One person's month, as `{ amounts, weeks, days }`. A week has the amounts of its
 * days in the month. If its Sunday is one of them, it also has `weekMin`, the time
 * of all seven days, and the extra time and overtime that follow from it.
 *
 * `work` is `{ userId, times, unworkedEntries }`, from `groupWorkByUser`. `context`
 * is `{ month, getRules, timeZone }`, where `getRules(date)` gives that date's rules.
 */
export const buildStatement = (work, context) => {
  const days = listDays(work, context);
  const weeks = listMondays(context.month).map(monday =>
    buildWeek(monday, days, work.userId, context),
  );
  return {
    amounts: sumAmounts(weeks),
    weeks,
    days: days.filter(({ date }) => getMonth(date) === context.month),
  };
};
