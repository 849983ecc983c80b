import isEqual from 'fast-deep-equal';
import { responsibleLeadIds } from '../people/roles.js';
import { applyScanFlag } from '../presence/presence.js';
import { createOverlay } from '../records/overlay.js';
import { isAbsent } from '../requests/absences.js';
import { addDays, datesBetween } from '../time/dates.js';
import { hasWorked } from './clock.js';
import { getCurrentFlags } from './countedTime.js';
import { deriveWork } from './derive.js';
import { hasOpenFlags, setFlags } from './flags.js';
import { workTimesOf } from './interventions.js';
import { recountWorkTime } from './recount.js';

const applyAbsence = (workTime, records) =>
  setFlags(workTime, {
    during_absence:
      hasWorked(workTime) && isAbsent(records, workTime.userId, workTime.date),
  });

/**
 * Returns the `save` of a command that added a fact to `intervention`, to
 * `workTime`, or to both: every record whose derived fields change with it.
 */
export const reconcileWork = ({ intervention, workTime }, context) => {
  const { records, timeZone } = context;
  const storedTimes = workTimesOf(records, intervention);
  const crewTimes = storedTimes
    .filter(({ id }) => id !== workTime?.id)
    .concat(workTime ?? []);
  const derived = deriveWork(intervention, crewTimes, timeZone);

  const stored = records.get('interventions', intervention.id);
  return {
    interventions: isEqual(stored, derived.intervention)
      ? []
      : [derived.intervention],
    'work-times': derived.workTimes
      .filter(next => !storedTimes.some(previous => isEqual(previous, next)))
      .flatMap(next =>
        recountWorkTime(
          applyScanFlag(applyAbsence(next, records), records),
          records,
        ),
      ),
  };
};

const listAbsentDates = (request, lastDate) => {
  if (request?.outcome !== 'accepted' || request.firstDay > lastDate) return [];
  const { firstDay, lastDay } = request;
  return datesBetween(firstDay, lastDay < lastDate ? lastDay : lastDate);
};

/** Returns the work times whose `during_absence` changes when `request` is saved. */
export const refreshAbsenceFlags = (request, { records, today }) => {
  // A visit can be started on the day before its date, and no earlier.
  const lastDate = addDays(today, 1);
  const dates = new Set([
    ...listAbsentDates(records.get('requests', request.id), lastDate),
    ...listAbsentDates(request, lastDate),
  ]);
  const overlay = createOverlay(records);
  overlay.stage({ save: { requests: [request] } });

  const userId = request.authorId;
  return [...dates]
    .flatMap(date => records.where('work-times', { userId, date }))
    .flatMap(workTime => {
      const refreshed = applyAbsence(workTime, overlay.records);
      return isEqual(refreshed, workTime) ? [] : [refreshed];
    });
};

const hasNewOpenFlag = (workTime, records) => {
  if (!hasOpenFlags(workTime)) return false;
  const previousFlags = records.get('work-times', workTime.id)?.flags ?? [];
  return workTime.flags.some(flag => !previousFlags.includes(flag));
};

// The target is the day, so a lead gets one of these a day.
const buildFlagNotice = ({ userId, siteId, date }, { records, today }) => ({
  to: responsibleLeadIds(records, userId),
  code: 'intervention.flagged',
  params: { siteId, date, userId },
  target: ['hours', today],
  oncePerTarget: true,
});

/** Returns the notices for the flags that saving `workTimes` raises. */
export const buildFlagNotices = (workTimes, context) =>
  workTimes
    .filter(workTime => hasNewOpenFlag(workTime, context.records))
    .map(workTime => buildFlagNotice(workTime, context));

/** Returns the notices for the flags that time alone raised between `since` and `context.now`. */
export const buildOpenClockNotices = (workTimes, since, context) =>
  workTimes
    .filter(
      workTime =>
        getCurrentFlags(workTime, context.now).length >
        getCurrentFlags(workTime, since).length,
    )
    .map(workTime => buildFlagNotice(workTime, context));
