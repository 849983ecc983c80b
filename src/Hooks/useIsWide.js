import { useContext } from 'react';
import { BreakpointsContext } from '../Context/Breakpoints.js';

export const useIsWide = () => useContext(BreakpointsContext).isWide;
