import { getMonth, parseMonthOr } from '@tidyround/domain/time/months';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { MonthBand } from '../../Controls/PeriodBand.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { useMe } from '../../Hooks/useRecords.js';
import { WorkContractCard } from '../Contracts/WorkContractCard.js';
import { FromServer } from '../Insights/Controls/FromServer.js';
import { MonthStatus } from './Controls/MonthStatus.js';
import { Statement } from './Pages/Statement.js';
import { usePayroll } from './usePayroll.js';

/** The view of Hours in which an agent reads their own month. */
export const OwnMonth = ({ navigation, params, viewControl }) => {
  const { t } = useTranslation();
  const month = parseMonthOr(getMonth(useToday()), params.month);
  const me = useMe();
  const query = usePayroll(month, me.id);
  return (
    <Screen
      title={t('menu.Hours')}
      band={
        <MonthBand month={month} onChange={navigation.setParams}>
          <MonthStatus payroll={query.data} />
        </MonthBand>
      }
    >
      {viewControl}
      <FromServer query={query}>
        <Statement payroll={query.data} />
      </FromServer>
      <WorkContractCard user={me} />
    </Screen>
  );
};
