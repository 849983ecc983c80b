import { Refusal } from '@tidyround/domain/records/refusal';
import { NetworkFault } from '../../API/client.js';
import { syncChanged } from '../../Redux/sync.js';
import { createWakeSignal } from './wakeSignal.js';
import { sendQueue } from './sendQueue.js';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

// The jitter keeps a company's phones from all coming back at the same instant.
const backOff = failures =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) *
  (0.5 + Math.random() / 2);

/** One request at a time: send the queue, pull, wait. It never gives up. */
export const createSyncLoop = (
  { services, signal, share },
  { api, outbox, puller },
) => {
  const wakeSignal = createWakeSignal(signal);
  let waitingForRound = [];

  const reportUnexpected = error => {
    const isExpected =
      error instanceof NetworkFault || error instanceof Refusal;
    if (!isExpected && !signal.aborted) services.reportError(error);
  };

  /** Returns false if the loop must back off before the next round. */
  const runRound = async waitUntil => {
    const hasSent = await sendQueue(api, outbox).then(
      () => true,
      reportUnexpected,
    );
    // Pulls go on while a write is stuck.
    const pull = await puller
      .pull(hasSent && waitUntil)
      .catch(reportUnexpected);
    if (hasSent && waitUntil?.aborted) return true;
    const isReachable = Boolean(pull);
    share(syncChanged({ isReachable, isStuck: isReachable && !hasSent }));
    return Boolean(hasSent && pull?.isStored);
  };

  return {
    /** Cuts the wait short, for a new write. */
    wake: wakeSignal.ring,

    /** Resolves once a whole round, begun after this call, has ended either way. */
    syncNow: () =>
      new Promise(resolve => {
        waitingForRound.push(resolve);
        wakeSignal.ring();
        if (signal.aborted) resolve();
      }),

    run: async () => {
      let failures = 0;
      let isCaughtUp = false;
      while (!signal.aborted) {
        const woken = wakeSignal.reset();
        const callers = waitingForRound;
        waitingForRound = [];

        isCaughtUp = await runRound(
          isCaughtUp && callers.length === 0 ? woken : undefined,
        );
        callers.forEach(resolve => resolve());
        failures = isCaughtUp ? 0 : failures + 1;
        if (failures > 0) await services.clock.sleep(backOff(failures), woken);
      }
      waitingForRound.forEach(resolve => resolve());
    },
  };
};
