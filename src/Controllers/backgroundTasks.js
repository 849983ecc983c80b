import { announce } from './Notifier/announce.js';
import { remind } from './Notifier/remind.js';
import { listenForPush } from './push.js';

/**
 * Work that runs beside sync while a user is signed in, in one tab only. Each
 * takes the userSession, and stops when its `signal` aborts.
 */
export const BACKGROUND_TASKS = [announce, remind, listenForPush];
