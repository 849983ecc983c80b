import { useMinute } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useMe } from '../../Hooks/useRecords.js';

/** The `{ actor, now, timeZone }` that the time-keeping rules take beside `records`. */
export const useWorkContext = () => ({
  actor: useMe(),
  now: useMinute(),
  timeZone: useUserSession().account.timeZone,
});
