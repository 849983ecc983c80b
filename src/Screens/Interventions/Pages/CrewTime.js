import { getCountedTime } from '@tidyround/domain/interventions/countedTime';
import {
  plannedMinutes,
  workTimeOf,
} from '@tidyround/domain/interventions/workTimes';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useMinute } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Section } from '../../../Controls/Card.js';
import { Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import {
  CorrectButton,
  useCorrection,
} from '../../Hours/Controls/Correction.js';
import { Flags } from '../../Hours/Controls/Flags.js';
import { useClockWording } from '../../Hours/wording.js';

const Member = ({ intervention, userId, onCorrect }) => {
  const { t } = useTranslation();
  const records = useRecords();
  const format = useFormat();
  const wordClock = useClockWording();
  const nameOf = id => records.get('users', id)?.displayName;
  const workTime = workTimeOf(records, intervention, userId);
  const hasBegun = intervention.status !== 'planned';
  const entry = {
    userId,
    interventionId: intervention.id,
    siteId: intervention.siteId,
    date: intervention.date,
    plannedMin: plannedMinutes(intervention),
    ...getCountedTime(workTime, useMinute()),
  };

  return (
    <>
      <Row
        leading={<Avatar name={nameOf(userId)} size={38} />}
        title={nameOf(userId)}
        subtitle={wordClock(entry) ?? t('hours.noTime')}
        aside={
          hasBegun && (
            <Text variant="title">{formatMinutes(entry.workedMin)}</Text>
          )
        }
        action={hasBegun && <CorrectButton entry={entry} onPress={onCorrect} />}
      />
      {entry.flags.length > 0 && (
        <Line wrap gap={6}>
          <Flags entry={entry} />
        </Line>
      )}
      {workTime.corrections.map(({ id, workedMin, reason, by, at }) => (
        <Note key={id} icon="pencil-outline">
          {t('hours.correctionNote', {
            recorded: formatMinutes(entry.recordedMin),
            corrected: formatMinutes(workedMin),
            name: nameOf(by),
            when: format.dayAndTime(at),
            reason,
          })}
        </Note>
      ))}
    </>
  );
};

export const CrewTime = ({ intervention, times }) => {
  const { t } = useTranslation();
  const correction = useCorrection();
  const userIds = new Set([
    ...intervention.agentIds,
    ...times.map(({ userId }) => userId),
  ]);
  return (
    <Section icon="account-clock-outline" title={t('interventions.crewTime')}>
      {[...userIds].map(userId => (
        <Member
          key={userId}
          intervention={intervention}
          userId={userId}
          onCorrect={correction.open}
        />
      ))}
      {correction.sheet}
    </Section>
  );
};
