import { Refusal } from '@tidyround/domain/records/refusal';
import { healthAnswer } from '../../API/answers.js';
import { NetworkFault } from '../../API/client.js';
import { startListening } from '../../Redux/listeners.js';
import { outboxChanged } from '../../Redux/outbox.js';
import { selectOutbox } from '../../Redux/selectors.js';
import { syncRequested, syncRoundEnded } from '../../Redux/sync.js';
import { StorageError } from '../Storage/keyValueStorage.js';
import { createWakeSignal } from './wakeSignal.js';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

// Only the active user long-polls: Android runs five requests per host at a time.
const INACTIVE_POLL_INTERVAL_MS = 60_000;

// Above this many writes, serialising the queue costs more than a probe does.
const MAX_WRITES_WITHOUT_PROBE = 20;

// The jitter keeps a company's phones from all reconnecting at the same instant.
const getBackoffMs = failureCount =>
  Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS) *
  (0.5 + Math.random() / 2);

const isWriteQueued = action =>
  outboxChanged.match(action) &&
  action.payload.writes?.some(({ state }) => state === 'waiting');

const isRequestError = error =>
  error instanceof NetworkFault || error instanceof Refusal;

/** Returns a `reason`, which `sync.failures` translates, and any HTTP `status`. */
const describeFailure = error => {
  if (error instanceof StorageError) return { reason: 'storage' };
  if (!isRequestError(error)) return { reason: 'app_error' };
  const status = error.status ?? error.responseStatus;
  if (!status) return { reason: error.reason };
  if (status === 429) return { reason: 'busy', status };
  const isFromServer = error instanceof Refusal || status >= 500;
  return { reason: isFromServer ? 'server_error' : error.reason, status };
};

/** Repeats a round of send, pull and wait, one request at a time, until `signal` aborts. */
export const createSyncLoop = (context, { api, sender, pullChanges }) => {
  const { services, store, device, signal, reportError, isActive } = context;
  const wakeSignal = createWakeSignal(signal);
  let pendingResolvers = [];

  // Android keeps a background app running, where long polls would drain the battery.
  const canLongPoll = () => isActive() && !services.appState.isInBackground();

  /** Resolves with the error of `promise`, or with null. */
  const captureError = promise =>
    promise.then(
      () => null,
      error => {
        if (!isRequestError(error)) reportError(error);
        return error;
      },
    );

  const endRound = (sendError, pullError) => {
    const error = sendError ?? pullError;
    const isReachable = !isRequestError(pullError);
    store.dispatch(
      syncRoundEnded({
        isReachable,
        isStuck: isReachable && Boolean(sendError),
        lastFailure: error && { ...describeFailure(error), at: device.now() },
      }),
    );
    return !error;
  };

  /** Resolves with a NetworkFault if an offline device's backlog still cannot be sent. */
  const probeConnection = async () => {
    const state = store.getState();
    const hasBacklog =
      selectOutbox(state).waiting.length > MAX_WRITES_WITHOUT_PROBE;
    if (state.sync.isReachable || !hasBacklog) return null;
    const error = await captureError(
      api({ path: '/health', answer: healthAnswer }),
    );
    return error?.reason === 'no_connection' ? error : null;
  };

  /** Returns false if the loop must back off before the next round. */
  const runRound = async ({ isRequested, longPollSignal }) => {
    const probeError = isRequested ? null : await probeConnection();
    if (probeError) return endRound(probeError, probeError);

    const sendError = await captureError(sender.sendQueue());
    // Pulls continue while a write is stuck.
    const pullError = await captureError(
      pullChanges(sendError ? undefined : longPollSignal),
    );
    if (sendError && !pullError)
      await sender.countServerError(sendError).catch(reportError);
    const wasWoken = !sendError && longPollSignal?.aborted;
    return wasWoken || endRound(sendError, pullError);
  };

  /** Resolves once a round that began after this call has succeeded or failed. */
  const syncNow = () =>
    new Promise(resolve => {
      pendingResolvers.push(resolve);
      wakeSignal.wake();
      if (signal.aborted) resolve();
    });

  const run = async () => {
    startListening(store, {
      predicate: isWriteQueued,
      effect: wakeSignal.wake,
    });
    startListening(store, { actionCreator: syncRequested, effect: syncNow });

    let failureCount = 0;
    let isUpToDate = false;
    while (!signal.aborted) {
      const wakeUp = wakeSignal.reset();
      const resolvers = pendingResolvers;
      pendingResolvers = [];
      const isRequested = resolvers.length > 0;
      const isLongPoll = isUpToDate && !isRequested && canLongPoll();

      isUpToDate = await runRound({
        isRequested,
        longPollSignal: isLongPoll ? wakeUp : undefined,
      });
      resolvers.forEach(resolve => resolve());
      failureCount = isUpToDate ? 0 : failureCount + 1;
      if (!isUpToDate) {
        await services.clock.sleep(getBackoffMs(failureCount), wakeUp);
      } else if (!canLongPoll()) {
        await services.clock.sleep(INACTIVE_POLL_INTERVAL_MS, wakeUp);
      }
    }
  };

  signal.addEventListener('abort', () =>
    pendingResolvers.forEach(resolve => resolve()),
  );

  return { syncNow, run };
};
