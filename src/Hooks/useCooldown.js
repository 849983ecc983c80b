import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * `isActive` for the duration of a double tap after `start()`. Use it to disable
 * a button that replaces another, which the second tap would otherwise press.
 */
export const useCooldown = ({ isInitiallyActive = false } = {}) => {
  const [isActive, setIsActive] = useState(isInitiallyActive);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isActive]);
  return { isActive, start: () => setIsActive(true) };
};
