import { useMinute, useToday } from '../Context/Clock.js';
import { useUserSession } from '../Context/Engine.js';
import { useMe } from './useRecords.js';

/** What the rules in domain/ take besides `records`. It changes every minute. */
export const useRuleContext = () => ({
  actor: useMe(),
  now: useMinute(),
  today: useToday(),
  timeZone: useUserSession().account.timeZone,
});
