import { hasRestrictedChanges, isRelevant } from './changeEvents.js';

// Stamps follow the time in milliseconds.
const RETENTION_MS = 3 * 60_000;

/** One organisation's recent change events: all of those after `initialStamp`, in commit order. */
export const createChangeLog = initialStamp => {
  const events = [];
  let completeAfter = initialStamp;

  const listRelevantEvents = (caller, stamp) =>
    events
      .slice(events.findLastIndex(event => event.stamp <= stamp) + 1)
      .filter(event => isRelevant(event, caller));

  return {
    addEvent: event => {
      events.push(event);
      while (events[0].stamp < event.stamp - RETENTION_MS) {
        completeAfter = events.shift().stamp;
      }
    },

    /** Whether a logged commit after `stamp` concerns `caller`. */
    hasChanges: (caller, stamp) => listRelevantEvents(caller, stamp).length > 0,

    /**
     * The events that `caller` has missed since `stamp`, if they changed nothing for
     * them but records that everyone reads. Undefined if they did, or if the log
     * does not have every commit up to the caller's clock.
     */
    findPublicEvents: (caller, stamp) => {
      const latestStamp = events.at(-1)?.stamp ?? completeAfter;
      if (stamp < completeAfter || latestStamp < caller.clock.stamp) {
        return undefined;
      }
      const missedEvents = listRelevantEvents(caller, stamp);
      return missedEvents.some(event => hasRestrictedChanges(event, caller))
        ? undefined
        : missedEvents;
    },
  };
};
