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

const blankOn = (date, { siteId = null, agentId }) => ({
  siteId,
  sectorId: siteId,
  agentIds: agentId ? [agentId] : [],
  date,
  start: null,
  end: null,
  endsNextDay: false,
  ...NO_REPEAT,
});

const onDay = (assignment, date) => ({ ...assignment, ...NO_REPEAT, date });

/** A copy is one visit, even of a series. */
const copyInto = (blank, source) => {
  const copy = onDay(source, blank.date);
  return Object.fromEntries(Object.keys(blank).map(name => [name, copy[name]]));
};

const selectFormSubject = (records, named, { on, ...params }) => {
  const blank = blankOn(on, params);

  if (!named) {
    const { copyOf, agentId, siteId } = params;
    const source = records.get('assignments', copyOf);
    return {
      blank: source ? copyInto(blank, source) : blank,
      draftName: ['new', on, copyOf, agentId, siteId].filter(Boolean).join(),
    };
  }
  if (isOneOff(named)) {
    const visit = findPlannedVisit(records, named.id, named.date);
    return { blank, visit, record: onDay(named, named.date) };
  }

  const isOneDay = params.scope === 'day';
  const scope = isOneDay ? 'day' : 'following';
  const visit = isOneDay && findPlannedVisit(records, named.id, on);
  const plan = isOneDay
    ? onDay(visit?.assignment ?? named, visit?.date ?? on)
    : getSeriesFrom(records, named, on);
  const record = {
    ...plan,
    ...(plan.monthlyRepeat && { weekdays: null }),
    id: named.id,
  };
  return {
    scope,
    on,
    visit,
    blank,
    record,
    draftName: [named.id, scope, on].join(),
  };
};

/**
 * What the route asks the form to work on: a new assignment, a copy, a one-off,
 * or the `scope` of a series from the day `on`.
 */
export const useFormSubject = (named, route) => {
  const today = useToday();
  const params = route.params ?? {};
  const rejectedWrite = useSelector(state =>
    state.outbox.writes.find(({ id }) => id === params.rejectedWriteId),
  );
  return useRecordSelector(selectFormSubject, named, {
    ...params,
    on: dateParam(route) ?? today,
    scope: (rejectedWrite?.body ?? params).scope,
  });
};
