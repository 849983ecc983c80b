import { sortBy } from '../text/sorting.js';
import { dateAt } from '../time/zone.js';
import {
  getClockState,
  getCorrection,
  getRecordedStart,
  getStartTime,
  hasWorked,
  isClockOpen,
} from './clock.js';
import { getOwnEvents, mergeEvents } from './events.js';
import { getEventFlags, setFlags } from './flags.js';
import { isClosed } from './interventions.js';

/** The event that a tap for each status adds to a clock. */
export const EVENT_TYPES = {
  in_progress: 'start',
  paused: 'pause',
  done: 'stop',
  cancelled: 'stop',
};

const getEarliest = instants => instants.filter(Boolean).sort()[0] ?? null;

const getLatest = instants => instants.filter(Boolean).sort().at(-1) ?? null;

const getLeadTaps = history =>
  history
    .filter(({ movesClocks }) => movesClocks)
    .map(({ id, status, at, receivedAt, by }) => ({
      id,
      type: EVENT_TYPES[status],
      at,
      by,
      ...(receivedAt && { receivedAt }),
    }));

const deriveEvents = (workTime, leadTaps) => {
  // A correction has stopped the clock, so further taps of leads do not reach it.
  const applicableTaps = getCorrection(workTime)
    ? workTime.events.filter(({ by }) => by)
    : leadTaps;
  const events = mergeEvents(getOwnEvents(workTime.events), applicableTaps);
  return { ...workTime, events };
};

/**
 * Returns the `{ status, at }` that decides how the work ended, if it has: the
 * crew's last completion, or else the first other closing, or else entered hours.
 */
const findClosing = (closings, workTimes) => {
  const completion = closings.findLast(
    ({ status, movesClocks }) => status === 'done' && !movesClocks,
  );
  const closing =
    completion ?? closings.find(({ inPlan }) => inPlan) ?? closings[0];
  if (closing) return closing;

  const corrections = workTimes
    .filter(hasWorked)
    .map(getCorrection)
    .filter(Boolean);
  if (corrections.length === 0) return undefined;
  const at = getLatest(corrections.map(each => each.endedAt ?? each.at));
  return { status: 'done', at, isEntered: true };
};

const deriveStatus = (intervention, workTimes, closing) => {
  if (closing && isClosed(intervention)) return intervention.status;
  // Entering one person's hours does not close the work for a colleague.
  const staysOpen = closing?.isEntered && workTimes.some(isClockOpen);
  if (closing && !staysOpen) return closing.status;

  if (workTimes.some(workTime => getClockState(workTime) === 'running')) {
    return 'in_progress';
  }
  if (workTimes.some(hasWorked)) return 'paused';
  return intervention.history.at(-1)?.status ?? 'planned';
};

const deriveIntervention = (intervention, workTimes, timeZone) => {
  const { adHoc, date, history } = intervention;
  const closings = sortBy(history.filter(isClosed), ({ at, id }) => at + id);
  const closing = findClosing(closings, workTimes);
  const status = deriveStatus(intervention, workTimes, closing);
  const outcome = closing?.status ?? null;

  const leadStarts = history.filter(entry => entry.status === 'in_progress');
  const startedAt =
    getEarliest(workTimes.map(getStartTime)) ??
    getEarliest(leadStarts.map(({ at }) => at));
  const cancelReason =
    closings.find(entry => entry.status === 'cancelled')?.cancelReason ??
    intervention.cancelReason;
  return {
    ...intervention,
    status,
    outcome,
    startedAt,
    arrivedAt: getEarliest(workTimes.filter(hasWorked).map(getRecordedStart)),
    endedAt: closing ? getLatest([closing.at, startedAt]) : null,
    cancelReason: [status, outcome].includes('cancelled') ? cancelReason : null,
    date: adHoc && startedAt ? dateAt(startedAt, timeZone) : date,
  };
};

const deriveWorkTime = (workTime, intervention, timeZone) => {
  const { adHoc, siteId, date } = intervention;
  // On a visit, each person keeps the site and slot that their device showed.
  const hasMoved = workTime.siteId !== siteId || workTime.date !== date;
  const located = adHoc && hasMoved ? { ...workTime, siteId, date } : workTime;
  const flags = getRecordedStart(located)
    ? getEventFlags(located, intervention, timeZone)
    : {};
  return setFlags(located, flags);
};

/**
 * Derives an intervention and its crew's work times from their facts: each
 * person's own taps and corrections, and the `history` of closings and leads'
 * taps. Only `status` depends on the order in which those facts arrived.
 */
export const deriveWork = (intervention, workTimes, timeZone) => {
  const leadTaps = getLeadTaps(intervention.history);
  const merged = workTimes.map(workTime => deriveEvents(workTime, leadTaps));
  const derived = deriveIntervention(intervention, merged, timeZone);
  return {
    intervention: derived,
    workTimes: merged.map(each => deriveWorkTime(each, derived, timeZone)),
  };
};
