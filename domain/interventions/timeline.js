import { sortBy } from '../text/sorting.js';
import { minutesBetween } from '../time/dates.js';

const KINDS = { paused: 'pause', done: 'done', cancelled: 'cancelled' };

const fromHistory = ({ history, startedAt }) =>
  history.map(({ id, status, at, by }) => ({
    id,
    kind: KINDS[status] ?? (at === startedAt ? 'start' : 'resume'),
    at,
    userId: by,
  }));

const fromClock = ({ userId, events }) =>
  events.map(({ id, type, at }, index) => {
    const next = events[index + 1];
    const pausedMin = type === 'pause' && next && minutesBetween(at, next.at);
    return { id, kind: type, at, userId, pausedMin };
  });

/** Everyone's events and the status changes, as `{ kind, at, userId, pausedMin }`. */
export const timelineOf = (intervention, workTimes) => {
  const { adHoc, createdAt, createdBy } = intervention;
  const changes = fromHistory(intervention);
  // The tap that closed the work also stopped clocks, and is shown once.
  const events = workTimes
    .flatMap(fromClock)
    .filter(event => !changes.some(({ id }) => id === event.id));
  const created = { kind: 'created', at: createdAt, userId: createdBy };
  return sortBy(
    [...(adHoc ? [created] : []), ...events, ...changes],
    ({ at }) => at,
  );
};
