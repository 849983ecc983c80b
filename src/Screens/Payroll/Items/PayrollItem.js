import { formatAmounts } from '@tidyround/domain/payroll/wording';
import {
  formatMinutes,
  formatSignedMinutes,
} from '@tidyround/domain/translations/formats';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { TARGET } from '../../../Themes/metrics.js';
import { ApproveButton } from '../Controls/ApproveButton.js';
import { ReviewMarks } from '../Controls/ReviewMarks.js';
import { useMonthName } from '../useMonthName.js';

export const PersonName = ({ row: { displayName }, variant }) => (
  <Line fill gap={10}>
    <Avatar name={displayName} />
    <Column fill>
      <Text variant={variant}>{displayName}</Text>
    </Column>
  </Line>
);

export const PayrollItem = ({ row, onPress, onApprove }) => {
  const { t } = useTranslation();
  const getMonthName = useMonthName();
  const categories = formatAmounts(row, t, { omitted: 'workedMin' });
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.opener}>
        <Line>
          <PersonName row={row} variant="title" />
          <Text variant="title">{formatMinutes(row.workedMin, t)}</Text>
        </Line>
        {Boolean(categories) && <Text variant="secondary">{categories}</Text>}
        {row.adjustments.map(adjustment => (
          <Text key={adjustment.month} variant="secondary" tone="brand">
            {t('payroll.adjustmentLine', {
              month: getMonthName(adjustment.month),
              amounts: formatAmounts(adjustment, t, {
                formatAmount: formatSignedMinutes,
              }),
            })}
          </Text>
        ))}
      </Touchable>
      <Line>
        <Line fill wrap gap={6}>
          <ReviewMarks row={row} />
        </Line>
        <ApproveButton small kind="outline" row={row} onApprove={onApprove} />
      </Line>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 10, gap: 8 },
  opener: { minHeight: TARGET, justifyContent: 'center', gap: 6 },
});
