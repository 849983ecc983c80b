import { useInsertionEffect, useRef, useState } from 'react';

/** Returns an object of functions that never change, each of which calls its latest namesake in `callbacks`. */
export const useStableCallbacks = callbacks => {
  const latestCallbacks = useRef(callbacks);
  useInsertionEffect(() => {
    latestCallbacks.current = callbacks;
  });
  const [stableCallbacks] = useState(() =>
    Object.fromEntries(
      Object.keys(callbacks).map(name => [
        name,
        (...args) => latestCallbacks.current[name](...args),
      ]),
    ),
  );
  return stableCallbacks;
};
