import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsWide } from '../Hooks/useIsWide.js';
import { PHONE_ROOTS } from './menu.js';
import { ScreenLayout } from './ScreenLayout.js';

const PRELOAD_INTERVAL_MS = 100;

const PreloadedCountContext = createContext(0);

/**
 * Mounts the tabs that have not been opened yet, one at a time. Each mounts in
 * a transition, which React interrupts for a tap.
 */
export const TabPreloader = ({ children }) => {
  const [preloadedCount, setPreloadedCount] = useState(0);
  const isFilled = useSelector(state => state.records.isFilled);
  const isFocused = useIsFocused();
  // The sidebar of a wide window unmounts the tabs with each section it opens.
  const isWide = useIsWide();
  const canPreload = isFilled && isFocused && !isWide;

  useEffect(() => {
    if (!canPreload || preloadedCount === PHONE_ROOTS.length) return undefined;
    const timer = setTimeout(
      () => startTransition(() => setPreloadedCount(preloadedCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [canPreload, preloadedCount]);

  return (
    <PreloadedCountContext value={preloadedCount}>
      {children}
    </PreloadedCountContext>
  );
};

/** Renders the tab `name` once it has been focused or preloaded. */
export const TabLayout = ({ name, children }) => {
  const isPreloaded =
    PHONE_ROOTS.indexOf(name) < useContext(PreloadedCountContext);
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);

  if (!wasFocused && !isPreloaded) return null;
  return (
    <View style={[styles.tab, !isFocused && styles.unfocused]}>
      <ScreenLayout>{children}</ScreenLayout>
    </View>
  );
};

const styles = StyleSheet.create({
  tab: { flex: 1 },
  // Phones detach an unfocused tab. A browser would paint it and let the keyboard reach it.
  unfocused: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
