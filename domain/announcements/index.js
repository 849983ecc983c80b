import {
  announcements,
  createAnnouncement,
  endAnnouncement,
} from './announcements.js';
import { acknowledgeAnnouncement, announcementReads } from './reads.js';

export const entities = [announcements, announcementReads];

export const commands = [
  createAnnouncement,
  endAnnouncement,
  acknowledgeAnnouncement,
];
