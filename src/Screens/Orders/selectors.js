import { repeatOf } from '@tidyround/domain/orders/lines';
import { orderAwaits } from '@tidyround/domain/orders/orders';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { createRecordSelector } from '../../Redux/createRecordSelector.js';
import { selectMe, selectRecords } from '../../Redux/selectors.js';

const countAwaitingOrders = createRecordSelector(
  (records, user) =>
    records.all('orders').filter(order => orderAwaits(records, user, order))
      .length,
);

/** How many orders this user has to decide or to deliver. */
export const selectOrderCount = state =>
  countAwaitingOrders(selectRecords(state), selectMe(state));

export const selectOrders = (records, siteId) =>
  newestFirst(
    siteId ? records.where('orders', { siteId }) : records.all('orders'),
  );

export const selectOwnOrders = (records, requesterId) =>
  newestFirst(records.where('orders', { requesterId }));

export const selectOrderNames = (records, { siteId, requesterId }) => ({
  site: records.get('sites', siteId)?.name,
  requester: records.get('users', requesterId)?.displayName,
});

export const selectOrderSearchTexts = (records, order) => [
  ...Object.values(selectOrderNames(records, order)),
  order.note,
  ...order.lines.map(({ name }) => name),
];

/** The site and lines of `order` that can still be ordered. */
export const selectRepeatedFields = (records, order) =>
  order && repeatOf(order, records);
