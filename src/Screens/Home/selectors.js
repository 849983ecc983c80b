import { openFollowUps } from '@tidyround/domain/appointments/appointments';
import { isLead } from '@tidyround/domain/people/roles';
import { lastDayOf, getLastShownDay } from '@tidyround/domain/planning/visits';
import { findValidChecks } from '@tidyround/domain/quality/trend';
import { selectOpenCounts } from '../Interventions/selectors.js';

const HAS_CONTENT_BY_WIDGET = {
  interventions: records => selectOpenCounts(records).some(count => count > 0),
  quality: records => findValidChecks(records).length > 0,
  appointments: records =>
    records.where('appointments', { status: 'scheduled' }).length > 0 ||
    openFollowUps(records.all('appointments')).length > 0,
};

/** Whether `user` is an agent with no open work, and no visit today or later. */
export const selectHasNothingPlanned = (records, user, today) => {
  if (isLead(user)) return false;
  const isCurrent = assignment =>
    assignment.agentIds.includes(user.id) &&
    lastDayOf({ assignment, date: getLastShownDay(assignment) ?? today }) >=
      today;
  return (
    !records.all('assignments').some(isCurrent) &&
    !HAS_CONTENT_BY_WIDGET.interventions(records)
  );
};

/** The widgets that an agent with nothing planned is spared, as they would be empty. */
export const selectEmptyWidgets = (records, hasNothingPlanned) =>
  Object.keys(HAS_CONTENT_BY_WIDGET).filter(
    name => hasNothingPlanned && !HAS_CONTENT_BY_WIDGET[name](records),
  );
