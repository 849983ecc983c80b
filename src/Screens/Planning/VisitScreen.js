import { isClosedState } from '@tidyround/domain/planning/closedDays';
import {
  findPlannedVisit,
  nearestVisit,
} from '@tidyround/domain/planning/visits';
import { useMemo } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { EmptyState, LoadFailure, Loading } from '../../Controls/States.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { AnnouncementCards } from '../Announcements/AnnouncementCards.js';
import { CancelVisitButton } from '../Interventions/Controls/CancelVisitButton.js';
import { WorkActions } from '../Interventions/Controls/WorkActions.js';
import { useSteps } from '../Interventions/useSteps.js';
import { UnstartedVisitReports } from '../Reports/Pages/UnstartedVisitReports.js';
import { CoverQuestions } from '../Requests/Cover/CoverQuestions.js';
import { HistoryNote } from './Controls/HistoryNote.js';
import { SiteInstructions } from './Controls/SiteInstructions.js';
import { dateParam } from './dateParam.js';
import { selectIntervention } from './selectors.js';
import { useVisitStates } from './useVisits.js';
import { Crew } from './Visit/Crew.js';
import { LeadButtons } from './Visit/LeadButtons.js';
import { PlannedTasks } from './Visit/PlannedTasks.js';
import { usePlanChanges } from './Visit/usePlanChanges.js';
import { VisitSummary } from './Visit/VisitSummary.js';

const PlannedVisit = ({ visit, history }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const changes = usePlanChanges(visit);
  const { timeZone } = useFormat();
  const intervention = useRecordSelector(selectIntervention, visit, timeZone);
  const isWorkable =
    !isClosedState(visit.state) && visit.assignment.agentIds.length > 0;
  const footer = useSteps(intervention).length > 0 && isWorkable && (
    <WorkActions
      intervention={intervention}
      onStarted={id => open('Intervention', { id })}
    />
  );
  const edit = changes.edit && {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: changes.edit.onPress,
  };

  return (
    <Screen title={t('planning.assignment')} action={edit} footer={footer}>
      <HistoryNote {...history} />
      <CoverQuestions visitId={visit.id} />
      <VisitSummary visit={visit} />
      <AnnouncementCards siteId={visit.assignment.siteId} />
      <SiteInstructions siteId={visit.assignment.siteId} />
      <Crew visit={visit} />
      <LeadButtons visit={visit} changes={changes} />
      {isWorkable && <UnstartedVisitReports intervention={intervention} />}
      <PlannedTasks visit={visit} />
      {isWorkable && <CancelVisitButton intervention={intervention} />}
      {changes.sheet}
    </Screen>
  );
};

const NoVisit = ({ date, history }) => {
  const { t } = useTranslation();
  const open = useOpen();
  if (history.isLoading) return <Loading />;
  if (history.error)
    return <LoadFailure error={history.error} onRetry={history.reload} />;
  return (
    <EmptyState
      icon="calendar-remove-outline"
      message={t('planning.gone')}
      hint={t('planning.goneHint')}
      action={{
        title: t('planning.open'),
        onPress: () => open('Planning', { date }),
      }}
    />
  );
};

const Visit = ({ record, route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const asked = dateParam(route);
  const date = useMemo(
    () => asked ?? nearestVisit(record, today)?.date ?? record.date,
    [asked, record, today],
  );
  const visit = useRecordSelector(findPlannedVisit, record.id, date);
  const day = visit?.date ?? date;
  const { visits, history } = useVisitStates(visit ? [visit] : [], day, day);

  return visits.length > 0 ? (
    <PlannedVisit visit={visits[0]} history={history} />
  ) : (
    <Screen title={t('planning.assignment')}>
      <NoVisit date={date} history={history} />
    </Screen>
  );
};

export const VisitScreen = withRecord(
  'assignments',
  'planning.assignment',
  Visit,
);
