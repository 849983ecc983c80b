import { doneTasksOf } from '@tidyround/domain/interventions/tasks';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { TaskCheckbox } from '../Controls/TaskCheckbox.js';

const ReadOnlyTask = ({ task, isChecked }) => {
  const { t } = useTranslation();
  return (
    <Line gap={13} style={{ paddingStart: 3, paddingVertical: 4 }}>
      <Icon
        name={isChecked ? 'check' : 'close'}
        tone={isChecked ? 'good' : 'warning'}
      />
      <Column fill>
        <Text>{task}</Text>
      </Column>
      {!isChecked && (
        <Text variant="secondary" tone="warning">
          {t('interventions.notTicked')}
        </Text>
      )}
    </Line>
  );
};

export const Tasks = ({ intervention, workTimes, isEditable }) => {
  const { t } = useTranslation();
  const { id, tasks } = intervention;
  const doneTasks = doneTasksOf(intervention, workTimes);
  const Task = isEditable ? TaskCheckbox : ReadOnlyTask;
  if (tasks.length === 0) return null;

  return (
    <Section
      icon="format-list-checks"
      title={t('fieldNames.doneTasks')}
      aside={t('interventions.tasksDone', {
        done: doneTasks.length,
        total: tasks.length,
      })}
    >
      <Column>
        {tasks.map(task => (
          <Task
            key={task}
            interventionId={id}
            task={task}
            isChecked={doneTasks.includes(task)}
          />
        ))}
      </Column>
    </Section>
  );
};
