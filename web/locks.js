const LEADER_LOCK = 'lead';

/** Locks that hold across this origin's tabs. */
export const locks = {
  runExclusive: (name, operation) => navigator.locks.request(name, operation),

  /** Calls `operation(hasTakenOver)` once no other tab is running its own. */
  runAsLeader: async (operation, signal) => {
    const hasRun = await navigator.locks.request(
      LEADER_LOCK,
      { ifAvailable: true },
      async lock => {
        if (lock) await operation(false);
        return Boolean(lock);
      },
    );
    if (hasRun) return;
    await navigator.locks.request(LEADER_LOCK, { signal }, () =>
      operation(true),
    );
  },
};
