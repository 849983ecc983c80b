import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

/**
 * Runs `load`, a memoised function that needs the server, and again when the
 * connection returns or fetched history is evicted. A falsy `load` is skipped.
 * Returns `{ data, error, isLoading, reload }`.
 */
export const useOnline = load => {
  const isOffline = useSelector(state => state.sync.isReachable === false);
  const evictionCount = useSelector(state => state.records.evictionCount);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!load) return undefined;
    let isCurrent = true;
    const storeOutcome = outcome =>
      isCurrent &&
      setResult(last => ({
        load,
        attempt,
        data: last.load === load ? last.data : undefined,
        ...outcome,
      }));
    load().then(
      data => storeOutcome({ data }),
      error => storeOutcome({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt, isOffline, evictionCount]);

  const { data, error } = result.load === load ? result : {};
  const isLoading =
    Boolean(load) && (result.load !== load || result.attempt !== attempt);
  return { data, error, isLoading, reload: () => setAttempt(attempt + 1) };
};
