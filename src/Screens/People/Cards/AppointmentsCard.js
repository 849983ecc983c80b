import { newestFirst } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Text } from '../../../Controls/Text.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { AppointmentLink } from '../../Appointments/Items/AppointmentLink.js';

const selectUserAppointments = (records, agentId) =>
  newestFirst(records.where('appointments', { agentId }), 'at');

export const AppointmentsCard = ({ user }) => {
  const { t } = useTranslation();
  const appointments = useRecordSelector(selectUserAppointments, user.id);
  return (
    <Section icon="calendar-account-outline" title={t('menu.Appointments')}>
      <ShowMore
        isDivided
        first={3}
        items={appointments}
        renderItem={appointment => (
          <AppointmentLink appointment={appointment} />
        )}
      />
      {appointments.length === 0 && (
        <Text tone="muted">{t('pages.noAppointments')}</Text>
      )}
    </Section>
  );
};
