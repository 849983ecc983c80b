import { useNavigation } from '@react-navigation/native';
import { listNonZeroAmounts } from '@tidyround/domain/payroll/amounts';
import {
  formatAmounts,
  getAmountLabel,
  getFileTitle,
} from '@tidyround/domain/payroll/wording';
import { getMonthPeriod } from '@tidyround/domain/time/months';
import { weekOf } from '@tidyround/domain/time/period';
import {
  formatMinutes,
  formatSignedMinutes,
} from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Card, Section } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { EmptyState } from '../../../Controls/States.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useShareFile } from '../../../Hooks/useShareFile.js';
import { useMonthName } from '../useMonthName.js';

const AmountRow = ({ label, value, children }) => (
  <>
    <Divider />
    <Line gap={12}>
      <Column fill>
        <Text>{label}</Text>
        {children}
      </Column>
      <Text variant="label">{value}</Text>
    </Line>
  </>
);

const Totals = ({ item }) => {
  const { t } = useTranslation();
  const approval = item.approved
    ? { icon: 'check', tone: 'good', label: t('payroll.approved') }
    : { icon: 'timer-sand', tone: 'muted', label: t('payroll.notApproved') };
  return (
    <Card>
      <Line spread wrap>
        <Column>
          <Text variant="figure">{formatMinutes(item.workedMin, t)}</Text>
          <Text variant="secondary">{t('hours.worked')}</Text>
        </Column>
        <StatusChip {...approval} />
      </Line>
      {listNonZeroAmounts({ ...item, workedMin: 0 }).map(([name, minutes]) => (
        <AmountRow
          key={name}
          label={getAmountLabel(name, t)}
          value={formatMinutes(minutes, t)}
        />
      ))}
    </Card>
  );
};

const Adjustment = ({ adjustment }) => {
  const { t } = useTranslation();
  const month = useMonthName()(adjustment.month);
  return (
    <Section icon="history" title={t('payroll.adjustmentFor', { month })}>
      <Text variant="secondary">{t('payroll.adjustmentHint')}</Text>
      {listNonZeroAmounts(adjustment).map(([name, minutes]) => (
        <AmountRow
          key={name}
          label={getAmountLabel(name, t)}
          value={formatSignedMinutes(minutes, t)}
        />
      ))}
    </Section>
  );
};

const Week = ({ week, month }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { monday, weekMin, contractMin, extraMin, overtimeMin } = week;
  const { from, to } = getMonthPeriod(month);
  // The middle two of the four dates bound the week's days in the month.
  const [, firstDay, lastDay] = [from, to, monday, weekOf(monday).to].sort();
  const days = [...new Set([firstDay, lastDay])];
  const details = [
    formatAmounts(week, t, { omitted: 'workedMin' }),
    extraMin + overtimeMin > 0 &&
      t(
        contractMin === null
          ? 'payroll.weekTime'
          : 'payroll.weekTimeOfContract',
        {
          time: formatMinutes(weekMin, t),
          contract: formatMinutes(contractMin, t),
        },
      ),
  ];
  return (
    <AmountRow
      label={days.map(day => format.date(day, 'dayShort')).join(' – ')}
      value={formatMinutes(week.workedMin, t)}
    >
      {details.filter(Boolean).map(detail => (
        <Text key={detail} variant="secondary">
          {detail}
        </Text>
      ))}
    </AmountRow>
  );
};

/** The month of the one person in `payroll`, by category and by week. */
export const Statement = ({ payroll }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareFile = useShareFile();
  const {
    month,
    items: [item],
  } = payroll;
  if (!item)
    return (
      <EmptyState icon="clock-check-outline" message={t('payroll.none')} />
    );

  const { userId, displayName } = item;
  const shareTimesheet = () =>
    shareFile(
      `${getFileTitle('timesheets', payroll, t)} ${displayName}`,
      'pdf',
      {
        path: '/timesheets',
        params: { month, userId },
      },
    );
  const openVisits = () =>
    navigation.push('Hours', {
      ...getMonthPeriod(month),
      userId,
      view: 'visits',
    });

  return (
    <>
      <Totals item={item} />
      {item.adjustments.map(adjustment => (
        <Adjustment key={adjustment.month} adjustment={adjustment} />
      ))}
      <Section icon="calendar-week" title={t('hours.views.weeks')}>
        {item.weeks.map(week => (
          <Week key={week.monday} week={week} month={month} />
        ))}
      </Section>
      <Card>
        <Row
          icon="broom"
          title={t('hours.views.visits')}
          onPress={openVisits}
        />
        <Divider />
        <Row
          icon="file-pdf-box"
          title={t('payroll.timesheet')}
          onPress={shareTimesheet}
        />
      </Card>
    </>
  );
};
