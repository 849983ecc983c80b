import { useMemo } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { useSearch } from '../../Hooks/useSearch.js';
import { selectOrderSearchTexts, selectOrders } from './selectors.js';

// By status, the field that holds the instant at which an order left it.
const EXIT_TIME_FIELDS = { pending: 'decidedAt', approved: 'deliveredAt' };

/**
 * The `orders` of one status, and `countOrders(status)` for any. An order that the user has
 * just advanced keeps its position, or a double tap would land on the next one's button.
 */
export const useOrderList = ({ status, siteId, query }) => {
  const myId = useMe().id;
  const { now } = useUserSession();
  const matchingOrders = useSearch(
    useRecordSelector(selectOrders, siteId),
    selectOrderSearchTexts,
    query,
  );

  const isListed = useMemo(() => {
    const openedAt = now();
    return order =>
      order.status === status ||
      (order.updatedBy === myId && order[EXIT_TIME_FIELDS[status]] > openedAt);
  }, [now, status, myId]);

  return {
    orders: useMemo(
      () => matchingOrders.filter(isListed),
      [matchingOrders, isListed],
    ),
    countOrders: countedStatus =>
      matchingOrders.filter(order => order.status === countedStatus).length,
  };
};
