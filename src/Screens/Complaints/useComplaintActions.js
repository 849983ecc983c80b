import { useNavigation } from '@react-navigation/native';
import { isClosed } from '@tidyround/domain/interventions/interventions';
import { moveRequest } from '@tidyround/domain/requests/processing';
import { isUnresolved } from '@tidyround/domain/requests/requests';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Line } from '../../Controls/Layout.js';
import { useRun } from '../../Hooks/useCommands.js';
import { useAttempt } from '../../Hooks/useFailure.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { PlanReworkButton } from '../Rework/PlanReworkButton.js';
import { selectReworkEnd, selectReworks } from '../Rework/selectors.js';
import { ShareProofButton } from './ShareProofButton.js';

const ReworkAction = ({ complaint, ...buttonProps }) => (
  <PlanReworkButton
    link={{ requestId: complaint.id }}
    siteId={complaint.siteId}
    texts={[complaint.subject, complaint.description]}
    {...buttonProps}
  />
);

const ResolveAction = ({ complaint: { id, status }, ...buttonProps }) => {
  const { t } = useTranslation();
  const { submitAll } = useUserSession();
  const attempt = useAttempt();
  // A write advances a request by one status.
  const writes = [
    status === 'open' && [moveRequest, { id, status: 'in_progress' }],
    [moveRequest, { id, status: 'resolved' }],
  ].filter(Boolean);
  return (
    <Button
      icon="check"
      title={t('requests.moves.resolved')}
      onPress={() => attempt(() => submitAll(writes), t('complaints.resolved'))}
      {...buttonProps}
    />
  );
};

const RecheckAction = ({ complaint: { siteId }, ...buttonProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="star-check-outline"
      title={t('quality.recheck')}
      onPress={() => navigation.push('CheckForm', { siteId })}
      {...buttonProps}
    />
  );
};

const CloseAction = ({ complaint: { id }, ...buttonProps }) => {
  const { t } = useTranslation();
  const run = useRun();
  return (
    <Button
      icon="archive-outline"
      title={t('complaints.close')}
      onPress={() =>
        run(moveRequest, { id, status: 'closed' }, t('complaints.saved'))
      }
      {...buttonProps}
    />
  );
};

/** By stage, the main action and then the secondary ones. */
const ACTIONS = {
  unplanned: [ReworkAction, ResolveAction],
  planned: [null, ReworkAction, ResolveAction],
  reworked: [ResolveAction, ReworkAction, RecheckAction],
  resolved: [ShareProofButton, RecheckAction, CloseAction],
  closed: [ShareProofButton, RecheckAction],
};

const selectStage = (records, complaint) => {
  if (!isUnresolved(complaint)) return complaint.status;
  const link = { requestId: complaint.id };
  if (selectReworkEnd(records, link)) return 'reworked';
  return selectReworks(records, link).every(isClosed) ? 'unplanned' : 'planned';
};

/** Returns the `mainButton`, if any, and the `secondaryButtons` of a lead who processes `complaint`. */
export const useComplaintActions = complaint => {
  const [MainAction, ...secondaryActions] =
    ACTIONS[useRecordSelector(selectStage, complaint)];
  return {
    mainButton: MainAction && <MainAction fill complaint={complaint} />,
    secondaryButtons: (
      <Line wrap gap={10}>
        {secondaryActions.map((Action, index) => (
          <Action
            key={index}
            small
            kind="outline"
            style={{ flexGrow: 1 }}
            complaint={complaint}
          />
        ))}
      </Line>
    ),
  };
};
