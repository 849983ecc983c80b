import { useEffect, useRef } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useEngine } from '../../../Context/Engine.js';

const IDLE_TIMEOUT_MS = 5 * 60_000;
const CHECK_INTERVAL_MS = 1000;

/** Locks the device once `children` have had no input for IDLE_TIMEOUT_MS. */
export const IdleLock = ({ children }) => {
  const { lock, services } = useEngine();
  const { clock } = services;
  const lastInputMs = useRef(clock.now());

  useEffect(() => {
    // Compares clock readings, since timers stop while the app is in the background.
    const lockIfIdle = () => {
      if (Math.abs(clock.now() - lastInputMs.current) >= IDLE_TIMEOUT_MS)
        lock();
    };
    const timer = setInterval(lockIfIdle, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', lockIfIdle);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, lock]);

  const recordInput = () => {
    lastInputMs.current = clock.now();
  };

  return (
    <View
      onTouchStart={recordInput}
      // A phone's keyboard sends no touch, but a field's change event bubbles.
      onChange={recordInput}
      onPointerDown={recordInput}
      onKeyDownCapture={recordInput}
      onWheel={recordInput}
      style={styles.fill}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
