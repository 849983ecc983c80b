import { getLastMonth, parseMonthOr } from '@tidyround/domain/time/months';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Line } from '../../Controls/Layout.js';
import { MonthBand } from '../../Controls/PeriodBand.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { useMe, useRecord, useRecordSelector } from '../../Hooks/useRecords.js';
import { FromServer } from '../Insights/Controls/FromServer.js';
import { ApproveButton } from './Controls/ApproveButton.js';
import { MonthStatus } from './Controls/MonthStatus.js';
import { ReviewMarks } from './Controls/ReviewMarks.js';
import { Statement } from './Pages/Statement.js';
import { hasSomethingToReview, selectPayrollRows } from './selectors.js';
import { usePayroll } from './usePayroll.js';
import { usePayrollActions } from './usePayrollActions.js';

export const PersonMonthScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const userId = params.id;
  const month = parseMonthOr(getLastMonth(useToday()), params.month);
  const user = useRecord('users', userId);
  const query = usePayroll(month, userId);
  const { approve } = usePayrollActions(month, query.reload);
  const [row] = useRecordSelector(selectPayrollRows, query.data, useMe());
  const needsReview = Boolean(row) && hasSomethingToReview(row);

  const footer = (needsReview || row?.isApprovable) && (
    <>
      {needsReview && (
        <Button
          fill
          kind={row.reviewCount > 0 ? 'solid' : 'outline'}
          title={t('payroll.steps.review')}
          onPress={() => navigation.navigate('MonthReview', { month, userId })}
        />
      )}
      <ApproveButton fill row={row} onApprove={approve} />
    </>
  );
  return (
    <Screen
      title={user?.displayName ?? t('menu.Hours')}
      band={
        <MonthBand month={month} onChange={navigation.setParams}>
          <MonthStatus payroll={query.data} />
        </MonthBand>
      }
      footer={footer}
    >
      <FromServer query={query}>
        {(needsReview || row?.changedSinceApproval) && (
          <Line wrap gap={6}>
            <ReviewMarks row={{ ...row, approved: false }} />
          </Line>
        )}
        <Statement payroll={query.data} />
      </FromServer>
    </Screen>
  );
};
