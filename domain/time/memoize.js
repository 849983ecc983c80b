const MAX_CACHE_SIZE = 20_000;

const createCached = (cache, compute) => argument => {
  const cachedValue = cache.get(argument);
  if (cachedValue !== undefined || cache.has(argument)) return cachedValue;
  // A WeakMap has no size, and is emptied by the garbage collector.
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  const value = compute(argument);
  cache.set(argument, value);
  return value;
};

/**
 * Caches a pure function by its single primitive argument. Thousands of visits
 * share a few hundred dates, and parsing or formatting one is slow on Hermes.
 */
export const memoize = compute => createCached(new Map(), compute);

/** Caches a pure function by the identity of its argument, such as a list from `records.all`. */
export const memoizeByIdentity = compute =>
  createCached(new WeakMap(), compute);
