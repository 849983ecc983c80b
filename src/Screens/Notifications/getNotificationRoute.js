import { isManager } from '@tidyround/domain/people/roles';
import { RECORD_SCREENS } from '../../Navigation/recordScreens.js';

/** The menu item that lists each category's records, and lends it its name and icon. */
export const CATEGORY_LISTS = {
  assignment: 'Planning',
  intervention: 'Interventions',
  quality: 'Quality',
  order: 'Orders',
  request: 'Requests',
  appointment: 'Appointments',
};

const ROUTES_BY_CODE = {
  'assignment.severalInstructions': ['Home'],
  'order.several': ['Orders', { status: 'delivered' }],
  'order.severalToDeliver': ['Orders', { status: 'approved' }],
  'request.withdrawn': ['Requests'],
  'request.deletionWithdrawn': ['DeletionRequests'],
};

// The series may still be readable, but it no longer has a visit of the user's on that day.
const REMOVAL_CODES = ['assignment.removed', 'assignment.removedFrom'];

/**
 * A synced notification follows its record, so a missing record is no longer the user's.
 * A manager reads every record, and their device may only have dropped an old one.
 */
const isTargetUnreadable = ({ id, targetType, targetId }, { records, user }) =>
  !isManager(user) &&
  Boolean(records.get('notifications', id)) &&
  !records.get(targetType, targetId);

const getListRoute = ({ category, params }) =>
  category === 'assignment' && params.date
    ? ['Planning', { date: params.date }]
    : [CATEGORY_LISTS[category]];

/** Returns `[screen, params]`: the notification's record, or else the list that explains it. */
export const getNotificationRoute = (notification, context) => {
  const { category, code, params, targetType, targetId } = notification;
  if (ROUTES_BY_CODE[code]) return ROUTES_BY_CODE[code];
  if (targetType === 'hours') return ['HoursReview'];

  const detail = RECORD_SCREENS[targetType]?.detail;
  const opensList =
    !detail ||
    code === `${category}.several` ||
    REMOVAL_CODES.includes(code) ||
    isTargetUnreadable(notification, context);
  if (opensList) return getListRoute(notification);

  const day = targetType === 'assignments' && params.date;
  return [detail, { id: targetId, ...(day && { date: day }) }];
};
