import { findMonthToClose } from '@tidyround/domain/payroll/closingOrder';
import { isManager } from '@tidyround/domain/people/roles';
import { getLastMonth, parseMonthOr } from '@tidyround/domain/time/months';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Column, Line } from '../../Controls/Layout.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { MonthBand } from '../../Controls/PeriodBand.js';
import { LoadState } from '../../Controls/States.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { GapNote } from '../Hours/Controls/GapNote.js';
import { MonthStatus } from './Controls/MonthStatus.js';
import { usePayrollList } from './Items/usePayrollList.js';
import { Steps } from './Pages/Steps.js';
import { hasSomethingToReview, selectPayrollRows } from './selectors.js';
import { ApproveSheet } from './Sheets/ApproveSheet.js';
import { CloseSheet } from './Sheets/CloseSheet.js';
import { SendSheet } from './Sheets/SendSheet.js';
import { useMonthName } from './useMonthName.js';
import { usePayroll } from './usePayroll.js';
import { usePayrollActions } from './usePayrollActions.js';

/** The `{ step, icon, title }` of the user's main button, or undefined. */
const useMainStep = (payroll, rows) => {
  const { t } = useTranslation();
  const me = useMe();
  const lastMonth = getLastMonth(useToday());
  const getMonthName = useMonthName();
  if (!payroll) return undefined;

  if (payroll.status === 'closed') {
    return {
      step: 'send',
      icon: 'tray-arrow-down',
      title: t('payroll.steps.send'),
    };
  }
  if (isManager(me) && payroll.month <= lastMonth) {
    const title = t('payroll.closeMonth', {
      month: getMonthName(payroll.month),
    });
    return { step: 'close', icon: 'lock-outline', title };
  }
  const count = rows.filter(
    row => row.isApprovable && !hasSomethingToReview(row),
  ).length;
  if (count === 0) return undefined;
  return {
    step: 'approve',
    icon: 'account-check-outline',
    title: t('payroll.approveCount', { count }),
  };
};

/** The view of Hours in which a lead reviews, approves, closes and sends a month. */
export const MonthClose = ({ navigation, params, viewControl }) => {
  const { t } = useTranslation();
  const me = useMe();
  const isWide = useIsWide();
  const today = useToday();
  const monthToClose = useRecordSelector(findMonthToClose, today);
  // A month that has just been closed stays on screen, to be sent.
  const [initialMonth] = useState(monthToClose ?? getLastMonth(today));
  const month = parseMonthOr(initialMonth, params.month);
  const [openSheet, setOpenSheet] = useState(null);
  const { data: payroll, error, reload } = usePayroll(month);
  const actions = usePayrollActions(month, reload);
  const rows = useRecordSelector(selectPayrollRows, payroll, me);
  const list = usePayrollList(rows, month, actions.approve);
  const mainStep = useMainStep(payroll, rows);

  const closeSheet = () => setOpenSheet(null);
  const openReview = () => {
    closeSheet();
    navigation.navigate('MonthReview', { month });
  };
  const openStep = step =>
    step === 'review' ? openReview() : setOpenSheet(step);

  const marginsAction = isManager(me) && {
    icon: 'cash-multiple',
    label: t('contracts.margins'),
    onPress: () => navigation.navigate('Margins', { month }),
  };
  const mainButton = mainStep && (
    <Button
      small={isWide}
      fill={!isWide}
      icon={mainStep.icon}
      title={mainStep.title}
      onPress={() => openStep(mainStep.step)}
    />
  );
  const wideButtons = (
    <Line style={styles.wideButtons}>
      {marginsAction && (
        <Button
          small
          kind="plain"
          title={marginsAction.label}
          {...marginsAction}
        />
      )}
      {payroll?.status === 'open' && (
        <Button
          small
          kind="outline"
          icon="tray-arrow-down"
          title={t('payroll.exportDraft')}
          onPress={() => openStep('send')}
        />
      )}
      {mainButton}
    </Line>
  );

  return (
    <>
      <ListScreen
        title={t('menu.Hours')}
        frame={{
          action: !isWide && marginsAction,
          footer: !isWide && mainButton,
          band: (
            <MonthBand month={month} onChange={navigation.setParams}>
              <MonthStatus payroll={payroll} />
            </MonthBand>
          ),
        }}
        views={viewControl}
        chips={isWide && wideButtons}
        header={
          <Column gap={10}>
            {error && <GapNote gap="latestChanges" />}
            <Steps payroll={payroll} onOpen={openStep} />
          </Column>
        }
        listKey={month}
        empty={{
          icon: 'clock-check-outline',
          message: t('payroll.none'),
          hint: t('hours.noneHint'),
        }}
        {...list}
      >
        {!payroll && <LoadState error={error} onRetry={reload} />}
      </ListScreen>
      {payroll && openSheet === 'approve' && (
        <ApproveSheet
          rows={rows}
          onApprove={actions.approve}
          onClose={closeSheet}
        />
      )}
      {payroll && openSheet === 'close' && (
        <CloseSheet
          payroll={payroll}
          actions={actions}
          onReview={openReview}
          onClose={closeSheet}
        />
      )}
      {payroll && openSheet === 'send' && (
        <SendSheet payroll={payroll} onClose={closeSheet} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ wideButtons: { marginStart: 'auto' } });
