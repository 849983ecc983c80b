import { isClockOpen } from '@tidyround/domain/interventions/clock';
import { getCountedTime } from '@tidyround/domain/interventions/countedTime';
import { doneTasksOf } from '@tidyround/domain/interventions/tasks';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useMinute } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Column } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Text } from '../../../Controls/Text.js';
import { useMe, useWhere } from '../../../Hooks/useRecords.js';
import { usePlanWords } from '../../Planning/usePlanWords.js';
import { TaskCheckbox } from './TaskCheckbox.js';

const RemainingTasks = ({ intervention, workTimes }) => {
  const { t } = useTranslation();
  const { id, tasks } = intervention;
  const doneTasks = doneTasksOf(intervention, workTimes);
  const remainingTasks = tasks.filter(task => !doneTasks.includes(task));
  const count = remainingTasks.length;
  // Fixed at mount, so that a tick does not move the other rows.
  const [listedTasks] = useState(remainingTasks);

  return (
    <Column>
      {count > 0 ? (
        <Note tone="warning">{t('interventions.unticked', { count })}</Note>
      ) : (
        <Note tone="good">{t('interventions.allTicked')}</Note>
      )}
      {listedTasks.map(task => (
        <TaskCheckbox
          key={task}
          interventionId={id}
          task={task}
          isChecked={doneTasks.includes(task)}
        />
      ))}
    </Column>
  );
};

/** Shows the user's worked time, the unticked tasks and the colleagues whose clocks are open. */
export const CompletionSummary = ({ intervention }) => {
  const { t } = useTranslation();
  const labels = usePlanWords();
  const me = useMe();
  const now = useMinute();
  const workTimes = useWhere('work-times', { interventionId: intervention.id });
  const ownTime = workTimes.find(({ userId }) => userId === me.id);
  const names = workTimes
    .filter(workTime => workTime !== ownTime && isClockOpen(workTime))
    .map(({ userId }) => labels.nameOf(userId))
    .join(', ');
  const stopsClocks = !ownTime && !intervention.agentIds.includes(me.id);

  return (
    <>
      <Row
        icon="office-building-outline"
        title={labels.site(intervention)}
        subtitle={labels.sector(intervention)}
        aside={
          ownTime && (
            <Text variant="heading">
              {formatMinutes(getCountedTime(ownTime, now).workedMin)}
            </Text>
          )
        }
      />
      {intervention.tasks.length > 0 && (
        <RemainingTasks intervention={intervention} workTimes={workTimes} />
      )}
      {Boolean(names) && (
        <Note icon="account-clock-outline">
          {t(
            stopsClocks
              ? 'interventions.stopsClocks'
              : 'interventions.othersGoOn',
            { names },
          )}
        </Note>
      )}
    </>
  );
};
