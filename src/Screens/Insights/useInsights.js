import { addDays } from '@tidyround/domain/time/dates';
import { periodOr, weekOf } from '@tidyround/domain/time/period';
import { useCallback } from 'react';
import { z } from 'zod';
import { useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useRemoteQuery } from '../../Hooks/useRemoteQuery.js';

const insightsAnswer = z.looseObject({ days: z.array(z.any()) });
const recordsAnswer = z.looseObject({ items: z.array(z.any()) });
const historyAnswer = z.looseObject({ visits: z.array(z.any()) });

const WORK_ENTITIES = [
  'assignments',
  'interventions',
  'quality-checks',
  'requests',
];
const INSIGHTS_ENTITIES = [
  ...WORK_ENTITIES,
  'work-times',
  'orders',
  'users',
  'teams',
];
const HISTORY_ENTITIES = [...WORK_ENTITIES, 'reports'];

/** The period in a route's params, or else this week and the three before it. */
export const usePeriod = params => {
  const { from, to } = weekOf(useToday());
  return periodOr({ from: addDays(from, -21), to }, params);
};

export const useInsights = ({ from, to, teamId, siteId }) => {
  const { api } = useUserSession();
  const load = useCallback(
    () =>
      api({
        path: '/insights',
        params: { from, to, teamId, siteId },
        answer: insightsAnswer,
      }),
    [api, from, to, teamId, siteId],
  );
  return useRemoteQuery(load, INSIGHTS_ENTITIES);
};

export const useSiteHistory = (
  { from, to, siteId, teamId },
  isEnabled = true,
) => {
  const { api } = useUserSession();
  const load = useCallback(
    () =>
      api({
        path: `/sites/${siteId}/history`,
        params: { from, to, teamId },
        answer: historyAnswer,
      }),
    [api, from, to, siteId, teamId],
  );
  return useRemoteQuery(isEnabled && load, HISTORY_ENTITIES);
};

export const useFigureRecords = ({
  kind,
  from,
  to,
  teamId,
  siteId,
  userId,
  label,
}) => {
  const { api } = useUserSession();
  const load = useCallback(async () => {
    const { items, more } = await api({
      path: '/insights/records',
      params: { kind, from, to, teamId, siteId, userId, label },
      answer: recordsAnswer,
    });
    return { items: items.map(item => ({ ...item, kind })), more };
  }, [api, kind, from, to, teamId, siteId, userId, label]);
  return useRemoteQuery(load, INSIGHTS_ENTITIES);
};
