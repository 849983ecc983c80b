import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { Row } from '../../Controls/Row.js';
import { useRecord, useRecordSelector } from '../../Hooks/useRecords.js';
import { DueChip } from '../Appointments/Controls/StateChips.js';
import { selectOverdueComplaints } from './selectors.js';

const OverdueRow = ({ complaint: { id, subject, siteId, dueOn } }) => {
  const navigation = useNavigation();
  return (
    <Row
      title={subject}
      subtitle={useRecord('sites', siteId)?.name}
      status={<DueChip date={dueOn} />}
      onPress={() => navigation.navigate('Request', { id })}
    />
  );
};

export const OverdueComplaints = () => {
  const { t } = useTranslation();
  const complaints = useRecordSelector(selectOverdueComplaints, useToday());
  if (complaints.length === 0) return null;
  return (
    <Section
      isWidget
      icon="account-alert-outline"
      title={t('complaints.overdueTitle')}
    >
      <ShowMore
        items={complaints}
        first={3}
        isDivided
        renderItem={complaint => <OverdueRow complaint={complaint} />}
      />
    </Section>
  );
};
