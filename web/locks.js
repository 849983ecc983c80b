/** Locks that hold across this origin's tabs. */
export const locks = {
  runExclusive: (name, operation) => navigator.locks.request(name, operation),

  /** Calls `operation(hasTakenOver)` once no other tab is running one under `name`. */
  runAsLeader: async (operation, signal, name) => {
    const hasRun = await navigator.locks.request(
      name,
      { ifAvailable: true },
      async lock => {
        if (lock) await operation(false);
        return Boolean(lock);
      },
    );
    if (hasRun) return;
    await navigator.locks.request(name, { signal }, () => operation(true));
  },
};
