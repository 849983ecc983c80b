export default {
  notifications: {
    all: 'All',
    isUnread: 'Unread',
    markAllRead: 'Mark all read',
    markedRead: 'Marked as read',
    none: 'No notifications',
    noneHere: 'Nothing in this category',
    noneHint: 'News of your planning, orders and requests will show here.',
  },
};
