import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';
import { PausableClock } from '../Context/Clock.js';
import { ScreenErrorBoundary } from '../Controls/Screen/ErrorFallback.js';
import { createPausableStore } from '../Redux/pausableStore.js';

/**
 * Wraps every screen. An unfocused screen stays mounted but receives no store or
 * clock updates, and catches up before the first frame in which it is focused again.
 */
export const ScreenLayout = ({ children }) => {
  const appStore = useStore();
  const isFocused = useIsFocused();
  const [screenStore] = useState(() => createPausableStore(appStore));

  useLayoutEffect(
    () => (isFocused ? screenStore.resume() : undefined),
    [isFocused, screenStore],
  );

  return (
    <Provider store={screenStore}>
      <PausableClock isPaused={!isFocused}>
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      </PausableClock>
    </Provider>
  );
};
