import { isClosed } from '@tidyround/domain/interventions/interventions';
import { newestFirst, sortBy } from '@tidyround/domain/text/sorting';

/** The rework that `link`, such as `{ requestId }`, names, oldest first. */
export const selectReworks = (records, link) =>
  sortBy(records.where('interventions', link), ({ createdAt }) => createdAt);

/** The reports on the completed rework of `link`, newest first. */
export const selectAfterReports = (records, link) =>
  newestFirst(
    selectReworks(records, link)
      .filter(({ outcome }) => outcome === 'done')
      .flatMap(({ id }) => records.where('reports', { interventionId: id })),
  );

/** When the last rework of `link` was completed, or undefined while any is still to do. */
export const selectReworkEnd = (records, link) => {
  const reworks = selectReworks(records, link);
  if (!reworks.every(isClosed)) return undefined;
  return reworks
    .filter(({ outcome }) => outcome === 'done')
    .map(({ endedAt }) => endedAt)
    .sort()
    .at(-1);
};
