import {
  createConflictFinder,
  indexAssignmentsByUser,
} from '@tidyround/domain/planning/conflicts';
import { getSuccessorId } from '@tidyround/domain/planning/handovers';
import {
  findJobsFrom,
  findSeriesFrom,
  getWeeklyMinutes,
  sumWeeklyMinutes,
} from '@tidyround/domain/planning/workload';
import { groupBy } from '@tidyround/domain/records/groupBy';
import { sortBy } from '@tidyround/domain/text/sorting';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { joinLabels } from '../../Controls/Text.js';
import {
  formatConflict,
  formatPlannedHours,
} from '../Planning/formatAvailability.js';

const buildPlan = (part, from) => ({
  ...part,
  date: part.date > from ? part.date : from,
  replacedId: part.seriesId,
});

/** The series and one-offs of `userId` from the date `from`, as `{ id, assignment, plan, plans }`. */
export const selectWork = (records, userId, from, context) =>
  sortBy(
    findSeriesFrom({ ...context, records }, userId, from).filter(
      ({ assignment }) => assignment,
    ),
    ({ assignment }) => -getWeeklyMinutes(assignment),
  ).map(({ seriesId, assignment, parts }) => ({
    id: seriesId,
    assignment,
    plan: buildPlan(assignment, from),
    plans: parts
      .filter(({ cancelled }) => !cancelled)
      .map(part => buildPlan(part, from)),
  }));

export const selectJobCount = (records, userId, from, today) =>
  findJobsFrom({ records, today }, userId, from).length;

/** Adds to each of `work` who takes it in `handover`, and the first reason why they are not free. */
export const selectRows = (records, work, handover, { t, format }) => {
  const findConflicts = createConflictFinder({
    records,
    timeZone: format.timeZone,
  });
  return work.map(series => {
    const toUserId = getSuccessorId(records, handover, series.id);
    const successor = records.get('users', toUserId);
    const [conflict] = successor
      ? series.plans.flatMap(plan => findConflicts(toUserId, plan))
      : [];
    const warning =
      conflict && formatConflict(records, conflict, { t, format });
    return { ...series, toUserId, successor, warning };
  });
};

export const getFirstName = ({ displayName }) => displayName.split(' ')[0];

/** Each successor's weekly hours before and after `rows`, and how many rows are left to cover. */
export const selectSummary = (records, rows, from, t) => {
  const getAssignments = indexAssignmentsByUser(records);
  const formatHours = ([successor, takenRows]) => {
    const userId = successor.id;
    const previousMin = sumWeeklyMinutes(getAssignments(userId), from);
    const plannedMin = takenRows
      .filter(({ assignment }) => !assignment.agentIds.includes(userId))
      .reduce(
        (sum, { assignment }) => sum + getWeeklyMinutes(assignment),
        previousMin,
      );
    return t('handovers.hours', {
      name: getFirstName(successor),
      before: formatMinutes(previousMin),
      after: formatPlannedHours(records, { userId, date: from, plannedMin }, t),
    });
  };
  const rowsBySuccessor = groupBy(rows, ({ successor }) =>
    successor ? [successor] : [],
  );
  const vacantCount = rows.filter(
    ({ toUserId, assignment }) =>
      toUserId === null && assignment.agentIds.length === 1,
  ).length;
  return joinLabels(
    ...[...rowsBySuccessor].map(formatHours),
    vacantCount > 0 && t('handovers.toCover', { number: vacantCount }),
  );
};
