import { z } from 'zod';
import { requireTeamMembers } from '../people/ledAgent.js';
import { isLead } from '../people/roles.js';
import { audienceOf } from '../records/audience.js';
import {
  date,
  setOf,
  timeOfDay,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { placeProblems } from '../sites/sectors.js';
import { getWeekday } from '../time/dates.js';
import { crewNotice } from './crewNotices.js';
import { getFirstMonthlyDate } from './monthlyRepeat.js';
import { monthlyRepeatSchema, weekdayNumber } from './repeatFields.js';
import { firstVisitDate, getLastShownDay } from './visits.js';

export const assignments = {
  name: 'assignments',
  audience: ({ agentIds }) => audienceOf(agentIds),
  leadAudience: ({ createdBy, coverLeadIds }) =>
    audienceOf(createdBy, coverLeadIds),
  getRetentionDate: getLastShownDay,
  datedBy: { first: 'date', last: 'settledOn' },
  sets: ['agentIds'],
  filters: ['seriesId'],
};

export const assignmentFields = {
  siteId: uuid,
  sectorId: uuid,
  agentIds: setOf(uuid, { max: 50 }),
  date,
  start: timeOfDay,
  end: timeOfDay,
  endsNextDay: z.boolean(),
  weeklyRepeat: z.boolean(),
  weekdays: setOf(weekdayNumber, { max: 7 }).nullable(),
  everyWeeks: z.int().min(1).max(52),
  monthlyRepeat: monthlyRepeatSchema.nullable(),
  repeatUntil: date.nullable(),
};

export const endProblem = ({ start, end, endsNextDay }) =>
  endsNextDay
    ? end >= start && 'shift_too_long'
    : end <= start && 'end_not_after_start';

export const getRepeatProblems = ({
  weeklyRepeat,
  weekdays,
  monthlyRepeat,
}) => ({
  weekdays: weeklyRepeat && weekdays?.length === 0 && 'required',
  monthlyRepeat: weeklyRepeat && monthlyRepeat && 'both_repeats',
});

/** Throws a Refusal that names each invalid field of `plan`. */
export const validatePlan = (records, plan) => {
  const { agentIds, repeatUntil } = plan;
  const crew = agentIds.map(id => records.get('users', id));
  refuseFields({
    ...placeProblems(records, plan),
    agentIds: crew.includes(undefined) && 'unknown',
    end: endProblem(plan),
    ...getRepeatProblems(plan),
    repeatUntil: repeatUntil && repeatUntil < plan.date && 'before_first_day',
  });
};

/** Whether the actor may add or remove `userIds`. A lead who names another team's agent is refused on `fieldName`. */
export const canAssign = (context, userIds, fieldName) =>
  isLead(context.actor) && requireTeamMembers(context, userIds, fieldName);

export const buildOneDaySchedule = day => ({
  date: day,
  weeklyRepeat: false,
  weekdays: [getWeekday(day)],
  everyWeeks: 1,
  monthlyRepeat: null,
  rhythmFrom: day,
  repeatUntil: null,
});

/** The fields that say on which days a plan has visits, with their defaults. */
export const buildSchedule = plan => {
  const { monthlyRepeat, repeatUntil } = plan;
  if (monthlyRepeat) {
    const rhythmFrom = getFirstMonthlyDate(plan.date, monthlyRepeat);
    return {
      ...buildOneDaySchedule(plan.date),
      monthlyRepeat,
      rhythmFrom,
      repeatUntil,
    };
  }
  if (!plan.weeklyRepeat) return buildOneDaySchedule(plan.date);
  const weekdays = plan.weekdays ?? [getWeekday(plan.date)];
  return {
    date: plan.date,
    weeklyRepeat: true,
    weekdays,
    everyWeeks: plan.everyWeeks,
    monthlyRepeat: null,
    rhythmFrom: firstVisitDate(plan.date, weekdays),
    repeatUntil,
  };
};

export const buildSeries = (plan, scheduledAt) => ({
  ...plan,
  ...buildSchedule(plan),
  scheduledAt,
  seriesId: plan.id,
  skippedDates: [],
  originalDate: null,
  replacesMonthly: false,
  overriddenFields: [],
  coverLeadIds: [],
  cancelled: false,
  cancelReason: null,
  formerAgentIds: [],
  revertedAgentIds: [],
  formerSchedules: [],
  formerSlots: [],
  crewChangeTimes: {},
});

export const createAssignment = {
  name: 'createAssignment',
  method: 'POST',
  entity: 'assignments',
  schema: withDefaults(
    { id: uuid, ...assignmentFields },
    {
      endsNextDay: false,
      weeklyRepeat: false,
      weekdays: null,
      everyWeeks: 1,
      monthlyRepeat: null,
      repeatUntil: null,
    },
  ),
  allows: context => canAssign(context, context.input.agentIds ?? []),
  apply: ({ records, actor, input, time }) => {
    refuseFields(getRepeatProblems(input));
    const assignment = buildSeries({ ...input, createdBy: actor.id }, time);
    validatePlan(records, assignment);
    const { agentIds, rhythmFrom } = assignment;
    return {
      save: { assignments: [assignment] },
      notices: [crewNotice(agentIds, 'assignment.new', assignment, rhythmFrom)],
    };
  },
};
