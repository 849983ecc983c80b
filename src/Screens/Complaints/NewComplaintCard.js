import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { Row } from '../../Controls/Row.js';

/** Opens the complaint form: a blank one, or that of the incident `requestId`. */
export const NewComplaintCard = ({ requestId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        icon="account-alert-outline"
        title={t(requestId ? 'complaints.fromIncident' : 'complaints.log')}
        subtitle={t('complaints.logHint')}
        onPress={() =>
          navigation.navigate('ComplaintForm', requestId && { id: requestId })
        }
      />
    </Card>
  );
};
