import { photoIdsOf } from '@tidyround/domain/photos/attachments';
import { moveRequest } from '@tidyround/domain/requests/processing';
import {
  isComplaint,
  isUnresolved,
  nextStatusOf,
} from '@tidyround/domain/requests/requests';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { StatusChip } from '../../Controls/Chips.js';
import { Divider, Line } from '../../Controls/Layout.js';
import { PersonRow } from '../../Controls/PersonRow.js';
import { PhotoSection } from '../../Controls/Photos/PhotoSection.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { Text } from '../../Controls/Text.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecord } from '../../Hooks/useRecords.js';
import { useOpenPage } from '../../Navigation/useOpenPage.js';
import { Complaint } from '../Complaints/Complaint.js';
import { NewComplaintCard } from '../Complaints/NewComplaintCard.js';
import { NextStep } from './Controls/NextStep.js';
import { RequestStatus } from './Controls/RequestStatus.js';
import { WithdrawButton } from './Controls/WithdrawButton.js';
import { TYPE_LOOKS } from './looks.js';
import { Absence } from './Pages/Absence.js';
import { Assignee } from './Pages/Assignee.js';
import { RequestHistory } from './Pages/RequestHistory.js';
import { ReturnableVisits } from './Pages/ReturnableVisits.js';

const Request = ({ record: request }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, subject, description } = request;
  const site = useRecord('sites', request.siteId)?.name;
  const openSite = useOpenPage('sites', request.siteId);
  const isProcessor = useCan(moveRequest, request);

  return (
    <Screen
      title={t('requests.request')}
      footer={
        isProcessor && nextStatusOf(request) && <NextStep request={request} />
      }
    >
      <Card>
        <Text variant="heading">{subject}</Text>
        <Line wrap gap={6}>
          <StatusChip
            label={t(`requests.types.${type}`)}
            {...TYPE_LOOKS[type]}
          />
          <RequestStatus request={request} />
        </Line>
        {Boolean(description) && <Text selectable>{description}</Text>}
        <Divider />
        <PersonRow
          userId={request.authorId}
          subtitle={capitalise(format.dayAndTime(request.createdAt))}
        />
        {Boolean(site) && (
          <Row icon="office-building-outline" title={site} onPress={openSite} />
        )}
        <Assignee request={request} isProcessor={isProcessor} />
      </Card>
      {type === 'absence' && (
        <Absence request={request} isProcessor={isProcessor} />
      )}
      {type === 'absence' && isProcessor && (
        <ReturnableVisits request={request} />
      )}
      <PhotoSection ids={photoIdsOf(request)} />
      {type === 'incident' && isProcessor && isUnresolved(request) && (
        <NewComplaintCard requestId={request.id} />
      )}
      <RequestHistory request={request} />
      <WithdrawButton request={request} />
    </Screen>
  );
};

const RequestOrComplaint = props =>
  isComplaint(props.record) ? <Complaint {...props} /> : <Request {...props} />;

export const RequestScreen = withRecord(
  'requests',
  'requests.request',
  RequestOrComplaint,
);
