const getCategory = code => code.split('.')[0];

const isSubscribed = (records, userId, category) => {
  const user = records.get('users', userId);
  const switches = records.get('preferences', userId)?.notifyCategories;
  return user?.active && switches?.[category] !== false;
};

const getSummaryCode = ({ code, summaryCode }) =>
  summaryCode ?? `${getCategory(code)}.several`;

const buildSummary = group => ({
  ...group.at(-1),
  code: getSummaryCode(group[0]),
  params: { count: group.length },
});

/** A user's notices with the same key become one notification. */
const getGroupKey = (notice, index) => {
  if (notice.oncePerTarget) return notice.target.join();
  return notice.bulk ? getSummaryCode(notice) : index;
};

const hasNotification = (records, userId, [targetType, targetId]) =>
  records.where('notifications', { targetId, targetType, userId }).length > 0;

/**
 * Turns the notices of one request into notifications, still without ids.
 * A notice is `{ to, code, params, target: [entity, id], bulk? }`, and its code
 * starts with its category. A person's `bulk` notices of one category become one,
 * whose code is their `summaryCode`, or else `<category>.several`.
 * `findRecipientIds(records)` may replace `to`. It reads the records after the request's last write.
 * One with a `holds(records)` test is dropped when a later write made it untrue.
 * One with `oncePerTarget` skips those who already have a notification of its target.
 */
export const resolveNotices = (notices, { records, actor }) => {
  const groups = new Map();
  notices.forEach(({ to, findRecipientIds, holds, ...notice }, index) => {
    if (holds && !holds(records)) return;
    const category = getCategory(notice.code);
    for (const userId of new Set(findRecipientIds?.(records) ?? to)) {
      if (userId === actor.id || !isSubscribed(records, userId, category))
        continue;
      const key = `${userId} ${getGroupKey(notice, index)}`;
      const isRepeat =
        notice.oncePerTarget &&
        (hasNotification(records, userId, notice.target) || groups.has(key));
      if (isRepeat) continue;
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push({ ...notice, userId });
    }
  });

  return [...groups.values()]
    .map(group => (group.length > 1 ? buildSummary(group) : group[0]))
    .map(({ userId, code, params = {}, target: [targetType, targetId] }) => ({
      userId,
      category: getCategory(code),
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
