import { useNavigation } from '@react-navigation/native';
import {
  listNonZeroAmounts,
  sumAmounts,
} from '@tidyround/domain/payroll/amounts';
import {
  getAmountLabel,
  listCategoryColumns,
} from '@tidyround/domain/payroll/wording';
import { sortBy } from '@tidyround/domain/text/sorting';
import {
  formatMinutes,
  formatSignedMinutes,
} from '@tidyround/domain/translations/formats';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { ApproveButton } from '../Controls/ApproveButton.js';
import { ReviewMarks } from '../Controls/ReviewMarks.js';
import { useMonthName } from '../useMonthName.js';
import { PayrollItem, PersonName } from './PayrollItem.js';

// A narrower window has no room for the table beside the sidebar, and gets cards.
const MIN_TABLE_WINDOW_WIDTH = 1280;
const STATUS_COLUMN_WIDTHS = { inline: 268, stacked: 164 };
const MIN_CATEGORY_WIDTH = 72;
// The sidebar, the margins and every column but the categories, with the status inline.
const RESERVED_WIDTH = 910;

const renderMinutes = (minutes, t) =>
  minutes === 0 ? <Text tone="muted">–</Text> : formatMinutes(minutes, t);

/** The change in worked time or, without one, the first category that changed. Missed time, which is not paid, comes last. */
const AdjustmentCell = ({ adjustments }) => {
  const { t } = useTranslation();
  const [first] = sortBy(
    listNonZeroAmounts(sumAmounts(adjustments)),
    ([name]) => name === 'missedMin',
  );
  if (!first) return renderMinutes(0, t);
  const [name, minutes] = first;
  return (
    <Column fill style={styles.adjustment}>
      <Text>{formatSignedMinutes(minutes, t)}</Text>
      {name !== 'workedMin' && (
        <Text variant="secondary">{getAmountLabel(name, t)}</Text>
      )}
    </Column>
  );
};

/** A List's props for `rows` from `selectPayrollRows`. The table leaves out an empty category. */
export const usePayrollList = (rows, month, onApprove) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMonthName = useMonthName();
  const { width } = useWindowDimensions();
  const onOpen = ({ id }) => navigation.navigate('PersonMonth', { id, month });
  const adjustedMonths = [
    ...new Set(rows.flatMap(row => row.adjustments.map(each => each.month))),
  ];

  const categoryColumns = listCategoryColumns(rows, t);
  const fitsInlineStatus =
    width >= RESERVED_WIDTH + categoryColumns.length * MIN_CATEGORY_WIDTH;

  const columns = [
    {
      title: t('hours.person'),
      flex: 2,
      render: row => <PersonName row={row} variant="label" />,
    },
    {
      title: t('hours.worked'),
      flex: 1.2,
      isNumeric: true,
      render: row => (
        <Text variant="label">{formatMinutes(row.workedMin, t)}</Text>
      ),
    },
    ...categoryColumns.map(({ title, getMinutes }) => ({
      title,
      isNumeric: true,
      render: row => renderMinutes(getMinutes(row), t),
    })),
    adjustedMonths.length > 0 && {
      title:
        adjustedMonths.length === 1
          ? t('payroll.fromMonth', { month: getMonthName(adjustedMonths[0]) })
          : t('payroll.fromEarlierMonths'),
      flex: 1.45,
      isNumeric: true,
      render: row => <AdjustmentCell adjustments={row.adjustments} />,
    },
    {
      width: STATUS_COLUMN_WIDTHS[fitsInlineStatus ? 'inline' : 'stacked'],
      hasButtons: true,
      render: row => (
        <Line fill wrap gap={6} style={styles.status}>
          <ReviewMarks row={row} limit={1} />
          <ApproveButton small kind="outline" row={row} onApprove={onApprove} />
        </Line>
      ),
    },
  ];

  return {
    items: rows,
    onOpen,
    renderCard: row => (
      <PayrollItem
        row={row}
        onPress={() => onOpen(row)}
        onApprove={onApprove}
      />
    ),
    columns: width >= MIN_TABLE_WINDOW_WIDTH ? columns.filter(Boolean) : null,
  };
};

const styles = StyleSheet.create({
  adjustment: { alignItems: 'flex-end' },
  status: { justifyContent: 'flex-end' },
});
