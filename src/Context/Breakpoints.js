import { createContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { NARROW, WIDE } from '../Themes/metrics.js';

export const BreakpointsContext = createContext(null);

/** Subscribes to the window's size once, and re-renders consumers only across a breakpoint. */
export const Breakpoints = ({ children }) => {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE;
  const isNarrow = width / fontScale < NARROW;
  const breakpoints = useMemo(() => ({ isWide, isNarrow }), [isWide, isNarrow]);
  return (
    <BreakpointsContext value={breakpoints}>{children}</BreakpointsContext>
  );
};
