import { getLastMonth, parseMonthOr } from '@tidyround/domain/time/months';
import { useMemo } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { MonthBand } from '../../Controls/PeriodBand.js';
import { PersonRow } from '../../Controls/PersonRow.js';
import { LoadState } from '../../Controls/States.js';
import { Text } from '../../Controls/Text.js';
import { useCorrection } from '../Hours/Controls/Correction.js';
import { useEntryList } from '../Hours/Items/useEntryList.js';
import { useSilenceLabel } from './Controls/ReviewMarks.js';
import { usePayroll } from './usePayroll.js';

const SilentPhones = ({ phones }) => {
  const { t } = useTranslation();
  const getSilenceLabel = useSilenceLabel();
  if (phones.length === 0) return null;
  return (
    <Section
      icon="cellphone-off"
      title={t('payroll.silentCount', { count: phones.length })}
    >
      <Text variant="secondary">{t('payroll.silentHint')}</Text>
      <ShowMore
        isDivided
        first={10}
        items={phones.map(phone => ({ ...phone, id: phone.userId }))}
        renderItem={phone => (
          <PersonRow userId={phone.userId} subtitle={getSilenceLabel(phone)} />
        )}
      />
    </Section>
  );
};

/** A month's flagged entries, open clocks, missed visits and silent phones, or one person's. */
export const MonthReviewScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const month = parseMonthOr(getLastMonth(useToday()), params.month);
  const { data, error, reload } = usePayroll(month, params.userId);
  const correction = useCorrection();
  const entries = useMemo(
    // The list shows the last of the unflagged entries first, which are the open clocks.
    () => (data ? [...data.review.missedVisits, ...data.review.entries] : []),
    [data],
  );
  const entryList = useEntryList(entries, correction);

  return (
    <>
      <ListScreen
        title={t('payroll.steps.review')}
        frame={{
          band: <MonthBand month={month} onChange={navigation.setParams} />,
        }}
        header={
          entries.length > 0 && (
            <Text variant="secondary">{t('payroll.reviewHint')}</Text>
          )
        }
        footer={data && <SilentPhones phones={data.review.silentPhones} />}
        empty={{
          icon: 'check-circle-outline',
          tone: 'good',
          message: t('payroll.allReviewed'),
        }}
        {...entryList}
      >
        {!data && <LoadState error={error} onRetry={reload} />}
      </ListScreen>
      {correction.sheet}
    </>
  );
};
