import { DemoLogins } from './DemoLogins.js';
import { createPollingPush } from './pollingPush.js';

/** What the dev entries of the browser and the phone add to their services. */
export const standIns = {
  SignInExtras: DemoLogins,
  pushChannel: createPollingPush(),
};
