import { repeatOf } from '@tidyround/domain/orders/lines';
import { orderAwaits } from '@tidyround/domain/orders/permissions';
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

/**
 * Adds to `listedIds` the other `orders` that have `status`: at the end, but for the
 * pending ones of `userId`, which go first. Returns `listedIds` itself if there is none.
 */
export const addArrivals = (listedIds, orders, { status, userId }) => {
  const knownIds = new Set(listedIds);
  const arrivals = orders.filter(
    order => order.status === status && !knownIds.has(order.id),
  );
  if (arrivals.length === 0) return listedIds;

  const goesFirst = ({ requesterId }) =>
    listedIds.length > 0 && status === 'pending' && requesterId === userId;
  const getIds = predicate => arrivals.filter(predicate).map(({ id }) => id);
  return [
    ...getIds(goesFirst),
    ...listedIds,
    ...getIds(order => !goesFirst(order)),
  ];
};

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
