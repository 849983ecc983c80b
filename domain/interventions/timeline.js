import { sortBy } from '../text/sorting.js';
import { minutesBetween } from '../time/dates.js';
import { isClosed } from './interventions.js';

const KINDS = { paused: 'pause', done: 'done', cancelled: 'cancelled' };

const listStatusChanges = ({ history }) => {
  // A closing that repeats an earlier one only finishes someone's time.
  const isRepeatedClosing = entry =>
    isClosed(entry) &&
    history.some(({ status, at }) => status === entry.status && at < entry.at);
  return history.map((entry, index) => {
    const { id, status, at, by } = entry;
    const startKind =
      history[index - 1]?.status === 'paused' ? 'resume' : 'start';
    const kind = isRepeatedClosing(entry) ? 'stop' : KINDS[status];
    return { id, kind: kind ?? startKind, at, userId: by };
  });
};

const listClockEvents = ({ userId, events }) =>
  events.map(({ id, type, at }, index) => {
    const nextAt = events[index + 1]?.at;
    const pausedMin =
      type === 'pause' && nextAt >= at && minutesBetween(at, nextAt);
    return { id, kind: type, at, userId, pausedMin };
  });

/** Returns everyone's events and the status changes, as `{ kind, at, userId, pausedMin }`. */
export const buildTimeline = (intervention, workTimes) => {
  const { adHoc, createdAt, createdBy } = intervention;
  const changes = listStatusChanges(intervention);
  // A tap that changed the status also moved clocks, and is shown once.
  const events = workTimes
    .flatMap(listClockEvents)
    .filter(event => !changes.some(({ id }) => id === event.id));
  const created = { kind: 'created', at: createdAt, userId: createdBy };
  return sortBy(
    [...(adHoc ? [created] : []), ...events, ...changes],
    ({ at }) => at,
  );
};
