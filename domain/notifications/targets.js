/** A notice's `target`, with the test that drops it if the same batch removes that record. */
export const buildRemovableTarget = (entity, id) => ({
  target: [entity, id],
  holds: records => Boolean(records.get(entity, id)),
});

/** The ids of the notifications that open a record, to be removed along with it. */
export const findNotificationIds = (records, targetType, targetId) =>
  records.where('notifications', { targetId, targetType }).map(({ id }) => id);

/** Returns the unread notifications of `userId` about a record, marked as read. */
export const markTargetRead = (records, userId, [targetType, targetId]) =>
  records
    .where('notifications', { targetId, targetType, userId, read: false })
    .map(notification => ({ ...notification, read: true }));
