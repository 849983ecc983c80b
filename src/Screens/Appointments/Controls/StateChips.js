import { stateOf } from '@tidyround/domain/appointments/appointments';
import { countDaysBetween } from '@tidyround/domain/time/dates';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { useFormat } from '../../../Hooks/useFormat.js';

export const STATE_LOOKS = {
  to_confirm: { icon: 'clock-outline', tone: 'warning' },
  to_move: { icon: 'calendar-refresh-outline', tone: 'bad' },
  confirmed: { icon: 'check', tone: 'good' },
  done: { icon: 'check-all', tone: 'brand' },
  cancelled: { icon: 'cancel', tone: 'muted' },
};

export const StateChip = ({ appointment }) => {
  const { t } = useTranslation();
  const state = stateOf(appointment);
  return (
    <StatusChip
      label={t(`appointments.states.${state}`)}
      {...STATE_LOOKS[state]}
    />
  );
};

export const toneOfDueDate = (date, today) => {
  if (date < today) return 'bad';
  return date === today ? 'warning' : 'brand';
};

export const DueChip = ({ date }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const label =
    date < today
      ? t('appointments.daysLate', { count: countDaysBetween(date, today) })
      : capitalise(format.day(date));
  return (
    <StatusChip
      icon={date < today ? 'clock-alert-outline' : 'clock-outline'}
      label={label}
      tone={toneOfDueDate(date, today)}
    />
  );
};
