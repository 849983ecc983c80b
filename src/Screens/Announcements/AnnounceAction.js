import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../Context/Language.js';
import { PageAction } from '../../Controls/RecordPage/PageAction.js';

export const AnnounceAction = ({ site }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!site.active) return null;
  return (
    <PageAction
      icon="bullhorn-outline"
      title={t('announcements.announce')}
      onPress={() =>
        navigation.navigate('AnnouncementForm', { siteId: site.id })
      }
    />
  );
};
