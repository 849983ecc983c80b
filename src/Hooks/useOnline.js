import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

/**
 * Runs `load`, a memoised function that needs the server, and again when the
 * connection returns. Gives `{ data, error, isLoading, reload }`. No `load`, no call.
 */
export const useOnline = load => {
  const isOffline = useSelector(state => state.sync.isReachable === false);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!load) return undefined;
    let isCurrent = true;
    const settle = outcome =>
      isCurrent &&
      setResult(last => ({
        load,
        attempt,
        data: last.load === load ? last.data : undefined,
        ...outcome,
      }));
    load().then(
      data => settle({ data }),
      error => settle({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt, isOffline]);

  const { data, error } = result.load === load ? result : {};
  const isLoading =
    Boolean(load) && (result.load !== load || result.attempt !== attempt);
  return { data, error, isLoading, reload: () => setAttempt(attempt + 1) };
};
