import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** iOS can drop a modal that is presented while another is being dismissed. */
export const DISMISS_DELAY_MS = Platform.OS === 'ios' ? 100 : 0;

let lastDismissalTime = 0;

/** Returns true once the sheet that this one replaces, if any, has been dismissed. */
export const useCanPresentModal = () => {
  const [canPresent, setCanPresent] = useState(DISMISS_DELAY_MS === 0);

  // React runs the cleanup of a replaced sheet before this effect.
  useEffect(() => {
    if (DISMISS_DELAY_MS === 0) return undefined;
    const isDismissing =
      Math.abs(Date.now() - lastDismissalTime) < DISMISS_DELAY_MS;
    const timer = setTimeout(
      () => setCanPresent(true),
      isDismissing ? DISMISS_DELAY_MS : 0,
    );
    return () => {
      clearTimeout(timer);
      lastDismissalTime = Date.now();
    };
  }, []);

  return canPresent;
};
