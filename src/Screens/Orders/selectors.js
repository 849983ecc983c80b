import { createSelector } from '@reduxjs/toolkit';
import { orderAwaits } from '@tidyround/domain/orders/orders';
import { selectMe, selectRecords } from '../../Redux/selectors.js';

/** How many orders this user has to decide or to deliver. */
export const selectOrderCount = createSelector(
  selectRecords,
  selectMe,
  (records, me) =>
    records.all('orders').filter(order => orderAwaits(records, me, order))
      .length,
);
