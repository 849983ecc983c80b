import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../Context/Language.js';
import { PageAction } from '../../Controls/RecordPage/PageAction.js';

export const ComplaintAction = ({ site }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!site.active) return null;
  return (
    <PageAction
      icon="account-alert-outline"
      title={t('complaints.complaint')}
      onPress={() => navigation.navigate('ComplaintForm', { siteId: site.id })}
    />
  );
};
