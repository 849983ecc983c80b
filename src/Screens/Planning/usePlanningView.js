import { filterVisits } from '@tidyround/domain/planning/board';
import { weekOf } from '@tidyround/domain/time/period';
import { useMemo } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useRecords } from '../../Hooks/useRecords.js';
import { dateParam } from './dateParam.js';
import { useVisits } from './useVisits.js';

/** The period and filters that the route and the search name, and their `visits`. */
export const usePlanningView = (route, query) => {
  const records = useRecords();
  const today = useToday();
  const { siteId, agentId, teamId, attention, ...params } = route.params ?? {};
  const date = dateParam(route) ?? today;
  const span = useIsWide() || params.span === 'week' ? 'week' : 'day';
  const by = params.by === 'site' ? 'site' : 'agent';
  const { from, to } =
    span === 'week' ? weekOf(date) : { from: date, to: date };

  const filters = useMemo(
    () => ({ siteId, agentId, teamId, attention: Boolean(attention), query }),
    [siteId, agentId, teamId, attention, query],
  );
  const { visits: all, history } = useVisits(from, to);
  const visits = useMemo(
    () => filterVisits(all, records, filters),
    [all, records, filters],
  );
  return { date, span, from, to, by, filters, visits, history };
};
