import { markRead, notifications } from './notifications.js';

export const entities = [notifications];

export const commands = [markRead];
