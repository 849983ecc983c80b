import { findClosure } from '@tidyround/domain/planning/closedDays';
import { listVisits } from '@tidyround/domain/planning/visits';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useFormPlan } from './useFormPlan.js';

const SHOWN_DATE_COUNT = 5;

const selectNextDates = (records, plan, today) =>
  listVisits(plan, { from: today, limit: SHOWN_DATE_COUNT }).map(
    ({ date }) => ({
      date,
      isClosed: Boolean(findClosure(records, plan.siteId, date)),
    }),
  );

const DateList = ({ plan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dates = useRecordSelector(selectNextDates, plan, useToday());
  if (dates.length === 0) return null;
  return (
    <Text variant="secondary">
      {t('repeats.next')}
      {dates.map(({ date, isClosed }, index) => (
        <Fragment key={date}>
          {index > 0 ? ', ' : ' '}
          <Text variant="secondary" style={isClosed && styles.closed}>
            {format.date(date, 'dayShort')}
          </Text>
          {isClosed && ` ${t('repeats.siteClosed')}`}
        </Fragment>
      ))}
    </Text>
  );
};

export const NextDates = ({ edited }) => {
  const plan = useFormPlan(edited);
  return plan ? <DateList plan={plan} /> : null;
};

const styles = StyleSheet.create({
  closed: { textDecorationLine: 'line-through' },
});
