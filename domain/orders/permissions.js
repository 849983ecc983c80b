import { leads, managersOnly } from '../people/roles.js';

/** Who may move an order on from each open status. */
export const ORDER_PERMISSIONS = {
  pending: ({ records, actor, record }) =>
    leads(records, actor, record.requesterId),
  approved: managersOnly,
};

/** Whether the order's next step is this user's to take. */
export const orderAwaits = (records, actor, order) =>
  Boolean(ORDER_PERMISSIONS[order.status]?.({ records, actor, record: order }));
