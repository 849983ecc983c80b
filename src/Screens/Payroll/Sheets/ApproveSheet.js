import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { hasSomethingToReview } from '../selectors.js';

/** Approves all of `rows` that have nothing to review. */
export const ApproveSheet = ({ rows, onApprove, onClose }) => {
  const { t } = useTranslation();
  const pending = rows.filter(({ isApprovable }) => isApprovable);
  const ready = pending.filter(row => !hasSomethingToReview(row));
  const otherCount = pending.length - ready.length;
  const title = t('payroll.steps.approve');
  const othersNote = otherCount > 0 && (
    <Note tone="warning">
      {t('payroll.approveSingly', { count: otherCount })}
    </Note>
  );

  if (ready.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        {othersNote || <Note tone="good">{t('payroll.nobodyToApprove')}</Note>}
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={title}
      message={t('payroll.readyCount', { count: ready.length })}
      confirmTitle={t('payroll.approveCount', { count: ready.length })}
      onConfirm={() => onApprove(ready)}
      onClose={onClose}
    >
      {othersNote}
    </ConfirmSheet>
  );
};
