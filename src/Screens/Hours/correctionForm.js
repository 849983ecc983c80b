import { refuseFields } from '@tidyround/domain/records/refusal';
import { addDays, minutesBetween } from '@tidyround/domain/time/dates';
import { dateAt, instantOf, timeAt } from '@tidyround/domain/time/zone';

// The form holds wall-clock values: `{ date, startedAt, endedAt, endsNextDay, breakMin }`.

const DAY_MIN = 24 * 60;

/** Converts the instants of `times` to form values. `endedAt` may be null. */
export const toFormValues = ({ startedAt, endedAt, breakMin }, timeZone) => ({
  date: dateAt(startedAt, timeZone),
  startedAt: timeAt(startedAt, timeZone),
  endedAt: endedAt && timeAt(endedAt, timeZone),
  endsNextDay:
    Boolean(endedAt) && dateAt(endedAt, timeZone) > dateAt(startedAt, timeZone),
  breakMin: breakMin > 0 ? String(breakMin) : '',
});

/** Converts form values to a correction's fields. Throws a Refusal for a missing one. */
export const toCorrectionTimes = (values, timeZone) => {
  const { date, startedAt, endedAt, endsNextDay } = values;
  const breakText = values.breakMin.trim();
  refuseFields({
    date: !date && 'required',
    startedAt: !startedAt && 'required',
    endedAt: !endedAt && 'required',
    breakMin: !/^\d*$/.test(breakText) && 'not_minutes',
  });
  return {
    startedAt: instantOf(date, startedAt, timeZone),
    endedAt: instantOf(addDays(date, endsNextDay ? 1 : 0), endedAt, timeZone),
    breakMin: Number(breakText),
  };
};

/** The minutes that `values` would count, or null while they are incomplete or reversed. */
export const previewMinutes = (values, timeZone) => {
  const { date, startedAt, endedAt, breakMin } = values;
  if (!date || !startedAt || !endedAt || !/^\d*$/.test(breakMin)) return null;
  const times = toCorrectionTimes(values, timeZone);
  const minutes =
    minutesBetween(times.startedAt, times.endedAt) - times.breakMin;
  return minutes >= 0 ? minutes : null;
};

/** The values that the form opens with. The end of a forgotten clock is left to the lead. */
export const getInitialValues = (entry, plannedTimes, timeZone) => {
  const { correction, startedAt, endedAt, recordedMin } = entry;
  if (correction?.startedAt) return toFormValues(correction, timeZone);

  const planned = plannedTimes
    ? toFormValues(plannedTimes, timeZone)
    : {
        date: entry.date,
        startedAt: null,
        endedAt: null,
        endsNextDay: false,
        breakMin: '',
      };
  if (!startedAt) return planned;

  const spanMin = endedAt
    ? Math.round(minutesBetween(startedAt, endedAt))
    : Infinity;
  if (spanMin <= DAY_MIN) {
    const breakMin = spanMin - recordedMin;
    return toFormValues({ startedAt, endedAt, breakMin }, timeZone);
  }
  const started = toFormValues({ startedAt, endedAt: null }, timeZone);
  const endsNextDay = planned.endsNextDay && planned.date === started.date;
  return { ...started, endsNextDay };
};
