import { useNavigation } from '@react-navigation/native';
import { getSeriesFrom, isOneOff } from '@tidyround/domain/planning/parts';
import { visitTimes } from '@tidyround/domain/planning/visits';
import { minutesBetween } from '@tidyround/domain/time/dates';
import {
  capitalise,
  formatMinutes,
} from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useRecords } from '../../../Hooks/useRecords.js';
import { AddressRow } from '../Controls/links.js';
import { VisitState } from '../Controls/VisitState.js';
import { VisitSyncMark } from '../Controls/VisitSyncMark.js';
import { slotText, usePlanWords } from '../usePlanWords.js';

const useRepeatText = ({ date, assignment }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePlanWords();
  const records = useRecords();
  const { weeklyRepeat, originalDate } = assignment;

  if (weeklyRepeat) {
    const { repeatUntil } = getSeriesFrom(records, assignment, date);
    return joinLabels(
      words.rhythm(assignment),
      repeatUntil &&
        t('planning.until', { day: format.date(repeatUntil, 'full') }),
    );
  }
  if (originalDate && originalDate !== date) {
    return t('planning.movedFrom', {
      day: format.date(originalDate, 'weekday'),
    });
  }
  return t(isOneOff(assignment) ? 'planning.once' : 'planning.changedDay');
};

export const VisitSummary = ({ visit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = usePlanWords();
  const { id, date, assignment, state } = visit;
  const work = useRecord('interventions', id);
  const { startsAt, endsAt } = visitTimes(visit, format.timeZone);
  const { cancelReason } = work ?? assignment;
  const address = words.address(assignment);

  return (
    <Card>
      <Column gap={4}>
        <Line spread wrap gap={4}>
          <Text variant="heading">{words.site(assignment)}</Text>
          <VisitState state={state} />
        </Line>
        <Line spread wrap gap={4}>
          <Text tone="muted">{words.sector(assignment)}</Text>
          <VisitSyncMark visit={visit} />
        </Line>
      </Column>
      {Boolean(cancelReason) && (
        <Note tone="muted" icon="cancel">
          {cancelReason}
        </Note>
      )}
      <Divider />
      <Row
        icon="calendar-outline"
        title={capitalise(format.date(date, 'weekday'))}
        subtitle={useRepeatText(visit)}
      />
      <Row
        icon="clock-outline"
        title={slotText(assignment)}
        subtitle={joinLabels(
          formatMinutes(minutesBetween(startsAt, endsAt)),
          assignment.endsNextDay && t('fieldNames.endsNextDay'),
        )}
      />
      {Boolean(address) && <AddressRow address={address} />}
      {work && (
        <Row
          icon="broom"
          title={t('planning.openWork')}
          subtitle={
            work.startedAt &&
            t('planning.started', { when: format.dayAndTime(work.startedAt) })
          }
          onPress={() => navigation.navigate('Intervention', { id })}
        />
      )}
    </Card>
  );
};
