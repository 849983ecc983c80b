import { useMinute, useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useMe } from '../../Hooks/useRecords.js';

/** What planning rules take besides `records`. It changes every minute. */
export const usePlanContext = () => ({
  actor: useMe(),
  now: useMinute(),
  today: useToday(),
  timeZone: useUserSession().account.timeZone,
});
