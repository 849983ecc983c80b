import { findClosure } from '@tidyround/domain/planning/closedDays';
import {
  createConflictFinder,
  indexAssignmentsByUser,
} from '@tidyround/domain/planning/conflicts';
import { isRepeating, listVisits } from '@tidyround/domain/planning/visits';
import {
  getSlotMinutes,
  getWeeklyMinutes,
  sumMinutesInWeek,
  sumWeeklyMinutes,
} from '@tidyround/domain/planning/workload';
import { useTranslation } from '../../../Context/Language.js';
import { FormWarning } from '../../../Controls/Forms/FormWarnings.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import {
  formatConflict,
  formatContractWarning,
} from '../formatAvailability.js';
import { formatSlot } from '../formatSlot.js';
import { useFormPlan } from './useFormPlan.js';

const MAX_NAMED_CONFLICTS = 3;

const MAX_COUNTED_DAYS = 21;

const formatOtherDays = ({ dayCount }, t) => {
  if (dayCount >= MAX_COUNTED_DAYS) return t('availability.manyOtherDays');
  return dayCount > 1 && t('availability.otherDays', { count: dayCount - 1 });
};

const formatFirstDay = (records, conflict, { t, format }) => {
  const { kind, date, slot, userId } = conflict;
  const name = records.get('users', userId)?.displayName;
  if (kind === 'absent') {
    return t('planning.absentWarning', {
      name,
      day: format.date(date, 'weekday'),
    });
  }
  if (kind !== 'visit') {
    return t('availability.warning', {
      name,
      reason: formatConflict(records, conflict, { t, format }),
    });
  }
  return t('planning.overlap', {
    names: name,
    site: records.get('sites', slot.siteId)?.name,
    day: format.date(date, 'weekdayShort'),
    slot: formatSlot(slot),
  });
};

const listConflictWarnings = (records, plan, { t, format }) => {
  const findConflicts = createConflictFinder({
    records,
    timeZone: format.timeZone,
  });
  const conflicts = plan.agentIds.flatMap(userId =>
    findConflicts(userId, plan, { maxDayCount: MAX_COUNTED_DAYS }).map(
      conflict => ({ ...conflict, userId }),
    ),
  );
  const unnamedCount = conflicts.length - MAX_NAMED_CONFLICTS;
  const formatWarning = conflict =>
    [
      formatFirstDay(records, conflict, { t, format }),
      formatOtherDays(conflict, t),
    ]
      .filter(Boolean)
      .join(' ');
  return [
    ...conflicts.slice(0, MAX_NAMED_CONFLICTS).map(formatWarning),
    unnamedCount > 0 && t('planning.moreOverlaps', { count: unnamedCount }),
  ];
};

// A series counts in an average week, and a single visit in its own week.
const countWeekMinutes = (records, assignments, plan) => {
  const { date, replacedId } = plan;
  if (!isRepeating(plan)) {
    return {
      previousMin: sumMinutesInWeek(records, assignments, date),
      plannedMin:
        sumMinutesInWeek(records, assignments, date, replacedId) +
        getSlotMinutes(plan),
    };
  }
  const others = assignments.filter(({ seriesId }) => seriesId !== replacedId);
  return {
    previousMin: sumWeeklyMinutes(assignments, date),
    plannedMin: sumWeeklyMinutes(others, date) + getWeeklyMinutes(plan),
  };
};

const listHoursWarnings = (records, plan, t) => {
  const getAssignments = indexAssignmentsByUser(records);
  return plan.agentIds.map(userId => {
    const minutes = countWeekMinutes(records, getAssignments(userId), plan);
    return formatContractWarning(
      records,
      { userId, date: plan.date, ...minutes },
      t,
    );
  });
};

const getDateWarning = (records, plan, { t, format }) => {
  if (isRepeating(plan)) {
    return listVisits(plan, { limit: 1 }).length === 0 && t('repeats.noVisit');
  }
  const closure = findClosure(records, plan.siteId, plan.date);
  return (
    closure &&
    t('closures.closedOn', {
      day: format.date(plan.date, 'weekday'),
      reason: closure.reason,
    })
  );
};

const selectWarnings = (records, plan, { t, format }) => {
  if (!plan) return [];
  const crewWarnings = plan.hasSlot
    ? [
        ...listConflictWarnings(records, plan, { t, format }),
        ...listHoursWarnings(records, plan, t),
      ]
    : [];
  const warnings = [
    getDateWarning(records, plan, { t, format }),
    ...crewWarnings,
  ];
  return [...new Set(warnings.filter(Boolean))];
};

/** Pins the form's warnings above its save button. None of them blocks. */
export const PlanWarnings = ({ edited }) => {
  const { t } = useTranslation();
  const warnings = useRecordSelector(selectWarnings, useFormPlan(edited), {
    t,
    format: useFormat(),
  });
  return warnings.map(text => <FormWarning key={text} text={text} />);
};
