/** The ids of the notifications that open a record, to be removed along with it. */
export const findNotificationIds = (records, targetType, targetId) =>
  records.where('notifications', { targetId, targetType }).map(({ id }) => id);
