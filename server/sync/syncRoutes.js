import { Semaphore } from 'async-mutex';
import { z } from 'zod';
import { authenticate } from '../auth/callers.js';
import { sendBytes } from '../http/sendBytes.js';
import { createRequestQuota } from '../limits/requestQuota.js';
import { cursorSchema, formatCursor, getStartingPoint } from './cursor.js';
import { stringifyPage } from './pageJson.js';
import { createPublicPageReader } from './publicPages.js';
import { createEmptyPage, pullPage } from './pull.js';
import { addReadAhead } from './readAhead.js';
import { createSyncQueries } from './syncQueries.js';

const MAX_WAIT_SECONDS = 25;
const MAX_LONG_POLLS_PER_USER = 50;

// One commit can wake every device. Other requests are served between these batches.
const WAKE_UP_BATCH_SIZE = 48;

const isEmpty = ({ changes, removed, more, reset }) =>
  !reset && !more && Object.keys({ ...changes, ...removed }).length === 0;

/** Returns a signal that aborts after `seconds`, or when the response closes. */
const createDeadline = (res, seconds) => {
  const controller = new AbortController();
  // Without a reason, `abort` builds an exception with a stack trace.
  const abort = () => controller.abort('deadline');
  const timer = setTimeout(abort, Math.min(seconds, MAX_WAIT_SECONDS) * 1000);
  res.once('close', () => {
    clearTimeout(timer);
    abort();
  });
  return controller.signal;
};

export const createSyncRoutes = context => {
  const { pool, store, clock, longPollRegistry } = context;
  const { findPublicEvents, waitForChanges } = longPollRegistry;
  const { buildInitialQuery, incrementalQuery, getIncrementalQueryForRole } =
    createSyncQueries(context);
  const readPublicPage = createPublicPageReader(store, incrementalQuery);
  const reserveLongPoll = createRequestQuota(MAX_LONG_POLLS_PER_USER);
  const wakeUpSemaphore = new Semaphore(WAKE_UP_BATCH_SIZE);
  // Half of the pool stays free for requests other than long polls.
  const connectionSemaphore = new Semaphore(Math.ceil(pool.options.max / 2));

  const readPage = (caller, cursor) =>
    pullPage(store, caller, cursor, ({ stamp, filledAt }) =>
      stamp < filledAt
        ? buildInitialQuery(caller)
        : getIncrementalQueryForRole(caller.actor.role),
    );
  const readPageWithReadAhead = addReadAhead(readPage);

  // Most long polls have missed nothing, or only what every other device also needs.
  const readLongPollPage = (caller, cursor) => {
    const { reset } = getStartingPoint(cursor, caller);
    const events = !reset && findPublicEvents(caller, cursor.stamp);
    if (!events) {
      return connectionSemaphore.runExclusive(() => readPage(caller, cursor));
    }
    return events.length === 0
      ? createEmptyPage(cursor)
      : readPublicPage(caller, cursor, events);
  };

  const waitForPage = async (req, cursor, deadline) => {
    let { caller } = req;
    let page = await readLongPollPage(caller, cursor);
    while (
      isEmpty(page) &&
      (await waitForChanges(caller, page.cursor.stamp, deadline))
    ) {
      await wakeUpSemaphore.runExclusive(async () => {
        // The change may have revoked this account's rights.
        caller = await authenticate(context, req);
        page = await readLongPollPage(caller, page.cursor);
      });
    }
    return page;
  };

  const sendPage = async ({ caller, query, req }, res) => {
    if (query.wait > 0) reserveLongPoll(res, caller.actor.id);
    const { changes, ...page } =
      query.wait > 0
        ? await waitForPage(req, query.cursor, createDeadline(res, query.wait))
        : await readPageWithReadAhead(caller, query.cursor);

    await sendBytes(
      res.type('json'),
      stringifyPage('changes', changes, {
        ...page,
        cursor: formatCursor(page.cursor),
        serverTime: clock.now(),
      }),
      { prefersSmallest: page.reset },
    );
  };

  return [
    {
      method: 'GET',
      path: '/sync',
      query: {
        cursor: cursorSchema.optional(),
        wait: z.coerce.number().min(0).default(0),
      },
      allowsEmpty: ['cursor'],
      handle: sendPage,
    },
  ];
};
