import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { useFormat } from '../../../Hooks/useFormat.js';

export const useSilenceLabel = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ lastContactAt }) =>
    lastContactAt
      ? t('payroll.silentSince', {
          day: format.date(format.dateOf(lastContactAt), 'dayShort'),
        })
      : t('payroll.neverHeard');
};

/** The chips of a row from `selectPayrollRows`, most urgent first, up to `limit`. */
export const ReviewMarks = ({ row, limit }) => {
  const { t } = useTranslation();
  const getSilenceLabel = useSilenceLabel();
  const { reviewCount, approved, silentPhone, missedCount } = row;
  const marks = [
    reviewCount > 0 && {
      icon: 'flag-outline',
      label: t('hours.reviewTotal', { total: reviewCount }),
    },
    approved && { icon: 'check', tone: 'good', label: t('payroll.approved') },
    row.changedSinceApproval && {
      icon: 'history',
      label: t('payroll.changedSinceApproval'),
    },
    silentPhone && {
      icon: 'cellphone-off',
      label: getSilenceLabel(silentPhone),
    },
    missedCount > 0 &&
      !approved && {
        icon: 'calendar-remove-outline',
        label: t('payroll.missedCount', { count: missedCount }),
      },
  ];
  return marks
    .filter(Boolean)
    .slice(0, limit)
    .map(mark => <StatusChip key={mark.icon} tone="warning" {...mark} />);
};
