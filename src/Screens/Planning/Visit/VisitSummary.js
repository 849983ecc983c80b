import { useNavigation } from '@react-navigation/native';
import { isBackdated } from '@tidyround/domain/planning/history';
import { getSeriesFrom, isOneOff } from '@tidyround/domain/planning/parts';
import { isRepeating, visitTimes } from '@tidyround/domain/planning/visits';
import { minutesBetween } from '@tidyround/domain/time/dates';
import {
  capitalise,
  formatMinutes,
} from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { NameLink } from '../../../Controls/NameLink.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { AddressRow } from '../Controls/links.js';
import { VisitState } from '../Controls/VisitState.js';
import { VisitSyncMark } from '../Controls/VisitSyncMark.js';
import { formatRhythm } from '../formatRhythm.js';
import { selectPlace } from '../selectors.js';
import { formatSlot } from '../formatSlot.js';
import { ClosureNote } from './ClosureNote.js';

const selectRepeatText = (records, { date, assignment }, { t, format }) => {
  const { originalDate, overriddenFields } = assignment;
  if (isRepeating(assignment)) {
    const { repeatUntil } = getSeriesFrom(records, assignment, date);
    return joinLabels(
      formatRhythm(assignment, { t, format }),
      repeatUntil &&
        t('planning.until', { day: format.date(repeatUntil, 'full') }),
    );
  }
  if (originalDate && originalDate !== date) {
    return t('planning.movedFrom', {
      day: format.date(originalDate, 'weekday'),
    });
  }
  if (isOneOff(assignment)) return t('planning.once');
  return overriddenFields.length > 0 ? t('planning.changedDay') : undefined;
};

export const VisitSummary = ({ visit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, date, assignment, state } = visit;
  const work = useRecord('interventions', id);
  const { startsAt, endsAt } = visitTimes(visit, format.timeZone);
  const cancelReason =
    state === 'cancelled' && (work?.cancelReason ?? assignment.cancelReason);
  const { sectorName, address } = useRecordSelector(selectPlace, assignment);
  const repeatText = useRecordSelector(selectRepeatText, visit, { t, format });

  return (
    <Card>
      <Column gap={4}>
        <Line spread wrap gap={4}>
          <NameLink entity="sites" id={assignment.siteId} variant="heading" />
          <VisitState state={state} />
        </Line>
        <Line spread wrap gap={4}>
          <Text tone="muted">{sectorName}</Text>
          <VisitSyncMark visit={visit} />
        </Line>
      </Column>
      {Boolean(cancelReason) && (
        <Note tone="muted" icon="cancel">
          {cancelReason}
        </Note>
      )}
      {state === 'planned' && isBackdated(visit, format.timeZone) && (
        <Note icon="history">{t('planning.backdated')}</Note>
      )}
      <ClosureNote visit={visit} />
      <Divider />
      <Row
        icon="calendar-outline"
        title={capitalise(format.date(date, 'weekday'))}
        subtitle={repeatText}
      />
      <Row
        icon="clock-outline"
        title={formatSlot(assignment)}
        subtitle={joinLabels(
          formatMinutes(minutesBetween(startsAt, endsAt), t),
          assignment.endsNextDay && t('fieldNames.endsNextDay'),
        )}
      />
      {Boolean(address) && <AddressRow address={address} />}
      {work && work.status !== 'planned' && (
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
