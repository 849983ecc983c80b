import { useNavigation } from '@react-navigation/native';
import { filterVisits } from '@tidyround/domain/planning/board';
import { isCarriedOver } from '@tidyround/domain/planning/today';
import { addDays } from '@tidyround/domain/time/dates';
import { weekOf } from '@tidyround/domain/time/period';
import { useMemo } from 'react';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useRuleContext } from '../../Hooks/useRuleContext.js';
import { dateParam } from './dateParam.js';
import { useVisits } from './useVisits.js';

const selectListedVisits = (records, visits, { from, filters }, context) => {
  const periodVisits = visits.filter(
    visit => visit.date >= from || isCarriedOver(visit, context),
  );
  return filterVisits(records, periodVisits, filters);
};

/**
 * The period and filters that the route and the search name, and their `visits`.
 * `allVisits` are not filtered. A period that starts today also lists last night's shifts.
 */
export const usePlanningView = (route, query) => {
  const context = useRuleContext();
  const navigation = useNavigation();
  const { siteId, agentId, teamId, attention, ...params } = route.params ?? {};
  const date = dateParam(route) ?? context.today;
  const span = useIsWide() || params.span === 'week' ? 'week' : 'day';
  const by = params.by === 'site' ? 'site' : 'agent';
  const { from, to } =
    span === 'week' ? weekOf(date) : { from: date, to: date };

  const filters = useMemo(
    () => ({ siteId, agentId, teamId, attention: Boolean(attention), query }),
    [siteId, agentId, teamId, attention, query],
  );
  const firstDate = from === context.today ? addDays(from, -1) : from;
  const { visits: allVisits, history } = useVisits(firstDate, to);
  const visits = useRecordSelector(
    selectListedVisits,
    allVisits,
    { from, filters },
    context,
  );

  // Today is left out of the address, so that the screen rolls over at midnight.
  const selectDate = (day, otherParams) =>
    navigation.setParams({
      date: day === context.today ? undefined : day,
      ...otherParams,
    });
  return {
    date,
    span,
    from,
    to,
    by,
    filters,
    visits,
    allVisits,
    history,
    selectDate,
  };
};
