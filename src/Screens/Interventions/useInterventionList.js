import {
  STATUSES,
  isClosed,
} from '@tidyround/domain/interventions/interventions';
import { useMemo } from 'react';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useSearch } from '../../Hooks/useSearch.js';
import {
  getDisplayStatus,
  selectInterventionSearchTexts,
  selectInterventions,
} from './selectors.js';

export const STATUS_FILTERS = ['all', 'open', ...STATUSES];

const matchesFilter = (intervention, filter) =>
  filter === 'all' ||
  filter === getDisplayStatus(intervention) ||
  (filter === 'open' && !isClosed(intervention));

const countByFilter = interventions => {
  const counts = Object.fromEntries(STATUS_FILTERS.map(name => [name, 0]));
  interventions.forEach(intervention => {
    counts.all++;
    counts[getDisplayStatus(intervention)]++;
    if (!isClosed(intervention)) counts.open++;
  });
  return counts;
};

/** The `interventions` to list, and the `counts` under each status filter. */
export const useInterventionList = ({ status, siteId, agentId, query }) => {
  const matching = useSearch(
    useRecordSelector(selectInterventions, { siteId, agentId }),
    selectInterventionSearchTexts,
    query,
  );
  return useMemo(
    () => ({
      interventions: matching.filter(each => matchesFilter(each, status)),
      counts: countByFilter(matching),
    }),
    [matching, status],
  );
};
