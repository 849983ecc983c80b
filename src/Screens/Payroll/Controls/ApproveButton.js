import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';

/** Renders nothing unless the user may approve `row`, and its entries are reviewed. */
export const ApproveButton = ({ row, onApprove, ...props }) => {
  const { t } = useTranslation();
  if (!row.isApprovable || row.reviewCount > 0) return null;
  return (
    <Button
      title={t('payroll.steps.approve')}
      label={t('payroll.approveFor', { name: row.displayName })}
      onPress={() => onApprove([row])}
      {...props}
    />
  );
};
