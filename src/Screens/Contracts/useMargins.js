import { useCallback } from 'react';
import { itemsAnswer } from '../../API/answers.js';
import { useUserSession } from '../../Context/Engine.js';
import { useRemoteQuery } from '../../Hooks/useRemoteQuery.js';

const MARGIN_ENTITIES = ['site-contracts', 'work-times'];

/** `GET /margins`, as `useRemoteQuery` returns it. */
export const useMargins = (month, siteId) => {
  const { api } = useUserSession();
  const load = useCallback(
    () =>
      api({ path: '/margins', params: { month, siteId }, answer: itemsAnswer }),
    [api, month, siteId],
  );
  return useRemoteQuery(load, MARGIN_ENTITIES);
};

/** Red for a loss, and amber for less than was sold. */
export const getMarginTone = ({ marginCents, soldMarginCents }) => {
  if (marginCents < 0) return 'bad';
  return marginCents < soldMarginCents ? 'warning' : 'good';
};

/** The margin as a whole percentage of the price, or null without a price. */
export const getMarginPercent = ({ marginCents, priceCents }) =>
  priceCents > 0 ? Math.round((100 * marginCents) / priceCents) : null;
