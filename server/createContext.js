import { createCallerLoader } from './auth/callerLoader.js';
import { createThrottle } from './auth/throttle.js';
import { describeTables } from './db/tables.js';
import { createLog } from './log.js';
import { sendPush } from './push/sendPush.js';
import { createStore } from './records/store.js';

const systemClock = { now: () => new Date().toISOString() };

/** What routes, jobs and operator commands work with. The database is migrated. */
export const createContext = async ({
  pool,
  photoStore,
  accountLog,
  clock = systemClock,
  log = createLog(),
  channels = {},
  trustProxy = false,
}) => {
  const tables = await describeTables(pool);
  // Not awaited, so that a slow or failing channel delays no write.
  const onNotified = notified => {
    sendPush({ pool, store, channels }, notified).catch(error =>
      log.error({ err: error }, 'push failed'),
    );
  };
  const store = createStore({ pool, tables, clock, log, onNotified });
  const callerLoader = createCallerLoader({ pool, tables, clock });
  const throttle = createThrottle(pool);
  return {
    pool,
    photoStore,
    accountLog,
    clock,
    log,
    channels,
    trustProxy,
    tables,
    store,
    onNotified,
    callerLoader,
    throttle,
  };
};
