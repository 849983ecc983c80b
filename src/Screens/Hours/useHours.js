import { workTimes } from '@tidyround/domain/interventions/workTimes';
import { windowStart } from '@tidyround/domain/records/window';
import { z } from 'zod';
import { useMinute, useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useApiQuery } from '../../Hooks/useApiQuery.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import {
  selectEntries,
  selectHasFormerMembers,
  selectReviewEntries,
} from './selectors.js';

const hoursAnswer = z.looseObject({ items: z.array(z.any()) });

const HOURS_ENTITIES = [
  'work-times',
  'assignments',
  'requests',
  'users',
  'teams',
];

/** The first day for which this device holds all of its user's hours. */
export const useFirstDayHeld = () =>
  windowStart(workTimes, useMe().role, useToday());

const useServerHours = ({ from, to, userId, siteId, teamId }, isEnabled) =>
  useApiQuery({
    path: '/hours',
    params: { from, to, userId, siteId, teamId },
    answer: hoursAnswer,
    entities: HOURS_ENTITIES,
    isEnabled,
  });

/**
 * The `entries` of `query`, from the device where it holds them all and otherwise
 * from the server. If that fails, `gap` says what they lack: 'olderDays',
 * 'formerMembers' or 'latestChanges'.
 */
export const useHours = query => {
  const { timeZone } = useUserSession().account;
  const actor = useMe();
  const now = useMinute();
  const firstDay = useFirstDayHeld();
  const hasOlderDays = query.from < firstDay;
  const hasFormerMembers = useRecordSelector(
    selectHasFormerMembers,
    query,
    actor,
  );
  const needsServer = hasOlderDays || hasFormerMembers;
  const { data, error, reload } = useServerHours(query, needsServer);

  const usesDevice = !needsServer || (error && !data && query.to >= firstDay);
  const deviceEntries = useRecordSelector(
    selectEntries,
    usesDevice && { ...query, from: hasOlderDays ? firstDay : query.from },
    { actor, now, timeZone },
  );
  const deviceGap = hasOlderDays ? 'olderDays' : 'formerMembers';

  return {
    entries: deviceEntries ?? data?.items,
    gap: error && (usesDevice ? deviceGap : 'latestChanges'),
    error,
    reload,
  };
};

export const useReviewEntries = () =>
  useRecordSelector(selectReviewEntries, { actor: useMe(), now: useMinute() });
