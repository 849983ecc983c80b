import { endOf } from '@tidyround/domain/appointments/appointments';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useMemo } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { joinLabels } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useLookup, useMe } from '../../Hooks/useRecords.js';

export const TYPE_ICONS = {
  interview: 'account-voice',
  training: 'school-outline',
  review: 'clipboard-account-outline',
};

/** The words for an appointment. Its title names the agent to everyone but them. */
export const useDescribe = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const getUser = useLookup('users');
  const year = useToday().slice(0, 4);
  const myId = useMe().id;

  return useMemo(() => {
    const type = appointment => t(`appointments.types.${appointment.type}`);
    const agent = ({ agentId }) =>
      agentId !== myId && getUser(agentId)?.displayName;
    return {
      type,
      title: appointment => joinLabels(type(appointment), agent(appointment)),
      day: date =>
        format.date(date, date.startsWith(year) ? 'weekday' : 'full'),
      start: ({ at }) => capitalise(format.dayAndTime(at)),
      slot: appointment =>
        `${format.time(appointment.at)}–${format.time(endOf(appointment))}`,
    };
  }, [t, format, getUser, myId, year]);
};
