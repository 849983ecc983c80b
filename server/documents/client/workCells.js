import { getTimeSpan } from '@tidyround/domain/sharing/clientWork';
import { joinList } from '@tidyround/domain/text/joinList';
import { dateAt, timeAt } from '@tidyround/domain/time/zone';
import { formatDate } from '@tidyround/domain/translations/formats';

const OUTCOME_TONES = {
  done: 'good',
  missed: 'bad',
  to_reschedule: 'warning',
  unfinished: 'warning',
};

/** The real times of work from `describeWork`. A time on another day than its `date` says which. */
export const formatTimeSpan = ({ locale }, { date, attendances }, timeZone) => {
  const formatInstant = instant => {
    const day = dateAt(instant, timeZone);
    const time = timeAt(instant, timeZone);
    return day === date
      ? time
      : `${time} (${formatDate(day, locale, 'dayShort')})`;
  };
  const { startedAt, endedAt } = getTimeSpan(attendances);
  if (!startedAt) return '';
  return `${formatInstant(startedAt)}–${endedAt ? formatInstant(endedAt) : '…'}`;
};

export const formatPresence = ({ t }, { attendances }) =>
  joinList(
    [...new Set(attendances.map(({ presence }) => presence))].map(presence =>
      t(`presence.kinds.${presence}`),
    ),
  );

export const formatTaskCount = ({ attendances, tasks, doneTasks }) =>
  attendances.length > 0 && tasks.length > 0
    ? `${doneTasks.length}/${tasks.length}`
    : '';

export const buildOutcomeCell = ({ t }, { outcome }) => ({
  text: t(`insights.outcomes.${outcome}`),
  tone: OUTCOME_TONES[outcome] ?? 'muted',
  variant: 'label',
});
