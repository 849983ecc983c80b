import { formatCursor, getStartingPoint } from './cursor.js';

// Each holds about MAX_RESPONSE_BYTES in memory.
const MAX_PAGE_COUNT = 4;
const EXPIRY_MS = 30_000;

const getKey = ({ actor }, cursor) => `${actor.id} ${formatCursor(cursor)}`;

// Later pages bring what has changed since. A last page must itself hold every commit.
const isUsable = (page, { clock }) =>
  page && (page.more || page.cursor.stamp >= clock.stamp);

/**
 * Returns a version of `readPage(caller, cursor)` that starts to read a pull's
 * next page while the current one is compressed, sent and stored.
 */
export const addReadAhead = readPage => {
  const pagesByKey = new Map();

  const prefetchPage = (caller, cursor) => {
    if (pagesByKey.size >= MAX_PAGE_COUNT) return;
    const key = getKey(caller, cursor);
    // After a failure, the request reads the page itself and gets its own error.
    pagesByKey.set(
      key,
      readPage(caller, cursor).catch(() => undefined),
    );
    setTimeout(() => pagesByKey.delete(key), EXPIRY_MS).unref();
  };

  const takePage = (caller, cursor) => {
    // A change of rights gives another starting point, which has no page.
    const key = getKey(caller, getStartingPoint(cursor, caller).start);
    const page = pagesByKey.get(key);
    pagesByKey.delete(key);
    return page;
  };

  return async (caller, cursor) => {
    const prefetchedPage = await takePage(caller, cursor);
    const page = isUsable(prefetchedPage, caller)
      ? prefetchedPage
      : await readPage(caller, cursor);
    if (page.more) prefetchPage(caller, page.cursor);
    return page;
  };
};
