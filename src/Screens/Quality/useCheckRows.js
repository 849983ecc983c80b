import { bandOf } from '@tidyround/domain/quality/score';
import { PERIODS, latestFirst, stepsOf } from '@tidyround/domain/quality/trend';
import { matcherFor } from '@tidyround/domain/text/search';
import { useMemo } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useHistoryRange } from '../../Hooks/useHistoryRange.js';
import { useAll, useRecords } from '../../Hooks/useRecords.js';
import { namesOf } from './useCheckNames.js';

/** The checks that pass the filters, latest first, and whether older ones are missing. */
export const useCheckRows = ({ siteId, agentId, period, band, query }) => {
  const records = useRecords();
  const all = useAll('quality-checks');
  const today = useToday();
  const from = period && stepsOf(PERIODS[period], today)[0];
  const { error } = useHistoryRange('quality-checks', from, today);

  const sorted = useMemo(() => latestFirst(all), [all]);
  const rows = useMemo(() => {
    const matches = matcherFor(query);
    return sorted
      .filter(
        check =>
          (!siteId || check.siteId === siteId) &&
          (!agentId || check.agentId === agentId) &&
          (!from || check.date >= from) &&
          (!band || bandOf(check.score) === band),
      )
      .map(check => ({ id: check.id, check, ...namesOf(check, records) }))
      .filter(({ site, sector, agent, inspector, check }) =>
        matches(site, sector, agent, inspector, check.comment),
      );
  }, [sorted, records, siteId, agentId, from, band, query]);

  return { rows, lacksHistory: Boolean(error) };
};
