import { z } from 'zod';
import {
  buildRemovableTarget,
  findNotificationIds,
} from '../notifications/targets.js';
import {
  listActiveManagerIds,
  isMember,
  responsibleLeadIds,
} from '../people/roles.js';
import { optionalText, uuid, withDefaults } from '../records/fields.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { orderLines } from './lines.js';
import { ORDER_PERMISSIONS } from './permissions.js';

export const ORDER_STATUSES = ['pending', 'approved', 'delivered', 'rejected'];

export const NOTE_LENGTH = 500;

export const isOpenOrder = ({ status }) =>
  status === 'pending' || status === 'approved';

export const orders = {
  name: 'orders',
  audience: ({ requesterId }) => [requesterId],
  getRetentionDate: order =>
    isOpenOrder(order) ? null : order.updatedAt.slice(0, 10),
  datedBy: 'createdAt',
  filters: ['siteId'],
};

const buildOrderNotice = (name, { id, siteId }, actor) => ({
  code: `order.${name}`,
  params: { siteId, userId: actor.id },
  ...buildRemovableTarget('orders', id),
});

const requireStatus = (order, status) => {
  if (order.status !== status) {
    const reason = `order_${order.status}`;
    throw new Refusal('changed', { current: order, reason });
  }
};

const buildDeliveryNotice = (order, { records, actor }) => ({
  ...buildOrderNotice('toDeliver', order, actor),
  to: listActiveManagerIds(records).filter(id => id !== order.requesterId),
  bulk: true,
  summaryCode: 'order.severalToDeliver',
});

const saveTransition = (order, context) => ({
  save: { orders: [order] },
  notices: [
    {
      ...buildOrderNotice(order.status, order, context.actor),
      to: [order.requesterId],
      bulk: order.status === 'delivered',
    },
    ...(order.status === 'approved'
      ? [buildDeliveryNotice(order, context)]
      : []),
  ],
});

export const createOrder = {
  name: 'createOrder',
  method: 'POST',
  entity: 'orders',
  schema: withDefaults(
    {
      id: uuid,
      siteId: uuid,
      lines: orderLines,
      note: optionalText(NOTE_LENGTH),
    },
    { note: null },
  ),
  allows: isMember,
  apply: ({ records, actor, input }) => {
    const to = responsibleLeadIds(records, actor.id);
    const items = input.lines.map(({ itemId }) =>
      records.get('catalogue-items', itemId),
    );
    refuseFields({
      siteId: !records.get('sites', input.siteId) && 'unknown',
      lines: items.includes(undefined) && 'unknown',
    });

    const order = {
      ...input,
      lines: items.map(({ name, unit }, at) => ({
        ...input.lines[at],
        name,
        unit,
      })),
      requesterId: actor.id,
      status: 'pending',
      rejectReason: null,
      decidedBy: null,
      decidedAt: null,
      deliveredBy: null,
      deliveredAt: null,
    };
    return {
      save: { orders: [order] },
      notices: [{ ...buildOrderNotice('new', order, actor), to }],
    };
  },
};

export const decideOrder = {
  name: 'decideOrder',
  method: 'PATCH',
  entity: 'orders',
  schema: withDefaults(
    {
      status: z.enum(['approved', 'rejected']),
      rejectReason: optionalText(NOTE_LENGTH),
    },
    { rejectReason: null },
  ),
  skipsConflictCheck: true,
  allows: ORDER_PERMISSIONS.pending,
  apply: context => {
    const { record, actor, time } = context;
    const { status, rejectReason } = context.input;
    const isRejected = status === 'rejected';
    requireStatus(record, 'pending');
    refuseFields({ rejectReason: isRejected && !rejectReason && 'required' });
    const decision = {
      status,
      rejectReason: isRejected ? rejectReason : null,
      decidedBy: actor.id,
      decidedAt: time,
    };
    return saveTransition({ ...record, ...decision }, context);
  },
};

export const deliverOrder = {
  name: 'deliverOrder',
  method: 'PATCH',
  entity: 'orders',
  schema: z.object({ status: z.literal('delivered') }),
  skipsConflictCheck: true,
  allows: ORDER_PERMISSIONS.approved,
  apply: context => {
    const { record, input, actor, time } = context;
    refuseFields({ status: record.status === 'pending' && 'skipped_step' });
    requireStatus(record, 'approved');
    const delivery = { ...input, deliveredBy: actor.id, deliveredAt: time };
    return saveTransition({ ...record, ...delivery }, context);
  },
};

export const deleteOrder = {
  name: 'deleteOrder',
  method: 'DELETE',
  entity: 'orders',
  schema: z.object({}),
  skipsConflictCheck: true,
  allows: ({ actor, record }) => record.requesterId === actor.id,
  apply: ({ records, record }) => {
    const notifications = findNotificationIds(records, 'orders', record.id);
    requireStatus(record, 'pending');
    return { remove: { orders: [record.id], notifications } };
  },
};
