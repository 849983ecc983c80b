import { z } from 'zod';
import { formatNotification } from './wording.js';

export const notifications = {
  name: 'notifications',
  verbatimFields: ['category', 'code', 'targetType'],
  readers: 'owner',
  audience: ({ userId }) => [userId],
  getRetentionDate: ({ createdAt }) => createdAt.slice(0, 10),
  datedBy: 'createdAt',
  getPreloadIds: ({ params }) => ({
    sites: params.siteId,
    users: params.userId,
  }),
  present: (notification, { records, actor: { locale }, timeZone }) => ({
    ...notification,
    ...formatNotification(notification, { records, locale, timeZone }),
  }),
};

export const markRead = {
  name: 'markRead',
  method: 'PATCH',
  entity: 'notifications',
  schema: z.object({ read: z.boolean() }),
  skipsConflictCheck: true,
  allows: ({ actor, record }) => record.userId === actor.id,
  apply: ({ record, input }) => ({
    save: { notifications: [{ ...record, ...input }] },
  }),
};
