import {
  interventions,
  workTimesOf,
} from '@tidyround/domain/interventions/interventions';
import { windowStart } from '@tidyround/domain/records/window';
import { useCallback } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { Note } from '../../Controls/Note.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { Text } from '../../Controls/Text.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { useRemoteQuery } from '../../Hooks/useRemoteQuery.js';
import { useRuleContext } from '../../Hooks/useRuleContext.js';
import { AnnouncementCards } from '../Announcements/AnnouncementCards.js';
import { ClientSharing } from '../ClientReports/ClientSharing.js';
import { VisitProofButton } from '../ClientReports/VisitProofButton.js';
import { SiteInstructions } from '../Planning/Controls/SiteInstructions.js';
import { ReworkSource } from '../Rework/ReworkSource.js';
import { useInterventionMenu } from './Controls/InterventionMenu.js';
import { WorkActions } from './Controls/WorkActions.js';
import { ClockNote } from './Pages/ClockNote.js';
import { CrewTime } from './Pages/CrewTime.js';
import { LinkedCheck } from './Pages/LinkedCheck.js';
import { Summary } from './Pages/Summary.js';
import { Tasks } from './Pages/Tasks.js';
import { WorkReports } from './Pages/WorkReports.js';
import { WorkTimeline } from './Pages/WorkTimeline.js';
import {
  getDisplayStatus,
  selectCrewTimes,
  selectRetentionDate,
} from './selectors.js';
import { useSteps } from './useSteps.js';

// Work from before the device's window comes without its times and reports.
const useOlderDetails = intervention => {
  const { id } = intervention;
  const { history } = useUserSession();
  const firstDay = windowStart(interventions, useMe().role, useToday());
  const load = useCallback(
    () =>
      Promise.all(
        ['work-times', 'reports'].map(entity =>
          history.fetchList(entity, { interventionId: id }),
        ),
      ),
    [history, id],
  );
  const retentionDate = useRecordSelector(selectRetentionDate, intervention);
  const isOlder = (retentionDate ?? firstDay) < firstDay;
  return useRemoteQuery(isOlder && load);
};

const Intervention = ({ record: intervention }) => {
  const { t } = useTranslation();
  const { id, siteId, description, cancelReason, checkId } = intervention;
  const workTimes = useRecordSelector(workTimesOf, intervention);
  const crewTimes = useRecordSelector(
    selectCrewTimes,
    intervention,
    useRuleContext(),
  );
  const steps = useSteps(intervention);
  const menu = useInterventionMenu(intervention);
  const older = useOlderDetails(intervention);
  const work = { intervention, workTimes };
  const isFlagged = crewTimes.some(({ entry }) => entry.flags.length > 0);

  return (
    <Screen
      title={t('interventions.intervention')}
      action={menu.action}
      footer={steps.length > 0 && <WorkActions intervention={intervention} />}
    >
      <Summary {...work} />
      {Boolean(older.error) && (
        <Note tone="warning">{t('interventions.olderOffline')}</Note>
      )}
      {getDisplayStatus(intervention) === 'cancelled' &&
        Boolean(cancelReason) && (
          <Note tone="warning" icon="cancel">
            {t('interventions.cancelledFor', { reason: cancelReason })}
          </Note>
        )}
      <ClockNote intervention={intervention} steps={steps} />
      {isFlagged && (
        <CrewTime intervention={intervention} crewTimes={crewTimes} />
      )}
      {Boolean(description) && (
        <Section icon="text" title={t('fieldNames.description')}>
          <Text selectable>{description}</Text>
        </Section>
      )}
      {intervention.adHoc && (
        <ClientSharing entity="interventions" record={intervention} />
      )}
      <LinkedCheck id={checkId} />
      <ReworkSource intervention={intervention} />
      {steps.length > 0 && <AnnouncementCards siteId={siteId} />}
      {steps.length > 0 && <SiteInstructions siteId={siteId} />}
      <Tasks {...work} isEditable={steps.length > 0} />
      <WorkTimeline {...work} />
      <WorkReports interventionId={id} />
      {!isFlagged && (
        <CrewTime intervention={intervention} crewTimes={crewTimes} />
      )}
      <VisitProofButton intervention={intervention} />
      {menu.sheet}
    </Screen>
  );
};

export const InterventionScreen = withRecord(
  'interventions',
  'interventions.intervention',
  Intervention,
);
