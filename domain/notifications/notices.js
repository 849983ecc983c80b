const categoryOf = code => code.split('.')[0];

const wants = (records, userId, category) => {
  const user = records.get('users', userId);
  const switches = records.get('preferences', userId)?.notifyCategories;
  return user?.active && switches?.[category] !== false;
};

const getSummaryCode = ({ code, summaryCode }) =>
  summaryCode ?? `${categoryOf(code)}.several`;

const summaryOf = group => ({
  ...group.at(-1),
  code: getSummaryCode(group[0]),
  params: { count: group.length },
});

/**
 * Turns the notices of one request into notifications, still without ids.
 * A notice is `{ to, code, params, target: [entity, id], bulk? }`, and its code
 * starts with its category. A person's `bulk` notices of one category become one,
 * whose code is their `summaryCode`, or else `<category>.several`.
 * `findRecipientIds(records)` may replace `to`. It reads the records after the request's last write.
 * One with a `holds(records)` test is dropped when a later write made it untrue.
 * One with `oncePerTarget` skips those who already have a notification of its target.
 */
export const notificationsFor = (notices, { records, actor }) => {
  const groups = new Map();
  notices.forEach(({ to, findRecipientIds, holds, ...notice }, index) => {
    if (holds && !holds(records)) return;
    const category = categoryOf(notice.code);
    for (const userId of new Set(findRecipientIds?.(records) ?? to)) {
      if (userId === actor.id || !wants(records, userId, category)) continue;
      if (notice.oncePerTarget) {
        const [targetType, targetId] = notice.target;
        const name = `${userId} ${notice.target}`;
        const earlier = records.where('notifications', {
          targetId,
          targetType,
          userId,
        });
        if (earlier.length === 0 && !groups.has(name)) {
          groups.set(name, [{ ...notice, userId }]);
        }
        continue;
      }
      const name = `${userId} ${notice.bulk ? getSummaryCode(notice) : index}`;
      if (!groups.has(name)) groups.set(name, []);
      groups.get(name).push({ ...notice, userId });
    }
  });

  return [...groups.values()]
    .map(group => (group.length > 1 ? summaryOf(group) : group[0]))
    .map(({ userId, code, params = {}, target: [targetType, targetId] }) => ({
      userId,
      category: categoryOf(code),
      code,
      params,
      targetType,
      targetId,
      read: false,
    }));
};

/**
 * Returns a function that sets a notification's `createdAt`. A user's notifications
 * are 1 ms apart from `time` on, so that every device lists them in write order.
 */
export const createNotificationSequencer = time => {
  const countsByUserId = new Map();
  return notification => {
    const count = countsByUserId.get(notification.userId) ?? 0;
    countsByUserId.set(notification.userId, count + 1);
    const createdAt = new Date(Date.parse(time) + count).toISOString();
    return { ...notification, createdAt, updatedAt: createdAt };
  };
};
