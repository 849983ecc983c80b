import {
  endOf,
  openFollowUps,
} from '@tidyround/domain/appointments/appointments';
import { isLead } from '@tidyround/domain/people/roles';
import { sortBy } from '@tidyround/domain/text/sorting';
import { useMinute } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { Divider } from '../../Controls/Layout.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { Row } from '../../Controls/Row.js';
import { Caption, Text, joinLabels } from '../../Controls/Text.js';
import { useAll, useMe, useWhere } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { AppointmentRow, FollowUpRow } from './Items/AppointmentRow.js';

const MAX_ROWS = 3;

const RowGroup = ({ title, appointments, renderRow }) =>
  appointments.length > 0 && (
    <>
      <Divider />
      <Caption>{joinLabels(title, appointments.length)}</Caption>
      <ShowMore first={MAX_ROWS} items={appointments} renderItem={renderRow} />
    </>
  );

export const AppointmentsWidget = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const now = useMinute();
  const me = useMe();
  const followUps = openFollowUps(useAll('appointments'));
  const scheduled = sortBy(
    useWhere('appointments', { status: 'scheduled' }),
    ({ at }) => at,
  );
  const upcoming = scheduled.filter(appointment => endOf(appointment) > now);
  const awaitingOutcome = scheduled.filter(
    appointment =>
      endOf(appointment) <= now && appointment.organiserId === me.id,
  );

  // Without the heading row, the appointment rows open the list instead.
  const hasHeading = isLead(me) || upcoming.length === 0;
  const openList = () => open('Appointments');
  const openDetail = ({ id }) => open('Appointment', { id });

  const renderAppointment = appointment => (
    <AppointmentRow
      key={appointment.id}
      appointment={appointment}
      showsDay
      onPress={hasHeading ? () => openDetail(appointment) : openList}
    />
  );
  const renderFollowUp = appointment => (
    <FollowUpRow
      key={appointment.id}
      appointment={appointment}
      onPress={() => openDetail(appointment)}
    />
  );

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
      {upcoming.slice(0, MAX_ROWS).map(renderAppointment)}
      <RowGroup
        title={t('appointments.awaitingOutcome')}
        appointments={awaitingOutcome}
        renderRow={renderAppointment}
      />
      <RowGroup
        title={t('appointments.followUpDue')}
        appointments={followUps}
        renderRow={renderFollowUp}
      />
    </Card>
  );
};
