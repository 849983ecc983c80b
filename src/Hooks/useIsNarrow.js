import { useContext } from 'react';
import { BreakpointsContext } from '../Context/Breakpoints.js';

/** True on a small phone, and on any phone with a large system font scale. */
export const useIsNarrow = () => useContext(BreakpointsContext).isNarrow;
