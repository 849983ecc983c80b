import { getWorkedMs } from '@tidyround/domain/interventions/clock';
import { roundToMinutes } from '@tidyround/domain/interventions/intervals';
import { workTimesOf } from '@tidyround/domain/interventions/interventions';
import { doneTasksOf } from '@tidyround/domain/interventions/tasks';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useMinute } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Column } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Text } from '../../../Controls/Text.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import {
  selectClockControl,
  selectColleagueNames,
  selectInterventionNames,
} from '../selectors.js';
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
  const me = useMe();
  const now = useMinute();
  const { siteName, sectorName } = useRecordSelector(
    selectInterventionNames,
    intervention,
  );
  const workTimes = useRecordSelector(workTimesOf, intervention);
  const ownTime = workTimes.find(({ userId }) => userId === me.id);
  const names = useRecordSelector(selectColleagueNames, intervention, me.id, [
    'running',
    'paused',
  ]);
  const { stopsCrewClocks } = useRecordSelector(
    selectClockControl,
    intervention,
    me,
  );

  return (
    <>
      <Row
        icon="office-building-outline"
        title={siteName}
        subtitle={sectorName}
        aside={
          ownTime && (
            <Text variant="heading">
              {formatMinutes(roundToMinutes(getWorkedMs(ownTime, now)), t)}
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
            stopsCrewClocks
              ? 'interventions.stopsClocks'
              : 'interventions.othersGoOn',
            { names },
          )}
        </Note>
      )}
    </>
  );
};
