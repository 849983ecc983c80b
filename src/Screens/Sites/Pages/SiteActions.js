import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import { PageAction } from '../../../Controls/RecordPage/PageAction.js';
import { AnnounceAction } from '../../Announcements/AnnounceAction.js';
import { ClientReportAction } from '../../ClientReports/ClientReportAction.js';
import { ComplaintAction } from '../../Complaints/ComplaintAction.js';
import { LabelAction } from '../../Presence/LabelAction.js';

export const SiteActions = ({ site }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <LabelAction site={site} />
      <AnnounceAction site={site} />
      {site.active && (
        <PageAction
          icon="star-check-outline"
          title={t('quality.checkShort')}
          label={t('planning.newCheck')}
          onPress={() =>
            navigation.navigate('CheckForm', {
              siteId: site.id,
              sectorId: site.id,
            })
          }
        />
      )}
      <ComplaintAction site={site} />
      <ClientReportAction site={site} />
    </>
  );
};
