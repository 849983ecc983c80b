import { NotificationsScreen } from './NotificationsScreen.js';

export const notificationRoutes = [
  {
    name: 'Notifications',
    path: 'notifications',
    getComponent: () => NotificationsScreen,
  },
];
