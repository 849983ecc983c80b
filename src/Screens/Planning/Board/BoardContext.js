import { createContext } from 'react';

/**
 * What every row shares: `{ columns, isDense, canPlan, siteLooks, getUser, handlers }`.
 * A new value renders them all, so it holds nothing that a drop changes.
 */
export const BoardContext = createContext(null);
