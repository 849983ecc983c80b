import { useDeferredValue } from 'react';

/** Mounts `children` just after its screen's first frame, in an interruptible render. */
export const Deferred = ({ children }) =>
  useDeferredValue(true, false) ? children : null;
