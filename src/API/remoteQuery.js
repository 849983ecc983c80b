const MIN_COOLDOWN_MS = 2000;
const MAX_COOLDOWN_MS = 30_000;

/**
 * Calls `load` now and after each invalidation, one call at a time, and passes
 * `{ data }` or `{ error }` to `onSettled`. Each call is followed by a cooldown,
 * which doubles for as long as invalidations keep arriving during it.
 */
export const startRemoteQuery = (load, onSettled) => {
  let status = 'idle';
  let isStale = false;
  let cooldownMs = MIN_COOLDOWN_MS;
  let timer;

  const endCooldown = () => {
    status = 'idle';
    cooldownMs = isStale
      ? Math.min(Math.max(cooldownMs * 2, MIN_COOLDOWN_MS), MAX_COOLDOWN_MS)
      : MIN_COOLDOWN_MS;
    if (isStale) fetchData();
  };

  const fetchData = async () => {
    status = 'loading';
    isStale = false;
    const outcome = await load().then(
      data => ({ data }),
      error => ({ error }),
    );
    if (status === 'stopped') return;
    status = 'cooldown';
    timer = setTimeout(endCooldown, cooldownMs);
    onSettled(outcome);
  };

  fetchData();
  return {
    /** Marks the data as stale. `isUrgent` skips the cooldown. */
    invalidate: ({ isUrgent = false } = {}) => {
      isStale = true;
      if (status === 'idle') {
        fetchData();
      } else if (isUrgent) {
        cooldownMs = 0;
        clearTimeout(timer);
        if (status === 'cooldown') endCooldown();
      }
    },

    stop: () => {
      status = 'stopped';
      clearTimeout(timer);
    },
  };
};
