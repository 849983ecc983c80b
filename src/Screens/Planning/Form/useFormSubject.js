import { getSeriesFrom, isOneOff } from '@tidyround/domain/planning/parts';
import { findPlannedVisit } from '@tidyround/domain/planning/visits';
import { useSelector } from 'react-redux';
import { useToday } from '../../../Context/Clock.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { dateParam } from '../dateParam.js';

// Null weekdays follow the date, until the user picks some.
const NO_REPEAT = {
  weeklyRepeat: false,
  weekdays: null,
  everyWeeks: 1,
  monthlyRepeat: null,
  repeatUntil: null,
};

const buildBlankValues = (date, { siteId = null, agentId }) => ({
  siteId,
  sectorId: siteId,
  agentIds: agentId ? [agentId] : [],
  date,
  start: null,
  end: null,
  endsNextDay: false,
  ...NO_REPEAT,
});

const toOneOff = (assignment, date) => ({ ...assignment, ...NO_REPEAT, date });

/** A copy is one visit, even of a series. */
const buildCopyValues = (blank, source) => {
  const copy = toOneOff(source, blank.date);
  return Object.fromEntries(Object.keys(blank).map(name => [name, copy[name]]));
};

const selectFormSubject = (records, assignment, { on, ...params }) => {
  const blank = buildBlankValues(on, params);

  if (!assignment) {
    const { copyOf, agentId, siteId } = params;
    const source = records.get('assignments', copyOf);
    return {
      blank: source ? buildCopyValues(blank, source) : blank,
      draftName: ['new', on, copyOf, agentId, siteId].filter(Boolean).join(),
    };
  }
  if (isOneOff(assignment)) {
    const visit = findPlannedVisit(records, assignment.id, assignment.date);
    return { blank, visit, record: toOneOff(assignment, assignment.date) };
  }

  const isOneDay = params.scope === 'day';
  const scope = isOneDay ? 'day' : 'following';
  const visit = isOneDay && findPlannedVisit(records, assignment.id, on);
  const plan = isOneDay
    ? toOneOff(visit?.assignment ?? assignment, visit?.date ?? on)
    : getSeriesFrom(records, assignment, on);
  const record = {
    ...plan,
    ...(plan.monthlyRepeat && { weekdays: null }),
    id: assignment.id,
  };
  return {
    scope,
    on,
    visit,
    blank,
    record,
    draftName: [assignment.id, scope, on].join(),
  };
};

/**
 * What the route asks the form to work on: a new assignment, a copy, a one-off,
 * or the `scope` of a series from the day `on`.
 */
export const useFormSubject = (assignment, route) => {
  const today = useToday();
  const params = route.params ?? {};
  const rejectedWrite = useSelector(state =>
    state.outbox.writes.find(({ id }) => id === params.rejectedWriteId),
  );
  return useRecordSelector(selectFormSubject, assignment, {
    ...params,
    on: dateParam(route) ?? today,
    scope: (rejectedWrite?.body ?? params).scope,
  });
};
