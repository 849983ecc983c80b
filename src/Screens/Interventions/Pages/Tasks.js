import { doneTasksOf, tickTasks } from '@tidyround/domain/interventions/tasks';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../Controls/Card.js';
import { CheckRow } from '../../../Controls/CheckRow.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useRun } from '../../../Hooks/useCommands.js';

const PastTask = ({ title, isChecked }) => {
  const { t } = useTranslation();
  return (
    <Line gap={13} style={{ paddingStart: 3, paddingVertical: 4 }}>
      <Icon
        name={isChecked ? 'check' : 'close'}
        tone={isChecked ? 'good' : 'warning'}
      />
      <Column fill>
        <Text>{title}</Text>
      </Column>
      {!isChecked && (
        <Text variant="secondary" tone="warning">
          {t('interventions.notTicked')}
        </Text>
      )}
    </Line>
  );
};

export const Tasks = ({ intervention, times, isEditable }) => {
  const { t } = useTranslation();
  const run = useRun();
  const { id, tasks } = intervention;
  const done = doneTasksOf(intervention, times);
  const Task = isEditable ? CheckRow : PastTask;
  if (tasks.length === 0) return null;

  // A write names only its own task, so it cannot undo a colleague's tick.
  const toggle = task => {
    const [seen, doneTasks] = done.includes(task) ? [[task], []] : [[], [task]];
    return run(tickTasks, { id, doneTasks, base: { doneTasks: seen } });
  };

  return (
    <Section
      icon="format-list-checks"
      title={t('fieldNames.doneTasks')}
      aside={t('interventions.tasksDone', {
        done: done.length,
        total: tasks.length,
      })}
    >
      <Column>
        {tasks.map(task => (
          <Task
            key={task}
            title={task}
            isChecked={done.includes(task)}
            onPress={() => toggle(task)}
          />
        ))}
      </Column>
    </Section>
  );
};
