import { isLead } from '@tidyround/domain/people/roles';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { Divider } from '../../Controls/Layout.js';
import { Row } from '../../Controls/Row.js';
import { dotted } from '../../Controls/Text.js';
import { useMe, useWhere } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { CurrentVisit } from './Today/CurrentVisit.js';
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

const AgentCard = ({ visits, expected, current }) => {
  const { t } = useTranslation();
  const total = expected.length;
  const done = expected.filter(({ state }) => state === 'done').length;
  return (
    <Card isWidget>
      {current && (
        <>
          <CurrentVisit visit={current} />
          <Divider />
        </>
      )}
      <Heading subtitle={total > 0 && t('planning.doneOf', { done, total })} />
      <OtherVisits
        visits={visits.filter(visit => visit !== current)}
        showsNextDay={!current}
      />
    </Card>
  );
};

const LeadCard = ({ expected, current }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const teams = useWhere('teams', { supervisorId: useMe().id });
  const count = expected.length;
  const team = teams.length === 1 && teams[0].name;
  return (
    <Card isWidget>
      <Heading
        subtitle={count > 0 && dotted(team, t('planning.visits', { count }))}
      />
      {count > 0 ? (
        <TeamDay visits={expected} />
      ) : (
        <Button
          small
          kind="outline"
          icon="plus"
          title={t('planning.planFirst')}
          onPress={() => open('AssignmentForm')}
        />
      )}
      {current && (
        <>
          <Divider />
          <CurrentVisit visit={current} />
        </>
      )}
    </Card>
  );
};

export const TodayWidget = () => {
  const day = useTodaysVisits();
  return isLead(useMe()) ? <LeadCard {...day} /> : <AgentCard {...day} />;
};
