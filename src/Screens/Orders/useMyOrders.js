import { newestFirst } from '@tidyround/domain/text/sorting';
import { useMemo } from 'react';
import { useMe, useWhere } from '../../Hooks/useRecords.js';

/** The user's own orders, newest first. */
export const useMyOrders = () => {
  const orders = useWhere('orders', { requesterId: useMe().id });
  return useMemo(() => newestFirst(orders), [orders]);
};
