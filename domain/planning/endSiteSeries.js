import { addDays } from '../time/dates.js';
import { crewNotice } from './crewNotices.js';
import { revisePart } from './history.js';
import { findParentRun, isOneOff, reachesDate } from './parts.js';
import { getChangedRecords } from './planEdits.js';
import { detachLockedVisits } from './splitRuns.js';
import { isRepeating } from './visits.js';
import { groupBySeries, isEditableFrom } from './workload.js';

/** The series that have visits to come at `siteId`, as `groupBySeries` returns them. */
export const findSiteSeries = (context, siteId) => {
  const { records, today } = context;
  const siteParts = records.where('assignments', { siteId });
  // A day that was moved to another site still ends with its series.
  const daysElsewhere = siteParts
    .filter(part => isRepeating(part) && reachesDate(part, today))
    .flatMap(run =>
      records
        .where('assignments', { seriesId: run.seriesId })
        .filter(part => part.siteId !== siteId && !isRepeating(part))
        .filter(exception => findParentRun(records, exception)?.id === run.id),
    );
  return groupBySeries(
    [...siteParts, ...daysElsewhere].filter(
      part =>
        !isOneOff(part) &&
        reachesDate(part, today) &&
        isEditableFrom(part, today, context),
    ),
  );
};

/** @returns {import('./planEdits.js').PlanEdit} */
const endSeries = (parts, context) => {
  const { today, now } = context;
  const changes = { repeatUntil: addDays(today, -1) };
  return {
    revisions: parts.map(before => ({
      before,
      after: revisePart(before, changes, now),
    })),
    otherParts: detachLockedVisits(parts.filter(isRepeating), today, context),
  };
};

/** The effects that end every series at `siteId` now. One-offs stay. */
export const endSiteSeries = (context, siteId) => {
  const { records, today } = context;
  const series = findSiteSeries(context, siteId);
  const planEdits = series.map(({ parts }) => endSeries(parts, context));
  return {
    save: getChangedRecords(records, planEdits),
    notices: series
      .filter(({ assignment }) => assignment)
      .map(({ parts, assignment }) => {
        const crewIds = parts.flatMap(({ agentIds }) => agentIds);
        return crewNotice(
          crewIds,
          'assignment.cancelledFrom',
          assignment,
          today,
        );
      }),
  };
};
