import {
  createAssignment,
  endProblem,
} from '@tidyround/domain/planning/assignments';
import { createPlan } from '@tidyround/domain/planning/overlaps';
import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useParentForm } from '../../../Controls/Forms/Field.js';

const scheduleSchema = createAssignment.schema.pick({
  date: true,
  weeklyRepeat: true,
  weekdays: true,
  everyWeeks: true,
  monthlyRepeat: true,
  repeatUntil: true,
});

const hasSameRhythm = (series, schedule) =>
  series.everyWeeks === schedule.everyWeeks &&
  isEqual(series.monthlyRepeat, schedule.monthlyRepeat);

const buildPlan = (values, visitId, series) => {
  const schedule = scheduleSchema.safeParse(values).data;
  if (!schedule || (schedule.weeklyRepeat && schedule.weekdays?.length === 0))
    return undefined;
  const { siteId, agentIds, start, end, endsNextDay } = values;
  return createPlan({
    ...schedule,
    siteId,
    agentIds,
    start,
    end,
    endsNextDay,
    hasSlot: Boolean(start && end) && !endProblem(values),
    rhythmFrom:
      series && hasSameRhythm(series, schedule) ? series.rhythmFrom : undefined,
    replacedId: series?.seriesId ?? visitId,
  });
};

/**
 * The plan that the form's values describe, or undefined while its dates are
 * invalid. It replaces the edited `visit` or `series`. Its times count once it `hasSlot`.
 */
export const useFormPlan = ({ visit, series }) => {
  const values = useWatch({ control: useParentForm().control });
  const visitId = visit?.id;
  return useMemo(
    () => buildPlan(values, visitId, series),
    [values, visitId, series],
  );
};
