import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';

const LOOKS = {
  open: { icon: 'lock-open-variant-outline', tone: 'brand' },
  closed: { icon: 'lock-outline', tone: 'good' },
};

/** Renders nothing until `payroll` has loaded. */
export const MonthStatus = ({ payroll }) => {
  const { t } = useTranslation();
  if (!payroll) return null;
  const { status } = payroll;
  return (
    <StatusChip label={t(`payroll.states.${status}`)} {...LOOKS[status]} />
  );
};
