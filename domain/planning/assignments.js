import { z } from 'zod';
import { leadsOnly, reaches } from '../people/roles.js';
import { audienceOf } from '../records/audience.js';
import {
  date,
  setOf,
  timeOfDay,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { placeProblems } from '../sites/sectors.js';
import { addDays, datesBetween, weekdayOf } from '../time/dates.js';

export const assignments = {
  name: 'assignments',
  audience: ({ agentIds, createdBy }) => audienceOf(agentIds, createdBy),
  settledOn: assignment =>
    assignment.weeklyRepeat ? assignment.repeatUntil : assignment.date,
  datedBy: 'date',
  lastsUntilSettled: true,
  sets: ['agentIds'],
  filters: ['seriesId'],
};

const fields = {
  siteId: uuid,
  sectorId: uuid,
  agentIds: setOf(uuid, { min: 1, max: 50 }),
  date,
  start: timeOfDay,
  end: timeOfDay,
  endsNextDay: z.boolean(),
  weeklyRepeat: z.boolean(),
  weekdays: setOf(z.int().min(1).max(7), { max: 7 }).nullable(),
  everyWeeks: z.int().min(1).max(52),
  repeatUntil: date.nullable(),
};

const endProblem = ({ start, end, endsNextDay }) =>
  endsNextDay
    ? end >= start && 'shift_too_long'
    : end <= start && 'end_not_after_start';

const firstVisitDate = (from, weekdays) =>
  datesBetween(from, addDays(from, 6)).find(day =>
    weekdays.includes(weekdayOf(day)),
  );

export const createAssignment = {
  method: 'POST',
  entity: 'assignments',
  schema: withDefaults(
    { id: uuid, ...fields },
    {
      endsNextDay: false,
      weeklyRepeat: false,
      weekdays: null,
      everyWeeks: 1,
      repeatUntil: null,
    },
  ),
  allows: leadsOnly,
  apply: ({ records, actor, input }) => {
    const { id, agentIds, siteId, weeklyRepeat, repeatUntil } = input;
    const weekdays = (weeklyRepeat && input.weekdays) || [
      weekdayOf(input.date),
    ];
    const crew = agentIds.map(agentId => records.get('users', agentId));
    refuseFields({
      ...placeProblems(records, input),
      agentIds: crew.includes(undefined) && 'unknown',
      end: endProblem(input),
      weekdays: weekdays.length === 0 && 'required',
      repeatUntil:
        repeatUntil && repeatUntil < input.date && 'before_first_day',
    });
    if (!agentIds.every(agentId => reaches(records, actor, agentId))) {
      throw new Refusal('forbidden', { fields: { agentIds: 'not_in_team' } });
    }

    const assignment = {
      ...input,
      weekdays,
      seriesId: id,
      rhythmFrom: firstVisitDate(input.date, weekdays),
      skippedDates: [],
      originalDate: null,
      cancelled: false,
      cancelReason: null,
      formerAgentIds: [],
      createdBy: actor.id,
    };
    const notice = {
      to: agentIds,
      code: 'assignment.new',
      params: {
        siteId,
        date: assignment.rhythmFrom,
        start: input.start,
        end: input.end,
      },
      target: ['assignments', id],
      bulk: true,
    };
    return { save: { assignments: [assignment] }, notices: [notice] };
  },
};
