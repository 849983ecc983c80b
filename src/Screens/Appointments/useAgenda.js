import { openFollowUps } from '@tidyround/domain/appointments/appointments';
import { useCallback, useMemo } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useSearch } from '../../Hooks/useSearch.js';
import { FOLLOW_UP, selectAppointments } from './selectors.js';
import { useDescribe } from './useDescribe.js';

const addHeading = (heading, rows) =>
  rows.length > 0 ? [{ id: heading, heading }, ...rows] : [];

const useMatching = ({ query, ...filters }) => {
  const describe = useDescribe();
  const selectSearchTexts = useCallback(
    (records, appointment) => [
      describe.title(appointment),
      appointment.place,
      appointment.notes,
      ...appointment.followUpNotes.map(({ text }) => text),
      appointment.outcome,
    ],
    [describe],
  );
  return useSearch(
    useRecordSelector(selectAppointments, filters),
    selectSearchTexts,
    query,
  );
};

/**
 * The calendar's `marks`, and the list's `items`: the follow-ups that are due, then
 * the chosen `date` or `month`, or else all that is open and after it all that is past.
 */
export const useAgenda = ({ date, month, ...filters }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const describe = useDescribe();
  const matching = useMatching(filters);
  const listsFollowUps = filters.state === FOLLOW_UP;

  return useMemo(() => {
    const days = new Map();
    for (const appointment of matching) {
      const day = format.dateOf(appointment.at);
      if (!days.has(day)) days.set(day, []);
      days.get(day).push({ id: appointment.id, appointment });
    }

    const followUps = openFollowUps(matching)
      .filter(({ followUpDue }) => listsFollowUps || followUpDue <= today)
      .map(appointment => ({
        id: `${FOLLOW_UP} ${appointment.id}`,
        appointment,
        isFollowUp: true,
      }));
    const items = addHeading(t('appointments.followUpDue'), followUps);
    const marks = {};
    const earlier = [];
    const span = date ?? month;

    for (const [day, rows] of days) {
      marks[day] = t('appointments.count', { count: rows.length });
      if (span ? !day.startsWith(span) : listsFollowUps) continue;
      const isPast = row =>
        !span && day < today && row.appointment.status !== 'scheduled';
      items.push(
        ...addHeading(
          describe.day(day),
          rows.filter(row => !isPast(row)),
        ),
      );
      earlier.push(
        ...rows.filter(isPast).map(row => ({ ...row, showsDay: true })),
      );
    }
    items.push(...addHeading(t('appointments.earlier'), earlier.reverse()));
    return { items, marks };
  }, [matching, date, month, listsFollowUps, today, format, describe, t]);
};
