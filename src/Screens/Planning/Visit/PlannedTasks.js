import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Icon } from '../../../Controls/Icon.js';
import { Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useRecord } from '../../../Hooks/useRecords.js';

export const TaskList = ({ tasks }) =>
  tasks.map(task => (
    <Line key={task} gap={10}>
      <Icon name="circle-small" size={28} tone="brand" />
      <Text>{task}</Text>
    </Line>
  ));

/** What there is to do. The ticks are on the intervention. */
export const PlannedTasks = ({ visit }) => {
  const { t } = useTranslation();
  const work = useRecord('interventions', visit.id);
  const sector = useRecord('sectors', visit.assignment.sectorId);
  const tasks = (work ?? sector)?.tasks ?? [];
  if (tasks.length === 0) return null;

  return (
    <Section
      icon="format-list-checks"
      title={t('fieldNames.doneTasks')}
      aside={String(tasks.length)}
    >
      <TaskList tasks={tasks} />
    </Section>
  );
};
