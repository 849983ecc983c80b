import { getStateWithoutProblems } from '@tidyround/domain/planning/visitState';
import { weekOf } from '@tidyround/domain/time/period';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { HistoryNote } from '../../Planning/Controls/HistoryNote.js';
import { VisitState } from '../../Planning/Controls/VisitState.js';
import { WeekArrows } from '../../Planning/Controls/WeekArrows.js';
import { formatWeek } from '../../Planning/formatWeek.js';
import { listShownVisits, selectPlace } from '../../Planning/selectors.js';
import { formatSlot } from '../../Planning/formatSlot.js';
import { useOpenVisit } from '../../Planning/useOpenVisit.js';
import { useVisitStates } from '../../Planning/useVisits.js';

const selectUserVisits = (records, userId, { from, to }) =>
  listShownVisits(
    records
      .all('assignments')
      .filter(({ agentIds }) => agentIds.includes(userId)),
    from,
    to,
  );

const VisitRow = ({ visit, userId, isFirstOfDay }) => {
  const format = useFormat();
  const openVisit = useOpenVisit();
  const tone = visit.date === useToday() ? 'brand' : undefined;
  const { siteName, sectorName } = useRecordSelector(
    selectPlace,
    visit.assignment,
  );
  const state =
    visit.problems.find(problem => problem.userId === userId)?.state ??
    getStateWithoutProblems(visit);
  const day = isFirstOfDay && (
    <>
      <Text variant="secondary" tone={tone}>
        {capitalise(format.date(visit.date, 'weekdayName'))}
      </Text>
      <Text variant="title" tone={tone}>
        {Number(visit.date.slice(8))}
      </Text>
    </>
  );
  return (
    <>
      {isFirstOfDay && <Divider />}
      <Row
        leading={<Column style={styles.day}>{day}</Column>}
        title={siteName}
        subtitle={joinLabels(formatSlot(visit.assignment), sectorName)}
        status={state !== 'planned' && <VisitState state={state} />}
        onPress={() => openVisit(visit)}
      />
    </>
  );
};

export const WeekCard = ({ user }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, setDate] = useState(useToday());
  const week = weekOf(date);
  const plannedVisits = useRecordSelector(selectUserVisits, user.id, week);
  const { visits, history } = useVisitStates(plannedVisits, week.from, week.to);

  return (
    <Section
      icon="calendar-text-outline"
      title={formatWeek(week, format)}
      aside={
        <Line gap={0} style={styles.arrows}>
          <WeekArrows date={date} onChange={setDate} />
        </Line>
      }
    >
      <HistoryNote {...history} />
      {visits.map((visit, index) => (
        <VisitRow
          key={visit.id}
          visit={visit}
          userId={user.id}
          isFirstOfDay={visit.date !== visits[index - 1]?.date}
        />
      ))}
      {visits.length === 0 && (
        <Text tone="muted">{t('planning.none.week')}</Text>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  arrows: { marginVertical: -8, marginEnd: -10 },
  day: { minWidth: 38, alignItems: 'center' },
});
