import { useNavigation } from '@react-navigation/native';
import { isUnavailable } from '@tidyround/domain/planning/attendance';
import { joinList } from '@tidyround/domain/text/joinList';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Line } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { formatUnbrokenSlot } from '../../Planning/formatSlot.js';
import { CoverAnswerRow } from './CoverAnswerRow.js';
import { selectCoverAnswers } from './selectors.js';

// The replacement may have become unavailable too.
const selectAvailableNames = (records, assignment, date) =>
  joinList(
    (assignment?.agentIds ?? [])
      .filter(userId => !isUnavailable(records, userId, date))
      .map(userId => records.get('users', userId)?.displayName),
  );

export const CoverVisitItem = ({ assignmentId, date, isCovered, onChoose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const assignment = useRecord('assignments', assignmentId);
  const site = useRecord('sites', assignment?.siteId);
  const names = useRecordSelector(selectAvailableNames, assignment, date);
  const answers = Object.entries(
    useRecordSelector(selectCoverAnswers, assignment),
  );
  if (!assignment) return null;
  const { id } = assignment;
  const isAwaitingAnswer = answers.some(([, status]) => status === 'asked');

  return (
    <Card style={{ marginStart: 16 }}>
      <Row
        title={site?.name}
        subtitle={joinLabels(
          capitalise(format.date(date, 'weekdayShort')),
          formatUnbrokenSlot(assignment),
        )}
        onPress={() => navigation.navigate('Visit', { id, date })}
        action={
          !isCovered && (
            <Button
              small
              kind="outline"
              title={t('cover.giveTo')}
              onPress={onChoose}
            />
          )
        }
      />
      {isCovered && (
        <Line wrap gap={4}>
          {names ? (
            <StatusChip
              icon={isAwaitingAnswer ? 'clock-outline' : 'check'}
              tone={isAwaitingAnswer ? 'muted' : 'good'}
              label={t('cover.coveredBy', { names })}
            />
          ) : (
            <StatusChip
              icon="alert-outline"
              tone="warning"
              label={t('cover.replacementAbsent')}
            />
          )}
          <SyncMark id={id} />
        </Line>
      )}
      {answers.map(([userId, status]) => (
        <CoverAnswerRow key={userId} userId={userId} status={status} />
      ))}
    </Card>
  );
};
