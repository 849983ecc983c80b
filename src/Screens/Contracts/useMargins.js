import { useApiQuery } from '../../Hooks/useApiQuery.js';

const MARGIN_ENTITIES = ['site-contracts', 'work-times'];

/** `GET /margins`, as `useRemoteQuery` returns it. */
export const useMargins = (month, siteId) =>
  useApiQuery({
    path: '/margins',
    params: { month, siteId },
    entities: MARGIN_ENTITIES,
  });
