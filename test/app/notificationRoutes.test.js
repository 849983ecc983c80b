import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { expect, test } from 'vitest';
import { getNotificationRoute } from '../../src/Screens/Notifications/getNotificationRoute.js';

const date = '2027-03-08';

const NEW_VISIT = {
  id: 'n1',
  category: 'assignment',
  code: 'assignment.new',
  params: { date },
  targetType: 'assignments',
  targetId: 'a1',
};

const buildContext = idsByEntity => ({
  user: { role: 'agent' },
  records: readSnapshot(
    Object.fromEntries(
      Object.entries(idsByEntity).map(([entity, id]) => [
        entity,
        new Map([[id, { id }]]),
      ]),
    ),
  ),
});

const SYNCED = buildContext({ notifications: 'n1', assignments: 'a1' });

test('a removal from a visit opens the planning of its day', () => {
  const notification = { ...NEW_VISIT, code: 'assignment.removed' };

  expect(getNotificationRoute(notification, SYNCED)).toEqual([
    'Planning',
    { date },
  ]);
});

test('a record that is no longer readable opens its list', () => {
  const context = buildContext({ notifications: 'n1' });

  expect(getNotificationRoute(NEW_VISIT, context)).toEqual([
    'Planning',
    { date },
  ]);
});

test('a push that arrives before the sync opens its record', () => {
  expect(getNotificationRoute(NEW_VISIT, buildContext({}))).toEqual([
    'Visit',
    { id: 'a1', date },
  ]);
});

test('several deliveries open the delivered orders', () => {
  const notification = { category: 'order', code: 'order.several' };

  expect(getNotificationRoute(notification, SYNCED)).toEqual([
    'Orders',
    { status: 'delivered' },
  ]);
});
