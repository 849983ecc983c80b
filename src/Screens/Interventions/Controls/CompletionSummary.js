import {
  isClockOpen,
  workedMinutes,
} from '@tidyround/domain/interventions/clock';
import { workTimesOf } from '@tidyround/domain/interventions/interventions';
import { doneTasksOf } from '@tidyround/domain/interventions/tasks';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from 'react-i18next';
import { useMinute } from '../../../Context/Clock.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Text } from '../../../Controls/Text.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';

/** What to know before completing: the time so far, unticked tasks, and who is still at work. */
export const CompletionSummary = ({ intervention }) => {
  const { t } = useTranslation();
  const records = useRecords();
  const me = useMe();
  const now = useMinute();
  const { siteId, sectorId, agentIds, tasks } = intervention;
  const times = workTimesOf(records, intervention);
  const mine = times.find(({ userId }) => userId === me.id);
  const done = doneTasksOf(intervention, times);
  const unticked = tasks.filter(task => !done.includes(task));
  const names = times
    .filter(time => time !== mine && isClockOpen(time.events))
    .map(({ userId }) => records.get('users', userId)?.displayName)
    .join(', ');
  const stopsClocks = !mine && !agentIds.includes(me.id);

  return (
    <>
      <Row
        icon="office-building-outline"
        title={records.get('sites', siteId)?.name}
        subtitle={records.get('sectors', sectorId)?.name}
        aside={
          mine && (
            <Text variant="heading">
              {formatMinutes(workedMinutes(mine.events, now))}
            </Text>
          )
        }
      />
      {unticked.length > 0 && (
        <Note tone="warning">
          {[
            t('interventions.unticked', { count: unticked.length }),
            ...unticked,
          ].join('\n• ')}
        </Note>
      )}
      {tasks.length > 0 && unticked.length === 0 && (
        <Note tone="good">{t('interventions.allTicked')}</Note>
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
