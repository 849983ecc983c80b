import DataLoader from 'dataloader';
import { presentChanges, withChangedRows } from './pull.js';

// Row-level security shows a caller with no id only the rows that everyone reads.
const buildAnonymousCaller = orgId => ({
  actor: { id: null, orgId, role: 'agent' },
  reach: [],
});

/**
 * An edit of a site or a person wakes every device. Returns a function that reads
 * the page of a caller who has missed only public `events`. Callers who ask in the
 * same turn of the event loop, from the same first event, share one transaction.
 */
export const createPublicPageReader = (store, query) => {
  const loadersByFirstEvent = new WeakMap();

  const readPages = requests => {
    const { orgId } = requests[0].caller.actor;
    // No public row lies between any of these cursors and the first event.
    const start = { stamp: requests[0].cursor.stamp, filledAt: 0 };

    const request = { caller: buildAnonymousCaller(orgId), start, query };
    return withChangedRows(store, request, async (reader, result) => {
      const { rowsByEntity, removed, stamp, more } = result;
      const pages = [];
      for (const { caller, cursor, events } of requests) {
        pages.push({
          changes: await presentChanges(reader, caller, rowsByEntity),
          removed,
          // A commit after `events` may have restricted rows for this caller.
          cursor: { ...cursor, stamp: Math.min(stamp, events.at(-1).stamp) },
          more,
          reset: false,
        });
      }
      return pages;
    });
  };

  return (caller, cursor, events) => {
    const [firstEvent] = events;
    if (!loadersByFirstEvent.has(firstEvent)) {
      const loader = new DataLoader(readPages, { cache: false });
      loadersByFirstEvent.set(firstEvent, loader);
    }
    return loadersByFirstEvent.get(firstEvent).load({ caller, cursor, events });
  };
};
