import { useMemo, useState } from 'react';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { useSearch } from '../../Hooks/useSearch.js';
import {
  addArrivals,
  selectOrderSearchTexts,
  selectOrders,
} from './selectors.js';

/** The ids that the list of `status` has shown since it was opened, in display order. */
const useListedIds = (orders, status, siteId) => {
  const userId = useMe().id;
  const [listed, setListed] = useState({ ids: [] });
  const isSameList = listed.status === status && listed.siteId === siteId;
  const ids = addArrivals(isSameList ? listed.ids : [], orders, {
    status,
    userId,
  });
  if (ids !== listed.ids) setListed({ status, siteId, ids });
  return ids;
};

/**
 * The `orders` of one status, and `countOrders(status)` for any. A row keeps its
 * position when an order arrives or changes status, so no button moves under the finger.
 */
export const useOrderList = ({ status, siteId, query }) => {
  const siteOrders = useRecordSelector(selectOrders, siteId);
  const listedIds = useListedIds(siteOrders, status, siteId);
  const matchingOrders = useSearch(siteOrders, selectOrderSearchTexts, query);

  return {
    orders: useMemo(() => {
      const ordersById = new Map(
        matchingOrders.map(order => [order.id, order]),
      );
      return listedIds.flatMap(id => ordersById.get(id) ?? []);
    }, [matchingOrders, listedIds]),
    countOrders: countedStatus =>
      matchingOrders.filter(order => order.status === countedStatus).length,
  };
};
