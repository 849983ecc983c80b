import {
  STATUSES,
  isClosed,
} from '@tidyround/domain/interventions/interventions';
import { matcherFor } from '@tidyround/domain/text/search';
import { sortBy } from '@tidyround/domain/text/sorting';
import { useMemo } from 'react';
import { useRecords } from '../../Hooks/useRecords.js';

export const STATUS_FILTERS = ['all', 'open', ...STATUSES];

const passes = filter => intervention =>
  filter === 'all' ||
  filter === intervention.status ||
  (filter === 'open' && !isClosed(intervention));

const countByFilter = interventions => {
  const counts = Object.fromEntries(STATUS_FILTERS.map(name => [name, 0]));
  for (const intervention of interventions) {
    counts.all++;
    counts[intervention.status]++;
    if (!isClosed(intervention)) counts.open++;
  }
  return counts;
};

// Work under way, then work to do by its due date, then history from the newest.
const inOrder = interventions => [
  ...sortBy(
    interventions.filter(each => !isClosed(each)),
    ({ startedAt, date }) => (startedAt ? `0${startedAt}` : `1${date}`),
  ),
  ...sortBy(
    interventions.filter(isClosed),
    ({ date, startedAt, createdAt }) => date + (startedAt ?? createdAt),
  ).reverse(),
];

/** The interventions to list, and the `counts` under each status filter. */
export const useInterventionRows = ({ status, siteId, agentId, query }) => {
  const records = useRecords();
  const all = records.all('interventions');
  const sorted = useMemo(() => inOrder(all), [all]);

  return useMemo(() => {
    const matches = matcherFor(query);
    const getSearchTexts = each => [
      each.description,
      records.get('sites', each.siteId)?.name,
      records.get('sectors', each.sectorId)?.name,
      ...each.agentIds.map(id => records.get('users', id)?.displayName),
    ];
    const found = sorted.filter(
      each =>
        (!siteId || each.siteId === siteId) &&
        (!agentId || each.agentIds.includes(agentId)) &&
        (!query || matches(...getSearchTexts(each))),
    );
    return {
      rows: found.filter(passes(status)),
      counts: countByFilter(found),
    };
  }, [records, sorted, status, siteId, agentId, query]);
};
