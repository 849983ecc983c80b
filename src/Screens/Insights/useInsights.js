import { addDays } from '@tidyround/domain/time/dates';
import { periodOr, weekOf } from '@tidyround/domain/time/period';
import { z } from 'zod';
import { useToday } from '../../Context/Clock.js';
import { useApiQuery } from '../../Hooks/useApiQuery.js';

const insightsAnswer = z.looseObject({ days: z.array(z.any()) });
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

export const useInsights = ({ from, to, teamId, siteId }) =>
  useApiQuery({
    path: '/insights',
    params: { from, to, teamId, siteId },
    answer: insightsAnswer,
    entities: INSIGHTS_ENTITIES,
  });

export const useSiteHistory = (
  { from, to, siteId, teamId },
  isEnabled = true,
) =>
  useApiQuery({
    path: `/sites/${siteId}/history`,
    params: { from, to, teamId },
    answer: historyAnswer,
    entities: HISTORY_ENTITIES,
    isEnabled,
  });

export const useFigureRecords = ({
  kind,
  from,
  to,
  teamId,
  siteId,
  userId,
  label,
}) =>
  useApiQuery({
    path: '/insights/records',
    params: { kind, from, to, teamId, siteId, userId, label },
    entities: INSIGHTS_ENTITIES,
  });
