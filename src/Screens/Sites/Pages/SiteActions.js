import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import { PageAction } from '../../../Controls/RecordPage/PageAction.js';
import { ClientPdfAction } from '../Controls/ClientPdfAction.js';

export const SiteActions = ({ site }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {site.active && (
        <PageAction
          icon="star-check-outline"
          title={t('planning.newCheck')}
          onPress={() =>
            navigation.navigate('CheckForm', {
              siteId: site.id,
              sectorId: site.id,
            })
          }
        />
      )}
      <ClientPdfAction site={site} />
    </>
  );
};
