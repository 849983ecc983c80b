import { useNavigation } from '@react-navigation/native';
import { getClosedState } from '@tidyround/domain/planning/closedDays';
import { indexAssignmentsByUser } from '@tidyround/domain/planning/conflicts';
import { expandVisits } from '@tidyround/domain/planning/visits';
import { listPreviousDays } from '@tidyround/domain/requests/absences';
import { countDaysBetween } from '@tidyround/domain/time/dates';
import { useState } from 'react';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button, IconButton } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { AmendAbsenceSheet } from '../Controls/AmendAbsenceSheet.js';
import { useDaysText } from '../useDaysText.js';

const selectPlannedCount = (records, { authorId, firstDay, lastDay }) =>
  expandVisits(
    indexAssignmentsByUser(records)(authorId),
    firstDay,
    lastDay,
  ).filter(visit => !getClosedState(records, visit)).length;

export const Absence = ({ request, isProcessor }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const formatDays = useDaysText();
  const plannedCount = useRecordSelector(selectPlannedCount, request);
  const [isAmending, setIsAmending] = useState(false);
  const { authorId: agentId, firstDay: from, lastDay: to, outcome } = request;
  const [firstAskedDays] = listPreviousDays(request);

  const amend = (
    <IconButton
      icon="pencil-outline"
      label={t('requests.amend')}
      onPress={() => setIsAmending(true)}
    />
  );
  return (
    <Card>
      <Row
        icon="calendar-remove-outline"
        title={formatDays(request)}
        subtitle={joinLabels(
          t(`requests.absenceKinds.${request.absenceKind}`),
          t('requests.dayCount', { count: countDaysBetween(from, to) + 1 }),
          !outcome && t('requests.plannedCount', { count: plannedCount }),
        )}
        action={isProcessor && amend}
      />
      {firstAskedDays && (
        <Text variant="secondary">
          {t('requests.firstAskedFor', { days: formatDays(firstAskedDays) })}
        </Text>
      )}
      {isProcessor && outcome === 'accepted' && to >= today && (
        <Button
          small
          icon="account-switch-outline"
          title={t('cover.open')}
          onPress={() => navigation.navigate('Cover', { agentId, from, to })}
        />
      )}
      {isAmending && (
        <AmendAbsenceSheet
          request={request}
          onClose={() => setIsAmending(false)}
        />
      )}
    </Card>
  );
};
