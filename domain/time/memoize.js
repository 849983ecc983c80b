const MAX_CACHE_SIZE = 20_000;

/**
 * Caches a pure function by its single primitive argument. Thousands of visits
 * share a few hundred dates, and parsing or formatting one is slow on Hermes.
 */
export const memoize = compute => {
  const cache = new Map();
  return argument => {
    if (!cache.has(argument)) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      cache.set(argument, compute(argument));
    }
    return cache.get(argument);
  };
};

/** Caches a pure function by the identity of its argument, such as a list from `records.all`. */
export const memoizeByIdentity = compute => {
  const cache = new WeakMap();
  return argument => {
    if (!cache.has(argument)) cache.set(argument, compute(argument));
    return cache.get(argument);
  };
};
