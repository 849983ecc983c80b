import { getFirstName } from '@tidyround/domain/people/firstName';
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
  formatContractWarning,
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

const listSuccessorHours = (records, rows, date) => {
  const getAssignments = indexAssignmentsByUser(records);
  const rowsBySuccessor = groupBy(rows, ({ successor }) =>
    successor ? [successor] : [],
  );
  return [...rowsBySuccessor].map(([successor, takenRows]) => {
    const userId = successor.id;
    const previousMin = sumWeeklyMinutes(getAssignments(userId), date);
    const plannedMin = takenRows
      .filter(({ assignment }) => !assignment.agentIds.includes(userId))
      .reduce(
        (sum, { assignment }) => sum + getWeeklyMinutes(assignment),
        previousMin,
      );
    return { successor, userId, date, previousMin, plannedMin };
  });
};

/** A warning for each successor whom `rows` take above their contract. */
export const selectContractWarnings = (records, rows, from, t) =>
  listSuccessorHours(records, rows, from)
    .map(hours => formatContractWarning(records, hours, t))
    .filter(Boolean);

/** Each successor's weekly hours before and after `rows`, and how many rows are left to cover. */
export const selectSummary = (records, rows, from, t) => {
  const formatHours = hours =>
    t('handovers.hours', {
      name: getFirstName(hours.successor),
      before: formatMinutes(hours.previousMin, t),
      after: formatPlannedHours(records, hours, t),
    });
  const vacantCount = rows.filter(
    ({ toUserId, assignment }) =>
      toUserId === null && assignment.agentIds.length === 1,
  ).length;
  return joinLabels(
    ...listSuccessorHours(records, rows, from).map(formatHours),
    vacantCount > 0 && t('handovers.toCover', { number: vacantCount }),
  );
};
