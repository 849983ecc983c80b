import {
  findOrderProblem,
  getLatestClosedMonth,
} from '@tidyround/domain/payroll/closingOrder';
import { findEntryProblem } from '@tidyround/domain/payroll/periods';
import { isManager } from '@tidyround/domain/people/roles';
import { getMonth } from '@tidyround/domain/time/months';
import { useState } from 'react';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { Note } from '../../../Controls/Note.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { Text } from '../../../Controls/Text.js';
import { toast } from '../../../Controls/Toasts.js';
import { useForm } from '../../../Hooks/useForm.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useAll, useLookup, useMe } from '../../../Hooks/useRecords.js';
import { useMonthName } from '../useMonthName.js';

const Reopenings = ({ period }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const getUser = useLookup('users');
  return period?.reopenings.map(({ at, by, reason }) => (
    <Text key={at} variant="secondary">
      {t('payroll.reopenedNote', {
        name: getUser(by)?.displayName,
        when: format.dayAndTime(at),
        reason,
      })}
    </Text>
  ));
};

const Reopening = ({
  payroll: { month },
  periods,
  period,
  actions,
  onClose,
}) => {
  const { t } = useTranslation();
  const title = t('payroll.reopenMonth', { month: useMonthName()(month) });
  const [isLatest] = useState(month === getLatestClosedMonth(periods));
  const form = useForm({
    values: { reason: '' },
    save: async ({ reason }) => {
      await actions.reopen(period, reason);
      toast(t('payroll.reopenedToast'));
    },
  });

  if (!isLatest) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Note>{t('refusals.not_latest_closed')}</Note>
        <Reopenings period={period} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      form={form}
      title={title}
      confirmTitle={t('payroll.reopen')}
      tone="bad"
      onClose={onClose}
    >
      <Text>{t('payroll.reopenHint')}</Text>
      <Reopenings period={period} />
      <TextField name="reason" label={t('fieldNames.reason')} multiline />
    </FormSheet>
  );
};

const Closing = ({ payroll, periods, period, actions, onReview, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { month, items, review } = payroll;
  const title = t('payroll.closeMonth', { month: useMonthName()(month) });
  const orderProblem = findOrderProblem(periods, month);
  const entryProblem = findEntryProblem(review.entries);

  if (month >= getMonth(today) || orderProblem) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Note>
          {month >= getMonth(today)
            ? t('fieldErrors.month_not_ended')
            : t(`refusals.${orderProblem}`)}
        </Note>
      </Sheet>
    );
  }
  if (entryProblem) {
    const footer = (
      <Button fill title={t('payroll.steps.review')} onPress={onReview} />
    );
    return (
      <Sheet title={title} footer={footer} onClose={onClose}>
        <Note tone="warning">{t(`refusals.${entryProblem}`)}</Note>
      </Sheet>
    );
  }

  const renderNote = (key, count, tone) =>
    count > 0 && <Note tone={tone}>{t(key, { count })}</Note>;
  return (
    <ConfirmSheet
      title={title}
      message={t('payroll.closeHint')}
      confirmTitle={t('payroll.confirmClose')}
      onConfirm={actions.close}
      onClose={onClose}
    >
      {renderNote(
        'payroll.missedWarning',
        review.missedVisits.length,
        'warning',
      )}
      {renderNote(
        'payroll.silentWarning',
        review.silentPhones.length,
        'warning',
      )}
      {renderNote(
        'payroll.approvesRest',
        items.filter(item => !item.approved).length,
      )}
      <Reopenings period={period} />
    </ConfirmSheet>
  );
};

/** Closes the month of `payroll`, or reopens it, or says why the user cannot. */
export const CloseSheet = props => {
  const { t } = useTranslation();
  const me = useMe();
  const { payroll, onClose } = props;
  const periods = useAll('payroll-periods');
  const period = periods.find(({ month }) => month === payroll.month);
  // The status changes just before the sheet closes, which must not swap its content.
  const [isOpen] = useState(payroll.status === 'open');

  if (!isManager(me)) {
    return (
      <Sheet title={t('payroll.monthClose')} onClose={onClose}>
        <Note>
          {t(isOpen ? 'payroll.managerCloses' : 'refusals.month_closed')}
        </Note>
      </Sheet>
    );
  }
  const Content = isOpen ? Closing : Reopening;
  return <Content periods={periods} period={period} {...props} />;
};
