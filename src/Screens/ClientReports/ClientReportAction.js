import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from '../../Context/Language.js';
import { PageAction } from '../../Controls/RecordPage/PageAction.js';

/** Opens the site's client report, for the period of its History tab if one was chosen. */
export const ClientReportAction = ({ site }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { from, to } = useRoute().params;
  return (
    <PageAction
      icon="share-variant-outline"
      title={t('clientReports.report')}
      onPress={() =>
        navigation.navigate('ClientReport', { id: site.id, from, to })
      }
    />
  );
};
