import { useRoute } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import { PageAction } from '../../../Controls/RecordPage/PageAction.js';
import { useShareFile } from '../../../Hooks/useShareFile.js';
import { usePeriod } from '../../Insights/useInsights.js';

/** Shares the site's service summary for the period of its History tab. */
export const ClientPdfAction = ({ site }) => {
  const { t } = useTranslation();
  const share = useShareFile();
  const period = usePeriod(useRoute().params);
  const fileName = `${site.name} ${period.from} ${period.to}`;
  const request = { path: `/sites/${site.id}/pdf`, params: period };
  return (
    <PageAction
      icon="share-variant-outline"
      title={t('insights.clientPdf')}
      onPress={() => share(fileName, 'pdf', request)}
    />
  );
};
