import { z } from 'zod';
import {
  buildRemovableTarget,
  findNotificationIds,
} from '../notifications/targets.js';
import {
  listActiveManagerIds,
  isManager,
  managersOnly,
} from '../people/roles.js';
import { isLastManager } from '../people/users.js';
import { uuid } from '../records/fields.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { buildErasureEffects } from './erasure.js';

export const deletionRequests = {
  name: 'deletion-requests',
  readers: 'private',
  audience: ({ userId }) => [userId],
  filters: ['userId'],
};

export const pendingDeletionOf = (records, userId) =>
  records
    .where('deletion-requests', { userId })
    .find(({ status }) => status === 'pending');

/** Anyone asks for themselves; a manager may also name a leaver. */
export const requestDeletion = {
  name: 'requestDeletion',
  method: 'POST',
  entity: 'deletion-requests',
  schema: z.object({ id: uuid, userId: uuid.optional() }),
  allows: ({ actor, input: { userId = actor.id } }) =>
    userId === actor.id || isManager(actor),
  apply: ({ records, actor, input: { id, userId = actor.id } }) => {
    const user = records.get('users', userId);
    const pending = pendingDeletionOf(records, userId);
    const managerIds = listActiveManagerIds(records);
    refuseFields({ userId: user ? user.erasedAt && 'erased' : 'unknown' });
    if (pending) return { id: pending.id };

    const request = { id, userId, requestedBy: actor.id, status: 'pending' };
    return {
      save: { 'deletion-requests': [request] },
      notices: [
        {
          to: managerIds,
          code: 'request.deletionAsked',
          params: { userId },
          ...buildRemovableTarget('deletion-requests', id),
        },
      ],
    };
  },
};

export const withdrawDeletion = {
  name: 'withdrawDeletion',
  method: 'DELETE',
  entity: 'deletion-requests',
  schema: z.object({}),
  skipsConflictCheck: true,
  allows: ({ actor, record }) => record.requestedBy === actor.id,
  apply: ({ records, record }) => {
    const { id, userId, status } = record;
    if (status !== 'pending') {
      throw new Refusal('changed', { reason: 'erased', current: record });
    }
    return {
      remove: {
        'deletion-requests': [id],
        notifications: findNotificationIds(records, 'deletion-requests', id),
      },
      notices: [
        {
          to: listActiveManagerIds(records),
          code: 'request.deletionWithdrawn',
          params: { userId },
          target: ['users', userId],
        },
      ],
    };
  },
};

export const completeDeletion = {
  name: 'completeDeletion',
  method: 'PATCH',
  entity: 'deletion-requests',
  schema: z.object({ status: z.literal('done') }),
  skipsConflictCheck: true,
  allows: managersOnly,
  apply: context => {
    const { records, record, input } = context;
    if (record.status === 'done') return {};

    const user = records.get('users', record.userId);
    if (isLastManager(records, user)) {
      throw new Refusal('invalid', {
        reason: 'last_manager',
        fields: { status: 'last_manager' },
      });
    }
    const { save, ...effects } = buildErasureEffects(user, context);
    return {
      save: { ...save, 'deletion-requests': [{ ...record, ...input }] },
      ...effects,
    };
  },
};
