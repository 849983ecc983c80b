import { useNavigation } from '@react-navigation/native';
import { expandVisits } from '@tidyround/domain/planning/visits';
import { countDaysBetween } from '@tidyround/domain/time/dates';
import { useMemo, useState } from 'react';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button, IconButton } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useAll } from '../../../Hooks/useRecords.js';
import { AmendAbsenceSheet } from '../Controls/AmendAbsenceSheet.js';
import { useDaysText } from '../useDaysText.js';

const usePlannedCount = ({ authorId, firstDay, lastDay }) => {
  const assignments = useAll('assignments');
  return useMemo(() => {
    const theirs = assignments.filter(
      ({ agentIds, cancelled }) => !cancelled && agentIds.includes(authorId),
    );
    return expandVisits(theirs, firstDay, lastDay).length;
  }, [assignments, authorId, firstDay, lastDay]);
};

export const Absence = ({ request, isProcessor }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const daysText = useDaysText();
  const planned = usePlannedCount(request);
  const [isAmending, setIsAmending] = useState(false);
  const { authorId: agentId, firstDay: from, lastDay: to, outcome } = request;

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
        title={daysText(request)}
        subtitle={joinLabels(
          t(`requests.absenceKinds.${request.absenceKind}`),
          t('requests.dayCount', { count: countDaysBetween(from, to) + 1 }),
          !outcome && t('requests.plannedCount', { count: planned }),
        )}
        action={isProcessor && amend}
      />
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
