import { isLead } from '@tidyround/domain/people/roles';
import { AnnouncementFormScreen } from './AnnouncementFormScreen.js';
import { AnnouncementScreen } from './AnnouncementScreen.js';
import { AnnouncementsScreen } from './AnnouncementsScreen.js';

export const announcementRoutes = [
  {
    name: 'Announcements',
    path: 'announcements',
    getComponent: () => AnnouncementsScreen,
    isFor: isLead,
  },
  {
    name: 'AnnouncementForm',
    path: 'announcements/form',
    getComponent: () => AnnouncementFormScreen,
    isFor: isLead,
  },
  {
    name: 'Announcement',
    path: 'announcements/:id',
    getComponent: () => AnnouncementScreen,
  },
];
