import { tickTasks } from '@tidyround/domain/interventions/tasks';
import { CheckRow } from '../../../Controls/CheckRow.js';
import { useRun } from '../../../Hooks/useCommands.js';

export const TaskCheckbox = ({ interventionId, task, isChecked }) => {
  const run = useRun();
  // The write contains only `task`, so it cannot revert a colleague's tick.
  const toggleTask = () =>
    run(tickTasks, {
      id: interventionId,
      doneTasks: isChecked ? [] : [task],
      base: { doneTasks: isChecked ? [task] : [] },
    });
  return <CheckRow title={task} isChecked={isChecked} onPress={toggleTask} />;
};
