import { listNonZeroAmounts } from '@tidyround/domain/payroll/amounts';
import { getAmountLabel } from '@tidyround/domain/payroll/wording';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { joinLabels } from '../../Controls/Text.js';

/** The amounts that are not zero, such as "Night 4 h · Travel 30 min". A line breaks only between them. */
export const formatAmounts = (amounts, t, options = {}) => {
  const { omitted, formatAmount = formatMinutes } = options;
  return joinLabels(
    ...listNonZeroAmounts(amounts)
      .filter(([name]) => name !== omitted)
      .map(([name, minutes]) =>
        `${getAmountLabel(name, t)} ${formatAmount(minutes)}`.replaceAll(
          ' ',
          '\u00a0',
        ),
      ),
  );
};
