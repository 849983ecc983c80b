import { moveRequest } from '@tidyround/domain/requests/processing';
import { useTranslation } from '../../Context/Language.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { useCan } from '../../Hooks/useCommands.js';
import { ClientSharing } from '../ClientReports/ClientSharing.js';
import { WithdrawButton } from '../Requests/Controls/WithdrawButton.js';
import { RequestHistory } from '../Requests/Pages/RequestHistory.js';
import { ReworkSummary } from '../Rework/ReworkSummary.js';
import { ComplaintSummary } from './ComplaintSummary.js';
import { useComplaintActions } from './useComplaintActions.js';

/** What the Request route shows for a complaint. */
export const Complaint = ({ record: complaint, navigation }) => {
  const { t } = useTranslation();
  const isProcessor = useCan(moveRequest, complaint);
  const { mainButton, secondaryButtons } = useComplaintActions(complaint);
  const edit = isProcessor && {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('ComplaintForm', { id: complaint.id }),
  };

  return (
    <Screen
      title={t('requests.types.complaint')}
      action={edit}
      footer={isProcessor && mainButton}
    >
      <ComplaintSummary complaint={complaint} isProcessor={isProcessor} />
      <ReworkSummary source={complaint} linkField="requestId" />
      {isProcessor && secondaryButtons}
      <ClientSharing entity="requests" record={complaint} />
      <RequestHistory request={complaint} />
      <WithdrawButton request={complaint} />
    </Screen>
  );
};
