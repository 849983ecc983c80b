import { endOf } from '@tidyround/domain/appointments/appointments';
import { openFollowUps } from '@tidyround/domain/appointments/followUp';
import { isLead } from '@tidyround/domain/people/roles';
import { sortBy } from '@tidyround/domain/text/sorting';
import { useTranslation } from 'react-i18next';
import { useMinute } from '../../Context/Clock.js';
import { Card } from '../../Controls/Card.js';
import { Divider } from '../../Controls/Layout.js';
import { Row } from '../../Controls/Row.js';
import { Caption, Text, dotted } from '../../Controls/Text.js';
import { useAll, useMe, useWhere } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { AppointmentRow, FollowUpRow } from './Items/AppointmentRow.js';

const SHOWN = 3;

export const AppointmentsWidget = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const now = useMinute();
  const followUps = openFollowUps(useAll('appointments'));
  const upcoming = sortBy(
    useWhere('appointments', { status: 'scheduled' }),
    ({ at }) => at,
  ).filter(appointment => endOf(appointment) > now);

  // An agent's appointments need no heading, so their rows lead to the list.
  const hasHeading = isLead(useMe()) || upcoming.length === 0;
  const openList = () => open('Appointments');
  const openOne = ({ id }) => open('Appointment', { id });

  return (
    <Card isWidget>
      {hasHeading && (
        <Row
          icon="calendar-account-outline"
          title={t('appointments.upcoming')}
          subtitle={upcoming.length === 0 && t('appointments.noneUpcoming')}
          aside={
            upcoming.length > 0 && (
              <Text variant="figure">{upcoming.length}</Text>
            )
          }
          onPress={openList}
        />
      )}
      {hasHeading && upcoming.length > 0 && <Divider />}
      {upcoming.slice(0, SHOWN).map(appointment => (
        <AppointmentRow
          key={appointment.id}
          appointment={appointment}
          showsDay
          onPress={hasHeading ? () => openOne(appointment) : openList}
        />
      ))}
      {followUps.length > 0 && (
        <>
          <Divider />
          <Caption>
            {dotted(t('appointments.followUpDue'), followUps.length)}
          </Caption>
        </>
      )}
      {followUps.slice(0, SHOWN).map(appointment => (
        <FollowUpRow
          key={appointment.id}
          appointment={appointment}
          onPress={() => openOne(appointment)}
        />
      ))}
    </Card>
  );
};
