import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import { PageAction } from '../../../Controls/RecordPage/PageAction.js';
import { useMe } from '../../../Hooks/useRecords.js';

export const PersonActions = ({ user }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isMe = useMe().id === user.id;
  return (
    <>
      {user.active && !isMe && (
        <>
          <PageAction
            icon="account-switch-outline"
            title={t('pages.absence')}
            onPress={() => navigate('Cover', { agentId: user.id })}
          />
          <PageAction
            icon="calendar-account-outline"
            title={t('pages.appointment')}
            onPress={() => navigate('AppointmentForm', { agentId: user.id })}
          />
        </>
      )}
      {!user.erasedAt && (
        <PageAction
          icon="account-arrow-right-outline"
          title={t('handovers.title')}
          onPress={() => navigate('Handover', { userId: user.id })}
        />
      )}
    </>
  );
};
