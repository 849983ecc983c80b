import { isLead } from '@tidyround/domain/people/roles';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { Divider } from '../../Controls/Layout.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { Row } from '../../Controls/Row.js';
import { joinLabels } from '../../Controls/Text.js';
import { useMe, useRecordSelector, useWhere } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { selectDueWork } from '../Interventions/selectors.js';
import { CurrentWork } from './Today/CurrentWork.js';
import { DueWorkRow } from './Today/DueWorkRow.js';
import { OtherVisits } from './Today/OtherVisits.js';
import { TeamDay } from './Today/TeamDay.js';
import { useTodaysVisits } from './Today/useTodaysVisits.js';

const Heading = ({ subtitle }) => {
  const { t } = useTranslation();
  const open = useOpen();
  return (
    <Row
      icon="calendar-today"
      title={t('home.widgets.assignments')}
      subtitle={subtitle || t('planning.none.today')}
      onPress={() => open('Planning', {})}
    />
  );
};

const AgentCard = ({
  visits,
  expectedVisits,
  activeIntervention,
  nextVisit,
}) => {
  const { t } = useTranslation();
  const currentId = (activeIntervention ?? nextVisit)?.id;
  const total = expectedVisits.length;
  const done = expectedVisits.filter(({ state }) => state === 'done').length;
  const dueWork = useRecordSelector(selectDueWork, useMe().id, useToday());
  return (
    <Card isWidget>
      {currentId && (
        <>
          <CurrentWork
            activeIntervention={activeIntervention}
            nextVisit={nextVisit}
          />
          <Divider />
        </>
      )}
      <Heading
        subtitle={joinLabels(
          total > 0 && t('planning.doneOf', { done, total }),
          dueWork.length > 0 &&
            t('common.extraJobs', { count: dueWork.length }),
        )}
      />
      <ShowMore
        first={3}
        items={dueWork}
        renderItem={intervention => <DueWorkRow intervention={intervention} />}
      />
      <OtherVisits
        visits={visits.filter(({ id }) => id !== currentId)}
        showsNextDay={!currentId}
      />
    </Card>
  );
};

const LeadCard = ({ expectedVisits, activeIntervention, nextVisit }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const teams = useWhere('teams', { supervisorId: useMe().id });
  const count = expectedVisits.length;
  const team = teams.length === 1 && teams[0].name;
  return (
    <Card isWidget>
      <Heading
        subtitle={
          count > 0 && joinLabels(team, t('planning.visits', { count }))
        }
      />
      {count > 0 ? (
        <TeamDay visits={expectedVisits} />
      ) : (
        <Button
          small
          kind="outline"
          icon="plus"
          title={t('planning.planFirst')}
          onPress={() => open('AssignmentForm')}
        />
      )}
      {(activeIntervention || nextVisit) && (
        <>
          <Divider />
          <CurrentWork
            activeIntervention={activeIntervention}
            nextVisit={nextVisit}
          />
        </>
      )}
    </Card>
  );
};

export const TodayWidget = () => {
  const day = useTodaysVisits();
  return isLead(useMe()) ? <LeadCard {...day} /> : <AgentCard {...day} />;
};
